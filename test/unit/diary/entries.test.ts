import { buildCauseListPdf } from '@/lib/diary/causeList';
import { buildMonthGrid, getDayRange, getWorkingWeekStart } from '@/lib/diary/dates';
import { describeOutcome } from '@/lib/diary/describeEntry';
import {
  buildAdjournmentFormValues,
  buildEntryFormValues,
  createAdjournmentFormSchema,
  entryFormSchema,
} from '@/lib/diary/forms';
import { buildListRows } from '@/lib/diary/listRows';
import { listAllEntries, listEntriesInRange, listMatterEntries } from '@/lib/diary/readEntries';
import { listScheduleWarnings } from '@/lib/diary/scheduleWarnings';
import { adjournEntry, deleteEntry } from '@/lib/diary/writeEntries';
import { parseNigerianDateTime } from '@/lib/format/wallClock';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';
import { getRelativeDate, seedDiary } from '../../support/seedDiary';

const TUESDAY_EPOCH_MS = parseNigerianDateTime('2027-01-12', '09:00');

async function openDiary(details = [{}]) {
  const userDatabase = await openUserDatabase(createTestServices());
  await seedDiary(userDatabase, details);
  return { userDatabase, entries: await listAllEntries(userDatabase) };
}

function parseAdjournment(entry, values) {
  return createAdjournmentFormSchema(entry).safeParse({
    ...buildAdjournmentFormValues(entry),
    ...values,
  });
}

async function adjournLastEntry(userDatabase, nextEntryId, values) {
  const [entry] = await listMatterEntries(userDatabase, 'entry-0');
  await adjournEntry(
    userDatabase,
    { entryId: entry.id, nextEntryId },
    parseAdjournment(entry, values).data,
  );
}

describe('the entry form', () => {
  const values = { ...buildEntryFormValues(null, '2027-01-12'), caseTitle: 'A v B', court: 'FHC' };

  test('stores 09:00 in Lagos as 08:00 UTC', () => {
    expect(entryFormSchema.parse(values).startEpochMs).toBe(Date.UTC(2027, 0, 12, 8));
  });

  test('joins a pasted title into one line', () => {
    expect(entryFormSchema.parse({ ...values, caseTitle: ' Ọ̀ṣun \r\n v\tB\0' }).caseTitle).toBe(
      'Ọ̀ṣun v B',
    );
  });

  test.each([
    [{ caseTitle: '  ' }, 'Enter the case title.'],
    [{ court: 'x'.repeat(301) }, 'Use at most 300 characters.'],
    [{ date: '2027-02-30' }, 'Choose the date.'],
    [{ date: '0027-02-03' }, 'Choose a date between 1900 and 2199.'],
  ])('rejects %j', (changes, expectedMessage) => {
    expect(entryFormSchema.safeParse({ ...values, ...changes }).error.issues[0].message).toBe(
      expectedMessage,
    );
  });
});

describe('adjournments', () => {
  const seedTuesday = () => openDiary([{ startEpochMs: TUESDAY_EPOCH_MS }]);

  test('keep the whole history, including a period sine die', async () => {
    const { userDatabase } = await seedTuesday();

    await adjournLastEntry(userDatabase, 'second', { outcome: 'didNotSit', date: '2027-02-02' });
    await adjournLastEntry(userDatabase, 'unused', {
      outcome: 'partHeard',
      disposition: 'sineDie',
    });
    await adjournLastEntry(userDatabase, 'third', { date: '2027-06-01' });
    await adjournLastEntry(userDatabase, 'unused', { outcome: 'struckOut', disposition: 'ended' });

    expect((await listMatterEntries(userDatabase, 'entry-0')).map(describeOutcome)).toEqual([
      'Struck out · Matter ended',
      'Part-heard · Adjourned sine die, then fixed for 01/06/2027',
      'Court did not sit · Adjourned to 02/02/2027',
    ]);
  });

  test('create one next entry when submitted twice', async () => {
    const { userDatabase, entries } = await seedTuesday();
    const { data } = parseAdjournment(entries[0], { outcome: 'heard', date: '2027-02-02' });

    for (const nextEntryId of ['first', 'second'])
      await adjournEntry(userDatabase, { entryId: 'entry-0', nextEntryId }, data);

    expect(await listAllEntries(userDatabase)).toHaveLength(2);
  });

  test('reject a next date before the adjourned one', async () => {
    const { entries } = await seedTuesday();

    const { error } = parseAdjournment(entries[0], { outcome: 'heard', date: '2026-02-02' });

    expect(error.issues).toMatchObject([{ path: ['date'] }]);
  });

  test('leave the matter awaiting a date when the next entry is deleted', async () => {
    const { userDatabase } = await seedTuesday();
    await adjournLastEntry(userDatabase, 'second', { outcome: 'heard', date: '2027-02-02' });

    await deleteEntry(userDatabase, 'second');

    const options = { filter: 'awaitingDate', searchText: '', currentDate: '2027-03-01' } as const;
    expect(buildListRows(await listAllEntries(userDatabase), options)).toMatchObject([
      { date: '2027-01-12' },
      { key: 'entry-0' },
    ]);
  });
});

