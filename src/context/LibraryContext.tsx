import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import {
  createLibraryStore,
  type LibraryState,
  type LibraryStore,
} from '@/lib/library/libraryStore';
import type { SqlDatabase } from '@/services/types';

import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

const LibraryContext = createContext<LibraryStore | null>(null);

type Props = { children: ReactNode };

export function LibraryProvider({ children }: Props) {
  const services = useServices();
  const queryClient = useQueryClient();
  const { disclaimerAccepted } = useSettings().settings;
  const [store] = useState(() =>
    createLibraryStore(services, {
      // Queries on user data are included, because they report which saved items still exist.
      onLibraryReplaced: () =>
        void queryClient.resetQueries({
          predicate: ({ queryKey }) => queryKey[0] === 'library' || queryKey[0] === 'user',
        }),
    }),
  );

  useEffect(() => {
    if (disclaimerAccepted && store.getState().status === 'closed') void store.openLibrary();
  }, [disclaimerAccepted, store]);

  return <LibraryContext value={store}>{children}</LibraryContext>;
}

export function useLibraryStore(): LibraryStore {
  return useRequiredContext(LibraryContext, 'LibraryProvider');
}

export function useLibraryState(): LibraryState {
  const store = useLibraryStore();
  return useSyncExternalStore(store.subscribe, store.getState);
}

/** The connection to library.db. It always reads the current edition. */
export function useLibrary(): SqlDatabase {
  return useLibraryStore().library;
}
