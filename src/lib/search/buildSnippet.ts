import type { PhraseMatch, PhraseMatcher } from './matchRanges';
import type { HighlightedText } from './types';

/** A passage of a text, by its first match. `score` is 0 when the text has none. */
export type SnippetWindow = { match: PhraseMatch | undefined; score: number };

const SNIPPET_LENGTH = 140;
const LEADING_CONTEXT_LENGTH = 30;
const ADJACENT_GAP_LENGTH = 2;
const ADJACENCY_SCORE = 0.5;
/** The layout characters of a section's body, and runs of white space. */
const LAYOUT_PATTERN = /^# |\s*[\t\n|][\s|]*(?:# )?/g;

/** Scores the window that starts at `matches[firstIndex]` by its distinct and adjacent phrases. */
function scoreWindow(matches: PhraseMatch[], firstIndex: number): number {
  const windowEnd = (matches[firstIndex]?.start ?? 0) + SNIPPET_LENGTH - LEADING_CONTEXT_LENGTH;
  const phraseIndexes = new Set<number>();
  let hasAdjacentPhrases = false;
  for (let index = firstIndex; index < matches.length; index++) {
    const match = matches[index];
    if (!match || match.end > windowEnd) break;
    phraseIndexes.add(match.phraseIndex);
    const nextStart = matches[index + 1]?.start ?? Infinity;
    hasAdjacentPhrases ||= index === firstIndex && nextStart - match.end <= ADJACENT_GAP_LENGTH;
  }
  return phraseIndexes.size + (hasAdjacentPhrases ? ADJACENCY_SCORE : 0);
}

export function getHighestWindowScore(phraseCount: number): number {
  return phraseCount === 1 ? 1 : phraseCount + ADJACENCY_SCORE;
}

export function findBestWindow(matches: PhraseMatch[]): SnippetWindow {
  let best = { match: matches[0], score: 0 };
  matches.forEach((match, index) => {
    const score = scoreWindow(matches, index);
    if (score > best.score) best = { match, score };
  });
  return best;
}

export function buildSnippet(
  body: string,
  { match }: SnippetWindow,
  matchPhrases: PhraseMatcher,
): HighlightedText {
  const matchStart = match?.start ?? 0;
  const start =
    matchStart <= LEADING_CONTEXT_LENGTH
      ? 0
      : body.lastIndexOf(' ', matchStart - LEADING_CONTEXT_LENGTH) + 1;
  const spaceOffset = body.indexOf(' ', Math.max(start + SNIPPET_LENGTH, match?.end ?? 0));
  const end = spaceOffset === -1 ? body.length : spaceOffset;

  const passage = body.slice(start, end).replace(LAYOUT_PATTERN, ' ').trim();
  const text = `${start > 0 ? '…' : ''}${passage}${end < body.length ? '…' : ''}`;
  return { text, ranges: matchPhrases(text) };
}
