import path from 'node:path';

import {
  buildSectionRows,
  getNextPageRequest,
  getPreviousPageRequest,
  listRowPage,
  listSections,
} from '@/lib/reader/readerRows';

import { openNodeDatabase } from '../../../pipeline/sqlite/openNodeDatabase';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';

const LONG_ACT_ID = 'long-voyages-act-2015';

let library;
beforeAll(() => {
  library = openNodeDatabase(path.join(getFixtureLibraryDirectory(), 'library.db'));
});
afterAll(() => library.close());

test('paging in both directions yields every row once, in order', async () => {
  const address = { position: 431, rowIndex: 2 };
  const pages = [await listRowPage(library, LONG_ACT_ID, { direction: 'from', address })];
  let request;
  while ((request = getPreviousPageRequest(pages[0] ?? [])))
    pages.unshift(await listRowPage(library, LONG_ACT_ID, request));
  while ((request = getNextPageRequest(pages.at(-1) ?? [])))
    pages.push(await listRowPage(library, LONG_ACT_ID, request));

  const expectedRows = (await listSections(library, LONG_ACT_ID, 0, 1000)).flatMap(
    buildSectionRows,
  );
  expect(pages.flat().map(({ key }) => key)).toEqual(expectedRows.map(({ key }) => key));
});

test('a division heading appears only at the first section of the division', async () => {
  const rows = (await listSections(library, LONG_ACT_ID, 0, 1000)).flatMap(buildSectionRows);
  const openingRows = rows.filter(
    (row) => row.type === 'heading' && row.openedDivisions.length > 0,
  );
  expect(openingRows.map(({ section }) => section.number).slice(0, 3)).toEqual(['1', '101', '201']);
});
