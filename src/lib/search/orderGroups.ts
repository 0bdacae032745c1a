import { isLegislation } from './indexLayout';
import type { ParsedQuery } from './parseQuery';
import type { ResultGroup } from './types';
import { extractWords } from './words';

/** 2 when the query is an instrument's whole title, 1 for any other title match, and otherwise 0. */
function calculatePriority({ type, results: [best] }: ResultGroup, queryWordCount: number): number {
  if (!best?.isTitleMatch) return 0;
  const isInstrument = isLegislation(type) && best.section === null;
  return isInstrument && queryWordCount >= extractWords(best.document.title).length ? 2 : 1;
}

/** Moves a group whose best result is about the query above those that only mention it. */
export function orderGroups(groups: ResultGroup[], { phrases }: ParsedQuery): ResultGroup[] {
  const queryWordCount = phrases.flat().length;
  return groups
    .map((group, index) => ({ group, index, priority: calculatePriority(group, queryWordCount) }))
    .sort((first, second) => second.priority - first.priority || first.index - second.index)
    .map(({ group }) => group);
}
