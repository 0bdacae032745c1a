import type { SqlDatabase } from '@/services/types';

import type { PhraseMeaning } from './indexFormat';
import { readPhraseMeanings } from './readIndex';
import { buildPhraseKey, MAXIMUM_PHRASE_LENGTH, type Token } from './terms';

/** `start` and `end` are token indexes, and `end` is exclusive. */
export type PhraseMatch = PhraseMeaning & { start: number; end: number };

const isNameOrSynonym = (match: PhraseMatch) =>
  Boolean(match.synonyms ?? match.instrumentRanges ?? match.notice ?? match.state);

/** Finds the known phrases of a question, except those inside a longer name or thesaurus phrase. */
export async function findPhrases(library: SqlDatabase, tokens: Token[]): Promise<PhraseMatch[]> {
  const spans = tokens.flatMap((_, start) =>
    tokens.slice(start, start + MAXIMUM_PHRASE_LENGTH).map((__, offset) => {
      const end = start + offset + 1;
      return { start, end, key: buildPhraseKey(tokens.slice(start, end)) };
    }),
  );
  const meanings = await readPhraseMeanings(
    library,
    spans.map((span) => span.key),
  );
  const matches = spans.flatMap(({ start, end, key }) => {
    const meaning = meanings.get(key);
    return meaning ? [{ ...meaning, start, end }] : [];
  });
  return matches.filter(
    (match) =>
      !matches.some(
        (other) =>
          other !== match &&
          isNameOrSynonym(other) &&
          other.start <= match.start &&
          other.end >= match.end,
      ),
  );
}
