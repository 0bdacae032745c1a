import { foldText } from './foldText';

/** Ignores case and tone marks, and matches parts of words. */
export function containsAllWords(texts: string[], searchText: string): boolean {
  const foldedText = foldText(texts.join(' '));
  return foldText(searchText)
    .split(/[\s-]+/)
    .every((word) => foldedText.includes(word));
}
