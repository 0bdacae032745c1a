import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, sizes, spacing, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'error',
  text: 'primary',
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={20} color={labelColor} />}
      <Typography
        variant="bodyStrong"
        color={labelColor}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.errorContainer },
  text: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1, textAlign: 'center' },
}));
