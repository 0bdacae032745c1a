const CHARACTER_WIDTH = 8.5;
const MINIMUM_COLUMN_CHARACTERS = 3;
const MAXIMUM_COLUMN_CHARACTERS = 17;
export const CELL_PADDING = 8;

const sumValues = (values: number[]) => values.reduce((total, value) => total + value, 0);

/**
 * Narrows the columns to `availableWidth` when each can still hold its longest word. Otherwise each
 * keeps its preferred width, and the table scrolls.
 */
export function calculateColumnWidths(
  rows: string[][],
  scale: number,
  availableWidth: number,
): number[] {
  function measureLongestText(texts: string[]): number {
    const longestLength = Math.max(MINIMUM_COLUMN_CHARACTERS, ...texts.map(({ length }) => length));
    const characterCount = Math.min(MAXIMUM_COLUMN_CHARACTERS, longestLength + 1);
    return characterCount * CHARACTER_WIDTH * scale + 2 * CELL_PADDING;
  }

  const columnCount = Math.max(...rows.map((cells) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, columnIndex) => {
    const texts = rows.map((cells) => cells[columnIndex] ?? '');
    return {
      minimumWidth: measureLongestText(texts.flatMap((text) => text.split(' '))),
      preferredWidth: measureLongestText(texts),
    };
  });

  const excessWidth =
    sumValues(columns.map(({ preferredWidth }) => preferredWidth)) - availableWidth;
  const reducibleWidth = sumValues(
    columns.map((column) => column.preferredWidth - column.minimumWidth),
  );
  const reductionRatio =
    excessWidth > 0 && excessWidth <= reducibleWidth ? excessWidth / reducibleWidth : 0;
  return columns.map(
    ({ minimumWidth, preferredWidth }) =>
      preferredWidth - reductionRatio * (preferredWidth - minimumWidth),
  );
}
