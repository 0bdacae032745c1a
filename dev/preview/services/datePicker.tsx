import type { DatePickerService, InlinePickerProps } from '@/services/datePicker';

/** The browser's own input, labelled "Date picker" or "Time picker". */
function InlinePicker({ mode, value, colorScheme, onChange }: InlinePickerProps) {
  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date picker' : 'Time picker'}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ colorScheme, font: '20px sans-serif', padding: 16, borderRadius: 14, border: 0 }}
    />
  );
}

export const datePicker: DatePickerService = { InlinePicker };
