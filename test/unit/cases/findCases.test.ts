import fc from 'fast-check';

import { filterCases } from '@/lib/cases/filterCases';
import { resolveTypedCase } from '@/lib/cases/findCases';
import { searchLibrary } from '@/lib/search/searchLibrary';
import { NO_FILTERS } from '@/lib/search/types';

import { createTestLibrary } from '../search/createTestLibrary';

const createCase = (id, title, year, details = {}) => ({
  id,
  title,
  year,
  type: 'case',
  sections: [{ kind: 'principle', body: 'Cocoa is served warm.' }],
  ...details,
});

const library = createTestLibrary([
  createCase('hare', 'Hare & Ors v Attorney-General of Cloud State', 1986, {
    appealNumber: 'SC.104/1985',
    citations: ['(1986) 5 NWLR (Pt. 9045) 828', '(1986) 12 SC 1'],
  }),
  createCase('fox', 'Fox v Federal Republic of Nigeria', 2020, {
    court: 'appeal',
    appealNumber: 'CA/YL/88C/2017',
    citations: ['(2020) LPELR-90506(CA)'],
  }),
  createCase('owl-1989', 'Owl v The State', 1989, { citations: ['(1989) NWLR (Pt. 9123)'] }),
  createCase('owl-2006', 'Owl v The State', 2006),
  createCase('bank', 'Ọ̀bọ v United Bank for Airships Plc (No. 2)', 1999),
  createCase('moth', 'Moth v The Queen', 1960),
  createCase('service', 'Heron v Airship Security Service', 2001),
]);

async function resolveQuery(query) {
  const typedCase = await resolveTypedCase(library, query);
  return (
    typedCase && [
      ...typedCase.answer.gaps.map(({ kind }) => `gap:${kind}`),
      ...typedCase.answer.targets.map(({ document }) => document.id),
    ]
  );
}

test.each([
  ['hare v ag cloud', ['hare']],
  ['HARE & 13 ORS. VS. A.-G., CLOUD STATE', ['hare']],
  ['Chief Bunny Hare  v.Att. Gen. of Cloud State (1986)', ['hare']],
  ['Fox v. F.R.N.', ['fox']],
  ['Obo vs UBA', ['bank']],
  ['Obo v U.B.A. (No.2)', ['bank']],
  ['Moth v R', ['moth']],
  ['owl v state', ['owl-2006', 'owl-1989']],
  ['Hare v AG Cloud, SC.104/1985 (1986)', ['hare']],
  ['Owl v State (1989) 5 NWLR (Pt. 9123) 505', ['owl-1989']],
  ['Owl v State alibi', ['owl-2006', 'owl-1989']],
  ['SC 104/1985', ['hare']],
  ['Suit No. S.C./104/85', ['hare']],
  ['ca/yl/88c/2017', ['fox']],
  ['[1986] 5 N.W.L.R. (Part 9045) 828 at 840', ['hare']],
  ['(1986) 12 S.C. 1', ['hare']],
  ['LPELR 90506', ['fox']],
])('finds the case typed as %s', async (query, expectedIds) => {
  expect(await resolveQuery(query)).toEqual(expectedIds);
});

test.each([
  'Hare v The State',
  'Hare v AG Lagoon State',
  'Hair v AG Cloud',
  'AG Cloud v Hare',
  'Owl v State (1995)',
  'Owl v State Security Service',
  'Obo v UBA (No. 1)',
  'Hare v AG Cloud (1986) 4 NWLR (Pt. 9030) 1',
  '(1986) 5 NWLR (Pt. 9045) 100',
  '(2011) LPELR-90506(SC)',
  'SC.104/1986',
])('reports %s as not held, with no near match', async (query) => {
  expect(await resolveQuery(query)).toEqual(['gap:case']);
});

test('warns when the citation belongs to a case of another name', async () => {
  expect(await resolveQuery('Moth v Candle (1986) 5 NWLR (Pt. 9045) 828')).toEqual([
    'gap:caseName',
    'hare',
  ]);
});

test.each([
  ['Owl v State (2006) 14 NWLR (Pt. 9500) 717', 'owl-2006'],
  ['Owl v State (2006) SC.9/2004', 'owl-2006'],
  ['Hare v AG Cloud (1999) SC.104/1985', 'hare'],
  ['Hare v AG Cloud, SC.104/1985 (1999)', 'hare'],
  ['Hare v AG Cloud (1999) 4 NWLR (Pt. 9600) 1, SC.104/1985', 'hare'],
])('warns that the citation in %s is unconfirmed', async (query, expectedId) => {
  expect(await resolveQuery(query)).toEqual(['gap:caseCitation', expectedId]);
});

test('warns when only the NWLR Part can be compared', async () => {
  expect(await resolveQuery('(1989) 5 NWLR (Pt. 9123) 505')).toEqual(['gap:casePage', 'owl-1989']);
});

test.each(['Order V rule 2', 'Part V CAMA', 'fair hearing', 's. 36 CFRN', 'Hare v'])(
  'does not read %s as a case',
  async (query) => {
    expect(await resolveQuery(query)).toBeNull();
  },
);

test('search hides the text matches of a similarly named case', async () => {
  const request = {
    query: 'Hare v State',
    isExactPhrase: false,
    filters: NO_FILTERS,
    homeState: null,
  };
  expect((await searchLibrary(library, request)).groups).toEqual([]);
});

test.each([
  [{ text: 'ow' }, ['owl-2006', 'owl-1989']],
  [{ text: 'hare v' }, ['hare']],
  [{ text: 'hare v att' }, ['hare']],
  [{ text: 'uba' }, ['bank']],
  [{ text: 'sc.104/85' }, ['hare']],
  [{ text: 'owl', year: 1989 }, ['owl-1989']],
  [{ court: 'appeal' }, ['fox']],
])('filters the list by %j', async (filter, expectedIds) => {
  const { cases } = await filterCases(library, {
    text: '',
    court: null,
    year: null,
    subjectId: null,
    ...filter,
  });
  expect(cases.map(({ id }) => id)).toEqual(expectedIds);
});

test('resolves any query to null, a target or a gap', async () => {
  const fragment = fc.oneof(
    fc.string(),
    fc.constantFrom(' v ', 'Owl', 'NWLR', '(Pt. ', '1986', 'SC/', 'State'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fragment),
      async (fragments) => (await resolveQuery(fragments.join('')))?.length !== 0,
    ),
    { seed: 4, numRuns: 300 },
  );
});
