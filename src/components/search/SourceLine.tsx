import type { LegalStatus } from '@contracts/library';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from '@/components/library/StatusBadge';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

type Props = { source: string; status: LegalStatus | null };

export function SourceLine({ source, status }: Props) {
  return (
    <View style={styles.line}>
      <Typography variant="caption" color="textSecondary" style={styles.source}>
        {source}
      </Typography>
      <StatusBadge status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  source: { flexShrink: 1 },
});
