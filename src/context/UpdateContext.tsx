import { createContext, type ReactNode, useState } from 'react';

import { createUpdateStore, type UpdateStore } from '@/lib/updates/updateStore';

import { useLibraryStore } from './LibraryContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const UpdateContext = createContext<UpdateStore | null>(null);

type Props = { children: ReactNode };

export function UpdateProvider({ children }: Props) {
  const services = useServices();
  const libraryStore = useLibraryStore();
  const [store] = useState(() => createUpdateStore(services, libraryStore));
  return <UpdateContext value={store}>{children}</UpdateContext>;
}

export function useUpdateStore(): UpdateStore {
  return useRequiredContext(UpdateContext, 'UpdateProvider');
}
