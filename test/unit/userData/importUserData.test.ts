import fc from 'fast-check';

import { DEFAULT_SETTINGS, loadSettings, saveSettings } from '@/lib/settings/settings';
import { deleteUserData } from '@/lib/userData/deleteUserData';
import { ROWS_PER_BATCH } from '@/lib/userData/exportChecksum';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';
import { exportText, importText, readTables } from './storedDatabase';

const NOTE_BODY = 'Ọ̀ṣun "₦500"; DROP TABLE notes --\n{"a": 1}';

async function openDatabaseWithNote(body = NOTE_BODY, updatedAt = 1) {
  const database = await openUserDatabase(createTestServices());
  await database.run(
    `INSERT INTO notes (id, document_type, document_id, title, body, created_at, updated_at)
     VALUES ('note-1', 'act', 'kite-flying-act-2020', 'Kite Flying Act', ?, 1, ?)`,
    [body, updatedAt],
  );
  return database;
}

async function openDatabaseWithBatches() {
  const database = await openUserDatabase(createTestServices());
  await database.runTransaction(
    Array.from({ length: 2 * ROWS_PER_BATCH }, (_, index) => ({
      sql: 'INSERT INTO recent_searches VALUES (?, 1)',
      parameters: [`query ${index}`],
    })),
  );
  return database;
}

const listRecords = async (database) => Object.values(await readTables(database)).flat();
const listNotes = (database) => database.getAll('SELECT * FROM notes');

test('restores every column of an exported record', async () => {
  const source = await openDatabaseWithNote();
  const target = await openUserDatabase(createTestServices());

  await importText(target, await exportText(source));

  expect(await listNotes(target)).toEqual(await listNotes(source));
});

test.each([
  { importedAt: 9, expectedBody: 'imported' },
  { importedAt: 2, expectedBody: 'local' },
])('keeps the later edit when importedAt=$importedAt', async ({ importedAt, expectedBody }) => {
  const target = await openDatabaseWithNote('local', 5);

  await importText(target, await exportText(await openDatabaseWithNote('imported', importedAt)));

  expect(await listNotes(target)).toMatchObject([{ body: expectedBody }]);
});

test('does not transfer the consent to a synced calendar with the other settings', async () => {
  const source = await openUserDatabase(createTestServices());
  const target = await openUserDatabase(createTestServices());
  await saveSettings(source, { isSyncedCalendarAllowed: true, theme: 'dark' });

  await importText(target, await exportText(source));

  expect((await loadSettings(target)).settings).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
});

test('restores tables of several batches', async () => {
  const source = await openDatabaseWithBatches();
  const target = await openUserDatabase(createTestServices());

  await importText(target, await exportText(source));

  expect(await readTables(target)).toEqual(await readTables(source));
});

test('restores any text', async () => {
  const source = await openDatabaseWithNote();
  const target = await openUserDatabase(createTestServices());

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (body) => {
      await source.run('UPDATE notes SET body = ?, updated_at = updated_at + 1', [body]);
      await importText(target, await exportText(source));
      expect(await listNotes(target)).toMatchObject([{ body }]);
    }),
    { seed: 1, numRuns: 30, examples: [['a\u0000b\u2028']] },
  );
});

test('reports the progress of an export after each batch', async () => {
  const reportProgress = jest.fn();

  await exportText(await openDatabaseWithBatches(), reportProgress);

  expect(reportProgress.mock.calls.flat()).toEqual([0.5, 1]);
});

test('reports the progress of an import after each batch', async () => {
  const database = await openDatabaseWithBatches();
  const reportProgress = jest.fn();

  await importText(database, await exportText(database), reportProgress);

  expect(reportProgress.mock.calls.flat()).toEqual([0.5, 1]);
});

test('exports the whole of a write that is made during the export', async () => {
  const database = await openDatabaseWithBatches();
  const reportProgress = jest
    .fn()
    .mockImplementationOnce(() => database.run('UPDATE recent_searches SET searched_at = 0'));

  const { tables } = JSON.parse(await exportText(database, reportProgress));

  expect(tables).toEqual(await readTables(database));
});

test('refuses an export whose row violates the schema and changes nothing', async () => {
  const source = await openDatabaseWithBatches();
  await source.run('PRAGMA ignore_check_constraints = ON');
  await source.run("INSERT INTO review_cards VALUES ('question-1', 'not JSON', 1, 1)");
  const target = await openUserDatabase(createTestServices());

  await expect(importText(target, await exportText(source))).rejects.toThrow('violates the schema');
  expect(await listRecords(target)).toEqual([]);
});

const changeTables = (applyChange) => (text) => {
  const file = JSON.parse(text);
  applyChange(file.tables);
  return JSON.stringify(file);
};

test.each([
  {
    fault: 'another kind of file',
    alterText: () => 'name,date',
    expectedMessage: /not a Coram export/,
  },
  {
    fault: 'a truncated file',
    alterText: (text) => text.slice(0, -20),
    expectedMessage: /damaged/,
  },
  {
    fault: 'a changed character',
    alterText: (text) => text.replace('₦500', '₦900'),
    expectedMessage: /damaged/,
  },
  { fault: 'an empty file', alterText: () => '', expectedMessage: /not a Coram export/ },
  {
    fault: 'a missing table',
    alterText: changeTables((tables) => delete tables.notes),
    expectedMessage: /damaged/,
  },
  {
    fault: 'an unknown table',
    alterText: changeTables((tables) => (tables.device_premium = [])),
    expectedMessage: /damaged/,
  },
  {
    fault: 'a missing column',
    alterText: changeTables((tables) => delete tables.notes[0].section_id),
    expectedMessage: /damaged/,
  },
  {
    fault: 'a row that is null',
    alterText: changeTables((tables) => tables.notes.push(null)),
    expectedMessage: /damaged/,
  },
  {
    fault: 'a newer format',
    alterText: (text) => text.replace(/"schemaVersion":\d+/, '"schemaVersion":999'),
    expectedMessage: /newer version/,
  },
])('refuses $fault and changes nothing', async ({ alterText, expectedMessage }) => {
  const text = alterText(await exportText(await openDatabaseWithNote()));
  const target = await openUserDatabase(createTestServices());

  await expect(importText(target, text)).rejects.toMatchObject({
    userMessage: expect.stringMatching(expectedMessage),
  });
  expect(await listNotes(target)).toEqual([]);
});

test('leaves device tables out of the export', async () => {
  const database = await openDatabaseWithNote();
  await database.run("CREATE TABLE device_sample AS SELECT 'device-only' AS value");

  expect(await exportText(database)).not.toContain('device-only');
});

test('deletes every record', async () => {
  const database = await openDatabaseWithNote();

  await deleteUserData(database);

  expect(await listRecords(database)).toEqual([]);
});
