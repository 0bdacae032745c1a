import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Section } from '@contracts/library';

import { Typography } from '@/components/ui/Typography';
import { getHeadingScale } from '@/lib/reader/headingScale';
import { createThemedStyles, fonts, spacing } from '@/theme';

type Props = {
  section: Pick<Section, 'label' | 'heading'>;
  scale: number;
  /** The divisions that start at this section, outermost first. */
  divisions?: string[];
  /** Replaces the heading's plain text. */
  children?: ReactNode;
};

export function SectionHeading({ section, scale, divisions = [], children }: Props) {
  const styles = useStyles();
  const headingScale = getHeadingScale(scale);
  return (
    <View style={styles.heading}>
      {divisions.length > 0 && (
        <View style={styles.divisions}>
          {divisions.map((division, index) => (
            <Typography
              key={index}
              variant="excerpt"
              color="textSecondary"
              role="heading"
              scale={headingScale}
              style={styles.division}
            >
              {division}
            </Typography>
          ))}
        </View>
      )}
      <Typography
        variant="overline"
        color="primary"
        role={section.heading ? undefined : 'heading'}
        scale={headingScale}
      >
        {section.label}
      </Typography>
      {section.heading ? (
        <Typography selectable variant="lawHeading" role="heading" scale={headingScale}>
          {children ?? section.heading}
        </Typography>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: 2 },
  divisions: {
    gap: spacing.xs,
    marginBottom: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  division: { textAlign: 'center', fontFamily: fonts.serifSemiBold },
}));
