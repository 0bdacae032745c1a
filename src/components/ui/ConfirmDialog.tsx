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
        <View style={styles.dialog}>
          <ScrollView style={styles.texts} contentContainerStyle={styles.textsContent}>
            <Typography variant="title" role="heading">
              {title}
            </Typography>
            <Typography color="textSecondary">{message}</Typography>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </View>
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
    gap: spacing.sm,
    padding: spacing.xl,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  texts: { flexGrow: 0, marginBottom: spacing.sm },
  textsContent: { gap: spacing.sm },
}));
