import fc from 'fast-check';

import { convertBodyToPlainText, parseSectionBody } from '@/lib/reader/sectionBody';

test('builds each pinpoint from the enclosing markers', () => {
  const blocks = parseSectionBody(
    '(1)\tA kite—\n\t(a)\tflies;\n\t\t(i)\thigh;\n\t(b)\tlands.\n(2)\tEnd.',
  );

  expect(blocks.map((block) => block.pinpoint)).toEqual([
    '(1)',
    '(1)(a)',
    '(1)(a)(i)',
    '(1)(b)',
    '(2)',
  ]);
});

test('joins consecutive table rows into one table', () => {
  expect(parseSectionBody('| Kite | Fee |\n| Box | ₦5 |')).toEqual([
    {
      type: 'table',
      rows: [
        ['Kite', 'Fee'],
        ['Box', '₦5'],
      ],
    },
  ]);
});

test('keeps the depth, marker and text of any paragraph', () => {
  const paragraphs = fc.array(
    fc.record({
      depth: fc.nat(4),
      marker: fc.constantFrom(null, '(1)', '(aa)', '3.'),
      text: fc.lorem(),
    }),
  );
  fc.assert(
    fc.property(paragraphs, (expected) => {
      const lines = expected.map(
        ({ depth, marker, text }) => '\t'.repeat(depth) + (marker ? `${marker}\t` : '') + text,
      );
      expect(parseSectionBody(lines.join('\n'))).toMatchObject(expected);
    }),
    { seed: 1 },
  );
});

test('removes layout characters from plain text', () => {
  expect(convertBodyToPlainText('# Fees\n\t(a)\tone')).toBe('Fees\n(a) one');
});
