import { strFromU8 } from 'fflate';

import { deleteUserData } from '@/lib/userData/deleteUserData';
import { calculateTablesChecksum } from '@/lib/userData/exportFile';
import { exportUserData } from '@/lib/userData/exportUserData';
import { importUserData } from '@/lib/userData/importUserData';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';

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

const exportText = async (database) => strFromU8((await exportUserData(database)).bytes);
const listNotes = (database) => database.getAll('SELECT * FROM notes');

test('restores every column of an exported record', async () => {
  const source = await openDatabaseWithNote();
  const target = await openUserDatabase(createTestServices());

  await importUserData(target, await exportText(source));

  expect(await listNotes(target)).toEqual(await listNotes(source));
});

test.each([
  { importedAt: 9, expectedBody: 'imported' },
  { importedAt: 2, expectedBody: 'local' },
])('keeps the later edit when importedAt=$importedAt', async ({ importedAt, expectedBody }) => {
  const target = await openDatabaseWithNote('local', 5);

  await importUserData(
    target,
    await exportText(await openDatabaseWithNote('imported', importedAt)),
  );

  expect(await listNotes(target)).toMatchObject([{ body: expectedBody }]);
});

test('accepts an export saved again with a byte order mark and Windows line ends', async () => {
  const json = JSON.stringify(JSON.parse(await exportText(await openDatabaseWithNote())), null, 2);
  const target = await openUserDatabase(createTestServices());

  await importUserData(target, `\uFEFF${json.replaceAll('\n', '\r\n')}`);

  expect(await listNotes(target)).toMatchObject([{ body: NOTE_BODY }]);
});

function addInvalidRow(text) {
  const file = JSON.parse(text);
  file.tables.notes.push({ id: 'note-2' });
  return JSON.stringify({ ...file, checksum: calculateTablesChecksum(file.tables) });
}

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
  { fault: 'an invalid row', alterText: addInvalidRow, expectedMessage: /damaged/ },
  {
    fault: 'a newer format',
    alterText: (text) => text.replace(/"schemaVersion":\d+/, '"schemaVersion":999'),
    expectedMessage: /newer version/,
  },
])('refuses $fault and changes nothing', async ({ alterText, expectedMessage }) => {
  const text = alterText(await exportText(await openDatabaseWithNote()));
  const target = await openUserDatabase(createTestServices());

  await expect(importUserData(target, text)).rejects.toMatchObject({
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

  expect(Object.values(JSON.parse(await exportText(database)).tables).flat()).toEqual([]);
});
