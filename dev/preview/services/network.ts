import type { NetworkService } from '@/services/backend';

export const network: NetworkService = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), controller);
    window.addEventListener('offline', () => listener(false), controller);
    return () => controller.abort();
  },
};
