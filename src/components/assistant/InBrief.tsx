import { useState } from 'react';
import { View } from 'react-native';

import type { SectionPartProps } from '@/components/reader/documentParts/types';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { useGuideSummaryQuery } from '@/hooks/assistant/useAssistantQueries';
import { createThemedStyles, radius, spacing } from '@/theme';

/** Above this text size the collapsed guide takes one line, so that the law stays on the screen. */
const LARGE_FONT_SCALE = 1.2;

/** A provision's guide, set in the interface typeface so that it cannot pass for the law. */
export function InBrief({ section }: SectionPartProps) {
  const styles = useStyles();
  const { fontScale } = useSettings().settings;
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = useGuideSummaryQuery(section.id).data;
  if (!summary) return null;
  const collapsedLineCount = fontScale > LARGE_FONT_SCALE ? 1 : 2;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.panel}
    >
      <View style={styles.labels}>
        <Typography variant="overline" maxFontSizeMultiplier={1.1}>
          In brief
        </Typography>
        <Typography variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
          Model-written, not the law
        </Typography>
      </View>
      <Typography scale={fontScale} numberOfLines={isExpanded ? undefined : collapsedLineCount}>
        {summary}
      </Typography>
      <View style={styles.chevron}>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.neutralContainer,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingRight: spacing.xl,
  },
  chevron: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
