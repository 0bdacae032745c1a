import fc from 'fast-check';

import { foldText } from '@/lib/search/foldText';
import { findMatchRanges } from '@/lib/search/matchRanges';

const listMatches = (text, query, isExactPhrase = false) =>
  findMatchRanges(text, query, isExactPhrase).map(({ start, end }) => text.slice(start, end));

test.each([
  ['Ọ̀ṣun', 'osun'],
  ['Ɗanƙano Ɓello', 'dankano bello'],
  ['Shari’a', 'sharia'],
  ['Ị̀gbò ṅ', 'igbo n'],
])('foldText folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['The Rights of a right holder', 'right', ['Rights', 'right']],
  ['a bailiff on bail', 'bail', ['bail']],
  ['a bailiff on bail', 'bail*', ['bailiff', 'bail']],
  ['the parties and a party', 'party', ['parties', 'party']],
  ['children of a child', 'child', ['children', 'child']],
  ['a Magistrate’s court', 'magistrate', ['Magistrate’s']],
  ["Shari'a and Sharia", 'sharia', ["Shari'a", 'Sharia']],
  ['Ọ̀ṣun and Ɗanƙano', 'osun dankano', ['Ọ̀ṣun', 'Ɗanƙano']],
  ['O’Brien', 'obrien', ['O’Brien']],
  ['Yar’Adua', 'adua', []],
  ['the judgement', 'judgment', ['judgement']],
  ['₦500,000 or N500,000', '500000', ['500,000', 'N500,000']],
  ['probation of probate', 'probate', ['probate']],
  ['a fair hearing is fair', '“fair hearing”', ['fair hearing']],
  ['anything', '?!', []],
])('in "%s", %s matches %j', (text, query, expected) => {
  expect(listMatches(text, query)).toEqual(expected);
});

test('an exact phrase matches neither a plural nor another word order', () => {
  const text = 'hearing fair, fair hearings, Fair\nHearing';
  expect(listMatches(text, 'fair hearing', true)).toEqual(['Fair\nHearing']);
});

test('ranges are ordered, non-empty and within the text for any input', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'abẹ̀ƙn1,\'’ "*(\\['), maxLength: 40 });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, fc.boolean(), (text, query, isExactPhrase) => {
      let previousEnd = 0;
      for (const { start, end } of findMatchRanges(text, query, isExactPhrase)) {
        expect(start >= previousEnd && end > start && end <= text.length).toBe(true);
        previousEnd = end;
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
