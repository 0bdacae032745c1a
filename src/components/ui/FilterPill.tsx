import { useState } from 'react';

import { OptionSheet } from './OptionSheet';
import { Pill } from './Pill';
import type { Option } from './PillGroup';

type Props<Value> = {
  label: string;
  /** The option that clears the filter: "All courts". */
  clearLabel: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
};

/** A pill that shows a list filter's value and opens its options in a sheet. */
export function FilterPill<Value>({ label, clearLabel, options, value, onChange }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Pill
        label={selectedOption?.label ?? label}
        trailingIcon="chevron-down"
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: null, label: clearLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
