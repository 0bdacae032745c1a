import type { Page } from 'playwright-core';

import { getRelativeDate, getRelativeEpochMs, seedDiary } from '../test/support/seedDiary';
import { openApp } from './support/openApp';

const CASE_TITLE = 'Bello & Sons <Nig> Ltd v Ọ̀ṣun';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();
const listEvents = (page: Page) => page.evaluate(() => window.previewCalendar.readState().events);

async function saveEntryForTomorrow(page: Page) {
  await clickButton(page, 'Add date');
  await page.getByLabel('Case title').fill(CASE_TITLE);
  await page.getByLabel('Court', { exact: true }).fill('High Court, Ikeja');
  await clickButton(page, /^Date:/);
  await page.getByLabel('Date picker').fill(getRelativeDate(1));
  await clickButton(page, 'Done');
  await clickButton(page, /^Reminder:/);
  await page.getByRole('radio', { name: '1 hour before' }).click();
  await clickButton(page, 'Save');
}

test('acceptance check 8: a reminder is a calendar event until its entry is deleted', async () => {
  const { page, setOnline } = await openApp({ initialUrl: '/diary' });
  await setOnline(false);
  await saveEntryForTomorrow(page);
  await page.getByText('Saved. Reminder set for 1 hour before.').waitFor();
  expect(await listEvents(page)).toMatchObject([
    { title: CASE_TITLE, startEpochMs: getRelativeEpochMs(1), alarmOffsetMinutes: 60 },
  ]);

  await page.getByText(CASE_TITLE).click();
  await clickButton(page, 'Edit');
  await clickButton(page, 'Delete date');
  await clickButton(page, 'Delete');

  await page.getByText('Court date deleted.').waitFor();
  await page.getByText('No court dates yet').waitFor();
  expect(await listEvents(page)).toEqual([]);
});

test('acceptance check 9: an entry saves with a notice when permission is denied', async () => {
  const { page, restartApp } = await openApp({ initialUrl: '/diary' });
  await page.getByText('No court dates yet').waitFor();
  await page.evaluate(() => window.previewCalendar.updateState({ isPermissionGranted: false }));

  await saveEntryForTomorrow(page);

  await page.getByText(/^Saved\. No reminder was set/).waitFor();
  await restartApp('/diary');
  await page.getByText(CASE_TITLE).waitFor();
  expect(await listEvents(page)).toEqual([]);
});

test('shares the week’s cause list as a PDF', async () => {
  const { page, captureSharedFile } = await openApp({
    initialUrl: '/diary/week?date=2027-01-13',
    seed: (userDatabase) =>
      seedDiary(userDatabase, [{ caseTitle: CASE_TITLE, startEpochMs: Date.UTC(2027, 0, 12, 8) }]),
  });
  await page.getByRole('button', { name: `Adjourn: ${CASE_TITLE}` }).waitFor();

  const { fileName, bytes } = await captureSharedFile(() => clickButton(page, 'Share as PDF'));

  expect(fileName).toBe('Cause list 11 to 17 January 2027.pdf');
  expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
});

test('adjourns a matter and moves its reminder', async () => {
  const { page } = await openApp({
    initialUrl: '/diary/matter?matterId=entry-0',
    seed: (userDatabase) => seedDiary(userDatabase, [{}]),
  });
  await clickButton(page, 'Adjourn');
  await clickButton(page, 'Save');
  await page.getByText('Choose what happened.').waitFor();
  await clickButton(page, /^What happened:/);
  await page.getByRole('radio', { name: 'Part-heard' }).click();
  await clickButton(page, /^Date:/);
  await page.getByLabel('Date picker').fill(getRelativeDate(30));
  await clickButton(page, 'Done');

  await clickButton(page, 'Save');

  await page.getByText(/^Next date saved/).waitFor();
  expect(await listEvents(page)).toMatchObject([{ startEpochMs: getRelativeEpochMs(30) }]);
});

test('keeps typed text when the user cancels leaving the form', async () => {
  const { page } = await openApp({ initialUrl: '/diary/entry' });
  await page.getByLabel('Case title').fill(CASE_TITLE);

  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');

  expect(await page.getByLabel('Case title').inputValue()).toBe(CASE_TITLE);
});
