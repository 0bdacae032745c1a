import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { describeRoomError } from '@/lib/multiplayer/describeRoomError';
import { createThemedStyles, radius, spacing } from '@/theme';

type Props = { error: unknown; onRetry: () => void };

export function RoomErrorCard({ error, onRetry }: Props) {
  const styles = useStyles();
  const { title, message, isRetryable } = describeRoomError(error);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View role="alert" style={styles.card}>
      <View style={styles.heading}>
        <Icon name="alert-circle" size={20} color="error" />
        <Typography variant="bodyStrong" color="error" style={styles.title}>
          {title}
        </Typography>
      </View>
      <Typography variant="caption">{message}</Typography>
      {isRetryable && <Button label="Retry" variant="secondary" icon="refresh" onPress={onRetry} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.errorContainer,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
