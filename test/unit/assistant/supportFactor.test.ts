import { createTextMatcher } from '@/lib/assistant/matchText';
import { calculateSupportFactor } from '@/lib/assistant/supportFactor';

const matchText = createTextMatcher(
  ['kite', 'string'].map((term) => ({ alternatives: [{ term, strength: 1 }] })),
);

function createCandidate({ id = 'act-1', type = 'act', heading = 'Kite string', keywords = [] }) {
  return { document: { id, type }, section: { heading }, keywords };
}

const calculateFactor = (candidates, question = {}) =>
  calculateSupportFactor(question, matchText, candidates.map(createCandidate));

test('is 1 for one document with a wholly matched heading', () => {
  expect(calculateFactor([{}, {}])).toBe(1);
});

test('is lower for a partly matched heading', () => {
  expect(calculateFactor([{ heading: 'Kite festivals' }], { hasLegalWord: true })).toBeLessThan(1);
});

test('accepts a wholly matched guide keyword instead of the heading', () => {
  expect(calculateFactor([{ heading: 'Festivals', keywords: ['kites'] }])).toBe(1);
});

test.each(['hasLegalWord', 'hasThesaurusPhrase'])('%s raises a partial match', (property) => {
  const candidates = [{ heading: 'Kite festivals' }];

  expect(calculateFactor(candidates, { [property]: true })).toBeGreaterThan(
    calculateFactor(candidates),
  );
});

test('is lower when the best candidates come from several documents', () => {
  expect(calculateFactor([{}, { id: 'act-2' }])).toBeLessThan(1);
});

test('counts several cases as one document', () => {
  expect(calculateFactor(['case-1', 'case-2'].map((id) => ({ id, type: 'case' })))).toBe(1);
});

test('ignores the documents of candidates after the tenth', () => {
  expect(calculateFactor([...Array(10).fill({}), { id: 'act-2' }])).toBe(1);
});
