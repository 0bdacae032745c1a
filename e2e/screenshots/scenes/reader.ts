import type { Page } from 'playwright-core';

import type { Scene } from '../scene';

const SECTION_36_URL = '/reader/constitution-1999?sectionId=constitution-1999/s-36';

const waitForText = (page: Page) => page.getByTestId('reader-row').first().waitFor();

async function pressButton(page: Page, name: string) {
  await waitForText(page);
  await page.getByRole('button', { name, exact: true }).click();
}

export const scenes: Scene[] = [
  { name: 'section', url: `${SECTION_36_URL}&highlight=fair+hearing`, prepare: waitForText },
  { name: 'subsection', url: `${SECTION_36_URL}&pinpoint=(6)(c)`, prepare: waitForText },
  { name: 'title', url: '/reader/constitution-1999', prepare: waitForText },
  {
    name: 'contents',
    url: SECTION_36_URL,
    async prepare(page) {
      await pressButton(page, 'Contents');
      await page.getByText('Reading now').waitFor();
    },
  },
  {
    name: 'missing-number',
    url: SECTION_36_URL,
    async prepare(page) {
      await pressButton(page, 'Contents');
      await page.getByLabel('Go to section').click();
      await page.getByLabel('Go to section').fill('900');
      await page.getByText('Section 900 not found').waitFor();
    },
  },
  {
    name: 'find',
    url: SECTION_36_URL,
    async prepare(page) {
      await pressButton(page, 'Find');
      await page.getByLabel('Find in document').fill('legal practitioner');
      await page.getByText(/^\d+ of \d+/).waitFor();
    },
  },
  {
    name: 'cite',
    url: `${SECTION_36_URL}&pinpoint=(6)(c)`,
    async prepare(page) {
      await pressButton(page, 'Cite');
      await page.getByText('Copy citation').waitFor();
    },
  },
  { name: 'settings', url: SECTION_36_URL, prepare: (page) => pressButton(page, 'Text size') },
  {
    name: 'reference-preview',
    url: '/reader/constitution-1999?sectionId=constitution-1999/s-45',
    async prepare(page) {
      await page.getByRole('link', { name: /37/ }).first().click();
      await page.getByText('Open Section 37').waitFor();
    },
  },
  {
    name: 'repealed-details',
    url: '/reader/cama-1990',
    async prepare(page) {
      await pressButton(page, 'Details');
      await page.getByText('Replaced by', { exact: true }).waitFor();
    },
  },
  {
    name: 'table',
    url: '/reader/agricultural-control-of-importation-act-1964?sectionId=agricultural-control-of-importation-act-1964/sub-plants-etc-control-of-importation-regulations-tine-diseases-and',
    prepare: (page) => page.getByRole('table').first().waitFor(),
  },
  {
    name: 'without-text',
    url: '/reader/legal-practitioners-remuneration-order-2023',
    prepare: (page) => page.getByText('Verify against official source').waitFor(),
  },
  {
    name: 'unavailable',
    url: '/reader/removed-act',
    prepare: (page) => page.getByText('Item no longer available').waitFor(),
  },
];
