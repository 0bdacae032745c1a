import fs from 'node:fs';
import path from 'node:path';

import { describeError } from '@/lib/errors/describeError';
import { createLibraryStore } from '@/lib/library/libraryStore';
import { createUpdateStore } from '@/lib/updates/updateStore';

import { buildNextEdition } from '../../support/buildNextEdition';
import { createTestServices } from '../../support/createTestServices';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';

const RESPONSE_BYTES = 20_000;
const nextEdition = buildNextEdition();

async function launchApp(services) {
  const libraryStore = createLibraryStore(services, { onLibraryReplaced() {} });
  await libraryStore.openLibrary();
  const updates = createUpdateStore(services, libraryStore);
  return {
    services,
    updates,
    readVersion: async () =>
      (await libraryStore.library.getFirst('SELECT version FROM content_meta')).version,
    async runUpdate() {
      await updates.checkForUpdate();
      await updates.startUpdate();
    },
  };
}

function launchWithEdition({ archive = nextEdition.archive, ...manifestChanges } = {}) {
  const services = createTestServices();
  const body = {
    ...nextEdition.manifest,
    size: nextEdition.archive.length,
    url: '/archive',
    ...manifestChanges,
  };
  services.backend.sendRequest.mockResolvedValue({ status: 200, body });
  services.backend.downloadRange.mockImplementation(async (_path, offset) =>
    archive.subarray(offset, offset + RESPONSE_BYTES),
  );
  return launchApp(services);
}

test('switches to the new edition and deletes every other file', async () => {
  const app = await launchWithEdition();

  await app.runUpdate();

  expect(await app.readVersion()).toBe(2);
  expect(await app.services.contentFiles.listFiles()).toEqual([expect.stringContaining('-v2-')]);
});

test('prefers a downloaded edition to a lower bundled one at the next launch', async () => {
  const app = await launchWithEdition();
  await app.runUpdate();

  expect(await (await launchApp(app.services)).readVersion()).toBe(2);
});

function describeOlderArchive() {
  const readFixtureFile = (fileName) =>
    fs.readFileSync(path.join(getFixtureLibraryDirectory(), fileName));
  const archive = readFixtureFile('library.db.gz');
  return {
    ...JSON.parse(readFixtureFile('library.json')),
    version: 2,
    size: archive.length,
    archive,
  };
}

test.each([
  ['a short archive', () => ({ archive: nextEdition.archive.subarray(0, -100) })],
  ['a long archive', () => ({ archive: Buffer.concat([nextEdition.archive, Buffer.alloc(9)]) })],
  ['a corrupt archive', () => ({ archive: Buffer.from(nextEdition.archive).fill(7, 5000, 5100) })],
  ['an archive that inflates past its stated size', () => ({ databaseBytes: 4096 })],
  ['a wrong checksum', () => ({ databaseMd5: '0'.repeat(32) })],
  ['an older edition stated to be newer', describeOlderArchive],
])('keeps the old library and no leftover file after %s', async (_fault, describeEdition) => {
  const app = await launchWithEdition(describeEdition());

  await app.runUpdate();

  expect(app.updates.getState().status).toBe('failed');
  expect(await app.readVersion()).toBe(1);
  expect(await app.services.contentFiles.listFiles()).toHaveLength(1);
});

test.each([
  { changes: { version: 1 }, expectedStatus: 'current' },
  { changes: { schemaVersion: 99 }, expectedStatus: 'incompatible' },
])('downloads nothing when the edition is $expectedStatus', async ({ changes, expectedStatus }) => {
  const app = await launchWithEdition(changes);

  await app.runUpdate();

  expect(app.updates.getState().status).toBe(expectedStatus);
  expect(app.services.backend.downloadRange).not.toHaveBeenCalled();
});

test.each([
  ['before the download', (contentFiles) => contentFiles.getAvailableBytes.mockResolvedValue(0)],
  [
    'during the download',
    (contentFiles) => contentFiles.appendBytes.mockRejectedValue(new Error('ENOSPC')),
  ],
])('reports a disk that is full %s and keeps the old library', async (_moment, fillDisk) => {
  const app = await launchWithEdition();
  fillDisk(app.services.contentFiles);

  await app.runUpdate();

  expect(describeError(app.updates.getState().error)).toMatch(/storage is full/);
  expect(await app.readVersion()).toBe(1);
});

test.each(['appendBytes', 'readBytes', 'calculateMd5', 'renameFile'])(
  'opens the old library and can update again after termination in %s',
  async (methodName) => {
    const app = await launchWithEdition();
    await new Promise((resolve) => {
      app.services.contentFiles[methodName].mockImplementationOnce(
        () => new Promise(() => resolve(null)),
      );
      void app.runUpdate();
    });

    const relaunchedApp = await launchApp(app.services);
    expect(await relaunchedApp.readVersion()).toBe(1);
    await relaunchedApp.runUpdate();
    expect(await relaunchedApp.readVersion()).toBe(2);
  },
);

test('resumes an interrupted download at the stored offset', async () => {
  const app = await launchWithEdition();
  const { downloadRange } = app.services.backend;
  downloadRange
    .mockResolvedValueOnce(nextEdition.archive.subarray(0, 1000))
    .mockRejectedValueOnce(new TypeError('Network request failed'));
  await app.runUpdate();
  downloadRange.mockClear();

  await app.runUpdate();

  expect(downloadRange.mock.calls[0][1]).toBe(1000);
  expect(await app.readVersion()).toBe(2);
});

test('offers the update again after cancellation', async () => {
  const app = await launchWithEdition();
  await app.updates.checkForUpdate();

  const update = app.updates.startUpdate();
  app.updates.cancelUpdate();
  await update;

  expect(app.updates.getState().status).toBe('available');
  expect(await app.readVersion()).toBe(1);
});
