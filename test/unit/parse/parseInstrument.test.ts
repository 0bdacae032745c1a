import fc from 'fast-check';

import { parseInstrument } from '../../../pipeline/parse/parseInstrument';
import { GAP_NOTICE } from '../../../pipeline/parse/readSourceLines';

const ARRANGEMENT = [
  'ARRANGEMENT OF SECTIONS',
  '1. Licensing of kites.',
  '2. Height limits.',
  '3. Short title.',
  'An Act to regulate kites.',
];
const SECTION_1 = ['1. Licensing of kites', 'A kite shall be licensed.'];
const SECTION_2 = ['2. Height limits', 'No kite shall fly above a cloud.'];
const SECTION_3 = ['3. Short title', 'This Act may be cited as the Kites Act.'];
const ACT = [...ARRANGEMENT, ...SECTION_1, ...SECTION_2, ...SECTION_3];

function parseLines(lines, { layout = 'unit_markers', kind = 'act' } = {}) {
  const parsed = parseInstrument({ instrumentId: 'kites', kind, layout, text: lines.join('\n\n') });
  return {
    ...parsed,
    slugs: parsed.sections.map(({ id }) => id.replace('kites/', '')),
    getSection: (slug) => parsed.sections.find(({ id }) => id === `kites/${slug}`),
  };
}

describe('sections', () => {
  test('takes no arrangement entry for a section', () => {
    const { slugs, getSection } = parseLines(ACT);
    expect(slugs).toEqual(['preamble', 's-1', 's-2', 's-3']);
    expect(getSection('s-1').body).toBe('A kite shall be licensed.');
  });

  test.each([
    ['beside the number', ['### 2. Height limits', 'No kite shall fly high.']],
    ['above the number', ['## Height limits', '2. No kite shall fly high.']],
    ['run into the text', ['2. Height limits No kite shall fly high.']],
    ['wrapped', ['2. Height', 'limits', 'No kite shall fly high.']],
    ['only in the arrangement', ['### Section 2', 'No kite shall fly high.']],
    ['without its number', ['Height limits', 'No kite shall fly high.']],
    ['in the margin', ['2. No kite shall fly high.', 'Height limits.']],
  ])('reads a heading that is %s', (_, lines) => {
    const { getSection } = parseLines([...ARRANGEMENT, ...SECTION_1, ...lines, ...SECTION_3]);
    expect(getSection('s-2')).toMatchObject({
      heading: 'Height limits',
      body: 'No kite shall fly high.',
    });
  });

  test('withholds arrangement headings when the body is numbered differently', () => {
    const { getSection } = parseLines([
      ...ARRANGEMENT,
      '1. No flight shall exceed the height limits.',
      '2. This Act may be cited as the Kites Act.',
    ]);
    expect(getSection('s-2').heading).toBe('');
  });

  test('keeps a numbered list inside its section', () => {
    const list = ['1. Box kites', '2. Delta kites', '3. Sled kites'];
    const { getSection } = parseLines([
      ...ARRANGEMENT,
      ...SECTION_1,
      ...list,
      ...SECTION_2,
      ...SECTION_3,
    ]);
    expect(getSection('s-1').body).toContain('Sled kites');
  });

  test('splits a section that starts in the middle of a line', () => {
    const line = 'A kite shall be licensed. 2. Height limits No kite shall fly high.';
    const { getSection } = parseLines([...ARRANGEMENT, SECTION_1[0], line, ...SECTION_3]);
    expect(getSection('s-2').body).toBe('No kite shall fly high.');
  });

  test('reports an arrangement entry that reached no provision', () => {
    expect(parseLines([...ARRANGEMENT, ...SECTION_1, ...SECTION_3]).missingNumbers).toEqual(['2']);
  });

  test('warns in the section before a skipped number', () => {
    const { getSection } = parseLines([...ARRANGEMENT, ...SECTION_1, ...SECTION_3]);
    expect(getSection('s-1').body).toContain('nothing numbered 2');
  });

  test('keeps a repeal note as the text of its section', () => {
    const { getSection } = parseLines([
      ...ARRANGEMENT,
      ...SECTION_1,
      '2. (Deleted by 2090 No. 1).',
      ...SECTION_3,
    ]);
    expect(getSection('s-2').body).toBe('(Deleted by 2090 No. 1).');
  });

  test('derives the id of a lettered section from its number', () => {
    const { slugs } = parseLines(['### 1. Kites', 'Text.', '### 1A. Tails', 'Text.'], {
      layout: 'normalized',
    });
    expect(slugs).toEqual(['s-1', 's-1a']);
  });

  test('nests divisions in title case', () => {
    const lines = [
      '# Kites Act',
      '# CHAPTER IV — RIGHTS OF FLIERS',
      '## PART I — GENERAL',
      '### 1. Kites',
      'Text.',
    ];
    expect(parseLines(lines, { layout: 'normalized' }).getSection('s-1').division).toBe(
      'Chapter IV · Rights of Fliers\nPart I · General',
    );
  });
});

