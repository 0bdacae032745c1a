import { useState } from 'react';

import { useSettings } from '@/context/SettingsContext';
import type { JudgmentRow } from '@/lib/cases/judgments';

const PAGE_ROW_COUNT = 15;
/** Bounds the mounted rows. A further page drops the one at the opposite end. */
const MAXIMUM_ROW_COUNT = 10 * PAGE_ROW_COUNT;

/** `jumpId` differs for every jump. `end` is exclusive. */
type RowWindow = {
  jumpId: number;
  start: number;
  end: number;
  topIndex: number;
  offsetRatio: number;
};

function openWindow(jumpId: number, rowIndex: number, offsetRatio = 0): RowWindow {
  return {
    jumpId,
    start: rowIndex,
    end: rowIndex + PAGE_ROW_COUNT,
    topIndex: rowIndex,
    offsetRatio,
  };
}

/** Owns the mounted slice of `rows`. After each jump, its first row is the target. */
export function useJudgmentWindow(rows: JudgmentRow[], openingIndex: number) {
  const { fontScale } = useSettings().settings;
  const [rowWindow, setRowWindow] = useState(() => openWindow(0, openingIndex));
  const [anchoredFontScale, setAnchoredFontScale] = useState(fontScale);

  function jumpToRow(rowIndex: number, offsetRatio?: number) {
    setRowWindow(({ jumpId }) => openWindow(jumpId + 1, rowIndex, offsetRatio));
  }

  // A new text size changes every row height, so the list restarts at the top row.
  if (fontScale !== anchoredFontScale) {
    setAnchoredFontScale(fontScale);
    jumpToRow(rowWindow.topIndex);
  }

  function extendWindow(edge: 'start' | 'end') {
    setRowWindow((current) => {
      if (edge === 'start' ? current.start === 0 : current.end >= rows.length) return current;
      if (edge === 'start') {
        const start = Math.max(0, current.start - PAGE_ROW_COUNT);
        return { ...current, start, end: Math.min(current.end, start + MAXIMUM_ROW_COUNT) };
      }
      const end = current.end + PAGE_ROW_COUNT;
      return { ...current, end, start: Math.max(current.start, end - MAXIMUM_ROW_COUNT) };
    });
  }

  function reportTopRow({ index }: JudgmentRow) {
    setRowWindow((current) =>
      current.topIndex === index ? current : { ...current, topIndex: index },
    );
  }

  const { start, end, ...position } = rowWindow;
  return {
    ...position,
    mountedRows: rows.slice(start, end),
    jumpToRow,
    extendWindow,
    reportTopRow,
  };
}
