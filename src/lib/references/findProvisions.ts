import { parseRomanNumeral, ROMAN_NUMERAL_SOURCE } from './romanNumerals';

export type ProvisionUnit = 'section' | 'rule' | 'article';

/** A provision as a text names it, without its instrument. */
export type Provision = {
  unit: ProvisionUnit;
  /** In arabic numerals. Null outside rules that are divided into Orders. */
  order: string | null;
  /** "36" or "254C". Null when a whole Order is named. */
  number: string | null;
  /** "(6)(c)", or empty. */
  pinpoint: string;
};

export type ProvisionMention = Provision & {
  start: number;
  end: number;
  /** True for the 98 in "sections 97-98". */
  isRangeEnd: boolean;
};

/** "sections 97, 98 and 99". `end` is where the name of the instrument may follow. */
export type ProvisionList = { start: number; end: number; mentions: ProvisionMention[] };

const GAP = '[ .:/-]{0,3}(?:no\\.? ?)?';
const SECTION_WORD = '(?:sections?|sects?|secs?|s\\.? ?s|s|§§?)';
const RULE_WORD = '(?:rules?|rl|rr|r)';
const ORDER_WORD = '(?:orders?|ord|or(?=\\.| ?\\d+ ?r)|o)';
const ARTICLE_WORD = '(?:articles?|arts?)';
const SUBDIVISION_WORD =
  '(?:sub[ -]?(?:sections?|secs?|rules?|paragraphs?|paras?|s)?|paragraphs?|paras?)';

const ARABIC_NUMBER = '\\d{1,3}(?!\\d|,\\d{3}\\b(?! ?(?:,|and|or|&|of)))';
const NUMBER = `${ARABIC_NUMBER}(?:[a-z](?![a-z\\d]))?`;
const ORDER_NUMBER = `(?:${ARABIC_NUMBER}(?:[a-k](?![a-z]))?|\\b${ROMAN_NUMERAL_SOURCE}\\b)`;
const RULE_NUMBER = `(?:${NUMBER}|\\b${ROMAN_NUMERAL_SOURCE}\\b)`;

const MARKER_VALUE = '(?:\\d{1,2}[a-z]?|[ivx]{1,5}|[a-z]{1,2})';
const MARKER = `(?: ?\\( ?${MARKER_VALUE} ?\\))`;
const BARE_MARKER = '(?:\\d{1,2}|[a-z])\\b';
const NAMED_MARKER = `(?:${SUBDIVISION_WORD}\\.?(?:${MARKER}+| ?\\d{1,2}[a-z]?\\b| ${BARE_MARKER}))`;
const PINPOINT = `(?:${MARKER}|,? ${NAMED_MARKER}|(?<=\\))[a-z]\\b(?!\\.))*`;
/** "paragraph (c) of subsection (6) of", before the number. */
const LEADING_PINPOINT = `(?:${NAMED_MARKER} (?:of|to) ){0,3}`;
/** The "and (2)" of "section 36(1) and (2)". */
const FURTHER_MARKERS = `(?:(?: ?[,&-]| and| or| to){1,2}${MARKER}+)*`;

/** Rejects the "s" of "Magistrate's 5" and the "section" of "sub-section 5". */
const WORD_START = "(?<![a-z\\d']|sub[ -])";

const HEAD_PATTERN = new RegExp(
  `${WORD_START}(${LEADING_PINPOINT})(?:` +
    `${ORDER_WORD}${GAP}(${ORDER_NUMBER})(?:[ ,.;:/]{0,3}${RULE_WORD}${GAP}(${RULE_NUMBER}))?` +
    `|${RULE_WORD}${GAP}(${NUMBER})` +
    `|${SECTION_WORD}${GAP}(${NUMBER})` +
    `|${ARTICLE_WORD}${GAP}(${NUMBER})` +
    `)(${PINPOINT})`,
  'g',
);
const CONTINUATION_PATTERN = new RegExp(
  `(${FURTHER_MARKERS}( ?- ?| to |,? (?:and|or) | ?[,&] ?))(${NUMBER})(${PINPOINT})` +
    '(?! ?(?:days?|weeks?|months?|years?|per|%|act\\b))',
  'y',
);
const LIST_END_PATTERN = new RegExp(
  `${FURTHER_MARKERS}(?:(?:,| of| in)? ${ORDER_WORD}${GAP}(${ORDER_NUMBER}))?`,
  'y',
);
const FURTHER_MARKERS_PATTERN = new RegExp(FURTHER_MARKERS, 'y');
const SUBDIVISION_WORD_PATTERN = new RegExp(`\\b${SUBDIVISION_WORD}(?![a-z])`, 'g');

