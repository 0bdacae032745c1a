import fc from 'fast-check';

import { searchGroup, searchLibrary } from '@/lib/search/searchLibrary';
import { NO_FILTERS } from '@/lib/search/types';

import { createTestLibrary } from './createTestLibrary';

const FILLER_SECTION_COUNT = 600;

const library = createTestLibrary([
  {
    id: 'balloon',
    title: 'Balloon Act',
    year: 2020,
    sections: [
      { heading: 'Landing', body: 'A pilot may drop anchor.' },
      { heading: 'Anchor', body: 'A pilot may drop it.' },
      {
        heading: 'Passengers',
        body: '(1)\tEvery passenger has fundamental rights.\n\t(a)\tNo bail.',
      },
      {
        heading: 'Officers',
        body: 'The bailiff of the Shari’a Court in Ọ̀ṣun reads the judgement.',
      },
      { heading: 'Wills', body: 'A right to probate is fundamental.' },
      { heading: 'Mooring', body: 'Rope is tied to a mast.' },
      { heading: 'Delay', body: `${'Filler comes first. '.repeat(40)}Then the trumpet sounds.` },
    ],
  },
  {
    id: 'old-balloon',
    title: 'Balloon Act',
    year: 1960,
    status: 'repealed',
    sections: [{ heading: 'Mooring', body: 'Rope is tied to a mast.' }],
  },
  { id: 'unheld', title: 'Moonlight Markets Act', year: 2023 },
  {
    id: 'long',
    title: 'Long Act',
    sections: Array.from({ length: FILLER_SECTION_COUNT }, () => ({ body: 'A drum shall sound.' })),
  },
  {
    id: 'lagos',
    type: 'rule',
    title: 'Lantern Rules',
    jurisdiction: 'Lagos',
    sections: [{ number: 'Order 1 Rule 1', body: 'A claim of fundamental rights comes first.' }],
  },
  {
    id: 'tortoise',
    type: 'case',
    title: 'Tortoise v Hare',
    sections: [
      { kind: 'text', slug: 'facts', body: 'The Hare slept through the race.' },
      { kind: 'text', slug: 'held', body: 'A race does not touch fundamental rights.' },
      { kind: 'principle', slug: 'p-1', body: 'Sleep is not among the fundamental rights.' },
    ],
  },
  {
    id: 'note',
    type: 'note',
    title: 'Racing',
    sections: [{ kind: 'text', body: 'Learn the fundamental rights.' }],
  },
  {
    id: 'term',
    type: 'term',
    title: 'Liberty',
    sections: [{ kind: 'text', body: 'One of the fundamental rights.' }],
  },
]);

function buildRequest(query, { isExactPhrase = false, ...filters } = {}) {
  return { query, isExactPhrase, homeState: null, filters: { ...NO_FILTERS, ...filters } };
}

async function listResults(query, options) {
  const { groups } = await searchLibrary(library, buildRequest(query, options));
  return groups.flatMap((group) => group.results);
}

async function listResultIds(query, options) {
  return (await listResults(query, options)).map(
    ({ section, document }) => (section ?? document).id,
  );
}

test('groups results by type, with principles apart from their case', async () => {
  const { groups } = await searchLibrary(library, buildRequest('fundamental rights'));
  expect(groups.map(({ type, totalCount }) => [type, totalCount])).toEqual([
    ['act', 2],
    ['rule', 1],
    ['case', 1],
    ['principle', 1],
    ['note', 1],
    ['term', 1],
  ]);
});

test('a snippet has no layout characters', async () => {
  const [{ snippet }] = await listResults('fundamental rights');
  expect(snippet.text).toBe('(1) Every passenger has fundamental rights. (a) No bail.');
});

test('a snippet marks the matched words', async () => {
  const [{ snippet }] = await listResults('fundamental rights');
  expect(snippet.ranges.map(({ start, end }) => snippet.text.slice(start, end))).toEqual([
    'fundamental',
    'rights',
  ]);
});

test('a snippet starts near a match that is late in the section', async () => {
  const [{ snippet }] = await listResults('trumpet');
  expect(snippet.text).toMatch(/^….{20,60}trumpet sounds\.$/);
});

