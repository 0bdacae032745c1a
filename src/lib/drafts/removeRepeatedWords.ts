import type { Segment } from './evaluateBody';

const MAXIMUM_OVERLAP_WORD_COUNT = 4;

/** Returns how many of the last `leadingWords` equal the first `trailingWords`, ignoring case. */
function countOverlappingWords(leadingWords: string[], trailingWords: string[]): number {
  const joinWords = (words: string[]) => words.join(' ').toLowerCase();
  for (let count = MAXIMUM_OVERLAP_WORD_COUNT; count > 0; count--) {
    if (count > leadingWords.length || count > trailingWords.length) continue;
    if (joinWords(leadingWords.slice(-count)) === joinWords(trailingWords.slice(0, count)))
      return count;
  }
  return 0;
}

function listMarkupWords(segment: Segment | undefined): string[] {
  return segment?.kind === 'markup' ? segment.text.split(' ').filter(Boolean) : [];
}

/**
 * Removes from each end of a value the words that the adjacent markup of `line` already has, so that
 * "Ikeja Judicial Division" in "the {{division}} Judicial Division" is not written twice.
 */
export function removeRepeatedWords(line: Segment[]): Segment[] {
  return line.map((segment, index) => {
    if (segment.kind !== 'value') return segment;
    const words = segment.text.split(' ');
    const startIndex = countOverlappingWords(listMarkupWords(line[index - 1]), words);
    const endIndex = words.length - countOverlappingWords(words, listMarkupWords(line[index + 1]));
    if (startIndex >= endIndex) return segment;
    return { ...segment, text: words.slice(startIndex, endIndex).join(' ') };
  });
}
