import { getRelativeEpochMs, seedDiary } from '../../../test/support/seedDiary';
import { seedSavedItems } from '../../../test/support/seedSavedItems';
import type { Scene } from '../scene';
import { createQueryStateScenes, createTextScene } from '../sceneFactories';

const seedBusyHome: Scene['seed'] = async (userDatabase) => {
  await seedDiary(userDatabase, [
    { startEpochMs: getRelativeEpochMs(1) },
    {
      caseTitle: 'State v Okon',
      court: 'High Court, Osborne',
      startEpochMs: getRelativeEpochMs(2),
      purpose: 'ruling',
    },
    {
      caseTitle: 'Danjuma v Plateau Mills',
      court: 'Federal High Court, Jos',
      startEpochMs: getRelativeEpochMs(9),
      purpose: 'motion',
    },
  ]);
  await seedSavedItems(userDatabase, [
    ['evidence-act-2011', 'Evidence Act 2011', '84'],
    ['constitution-1999', 'Constitution 1999', '36'],
    ['labour-act-1971', 'Labour Act', '54'],
  ]);
};

export const scenes: Scene[] = [
  { name: 'home', url: '/', prepare: (page) => page.getByText('Today’s digest').waitFor() },
  {
    name: 'home-busy',
    url: '/',
    seed: seedBusyHome,
    prepare: (page) => page.getByText('State v Okon').waitFor(),
  },
  {
    name: 'home-history',
    url: '/',
    seed: seedBusyHome,
    prepare: (page) =>
      page
        .getByText(/^Labour Act/)
        .last()
        .scrollIntoViewIfNeeded(),
  },
  {
    name: 'acts',
    url: '/library',
    async prepare(page) {
      const letterBar = page.getByRole('slider', { name: 'Jump to letter' });
      await letterBar.getByText('C', { exact: true }).click({ force: true });
      await page.getByRole('heading', { name: 'C', exact: true }).waitFor();
    },
  },
  {
    name: 'acts-filtered',
    url: '/library',
    async prepare(page) {
      await page.getByLabel('Filter by title').fill('evidence');
      await page.getByText('Repealed').first().waitFor();
    },
  },
  {
    name: 'acts-empty',
    url: '/library',
    async prepare(page) {
      await page.getByLabel('Filter by title').fill('zebra crossings');
      await page.getByText('No Act has that title').waitFor();
    },
  },
  {
    name: 'rules',
    url: '/library?category=rules',
    prepare: (page) => page.getByRole('heading', { name: 'Federal' }).waitFor(),
  },
  {
    name: 'rules-filter',
    url: '/library?category=rules',
    async prepare(page) {
      await page.getByRole('button', { name: 'Jurisdiction' }).click();
      await page.getByRole('radio', { name: /Abia/ }).click({ trial: true });
    },
  },
  {
    name: 'rules-not-held',
    url: '/library?category=rules',
    async prepare(page) {
      await page.getByRole('button', { name: 'Jurisdiction' }).click();
      await page.getByRole('radio', { name: /Abia/ }).click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'coverage',
    url: '/coverage',
    prepare: (page) => page.getByText('Sets of rules').waitFor(),
  },
  {
    name: 'coverage-sources',
    url: '/coverage',
    prepare: (page) => page.getByText(/^The judgments are/).scrollIntoViewIfNeeded(),
  },
  {
    name: 'acts-long-title',
    url: '/library',
    async prepare(page) {
      await page.getByLabel('Filter by title').fill('ratification enforcement treaty');
      await page.getByText(/^Treaty on Mutual/).waitFor();
    },
  },
  {
    name: 'rules-court-filter',
    url: '/library?category=rules',
    async prepare(page) {
      await page.getByRole('button', { name: 'Court', exact: true }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'rules-filtered',
    url: '/library?category=rules',
    async prepare(page) {
      await page.getByRole('button', { name: 'Jurisdiction' }).click();
      await page.getByRole('radio', { name: /Lagos/ }).click();
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    },
  },
  ...createQueryStateScenes('home', '/', 'FROM digest_items'),
  ...createQueryStateScenes('acts', '/library', 'AS letter'),
  ...createQueryStateScenes('rules', '/library?category=rules', 'court_type = ?'),
  ...createQueryStateScenes('coverage', '/coverage', 'AS actCount'),
  createTextScene('not-found', '/unknown', 'That link leads nowhere'),
];
