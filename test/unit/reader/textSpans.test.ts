import fc from 'fast-check';

import { splitTextSpans } from '@/lib/reader/textSpans';

test('text spans reproduce the text for any overlapping ranges', () => {
  const ranges = fc.array(fc.record({ start: fc.nat(30), end: fc.nat(30) }));
  fc.assert(
    fc.property(fc.string(), ranges, ranges, (text, matches, linkRanges) => {
      const links = linkRanges.map((range) => ({ ...range, location: { documentId: 'act' } }));
      const spans = splitTextSpans(text, matches, links);
      expect(spans.map((span) => span.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
