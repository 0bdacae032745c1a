import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

type Props = { label: string; hint?: string; value: string; onChange: (value: string) => void };

/** Includes or leaves out an optional clause. `value` is "yes" or empty. */
export function ToggleField({ label, hint, value, onChange }: Props) {
  const isChecked = value !== '';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={() => onChange(isChecked ? '' : 'yes')}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <Typography variant="bodyMedium">{label}</Typography>
        {hint ? (
          <Typography variant="caption" color="textSecondary">
            {hint}
          </Typography>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
