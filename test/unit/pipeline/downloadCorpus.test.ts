import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { copySchema } from '@contracts/catalogue';

import { calculateSha256 } from '../../../pipeline/catalogue/copies';
import { downloadCorpus } from '../../../pipeline/download/downloadCorpus';
import { createTemporaryDirectory } from '../../support/temporaryDirectories';

const RESPONSES = new Map([
  ['/first', 'First part. '],
  ['/second', 'Second part.'],
]);
const EXPECTED_TEXT = 'First part. Second part.';

let requestCount;
let corpusDirectory;

const server = createServer((request, response) => {
  requestCount += 1;
  if (request.url === '/stalled') return;
  const body = RESPONSES.get(request.url ?? '');
  response.writeHead(body ? 200 : 404).end(body);
});

function createCopy(urlPaths = ['/first', '/second'], copyPath = 'acts/kite.txt') {
  const { port } = server.address() as AddressInfo;
  return copySchema.parse({
    path: copyPath,
    sha256: calculateSha256(Buffer.from(EXPECTED_TEXT)),
    layout: 'plain_text',
    sourceName: 'Loopback',
    licence: null,
    textAsAt: null,
    downloadUrls: urlPaths.map((urlPath) => `http://127.0.0.1:${port}${urlPath}`),
  });
}

const readCopy = () => readFileSync(path.join(corpusDirectory, 'acts/kite.txt'), 'utf8');

function writeCopy(text) {
  mkdirSync(path.join(corpusDirectory, 'acts'));
  writeFileSync(path.join(corpusDirectory, 'acts/kite.txt'), text);
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(() => {
  requestCount = 0;
  corpusDirectory = createTemporaryDirectory();
});

test('concatenates the responses in order', async () => {
  await downloadCorpus({ copies: [createCopy()], corpusDirectory });
  expect(readCopy()).toBe(EXPECTED_TEXT);
});

test('makes no request for an intact copy', async () => {
  writeCopy(EXPECTED_TEXT);
  const { alreadyPresentCount } = await downloadCorpus({ copies: [createCopy()], corpusDirectory });
  expect({ alreadyPresentCount, requestCount }).toEqual({
    alreadyPresentCount: 1,
    requestCount: 0,
  });
});

test('replaces a corrupt copy', async () => {
  writeCopy('First pa');
  await downloadCorpus({ copies: [createCopy()], corpusDirectory });
  expect(readCopy()).toBe(EXPECTED_TEXT);
});

test('skips a copy without downloadUrls', async () => {
  const result = await downloadCorpus({ copies: [createCopy([])], corpusDirectory });
  expect(result).toEqual({ downloadedCount: 0, alreadyPresentCount: 0, errorMessages: [] });
});

test('writes nothing when the checksum differs', async () => {
  const result = await downloadCorpus({ copies: [createCopy(['/first'])], corpusDirectory });
  expect(result.errorMessages).toEqual([expect.stringContaining('checksum mismatch')]);
  expect(readdirSync(corpusDirectory)).toEqual([]);
});

test('continues after a failed request', async () => {
  const copies = [createCopy(['/absent'], 'absent.txt'), createCopy()];
  expect(await downloadCorpus({ copies, corpusDirectory })).toMatchObject({
    downloadedCount: 1,
    errorMessages: [expect.stringMatching(/^absent\.txt: .*status=404/)],
  });
});

test('reports a request that exceeds timeoutMs', async () => {
  const copies = [createCopy(['/stalled'])];
  const { errorMessages } = await downloadCorpus({ copies, corpusDirectory, timeoutMs: 50 });
  expect(errorMessages).toEqual([expect.stringContaining('timeout')]);
});
