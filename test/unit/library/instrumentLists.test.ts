import { listActs } from '@/lib/library/instrumentLists';

import { createTestLibrary } from '../search/createTestLibrary';

const library = createTestLibrary([
  { id: 'eagles', title: 'eagle labour act', aliases: ['ELA'] },
  { id: 'umbrellas', title: 'umbrellas (re-enactment) act' },
]);

test.each([
  ['The Eagle Labour Act', ['eagles']],
  ['E.L.A.', ['eagles']],
  ['la', ['eagles']],
  ['labor act', ['eagles']],
  ['brellas', ['umbrellas']],
  ['re-en', ['umbrellas']],
])('the title filter "%s" lists %j', async (titleFilter, expectedIds) => {
  expect((await listActs(library, titleFilter)).map(({ id }) => id)).toEqual(expectedIds);
});
