/** A word is complete when it makes up at least this share of the words that start with it. */
const MINIMUM_COMPLETE_SHARE = 0.1;
/** Search never treats a number as unfinished. */
const NUMBER_PATTERN = /^\d+$/;

/**
 * Returns the words that a user has probably finished typing. "bail" is one, so it does not match
 * "bailiff". A stray fragment such as "constitut" is not, so it still matches "constitution".
 */
export function listCompleteWords(countsByWord: Map<string, number>): string[] {
  const countsByPrefix = new Map<string, number>();
  for (const [word, count] of countsByWord) {
    for (let length = 1; length <= word.length; length++) {
      const prefix = word.slice(0, length);
      countsByPrefix.set(prefix, (countsByPrefix.get(prefix) ?? 0) + count);
    }
  }
  return [...countsByWord]
    .filter(([word, count]) => count >= MINIMUM_COMPLETE_SHARE * (countsByPrefix.get(word) ?? 0))
    .map(([word]) => word)
    .filter((word) => !NUMBER_PATTERN.test(word))
    .sort();
}
