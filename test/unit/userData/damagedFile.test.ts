import fs from 'node:fs';

import Database from 'better-sqlite3';

import { isDamagedDatabaseError } from '@/lib/errors/describeError';
import { openCurrentLibrary } from '@/lib/library/openCurrentLibrary';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';
import { recoverUserDatabase, writeSafetyCopy } from '@/lib/userData/safetyCopy';

import { createTestServices } from '../../support/createTestServices';
import { createStoredDatabase, readTables } from './storedDatabase';

const USER_VERSION_OFFSET = 60;
const SCHEMA_FORMAT_OFFSET = 44;

function changeBytes(filePath, applyChange) {
  const bytes = fs.readFileSync(filePath);
  applyChange(bytes);
  fs.writeFileSync(filePath, bytes);
}

/** Leaves the hot journal of a process that was killed while it deleted the notes. */
function writeHotJournal(filePath) {
  const connection = new Database(filePath);
  connection.exec("UPDATE notes SET body = 'Saved after the copy'");
  connection.pragma('synchronous = OFF');
  connection.exec('BEGIN; DELETE FROM notes');
  const journal = fs.readFileSync(`${filePath}-journal`);
  connection.close();
  fs.writeFileSync(`${filePath}-journal`, journal);
}

const isReportedAsDamaged = (services) =>
  openUserDatabase(services).then(() => false, isDamagedDatabaseError);

async function createPhoneWithCopy() {
  const services = createTestServices();
  const filePath = createStoredDatabase('format-5', services.disk.dataDirectory);
  const userDatabase = await openUserDatabase(services);
  await writeSafetyCopy(userDatabase, services.contentFiles);
  return { services, filePath, userDatabase, expectedTables: await readTables(userDatabase) };
}

async function readRecoveredTables(services) {
  await recoverUserDatabase(services.contentFiles);
  return readTables(await openUserDatabase(services));
}

describe.each([
  ['missing', (filePath) => fs.rmSync(filePath)],
  ['empty', (filePath) => fs.truncateSync(filePath, 0)],
  ['truncated to 1 byte', (filePath) => fs.truncateSync(filePath, 1)],
  ['truncated to 2 pages', (filePath) => fs.truncateSync(filePath, 8192)],
  ['zeroed', (filePath) => changeBytes(filePath, (bytes) => bytes.fill(0))],
  [
    'missing beside a hot journal',
    (filePath) => {
      writeHotJournal(filePath);
      fs.rmSync(filePath);
    },
  ],
  [
    'inconsistent with an index',
    (filePath) => changeBytes(filePath, (bytes) => bytes.write('X', bytes.indexOf('entry-0'))),
  ],
  [
    'reset to user_version 0',
    (filePath) => changeBytes(filePath, (bytes) => bytes.writeUInt32BE(0, USER_VERSION_OFFSET)),
  ],
  [
    'of an unknown schema format',
    (filePath) => changeBytes(filePath, (bytes) => bytes.writeUInt32BE(9, SCHEMA_FORMAT_OFFSET)),
  ],
])('a user.db that is %s', (_damage, damageFile) => {
  async function createDamagedPhone() {
    const phone = await createPhoneWithCopy();
    await phone.userDatabase.close();
    damageFile(phone.filePath);
    return phone;
  }

  test('is reported as damaged', async () => {
    const { services } = await createDamagedPhone();

    expect(await isReportedAsDamaged(services)).toBe(true);
  });

  test('is restored from the safety copy', async () => {
    const { services, expectedTables } = await createDamagedPhone();
    await Promise.allSettled([openUserDatabase(services)]);

    expect(await readRecoveredTables(services)).toEqual(expectedTables);
  });
});

test('reports an empty user.db without a safety copy once the library is installed', async () => {
  const services = createTestServices();
  await openCurrentLibrary(services, () => {});
  await services.contentFiles.appendBytes('user.db', new Uint8Array());

  expect(await isReportedAsDamaged(services)).toBe(true);
});

test('opens the empty user.db of an interrupted first launch', async () => {
  const services = createTestServices();
  await services.contentFiles.appendBytes('user.db', new Uint8Array());

  expect(await isReportedAsDamaged(services)).toBe(false);
});

test('keeps the previous safety copy when the disk is full', async () => {
  const { services, userDatabase, expectedTables } = await createPhoneWithCopy();
  services.disk.availableBytes = 0;

  await expect(writeSafetyCopy(userDatabase, services.contentFiles)).rejects.toThrow('full');
  await userDatabase.close();
  services.disk.availableBytes = Infinity;

  expect(await readRecoveredTables(services)).toEqual(expectedTables);
});

test('keeps the previous safety copy when a row violates its constraints', async () => {
  const { services, userDatabase, expectedTables } = await createPhoneWithCopy();
  await userDatabase.run('PRAGMA ignore_check_constraints = ON');
  await userDatabase.run("UPDATE diary_entries SET court = ''");
  await userDatabase.run('PRAGMA ignore_check_constraints = OFF');

  await Promise.allSettled([writeSafetyCopy(userDatabase, services.contentFiles)]);
  await userDatabase.close();

  expect(await readRecoveredTables(services)).toEqual(expectedTables);
});
