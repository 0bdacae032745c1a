import type { BackendService } from '@/services/backend';

/** How a test reaches a backend, in process or over loopback. */
export type Transport = Pick<BackendService, 'sendRequest' | 'openSocket'>;
