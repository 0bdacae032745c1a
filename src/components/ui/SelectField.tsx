import { useState } from 'react';

import type { FieldDescription } from './FieldFrame';
import { type OptionChoice, OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

type Props<Value> = FieldDescription & OptionChoice<Value> & { placeholder?: string };

export function SelectField<Value>({ options, value, onChange, ...fieldProps }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={fieldProps.label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
