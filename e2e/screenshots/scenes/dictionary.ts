import type { Scene } from '../scene';
import { createQueryStateScenes, createTextScene } from '../sceneFactories';

const LIST_URL = '/library?category=dictionary';

export const scenes: Scene[] = [
  {
    name: 'terms',
    url: LIST_URL,
    async prepare(page) {
      await page.getByLabel('Find a term').fill('co');
      await page.getByRole('button', { name: /^Co/ }).nth(2).waitFor();
    },
  },
  {
    name: 'no-term',
    url: LIST_URL,
    async prepare(page) {
      await page.getByLabel('Find a term').fill('zzz');
      await page.getByText('No term starts that way').waitFor();
    },
  },
  {
    name: 'written-definition',
    url: '/reader/term-actus-reus',
    prepare: (page) => page.getByRole('link', { name: 'mens rea' }).waitFor(),
  },
  {
    name: 'definition',
    url: '/reader/term-child',
    prepare: (page) =>
      page
        .getByText(/^Section \d+, /)
        .first()
        .waitFor(),
  },
  createTextScene('all-terms', LIST_URL, 'A fortiori'),
  ...createQueryStateScenes('terms', LIST_URL, 'AS preview'),
];
