import path from 'node:path';

import { getDocument, getSection } from '@/lib/library/documents';
import {
  buildEditorialCitation,
  buildInstrumentCitation,
  formatFullCitation,
} from '@/lib/reader/citation';

import { openNodeDatabase } from '../../../pipeline/sqlite/openNodeDatabase';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';

let library;
beforeAll(() => {
  library = openNodeDatabase(path.join(getFixtureLibraryDirectory(), 'library.db'));
});
afterAll(() => library.close());

async function getCitationTarget(documentId, slug) {
  const document = await getDocument(library, documentId);
  const section = await getSection(library, `${documentId}/${slug}`);
  return { document, section, pinpoint: '' };
}

/** Cites section 2 of the Talking Drums Act, Cap. T901, with the given fields replaced. */
async function buildReference({ document = {}, section = {} }) {
  const target = await getCitationTarget('talking-drums-act-1975', 's-2');
  const { reference } = await buildInstrumentCitation(library, {
    ...target,
    document: { ...target.document, ...document },
    section: { ...target.section, ...section },
  });
  return reference;
}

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

test.each([
  [1975, 'Talking Drums Act 1975, Cap. T901, Laws of the Federation of Nigeria 2004 ['],
  [2007, 'Talking Drums Act 2007 ['],
])('an Act of %i is cited as %s', async (year, expectedName) => {
  expect(await buildReference({ document: { year } })).toContain(expectedName);
});

test('a title that names the FCT gains no second mention of it', async () => {
  const document = { title: 'Drum Court of the FCT Rules', jurisdiction: 'FCT' };
  expect(await buildReference({ document })).not.toContain('(FCT)');
});

test('subsidiary legislation without a heading is named once', async () => {
  const section = { kind: 'subsidiary', label: 'Subsidiary legislation (continued)', heading: '' };
  expect(await buildReference({ section })).toMatch(/^Subsidiary legislation printed with the /);
});

test('the citation of a provision with a known fault carries a caveat', async () => {
  const target = await getCitationTarget('talking-drums-act-1975', 's-1');
  expect((await buildInstrumentCitation(library, target)).reference).toMatch(
    /Check this provision against the Gazette\.]$/,
  );
});

test('editorial text is labelled and has no quotation marks', async () => {
  const target = await getCitationTarget('kite-flying-act-2020', 's-3');
  const citation = buildEditorialCitation(target, { reference: 'A v B', passageLabel: 'Summary:' });
  expect(formatFullCitation(citation)).toBe(
    'Summary:\nThe Kite Flying Act 1990 is repealed.\n\nA v B',
  );
});
