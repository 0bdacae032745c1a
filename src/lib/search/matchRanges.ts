import { parseQuery, type ParsedQuery } from './parseQuery';
import {
  APOSTROPHE_CHARACTERS,
  normalizeWord,
  singularizeWord,
  WORD_CHARACTERS,
  WORD_SOURCE,
} from './words';

/** UTF-16 offsets. `end` is exclusive. */
export type MatchRange = { start: number; end: number };
export type PhraseMatch = MatchRange & { phraseIndex: number };
export type PhraseMatcher = (text: string, maximumMatchCount?: number) => PhraseMatch[];

const NEXT_WORD_PATTERN = new RegExp(WORD_SOURCE, 'g');
const WORD_CONTINUATION_PATTERN = new RegExp(`[${WORD_CHARACTERS}][${APOSTROPHE_CHARACTERS}]?$`);
const START_LENGTH = 2;

/**
 * Matches wherever one of `phrases` could start: at its first characters, or at any word that has
 * a marked letter or an apostrophe among them. Only those words need normalising, which keeps the
 * scan inside the regular expression engine.
 */
function buildCandidatePattern(phrases: string[][]): RegExp {
  const starts = phrases.map(([word = '']) =>
    /^\d/.test(word)
      ? `n?${word[0]}`
      : word.slice(0, word.length > START_LENGTH ? START_LENGTH : 1),
  );
  const markedLetter = '[\\u00c0-\\u036f\\u1e00-\\u1eff\\ufb00-\\ufb06]';
  const markedStart = `\\b[a-z](?:${markedLetter}|[${APOSTROPHE_CHARACTERS}])|${markedLetter}`;
  return new RegExp(`\\b(?:${starts.join('|')})|${markedStart}`, 'gi');
}

/** Compiles `query` once, for use on many texts. Matches are ordered and never overlap. */
export function createPhraseMatcher({ phrases, isExact, isPrefix }: ParsedQuery): PhraseMatcher {
  if (phrases.length === 0) return () => [];
  const candidatePattern = buildCandidatePattern(phrases);

  const wordsByPrintedWord = new Map<string, string>();

  /** Reads the next word of `text`, in the form that the phrases hold. */
  function readNextWord(text: string): string {
    const printedWord = NEXT_WORD_PATTERN.exec(text)?.[0] ?? '';
    const cachedWord = wordsByPrintedWord.get(printedWord);
    if (cachedWord !== undefined) return cachedWord;
    const exactWord = normalizeWord(printedWord);
    const word = isExact ? exactWord : singularizeWord(exactWord);
    wordsByPrintedWord.set(printedWord, word);
    return word;
  }

  /** Returns the offset at which the phrase ends, or null if it does not occur at `start`. */
  function findPhraseEnd(text: string, start: number, phraseIndex: number): number | null {
    const phrase = phrases[phraseIndex] ?? [];
    NEXT_WORD_PATTERN.lastIndex = start;
    const isMatch = phrase.every((expectedWord, wordIndex) => {
      const word = readNextWord(text);
      const isLastWord = phraseIndex === phrases.length - 1 && wordIndex === phrase.length - 1;
      return isPrefix && isLastWord ? word.startsWith(expectedWord) : word === expectedWord;
    });
    return isMatch ? NEXT_WORD_PATTERN.lastIndex : null;
  }

  return (text, maximumMatchCount = Infinity) => {
    const matches: PhraseMatch[] = [];
    candidatePattern.lastIndex = 0;
    while (matches.length < maximumMatchCount) {
      const found = candidatePattern.exec(text);
      if (found === null) break;
      const start = found.index;
      if (WORD_CONTINUATION_PATTERN.test(text.slice(Math.max(0, start - 2), start))) continue;
      for (let phraseIndex = 0; phraseIndex < phrases.length; phraseIndex++) {
        const end = findPhraseEnd(text, start, phraseIndex);
        if (end === null) continue;
        matches.push({ start, end, phraseIndex });
        candidatePattern.lastIndex = end;
        break;
      }
    }
    return matches;
  };
}

/**
 * Returns the ranges of `text` that Search matches for `query`, in order and without overlap.
 * Words match whole. End `query` with `*` to match its last word as a prefix.
 */
export function findMatchRanges(text: string, query: string, isExactPhrase: boolean): MatchRange[] {
  const matchPhrases = createPhraseMatcher(parseQuery(query, isExactPhrase));
  return matchPhrases(text).map(({ start, end }) => ({ start, end }));
}
