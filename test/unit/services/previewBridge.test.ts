import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import { createBridge } from '../../../dev/preview/bridge/createBridge';
import { BRIDGE_PATH, parseMessage, serializeMessage } from '../../../dev/preview/bridge/protocol';
import { createTemporaryDirectory } from '../../support/temporaryDirectories';

const bridge = createBridge({
  libraryDirectory: createTemporaryDirectory(),
  profilesDirectory: createTemporaryDirectory(),
});
const server = http.createServer((request, response) =>
  bridge.handleRequest(request, response, () => response.end()),
);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

async function callBridge(method, parameters, headers = {}) {
  const origin = `http://127.0.0.1:${server.address().port}`;
  const request = http.request(`${origin}${BRIDGE_PATH}`, {
    method: 'POST',
    headers: { origin, ...headers },
  });
  const [response] = await once(request.end(serializeMessage({ method, parameters })), 'response');
  const cookie = response.headers['set-cookie']?.[0].split(';')[0];
  return { statusCode: response.statusCode, cookie, ...parseMessage(await text(response)) };
}

test('carries a blob to SQLite and back', async () => {
  const bytes = Uint8Array.of(0, 127, 128, 255);
  const { result: connectionId, cookie } = await callBridge('openDatabase', ['user.db']);

  const { result } = await callBridge('getFirst', [connectionId, 'SELECT ? AS bytes', [bytes]], {
    cookie,
  });

  expect(result).toEqual({ bytes });
});

test('gives each profile its own data directory', async () => {
  const { cookie } = await callBridge('openDatabase', ['user.db']);

  expect((await callBridge('listFiles', [], { cookie })).result).toEqual(['user.db']);
  expect((await callBridge('listFiles', [])).result).toEqual([]);
});

test.each([
  ['another origin', { origin: 'http://other.test' }],
  ['an opaque origin', { origin: 'null' }],
  ['a host name that is not loopback', { host: 'other.test:80', origin: 'http://other.test:80' }],
])('rejects a request with %s', async (_description, headers) => {
  expect((await callBridge('listFiles', [], headers)).statusCode).toBe(403);
});

test('rejects a file name outside the data directory', async () => {
  expect((await callBridge('openDatabase', ['../user.db'])).error).toMatch(
    'Invalid data file name',
  );
});

test('rejects an unknown method', async () => {
  expect((await callBridge('toString', [])).error).toBe('Unknown bridge method: method=toString');
});
