import { once } from 'node:events';
import net from 'node:net';

import { Client } from 'pg';

import { pipeSockets } from '../../support/backend/pipeSockets';

/** A loopback proxy to PostgreSQL, so that a test can cause an outage without stopping it. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const connections = [];

  const server = net.createServer({ noDelay: true }, (socket) => {
    const connection = { socket, upstreamSocket: net.connect(upstreamAddress), isListener: false };
    connections.push(connection);
    pipeSockets(socket, connection.upstreamSocket);
    socket.on('data', (data) => (connection.isListener ||= data.includes('LISTEN')));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyPort = server.address().port;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;
  const listListeners = () => connections.filter(({ isListener }) => isListener);

  return {
    databaseUrl: proxyUrl.href,
    /** Closes every connection and refuses new ones, as a stopped PostgreSQL does. */
    stop() {
      server.close();
      for (const { socket } of connections.splice(0)) socket.destroy();
    },
    restart: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
    closeListeners: () => listListeners().forEach(({ socket }) => socket.destroy()),
    /** Discards the replies to the LISTEN connections without closing them. */
    silenceListeners: () =>
      listListeners().forEach(({ upstreamSocket }) => upstreamSocket.unpipe()),
  };
}
