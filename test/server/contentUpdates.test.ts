import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import Database from 'better-sqlite3';

import { contentVersionSchema } from '@contracts/contentUpdates';
import { LIBRARY_SCHEMA_VERSION } from '@contracts/library';

import { listSubdirectories } from '../../server/content/editionCatalog';
import { createTemporaryDirectory } from '../support/temporaryDirectories';
import {
  getFixtureQuestions,
  openGame,
  openTestStore,
  setUpServers,
  STORE_KINDS,
} from './support/startTestServer';
import { waitUntil } from './support/waitUntil';

const startServer = setUpServers();

let editionsDirectory;
beforeEach(() => (editionsDirectory = createTemporaryDirectory()));

function writeEdition(version, { questions = getFixtureQuestions(), manifestOverrides } = {}) {
  const database = new Database(':memory:').exec('CREATE TABLE questions (question TEXT)');
  const insertStatement = database.prepare('INSERT INTO questions VALUES (?)');
  for (const question of questions) insertStatement.run(JSON.stringify(question));
  const databaseContents = database.serialize();
  database.close();

  const archive = gzipSync(databaseContents);
  const manifest = {
    version,
    schemaVersion: LIBRARY_SCHEMA_VERSION,
    builtAt: '2027-01-01T00:00:00Z',
    databaseBytes: databaseContents.length,
    databaseMd5: createHash('md5').update(databaseContents).digest('hex'),
    archiveBytes: archive.length,
    ...manifestOverrides,
  };
  const directory = path.join(editionsDirectory, String(version));
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(path.join(directory, 'library.db.gz'), archive);
  fs.writeFileSync(path.join(directory, 'library.json'), JSON.stringify(manifest));
  return { directory, archive, manifest };
}

function startPublishingServer(options) {
  const listEditionDirectories = () => listSubdirectories(editionsDirectory);
  return startServer({ listEditionDirectories, ...options });
}

function getVersion(server) {
  return server.sendRequest({ method: 'GET', path: '/content/version' });
}

async function downloadArchive(server, headers) {
  const response = await fetch(server.url + (await getVersion(server)).body.url, { headers });
  return { response, bytes: Buffer.from(await response.arrayBuffer()) };
}

test('answers 503 when no edition is published', async () => {
  const response = await getVersion(await startPublishingServer());
  expect(response).toMatchObject({ status: 503, body: { error: 'no_edition' } });
});

test('describes the edition with the highest version', async () => {
  writeEdition(9);
  const { manifest, archive } = writeEdition(10);
  const { body } = await getVersion(await startPublishingServer());
  expect(contentVersionSchema.parse(body)).toMatchObject({ ...manifest, size: archive.length });
});

test('serves the archive as stored', async () => {
  const { archive } = writeEdition(2);
  const { response, bytes } = await downloadArchive(await startPublishingServer());
  expect(response.headers.get('content-type')).toBe('application/gzip');
  expect(bytes.equals(archive)).toBe(true);
});

test('serves a byte range', async () => {
  const { archive } = writeEdition(2);
  const server = await startPublishingServer();
  const { response, bytes } = await downloadArchive(server, { range: 'bytes=100-' });
  expect(response.status).toBe(206);
  expect(bytes.equals(archive.subarray(100))).toBe(true);
});

test('refuses a range beyond the archive', async () => {
  const { archive } = writeEdition(2);
  const server = await startPublishingServer();
  const { response } = await downloadArchive(server, { range: `bytes=${archive.length}-` });
  expect(response.status).toBe(416);
});

test.each(['3/library.db.gz', '2/library.json'])('answers 404 for %s', async (suffix) => {
  writeEdition(2);
  const { url } = await startPublishingServer();
  expect((await fetch(`${url}/content/editions/${suffix}`)).status).toBe(404);
});

test.each([
  ['size', { archiveBytes: 10 }],
  ['checksum', { databaseMd5: '0'.repeat(32) }],
  ['manifest', { version: 'three' }],
])('keeps the previous edition when a new one has a wrong %s', async (_name, manifestOverrides) => {
  writeEdition(2);
  writeEdition(3, { manifestOverrides });
  expect((await getVersion(await startPublishingServer())).body.version).toBe(2);
});

test('publishes a partly copied edition once its copy completes', async () => {
  writeEdition(2);
  fs.truncateSync(path.join(writeEdition(3).directory, 'library.db.gz'), 100);
  const server = await startPublishingServer();
  expect((await getVersion(server)).body.version).toBe(2);
  writeEdition(3);
  await waitUntil(async () => (await getVersion(server)).body.version === 3);
});

describe.each(STORE_KINDS)('the answer key on the %s store', (kind) => {
  let testStore;
  beforeEach(async () => (testStore = await openTestStore(kind)));
  afterEach(() => testStore.closeStore());

  const startOnStore = () => startPublishingServer({ store: testStore.store });
  const getCorrectedQuestions = () =>
    getFixtureQuestions().map((question) => ({ ...question, stem: 'Corrected stem' }));

  test('keeps the questions of a withdrawn edition', async () => {
    const { directory } = writeEdition(1);
    await (await startOnStore()).app.close();
    fs.rmSync(directory, { recursive: true });
    writeEdition(2, { questions: [] });
    const room = await (await startOnStore()).createPlayer('Ada').createRoom();
    expect(room.state).toBe('lobby');
  });

  test("uses the highest edition's copy of a question, whichever loads last", async () => {
    writeEdition(10, { questions: getCorrectedQuestions() });
    writeEdition(9);
    const { guest } = await openGame(await startOnStore());
    expect((await guest.getRoom()).round.stem).toBe('Corrected stem');
  });

  test('leaves a running game on the questions that it began with', async () => {
    writeEdition(1);
    const { guest } = await openGame(await startOnStore());
    await testStore.store.saveQuestions(getCorrectedQuestions(), 2);
    expect((await guest.getRoom()).round.stem).not.toBe('Corrected stem');
  });
});
