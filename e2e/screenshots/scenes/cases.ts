import type { Scene } from '../scene';
import { createQueryStateScenes, createTextScene } from '../sceneFactories';

const CASE_URL = '/reader/madukolu-v-nkemdilim-1962';
const JUDGMENT_URL = '/judgment/madukolu-v-nkemdilim-1962';
const LIST_URL = '/library?category=cases';

function createCaseLookupScene(name: string, input: string, expectedText: string | RegExp): Scene {
  return {
    name,
    url: LIST_URL,
    async prepare(page) {
      await page.getByLabel('Name, appeal number or citation').fill(input);
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createTextScene('digest-week', '/digest', 'Yesterday'),
  createTextScene('list', LIST_URL, /newest first/),
  createTextScene('subjects', '/library?category=principles', 'Appeals'),
  createTextScene('topics', '/principles/evidence', 'Confessions'),
  createTextScene('principles', '/principles/evidence/confessions', 'Supreme Court'),
  createTextScene('summary', '/reader/akpaji-v-udemba-2009', 'Read the full judgment'),
  createTextScene('reversed', '/reader/adava-v-the-state-2002', /Reversed/),
  createTextScene('doubted', '/reader/mojekwu-v-mojekwu-1997', 'Read the full judgment'),
  createTextScene(
    'principle',
    `${CASE_URL}?sectionId=madukolu-v-nkemdilim-1962/p-1`,
    'Read in judgment',
  ),
  {
    name: 'passage',
    url: `${CASE_URL}?sectionId=madukolu-v-nkemdilim-1962/p-1`,
    async prepare(page) {
      await page.getByRole('button', { name: 'Read in judgment' }).nth(0).click();
      await page.getByTestId('judgment-passage').first().waitFor();
    },
  },
  {
    name: 'find',
    url: '/judgment/amaechi-v-inec-2008',
    async prepare(page) {
      await page.getByRole('button', { name: 'Find' }).click();
      await page.getByLabel('Find in judgment').fill('cogent and verifiable');
      await page.getByText(/^1 of \d+/).waitFor();
    },
  },
  {
    name: 'citator',
    url: CASE_URL,
    async prepare(page) {
      await page.getByText('Read the full judgment').waitFor();
      const heading = page.getByRole('heading', { name: 'Cites' });
      while ((await heading.count()) === 0) {
        await page.getByTestId('reader-row').last().scrollIntoViewIfNeeded();
      }
      await heading.evaluate((element) => element.scrollIntoView());
      await page.getByText(/See all \d/).waitFor();
    },
  },
  createTextScene(
    'section-link',
    '/reader/evidence-act-2011?sectionId=evidence-act-2011/s-132',
    'Cases that cite this section',
  ),
  createTextScene(
    'section-cases',
    '/citations?relation=citesSection&subjectId=constitution-1999/s-36',
    /does not mean approval/,
  ),
  createTextScene('search-name', '/search?query=adekunle%20vs.%20state', 'Which do you mean?'),
  createTextScene('search-not-held', '/search?query=Adekunle%20v%20Okafor', /not in this library/),
  createTextScene('withheld', '/judgment/idi-v-the-state-2020', 'Judgment not included'),
  createTextScene(
    'search-unconfirmed',
    '/search?query=Amaechi%20v%20INEC%20(2008)%205%20NWLR%20(Pt.%201080)%20227',
    /confirm that citation/,
  ),
  ...['Court', 'Year', 'Subject'].map((filterName): Scene => ({
    name: `list-${filterName.toLowerCase()}-sheet`,
    url: LIST_URL,
    async prepare(page) {
      await page.getByRole('button', { name: filterName, exact: true }).click();
      await page.getByRole('dialog').waitFor();
    },
  })),
  {
    name: 'list-filtered',
    url: LIST_URL,
    async prepare(page) {
      await page.getByRole('button', { name: 'Court', exact: true }).click();
      await page.getByRole('radio', { name: 'Court of Appeal' }).click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  createCaseLookupScene('list-not-held', 'Okafor v Nweke', 'Not in this library'),
  createCaseLookupScene('list-similar-names', 'Ade v State', /^No exact match/),
  createCaseLookupScene(
    'list-unconfirmed',
    'Amaechi v INEC (2008) 5 NWLR (Pt. 1080) 227',
    /confirm that citation/,
  ),
  ...createQueryStateScenes('list', LIST_URL, 'FROM cases JOIN documents'),
  createTextScene(
    'long-name',
    '/reader/incorporated-trustees-of-nigeria-association-of-general-practice-pharm-2011',
    'Outcome',
  ),
  createTextScene(
    'former-law',
    '/reader/asonibare-v-mamodu-2013?sectionId=asonibare-v-mamodu-2013/p-3',
    'Obiter',
  ),
  {
    name: 'cite',
    url: `${CASE_URL}?sectionId=madukolu-v-nkemdilim-1962/p-1`,
    async prepare(page) {
      await page.getByText('Read in judgment').first().waitFor();
      await page.getByRole('button', { name: 'Cite', exact: true }).click();
      await page.getByText('Copy citation').waitFor();
    },
  },
  createTextScene('judgment-dissent', '/judgment/adesanoye-v-adewole-2006', /dissented\. Check/),
  {
    name: 'judgment-text-size',
    url: JUDGMENT_URL,
    async prepare(page) {
      await page.getByRole('button', { name: 'Text size' }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  createTextScene('judgment-unavailable', '/judgment/removed-case', 'Item no longer available'),
  ...createQueryStateScenes('judgment', JUDGMENT_URL, 'FROM judgments'),
  createTextScene('principles-empty', '/principles/evidence/removed-topic', 'No principles here'),
  ...createQueryStateScenes('principles', '/principles/evidence/confessions', 'body AS text'),
  createTextScene(
    'cited-by',
    '/citations?relation=citedBy&subjectId=madukolu-v-nkemdilim-1962',
    /does not mean approval/,
  ),
  createTextScene(
    'citations-empty',
    '/citations?relation=citedBy&subjectId=removed-case',
    'No citations found',
  ),
  ...createQueryStateScenes('digest-week', '/digest', 'FROM digest_items'),
];
