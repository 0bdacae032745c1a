import { once } from 'node:events';
import http from 'node:http';
import net, { type AddressInfo, type Socket } from 'node:net';

import { CORS_HEADERS } from '../../dev/backend/corsHeaders';
import { pipeSockets } from '../../test/support/backend/pipeSockets';

export type BackendProxy = Awaited<ReturnType<typeof startBackendProxy>>;

/** One phone's link to the backend. It can be cut, and it adds the headers that a browser needs. */
export async function startBackendProxy(backendUrl: string) {
  const { hostname, port } = new URL(backendUrl);
  const phoneSockets = new Set<Socket>();
  let isConnected = true;

  const server = http.createServer((request, response) => {
    const { method, url: path, headers } = request;
    if (method === 'OPTIONS') return response.writeHead(204, CORS_HEADERS).end();
    const options = { hostname, port, method, path, headers, agent: false };
    const upstreamRequest = http.request(options, (upstreamResponse) => {
      const responseHeaders = { ...upstreamResponse.headers, ...CORS_HEADERS };
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode!, responseHeaders));
    });
    response.on('close', () => upstreamRequest.destroy());
    request.pipe(upstreamRequest.on('error', () => response.destroy()));
  });

  server.on('upgrade', ({ url, headers }, phoneSocket: Socket) => {
    const upstreamSocket = net.connect(Number(port), hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstreamSocket.write(`GET ${url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeSockets(phoneSocket, upstreamSocket);
  });

  server.on('connection', (socket) => {
    if (!isConnected) return socket.destroy();
    phoneSockets.add(socket.on('close', () => phoneSockets.delete(socket)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setConnected(value: boolean) {
    isConnected = value;
    if (!isConnected) for (const socket of phoneSockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setConnected,
    stop() {
      setConnected(false);
      server.close();
    },
  };
}
