const MINOR_WORDS = new Set(
  'a an and as at but by etc for from in into of on or the to under upon with'.split(' '),
);
const UPPERCASE_WORD_PATTERN = /^(?:[IVX]+|[B-Z]|FCT|VAT|ADR|ECOWAS|NBA|SCA|ICT|LFN)$/;
const OPERATIVE_VERB_PATTERN =
  /\b(?:shall|may be cited|hereby|(?:is|are) (?:established|amended|altered|repealed|guilty|liable)|commits an offence|(?<!\b(?:of|[Oo]ther) )means(?!\.?$))\b/;

export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

/** Returns the lower-case letters and digits of `text`, for comparisons that ignore spacing. */
export function compactText(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]+/g, '');
}

export function createSlug(text: string): string {
  return splitWords(text).slice(0, 12).join('-');
}

export function isUppercase(text: string): boolean {
  const uppercaseCount = text.match(/[A-Z]/g)?.length ?? 0;
  return uppercaseCount >= 3 && uppercaseCount > 3 * (text.match(/[a-z]/g)?.length ?? 0);
}

/** Converts upper-case text to title case. Mixed-case text is returned unchanged. */
export function convertToTitleCase(text: string): string {
  if (!isUppercase(text)) return text;
  return text.replace(/\p{L}[\p{L}'’]*/gu, (word, offset: number) => {
    const lowercaseWord = word.toLowerCase();
    if (UPPERCASE_WORD_PATTERN.test(word)) return word;
    if (offset > 0 && MINOR_WORDS.has(lowercaseWord)) return lowercaseWord;
    return word.charAt(0).toUpperCase() + lowercaseWord.slice(1);
  });
}

/** True for the wording of a provision, false for a heading or an arrangement entry. */
export function isOperativeText(text: string): boolean {
  return /^\(\s?[1lIa]\s?\)/.test(text) || OPERATIVE_VERB_PATTERN.test(text);
}

/** Dice coefficient of two multisets, from 0 to 1. */
export function calculateOverlap(leftItems: string[], rightItems: string[]): number {
  const itemCount = leftItems.length + rightItems.length;
  if (itemCount === 0) return 0;
  return (2 * (leftItems.length - countUnmatchedItems(leftItems, rightItems))) / itemCount;
}

/** Returns the size of the multiset difference `items - availableItems`. */
export function countUnmatchedItems(items: string[], availableItems: string[]): number {
  const counts = new Map<string, number>();
  for (const item of availableItems) counts.set(item, (counts.get(item) ?? 0) + 1);
  let unmatchedCount = 0;
  for (const item of items) {
    const count = counts.get(item) ?? 0;
    if (count === 0) unmatchedCount += 1;
    else counts.set(item, count - 1);
  }
  return unmatchedCount;
}

function listBigrams(text: string): string[] {
  return Array.from(text.slice(1), (_, index) => text.slice(index, index + 2));
}

/** Compares two headings by letter pairs, so that OCR errors and split words cost little. */
export function calculateSimilarity(leftText: string, rightText: string): number {
  const left = compactText(leftText);
  const right = compactText(rightText);
  if (left === right) return left === '' ? 0 : 1;
  if (left.length > 2 * right.length || right.length > 2 * left.length) return 0;
  return calculateOverlap(listBigrams(left), listBigrams(right));
}
