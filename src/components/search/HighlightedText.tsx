import { Fragment } from 'react';
import { Text } from 'react-native';

import type { MatchRange } from '@/lib/search/matchRanges';
import { createThemedStyles, fonts } from '@/theme';

type Props = { text: string; ranges: MatchRange[]; isSerif?: boolean };

/** Joins ranges that only a space separates, so that a phrase is one highlight. */
function mergeAdjacentRanges(text: string, ranges: MatchRange[]): MatchRange[] {
  const mergedRanges: MatchRange[] = [];
  for (const { start, end } of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous && text.slice(previous.end, start) === ' ') previous.end = end;
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

/** The children of a `Typography`, with `ranges` highlighted. */
export function HighlightedText({ text, ranges, isSerif }: Props) {
  const styles = useStyles();
  const mergedRanges = mergeAdjacentRanges(text, ranges);
  return (
    <>
      {mergedRanges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(mergedRanges[index - 1]?.end ?? 0, start)}
          <Text testID="search-highlight" style={[styles.highlight, isSerif && styles.serif]}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(mergedRanges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { backgroundColor: colors.warningContainer },
  serif: { fontFamily: fonts.serifSemiBold },
}));
