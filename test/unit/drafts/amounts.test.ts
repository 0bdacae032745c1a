import fc from 'fast-check';

import {
  formatMoneyFigures,
  formatMoneyWords,
  formatNumber,
  formatOrdinal,
  parseMoney,
} from '@/lib/drafts/amounts';

test.each([
  '1500000',
  '1,500,000.00',
  '₦1,500,000',
  'N1,500,000',
  'NGN 1 500 000',
  '#1500000',
  '1,500,000 Naira',
])('parses %s as 1,500,000 naira', (text) =>
  expect(parseMoney(text)).toEqual({ hundredths: 150_000_000 }),
);

test.each([
  '1.500',
  '1.500.000',
  '1,50',
  '15,00,000',
  '1500,50',
  '0,500',
  '1.5m',
  '-5',
  '$20',
  '1e6',
  '₦',
  '99999999999999',
])('rejects %s with a message', (text) =>
  expect(parseMoney(text)).toEqual({ errorMessage: expect.any(String) }),
);

test('parses every amount that it formats', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e15 - 1 }), (kobo) => {
      expect(parseMoney(formatMoneyFigures(kobo))).toEqual({ hundredths: kobo });
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 'Zero Naira'],
  [150_000_000, 'One Million, Five Hundred Thousand Naira'],
  [100_500, 'One Thousand and Five Naira'],
  [
    12_345_678,
    'One Hundred and Twenty-Three Thousand, Four Hundred and Fifty-Six Naira, Seventy-Eight Kobo',
  ],
  [200_000_001_900, 'Two Billion and Nineteen Naira'],
])('spells %i kobo', (kobo, expectedWords) => expect(formatMoneyWords(kobo)).toBe(expectedWords));

test('formats a number without trailing zeros', () => {
  expect([1000, 750, 725, 0].map(formatNumber)).toEqual(['10', '7.5', '7.25', '0']);
});

test('formats ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 21st 113th',
  );
});
