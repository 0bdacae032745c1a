import type { BackendService } from '@/services/backend';

import type { FakeBackend } from '../backend/createFakeBackend';
import { spyOnMethods } from './spyOnMethods';

/** A transport that fails as in airplane mode until `connectTo` gives it a backend. */
export function createFakeBackendService() {
  let connectedBackend: FakeBackend | null = null;

  function getBackend(): FakeBackend {
    if (connectedBackend === null) throw new TypeError('Network request failed');
    return connectedBackend;
  }

  const service = spyOnMethods<BackendService>({
    sendRequest: async (request) => getBackend().sendRequest(request),
    downloadRange: async (path, offset, length) =>
      new Uint8Array(
        getBackend()
          .readArchive(path)
          .subarray(offset, offset + length),
      ),
    openSocket(path, handlers) {
      if (connectedBackend !== null) return connectedBackend.openSocket(path, handlers);
      setTimeout(handlers.onClose);
      return { send() {}, close() {} };
    },
  });
  return {
    ...service,
    connectTo(backend: FakeBackend) {
      connectedBackend = backend;
    },
  };
}
