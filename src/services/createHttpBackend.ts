import type { BackendService } from './backend';

const REQUEST_TIMEOUT_MS = 10_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const PARTIAL_CONTENT_STATUS = 206;
const RANGE_NOT_SATISFIABLE_STATUS = 416;

async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await operation(controller.signal);
  } finally {
    clearTimeout(timeout);
  }
}

export function createHttpBackend(backendUrl: string): BackendService {
  const baseUrl = backendUrl.replace(/\/+$/, '');
  return {
    sendRequest: ({ method, path, body, headers }) =>
      runWithTimeout(REQUEST_TIMEOUT_MS, async (signal) => {
        const response = await fetch(baseUrl + path, {
          method,
          signal,
          credentials: 'omit',
          headers: body ? { 'content-type': 'application/json', ...headers } : headers,
          body: body && JSON.stringify(body),
        });
        return { status: response.status, body: await response.json() };
      }),

    downloadRange: (path, offset, length) =>
      runWithTimeout(DOWNLOAD_TIMEOUT_MS, async (signal) => {
        const headers = { range: `bytes=${offset}-${offset + length - 1}` };
        const response = await fetch(baseUrl + path, { signal, credentials: 'omit', headers });
        if (response.status === RANGE_NOT_SATISFIABLE_STATUS) return new Uint8Array();
        if (response.status !== PARTIAL_CONTENT_STATUS) {
          throw new Error(`Range request refused: path=${path}, status=${response.status}`);
        }
        return new Uint8Array(await response.arrayBuffer());
      }),

    openSocket(path, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => onOpen();
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = () => onClose();
      return {
        send(text) {
          if (socket.readyState === WebSocket.OPEN) socket.send(text);
        },
        close: () => socket.close(),
      };
    },
  };
}
