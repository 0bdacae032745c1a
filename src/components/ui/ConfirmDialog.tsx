import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles, radius, spacing } from '@/theme';

import { Button } from './Button';
import { Typography } from './Typography';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Props = Confirmation & { onAnswer: (isConfirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: Props) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Typography variant="title" role="heading">
            {title}
          </Typography>
          <Typography color="textSecondary" style={styles.message}>
            {message}
          </Typography>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
}));
