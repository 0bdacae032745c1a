import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';
import { createTemporaryDirectory } from '../../support/temporaryDirectories';
import { createStoredDatabase, readFormatFixture, readTables } from '../userData/storedDatabase';

/** Writes a copy of the fixture library whose every document has the title `label`. */
function writeLibrary({ schemaVersion, version }, label) {
  const directory = createTemporaryDirectory();
  fs.cpSync(getFixtureLibraryDirectory(), directory, { recursive: true });
  const databasePath = path.join(directory, 'library.db');
  new Database(databasePath)
    .exec(`PRAGMA user_version = ${schemaVersion}; UPDATE content_meta SET version = ${version}`)
    .exec(`UPDATE documents SET title = '${label}'`)
    .close();

  const bytes = fs.readFileSync(databasePath);
  const manifestPath = path.join(directory, 'library.json');
  const manifest = {
    ...JSON.parse(fs.readFileSync(manifestPath, 'utf8')),
    schemaVersion,
    version,
    databaseBytes: bytes.length,
    databaseMd5: createHash('md5').update(bytes).digest('hex'),
  };
  fs.writeFileSync(manifestPath, JSON.stringify(manifest));
  return { directory, databasePath, manifest };
}

/** The data directory as version 1.0.0 leaves it, with an app that bundles `bundled`. */
function createUpgradedPhone(installedVersion, bundled) {
  const services = createTestServices({
    libraryDirectory: writeLibrary(bundled, 'bundled').directory,
  });
  const { dataDirectory } = services.disk;
  const installed = writeLibrary({ schemaVersion: 1, version: installedVersion }, 'installed');
  const { databaseBytes, databaseMd5 } = installed.manifest;
  const fileName = `library-s1-v${installedVersion}-${databaseBytes}-${databaseMd5}.db`;
  fs.copyFileSync(installed.databasePath, path.join(dataDirectory, fileName));
  createStoredDatabase('format-5', dataDirectory);
  return services;
}

async function launchApp(services, schemaVersion) {
  jest.resetModules();
  jest.doMock('@contracts/library', () => ({ LIBRARY_SCHEMA_VERSION: schemaVersion }));
  const { createLibraryStore } = await import('@/lib/library/libraryStore');
  const userDatabase = await openUserDatabase(services);
  const store = createLibraryStore(services, { onLibraryReplaced() {} });
  await store.openLibrary();
  return { userDatabase, library: store.library };
}

describe.each([
  ['a higher edition', 1, { schemaVersion: 1, version: 2 }],
  ['a higher schema version', 1, { schemaVersion: 2, version: 1 }],
  ['a higher edition and schema version', 1, { schemaVersion: 2, version: 2 }],
  ['a rebuild of the same edition', 1, { schemaVersion: 1, version: 1 }],
  ['a higher schema version than a later download', 3, { schemaVersion: 2, version: 2 }],
])('an app upgrade that bundles %s', (_change, installedVersion, bundled) => {
  async function upgradeApp() {
    const services = createUpgradedPhone(installedVersion, bundled);
    return { services, ...(await launchApp(services, bundled.schemaVersion)) };
  }

  test('opens the bundled library', async () => {
    const { library } = await upgradeApp();

    expect(await library.getFirst('SELECT title FROM documents')).toEqual({ title: 'bundled' });
  });

  test('deletes the previous library', async () => {
    const { services } = await upgradeApp();

    const fileNames = await services.contentFiles.listFiles();
    expect(fileNames.filter((fileName) => fileName.startsWith('library'))).toHaveLength(1);
  });

  test('keeps every user record', async () => {
    const { userDatabase } = await upgradeApp();

    const { tables } = JSON.parse(readFormatFixture('format-5', 'export.json'));
    expect(await readTables(userDatabase)).toMatchObject(tables);
  });
});

test('an app upgrade keeps a later downloaded edition of the same schema version', async () => {
  const services = createUpgradedPhone(3, { schemaVersion: 1, version: 2 });

  const { library } = await launchApp(services, 1);

  expect(await library.getFirst('SELECT title FROM documents')).toEqual({ title: 'installed' });
});
