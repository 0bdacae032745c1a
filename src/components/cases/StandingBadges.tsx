import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useStandingQuery } from '@/hooks/cases/useCaseQueries';
import type { Standing } from '@/lib/cases/caseRecords';
import { listStandingLabels } from '@/lib/cases/labels';
import { spacing } from '@/theme';

export function StandingBadgeList({ standing }: { standing: Standing }) {
  const labels = listStandingLabels(standing);
  if (labels.length === 0) return null;
  return (
    <View style={styles.badges}>
      {labels.map(({ label, tone }) => (
        <View key={label} style={styles.badge}>
          <Badge label={label} tone={tone} />
        </View>
      ))}
    </View>
  );
}

type Props = { caseId: string; sectionId?: string | null };

/** Warns that a case was reversed or overruled, or that a principle is obiter or rests on former law. */
export function StandingBadges({ caseId, sectionId = null }: Props) {
  const standing = useStandingQuery(caseId, sectionId).data;
  return standing ? <StandingBadgeList standing={standing} /> : null;
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
  badge: { maxWidth: '100%' },
});