test('assigns 00:30 in Lagos to the Nigerian day, not the UTC day', async () => {
  const { userDatabase } = await openDiary([{ startEpochMs: Date.UTC(2027, 0, 11, 23, 30) }]);

  expect(await listEntriesInRange(userDatabase, getDayRange('2027-01-12'))).toHaveLength(1);
});

test('lists an entry whose stored purpose is unknown', async () => {
  const { userDatabase } = await openDiary();
  await userDatabase.run("UPDATE diary_entries SET purpose = 'unknown'");

  expect(await listAllEntries(userDatabase)).toMatchObject([{ purpose: null }]);
});

test('builds a leap February with Monday first', () => {
  const weeks = buildMonthGrid('2028-02-15');

  expect(weeks[0].slice(0, 2)).toEqual([null, '2028-02-01']);
  expect(weeks.flat().filter(Boolean)).toHaveLength(29);
});

test.each([
  ['2027-01-08', '2027-01-04'],
  ['2027-01-09', '2027-01-11'],
  ['2027-01-10', '2027-01-11'],
])('starts the working week of %s on %s', (date, expectedDate) => {
  expect(getWorkingWeekStart(date)).toBe(expectedDate);
});

test.each(['osun', 'OSUN vs. harbour', 'id/77/', '“ikeja” osun'])(
  'finds a past entry by %s',
  async (searchText) => {
    const { entries } = await openDiary([
      {},
      { caseTitle: 'Ọ̀ṣun v Harbour', suitNumber: 'ID/77/2020', startEpochMs: Date.UTC(2020, 0, 7) },
    ]);

    const rows = buildListRows(entries, {
      filter: 'upcoming',
      searchText,
      currentDate: getRelativeDate(0),
    });

    expect(rows.map(({ key }) => key)).toEqual(['2020-01-07', 'entry-1']);
  },
);

test.each([
  ['2027-01-12', '10:59', /^Clashes with Bello v Harbour Foods Ltd at 09:00/],
  ['2027-01-12', '11:00', /^Also that day: Bello/],
  ['2027-01-16', '09:00', /^That is a Saturday/],
])('warns about %s at %s', async (date, time, expectedWarning) => {
  const { userDatabase } = await openDiary([{ startEpochMs: TUESDAY_EPOCH_MS }]);
  const dayEntries = await listEntriesInRange(userDatabase, getDayRange(date));

  expect(listScheduleWarnings(parseNigerianDateTime(date, time), dayEntries, 0)).toEqual([
    expect.stringMatching(expectedWarning),
  ]);
});

test('escapes users’ text in the cause list', async () => {
  const { entries } = await openDiary([{ caseTitle: 'Bello & Sons <Nig> Ltd' }]);

  expect(buildCauseListPdf('2027-01-11', entries).html).toContain(
    'Bello &amp; Sons &lt;Nig&gt; Ltd',
  );
});

test('omits notes from the cause list', async () => {
  const { entries } = await openDiary([{ notes: 'Client will settle' }]);

  expect(buildCauseListPdf('2027-01-11', entries).html).not.toContain('settle');
});
