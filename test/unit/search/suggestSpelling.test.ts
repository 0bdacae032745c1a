import { searchLibrary } from '@/lib/search/searchLibrary';
import { suggestSpelling } from '@/lib/search/suggestSpelling';
import { NO_FILTERS } from '@/lib/search/types';

import { createTestLibrary } from './createTestLibrary';

const createSections = (body) => [{ body }, { body }, { body }];

const library = createTestLibrary([
  {
    id: 'balloon',
    title: 'Balloon Act',
    sections: createSections('A balloon carries passengers over Tortoise.'),
  },
  {
    id: 'lantern',
    title: 'Lantern Act',
    sections: [...createSections('A lantern burns.'), { body: 'A lantarn.' }],
  },
  { id: 'tortoise', type: 'case', title: 'Tortoise v Balloon' },
]);

async function suggestQuery(query) {
  const request = { query, isExactPhrase: false, filters: NO_FILTERS, homeState: null };
  return suggestSpelling(library, request, await searchLibrary(library, request));
}

test.each([
  ['corrects one letter', 'passangers', 'passengers'],
  ['corrects each misspelt word', 'baloon carires', 'balloon carries'],
  ['corrects a word that is also a misprint in the library', 'lantarn burns', 'lantern burns'],
  ['corrects the name in a reference', 's.2 Ballon Act', 's.2 balloon Act'],
  ['suggests nothing when the query has results', 'lantarn', null],
  ['suggests nothing when the correction has no results', 'baloon burns', null],
  ['suggests nothing for the name of a case', 'Tortoise v Baloon', null],
  ['never suggests a proper name', 'tortoyse', null],
])('%s', async (_name, query, expectedQuery) => {
  expect(await suggestQuery(query)).toBe(expectedQuery);
});
