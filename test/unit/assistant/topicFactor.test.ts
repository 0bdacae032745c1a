import { calculateTopicFactor } from '@/lib/assistant/topicFactor';

function calculateFactor({ text = '', wordCount = 3, fields = [] }) {
  const concepts = Array.from({ length: wordCount }, () => ({
    weight: 1 / wordCount,
    isTopical: true,
    isFraming: false,
    alternatives: [{}],
  }));
  return calculateTopicFactor(
    text,
    concepts,
    fields.map((field) => ({ field, start: 0, end: 1 })),
  );
}

test.each([
  ['one word than for three', { wordCount: 1 }, { wordCount: 3 }],
  ['"can you" than for "can I"', { text: 'can you fly' }, { text: 'can I fly' }],
  ['an ambiguous word than for a legal one', { fields: ['ambiguous'] }, { fields: ['law'] }],
  ['a pun than for no legal word', { fields: ['ambiguous', 'other'] }, { fields: [] }],
])('is lower for %s', (_, lowerInput, higherInput) => {
  expect(calculateFactor(lowerInput)).toBeLessThan(calculateFactor(higherInput));
});

test('is at most 1 for a long legal question', () => {
  expect(calculateFactor({ text: 'must I', wordCount: 16, fields: ['law'] })).toBe(1);
});
