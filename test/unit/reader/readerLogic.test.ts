import path from 'node:path';

import fc from 'fast-check';

import type { LibraryDocument, Section } from '@contracts/library';

import { getDocument, getSection } from '@/lib/library/documents';
import {
  buildEditorialCitation,
  buildInstrumentCitation,
  formatFullCitation,
} from '@/lib/reader/citation';
import { formatExcerpt, listPinpoints } from '@/lib/reader/excerpt';
import { parseReaderParameters } from '@/lib/reader/readerParameters';
import {
  buildSectionRows,
  getNextPageRequest,
  getPreviousPageRequest,
  listRowPage,
  listSections,
  type RowPageRequest,
} from '@/lib/reader/readerRows';
import { splitTextSpans } from '@/lib/reader/textSpans';
import { calculateOpeningOffset, findTopRowIndex } from '@/lib/reader/viewport';
import type { SqlDatabase } from '@/services/types';

import { openNodeDatabase } from '../../../pipeline/sqlite/openNodeDatabase';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';

const LONG_ACT_ID = 'long-voyages-act-2015';
const BODY = [
  '(1)\tKites may fly.',
  '(2)\tA flyer shall—',
  '\t(a)\thold the string;',
  '\t(b)\twatch the sky; and',
  '\t(c)\tgo home:',
  'Provided that it is dry.',
  '(3)\tThat is all.',
].join('\n');

let library: SqlDatabase;
beforeAll(() => {
  library = openNodeDatabase(path.join(getFixtureLibraryDirectory(), 'library.db'));
});
afterAll(() => library.close());

async function getCitationTarget(documentId: string, slug: string) {
  const document = (await getDocument(library, documentId)) as LibraryDocument;
  const section = (await getSection(library, `${documentId}/${slug}`)) as Section;
  return { document, section, pinpoint: '' };
}

test('paging in both directions yields every row once, in order', async () => {
  const address = { position: 431, rowIndex: 2 };
  const pages = [await listRowPage(library, LONG_ACT_ID, { direction: 'from', address })];
  let request: RowPageRequest | null;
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

test('an excerpt keeps the opening words and the proviso, and marks each omission', () => {
  expect(formatExcerpt(BODY, '(2)(b)')).toBe(
    '(2) A flyer shall—\n…\n    (b) watch the sky; and\n…\nProvided that it is dry.',
  );
});

test('a pinpoint that occurs twice is not offered for citation', () => {
  expect(listPinpoints('(a)\tOne.\n(b)\tTwo.\nAlso—\n(a)\tThree.')).toEqual(['(b)']);
});

test('the citation of a repealed Act says so', async () => {
  const target = await getCitationTarget('kite-flying-act-1990', 's-1');
  expect((await buildInstrumentCitation(library, target)).reference).toMatch(
    /^Section 1 of the Kite Flying Act 1990.* \[Repealed\./,
  );
});

test('the citation of a State rule names the State', async () => {
  const target = await getCitationTarget('lagos-lantern-court-2019', 'o-5-r-2');
  expect((await buildInstrumentCitation(library, target)).reference).toMatch(
    /^Order 5 Rule 2 of the .*Lagos/,
  );
});

test('editorial text is labelled and has no quotation marks', async () => {
  const target = await getCitationTarget('kite-flying-act-2020', 's-3');
  const citation = buildEditorialCitation(target, { reference: 'A v B', passageLabel: 'Summary:' });
  expect(formatFullCitation(citation)).toBe(
    'Summary:\nThe Kite Flying Act 1990 is repealed.\n\nA v B',
  );
});

test('text spans reproduce the text for any overlapping ranges', () => {
  const ranges = fc.array(fc.record({ start: fc.nat(30), end: fc.nat(30) }));
  fc.assert(
    fc.property(fc.string(), ranges, ranges, (text, matches, linkRanges) => {
      const links = linkRanges.map((range) => ({ ...range, location: { documentId: 'act' } }));
      const spans = splitTextSpans(text, matches, links);
      expect(spans.map((span) => span.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});

test('malformed route parameters are dropped', () => {
  expect(
    parseReaderParameters({ documentId: 'act', pinpoint: '6c', highlight: ['a', 'b'], mode: 'x' }),
  ).toEqual({ documentId: 'act', isExactPhrase: false });
});

test.each([
  [1, 0],
  [60, 0],
  [90, 1],
  [113, 2],
])('at scroll offset %d the top row index is %d', (scrollOffset, expectedIndex) => {
  expect(findTopRowIndex([100, 12, 100], scrollOffset)).toBe(expectedIndex);
});

test('the opening offset brings a match late in a tall row into the viewport', () => {
  expect(calculateOpeningOffset(2000, 600, 0.9)).toBe(1600);
});
