import { contentVersionSchema } from '@contracts/contentUpdates';

import type { BackendService } from '@/services/backend';

import { requestJson } from './requestJson';

export function fetchContentVersion(backend: BackendService | null) {
  return requestJson(backend, { method: 'GET', path: '/content/version' }, contentVersionSchema);
}
