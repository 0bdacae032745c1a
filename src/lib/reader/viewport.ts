/** A row with less than this many points visible shows only padding or part of a line. */
const MINIMUM_VISIBLE_HEIGHT = 28;

/** Returns the index of the row at the top of the viewport, or null if a height is unknown. */
export function findTopRowIndex(rowHeights: (number | undefined)[], scrollOffset: number) {
  let rowTop = 0;
  for (const [index, height] of rowHeights.entries()) {
    if (height === undefined) return null;
    const isWhollyVisible = height > 0 && rowTop >= scrollOffset - 1;
    if (isWhollyVisible || rowTop + height - scrollOffset >= MINIMUM_VISIBLE_HEIGHT) return index;
    rowTop += height;
  }
  return null;
}

/**
 * Returns the offset that shows the point `offsetRatio` of the first row. The minimum is 1, because
 * CSS scroll anchoring is inactive at offset 0.
 */
export function calculateOpeningOffset(
  rowHeight: number,
  viewportHeight: number,
  offsetRatio: number,
): number {
  return Math.max(1, Math.round(rowHeight * offsetRatio - viewportHeight / 3));
}
