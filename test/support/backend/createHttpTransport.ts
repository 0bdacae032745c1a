import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import WebSocket from 'ws';

import type { Transport } from './transport';

/** Expires idle connections before the server does, so that none is reused as it closes. */
const agent = new http.Agent({ keepAlive: true, timeout: 30_000 });

/** `sharedHeaders` go with every request and socket handshake. */
export function createHttpTransport(url: string, sharedHeaders = {}): Transport {
  return {
    async sendRequest({ method, path, body, headers }) {
      const contentHeaders = body === undefined ? {} : { 'content-type': 'application/json' };
      const request = http.request(url + path, {
        agent,
        method,
        headers: { ...sharedHeaders, ...contentHeaders, ...headers },
      });
      request.end(JSON.stringify(body));
      const [response] = (await once(request, 'response')) as [IncomingMessage];
      return { status: response.statusCode!, body: await json(response) };
    },

    openSocket(path, { onOpen, onMessage, onClose }) {
      return (
        new WebSocket(url.replace('http', 'ws') + path, { headers: sharedHeaders })
          .on('open', onOpen)
          .on('message', (data) => onMessage(data.toString()))
          // `close` follows every error.
          .on('error', () => {})
          .on('close', onClose)
      );
    },
  };
}
