import { listAllEntries, listUpcomingEntries } from '@/lib/diary/readEntries';
import { listDrafts } from '@/lib/drafts/drafts';
import { listSavedItems } from '@/lib/saved/savedItems';
import { DEFAULT_SETTINGS, loadSettings } from '@/lib/settings/settings';
import { listUnfinishedAttempts } from '@/lib/study/attemptStore';
import { listPastAttempts } from '@/lib/study/statistics';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';
import { createQuestions, seedAttempt } from '../../support/seedAttempt';
import { seedDiary } from '../../support/seedDiary';
import { seedExampleDraft } from '../../support/seedDrafts';
import { seedSavedItems } from '../../support/seedSavedItems';
import { exportText, readTables } from './storedDatabase';

/** A valid SQLite integer that is neither a safe JavaScript integer nor a valid time. */
const OVERSIZED_INTEGER = '9000000000000000000';

const seedSaved = (database) =>
  seedSavedItems(database, [
    ['kite-flying-act-2020', 'Kite Flying Act 2020', '2'],
    ['balloon-act-2001', 'Balloon Act 2001', '1'],
  ]);

async function seedDrafts(database) {
  await seedExampleDraft(database, 'notice-to-quit');
  await database.run(
    "INSERT INTO drafts SELECT 'second', title, template, field_values, created_at, updated_at FROM drafts",
  );
}

async function seedAttempts(database, isFinished) {
  for (const id of ['first', 'second'])
    await seedAttempt(database, {
      id,
      questions: createQuestions(1),
      outcomes: [false],
      isFinished,
    });
}

const createSavedCase = (table, column) => ({
  table,
  assignment: `${column} = ${OVERSIZED_INTEGER}`,
  seed: seedSaved,
  listRecords: (database) => listSavedItems(database, table),
  expectedId: 'record-1',
});
const DRAFTS = { table: 'drafts', seed: seedDrafts, listRecords: listDrafts, expectedId: 'second' };
const DIARY = {
  table: 'diary_entries',
  seed: (database) => seedDiary(database, [{}, {}]),
  // An unknown label must not hide a court date, so the changed entry is the expected one.
  expectedId: 'entry-0',
};
const PAST_ATTEMPTS = {
  seed: (database) => seedAttempts(database, true),
  listRecords: listPastAttempts,
  expectedId: 'second',
};

describe.each([
  createSavedCase('favourites', 'created_at'),
  createSavedCase('bookmarks', 'created_at'),
  createSavedCase('notes', 'updated_at'),
  createSavedCase('history', 'opened_at'),
  { ...DRAFTS, assignment: "template = '{'" },
  { ...DRAFTS, assignment: "template = '[]'" },
  { ...DRAFTS, assignment: "field_values = 'null'" },
  { ...DIARY, assignment: "purpose = '?', requested_by = '?'", listRecords: listAllEntries },
  {
    ...DIARY,
    assignment: "purpose = '?'",
    listRecords: (database) => listUpcomingEntries(database, 0),
  },
  { ...PAST_ATTEMPTS, table: 'quiz_items', assignment: "subject = '?'" },
  { ...PAST_ATTEMPTS, table: 'quiz_items', assignment: "question = '7'" },
  { ...PAST_ATTEMPTS, table: 'quiz_attempts', assignment: `finished_at = ${OVERSIZED_INTEGER}` },
  {
    table: 'quiz_attempts',
    assignment: `started_at = ${OVERSIZED_INTEGER}`,
    seed: (database) => seedAttempts(database, false),
    listRecords: listUnfinishedAttempts,
    expectedId: 'second',
  },
])('a row of $table with $assignment', ({ table, assignment, seed, listRecords, expectedId }) => {
  async function openWithChangedRow() {
    const userDatabase = await openUserDatabase(createTestServices());
    await seed(userDatabase);
    await userDatabase.run(`UPDATE ${table} SET ${assignment} WHERE rowid = 1`);
    return userDatabase;
  }

  test('leaves the list readable', async () => {
    const records = await listRecords(await openWithChangedRow());

    expect(records.map(({ id }) => id)).toContain(expectedId);
  });

  test('is still exported after the list is read', async () => {
    const userDatabase = await openWithChangedRow();
    const expectedTables = await readTables(userDatabase);

    await listRecords(userDatabase);

    expect(JSON.parse(await exportText(userDatabase)).tables).toEqual(expectedTables);
  });
});

test.each(Object.keys(DEFAULT_SETTINGS))(
  'reports an unreadable %s setting and keeps its stored value',
  async (key) => {
    const userDatabase = await openUserDatabase(createTestServices());
    await userDatabase.run("INSERT INTO settings VALUES (?, '[')", [key]);

    expect((await loadSettings(userDatabase)).unreadableKeys).toEqual([key]);
    expect((await readTables(userDatabase)).settings).toEqual([{ key, value: '[' }]);
  },
);
