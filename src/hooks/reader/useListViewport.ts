import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { calculateOpeningOffset, findTopRowIndex } from '@/lib/reader/viewport';

/** The next page loads when less than this many viewport heights remain in its direction. */
const PRELOAD_VIEWPORT_COUNT = 2;
/** Lets the layout and scroll events of one page load arrive before they are evaluated. */
const EVALUATION_DELAY_MS = 60;

export type ViewportOptions<Row> = {
  rows: Row[];
  viewportHeight: number;
  /** The point of the first row to show on opening, from 0 to 1. */
  openingOffsetRatio: number;
  onTopRowChange: (row: Row) => void;
  onEdgeReached: (edge: 'start' | 'end') => void;
};

/** Derives the top row and the need for more rows from measured heights. Nothing is estimated. */
export function useListViewport<Row extends { key: string }>(options: ViewportOptions<Row>) {
  const optionsRef = useRef(options);
  const scrollViewRef = useRef<ScrollView>(null);
  const heightsByKeyRef = useRef(new Map<string, number>());
  const scrollOffsetRef = useRef<number | null>(null);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    optionsRef.current = options;
  });
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function evaluateViewport() {
    timeoutRef.current = undefined;
    const { rows, viewportHeight, openingOffsetRatio, onTopRowChange, onEdgeReached } =
      optionsRef.current;
    const heights = rows.map(({ key }) => heightsByKeyRef.current.get(key));
    if (heights.includes(undefined)) return;

    if (scrollOffsetRef.current === null) {
      const y = calculateOpeningOffset(heights[0] ?? 0, viewportHeight, openingOffsetRatio);
      scrollViewRef.current?.scrollTo({ y, animated: false });
      scrollOffsetRef.current = y;
    }
    const scrollOffset = scrollOffsetRef.current;
    const topRow = rows[findTopRowIndex(heights, scrollOffset) ?? -1];
    if (topRow) onTopRowChange(topRow);

    const contentHeight = heights.reduce((sum: number, height = 0) => sum + height, 0);
    const preloadDistance = PRELOAD_VIEWPORT_COUNT * viewportHeight;
    if (scrollOffset < preloadDistance) onEdgeReached('start');
    if (contentHeight - scrollOffset - viewportHeight < preloadDistance) onEdgeReached('end');
  }

  function scheduleEvaluation() {
    if (timeoutRef.current !== undefined) return;
    timeoutRef.current = setTimeout(evaluateViewport, EVALUATION_DELAY_MS);
  }

  function recordRowHeight(key: string, height: number) {
    heightsByKeyRef.current.set(key, height);
    scheduleEvaluation();
  }

  function recordScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
    scheduleEvaluation();
  }

  return { scrollViewRef, recordRowHeight, recordScroll };
}
