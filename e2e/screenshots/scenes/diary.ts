import type { Page } from 'playwright-core';

import type { CalendarState } from '../../../dev/createCalendarStandIn';
import { adjournEntry } from '../../../src/lib/diary/writeEntries';
import { getRelativeDate, getRelativeEpochMs, seedDiary } from '../../../test/support/seedDiary';
import type { Scene } from '../scene';
import { createQueryStateScenes, createTextScene } from '../sceneFactories';

const EDIT_URL = '/diary/entry?entryId=entry-2';
const ADJOURN_URL = '/diary/adjourn?entryId=next';

const seed: Scene['seed'] = async (userDatabase) => {
  await seedDiary(userDatabase, [
    {
      startEpochMs: getRelativeEpochMs(-40),
      purpose: 'mention',
      notes: 'Bring the original lease.',
    },
    {
      caseTitle: 'State v Okon',
      suitNumber: 'LD/118C/2025',
      court: 'High Court, Osborne',
      startEpochMs: getRelativeEpochMs(1),
      purpose: 'ruling',
      reminderOffsetMinutes: 60,
    },
    {
      caseTitle:
        'The Incorporated Trustees of Ọ̀ṣun Riverside Traders Association & 14 Ors v Attorney-General of the Federation & Lagoon Dredging (Nigeria) Limited & Anor',
      suitNumber: 'FHC/L/CS/1180/2026',
      court: 'Federal High Court, Ikoyi',
      startEpochMs: getRelativeEpochMs(1),
      purpose: 'motion',
      reminderOffsetMinutes: null,
    },
    { caseTitle: 'Danjuma v Plateau Mills', suitNumber: '', startEpochMs: getRelativeEpochMs(9) },
    { caseTitle: 'Eze v Eze', startEpochMs: getRelativeEpochMs(-12) },
  ]);
  await adjournEntry(
    userDatabase,
    { entryId: 'entry-0', nextEntryId: 'next' },
    {
      outcome: 'partHeard',
      disposition: 'adjourned',
      requestedBy: 'otherSide',
      outcomeNotes: 'Costs of ₦50,000 to the claimant.',
      nextSchedule: {
        startEpochMs: getRelativeEpochMs(2),
        purpose: 'hearing',
        reminderOffsetMinutes: 1440,
      },
    },
  );
  await adjournEntry(
    userDatabase,
    { entryId: 'entry-4', nextEntryId: 'unused' },
    {
      outcome: 'didNotSit',
      disposition: 'sineDie',
      requestedBy: null,
      outcomeNotes: '',
      nextSchedule: null,
    },
  );
};

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const clickRadio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).first().click();
const waitForText = (page: Page, text: string | RegExp) => page.getByText(text).last().waitFor();

/** A scene of the seeded diary, captured once `performAction` has made `expectedText` visible. */
function createScene(
  name: string,
  url: string,
  expectedText: string | RegExp,
  performAction?: (page: Page) => Promise<unknown>,
): Scene {
  return {
    name,
    url,
    seed,
    async prepare(page) {
      await performAction?.(page);
      await waitForText(page, expectedText);
    },
  };
}

async function saveEntryWithCalendar(page: Page, calendarState: Partial<CalendarState>) {
  await waitForText(page, '1 day before');
  await page.evaluate((changes) => window.previewCalendar.updateState(changes), calendarState);
  await page.getByText('State v Okon').last().click();
  await clickButton(page, 'Edit');
  await clickButton(page, 'Save');
}

