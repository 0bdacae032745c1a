import { searchLibrary } from '@/lib/search/searchLibrary';
import { NO_FILTERS } from '@/lib/search/types';

import { createTestLibrary } from './createTestLibrary';

const library = createTestLibrary([
  {
    id: 'balloon',
    title: 'Balloon Act',
    sections: [
      { heading: 'Last words', body: 'They are recorded.', keywords: ['falling declaration'] },
      { heading: 'Ballast', body: 'Sand is carried.' },
      { heading: 'Ballast', body: 'Sand is carried.' },
      { heading: 'Disputes', body: 'A lantern hearing follows.' },
      { heading: 'Use of the Lantern Rules', body: 'They apply.' },
      { heading: 'Crew', body: 'They are paid.', keywords: ['crew soft landing'] },
      {
        heading: 'Descent',
        body: 'It is slow.',
        keywords: ['what is a landing, soft', 'soft landing fee', 'drop'],
      },
      { heading: 'Tether', body: 'A rope is tied.' },
      { heading: 'Tether', body: 'A rope is tied.' },
    ],
  },
  {
    id: 'lantern',
    type: 'rule',
    title: 'Lantern Rules',
    sections: [{ heading: 'Lantern hearing', body: 'It is held at night.' }],
  },
  {
    id: 'note',
    type: 'note',
    title: 'Weights',
    sections: [{ kind: 'text', body: 'See the Act.', links: ['balloon/3(1)'] }],
  },
  {
    id: 'term',
    type: 'term',
    title: 'Tethers',
    sections: [{ kind: 'text', body: 'A line.', links: ['balloon/9', 'balloon/8'] }],
  },
  { id: 'appeal', type: 'case', title: 'Kite v Mast', court: 'appeal', year: 2010 },
  { id: 'supreme', type: 'case', title: 'Kite v Mast', court: 'supreme', year: 2000 },
]);

async function listResults(query, isExactPhrase = false) {
  const request = { query, isExactPhrase, filters: NO_FILTERS, homeState: null };
  const { groups } = await searchLibrary(library, request);
  return groups.flatMap(({ results }) => results);
}

async function listResultIds(query, isExactPhrase = false) {
  const results = await listResults(query, isExactPhrase);
  return results.map(({ document, section }) => (section ?? document).id);
}

test('finds a provision by a keyword of its guide', async () => {
  expect(await listResultIds('falling declarations')).toEqual(['balloon/1']);
});

test('highlights the keyword through which a provision matched', async () => {
  const [{ keyword }] = await listResults('falling');
  expect(keyword).toMatchObject({ text: 'falling declaration', ranges: [{ start: 0, end: 7 }] });
});

test('omits the keyword when the heading holds the query', async () => {
  const [{ keyword }] = await listResults('crew');
  expect(keyword).toBeNull();
});

test('ranks a whole keyword above a part of one', async () => {
  expect(await listResultIds('soft landing')).toEqual(['balloon/7', 'balloon/6']);
});

test('ranks first the provision that the dictionary cites first for the term', async () => {
  expect(await listResultIds('tether')).toEqual(['balloon/9', 'balloon/8', 'term/1']);
});

test('does not match a keyword as an exact phrase', async () => {
  expect(await listResultIds('falling declaration', true)).toEqual([]);
});

test('ranks a cited provision above an identical uncited one', async () => {
  expect(await listResultIds('ballast')).toEqual(['balloon/3', 'balloon/2']);
});

test('ranks the Supreme Court above a later decision of a lower court', async () => {
  expect(await listResultIds('kite')).toEqual(['supreme', 'appeal']);
});

test('puts a group with a heading match above one that only mentions the words', async () => {
  expect(await listResultIds('lantern hearing')).toEqual(['lantern/1', 'balloon/4']);
});

test('puts an instrument first when the query is its whole title', async () => {
  const [firstId] = await listResultIds('lantern rules');
  expect(firstId).toBe('lantern');
});
