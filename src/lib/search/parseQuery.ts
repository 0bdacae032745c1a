import { buildIndexToken, buildKeywordKey, TOKEN_SEPARATOR } from './indexLayout';
import { extractWords, isFunctionWord, singularizeWord } from './words';

export const MINIMUM_QUERY_LENGTH = 2;
export const MAXIMUM_QUERY_LENGTH = 300;

export type ParsedQuery = {
  /** Every phrase must occur. An unquoted word is a phrase of one word. */
  phrases: string[][];
  /** When false, the words are singular and also match their plurals. */
  isExact: boolean;
  /** Whether the last word also matches the longer words that start with it. */
  isPrefix: boolean;
};

const QUOTED_PHRASE_PATTERN = /["“”„«»]([^"“”„«»]*)["“”„«»]/;
/** The library names a case by its first parties only. */
const OTHER_PARTIES_PATTERN = /(?:&|\band) ?(?:\d+ )?(?:ors|anor)\b/gi;
const PREFIX_MARKER_PATTERN = /[^\s*]\*\s*$/;

/** Quotation marks make a phrase, a final `*` makes a prefix, and other punctuation is ignored. */
export function parseQuery(query: string, isExactPhrase: boolean): ParsedQuery {
  // With one capture group, `split` puts the quoted segments at the odd indexes.
  const segments = isExactPhrase ? ['', query] : query.split(QUOTED_PHRASE_PATTERN);
  const isExact = segments.length > 1;
  const phrases = segments
    .flatMap((segment, index) => {
      if (index % 2 === 1) return [extractWords(segment)];
      const words = extractWords(segment.replace(OTHER_PARTIES_PATTERN, ' '));
      return words.map((word) => [isExact ? word : singularizeWord(word)]);
    })
    .filter((phrase) => phrase.length > 0);
  return { phrases, isExact, isPrefix: PREFIX_MARKER_PATTERN.test(query) };
}

/** Returns an FTS5 expression. Each word is quoted, so no input is read as FTS5 syntax. */
export function buildMatchExpression({ phrases, isExact, isPrefix }: ParsedQuery): string {
  // A function word has no plural, and a prefix query for one would read most of the index.
  const terms = phrases.map((phrase) =>
    phrase.map((word) =>
      isExact || isFunctionWord(word)
        ? `"${buildIndexToken(word)}"`
        : `"${word}${TOKEN_SEPARATOR}"*`,
    ),
  );
  const lastWord = phrases.at(-1)?.at(-1);
  if (isPrefix && lastWord) terms.at(-1)?.splice(-1, 1, `"${singularizeWord(lastWord)}"*`);
  const expression = terms.map((phraseTerms) => phraseTerms.join(' + ')).join(' ');
  // An exact phrase must be in the entry's own words, not in its document's name.
  return isExact ? `words : (${expression})` : expression;
}

/** Returns an FTS5 expression for the entries that have the whole query as one of their keywords. */
export function buildKeywordExpression({ phrases }: ParsedQuery): string {
  return `context : "${buildIndexToken(buildKeywordKey(phrases.flat()))}"`;
}
