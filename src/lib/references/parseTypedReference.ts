import { cleanReferenceText, findProvisionLists, type ProvisionMention } from './findProvisions';
import {
  CHAPTER_PATTERN,
  joinDottedLetters,
  parseInstrumentName,
  type InstrumentName,
} from './instrumentName';
import { replaceNumberWords } from './numberWords';
import { ROMAN_NUMERAL_SOURCE } from './romanNumerals';

/** A search query read as a reference. */
export type TypedReference = {
  /** Empty when the query names only an instrument. */
  provisions: ProvisionMention[];
  name: InstrumentName;
  /** True for "ACJA 306", where no word says that the number is a provision. */
  isBareNumber: boolean;
  /** True for "Order II", which suggests rules that number their Orders in that way. */
  hasRomanOrder: boolean;
};

/** The "254 C" of "s 254 C(1)". Later letters are left alone, since they start "r 2" or "s 18". */
const SPACED_LETTER_PATTERN = /(?<=(?<!\d)\d{1,3})[ -]([a-k])(?= ?\(|[ ,]|$)/g;
/** The "c" of "s 36 (6) c". */
const SPACED_PARAGRAPH_PATTERN = /(?<=\d\)) ([a-n])(?=[ ,]|$)/g;
/** The "'99" of "CFRN '99". A number in quotation marks is left alone. */
const SHORT_YEAR_PATTERN = /(?<=[a-z] ?)'(\d\d)(?![\w'(])(?!.*')/;
/** The "(2)" of "Order 5(2)", which is its Rule 2. */
const BRACKETED_RULE_PATTERN = /(?<=\b(?:order|ord|o)\.? ?\d{1,2}) ?\((\d{1,2})\)/g;
/** The "read with" of "s 1 read with s 2", which would otherwise be parsed as an instrument's name. */
const CONNECTIVE_PATTERN =
  / (?:or|read (?:together )?with|subject to|as amended by)(?= (?:ss?|secs?|sections?|o|orders?|rules?|articles?)\.? ?\d)/g;
const ROMAN_ORDER_PATTERN = new RegExp(`\\b(?:order|ord|or|o)[. ]+${ROMAN_NUMERAL_SOURCE}`);
const FINAL_YEAR_PATTERN = /[a-z)],? (?:18|19|20)\d\d ?$/;
const BARE_NUMBER_PATTERN = /(?<![a-z\d(]|\d,|\bno\.? )\d{1,3}(?!\d| act\b)/;

function cleanQuery(query: string): string {
  return joinDottedLetters(replaceNumberWords(cleanReferenceText(query)))
    .replace(/["“”]/g, ' ')
    .replace(SHORT_YEAR_PATTERN, (_, digits) => ` ${Number(digits) < 50 ? 20 : 19}${digits}`)
    .replace(/\[/g, '(')
    .replace(/\]/g, ')')
    .replace(/ +/g, ' ')
    .replace(/\((\w{1,3})$/, '($1)')
    .replace(/(?<=(?<!\d)\d{1,3})\.(\d{1,2})\b/g, '($1)')
    .replace(/(?<=[a-z]{3})(?=\d)/g, ' ')
    .replace(CONNECTIVE_PATTERN, ' and')
    .replace(BRACKETED_RULE_PATTERN, ' rule $1')
    .replace(SPACED_PARAGRAPH_PATTERN, '($1)')
    .replace(SPACED_LETTER_PATTERN, '$1');
}

/** Splits "s 36 CFRN and s 84 Evidence Act" into one text for each instrument. */
export function splitTypedReferences(query: string): string[] {
  const text = cleanQuery(query);
  // The chapter is blanked, because "Cap S6" is not section 6.
  const lists = findProvisionLists(
    text.replace(CHAPTER_PATTERN, (chapter) => ' '.repeat(chapter.length)),
  );
  if (lists.length < 2) return [query];
  const hasName = (start?: number, end?: number) =>
    parseInstrumentName(text.slice(start, end)).words.length > 0;
  const isNameLast = hasName(lists.at(-1)?.end);
  if (!isNameLast && !hasName(0, lists[0]?.start)) return [query];

  const splitOffsets = lists.flatMap(({ end }, index) => {
    const nextStart = lists[index + 1]?.start;
    if (nextStart === undefined || !hasName(end, nextStart)) return [];
    return isNameLast ? nextStart : end;
  });
  return [0, ...splitOffsets].map((start, index) => text.slice(start, splitOffsets[index]));
}

/** Returns null when `query` names no provision, chapter or edition. */
export function parseTypedReference(query: string): TypedReference | null {
  const cleanedQuery = cleanQuery(query);
  // The chapter is set aside first, because "Cap S6" is not section 6.
  const chapterText = CHAPTER_PATTERN.exec(cleanedQuery)?.[0] ?? '';
  const text = cleanedQuery.replace(chapterText, ' ');

  const isBareNumber = findProvisionLists(text).length === 0;
  const markedText = isBareNumber ? text.replace(BARE_NUMBER_PATTERN, 'section $&') : text;
  const lists = findProvisionLists(markedText);
  if (lists.length === 0 && chapterText === '' && !FINAL_YEAR_PATTERN.test(text)) return null;

  const nameText = lists.reduceRight(
    (remainder, { start, end }) => `${remainder.slice(0, start)} ${remainder.slice(end)}`,
    markedText,
  );
  return {
    provisions: lists.flatMap((list) => list.mentions),
    name: parseInstrumentName(`${nameText} ${chapterText}`),
    isBareNumber,
    hasRomanOrder: ROMAN_ORDER_PATTERN.test(text),
  };
}
