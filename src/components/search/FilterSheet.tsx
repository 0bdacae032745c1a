import { JURISDICTIONS } from '@contracts/jurisdictions';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { PillGroup } from '@/components/ui/PillGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet, type SheetState } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { formatJurisdiction } from '@/lib/library/labels';
import { RESULT_TYPE_LABELS } from '@/lib/search/describeResult';
import { convertFiltersToFormValues, filterFormSchema } from '@/lib/search/filters';
import { RESULT_TYPES } from '@/lib/search/indexLayout';
import { NO_FILTERS, type SearchFilters } from '@/lib/search/types';
import { spacing } from '@/theme';

const TYPE_OPTIONS = [
  { value: null, label: 'Everything' },
  ...RESULT_TYPES.map((type) => ({ value: type, label: RESULT_TYPE_LABELS[type] })),
];
const JURISDICTION_OPTIONS = [
  { value: null, label: 'All jurisdictions' },
  ...JURISDICTIONS.map((value) => ({ value, label: formatJurisdiction(value) })),
];
const YEAR_FIELDS = [
  { name: 'fromYear', label: 'From year' },
  { name: 'toYear', label: 'To year' },
] as const;

type FormProps = { filters: SearchFilters; onApply: (filters: SearchFilters) => void };

function FilterForm({ filters, onApply }: FormProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: convertFiltersToFormValues(filters),
  });

  return (
    <ScrollContent keyboardDismissMode="on-drag">
      <View style={styles.row}>
        {YEAR_FIELDS.map(({ name, label }) => (
          <View key={name} style={styles.column}>
            <FormTextField
              control={control}
              name={name}
              label={label}
              placeholder="Any"
              inputMode="numeric"
              maxLength={4}
            />
          </View>
        ))}
      </View>
      <Controller
        control={control}
        name="jurisdiction"
        render={({ field }) => (
          <SelectField
            label="Jurisdiction"
            options={JURISDICTION_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <View>
        <Typography variant="bodyMedium">Content type</Typography>
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <PillGroup
              label="Content type"
              options={TYPE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <View style={styles.row}>
        <Button
          label="Reset"
          variant="secondary"
          style={styles.column}
          onPress={() => onApply(NO_FILTERS)}
        />
        <Button
          label="Apply"
          style={styles.column}
          onPress={() => void handleSubmit((values) => onApply(values))()}
        />
      </View>
    </ScrollContent>
  );
}

type Props = SheetState & FormProps;

export function FilterSheet({ filters, onApply, ...sheetState }: Props) {
  return (
    <Sheet {...sheetState} title="Filters" isTall>
      <FilterForm
        filters={filters}
        onApply={(newFilters) => {
          onApply(newFilters);
          sheetState.onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
