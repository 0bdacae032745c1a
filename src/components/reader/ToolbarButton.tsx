import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { fonts, spacing } from '@/theme';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Set for a toggle. */
  isChecked?: boolean;
  isDisabled?: boolean;
};

export function ToolbarButton({ icon, label, onPress, isChecked, isDisabled }: Props) {
  const color = isChecked ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
      <Typography
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  label: { fontFamily: fonts.medium },
});
