import fs from 'node:fs';

import { strFromU8 } from 'fflate';

import { findEntry } from '@/lib/diary/readEntries';
import { getDraft } from '@/lib/drafts/drafts';
import { loadSettings } from '@/lib/settings/settings';
import { getAttempt } from '@/lib/study/attemptStore';
import { exportUserData } from '@/lib/userData/exportUserData';
import { importUserData } from '@/lib/userData/importUserData';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';
import {
  createStoredDatabase,
  FORMATS_DIRECTORY,
  readFormatFixture,
  readTables,
} from './storedDatabase';

const exportText = async (userDatabase) => strFromU8((await exportUserData(userDatabase)).bytes);

function openStoredDatabase(format) {
  const services = createTestServices();
  createStoredDatabase(format, services.disk.dataDirectory);
  return openUserDatabase(services);
}

async function importOnNewPhone(format) {
  const userDatabase = await openUserDatabase(createTestServices());
  await importUserData(userDatabase, readFormatFixture(format, 'export.json'));
  return userDatabase;
}

describe.each(fs.readdirSync(FORMATS_DIRECTORY))('%s', (format) => {
  describe.each([
    ['a stored user.db', openStoredDatabase],
    ['an imported export', importOnNewPhone],
  ])('%s', (_source, openDatabase) => {
    test('keeps every record', async () => {
      const tables = await readTables(await openDatabase(format));

      expect(tables).toMatchObject(JSON.parse(readFormatFixture(format, 'export.json')).tables);
    });

    test('is readable by each feature', async () => {
      const userDatabase = await openDatabase(format);

      expect((await loadSettings(userDatabase)).unreadableKeys).toEqual([]);
      expect((await getDraft(userDatabase, 'notice-to-quit')).title).toBe('Notice to Mr Eze');
      expect((await getAttempt(userDatabase, 'attempt-1')).items).toHaveLength(2);
      expect((await findEntry(userDatabase, 'entry-0')).court).toBe('High Court, Ikeja');
    });
  });

  test('exports neither Premium nor calendar event ids', async () => {
    expect(await exportText(await openStoredDatabase(format))).not.toMatch(
      /premium|calendar-event-1/,
    );
  });
});
