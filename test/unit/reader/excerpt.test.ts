import { formatExcerpt, listPinpoints } from '@/lib/reader/excerpt';

const BODY = [
  '(1)\tKites may fly.',
  '(2)\tA flyer shall—',
  '\t(a)\thold the string;',
  '\t(b)\twatch the sky; and',
  '\t(c)\tgo home:',
  'Provided that it is dry.',
  '(3)\tThat is all.',
].join('\n');

test('an excerpt keeps the opening words and the proviso, and marks each omission', () => {
  expect(formatExcerpt(BODY, '(2)(b)')).toBe(
    '(2) A flyer shall—\n…\n    (b) watch the sky; and\n…\nProvided that it is dry.',
  );
});

test('a pinpoint that occurs twice is not offered for citation', () => {
  expect(listPinpoints('(a)\tOne.\n(b)\tTwo.\nAlso—\n(a)\tThree.')).toEqual(['(b)']);
});
