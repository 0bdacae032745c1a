export type GroupedRow<Item> =
  | { type: 'header'; key: string; title: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens sorted `items` into list rows, with a header wherever the group's title changes. */
export function groupRows<Item extends { id: string }>(
  items: readonly Item[],
  getGroupTitle: (item: Item) => string,
): GroupedRow<Item>[] {
  const titles = items.map(getGroupTitle);
  return items.flatMap<GroupedRow<Item>>((item, index) => {
    const title = titles[index] ?? '';
    const isFirst = title !== titles[index - 1];
    const row = {
      type: 'item',
      key: item.id,
      item,
      isFirst,
      isLast: title !== titles[index + 1],
    } as const;
    return isFirst ? [{ type: 'header', key: `header:${item.id}`, title }, row] : [row];
  });
}
