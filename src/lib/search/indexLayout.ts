import { isFunctionWord, singularizeWord } from './words';

/** The result groups, in the order that the Search screen shows them. */
export const RESULT_TYPES = ['act', 'rule', 'case', 'principle', 'note', 'term'] as const;
export type ResultType = (typeof RESULT_TYPES)[number];

/**
 * `title` holds an entry's own title or heading, and `text` holds all of its words. Legislation
 * also has `keywords`: the names by which people know a provision or an instrument.
 */
export type IndexField = 'title' | 'text' | 'keywords';

export function isLegislation(type: ResultType): boolean {
  return type === 'act' || type === 'rule';
}

/** Each group has its own FTS5 tables, so that it is ranked and paged without reading the others. */
export function getIndexTableName(type: ResultType, field: IndexField): string {
  return `search_${type}_${field}`;
}

/** A shorter word is one edit away from too many others to be corrected or suggested. */
export const MINIMUM_SPELLING_LENGTH = 4;

export const TOKEN_SEPARATOR = '_';

/**
 * Returns "right_" for "right" and "right_rights" for "rights". One index then serves both modes:
 * a whole token matches one form, and the prefix "right_" matches every form.
 */
export function buildIndexToken(word: string): string {
  const singularWord = singularizeWord(word);
  return singularWord + TOKEN_SEPARATOR + (word === singularWord ? '' : word);
}

/** The words that turn a topic into a question: "what is the meaning of bail". */
const QUESTION_WORDS = new Set('can definition do does get how i meaning my what'.split(' '));

/**
 * Returns one word that stands for a whole keyword. It is equal for keywords that differ only in
 * word order, plurals, function words or question words: "burden of proof" and "proof burdens".
 */
export function buildKeywordKey(words: string[]): string {
  const topicWords = words.filter((word) => !isFunctionWord(word) && !QUESTION_WORDS.has(word));
  // The suffix keeps the key apart from every printed word.
  return `${topicWords.map(singularizeWord).sort().join('')}·`;
}

const MAXIMUM_WEIGHT_PERCENT = 350;
const IDS_PER_WEIGHT = 1_000_000;

/**
 * An entry's id encodes its weight. FTS5 returns rows in id order, so the most authoritative
 * matches come first, and ranking reads the weight without a join.
 */
export function buildEntryId(weightPercent: number, sequenceNumber: number): number {
  return Math.max(0, MAXIMUM_WEIGHT_PERCENT - weightPercent) * IDS_PER_WEIGHT + sequenceNumber;
}

export const ENTRY_WEIGHT_SQL = `(${MAXIMUM_WEIGHT_PERCENT} - entry_id / ${IDS_PER_WEIGHT})`;
