import { parseNumeral } from './numbering';
import { convertToTitleCase, isOperativeText, isUppercase } from './text';
import type { SourceLine } from './types';

const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth ' +
  'thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'
).split(' ');
const SCHEDULE_PATTERN = new RegExp(
  String.raw`^(?:the )?(?:(${ORDINALS.join('|')}|\d+(?:st|nd|rd|th)) ?)?(schedules?|appendix|annexure|forms$)(?: ([IVX]+|\d{1,2}|[A-H])\b(?!\w))?(?![a-z])[\s.:—–-]*(.*)$`,
  'i',
);
const DIVISION_PATTERN =
  /^(PART|Part|CHAPTER|Chapter|DIVISION) ?([IVXLl1]+[A-E]?|(?<= )Y[Il]*|\d+[A-Z]?|[A-H]|ONE|TWO|THREE|FOUR|FIVE|SIX|SEVEN|EIGHT|NINE|TEN)(?![\w’'])[\s.:—–-]*(.*)$/;
const ORDER_PATTERN = /^(?:ORDER|Order) ?([IVXLl]+|\d+)(?!\w)[\s.:—–-]*(.*)$/;
const CERTIFICATE_PATTERN =
  /^(?:[I1l]?[,.]? ?certify,? (?:in accordance|that this Bill)|EXPLANATORY (?:MEMORANDUM|NOTE)|SCHEDULE TO (?:THE )?.*\bBILL\b|[a-z ]{0,40}See Preface\b)/i;
const SUBSIDIARY_BANNER_PATTERN =
  /^(?:SUBSIDIARY LEGISLATION|(?:(?:List of|LIST OF|No|NO) )?S(?:ubsidiary [Ll]egislations?|UBSIDIARY LEGISLATION)$)/;
const SUBSIDIARY_TITLE_PATTERN =
  /\b(?:REGULATIONS?|RULES|ORDERS?|NOTICE|BYE-?LAWS|DIRECTIONS?|PROCLAMATION|GUIDELINES)(?: IN COUNCIL)?,?(?: \d{4})?\.?(?= ARRANGEMENT| ?\[| under | Rules of Court under |$)/;
const SUBSIDIARY_OPENING_PATTERN =
  /^(?:ARRANGEMENT OF|(?:Rules of Court )?under (?:sections?|the)|\[(?:L\. ?N|S\. ?[Il1])\b)|\[ ?Commencement/i;

export type DivisionType = 'Part' | 'Chapter' | 'Division';
type DivisionHeading = { type: DivisionType; numeral: string; title: string };
type ScheduleHeading = { slug: string; label: string; remainder: string };

export function readDivisionHeading({ text, headingLevel }: SourceLine): DivisionHeading | null {
  const [, keyword, numeral = '', title = ''] = DIVISION_PATTERN.exec(text) ?? [];
  if (keyword === undefined) return null;
  const isSentence = /^[a-z,(]|\(rules? \d/.test(title) || isOperativeText(title);
  if (headingLevel === 0 && isSentence) return null;
  const isRoman = /^[IVXYLl1]+$/.test(numeral) && !/^\d+$/.test(numeral);
  return {
    type: convertToTitleCase(keyword) as DivisionType,
    numeral: isRoman ? numeral.replace(/[l1]/g, 'I').replace('Y', 'V') : numeral,
    title,
  };
}

export function readOrderHeading({ text, headingLevel }: SourceLine) {
  const [, numeral, title = ''] = ORDER_PATTERN.exec(text) ?? [];
  if (numeral === undefined || (headingLevel === 0 && !text.startsWith('ORDER'))) return null;
  const number = parseNumeral(numeral.replaceAll('l', 'I'));
  return number === null || /^,|^rule\b/i.test(title) ? null : { number, title };
}

export function readScheduleHeading({ text, headingLevel }: SourceLine): ScheduleHeading | null {
  const [, ordinal, keyword, numeral, remainder = ''] = SCHEDULE_PATTERN.exec(text) ?? [];
  if (keyword === undefined) return null;
  if (/^(?:to|of) this /.test(remainder)) return null;
  const isProminent = headingLevel > 0 || keyword === keyword.toUpperCase();
  const isStandalone = /^(?:$|[[(] ?Sections?)/i.test(remainder) && !text.endsWith('.');
  const isTitled = /Schedule(?::| [—–-]) (?:Section|Supplementary) /.test(text.slice(0, 40));
  const isHeading = /^forms/i.test(keyword)
    ? headingLevel > 0
    : isProminent || isStandalone || isTitled;
  if (!isHeading) return null;

  const ordinalNumber =
    ordinal && (ORDINALS.indexOf(ordinal.toLowerCase()) + 1 || parseInt(ordinal));
  const number = ordinalNumber ?? (numeral && (parseNumeral(numeral) ?? numeral.toLowerCase()));
  const noun = keyword.charAt(0).toUpperCase() + keyword.slice(1).toLowerCase();
  const prefix = ordinal && ordinal.charAt(0).toUpperCase() + ordinal.slice(1).toLowerCase();
  return {
    slug: `${noun.startsWith('Schedule') ? 'sch' : noun.toLowerCase()}-${number ?? 1}`,
    label: [prefix, noun, numeral].filter(Boolean).join(' '),
    remainder,
  };
}

export function isCertificateStart(line: SourceLine): boolean {
  return CERTIFICATE_PATTERN.test(line.text);
}

/** True for the "Subsidiary Legislation" banner, unless it is the title of a Part. */
export function isSubsidiaryBanner(lines: SourceLine[], index: number): boolean {
  if (!SUBSIDIARY_BANNER_PATTERN.test(lines[index]?.text ?? '')) return false;
  const previousLine = lines[index - 1];
  return !previousLine || readDivisionHeading(previousLine)?.title !== '';
}

/** Returns the title when `lines[index]` opens a subsidiary instrument. */
export function readSubsidiaryTitle(lines: SourceLine[], index: number): string | null {
  const text = lines[index]?.text ?? '';
  const match = /^[A-Z(][A-Z -]/.test(text) ? SUBSIDIARY_TITLE_PATTERN.exec(text) : null;
  if (!match || /^(?:ARRANGEMENT|\d|\[|\|)/.test(text)) return null;
  const title = text.slice(0, match.index + match[0].length);
  if (match.index === 0 || !isUppercase(title) || title.length > 250) return null;
  const followingTexts = [
    text.slice(title.length).trim(),
    ...lines.slice(index + 1, index + 3).map((line) => line.text),
  ];
  return followingTexts.some((following) => SUBSIDIARY_OPENING_PATTERN.test(following))
    ? title
    : null;
}

/** True when `lines[index]` starts material that follows the numbered provisions. */
export function isBackMatterStart(lines: SourceLine[], index: number): boolean {
  const line = lines[index];
  if (line === undefined) return false;
  return (
    readScheduleHeading(line) !== null ||
    isCertificateStart(line) ||
    isSubsidiaryBanner(lines, index) ||
    readSubsidiaryTitle(lines, index) !== null
  );
}
