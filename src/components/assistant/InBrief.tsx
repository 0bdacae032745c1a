import { View } from 'react-native';

import type { SectionPartProps } from '@/components/reader/documentParts/types';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { useGuideSummaryQuery } from '@/hooks/assistant/useAssistantQueries';
import { createThemedStyles, radius, spacing } from '@/theme';

/** A provision's guide, set in the interface typeface so that it cannot pass for the law. */
export function InBrief({ section }: SectionPartProps) {
  const styles = useStyles();
  const { fontScale } = useSettings().settings;
  const summary = useGuideSummaryQuery(section.id).data;
  if (!summary) return null;
  return (
    <View style={styles.panel}>
      <View style={styles.labels}>
        <Typography variant="overline">In brief</Typography>
        <Typography variant="caption" color="textSecondary">
          Model-written, not the law
        </Typography>
      </View>
      <Typography scale={fontScale}>{summary}</Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.neutralContainer,
  },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
