import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

import { Icon } from './Icon';
import type { Option } from './PillGroup';
import { Sheet, type SheetState } from './Sheet';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type OptionChoice<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

type Props<Value> = SheetState & OptionChoice<Value> & { title: string };

export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: Props<Value>) {
  const styles = useStyles();

  function chooseOption(option: Option<Value>) {
    onChange(option.value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => chooseOption(option)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={styles.texts}>
                <Typography variant="bodyMedium" color={isSelected ? 'primary' : 'text'}>
                  {option.label}
                </Typography>
                {option.description ? (
                  <Typography variant="caption" color="textSecondary">
                    {option.description}
                  </Typography>
                ) : null}
              </View>
              {isSelected && <Icon name="checkmark" color="primary" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
  },
  selectedOption: { backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
}));
