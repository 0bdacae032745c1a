import { useMutation } from '@tanstack/react-query';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { FieldDescription } from '@/components/ui/FieldFrame';
import { PickerField } from '@/components/ui/PickerField';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/context/ServicesContext';
import type { PickerMode } from '@/services/datePicker';
import { ColorSchemeContext, useColors } from '@/theme';

export type WallClockFieldProps = FieldDescription & {
  /** Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
};

type Props = WallClockFieldProps & {
  mode: PickerMode;
  valueText: string;
  placeholder: string;
  /** Returns the value that the picker opens on while the field is empty. */
  getInitialValue: () => string;
};

/** The shared part of DateField and TimeField. */
export function WallClockField(props: Props) {
  const { mode, value, valueText, getInitialValue, onChange, ...fieldProps } = props;
  const { datePicker } = useServices();
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pendingValue, setPendingValue] = useState('');

  const { mutate: openPicker } = useMutation({
    async mutationFn(initialValue: string) {
      if ('openDialog' in datePicker) {
        const pickedValue = await datePicker.openDialog({ mode, value: initialValue });
        if (pickedValue !== null) onChange(pickedValue);
      } else {
        setPendingValue(initialValue);
        setIsSheetOpen(true);
      }
    },
  });

  function confirmPendingValue() {
    onChange(pendingValue);
    setIsSheetOpen(false);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={valueText || null}
        onPress={() => openPicker(value || getInitialValue())}
      />
      {'InlinePicker' in datePicker && (
        <Sheet title={fieldProps.label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.picker}>
            <datePicker.InlinePicker
              mode={mode}
              value={pendingValue}
              colorScheme={colorScheme}
              accentColor={colors.primary}
              onChange={setPendingValue}
            />
          </View>
          <Button label="Done" onPress={confirmPendingValue} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
