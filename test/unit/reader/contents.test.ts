import { searchContents } from '@/lib/reader/contents';

import { createTestLibrary } from '../search/createTestLibrary';

const library = createTestLibrary([
  {
    id: 'kites',
    title: 'Kites Act',
    sections: [
      { label: 'Section 1', heading: 'Festive kites', division: 'Chapter I · Flying' },
      { label: 'Section 2', heading: 'Strings', division: 'Chapter IV · Equipment' },
      { label: 'Second Schedule', kind: 'schedule' },
      { label: 'Second Schedule (continued)', kind: 'schedule' },
    ],
  },
]);

async function listLabels(input) {
  const { entries } = await searchContents(library, { id: 'kites', type: 'act' }, input);
  return entries.map(({ label }) => label);
}

test('lists a schedule once when the build split it into several sections', async () => {
  expect(await listLabels('')).toEqual(['Section 1', 'Section 2', 'Second Schedule']);
});

test.each([
  ['Chapter IV', ['Section 2']],
  ['chapter i', ['Section 1']],
  ['chapter 4', ['Section 2']],
  ['2nd schedule', ['Second Schedule']],
  ['fest ki', ['Section 1']],
  ['tive', []],
])('"%s" lists %j', async (input, expectedLabels) => {
  expect(await listLabels(input)).toEqual(expectedLabels);
});
