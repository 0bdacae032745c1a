import { readFileSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import { addDays } from 'date-fns/addDays';

import { getDigestItem, getLocalDate, listRecentDigestItems } from '@/lib/digest/digestItems';

import { listDigestCandidates } from '../../../pipeline/cases/digestCandidates';
import { assignSlots } from '../../../pipeline/stages/digest';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';

function createLibrary(candidateCount, firstIndex = 0) {
  const slots = assignSlots(
    Array.from({ length: candidateCount }, (_, index) => ({
      kind: 'principle',
      documentId: 'case',
      sectionId: `case/p-${firstIndex + index}`,
    })),
  );
  return { getAll: async (_sql, [slot]) => slots[slot] };
}

function listIds(library, firstYear, dayCount) {
  const dates = Array.from({ length: dayCount }, (_, index) =>
    getLocalDate(addDays(new Date(firstYear, 0, 1), index).getTime()),
  );
  return Promise.all(dates.map(async (date) => (await getDigestItem(library, date)).sectionId));
}

test.each([367, 2000])(
  'repeats no item within 366 days with %i candidates',
  async (candidateCount) => {
    const ids = await listIds(createLibrary(candidateCount), 2027, 1200);
    const repeatedIds = ids.filter((id, index) => ids.slice(index + 1, index + 367).includes(id));
    expect(repeatedIds).toEqual([]);
  },
);

test('repeats no item within a year across a content update', async () => {
  const idsBefore = (await listIds(createLibrary(4000), 2027, 366)).slice(0, 180);
  const idsAfter = (await listIds(createLibrary(4500, -500), 2027, 366)).slice(180);
  expect(new Set([...idsBefore, ...idsAfter]).size).toBe(366);
});

test.each(['1970-01-01', '2028-02-29', '2400-12-31'])(
  'has an item for %s with only three candidates',
  async (date) => {
    expect(await getDigestItem(createLibrary(3), date)).toMatchObject({ kind: 'principle' });
  },
);

test('lists today and the seven days before it across a year end', async () => {
  const days = await listRecentDigestItems(createLibrary(400), '2027-01-02');
  expect([days.length, days[0].date, days[7].date]).toEqual([8, '2027-01-02', '2026-12-26']);
});

test('offers a short definition, and not a long one, as a candidate', () => {
  const database = new Database(
    readFileSync(path.join(getFixtureLibraryDirectory(), 'library.db')),
  );
  database.exec('CREATE TEMP TABLE flagged_principles (section_id TEXT)');
  const definition = 'A sandbag that keeps a balloon from rising too early.';
  for (const [id, body] of [
    ['short', definition],
    ['long', definition.repeat(9)],
  ]) {
    database
      .prepare(
        "INSERT INTO documents VALUES (?, 'term', 'Sandbag', '', '', '', NULL, NULL, NULL, 1)",
      )
      .run(id);
    database
      .prepare("INSERT INTO sections VALUES (NULL, ?, ?, 0, 'text', NULL, '', '', '', ?)")
      .run(`${id}/definition`, id, body);
  }

  const candidates = listDigestCandidates(database).filter(({ text }) =>
    text.startsWith('Sandbag'),
  );

  expect(candidates).toMatchObject([
    { kind: 'term', documentId: 'short', text: `Sandbag: ${definition}` },
  ]);
});
