export type ParsedAmount = { hundredths: number } | { errorMessage: string };

const MAXIMUM_DIGIT_COUNT = 13;
const CURRENCY_PATTERN = /^(?:₦|NGN|=N=|N|#) ?| ?(?:naira(?: only)?|NGN)$/gi;
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:(?:, ?| )\d{3})+)(?:\.(\d{1,2}))?$/;

function parseDecimal(text: string, errorMessage: string): ParsedAmount {
  const [, integerText, fractionText = ''] = AMOUNT_PATTERN.exec(text) ?? [];
  if (integerText === undefined) return { errorMessage };
  const digits = integerText.replace(/\D/g, '');
  if (digits.length > MAXIMUM_DIGIT_COUNT) return { errorMessage: 'That figure is too large.' };
  return { hundredths: Number(digits + fractionText.padEnd(2, '0')) };
}

/** Returns an `errorMessage` for ambiguous `text`, such as "1.500" or "1,50". */
export function parseMoney(text: string): ParsedAmount {
  return parseDecimal(
    text.replace(CURRENCY_PATTERN, ''),
    'That amount is unclear. Write it in full, like 1,500,000 or 1,500,000.50.',
  );
}

export function parseNumber(text: string): ParsedAmount {
  return parseDecimal(text, 'Enter a number in figures only, like 12 or 7.5.');
}

function splitHundredths(hundredths: number) {
  return { integer: Math.floor(hundredths / 100), fraction: hundredths % 100 };
}

function formatDecimal(hundredths: number): string {
  const { integer, fraction } = splitHundredths(hundredths);
  const groupedDigits = String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${groupedDigits}.${String(fraction).padStart(2, '0')}`;
}

export function formatNumber(hundredths: number): string {
  return formatDecimal(hundredths).replace(/\.00$|0$/, '');
}

export function formatMoneyFigures(kobo: number): string {
  return `₦${formatDecimal(kobo)}`;
}

const UNIT_WORDS = `Zero One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Thirteen
  Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen`.split(/\s+/);
const TENS_WORDS = 'Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const SCALES = [
  [1e12, 'Trillion'],
  [1e9, 'Billion'],
  [1e6, 'Million'],
  [1e3, 'Thousand'],
  [100, 'Hundred'],
] as const;

function spellInteger(value: number): string {
  const scale = SCALES.find(([size]) => value >= size);
  if (scale) {
    const [size, name] = scale;
    const leadingWords = `${spellInteger(Math.floor(value / size))} ${name}`;
    const remainder = value % size;
    if (remainder === 0) return leadingWords;
    return `${leadingWords}${remainder < 100 ? ' and' : ','} ${spellInteger(remainder)}`;
  }
  if (value < 20) return `${UNIT_WORDS[value]}`;
  const tensWord = `${TENS_WORDS[Math.floor(value / 10) - 2]}`;
  return value % 10 === 0 ? tensWord : `${tensWord}-${UNIT_WORDS[value % 10]}`;
}

export function formatMoneyWords(kobo: number): string {
  const { integer, fraction } = splitHundredths(kobo);
  const nairaWords = `${spellInteger(integer)} Naira`;
  return fraction === 0 ? nairaWords : `${nairaWords}, ${spellInteger(fraction)} Kobo`;
}

export function formatMoney(kobo: number): string {
  return `${formatMoneyFigures(kobo)} (${formatMoneyWords(kobo)})`;
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(!isTeen && ['th', 'st', 'nd', 'rd'][value % 10]) || 'th'}`;
}
