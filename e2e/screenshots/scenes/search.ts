import type { Page } from 'playwright-core';

import { MAXIMUM_QUERY_LENGTH } from '@/lib/search/parseQuery';
import { recordRecentSearch } from '@/lib/saved/recentSearches';

import type { Scene } from '../scene';
import { createQueryStateScenes, createTextScene } from '../sceneFactories';

const buildSearchUrl = (query: string) => `/search?query=${encodeURIComponent(query)}`;

function createSearchScene(name: string, query: string, expectedText: string | RegExp): Scene {
  return createTextScene(name, buildSearchUrl(query), expectedText);
}

/** Types `query` on the empty screen and opens its first target in the Reader. */
function createOpenedScene(name: string, query: string, targetName: RegExp): Scene {
  return {
    name,
    url: '/search',
    async prepare(page) {
      await page.getByLabel('Search the library').pressSequentially(query);
      await page.getByRole('button', { name: targetName }).first().click();
      await page.getByRole('button', { name: /^Find/ }).waitFor();
    },
  };
}

async function openFilterSheet(page: Page) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('button', { name: 'Apply' }).waitFor();
}

export const scenes: Scene[] = [
  createTextScene('first-use', '/search', 'Try a search'),
  {
    ...createTextScene('start', '/search', 'Recent searches'),
    async seed(userDatabase) {
      await recordRecentSearch(userDatabase, 'garnishee order');
      await recordRecentSearch(userDatabase, 'sec 84 evidence act');
    },
  },
  createSearchScene('results', 'fair hearing', 'See all'),
  createSearchScene('keyword', 'dying declaration', 'Model-written keyword'),
  createTextScene('one-group', '/search?query=substituted%20service&type=rule', /\d matches/),
  createTextScene('exact-phrase', '/search?query=locus%20standi&mode=phrase', 'See all'),
  ...createQueryStateScenes('results', buildSearchUrl('bail'), 'search_act_text'),

  createSearchScene('reference', 's36(6)(c) cfrn', 'Go to'),
  createSearchScene('several-sections', 'ss. 97-98 SCPA and s.84 Evidence Act', 'Go to'),
  createSearchScene('rule', 'O.5 r.2 FHC', 'Go to'),
  createSearchScene('schedule', 'Second Schedule to the Constitution', 'Go to'),
  createSearchScene('treaty-article', 'Art 7 African Charter', 'Go to'),
  createSearchScene('repealed-edition', 's 299 CAMA 1990', 'Go to'),
  createSearchScene('case', 'Madukolu & Ors v. Nkemdilim', 'Go to'),
  {
    ...createSearchScene('ambiguous', 'Order 5 Rule 2', 'Which do you mean?'),
    settings: { homeState: 'Kano' },
  },

  createOpenedScene('reference-opened', 's. 251(1)(p)(q) CFRN', /^Section 251\(1\)\(p\)/),
  createOpenedScene('rule-opened', 'Order II Rule 1', /^FREP Rules/),
  createOpenedScene('treaty-article-opened', 'Art 7 African Charter', /^Schedule, Article 7/),

  createSearchScene('missing-provision', 's 999 CAMA', 'Section 999 not found'),
  createSearchScene('missing-subsection', 's 36(19) CFRN', 'Section 36(19) not found'),
  createSearchScene('missing-edition', 's 36 1979 Constitution', 'a 1979 edition'),
  createSearchScene('missing-text', 'Order 17 NICN Rules', 'We don’t hold this text'),
  createSearchScene('missing-instrument', 's 84 evidense act', 'That law isn’t in this library'),
  createSearchScene('missing-case', 'Okafor v Nweke SC/27/2002', 'not in this library'),

  createSearchScene('no-matches', 'zzyzx', 'No matches'),
  createSearchScene('did-you-mean', 'fundemental rigths', 'Did you mean'),
  createTextScene(
    'no-filtered-matches',
    '/search?query=s.36%20CFRN&jurisdiction=Kano',
    'Clear filters',
  ),
  createSearchScene('too-long', 'bail '.repeat(MAXIMUM_QUERY_LENGTH / 4), 'too long to search'),

  { name: 'filters', url: buildSearchUrl('bail'), prepare: openFilterSheet },
  {
    name: 'filters-invalid',
    url: '/search?query=bail&fromYear=2020',
    async prepare(page) {
      await openFilterSheet(page);
      await page.getByLabel('To year').fill('1990');
      await page.getByRole('button', { name: 'Apply' }).click();
      await page.getByText('This is before the first year.').waitFor();
    },
  },
];
