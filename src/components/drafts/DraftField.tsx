import type { SimpleField } from '@contracts/templates';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { DraftFormValues } from '@/hooks/drafts/useDraftForm';
import type { RegisterTarget } from '@/hooks/drafts/useScrollTargets';

import { FieldInput } from './FieldInput';

const MAXIMUM_EXAMPLE_LENGTHS = { singleLine: 30, multiline: 110 };

function buildPlaceholder({ type }: SimpleField, example: unknown): string | undefined {
  const maximumLength = MAXIMUM_EXAMPLE_LENGTHS[type === 'multiline' ? 'multiline' : 'singleLine'];
  return typeof example === 'string' && example.length <= maximumLength
    ? `e.g. ${example}`
    : undefined;
}

export type FormBinding = { control: Control<DraftFormValues>; registerTarget: RegisterTarget };

type Props = FormBinding & { field: SimpleField; path: string; example: unknown };

export function DraftField({ control, registerTarget, field, path, example }: Props) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: `values.${path}` });
  return (
    <View ref={(view) => registerTarget(path, view)}>
      <FieldInput
        field={field}
        value={typeof value === 'string' ? value : ''}
        onChange={onChange}
        placeholder={buildPlaceholder(field, example)}
        errorMessage={error?.message}
      />
    </View>
  );
}
