import fs from 'node:fs';

import { isDamagedDatabaseError } from '@/lib/errors/describeError';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';
import { recoverUserDatabase, writeSafetyCopy } from '@/lib/userData/safetyCopy';

import { createTestServices } from '../../support/createTestServices';
import { createStoredDatabase, readTables } from './storedDatabase';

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
  ['zeroed', (filePath) => fs.writeFileSync(filePath, fs.readFileSync(filePath).fill(0))],
])('a user.db that is %s', (_damage, damageFile) => {
  async function createDamagedPhone() {
    const phone = await createPhoneWithCopy();
    await phone.userDatabase.close();
    damageFile(phone.filePath);
    return phone;
  }

  test('is reported as damaged', async () => {
    const { services } = await createDamagedPhone();

    expect(await openUserDatabase(services).then(() => false, isDamagedDatabaseError)).toBe(true);
  });

  test('is restored from the safety copy', async () => {
    const { services, expectedTables } = await createDamagedPhone();
    await Promise.allSettled([openUserDatabase(services)]);

    expect(await readRecoveredTables(services)).toEqual(expectedTables);
  });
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
