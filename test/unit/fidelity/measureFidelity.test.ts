import { formatFidelityReport } from '../../../pipeline/fidelity/formatFidelityReport';
import { measureFidelity } from '../../../pipeline/fidelity/measureFidelity';

const ARRANGEMENT =
  '## Arrangement of Sections\n1. Licences.\n2. Height limits.\nAn Act to regulate kites.\n';
const SECTION_1 = '### 1. Licences\nA kite shall be licensed.\n';
const SECTION_2 = '### 2. Height limits\nNo kite shall fly above a cloud.\n';

function measureCopies(texts, overrides = {}) {
  const copies = texts.map((text, index) => ({
    path: `copy-${index}.md`,
    layout: 'web_markdown',
    text,
    ...overrides,
  }));
  return measureFidelity([{ instrumentId: 'kites', kind: 'act', copies }]);
}

test('finds nothing in a complete copy', () => {
  expect(formatFidelityReport(measureCopies([ARRANGEMENT + SECTION_1 + SECTION_2]))).toBe(
    'sectionRecall: 1.0000 (2 of 2 arrangement entries)',
  );
});

test.each([
  ['missing', SECTION_1],
  ['empty', `${SECTION_1}### 2. Height limits\n`],
  ['headed like another entry', `${SECTION_1}### 2. Licences\nA licence shall expire.\n`],
])('does not recall a provision that is %s', (_, body) => {
  expect(measureCopies([ARRANGEMENT + body]).sectionRecall).toBe(0.5);
});

test('uses expectedProvisionCount for a copy without an arrangement', () => {
  const report = measureCopies([SECTION_1], { layout: 'normalized', expectedProvisionCount: 4 });
  expect(report.sectionRecall).toBe(0.25);
});

test('gives no recall when no instrument has an arrangement', () => {
  expect(measureCopies([SECTION_1]).sectionRecall).toBeNull();
});

test('lists a duplicated number', () => {
  const report = measureCopies([SECTION_1 + SECTION_1], { layout: 'normalized' });
  expect(report.instruments[0].duplicatedNumbers).toEqual(['1']);
});

test('lists provisions that another copy adds or words differently', () => {
  const otherText = `### 1. Licences\nEvery balloon owner shall register annually.\n${SECTION_2}`;
  expect(measureCopies([SECTION_1, otherText]).instruments[0].disagreements).toEqual([
    { path: 'copy-1.md', absentNumbers: ['2'], differingNumbers: ['1'] },
  ]);
});

test('counts source words that reached no section', () => {
  const text = `${SECTION_1}## Subsidiary Legislation\nNo Subsidiary Legislation\n`;
  expect(measureCopies([text]).instruments[0].lostWordCount).toBe(5);
});

test('names the missing provisions in the formatted report', () => {
  expect(formatFidelityReport(measureCopies([ARRANGEMENT + SECTION_1]))).toContain('missing: 2');
});