/** Lower-cases `text` and unifies its dashes, spaces and apostrophes. Offsets are preserved. */
export function cleanReferenceText(text: string): string {
  return text
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase())
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/\s/g, ' ');
}

/** Returns "36" for "036", "254C" for "254c" and "4" for "iv". */
export function normalizeNumber(number: string): string {
  return /^\d/.test(number)
    ? number.replace(/^0+(?=\d)/, '').toUpperCase()
    : String(parseRomanNumeral(number));
}

function normalizePinpoint(text: string): string {
  const values = text.replace(SUBDIVISION_WORD_PATTERN, ' ').match(/[a-z\d]+/g) ?? [];
  return values.map((value) => `(${value})`).join('');
}

function parseHead(match: RegExpExecArray): ProvisionMention {
  const [text, leadingPinpoint = '', order, orderRule, rule, section, article, pinpoint = ''] =
    match;
  const number = orderRule ?? rule ?? section ?? article;
  const outermostFirst = leadingPinpoint
    .split(/ (?:of|to) /)
    .reverse()
    .join(' ');
  return {
    unit: section ? 'section' : article ? 'article' : 'rule',
    order: order ? normalizeNumber(order) : null,
    number: number ? normalizeNumber(number) : null,
    pinpoint: normalizePinpoint(`${pinpoint} ${outermostFirst}`),
    start: match.index,
    end: match.index + text.length,
    isRangeEnd: false,
  };
}

function matchAtOffset(pattern: RegExp, text: string, offset: number) {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

function parseList(text: string, head: ProvisionMention): ProvisionList {
  const mentions = [head];
  let end = head.end;
  while (head.number !== null) {
    const match = matchAtOffset(CONTINUATION_PATTERN, text, end);
    if (match === null) break;
    const [matchedText, lead = '', separator = '', number = '', pinpoint = ''] = match;
    mentions.push({
      ...head,
      number: normalizeNumber(number),
      pinpoint: normalizePinpoint(pinpoint),
      start: end + lead.length,
      end: end + matchedText.length,
      isRangeEnd: /-|to/.test(separator),
    });
    end += matchedText.length;
  }

  // "rule 2 of Order 5" names its Order last.
  const canTakeOrder = head.unit === 'rule' && head.order === null;
  const [suffix = '', order] =
    matchAtOffset(canTakeOrder ? LIST_END_PATTERN : FURTHER_MARKERS_PATTERN, text, end) ?? [];
  return {
    start: head.start,
    end: end + suffix.length,
    mentions: order
      ? mentions.map((mention) => ({ ...mention, order: normalizeNumber(order) }))
      : mentions,
  };
}

/** Finds the provisions named in `cleanedText`, the result of `cleanReferenceText`. */
export function findProvisionLists(cleanedText: string): ProvisionList[] {
  const lists: ProvisionList[] = [];
  let match = matchAtOffset(HEAD_PATTERN, cleanedText, 0);
  while (match !== null) {
    const list = parseList(cleanedText, parseHead(match));
    lists.push(list);
    match = matchAtOffset(HEAD_PATTERN, cleanedText, list.end);
  }
  return lists;
}

/** "Section 36(6)(c)", "Order 5 Rule 2" or "Order 5". */
export function formatProvision({ unit, order, number, pinpoint }: Provision): string {
  const unitName = { section: 'Section', rule: 'Rule', article: 'Article' }[unit];
  return [order && `Order ${order}`, number && `${unitName} ${number}${pinpoint}`]
    .filter(Boolean)
    .join(' ');
}
