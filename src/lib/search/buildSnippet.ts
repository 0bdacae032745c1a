import type { PhraseMatch, PhraseMatcher } from './matchRanges';
import type { HighlightedText } from './types';

const SNIPPET_LENGTH = 140;
const LEADING_CONTEXT_LENGTH = 30;
const ADJACENT_GAP_LENGTH = 2;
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
  return phraseIndexes.size + (hasAdjacentPhrases ? 0.5 : 0);
}

function findBestWindow(matches: PhraseMatch[]): { match: PhraseMatch | undefined; score: number } {
  let best = { match: matches[0], score: 0 };
  matches.forEach((match, index) => {
    const score = scoreWindow(matches, index);
    if (score > best.score) best = { match, score };
  });
  return best;
}

/** Returns the passage of `body` that best shows the match, with its score (0 for no match). */
export function buildSnippet(
  body: string,
  matchPhrases: PhraseMatcher,
): { snippet: HighlightedText; score: number } {
  const { match, score } = findBestWindow(matchPhrases(body));
  const matchStart = match?.start ?? 0;
  const start =
    matchStart <= LEADING_CONTEXT_LENGTH
      ? 0
      : body.lastIndexOf(' ', matchStart - LEADING_CONTEXT_LENGTH) + 1;
  const spaceOffset = body.indexOf(' ', Math.max(start + SNIPPET_LENGTH, match?.end ?? 0));
  const end = spaceOffset === -1 ? body.length : spaceOffset;

  const passage = body.slice(start, end).replace(LAYOUT_PATTERN, ' ').trim();
  const text = `${start > 0 ? '…' : ''}${passage}${end < body.length ? '…' : ''}`;
  return { snippet: { text, ranges: matchPhrases(text) }, score };
}
