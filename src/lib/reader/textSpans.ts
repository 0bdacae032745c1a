import type { ReaderLocation } from '@/lib/library/readerLocation';
import type { CrossReference } from '@/lib/references/crossReferences';
import type { MatchRange } from '@/lib/search/matchRanges';

export type TextSpan = {
  start: number;
  text: string;
  match: MatchRange | undefined;
  location: ReaderLocation | undefined;
};

/** Splits `text` at every boundary of a match or a link. The two may overlap. */
export function splitTextSpans(
  text: string,
  matches: MatchRange[],
  links: CrossReference[],
): TextSpan[] {
  const boundaries = [...matches, ...links].flatMap(({ start, end }) => [start, end]);
  const starts = [...new Set([0, ...boundaries])]
    .filter((offset) => offset < text.length)
    .sort((first, second) => first - second);
  return starts.map((start, index) => {
    const containsSpan = (range: MatchRange) => range.start <= start && start < range.end;
    return {
      start,
      text: text.slice(start, starts[index + 1]),
      match: matches.find(containsSpan),
      location: links.find(containsSpan)?.location,
    };
  });
}
