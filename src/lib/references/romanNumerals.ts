const NUMERALS: [string, number][] = [
  ['XC', 90],
  ['L', 50],
  ['XL', 40],
  ['X', 10],
  ['IX', 9],
  ['V', 5],
  ['IV', 4],
  ['I', 1],
];

/** Matches the lower-case numerals from 1 to 99. */
export const ROMAN_NUMERAL_SOURCE = '(?=[ivxl]+\\b)(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})(?![a-z])';

/** `value` must be an integer from 1 to 99. */
export function formatRomanNumeral(value: number): string {
  const [symbol, symbolValue] = NUMERALS.find(([, numeralValue]) => numeralValue <= value) ?? [];
  return symbol && symbolValue ? symbol + formatRomanNumeral(value - symbolValue) : '';
}

export function parseRomanNumeral(numeral: string): number {
  const upperNumeral = numeral.toUpperCase();
  const [symbol, symbolValue] = NUMERALS.find(([prefix]) => upperNumeral.startsWith(prefix)) ?? [];
  return symbol && symbolValue ? symbolValue + parseRomanNumeral(numeral.slice(symbol.length)) : 0;
}