describe('material after the sections', () => {
  const PARAGRAPHS = [1, 2, 3, 4, 5, 6].map((number) => `${number}. The Board shall meet.`);

  test('takes no schedule paragraph for a section', () => {
    const { slugs } = parseLines([...ACT, 'SECOND SCHEDULE', ...PARAGRAPHS]);
    expect(slugs).toEqual(['preamble', 's-1', 's-2', 's-3', 'sch-2']);
  });

  test('keeps subsidiary legislation apart from the Act', () => {
    const lines = [
      ...ACT,
      'SUBSIDIARY LEGISLATION',
      'KITE STRING REGULATIONS',
      'under section 2',
      ...PARAGRAPHS,
    ];
    const { slugs } = parseLines(lines);
    expect(slugs.slice(3)).toEqual(['s-3', 'sub-kite-string-regulations']);
  });

  test('gives the plain section ids to a code in the schedule', () => {
    const code = Array.from({ length: 100 }, (_, index) => [
      `### ${index + 1}. Offence`,
      'Code text.',
    ]);
    const lines = [
      '### 1. Short title',
      'Act text.',
      '## SCHEDULE',
      'THE KITE CODE',
      ...code.flat(),
    ];
    const { getSection } = parseLines(lines, { layout: 'normalized' });
    expect([getSection('act-s-1').body, getSection('s-1').body]).toEqual([
      'Act text.',
      'Code text.',
    ]);
  });

  test('splits a long schedule at its Parts', () => {
    const part = Array(300).fill('The Board shall meet.');
    const { getSection } = parseLines([
      ...ACT,
      'FIRST SCHEDULE',
      'PART I',
      ...part,
      'PART II',
      ...part,
    ]);
    expect(getSection('sch-1-part-ii').label).toBe('First Schedule, Part II');
  });
});

describe('rules', () => {
  test('numbers rules in arabic within a roman Order', () => {
    const lines = ['## ORDER IV — SERVICE', '### 1. By kite', 'Text.'];
    expect(
      parseLines(lines, { layout: 'normalized', kind: 'rules' }).getSection('o-4-r-1'),
    ).toMatchObject({
      number: 'Order 4 Rule 1',
      division: 'Order 4 · Service',
    });
  });

  test('numbers rules that have no Orders', () => {
    const { getSection } = parseLines(['### 1. Robes', 'Text.'], {
      layout: 'normalized',
      kind: 'rules',
    });
    expect(getSection('r-1').number).toBe('Rule 1');
  });

  test('removes front matter, anchors and emphasis', () => {
    const lines = [
      '---\ntitle: Kite Rules\n---',
      '## ORDER 1 — Kites',
      '<a id="x"></a>',
      '### Rule 1 — Tails',
      '**(1)** *Tails* A tail shall be red.',
    ];
    const { sections } = parseLines(lines, { layout: 'anchored_markdown', kind: 'rules' });
    expect(sections.map(({ body }) => body)).toEqual(['(1)\tA tail shall be red.']);
  });
});

describe('text that is not law', () => {
  test.each([
    '> **Unofficial copy.** Not checked.',
    '[Editorial Note: Subsection (4) omitted.]',
    '<!-- unit: section-004 -->',
    'A 580 2090 No. 16 Kites (Control) Act, 2090',
    '## Reference\n\nThis document was obtained from a website.',
  ])('removes %j', (line) => {
    expect(parseLines([...ACT, line]).sections).toEqual(parseLines(ACT).sections);
  });

  test('shows a note of missing text as a gap', () => {
    const lines = ['### 1. Robes', '[The text of this rule is missing from the source copy.]'];
    const { sections, missingNumbers } = parseLines(lines, { layout: 'normalized', kind: 'rules' });
    expect([sections[0].body, missingNumbers]).toEqual([GAP_NOTICE, ['Rule 1']]);
  });
});

test('holds a text without provisions as passages of moderate length', () => {
  const { isSplit, sections } = parseLines(Array(2000).fill('Kites are ancient.'));
  expect(isSplit).toBe(false);
  expect(Math.max(...sections.map(({ body }) => body.length))).toBeLessThan(10_000);
});

test('returns unique ids for any mixture of lines', () => {
  const line = fc.oneof(
    fc.constantFrom(...ACT, 'SCHEDULE', '## ORDER 1', 'PART I', '### 1. Kites', '(1) (a)', '| a |'),
    fc.string(),
  );
  const layout = fc.constantFrom(
    'normalized',
    'web_markdown',
    'unit_markers',
    'anchored_markdown',
    'plain_text',
  );
  fc.assert(
    fc.property(
      fc.array(line, { maxLength: 40, size: 'max' }),
      layout,
      fc.constantFrom('act', 'rules'),
      (lines, layout, kind) => {
        const { slugs } = parseLines(lines, { layout, kind });
        expect(new Set(slugs).size).toBe(slugs.length);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

describe('damaged copies', () => {
  const parseSection2 = (lines, options = {}) =>
    parseLines([...ARRANGEMENT, ...SECTION_1, ...lines, ...SECTION_3], options).getSection('s-2');
  const parseNormalized = (lines) => parseLines(lines, { layout: 'normalized' });

  test.each([
    ['a misread bracket', ['2,-{ l) No kite shall fly high.']],
    ['a misread full stop', ["2' (1) No kite shall fly high."]],
    ['the next number, under its heading', ['Height limits.', '3 (1) No kite shall fly high.']],
  ])('recovers a section printed with %s', (_, lines) => {
    expect(parseSection2(lines)).toMatchObject({
      heading: 'Height limits',
      body: '(1)\tNo kite shall fly high.',
    });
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

describe('source artefacts', () => {
  const NORMALIZED = { layout: 'normalized' };

  function parseSection2(lines, options = {}) {
    return parseLines([...ARRANGEMENT, ...SECTION_1, ...lines, ...SECTION_3], options).getSection(
      's-2',
    );
  }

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
    expect(getSection('o-1-r-2').heading).toBe('');
  });
});
