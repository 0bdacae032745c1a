import type { SimpleField } from '@contracts/templates';
import { StyleSheet } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { formatMoneyWords, parseMoney } from '@/lib/drafts/amounts';
import { cleanSingleLineText } from '@/lib/drafts/fieldValues';

import { ToggleField } from './ToggleField';

const INPUT_PROPS_BY_TYPE: Partial<Record<SimpleField['type'], Partial<TextFieldProps>>> = {
  multiline: { multiline: true },
  number: { inputMode: 'decimal' },
  money: { inputMode: 'decimal' },
};

const INPUT_PROPS_BY_KEY: Record<string, Partial<TextFieldProps>> = {
  counselPhone: { inputMode: 'tel' },
  counselEmail: { inputMode: 'email', autoCapitalize: 'none' },
};

const NO_CHOICE = { value: '', label: 'None' };

/** Returns the amount in words, or the error message when `text` is invalid. */
function describeMoney(text: string): string | undefined {
  if (text === '') return undefined;
  const amount = parseMoney(text);
  return 'hundredths' in amount ? formatMoneyWords(amount.hundredths) : amount.errorMessage;
}

type Props = {
  field: SimpleField;
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  errorMessage?: string;
};

export function FieldInput({ field, value, onChange, placeholder, errorMessage }: Props) {
  const { key, type, label, isRequired, hint, choices = [] } = field;
  const commonProps = { label, isRequired, hint, errorMessage, value };

  if (type === 'toggle')
    return <ToggleField label={label} hint={hint} value={value} onChange={onChange} />;
  if (type === 'choice')
    return (
      <SelectField
        {...commonProps}
        options={isRequired ? choices : [NO_CHOICE, ...choices]}
        onChange={onChange}
      />
    );
  if (type === 'date') {
    return (
      <>
        <DateField {...commonProps} onChange={onChange} />
        {!isRequired && value !== '' && (
          <Button
            variant="text"
            label="Leave blank"
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )}
      </>
    );
  }
  return (
    <TextField
      {...commonProps}
      {...INPUT_PROPS_BY_TYPE[type]}
      {...INPUT_PROPS_BY_KEY[key]}
      hint={type === 'money' ? (describeMoney(cleanSingleLineText(value)) ?? hint) : hint}
      placeholder={placeholder}
      // Autocorrect rewrites Nigerian names.
      autoCorrect={type === 'multiline'}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: 'flex-end' },
});
