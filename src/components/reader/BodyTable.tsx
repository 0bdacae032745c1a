import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTextScale } from '@/hooks/reader/useTextScale';
import { calculateColumnWidths, CELL_PADDING } from '@/lib/reader/calculateColumnWidths';
import { createThemedStyles, radius, sizes } from '@/theme';

const FRAME_WIDTH = 1;

type Props = {
  rows: string[][];
  scale: number;
  hasHeaderRow: boolean;
  renderText: (text: string, textIndex: number) => ReactNode;
};

/** Fills the width of the screen, and scrolls sideways when its columns need more. */
export function BodyTable({ rows, scale, hasHeaderRow, renderText }: Props) {
  const styles = useStyles();
  const availableWidth = useWindowDimensions().width - 2 * (sizes.screenMargin + FRAME_WIDTH);
  const columnWidths = calculateColumnWidths(rows, useTextScale(scale), availableWidth);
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
          <View
            key={rowIndex}
            role="row"
            style={[styles.row, rowIndex > 0 ? styles.laterRow : hasHeaderRow && styles.headerRow]}
          >
            {columnWidths.map((width, columnIndex) => (
              <View
                key={columnIndex}
                role={hasHeaderRow && rowIndex === 0 ? 'columnheader' : 'cell'}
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
    borderWidth: FRAME_WIDTH,
    borderColor: colors.border,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.primaryContainer },
  laterRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { padding: CELL_PADDING },
  laterCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
