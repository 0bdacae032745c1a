import { GAP_NOTICE } from '../../../pipeline/parse/readSourceLines';
import {
  ARRANGEMENT,
  parseLines,
  parseNormalized,
  parseSection2,
  SECTION_1,
  SECTION_2,
  SECTION_3,
} from './parseLines';

describe('damaged copies', () => {
  test.each([
    ['a misread bracket', ['2,-{ l) No kite shall fly high.']],
    ['a misread full stop', ["2' (1) No kite shall fly high."]],
    ['a doubled stop', ['2,.—(1) No kite shall fly high.']],
    ['a bracketed number', ['(2)(1) No kite shall fly high.']],
    ['a lost bracket', ['2.1) No kite shall fly high.']],
    ['an unreadable number', ['Z2.-(l) No kite shall fly high.']],
    ['no number', ['(1) No kite shall fly high.']],
    ['its number twice', ['### 2. Height limits', '2. (1) No kite shall fly high.']],
    ['a misread marker after its heading', ['2. Height limits Cl) No kite shall fly high.']],
    ['the next number, under its heading', ['Height limits.', '3 (1) No kite shall fly high.']],
  ])('recovers a section printed with %s', (_, lines) => {
    expect(parseSection2(lines)).toMatchObject({
      heading: 'Height limits',
      body: '(1)\tNo kite shall fly high.',
    });
  });

  test('takes no first subsection of the section above for a missing section', () => {
    const lines = [...ARRANGEMENT, SECTION_1[0], '(1) A kite shall be licensed.', ...SECTION_3];
    expect(parseLines(lines).missingNumbers).toEqual(['2']);
  });

  test('reads a Part heading whose label is misread', () => {
    const section = parseSection2(['Penr I l-Flight', ...SECTION_2]);
    expect(section.division).toBe('Part II · Flight');
  });

  test('recovers a section whose number is garbled in a normalized copy', () => {
    const lines = ['### 1. Kites', 'Kites fly.', '¥4. Strings hold.', '### 3. Tails', 'Tails wag.'];
    expect(parseNormalized(lines).getSection('s-2').body).toBe('Strings hold.');
  });

  test('keeps opening words that resemble the heading in the body', () => {
    const section = parseSection2(['2. The height limits of', 'Kite Boards shall be low.']);
    expect(section).toMatchObject({
      heading: 'Height limits',
      body: 'The height limits of Kite Boards shall be low.',
    });
  });

  test('withholds a heading that the arrangement repeats from the entry above', () => {
    const { getSection } = parseLines([
      ...ARRANGEMENT.map((line) => line.replace('Height limits', 'Licensing of kites')),
      ...SECTION_1,
      '2. No string shall be long.',
      ...SECTION_3,
    ]);
    expect(getSection('s-2').heading).toBe('');
  });

  test('returns a misplaced fragment to the provision that it completes', () => {
    const { getSection } = parseNormalized([
      ...['### 1. Kites', 'A kite shall avoid the', '### 2. Tails'],
      ...['clouds.', '(1) A tail shall wag.'],
    ]);
    expect(getSection('s-1').body).toBe('A kite shall avoid the clouds.');
  });

  test('marks a provision whose opening words are lost', () => {
    const lines = ['### 1. Kites', 'Kites fly.', '### 2. Tails', 'shall wag.'];
    expect(parseNormalized(lines).getSection('s-2').body).toBe(`${GAP_NOTICE}\nshall wag.`);
  });

  test.each([
    'K1 - 4 [Issue I] CAP. K1 Kites Act',
    '[Issue IJ K1-5 CAP.K1 Kites Act',
    '1/17/2020 KITES ACT - Laws https://example.com/kites/',
    'KI3 -4 CAP. Kl3 Kites Act',
    'Scanned with CamScanner',
  ])('removes the running header "%s"', (header) => {
    const section = parseSection2(['2. Height limits', `No kite shall ${header} fly high.`]);
    expect(section.body).toBe('No kite shall fly high.');
  });

  test('splits a run-in paragraph that the lettering would otherwise skip', () => {
    const lines = ['2. Height limits', '(a) red kites (b) blue kites;', '(c) green kites.'];
    expect(parseSection2(lines).body).toContain('red kites\n(b)\tblue kites;');
  });

  test('does not split at a reference to the skipped paragraph', () => {
    const lines = ['2. Height limits', '(a) kites in paragraph (b) only;', '(c) green kites.'];
    expect(parseSection2(lines).body).toContain('paragraph (b) only;');
  });
});

