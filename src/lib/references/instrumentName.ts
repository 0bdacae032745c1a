import { STATES, type Jurisdiction } from '@contracts/jurisdictions';

import { foldText } from '@/lib/search/foldText';
import { extractWords, singularizeWord } from '@/lib/search/words';

/** An instrument as a text names it. */
export type InstrumentName = {
  /** The distinctive words, singular and without duplicates. */
  words: string[];
  /** Set by a final "Act", "Rules" or "Law". */
  category: 'act' | 'rules' | 'law' | null;
  year: number | null;
  /** "C20". */
  chapter: string | null;
  /** True when the name cites a chapter or the Laws of the Federation. */
  isRevisedEdition: boolean;
  state: Jurisdiction | null;
};

export const CHAPTER_PATTERN = /\b(?:cap|chapter|chap|ch)\.? ?(?:([a-z])[ .-]{0,2})?(\d{1,3})\b/;
const BARE_CHAPTER_PATTERN = /^\W*([a-z])(\d{1,3})\W*$/;
const YEAR_PATTERN = /(?<!\d)(?:18|19|20)\d\d(?!\d)/g;
const REVISED_EDITION_PATTERN =
  /\b(?:lfn|laws? of (?:the )?federation(?: of nigeria)?)\W*(?:1990|2004|2010)?/;
const AMENDMENT_NOTE_PATTERN = /\b(?:as )?(?:amended|altered)\b(?: (?:in |to )?\d{4})?/g;
const ACT_NUMBER_PATTERN = /(?<=\b(?:act|decree)\W{1,3})no\.? ?\d+/;

const CATEGORIES = new Map<string, InstrumentName['category']>([
  ['act', 'act'],
  ['decree', 'act'],
  ['rule', 'rules'],
  ['law', 'law'],
]);
const FILLER_WORDS = new Set(
  'a an and does etc for in nigeria nigerian no of on proviso say see state the to under what'.split(
    ' ',
  ),
);
const EXPANSIONS = new Map([
  ['abuja', 'fct'],
  ['coa', 'court appeal'],
  ['cpr', 'civil procedure'],
  ['ct', 'court'],
  ['fhc', 'federal high court'],
  ['frn', 'federal republic'],
  ['hc', 'high court'],
  ['nic', 'national industrial court'],
  ['sc', 'supreme court'],
]);

/** Joins the letters of "C.F.R.N." and leaves "s.36" and "O.V r.2" as they are. */
export function joinDottedLetters(text: string): string {
  return text.replace(/\b(?![os]\.[ivxl]\b)[a-z](?:\.[a-z]\b)+/g, (letters) =>
    letters.replaceAll('.', ''),
  );
}

const STATE_PHRASES = STATES.map((state) => ({
  state,
  phrase: ` ${extractWords(state).map(singularizeWord).join(' ')} `,
}));

function findState(words: string[]): Jurisdiction | null {
  if (words.includes('fct')) return 'FCT';
  const text = ` ${words.join(' ')} `;
  return STATE_PHRASES.find(({ phrase }) => text.includes(phrase))?.state ?? null;
}

export function parseInstrumentName(text: string): InstrumentName {
  const foldedText = joinDottedLetters(foldText(text))
    .replace(AMENDMENT_NOTE_PATTERN, ' ')
    .replace(ACT_NUMBER_PATTERN, ' ')
    .replace('federal capital territory', 'fct');
  const withoutEdition = foldedText.replace(REVISED_EDITION_PATTERN, ' ');
  const [chapterText = '', chapterLetter, chapterNumber] =
    CHAPTER_PATTERN.exec(withoutEdition) ?? BARE_CHAPTER_PATTERN.exec(withoutEdition) ?? [];
  const withoutChapter = withoutEdition.replace(chapterText, ' ');
  const year = withoutChapter.match(YEAR_PATTERN)?.at(-1);

  const words = extractWords(withoutChapter.replace(YEAR_PATTERN, ' '))
    .flatMap((word) => (EXPANSIONS.get(word) ?? singularizeWord(word)).split(' '))
    .filter((word) => !FILLER_WORDS.has(word));
  const categoryWord = words.filter((word) => CATEGORIES.has(word)).at(-1) ?? '';
  // "Law" is a category in "Tenancy Law of Lagos State", but not in "Law Reform Commission".
  const wordAfterLaw = words[words.lastIndexOf('law') + 1];
  const isInnerLaw =
    categoryWord === 'law' &&
    wordAfterLaw !== undefined &&
    findState(words.slice(words.lastIndexOf('law'))) === null;

  return {
    words: [...new Set(words.filter((word) => !CATEGORIES.has(word)))],
    category: isInnerLaw ? null : (CATEGORIES.get(categoryWord) ?? null),
    year: year ? Number(year) : null,
    chapter: chapterNumber ? `${chapterLetter ?? ''}${chapterNumber}`.toUpperCase() : null,
    isRevisedEdition: withoutChapter.trim() !== foldedText.trim(),
    state: findState(words),
  };
}
