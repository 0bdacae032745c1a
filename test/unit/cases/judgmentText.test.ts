import fc from 'fast-check';

import { readJudgment } from '@/lib/cases/judgments';

import { findPrincipleFlag } from '../../../pipeline/cases/checkPrinciple';
import { compressParagraphs, extractParagraphs } from '../../../pipeline/cases/judgmentText';

const CAPTION = ['HARE V. OWL', 'LEX (2001) - SC. 1/2000', '===== JUDGMENT ====='];

test('omits the caption and keeps the line numbers of the file', () => {
  expect(extractParagraphs([...CAPTION, '', 'I agree.-end!'])).toEqual([[5, 5, 'I agree.']]);
});

test.each(['Cases referred to in the judgment:', '{Nigerian Cases Referred to}', 'APPEARANCES'])(
  'omits the closing list headed %s',
  (heading) => {
    expect(extractParagraphs([...CAPTION, 'I agree.', heading, 'Moth v. Candle'])).toEqual([
      [4, 4, 'I agree.'],
    ]);
  },
);

test('keeps an opinion that follows a list heading', () => {
  expect(extractParagraphs([...CAPTION, 'Cases cited:', 'OWL, J.S.C.:', 'I agree.'])).toHaveLength(
    3,
  );
});

test('joins hard-wrapped lines into paragraphs', () => {
  const lines = [
    'The appellant boarded the',
    '',
    'zeppelin with Chief',
    'Owl at the break',
    'of dawn.',
    'He then fell',
    'asleep.',
  ];
  expect(extractParagraphs([...CAPTION, ...lines])).toEqual([
    [4, 8, 'The appellant boarded the zeppelin with Chief Owl at the break of dawn.'],
    [9, 10, 'He then fell asleep.'],
  ]);
});

test('reads back any text that it compressed', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      const library = { getFirst: async () => ({ bytes: compressParagraphs([[1, 2, text]]) }) };
      expect(await readJudgment(library, 'any')).toEqual([[1, 2, text]]);
    }),
    { seed: 4 },
  );
});

describe('findPrincipleFlag', () => {
  const sentence =
    'A carrier who promises cocoa must serve it warm, and the altitude of the zeppelin is no excuse at all.';
  const fileLines = [...CAPTION, sentence];
  const findFlag = (text, lines = [4, 4]) =>
    findPrincipleFlag({ text, lines }, fileLines, extractParagraphs(fileLines));

  test('passes a restatement', () => {
    expect(findFlag('Promised cocoa is to be served warm at any altitude.')).toBeNull();
  });

  test('flags a principle that its lines do not support', () => {
    expect(findFlag('Marbles belong to whoever finds them.')).toMatch(/shares too little/);
  });

  test('flags a copied run', () => {
    expect(findFlag(sentence)).toMatch(/copies 16 consecutive words/);
  });

  test('flags a range within the caption', () => {
    expect(findFlag('Hare v Owl.', [1, 2])).toMatch(/none of the court's words/);
  });
});
