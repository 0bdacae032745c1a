import fs from 'node:fs';
import path from 'node:path';

import { createLibraryStore } from '@/lib/library/libraryStore';

import { createTestServices } from '../../support/createTestServices';

const SQLITE_PAGE_BYTES = 4096;

async function openStore(services) {
  const store = createLibraryStore(services, { onLibraryReplaced: jest.fn() });
  await store.openLibrary();
  return store;
}

async function installAndClose(services) {
  const store = await openStore(services);
  await store.library.close();
  const [fileName] = await services.contentFiles.listFiles();
  return path.join(services.disk.dataDirectory, fileName);
}

test('copies the bundled library only on the first launch', async () => {
  const services = createTestServices();
  await installAndClose(services);

  await openStore(services);

  expect(services.contentFiles.copyBundledLibrary).toHaveBeenCalledTimes(1);
});

test('replaces the partial file that an interrupted set-up left', async () => {
  const services = createTestServices();
  fs.writeFileSync(path.join(services.disk.dataDirectory, 'library-bundled.partial'), 'SQLite');

  const store = await openStore(services);

  expect(store.getState().status).toBe('ready');
  expect(await services.contentFiles.listFiles()).toEqual([expect.stringMatching(/\.db$/)]);
});

test('installs nothing when the copy fails its checksum', async () => {
  const services = createTestServices();
  services.contentFiles.calculateMd5.mockResolvedValueOnce('0'.repeat(32));

  const store = await openStore(services);

  expect(store.getState().status).toBe('failed');
  expect(await services.contentFiles.listFiles()).toEqual([]);
});

test('reinstalls a truncated library at launch', async () => {
  const services = createTestServices();
  fs.truncateSync(await installAndClose(services), SQLITE_PAGE_BYTES);

  const store = await openStore(services);

  expect(await store.library.getFirst('SELECT id FROM documents')).not.toBeNull();
});

test('reinstalls the library when a query finds it damaged', async () => {
  const services = createTestServices();
  const filePath = await installAndClose(services);
  const store = await openStore(services);
  const { offset } = await store.library.getFirst(
    `SELECT (rootpage - 1) * page_size AS offset FROM sqlite_schema, pragma_page_size
     WHERE name = 'sections'`,
  );
  fs.writeFileSync(filePath, fs.readFileSync(filePath).fill(0, offset, offset + SQLITE_PAGE_BYTES));
  const readyPromise = new Promise((resolve) =>
    store.subscribe(() => store.getState().status === 'ready' && resolve(true)),
  );

  await expect(store.library.getAll('SELECT * FROM sections')).rejects.toMatchObject({
    code: 'SQLITE_CORRUPT',
  });
  await readyPromise;

  expect(await store.library.getAll('SELECT * FROM sections')).not.toHaveLength(0);
});

test('refuses to write to the library', async () => {
  const store = await openStore(createTestServices());

  await expect(store.library.run('DELETE FROM documents')).rejects.toMatchObject({
    code: 'SQLITE_READONLY',
  });
});
