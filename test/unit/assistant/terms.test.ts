import { extractTerms } from '@/lib/assistant/terms';

test('"will" is a term only as a noun', () => {
  expect(extractTerms('Who will witness my will?')).toEqual(['WITNESS', 'WILL']);
});

test('"lawful" and "law" are different terms', () => {
  expect(extractTerms('lawful')).not.toEqual(extractTerms('law'));
});

test('Pidgin function words are not terms', () => {
  expect(extractTerms('abeg dem don wan fly dis kite')).toEqual(extractTerms('fly kite'));
});
