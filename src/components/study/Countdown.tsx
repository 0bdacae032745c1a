import { millisecondsInMinute } from 'date-fns/constants';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDuration } from '@/lib/study/formatDuration';
import { createThemedStyles, radius, spacing } from '@/theme';

const REFRESH_INTERVAL_MS = 500;
const WARNING_DURATION_MS = millisecondsInMinute;

type Props = { deadlineAt: number };

export function Countdown({ deadlineAt }: Props) {
  const styles = useStyles();
  const remainingMs = deadlineAt - useCurrentTime(REFRESH_INTERVAL_MS);
  const isNearDeadline = remainingMs <= WARNING_DURATION_MS;
  const color = isNearDeadline ? 'error' : 'text';
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatDuration(remainingMs)} left`}
      style={[styles.countdown, isNearDeadline && styles.warning]}
    >
      <Icon name="timer-outline" size={16} color={color} />
      <Typography
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.2}
        style={styles.digits}
      >
        {formatDuration(remainingMs)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralContainer,
  },
  warning: { backgroundColor: colors.errorContainer },
  digits: { fontVariant: ['tabular-nums'] },
}));
