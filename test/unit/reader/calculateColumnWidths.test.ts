import { calculateColumnWidths } from '@/lib/reader/calculateColumnWidths';

const ROWS = [['The pilot files a plan', '3 days', 'Before the first flight']];
const sumWidths = (widths) => widths.reduce((total, width) => total + width, 0);

test('narrows the columns to the available width when every word fits', () => {
  expect(sumWidths(calculateColumnWidths(ROWS, 1, 300))).toBeCloseTo(300);
});

test('keeps the preferred widths when a word would not fit', () => {
  expect(calculateColumnWidths(ROWS, 1, 150)).toEqual(calculateColumnWidths(ROWS, 1, 1000));
});
