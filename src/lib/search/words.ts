import { foldText } from './foldText';

/** A regular expression class body: digits, Latin letters, combining marks and ligatures. */
export const WORD_CHARACTERS =
  '0-9A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0300-\\u036f\\u1e00-\\u1eff\\ufb00-\\ufb06';
export const APOSTROPHE_CHARACTERS = "'`´‘’ʻʼʾʿ";

/** One word. It continues across an inner apostrophe (Shari'a) and a thousands separator. */
export const WORD_SOURCE = `[${WORD_CHARACTERS}]+(?:(?:[${APOSTROPHE_CHARACTERS}]|(?<=\\d),(?=\\d{3}(?!\\d)))[${WORD_CHARACTERS}]+)*`;

const WORD_PATTERN = new RegExp(WORD_SOURCE, 'g');
const ASCII_WORD_PATTERN = /^[0-9A-Za-z]+$/;
const NAIRA_PREFIX_PATTERN = /^n(?=\d+$)/;

const STANDARD_SPELLINGS = new Map([
  ['judgement', 'judgment'],
  ['judgements', 'judgments'],
  ['acknowledgement', 'acknowledgment'],
  ['acknowledgements', 'acknowledgments'],
  ['shariah', 'sharia'],
  ['offense', 'offence'],
  ['offenses', 'offences'],
  ['defense', 'defence'],
  ['defenses', 'defences'],
  ['labor', 'labour'],
  ['vs', 'v'],
  ['connexion', 'connection'],
]);

const IRREGULAR_SINGULARS = new Map([
  ['children', 'child'],
  ['childrens', 'child'],
  ['women', 'woman'],
  ['womens', 'woman'],
  ['wives', 'wife'],
  ['thieves', 'thief'],
  ['summonses', 'summons'],
  ['memoranda', 'memorandum'],
]);

/** Words that end in "s" and differ in meaning from the same word without it. */
const INVARIANT_WORDS = new Set(
  `arms customs damages does goods lagos means news premises series species summons`.split(' '),
);

/** Returns the form of one printed word that exact-phrase search compares. */
export function normalizeWord(printedWord: string): string {
  const foldedWord = ASCII_WORD_PATTERN.test(printedWord)
    ? printedWord.toLowerCase()
    : foldText(printedWord).replaceAll(',', '');
  return STANDARD_SPELLINGS.get(foldedWord) ?? foldedWord.replace(NAIRA_PREFIX_PATTERN, '');
}

export function extractWords(text: string): string[] {
  return (text.match(WORD_PATTERN) ?? []).map(normalizeWord).filter((word) => word !== '');
}

/** Removes a plural ending and nothing else, so "probate" and "probation" stay distinct. */
export function singularizeWord(word: string): string {
  const irregularSingular = IRREGULAR_SINGULARS.get(word);
  if (irregularSingular !== undefined) return irregularSingular;
  if (word.length < 4 || !word.endsWith('s') || INVARIANT_WORDS.has(word)) return word;
  if (/(ss|us|is)$/.test(word)) return word;
  if (word.length > 4 && word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  if (/(ss|x|ch|sh)es$/.test(word)) return word.slice(0, -2);
  return word.slice(0, -1);
}

const FUNCTION_WORDS = new Set(
  `a an and any are as at be by for from has have if in is it made may no not of on or shall such
  that the this to under was where which who with`.split(/\s+/),
);

export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word);
}
