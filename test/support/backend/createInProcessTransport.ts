import { ApiError } from '../../../server/apiError';
import type { Api } from '../../../server/startApi';
import type { Transport } from './transport';

async function consumeQuota() {}

/** Returns the route's parameters, or null when `path` does not match `url`. */
function matchPath(url: string, path: string): { code?: string } | null {
  const match = new RegExp(`^${url.replace(':code', '([^/]+)')}$`).exec(path);
  return match && { code: match[1] && decodeURIComponent(match[1]) };
}

function copyAsJson(value: unknown): unknown {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

function deferCall(callback: () => void) {
  void Promise.resolve().then(callback);
}

/** Calls the server's routes without a network or rate limits. Every delivery is a microtask. */
export function createInProcessTransport(api: Api): Transport {
  return {
    async sendRequest({ method, path, body, headers = {} }) {
      try {
        for (const route of api.routes) {
          const params = route.method === method && matchPath(route.url, path);
          if (!params) continue;
          const request = { params, headers, body: copyAsJson(body), consumeQuota };
          const responseBody = copyAsJson(await route.handleRequest(request));
          return { status: route.successStatusCode ?? 200, body: responseBody };
        }
        throw new ApiError('route_not_found', `No route: method=${method}, path=${path}`);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return { status: error.statusCode, body: error.toResponse() };
      }
    },

    openSocket(path, { onOpen, onMessage, onClose }) {
      let isClosed = false;
      const session = api.openLiveSession({
        code: matchPath('/rooms/:code/live', path)?.code ?? '',
        consumeQuota,
        send: (text) => deferCall(() => onMessage(text)),
        close: closeSocket,
      });

      function closeSocket() {
        if (isClosed) return;
        isClosed = true;
        session.handleClose();
        deferCall(onClose);
      }

      deferCall(() => isClosed || onOpen());
      return { send: (text) => deferCall(() => session.handleMessage(text)), close: closeSocket };
    },
  };
}
