import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/theme';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A pressable area of at least 44 points that shows when it is pressed or disabled. */
export function Touchable({ style, role = 'button', disabled, ...pressableProps }: Props) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
