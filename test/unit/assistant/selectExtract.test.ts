import { formatExtract } from '@/lib/assistant/describePassage';
import { selectExtract } from '@/lib/assistant/selectExtract';

/** Makes a body too long to be quoted whole. */
const UNRELATED_SUBSECTION = `(9)\tThe Warden shall keep ${'a very long register and '.repeat(20)}a pen.`;

function extractText(lines) {
  const body = [...lines, UNRELATED_SUBSECTION].join('\n');
  return formatExtract(
    selectExtract(body, (clauses) => clauses.map(({ text }) => Number(text.includes('kite')))),
  );
}

test('selects the subsection that matches', () => {
  expect(extractText(['(1)\tA drum is loud.', '(2)\tA kite is quiet.'])).toBe(
    '(2) A kite is quiet.',
  );
});

test.each([
  [
    'a list with its opening and closing words',
    ['(1)\tNo person shall—', '\t(a)\tfly a kite; or', '\t(b)\tsing,', 'at night.'],
  ],
  ['a proviso', ['(1)\tA person may fly a kite:', 'Provided that it is day.']],
  [
    'a proviso that is numbered',
    ['(1)\tA person may fly a kite.', '(2)\tProvided that it is day.'],
  ],
  [
    'the subsection that a rule is subject to',
    ['(1)\tSubject to subsection (2), a kite may be flown.', '(2)\tNothing flies at night.'],
  ],
  [
    'the subsection that "such" refers to',
    ['(1)\tA child may hold a licence.', '(2)\tAny such person may fly a kite.'],
  ],
  [
    'the definition of a word in the rule',
    ['(1)\tA kite may be flown by day.', '(2)\tIn subsection (1), "day" means noon.'],
  ],
  [
    'a numbered list with its opening words',
    ['It is no offence to fly the following-', '(1)\ta balloon;', '(2)\ta kite.'],
  ],
])('keeps %s', (_, lines) => {
  expect(extractText(lines)).toBe(lines.map((line) => line.trim().replace('\t', ' ')).join('\n'));
});

test.each([
  'Subsection (1) of this section shall not apply at night.',
  'Nothing in this section permits flying at night.',
  'Subsections (1) to (2) do not apply at night.',
  'It is a defence to a charge under subsection (1) that it was day.',
])('keeps the later exception %j and marks the omission', (exception) => {
  expect(
    extractText(['(1)\tA kite may be flown.', '(2)\tA drum is loud.', `(3)\t${exception}`]),
  ).toBe(`(1) A kite may be flown.\n…\n(3) ${exception}`);
});

test.each([
  ['an exception refers to', 'Subsection (1) does not apply to a kite.'],
  ['a subsection sets the scope of', 'This section applies to a kite.'],
])('keeps the earlier rule that %s, after the best subsection', (_, text) => {
  expect(extractText(['(1)\tNothing shall be flown.', `(2)\t${text}`])).toBe(
    `(2) ${text}\n…\n(1) Nothing shall be flown.`,
  );
});

test('keeps every exception to a rule that an exception refers to', () => {
  expect(
    extractText([
      '(1)\tNothing shall be flown.',
      '(2)\tSubsection (1) does not apply to a kite.',
      '(3)\tSubsection (1) does not apply at night.',
    ]),
  ).toContain('(3) Subsection (1) does not apply at night.');
});

test('never leads with a proviso', () => {
  expect(extractText(['(1)\tAll may fly.', '(2)\tProvided that no kite flies.'])).toBe(
    '(1) All may fly.\n(2) Provided that no kite flies.',
  );
});

test('omits an exception to another subsection', () => {
  expect(
    extractText([
      '(1)\tA kite may be flown.',
      '(2)\tA drum is loud.',
      '(3)\tSubsection (2) does not apply at night.',
    ]),
  ).toBe('(1) A kite may be flown.');
});

test('quotes one definition with its opening words', () => {
  expect(
    extractText([
      'In this Act—',
      '"drum" means a loud thing;',
      '"kite" means a quiet thing;',
      '"lamp" means a bright thing.',
    ]),
  ).toBe('In this Act—\n…\n"kite" means a quiet thing;');
});
