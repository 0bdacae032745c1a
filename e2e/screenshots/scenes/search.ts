import type { Page } from 'playwright-core';

import { recordRecentSearch } from '@/lib/saved/recentSearches';

import type { Scene } from '../scene';

function createQueryScene(name: string, query: string, expectedText: string | RegExp): Scene {
  return {
    name,
    url: `/search?query=${encodeURIComponent(query)}`,
    prepare: (page) => waitForText(page, expectedText),
  };
}

function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'start',
    url: '/search',
    async seed(userDatabase) {
      await recordRecentSearch(userDatabase, 'garnishee order');
      await recordRecentSearch(userDatabase, 'sec 84 evidence act');
    },
    prepare: (page) => waitForText(page, 'Recent searches'),
  },
  createQueryScene('results', 'fair hearing', 'See all'),
  {
    name: 'one-group',
    url: '/search?query=substituted%20service&type=rule',
    prepare: (page) => waitForText(page, /\d matches/),
  },
  createQueryScene('reference', 's36(6)(c) cfrn', 'Go to'),
  {
    ...createQueryScene('ambiguous', 'Order 5 Rule 2', 'Which do you mean?'),
    settings: { homeState: 'Kano' },
  },
  createQueryScene('missing-provision', 's 999 CAMA', 'Section 999 not found'),
  createQueryScene('no-matches', 'zzyzx', 'No matches'),
  {
    name: 'filters',
    url: '/search?query=bail',
    async prepare(page) {
      await page.getByRole('button', { name: 'Filters' }).click();
      await page.getByRole('button', { name: 'Apply' }).waitFor();
    },
  },
];
