import { ROOM_QUESTION_COUNT } from '@contracts/rooms';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

type Props = { roundIndex: number; children?: ReactNode };

export function RoundHeader({ roundIndex, children }: Props) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.row}>
        <IconButton icon="close" label="Leave game" onPress={navigateBack} />
        <Typography
          variant="bodyStrong"
          role="heading"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          Question {roundIndex + 1} of {ROOM_QUESTION_COUNT}
        </Typography>
        <View style={styles.trailing}>{children}</View>
      </View>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: ROOM_QUESTION_COUNT }, (_, index) => (
          <View key={index} style={[styles.segment, index <= roundIndex && styles.filledSegment]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  title: { flex: 1, paddingLeft: spacing.md, textAlign: 'center' },
  trailing: { width: sizes.touchTarget, marginRight: sizes.screenMargin },
  segments: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
  segment: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  filledSegment: { backgroundColor: colors.primary },
}));