const listScenes: Scene[] = [
  createScene('list', '/diary', '1 day before'),
  createScene('past', '/diary', 'Fix a date', (page) => clickRadio(page, 'Past')),
  createScene('sine-die', '/diary', 'Fix a date', (page) => clickRadio(page, 'Sine die')),
  createScene('search', '/diary', /^Part-heard/, (page) =>
    page.getByLabel('Search diary', { exact: true }).fill('bello'),
  ),
  createScene('no-matches', '/diary', 'No dates match', (page) =>
    page.getByLabel('Search diary', { exact: true }).fill('zebra'),
  ),
  createTextScene('empty', '/diary', 'No court dates yet'),
  {
    ...createScene('nothing-upcoming', '/diary', 'Nothing coming up'),
    seed: (userDatabase) => seedDiary(userDatabase, [{ startEpochMs: getRelativeEpochMs(-3) }]),
  },
  ...createQueryStateScenes('list', '/diary', 'FROM diary_entries LIMIT 1'),
  createScene('month', '/diary', /^(Adjourn|Fix a date)$/, async (page) => {
    await clickRadio(page, 'Month');
    await clickRadio(page, /, 1 court date$/);
  }),
  createScene('month-empty-day', '/diary', 'Nothing is fixed', (page) => clickRadio(page, 'Month')),
  {
    name: 'home',
    url: '/',
    seed,
    prepare: (page) => page.getByText('Bello v Harbour Foods Ltd').scrollIntoViewIfNeeded(),
  },
];

const formScenes: Scene[] = [
  createScene('form', `/diary/entry?date=${getRelativeDate(2)}`, /^Clashes with/, (page) =>
    page.getByText(/^Clashes with/).scrollIntoViewIfNeeded(),
  ),
  createScene('form-errors', '/diary/entry', 'Enter the court.', (page) =>
    clickButton(page, 'Save'),
  ),
  createScene('date-picker', EDIT_URL, 'Done', (page) => clickButton(page, /^Date:/)),
  createScene('purpose-sheet', EDIT_URL, 'Arraignment', (page) => clickButton(page, /^Fixed for:/)),
  createScene('reminder-sheet', EDIT_URL, '3 days before', (page) =>
    clickButton(page, /^Reminder:/),
  ),
  createScene('delete-dialog', EDIT_URL, 'Delete this date?', (page) =>
    clickButton(page, 'Delete date'),
  ),
  createScene('leave-dialog', '/diary/entry', 'Leave without saving?', async (page) => {
    await page.getByLabel('Case title').fill('Eze v Eze');
    await clickButton(page, 'Back');
  }),
  createTextScene('missing', '/diary/entry?entryId=unknown', 'That date is not in your diary'),
  ...createQueryStateScenes('form', EDIT_URL, 'WHERE entry.id = ?'),
  createScene('adjourn', ADJOURN_URL, 'What follows'),
  createScene('adjourn-sine-die', ADJOURN_URL, /^The matter will wait/, (page) =>
    clickRadio(page, 'Sine die'),
  ),
  createScene('outcome-sheet', ADJOURN_URL, 'Struck out', (page) =>
    clickButton(page, /^What happened:/),
  ),
  createScene('remove-outcome-dialog', '/diary/adjourn?entryId=entry-4', /^Remove this/, (page) =>
    clickButton(page, 'Remove outcome'),
  ),
];

const reminderScenes: Scene[] = [
  createScene('permission-denied', '/diary', /No reminder was set/, (page) =>
    saveEntryWithCalendar(page, { isPermissionGranted: false }),
  ),
  createScene('synced-calendar-dialog', '/diary', 'Use your synced calendar?', (page) =>
    saveEntryWithCalendar(page, { isLocal: false }),
  ),
  {
    ...createScene('synced-calendar-allowed', EDIT_URL, 'Stop', (page) =>
      page.getByLabel('Notes').scrollIntoViewIfNeeded(),
    ),
    settings: { isSyncedCalendarAllowed: true },
  },
  {
    ...createScene('synced-calendar-stop-dialog', EDIT_URL, 'Remove reminders', (page) =>
      clickButton(page, 'Stop'),
    ),
    settings: { isSyncedCalendarAllowed: true },
  },
];

export const scenes: Scene[] = [
  ...listScenes,
  ...formScenes,
  ...reminderScenes,
  createScene('matter', '/diary/matter?matterId=entry-0', '1 day before'),
  createScene('matter-long-title', '/diary/matter?matterId=entry-2', 'History'),
  ...createQueryStateScenes('matter', '/diary/matter?matterId=entry-0', 'WHERE matter_id = ?'),
  createScene('cause-list', `/diary/week?date=${getRelativeDate(1)}`, 'State v Okon'),
  createTextScene('cause-list-empty', '/diary/week', 'Nothing fixed that week'),
  ...createQueryStateScenes('cause-list', '/diary/week', 'AND entry.starts_at < ?'),
];
