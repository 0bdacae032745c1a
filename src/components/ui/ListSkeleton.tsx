import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { getRowEdges, ListRow } from './ListRow';

const TITLE_WIDTHS = ['72%', '88%', '56%', '80%', '64%', '76%'] as const;

type Props = {
  rowCount?: number;
  /** False inside a container that already has the screen's margins. */
  hasMargins?: boolean;
};

export function ListSkeleton({ rowCount = 6, hasMargins = true }: Props) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={hasMargins && styles.margins}>
      {Array.from({ length: rowCount }, (_, index) => (
        <ListRow key={index} {...getRowEdges(index, rowCount)}>
          <View style={[styles.titleBar, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
          <View style={styles.subtitleBar} />
        </ListRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  margins: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs },
  titleBar: {
    height: 14,
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralContainer,
  },
  subtitleBar: {
    width: '32%',
    height: 10,
    marginVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralContainer,
  },
}));
