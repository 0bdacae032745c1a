import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { createThemedStyles, radius, spacing } from '@/theme';

const CHARACTER_WIDTH = 8.5;
const MINIMUM_COLUMN_CHARACTERS = 3;
const MAXIMUM_COLUMN_CHARACTERS = 17;
const CELL_PADDING = spacing.sm;

function calculateColumnWidths(rows: string[][], scale: number): number[] {
  const columnCount = Math.max(...rows.map((cells) => cells.length));
  return Array.from({ length: columnCount }, (_, columnIndex) => {
    const lengths = rows.map((cells) => cells[columnIndex]?.length ?? 0);
    const longestLength = Math.max(MINIMUM_COLUMN_CHARACTERS, ...lengths);
    const characterCount = Math.min(MAXIMUM_COLUMN_CHARACTERS, longestLength + 1);
    return characterCount * CHARACTER_WIDTH * scale + 2 * CELL_PADDING;
  });
}

type Props = {
  rows: string[][];
  scale: number;
  renderText: (text: string, textIndex: number) => ReactNode;
};

/** Fills the width of the screen, and scrolls sideways when its columns need more. */
export function BodyTable({ rows, scale, renderText }: Props) {
  const styles = useStyles();
  const columnWidths = calculateColumnWidths(rows, scale);
  const firstTextIndexes = [0];
  for (const cells of rows) firstTextIndexes.push((firstTextIndexes.at(-1) ?? 0) + cells.length);

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <View role="table" style={styles.content}>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={[styles.row, rowIndex > 0 && styles.laterRow]}>
            {columnWidths.map((width, columnIndex) => (
              <View
                key={columnIndex}
                role="cell"
                style={[
                  styles.cell,
                  columnIndex > 0 && styles.laterCell,
                  { width, flexGrow: width },
                ]}
              >
                <Typography selectable variant="excerpt" scale={scale}>
                  {cells[columnIndex]
                    ? renderText(
                        cells[columnIndex],
                        (firstTextIndexes[rowIndex] ?? 0) + columnIndex,
                      )
                    : null}
                </Typography>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  laterRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { padding: CELL_PADDING },
  laterCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
