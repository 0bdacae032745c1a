import { Keyboard, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { type FieldDescription, FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = FieldDescription & {
  /** Null when nothing is chosen. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
};

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...description
}: Props) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <FieldFrame {...description}>
      <Touchable
        aria-label={`${description.label}: ${valueText ?? placeholder}`}
        onPress={openPicker}
        style={styles.row}
      >
        <Typography color={valueText === null ? 'textSecondary' : 'text'} style={styles.value}>
          {valueText ?? placeholder}
        </Typography>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
