import type { ComponentType } from 'react';

export type PickerMode = 'date' | 'time';

/** `value` is a wall-clock string: YYYY-MM-DD for a date, HH:mm for a time. */
export type PickerRequest = { mode: PickerMode; value: string };

export type InlinePickerProps = PickerRequest & {
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: string) => void;
};

/** Android presents its own dialog, which resolves to null when the user cancels. */
export type DialogDatePicker = { openDialog(request: PickerRequest): Promise<string | null> };

/** iOS has a view only, which the caller presents. */
export type InlineDatePicker = { InlinePicker: ComponentType<InlinePickerProps> };

export type DatePickerService = DialogDatePicker | InlineDatePicker;
