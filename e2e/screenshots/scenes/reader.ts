import type { Page } from 'playwright-core';

import { seedSavedItems } from '../../../test/support/seedSavedItems';
import type { Scene } from '../scene';
import { createQueryStateScenes, createTextScene } from '../sceneFactories';

const SECTION_36_URL = '/reader/constitution-1999?sectionId=constitution-1999/s-36';
const FAULTY_SECTION_URL = '/reader/penal-code-1960?sectionId=penal-code-1960/s-96';
const LONG_TITLE_URL =
  '/reader/treaty-on-mutual-legal-assitance-in-criminal-matters-between-the-government-of-t-2004';

const waitForFirstRow = (page: Page) => page.getByTestId('reader-row').first().waitFor();

async function pressButton(page: Page, name: string) {
  await waitForFirstRow(page);
  await page.getByRole('button', { name, exact: true }).click();
}

export const scenes: Scene[] = [
  { name: 'section', url: `${SECTION_36_URL}&highlight=fair+hearing`, prepare: waitForFirstRow },
  { name: 'subsection', url: `${SECTION_36_URL}&pinpoint=(6)(c)`, prepare: waitForFirstRow },
  { name: 'title', url: '/reader/constitution-1999', prepare: waitForFirstRow },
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
  createTextScene(
    'repealed',
    '/reader/evidence-act-1945?sectionId=evidence-act-1945/s-91',
    /^Repealed\./,
  ),
  createTextScene(
    'rule',
    '/reader/lagos-high-court-2019?sectionId=lagos-high-court-2019/o-5-r-2',
    'Form of Writ',
  ),
  createTextScene(
    'schedule',
    '/reader/constitution-1999?sectionId=constitution-1999/sch-2',
    'Legislative Powers',
  ),
  createTextScene('long-title', LONG_TITLE_URL, 'Preamble'),
  createTextScene('known-fault', FAULTY_SECTION_URL, /lost a negative/),
  createTextScene(
    'known-fault-subsection',
    `${FAULTY_SECTION_URL}&pinpoint=(2)`,
    /lost a negative/,
  ),
  {
    name: 'known-faults-details',
    url: '/reader/evidence-act-2011',
    async prepare(page) {
      await pressButton(page, 'Details');
      await page.getByText('Known faults').evaluate((heading) => heading.scrollIntoView());
    },
  },
  createTextScene('missing-subsection', `${SECTION_36_URL}&pinpoint=(40)`, /has no \(40\)/),
  createTextScene(
    'missing-section',
    '/reader/constitution-1999?sectionId=constitution-1999/s-900',
    /no longer available/,
  ),
  {
    name: 'contents-filtered',
    url: SECTION_36_URL,
    async prepare(page) {
      await pressButton(page, 'Contents');
      await page.getByLabel('Go to section').fill('chapter 4');
      await page.getByRole('dialog').getByText('Right to life').waitFor();
    },
  },
  {
    name: 'find-no-matches',
    url: SECTION_36_URL,
    async prepare(page) {
      await pressButton(page, 'Find');
      await page.getByLabel('Find in document').fill('zeppelin');
      await page.getByText('No matches').waitFor();
    },
  },
  {
    name: 'bookmarked',
    url: SECTION_36_URL,
    async prepare(page) {
      await waitForFirstRow(page);
      await page.getByRole('switch', { name: 'Bookmark' }).click();
      await page.getByText('Section 36 bookmarked').waitFor();
    },
  },
  {
    ...createTextScene(
      'with-note',
      '/reader/constitution-1999?sectionId=constitution-1999/s-37',
      'Your note',
    ),
    seed: (userDatabase) =>
      seedSavedItems(userDatabase, [['constitution-1999', 'Constitution 1999', '37']]),
  },
  ...createQueryStateScenes('section', SECTION_36_URL, 'AS previousDivision'),
];
