import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** `radio` for one of a set of choices. */
  role?: 'button' | 'radio';
};

export function Pill({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  role = 'button',
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Typography
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
