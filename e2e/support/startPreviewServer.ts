import { once } from 'node:events';
import http, { type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { createBridge } from '../../dev/preview/bridge/createBridge';

export type PreviewServer = Awaited<ReturnType<typeof startPreviewServer>>;

type ServerOptions = {
  libraryDirectory: string;
  profilesDirectory: string;
  /** Returns a static export of the preview. It is not called when PREVIEW_URL is set. */
  getExportDirectory: () => string;
};

/** WebSocket upgrades are not forwarded, so an edit never reloads a page under test. */
function createProxy(previewUrl: string): RequestListener {
  const { host, hostname, port } = new URL(previewUrl);
  return (request, response) => {
    const { method, url: path, headers } = request;
    const options = {
      hostname,
      port,
      method,
      path,
      headers: { accept: headers.accept ?? '*/*', host },
    };
    const upstreamRequest = http.request(options, (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
      upstreamResponse.pipe(response);
    });
    upstreamRequest.on('error', (error) => {
      if (!response.headersSent) response.writeHead(502);
      response.end(`Preview unreachable: PREVIEW_URL=${previewUrl}, cause=${error}`);
    });
    request.pipe(upstreamRequest);
  };
}

/** Serves the preview on a free loopback port, with a bridge and data directories of its own. */
export async function startPreviewServer({ getExportDirectory, ...bridgeOptions }: ServerOptions) {
  const previewUrl = process.env.PREVIEW_URL;
  const serveApp = previewUrl
    ? createProxy(previewUrl)
    : sirv(getExportDirectory(), { single: true, dev: true });
  const bridge = createBridge(bridgeOptions);
  const server = http.createServer((request, response) =>
    bridge.handleRequest(request, response, () => serveApp(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getProfile: bridge.getProfile,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