test.each([
  ['a heading match outranks a text match', 'anchor', ['balloon/2', 'balloon/1']],
  ['current law outranks repealed law', 'mooring', ['balloon/6', 'old-balloon/1']],
  ['a singular matches its plural', 'passengers', ['balloon/3']],
  ['a complete word is not a prefix', 'bail', ['balloon/3']],
  ['an unfinished last word is a prefix', 'baili', ['balloon/4']],
  ['a space finishes the last word', 'baili ', []],
  ['unrelated words with one stem stay apart', 'probation', []],
  ['spelling variants match', 'sharia osun judgment', ['balloon/4']],
  ['an instrument without text is found by title', 'moonlight markets', ['unheld']],
  ['the title of an instrument narrows a search', 'balloon act 1960 rope', ['old-balloon/1']],
  ['a case opens at the section that matches best', 'race touch', ['tortoise/held']],
  ['a query of one character finds nothing', 'a', []],
  ['an over-long query finds nothing', 'anchor '.repeat(50), []],
])('%s', async (_name, query, expectedIds) => {
  expect(await listResultIds(query)).toEqual(expectedIds);
});

test.each([
  ['has fundamental rights', ['balloon/3']],
  ['has fundamental right', []],
  ['rights fundamental', []],
  ['has fundamental righ', []],
  ['landing a pilot', []],
])('the exact phrase "%s" finds %j', async (query, expectedIds) => {
  expect(await listResultIds(query, { isExactPhrase: true })).toEqual(expectedIds);
});

test.each(['"is fundamental"', '“is fundamental”'])('%s is an exact phrase', async (query) => {
  expect(await listResultIds(query)).toEqual(['balloon/5']);
});

test('an unmatched quotation mark is ignored', async () => {
  expect(await listResultIds('“fundamental probate')).toEqual(['balloon/5']);
});

test.each([
  ['fundamental rights', { type: 'principle' }, ['tortoise/p-1']],
  ['fundamental rights', { jurisdiction: 'Lagos' }, ['lagos/Order 1 Rule 1']],
  ['fundamental rights', { jurisdiction: 'Kano' }, []],
  ['mooring', { fromYear: 2020 }, ['balloon/6']],
  ['mooring', { toYear: 1960 }, ['old-balloon/1']],
])('"%s" with the filter %j finds %j', async (query, filters, expectedIds) => {
  expect(await listResultIds(query, filters)).toEqual(expectedIds);
});

test.each([
  [{ fromYear: 2020, toYear: 2020, type: 'act', jurisdiction: 'Federal' }, 1],
  [{ type: 'note' }, undefined],
  [{ jurisdiction: 'Kano' }, undefined],
  [{ fromYear: 2021 }, undefined],
  [{ toYear: 2019 }, undefined],
])('a reference with the filter %j has a target count of %s', async (filters, expectedCount) => {
  const { reference } = await searchLibrary(library, buildRequest('s 2 balloon act', filters));
  expect(reference?.targets.length).toBe(expectedCount);
});

test('the first page of a group starts with its preview', async () => {
  const results = await searchGroup(library, buildRequest('drum'), 'act', { offset: 0, limit: 25 });
  expect(results.slice(0, 3)).toEqual(await listResults('drum'));
});

test('pages of a very common word list every match once', async () => {
  const request = buildRequest('drum');
  const pagedIds = [];
  for (let offset = 0; offset <= FILLER_SECTION_COUNT; offset += 25) {
    const results = await searchGroup(library, request, 'act', { offset, limit: 25 });
    pagedIds.push(...results.map((result) => result.section.id));
  }
  expect(new Set(pagedIds).size).toBe(FILLER_SECTION_COUNT);
  expect(pagedIds).toHaveLength(FILLER_SECTION_COUNT);
});

test.each([
  'Attorney-General',
  "magistrate's",
  's.36(6)(c)',
  'SC/123/2020',
  'Okafor & Ors',
  'res judicata?',
  'NOT guilty',
  'a OR',
  'NEAR(a b)',
  'words: x',
  '**',
  '""',
  '^a',
  "'; DROP TABLE sections; --",
  'constructor',
  '__proto__',
  'a\0b',
  '\ud800 x',
  'قانون',
  '½ ﬁ',
])('%j causes no error', async (query) => {
  await expect(searchLibrary(library, buildRequest(query))).resolves.toHaveProperty('groups');
});

test('no input causes an error in either mode', async () => {
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(
      's',
      'order ',
      'r',
      '0',
      '1',
      '(a)',
      ' ',
      '"',
      '*',
      'cap ',
      'balloon act',
      '-',
      'ʼ',
      '\u0301',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fragmentArbitrary, { maxLength: 10 }),
      fc.boolean(),
      async (fragments, isExactPhrase) => {
        const response = await searchLibrary(
          library,
          buildRequest(fragments.join(''), { isExactPhrase }),
        );
        expect(response.groups).toBeInstanceOf(Array);
      },
    ),
    { seed: 1, numRuns: 1500 },
  );
});

test('answers a case name as a reference', async () => {
  const { reference } = await searchLibrary(library, buildRequest('Tortoise & Ors vs. Hare race'));
  expect(reference.targets.map(({ document }) => document.id)).toEqual(['tortoise']);
});
