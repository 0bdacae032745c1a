import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import { openDatabaseAsync } from 'expo-sqlite';

import { adjournEntry, saveEntry } from '@/lib/diary/writeEntries';
import { saveCounselDetails } from '@/lib/drafts/counsel';
import { getDraft, saveDraft } from '@/lib/drafts/drafts';
import { describeError } from '@/lib/errors/describeError';
import { recordHistory } from '@/lib/saved/history';
import { addNote, updateNote } from '@/lib/saved/notes';
import { recordRecentSearch } from '@/lib/saved/recentSearches';
import { addBookmark } from '@/lib/saved/savedItems';
import { saveSettings } from '@/lib/settings/settings';
import { deleteAttempt, finishAttempt, insertAttempt, saveItem } from '@/lib/study/attemptStore';
import { deleteUserData } from '@/lib/userData/deleteUserData';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';
import { listUserTables } from '@/lib/userData/userTables';
import { databases } from '@/services/native/databases';

import { createTestServices } from '../../support/createTestServices';
import { createQuestion, createQuestions, seedAttempt } from '../../support/seedAttempt';
import { buildEntryDetails } from '../../support/seedDiary';
import { createTemporaryDirectory } from '../../support/temporaryDirectories';
import { createStoredDatabase, exportText, importText, readTables } from './storedDatabase';

