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
  [
    'an item with no space before its marker',
    ['(i) a kite, or(ii) a sled.'],
    '(i)\ta kite, or\n(ii)\ta sled.',
  ],
  [
    'a first paragraph run into the opening words',
    ['(1) Subject to this section (a) kites fly; and', '(b) sleds slide.'],
    '(1)\tSubject to this section\n\t(a)\tkites fly; and\n\t(b)\tsleds slide.',
  ],
  [
    'definitions with no space between them',
    ['In this Act-"kite" means a toy ;"sky" means air.'],
    'In this Act-\n\t"kite" means a toy ;\n\t"sky" means air.',
  ],
  [
    'a run-in definition with its own scope',
    ['"kite" means a toy; "sky", for the purposes of this section, means air.'],
    '"kite" means a toy;\n"sky", for the purposes of this section, means air.',
  ],
  ['a line wrapped before a name', ['Kites fly outside', 'Zedland.'], 'Kites fly outside Zedland.'],
  [
    'a line wrapped after ", and"',
    ['(1) Kites fly, and', 'sleds slide.'],
    '(1)\tKites fly, and sleds slide.',
  ],
  [
    'a subsection with no space before it',
    ['(1) Kites shall glide.(2) Sleds slide.'],
    '(1)\tKites shall glide.\n(2)\tSleds slide.',
  ],
  ['a table', ['| Kite | Fee |', '| Box | 5 |'], '| Kite | Fee |\n| Box | 5 |'],
])('formats %s', (_, texts, expectedBody) => {
  expect(formatLines(texts)).toBe(expectedBody);
});

test.each(['©', 'c)', '( c)'])('reads %s between (b) and (d) as (c)', (misprint) => {
  expect(formatLines([`(b) red; ${misprint} blue;`, '(d) green.'])).toBe(
    '(b)\tred;\n(c)\tblue;\n(d)\tgreen.',
  );
});

test.each([
  ['a broken word', ['(r) as the need ari e s) today;', '(t) green.']],
  ['a reference to a note', ['(1) Kites in Note 3 (a) or 4;', '(b) sleds.']],
  ['a list of references', ['(1) See paragraphs (h), (i), and(j) or none.']],
])('finds no marker in %s', (_, texts) => {
  expect(formatLines(texts).split('\n')).toHaveLength(texts.length);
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

test.each([
  [['(k) a;', '(I) b—', '(i) c;', '(m) d.'], '(2)(l)'],
  [['(k) a;', '(i) b;', '(m) c.'], '(2)(l)'],
  [['(n) a;', '(0) b.'], '(2)(o)'],
  [['(e) a;', '(/) b.'], '(2)(f)'],
  [['(a) a;', '(6) b;', '(c) c.'], '(2)(b)'],
  [['(b) a—', '(1) b;', '(ii) c.'], '(2)(b)(i)'],
])('corrects the misread second marker of %j to %s', (texts, expectedPinpoint) => {
  expect(listPinpoints(['(2) A—', ...texts])[2]).toBe(expectedPinpoint);
});

test.each([
  [['(a) a.', '(6) B.', '(7) C.'], '(6)'],
  [['(k) a—', '(I) b;', '(II) c.'], '(5)(k)(I)'],
  [['(k) a—', '(i) b;', '(l) c.'], '(5)(k)(i)'],
])('keeps the valid second marker of %j as %s', (texts, expectedPinpoint) => {
  expect(listPinpoints(['(5) A—', ...texts])[2]).toBe(expectedPinpoint);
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
