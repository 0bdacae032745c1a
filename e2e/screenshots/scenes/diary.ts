import type { Page } from 'playwright-core';

import { adjournEntry } from '../../../src/lib/diary/writeEntries';
import { getRelativeDate, getRelativeEpochMs, seedDiary } from '../../../test/support/seedDiary';
import type { Scene } from '../scene';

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
        'The Incorporated Trustees of Ọ̀ṣun Riverside Traders Association & 14 Ors v Attorney-General of the Federation & Lagoon Dredging (Nigeria) Limited',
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

const waitForText = (text: string | RegExp) => (page: Page) =>
  page.getByText(text).last().waitFor();

export const scenes: Scene[] = [
  { name: 'list', url: '/diary', seed, prepare: waitForText('1 hour before') },
  {
    name: 'month',
    url: '/diary',
    seed,
    async prepare(page) {
      await page.getByRole('radio', { name: 'Month' }).click();
      await page
        .getByRole('radio', { name: /, 1 court date$/ })
        .first()
        .click();
    },
  },
  {
    name: 'past',
    url: '/diary',
    seed,
    async prepare(page) {
      await page.getByRole('radio', { name: 'Past' }).click();
      await page.getByText('Fix a date').waitFor();
    },
  },
  { name: 'empty', url: '/diary', prepare: waitForText('No court dates yet') },
  {
    name: 'form',
    url: `/diary/entry?date=${getRelativeDate(2)}`,
    seed,
    prepare: (page) => page.getByText(/^Clashes with/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'permission-denied',
    url: '/diary',
    seed,
    async prepare(page) {
      await page.getByText('1 hour before').waitFor();
      await page.evaluate(() => window.previewCalendar.updateState({ isPermissionGranted: false }));
      await page.getByText('State v Okon').last().click();
      await page.getByRole('button', { name: 'Edit', exact: true }).click();
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText(/No reminder was set/).waitFor();
    },
  },
  {
    name: 'adjourn',
    url: '/diary/adjourn?entryId=next',
    seed,
    prepare: waitForText('What follows'),
  },
  {
    name: 'matter',
    url: '/diary/matter?matterId=entry-0',
    seed,
    prepare: waitForText('1 day before'),
  },
  {
    name: 'cause-list',
    url: `/diary/week?date=${getRelativeDate(1)}`,
    seed,
    prepare: waitForText('State v Okon'),
  },
  {
    name: 'home',
    url: '/',
    seed,
    prepare: (page) => page.getByText('Bello v Harbour Foods Ltd').scrollIntoViewIfNeeded(),
  },
];
