import { useState } from 'react';

import { useSettings } from '@/context/SettingsContext';
import type { JudgmentRow } from '@/lib/cases/judgments';

const PAGE_ROW_COUNT = 15;
/** Bounds the mounted rows. A further page drops the one at the opposite end. */
const MAXIMUM_ROW_COUNT = 10 * PAGE_ROW_COUNT;

/** `jumpId` differs for every jump. `endIndex` is exclusive. */
type RowWindow = {
  jumpId: number;
  startIndex: number;
  endIndex: number;
  topIndex: number;
  offsetRatio: number;
};

function createRowWindow(jumpId: number, rowIndex: number, offsetRatio = 0): RowWindow {
  return {
    jumpId,
    startIndex: rowIndex,
    endIndex: rowIndex + PAGE_ROW_COUNT,
    topIndex: rowIndex,
    offsetRatio,
  };
}

/** Owns the mounted slice of `rows`. After each jump, its first row is the target. */
export function useJudgmentWindow(rows: JudgmentRow[], openingIndex: number) {
  const { fontScale } = useSettings().settings;
  const [rowWindow, setRowWindow] = useState(() => createRowWindow(0, openingIndex));
  const [anchoredFontScale, setAnchoredFontScale] = useState(fontScale);

  function jumpToRow(rowIndex: number, offsetRatio?: number) {
    setRowWindow(({ jumpId }) => createRowWindow(jumpId + 1, rowIndex, offsetRatio));
  }

  // A new text size changes every row height, so the list restarts at the top row.
  if (fontScale !== anchoredFontScale) {
    setAnchoredFontScale(fontScale);
    jumpToRow(rowWindow.topIndex);
  }

  function extendWindow(edge: 'start' | 'end') {
    setRowWindow((current) => {
      if (edge === 'start' ? current.startIndex === 0 : current.endIndex >= rows.length)
        return current;
      if (edge === 'start') {
        const startIndex = Math.max(0, current.startIndex - PAGE_ROW_COUNT);
        return {
          ...current,
          startIndex,
          endIndex: Math.min(current.endIndex, startIndex + MAXIMUM_ROW_COUNT),
        };
      }
      const endIndex = current.endIndex + PAGE_ROW_COUNT;
      return {
        ...current,
        endIndex,
        startIndex: Math.max(current.startIndex, endIndex - MAXIMUM_ROW_COUNT),
      };
    });
  }

  function reportTopRow({ index }: JudgmentRow) {
    setRowWindow((current) =>
      current.topIndex === index ? current : { ...current, topIndex: index },
    );
  }

  const { startIndex, endIndex, ...position } = rowWindow;
  return {
    ...position,
    mountedRows: rows.slice(startIndex, endIndex),
    jumpToRow,
    extendWindow,
    reportTopRow,
  };
}
