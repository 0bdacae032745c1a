import { type Extract, listShownRuns } from './selectExtract';
import { getBlockText } from './splitClauses';

/** Groups the passages whose extracts have the same words, so that each is quoted once. */
export function groupDuplicates<Item extends { extract: Extract }>(passages: Item[]) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const passage of passages) {
    const text = listShownRuns(passage.extract).flat().map(getBlockText).join(' ');
    const key = text
      .toLowerCase()
      .replace(/[\s.,;:–—-]+/g, ' ')
      .trim();
    const group = groups.get(key);
    if (group) group.push(passage);
    else groups.set(key, [passage]);
  }
  return [...groups.values()];
}
