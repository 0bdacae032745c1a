import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** Clears the tab bar and a screen's toolbar. */
const BOTTOM_BAR_CLEARANCE = 80;

type Props = { toast: Toast; onDismiss: () => void };

export function ToastView({ toast: { message, isError, action }, onDismiss }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true));
    return () => subscription.remove();
  }, []);

  const position = isKeyboardVisible
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE };

  return (
    <View role="alert" style={[styles.toast, position, !action && styles.passiveToast]}>
      {isError && <Icon name="alert-circle-outline" size={20} color="onInverseSurface" />}
      <Typography color="onInverseSurface" maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </Typography>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Typography variant="bodyStrong" color="inversePrimary" maxFontSizeMultiplier={1.3}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  // Touches reach the controls beneath it.
  passiveToast: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexBasis: 160, paddingVertical: 14 },
  action: { marginLeft: 'auto', alignItems: 'flex-end', justifyContent: 'center' },
}));