jest.mock('expo-file-system', () => jest.requireActual('../services/fakeFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const NOW_EPOCH_MS = Date.now();
const NEW_RECORD = { id: 'new-record', nowEpochMs: NOW_EPOCH_MS };
const TARGET = {
  document: { id: 'kite-flying-act-2020', type: 'act', shortTitle: 'Kite Flying Act 2020' },
  section: { id: 'kite-flying-act-2020/s-9', label: 'Section 9' },
};
const ADJOURNMENT = {
  outcome: 'notHeard',
  disposition: 'adjourned',
  requestedBy: null,
  outcomeNotes: '',
  nextSchedule: buildEntryDetails(),
};

/** An export of the fixture with every editable record changed since, so that each one is written. */
async function buildNewerExport() {
  const services = createTestServices();
  createStoredDatabase('format-5', services.disk.dataDirectory);
  const source = await openUserDatabase(services);
  for (const { name, columns } of await listUserTables(source)) {
    if (columns.includes('updated_at'))
      await source.run(`UPDATE ${name} SET updated_at = updated_at + 1`);
  }
  return exportText(source);
}

const WRITES = Object.entries({
  'a new note': (database) => addNote(database, { ...TARGET, body: 'Ask again.' }, NEW_RECORD),
  'an edited note': (database) =>
    updateNote(database, 'Ask again.', { ...NEW_RECORD, id: 'record-0' }),
  'a bookmark': (database) => addBookmark(database, TARGET, NEW_RECORD),
  'a draft': async (database) =>
    saveDraft(
      database,
      { ...(await getDraft(database, 'notice-to-quit')), title: 'Second notice' },
      NOW_EPOCH_MS,
    ),
  'a diary entry': (database) => saveEntry(database, 'new-entry', buildEntryDetails()),
  'an adjournment': (database) =>
    adjournEntry(database, { entryId: 'open-entry', nextEntryId: 'next-entry' }, ADJOURNMENT),
  'a new quiz': (database) =>
    insertAttempt(
      database,
      { mode: 'exam', title: 'Balloons', questions: createQuestions(2) },
      NEW_RECORD,
    ),
  'a quiz answer': (database) => {
    const item = { question: createQuestion(3), selectedIndex: 1, isFlagged: false };
    return saveItem(database, { attemptId: 'open-attempt', position: 2, item }, NOW_EPOCH_MS);
  },
  'a quiz submission': (database) => finishAttempt(database, 'open-attempt', NOW_EPOCH_MS),
  'the deletion of a quiz': (database) => deleteAttempt(database, 'open-attempt'),
  'a recent search': (database) => recordRecentSearch(database, 'kite string'),
  'a reading position': (database) =>
    recordHistory(database, { ...TARGET, rowIndex: 3 }, NEW_RECORD),
  'the details of counsel': (database) =>
    saveCounselDetails(database, { counselName: 'Bola Eze' }, NOW_EPOCH_MS),
  settings: (database) => saveSettings(database, { theme: 'light', fontScale: 1.4 }),
  'an import': async (database) => importText(database, await buildNewerExport()),
  'the deletion of all data': deleteUserData,
});

/** Opens `connection` through the phone's adapter, so that its transaction handling is tested. */
function openThroughAdapter(connection) {
  jest.mocked(openDatabaseAsync).mockResolvedValue({
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => connection.prepare(sql).run(parameters),
    getAllAsync: async (sql, parameters) => connection.prepare(sql).all(parameters),
    getFirstAsync: async (sql, parameters) => connection.prepare(sql).get(parameters) ?? null,
    isInTransactionAsync: async () => connection.inTransaction,
  });
  return databases.open('user.db');
}

/**
 * Opens a populated user.db that calls `onRowChange` inside the statement, after each changed row.
 * The statement then needs as many further bytes of storage as `onRowChange` returns.
 */
async function openInstrumentedDatabase(onRowChange) {
  const dataDirectory = createTemporaryDirectory();
  const connection = new Database(createStoredDatabase('format-5', dataDirectory));
  const userDatabase = await openThroughAdapter(connection);
  await saveEntry(userDatabase, 'open-entry', buildEntryDetails());
  await seedAttempt(userDatabase, {
    id: 'open-attempt',
    questions: createQuestions(3),
    outcomes: [false, false],
    isFinished: false,
  });

  connection.function('report_row_change', () => onRowChange(dataDirectory));
  connection.exec('CREATE TABLE device_padding (bytes BLOB)');
  for (const { name } of await listUserTables(userDatabase)) {
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
      connection.exec(`CREATE TEMP TRIGGER ${name}_${event} AFTER ${event} ON ${name}
        BEGIN INSERT INTO device_padding VALUES (zeroblob(report_row_change())); END`);
    }
  }
  return { connection, userDatabase, tablesBefore: await readTables(userDatabase) };
}

const AVAILABLE_PAGE_COUNT = 20;
const OVERSIZED_BYTES = 1_000_000;

/** The storage runs out at the last row that `write` changes, after its other rows are written. */
async function openWithFullDisk(write) {
  let remainingRowCount = 0;
  const trial = await openInstrumentedDatabase(() => {
    remainingRowCount += 1;
    return 0;
  });
  await write(trial.userDatabase);

  const opened = await openInstrumentedDatabase(() => {
    remainingRowCount -= 1;
    return remainingRowCount === 0 ? OVERSIZED_BYTES : 0;
  });
  const pageCount = opened.connection.pragma('page_count', { simple: true });
  opened.connection.pragma(`max_page_count = ${pageCount + AVAILABLE_PAGE_COUNT}`);
  return opened;
}

describe.each(WRITES)('%s', (_name, write) => {
  test('reports a full disk and changes no record', async () => {
    const { userDatabase, tablesBefore } = await openWithFullDisk(write);

    const message = await write(userDatabase).then(() => 'No error', describeError);

    expect(message).toMatch('storage is full');
    expect(await readTables(userDatabase)).toEqual(tablesBefore);
  });

  test('succeeds on the same connection once the disk has space', async () => {
    const { userDatabase, tablesBefore } = await openWithFullDisk(write);
    await Promise.allSettled([write(userDatabase)]);

    await write(userDatabase);

    expect(await readTables(userDatabase)).not.toEqual(tablesBefore);
  });

  test('changes no record when the process is killed after any of its rows', async () => {
    // The files as they are in mid-statement, with their journal, are what a killed process leaves.
    const restartedPhones = [];
    const { connection, userDatabase, tablesBefore } = await openInstrumentedDatabase(
      (dataDirectory) => {
        const services = createTestServices();
        fs.cpSync(dataDirectory, services.disk.dataDirectory, { recursive: true });
        restartedPhones.push(services);
        return 100_000;
      },
    );
    // A small cache makes SQLite write uncommitted pages to user.db itself.
    connection.pragma('cache_size = 1');

    await write(userDatabase);

    expect(restartedPhones).not.toHaveLength(0);
    for (const services of restartedPhones) {
      expect(fs.existsSync(path.join(services.disk.dataDirectory, 'user.db-journal'))).toBe(true);
      expect(await readTables(await openUserDatabase(services))).toEqual(tablesBefore);
    }
  });
});
