import type { Page } from 'playwright-core';

import { openApp } from './support/openApp';

const LONG_ACT_ID = 'long-voyages-act-2015';

const buildSectionUrl = (sectionNumber: number, query = '') =>
  `/reader/${LONG_ACT_ID}?sectionId=${LONG_ACT_ID}/s-${sectionNumber}${query}`;

/** Returns the text of the first row whose bottom edge is inside the list's viewport. */
function getTopRowText(page: Page): Promise<string> {
  return page.getByTestId('reader-list').evaluate((list) => {
    const { top } = list.getBoundingClientRect();
    const rows = [...list.querySelectorAll('[data-testid="reader-row"]')];
    return rows.find((row) => row.getBoundingClientRect().bottom > top + 2)?.textContent ?? '';
  });
}

/** Waits until the page that holds the section has been added to the list. */
function waitForSectionRow(page: Page, sectionNumber: number) {
  return page.getByText(`Waypoint ${sectionNumber}`, { exact: true }).waitFor();
}

function scrollToSection(page: Page, sectionNumber: number) {
  return page
    .getByText(`Section ${sectionNumber}`, { exact: true })
    .evaluate((label) => label.closest('[data-testid="reader-row"]')?.scrollIntoView());
}

test.each([
  [0.8, 647],
  [1, 870],
  [1.6, 647],
])('at font scale %d, stays on section %d after earlier rows load', async (fontScale, number) => {
  const { page } = await openApp({
    initialUrl: buildSectionUrl(number),
    settings: { fontScale },
    viewport: { width: 320, height: 640 },
  });
  await waitForSectionRow(page, number - 3);
  expect(await getTopRowText(page)).toBe(`Section ${number}Waypoint ${number}`);
});

test('stays on a requested subsection after earlier rows load', async () => {
  const { page } = await openApp({ initialUrl: buildSectionUrl(647, '&pinpoint=(3)') });
  await waitForSectionRow(page, 644);
  expect(await getTopRowText(page)).toContain('ring the bell 3 times');
});

test('keeps the top row when the text size changes', async () => {
  const { page } = await openApp({ initialUrl: buildSectionUrl(647) });
  await page.getByRole('button', { name: 'Text size' }).click();
  for (let step = 0; step < 6; step++) await page.getByLabel('Larger text').click();
  await page.getByText('160%').waitFor();
  await waitForSectionRow(page, 644);
  expect(await getTopRowText(page)).toBe('Section 647Waypoint 647');
});

test.each([
  ['forwards', 2, 372],
  ['backwards', -2, 228],
])(
  'scrolls %s with a bounded row count, then resumes there',
  async (_direction, step, lastNumber) => {
    const { page, restartApp } = await openApp({ initialUrl: buildSectionUrl(300) });
    const historyWrite = page.waitForResponse(
      (response) =>
        new RegExp(`INTO history.*s-${lastNumber}`, 's').test(response.request().postData() ?? ''),
      { timeout: 60_000 },
    );
    for (let number = 300 + step; number !== lastNumber; number += step) {
      await scrollToSection(page, number);
    }
    // A row can reach the top of the screen only after the rows beyond it have loaded.
    await waitForSectionRow(page, lastNumber + 2 * step);
    await scrollToSection(page, lastNumber);
    await historyWrite;
    expect(await page.getByTestId('reader-row').count()).toBeLessThanOrEqual(240);

    await restartApp(`/reader/${LONG_ACT_ID}`);
    await waitForSectionRow(page, lastNumber - 3);
    expect(await getTopRowText(page)).toBe(`Section ${lastNumber}Waypoint ${lastNumber}`);
  },
);

test('acceptance check 12: dark theme and 140% text persist after a restart', async () => {
  const { page, restartApp } = await openApp({ initialUrl: buildSectionUrl(5) });
  await page.getByRole('button', { name: 'Text size' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  for (let step = 0; step < 3; step++) await page.getByLabel('Larger text').click();
  await Promise.all([
    page.waitForResponse((response) =>
      /INTO settings.*1\.4/s.test(response.request().postData() ?? ''),
    ),
    page.getByLabel('Larger text').click(),
  ]);

  await restartApp(buildSectionUrl(5));
  const style = await page.getByText('record waypoint 5 in').evaluate((text) => {
    const { color, fontSize } = getComputedStyle(text);
    return { color, fontSize };
  });
  expect(style).toEqual({ color: 'rgb(236, 239, 244)', fontSize: '23.8px' });
});
