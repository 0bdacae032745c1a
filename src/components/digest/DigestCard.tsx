import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useDigestQuery } from '@/hooks/digest/useDigestQueries';
import type { DigestItem } from '@/lib/digest/digestItems';
import { buildReaderHref } from '@/lib/library/readerLocation';
import { createThemedStyles, radius, spacing } from '@/theme';

const SKELETON_HEIGHT = 184;
const SKELETON_LINE_WIDTHS = ['36%', '94%', '88%', '64%', '48%'] as const;
const TEXT_SCALE = 1.07;

function TodayCard({ item }: { item: DigestItem }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Typography
          variant="overline"
          color="digestAccent"
          role="heading"
          maxFontSizeMultiplier={1.2}
          style={styles.flexible}
        >
          Today’s digest
        </Typography>
        <Touchable onPress={() => router.push('/digest')} style={styles.headerAction}>
          <Typography variant="captionStrong" color="onDigestSecondary" maxFontSizeMultiplier={1.2}>
            Past week
          </Typography>
        </Touchable>
      </View>
      <Touchable
        testID="digest-item"
        onPress={() => router.push(buildReaderHref(item))}
        style={styles.item}
      >
        <Typography variant="excerpt" color="onDigest" scale={TEXT_SCALE}>
          {item.text}
        </Typography>
        <View style={styles.footer}>
          <Typography variant="caption" color="onDigestSecondary" style={styles.flexible}>
            {item.source}
          </Typography>
          <Icon name="arrow-forward" size={18} color="onDigestSecondary" />
        </View>
      </Touchable>
    </View>
  );
}

export function DigestCard() {
  const styles = useStyles();
  return (
    <QueryView
      query={useDigestQuery()}
      skeleton={
        <View
          accessible
          role="progressbar"
          aria-label="Loading today’s digest"
          style={[styles.card, styles.skeleton]}
        >
          {SKELETON_LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.skeletonLine, { width }]} />
          ))}
        </View>
      }
    >
      {([today]) => today && <TodayCard item={today.item} />}
    </QueryView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.xl, backgroundColor: colors.digestBackground },
  skeleton: { height: SKELETON_HEIGHT, justifyContent: 'space-between', padding: spacing.xl },
  skeletonLine: {
    height: 12,
    borderRadius: radius.pill,
    opacity: 0.16,
    backgroundColor: colors.onDigest,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  headerAction: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  item: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
}));
