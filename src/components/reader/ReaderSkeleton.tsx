import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/theme';

const LINE_WIDTHS = ['24%', '62%', '100%', '94%', '98%', '71%', '100%', '90%', '48%'] as const;

export function ReaderSkeleton() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.lines}>
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: { gap: spacing.lg, padding: sizes.screenMargin },
  line: { height: 14, borderRadius: radius.pill, backgroundColor: colors.neutralContainer },
}));
