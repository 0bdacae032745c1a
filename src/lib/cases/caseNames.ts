import { joinDottedLetters } from '@/lib/references/instrumentName';
import { foldText } from '@/lib/search/foldText';
import { extractWords, singularizeWord } from '@/lib/search/words';

export type CaseName = {
  /** The distinctive words of the side, in order. */
  firstParty: string[];
  secondParty: string[];
  /** "(No. 2)" marks one of several decisions between the same parties. */
  decisionNumber: string | null;
};

const DECISION_NUMBER_PATTERN = /\bno\.? ?(\d)\b/i;

/** The "v" of "Order V" and "Part V" is a numeral. */
export const VERSUS_PATTERN =
  /(?<!\b(?:o|or|ord|order|part|pt|ch|cap|chap|chapter|schedule|rule|art|article|section|form)\.?)\s(?:v|vs|vrs|versus)(?:\.\s*|\s+)/i;

const FILLER_WORDS = new Set(
  `the of and for or anor ano another other ltd limited plc co coy company inc nig nigeria nigerian
   mr mrs miss madam dr chief alhaji alh hon prof sir`.split(/\s+/),
);
const EXPANSIONS = new Map([
  ['ag', 'attorney general'],
  ['agf', 'attorney general federation'],
  ['att', 'attorney'],
  ['atty', 'attorney'],
  ['gen', 'general'],
  ['fed', 'federation'],
  ['frn', 'federal republic'],
  ['cop', 'commissioner police'],
  ['igp', 'inspector general police'],
  ['dpp', 'director public prosecution'],
  ['gov', 'governor'],
  ['govt', 'government'],
  ['intl', 'international'],
  ['int', 'international'],
  ['corp', 'corporation'],
  ['bros', 'brother'],
]);
const CROWN_NAMES = new Set(['r', 'reg', 'regina', 'reginam', 'rex']);
/** Prosecutors. "The State" is a whole name, never a part of "Oyo State". */
const PROSECUTOR_NAMES = new Set(['state', 'queen', 'king', 'federal republic']);
const MINIMUM_INITIALS_LENGTH = 3;
const MAXIMUM_ADDED_INITIAL_COUNT = 2;

export function parsePartyName(text: string): string[] {
  const foldedText = joinDottedLetters(foldText(text).replace(/\b([a-z])\. (?=[a-z]\.)/g, '$1.'))
    .replace(/\ba[.\s/-]{1,3}g\b/g, 'ag')
    .replace(/\b\d* ?(?:ors|others)\b/g, ' ');
  const words = extractWords(foldedText)
    .filter((word) => !FILLER_WORDS.has(word))
    .flatMap((word) => (EXPANSIONS.get(word) ?? singularizeWord(word)).split(' '));
  return CROWN_NAMES.has(words.join(' ')) ? ['queen'] : words;
}

/** Returns null unless `text` has the form "A v B". */
export function parseCaseName(text: string): CaseName | null {
  const versus = VERSUS_PATTERN.exec(text);
  if (versus === null) return null;
  const firstParty = parsePartyName(text.slice(0, versus.index));
  const secondParty = parsePartyName(
    text.slice(versus.index + versus[0].length).replace(DECISION_NUMBER_PATTERN, ''),
  );
  const decisionNumber = DECISION_NUMBER_PATTERN.exec(text)?.[1] ?? null;
  return firstParty.length > 0 && secondParty.length > 0
    ? { firstParty, secondParty, decisionNumber }
    : null;
}

export function isProsecutor(party: string[]): boolean {
  return PROSECUTOR_NAMES.has(party.join(' '));
}

/** Initials may hold an N for "Nigeria", which is a filler word: UBN, CBN, NNPC. */
export function isInitialsOf(word: string, party: string[]): boolean {
  if (word.length < MINIMUM_INITIALS_LENGTH || party.length < 2) return false;
  if (word.length < party.length || word.length > party.length + MAXIMUM_ADDED_INITIAL_COUNT)
    return false;
  const initials = party.map(([letter]) => letter).join('');
  return [initials, `${initials}n`, `n${initials}`, `${initials}c`, `${initials}cn`].includes(word);
}

function isShortFormOf(shortForm: string[], party: string[]): boolean {
  return shortForm.every((word) => party.includes(word) || isInitialsOf(word, party));
}

/** One form may omit words of the other, such as first names. No word may differ in spelling. */
function isSameParty(first: string[], second: string[]): boolean {
  if (!isShortFormOf(first, second) && !isShortFormOf(second, first)) return false;
  return !(isProsecutor(first) || isProsecutor(second)) || first.join(' ') === second.join(' ');
}

export function isSameCaseName(first: CaseName, second: CaseName): boolean {
  const isOtherDecision =
    first.decisionNumber !== null &&
    second.decisionNumber !== null &&
    first.decisionNumber !== second.decisionNumber;
  return (
    !isOtherDecision &&
    isSameParty(first.firstParty, second.firstParty) &&
    isSameParty(first.secondParty, second.secondParty)
  );
}
