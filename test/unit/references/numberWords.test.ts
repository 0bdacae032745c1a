import { replaceNumberWords } from '@/lib/references/numberWords';

test.each([
  ['section thirty-six of the constitution', 'section 36 of the constitution'],
  ['order five rule sixteen', 'order 5 rule 16'],
  ['section four hundred and nineteen', 'section 419'],
  ['section two hundred and fifty one', 'section 251'],
  ['section one and two', 'section 1 and two'],
  ['thirty days', 'thirty days'],
  ['section tenancy', 'section tenancy'],
])('reads %j as %j', (text, expected) => {
  expect(replaceNumberWords(text)).toBe(expected);
});
