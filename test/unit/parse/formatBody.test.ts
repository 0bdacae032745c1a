import fc from 'fast-check';

import { parseSectionBody } from '@/lib/reader/sectionBody';

import { formatBody } from '../../../pipeline/parse/formatBody';
import { splitWords } from '../../../pipeline/parse/text';

function formatLines(texts) {
  return formatBody(
    texts.map((text) => ({ text, headingLevel: 0 })),
    false,
  );
}

function listPinpoints(texts) {
  return parseSectionBody(formatLines(texts)).map(({ pinpoint }) => pinpoint);
}

test.each([
  ['two markers on a line', ['(1) (a) A kite.'], '(1)\t\n\t(a)\tA kite.'],
  ['a wrapped line', ['(1) A kite shall', 'be red.'], '(1)\tA kite shall be red.'],
  [
    'a wrapped cross-reference',
    ['(2) See subsection', '(1) of this section.'],
    '(2)\tSee subsection (1) of this section.',
  ],
  [
    'run-in paragraphs',
    ['A kite is— (a) red; or (b) blue.'],
    'A kite is—\n\t(a)\tred; or\n\t(b)\tblue.',
  ],
  [
    'closing words',
    ['(1) Whoever—', '(a) flies,', 'shall pay.'],
    '(1)\tWhoever—\n\t(a)\tflies,\nshall pay.',
  ],
  [
    'a proviso',
    ['(1) Kites may—', '(a) fly:', 'Provided that it is day.'],
    '(1)\tKites may—\n\t(a)\tfly:\nProvided that it is day.',
  ],
  [
    'definitions',
    ['In this Act—', '"kite" includes—', '(a) a sled;', '"sky" means air.'],
    'In this Act—\n\t"kite" includes—\n\t\t(a)\ta sled;\n\t"sky" means air.',
  ],
  ['a table', ['| Kite | Fee |', '| Box | 5 |'], '| Kite | Fee |\n| Box | 5 |'],
])('formats %s', (_, texts, expectedBody) => {
  expect(formatLines(texts)).toBe(expectedBody);
});

test('reads (i) between (h) and (j) as a letter', () => {
  expect(listPinpoints(['(1) A—', '(h) b;', '(i) c;', '(j) d.'])[2]).toBe('(1)(i)');
});

test('reads (i) between (h) and (ii) as a numeral', () => {
  expect(listPinpoints(['(1) A—', '(h) b—', '(i) c;', '(ii) d.'])[2]).toBe('(1)(h)(i)');
});

test('reads (1) after (k) as the letter l', () => {
  expect(listPinpoints(['(2) A—', '(k) b;', '(1) c.'])[2]).toBe('(2)(l)');
});

test('keeps every word in its order', () => {
  const fragment = fc.constantFrom(
    '(2)',
    '(a)',
    '(i)',
    '(ii)',
    '3.',
    'kite',
    'Provided that',
    'section',
    'red;',
    'and',
    '"sky" means',
    'is—',
  );
  const line = fc.array(fragment, { minLength: 1, maxLength: 6 }).map((parts) => parts.join(' '));
  fc.assert(
    fc.property(fc.array(line), (texts) => {
      expect(splitWords(formatLines(texts))).toEqual(splitWords(texts.join(' ')));
    }),
    { seed: 1, numRuns: 300 },
  );
});
