import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import type { DiaryEntry } from '@/lib/diary/entry';
import { PURPOSE_LABELS } from '@/lib/diary/labels';
import { spacing } from '@/theme';

type Props = { title: string; entry: DiaryEntry; nowEpochMs: number };

/** A title with the entry's badges, which wrap below a long title. */
export function EntryHeading({ title, entry, nowEpochMs }: Props) {
  const { purpose, hasClash, startEpochMs } = entry;
  return (
    <View style={styles.row}>
      <Typography variant="bodyStrong" style={styles.title}>
        {title}
      </Typography>
      <View style={styles.badges}>
        {hasClash && startEpochMs > nowEpochMs && <Badge label="Clash" tone="warning" />}
        {purpose && <Badge label={PURPOSE_LABELS[purpose]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  badges: { flexDirection: 'row', gap: spacing.xs },
});
