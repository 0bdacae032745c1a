import type { Scene } from '../scene';

function createScene(name: string, url: string, expectedText: string | RegExp): Scene {
  return { name, url, prepare: (page) => page.getByText(expectedText).first().waitFor() };
}

const CASE_URL = '/reader/madukolu-v-nkemdilim-1962';

export const scenes: Scene[] = [
  createScene('digest-card', '/', 'Today’s digest'),
  createScene('digest-week', '/digest', 'Yesterday'),
  createScene('list', '/library?category=cases', /newest first/),
  createScene('subjects', '/library?category=principles', 'Appeals'),
  createScene('topics', '/principles/evidence', 'Confessions'),
  createScene('principles', '/principles/evidence/confessions', 'Supreme Court'),
  createScene('summary', '/reader/akpaji-v-udemba-2009', 'Read the full judgment'),
  createScene('reversed', '/reader/adava-v-the-state-2002', /Reversed/),
  createScene('doubted', '/reader/mojekwu-v-mojekwu-1997', 'Read the full judgment'),
  createScene(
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
  createScene(
    'section-link',
    '/reader/evidence-act-2011?sectionId=evidence-act-2011/s-132',
    'Cases that cite this section',
  ),
  createScene(
    'section-cases',
    '/citations?relation=citesSection&subjectId=constitution-1999/s-36',
    /does not mean approval/,
  ),
  createScene('search-name', '/search?query=adekunle%20vs.%20state', 'Which do you mean?'),
  createScene('search-not-held', '/search?query=Adekunle%20v%20Okafor', /not in this library/),
  createScene('withheld', '/judgment/idi-v-the-state-2020', 'Judgment not included'),
];
