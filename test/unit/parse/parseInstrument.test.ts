import fc from 'fast-check';

import { GAP_NOTICE } from '../../../pipeline/parse/readSourceLines';
import {
  ACT,
  ARRANGEMENT,
  parseLines,
  parseNormalized,
  SECTION_1,
  SECTION_2,
  SECTION_3,
} from './parseLines';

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

  test('separates inserted sections that lack a marked heading', () => {
    const { slugs } = parseNormalized([
      '### 1. Kites',
      'Kites fly.',
      '1A. Tails shall flap. 1B. Sleds slide.',
    ]);
    expect(slugs).toEqual(['s-1', 's-1a', 's-1b']);
  });

  test('nests a Division between its Part and its Chapter', () => {
    const { getSection } = parseNormalized([
      ...[
        '## PART 1 Toys DIVISION 1 Kites',
        '## CHAPTER 1 Tails',
        '### 1. Length',
        'Tails are long.',
      ],
      ...['DIVISION 2 Sleds', '## CHAPTER 2 Runners', '### 2. Wax', 'Runners are waxed.'],
    ]);
    expect(getSection('s-2').division).toBe(
      'Part 1 · Toys\nDivision 2 · Sleds\nChapter 2 · Runners',
    );
  });

  test('reads a cross-heading that ends in a full stop', () => {
    const lines = [
      '### 1. Kites',
      'Kites are flown.',
      'Tails and Strings.',
      '### 2. Tails',
      'Text.',
    ];
    expect(parseNormalized(lines).getSection('s-2').division).toBe('Tails and Strings');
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

  test('separates a schedule whose title follows a colon', () => {
    const { getSection } = parseLines([
      ...ACT,
      'Schedule: Supplementary Provisions',
      ...PARAGRAPHS,
    ]);
    expect(getSection('sch-1').heading).toBe('Supplementary Provisions');
  });

  test('marks the title above a schedule paragraph as a subheading', () => {
    const { getSection } = parseLines([...ACT, 'SCHEDULE', PARAGRAPHS[0], 'Quorum', PARAGRAPHS[1]]);
    expect(getSection('sch-1').body).toContain('\n# Quorum\n2.');
  });

  test('keeps a title with its paragraph where a long schedule is split', () => {
    const lines = Array.from({ length: 500 }, (_, index) => [
      `${index + 1}. The Board shall meet often.`,
      'Meetings',
    ]);
    const { sections } = parseLines([...ACT, 'SCHEDULE', ...lines.flat(), '501. It shall vote.']);
    const schedules = sections.filter(({ kind }) => kind === 'schedule');
    expect(schedules.map(({ body }) => body.endsWith('Meetings'))).toEqual([false, false, false]);
  });

  test('reads rows without outer pipes as a table', () => {
    const rows = ['Kite | Fee', 'Box | 5', 'Sled | 6', 'Delta | 7'];
    const { getSection } = parseNormalized(['### 1. Fees', 'Text.', '## SCHEDULE', ...rows]);
    expect(getSection('sch-1').body).toBe(
      '| Kite | Fee |\n| Box | 5 |\n| Sled | 6 |\n| Delta | 7 |',
    );
  });

  test('reads a single line with a pipe as text', () => {
    expect(parseNormalized(['### 1. Fees', 'Kite | Fee']).getSection('s-1').body).toBe(
      'Kite | Fee',
    );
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