describe('source artifacts', () => {
  const NORMALIZED = { layout: 'normalized' };

  test.each([
    ['a Markdown line break', 'A kite shall fly.\\', 'A kite shall fly.'],
    ['a hyphen before a suffix', 'A kite shall pass inspec-tion.', 'A kite shall pass inspection.'],
    ['a marginal note in a sentence', 'A kite Height limits. shall fly.', 'A kite shall fly.'],
    ['a marginal note after a dash', 'A kite shall- Height limits.', 'A kite shall-'],
  ])('removes %s', (_, line, expectedBody) => {
    expect(parseSection2(['2. Height limits', line]).body).toBe(expectedBody);
  });

  test('removes marginal notes before a running header', () => {
    const { body } = parseSection2([
      '2.—(1) A kite shall Licensing of kites Height limits A 8 2020 No. 4 Flying Kites Act, 2020 fly low.',
    ]);
    expect(body).toBe('(1)\tA kite shall fly low.');
  });

  test('keeps a heading after "the" before a running header', () => {
    const { body } = parseSection2([
      '2.—(1) A kite obeys the Licensing of kites Height limits A 8 2020 No. 4 Flying Kites Act, 2020 rules.',
    ]);
    expect(body).toContain('the Licensing of kites Height limits');
  });

  test('leaves no duplicate of a heading in the section above', () => {
    const { body } = parseSection2(
      [...SECTION_2, 'Short title.', '### Short title.', '3. It shall end.'],
      {
        layout: 'web_markdown',
      },
    );
    expect(body).toBe(SECTION_2[1]);
  });

  test('reads a heading that contains "other means"', () => {
    const { heading } = parseSection2([
      '# 2. Wind and other means of lift',
      '(1) A kite shall fly.',
    ]);
    expect(heading).toBe('Wind and other means of lift');
  });

  test('removes the end of a Part heading from a section heading', () => {
    const { getSection } = parseLines(
      ['## PART 1 — SAFE FLYING', '### 1. FLYING Height limits', 'A kite shall fly.'],
      NORMALIZED,
    );
    expect(getSection('s-1').heading).toBe('Height limits');
  });

  test('joins the second line of an upper-case heading', () => {
    const { getSection } = parseNormalized([
      '### 1. HEIGHT OF',
      'BOX KITES',
      '(1) A kite shall fly.',
    ]);
    expect(getSection('s-1').heading).toBe('Height of Box Kites');
  });

  test('reads "Cb)" as the marker (b)', () => {
    const { body } = parseSection2(['2. Height limits', '(a) red kites; or Cb) blue kites.']);
    expect(body).toBe('(a)\tred kites; or\n(b)\tblue kites.');
  });

  test('removes a title fragment and keeps the full title', () => {
    const { getSection } = parseLines(
      [
        '# Kites (Licensing) Act, 2020',
        '### 1. Citation',
        'This Act may be (Licensing) Act, 2020 cited as the Kites (Licensing) Act, 2020.',
      ],
      NORMALIZED,
    );
    expect(getSection('s-1').body).toBe(
      'This Act may be cited as the Kites (Licensing) Act, 2020.',
    );
  });

  test('brackets the markers "1)" and "a."', () => {
    const { getSection } = parseLines(['### 1. Colour', '1) A kite is—', 'a. red.'], NORMALIZED);
    expect(getSection('s-1').body).toBe('(1)\tA kite is—\n\t(a)\tred.');
  });

  test('keeps a form number that is marked as a heading in its sentence', () => {
    const { getSection } = parseLines(
      [
        '## ORDER I',
        '### Rule 1',
        'A writ shall be in',
        '### FORM 3.',
        '### Rule 2',
        'It shall lapse.',
      ],
      { layout: 'anchored_markdown', kind: 'rules' },
    );
    expect(getSection('o-1-r-1').body).toBe('A writ shall be in FORM 3.');
  });
});
