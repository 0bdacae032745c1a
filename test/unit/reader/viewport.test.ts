import { calculateOpeningOffset, findTopRowIndex } from '@/lib/reader/viewport';

test.each([
  [1, 0],
  [60, 0],
  [90, 1],
  [113, 2],
])('at scroll offset %d the top row index is %d', (scrollOffset, expectedIndex) => {
  expect(findTopRowIndex([100, 12, 100], scrollOffset)).toBe(expectedIndex);
});

test('the opening offset brings a match late in a tall row into the viewport', () => {
  expect(calculateOpeningOffset(2000, 600, 0.9)).toBe(1600);
});
