import fs from 'node:fs';
import path from 'node:path';

import { findEntry } from '@/lib/diary/readEntries';
import { getDraft } from '@/lib/drafts/drafts';
import { loadSettings } from '@/lib/settings/settings';
import { getAttempt } from '@/lib/study/attemptStore';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';
import {
  createStoredDatabase,
  exportText,
  FORMATS_DIRECTORY,
  importText,
  readFormatFixture,
  readTables,
} from './storedDatabase';

const listExportFileNames = (format) =>
  fs.readdirSync(path.join(FORMATS_DIRECTORY, format)).filter((name) => name.endsWith('.json'));

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

const escapeCharacter = (character) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

function openStoredDatabase(format) {
  const services = createTestServices();
  createStoredDatabase(format, services.disk.dataDirectory);
  return openUserDatabase(services);
}

async function importOnNewPhone(format) {
  const userDatabase = await openUserDatabase(createTestServices());
  await importText(userDatabase, readFormatFixture(format, 'export.json'));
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

  describe.each(listExportFileNames(format))('%s', (fileName) => {
    const text = readFormatFixture(format, fileName);

    test.each([
      ['as written', text],
      ['with its keys reordered', JSON.stringify(JSON.parse(text), reverseKeys)],
      [
        'with a byte order mark, indentation and Windows line ends',
        `\uFEFF${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`,
      ],
      ['with non-ASCII characters escaped', text.replace(/[\u0080-\uffff]/g, escapeCharacter)],
    ])('imports whole %s', async (_form, savedText) => {
      const userDatabase = await openUserDatabase(createTestServices());

      await importText(userDatabase, savedText);

      expect(await readTables(userDatabase)).toMatchObject(JSON.parse(text).tables);
    });

    test('is refused with one character changed', async () => {
      const userDatabase = await openUserDatabase(createTestServices());

      await expect(importText(userDatabase, text.replace('Kite', 'Kate'))).rejects.toThrow(
        'checksum mismatch',
      );
    });
  });

  test('exports neither Premium nor calendar event ids', async () => {
    expect(await exportText(await openStoredDatabase(format))).not.toMatch(
      /premium|calendar-event-1/,
    );
  });
});
