import { parseRomanNumeral, ROMAN_NUMERAL_SOURCE } from '@/lib/references/romanNumerals';

const ROMAN_PATTERN = new RegExp(`^${ROMAN_NUMERAL_SOURCE}$`, 'i');
const LABELED_NUMBER_PATTERN = /^(?:Section|Rule|Article) (\d{1,3}[A-Z]{0,2})\b[\s.:—–-]*(.*)$/i;
const DOTTED_NUMBER_PATTERN =
  /^(\d{1,3}(?: ?[A-Z]{1,2}|[a-z])?) ?\.(?!\d|\.\.)[\s.]*(?:[—–-]+ ?)?(.*)$/;
const UNDOTTED_NUMBER_PATTERN = /^(\d{1,3}[A-Z]?)[,:]? ?[—–-]* ?(\( ?[1lI] ?\).*|(?<= )[A-Z].*)$/;
const MISREAD_NUMBER_PATTERN =
  /^([\dIl] ?[\dIlO]?(?: ?[\dIlO])?(?: ?[A-H])?) ?\. ?[—–-]* ?([A-Z(].*)$/;

type NumberedText = {
  number: string;
  text: string;
  /** False when the full stop is absent or a digit was printed as a letter. */
  isWellFormed: boolean;
};

/** Returns null when `numeral` is neither an arabic nor a roman numeral. */
export function parseNumeral(numeral: string): number | null {
  if (/^\d+$/.test(numeral)) return Number(numeral);
  return ROMAN_PATTERN.test(numeral) ? parseRomanNumeral(numeral) : null;
}

/** Orders provision numbers: 254 < 254A < 254B < 255. */
export function calculateSortValue(number: string): number {
  const [, digits = '0', letters = ''] = /^(\d+)([A-Z]*)/.exec(number) ?? [];
  const [first = 0, second = 0] = [...letters].map((letter) => letter.charCodeAt(0) - 64);
  return Number(digits) + first / 30 + second / 900;
}

/** Reads the number that starts a line. "Section 5" counts only in a marked heading. */
export function readLeadingNumber(text: string, isMarkedHeading: boolean): NumberedText | null {
  const wellFormedMatch =
    (isMarkedHeading ? LABELED_NUMBER_PATTERN.exec(text) : null) ??
    DOTTED_NUMBER_PATTERN.exec(text);
  if (wellFormedMatch) {
    const number = (wellFormedMatch[1] ?? '').replace(' ', '').toUpperCase();
    if (!/^(?:\d[IO]|\d+l)$/.test(wellFormedMatch[1] ?? '') || isMarkedHeading) {
      return { number, text: wellFormedMatch[2] ?? '', isWellFormed: true };
    }
  }
  const match = MISREAD_NUMBER_PATTERN.exec(text) ?? UNDOTTED_NUMBER_PATTERN.exec(text);
  if (!match) return null;
  const number = (match[1] ?? '').replaceAll(' ', '').replace(/[Il]/g, '1').replaceAll('O', '0');
  return { number, text: match[2] ?? '', isWellFormed: false };
}

/** Lists the whole numbers strictly between two provision numbers. */
export function listNumbersBetween(firstNumber: string, lastNumber: string): string[] {
  const firstValue = parseInt(firstNumber);
  const length = Math.max(0, parseInt(lastNumber) - firstValue - 1);
  return Array.from({ length }, (_, index) => String(firstValue + index + 1));
}
