import {
  MutationCache,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import type { Toast } from '@/components/ui/ToastView';
import { describeError } from '@/lib/errors/describeError';

import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

/**
 * Query keys start with 'library' for library.db and 'user' for user.db, so that a content update
 * or a data import can refresh all of either. A failed mutation shows a toast unless it sets
 * `meta.hasOwnErrorMessage`.
 */
function createQueryClient(showToast: (toast: Toast) => void) {
  return new QueryClient({
    defaultOptions: {
      // The default network mode pauses local reads and writes while the phone is offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasOwnErrorMessage)
          showToast({ message: describeError(error), isError: true });
      },
    }),
  });
}

type Props = { children: ReactNode };

export function QueryProvider({ children }: Props) {
  const showToast = useToast();
  const [queryClient] = useState(() => createQueryClient(showToast));
  const { network } = useServices();

  useEffect(() => onlineManager.setEventListener(network.subscribe), [network]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
