import type { ListField, ListItem } from '@contracts/templates';
import { type Control, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useToast } from '@/context/ToastContext';
import { createEmptyItem, isItemFilled } from '@/lib/drafts/fieldValues';
import { createThemedStyles, radius, spacing } from '@/theme';

import { DraftField, type FormBinding } from './DraftField';

const MAXIMUM_ITEM_COUNT = 200;

type ListValues = { values: Record<string, ListItem[]> };

type Props = FormBinding & {
  field: ListField;
  example: unknown;
  getItems: (key: string) => unknown;
};

export function DraftListField({ field, example, getItems, ...binding }: Props) {
  const styles = useStyles();
  const showToast = useToast();
  const { key, label, itemLabel, itemFields, isRequired, hint } = field;
  const {
    fields: rows,
    append,
    insert,
    remove,
    swap,
  } = useFieldArray({
    control: binding.control as unknown as Control<ListValues>,
    name: `values.${key}`,
  });
  const isCompound = itemFields.length > 1;
  const hasItemActions = rows.length > 1 || !isRequired;
  const exampleItem = (example as ListItem[] | undefined)?.[0];

  function removeItem(index: number) {
    const item = { ...(getItems(key) as ListItem[])[index] };
    remove(index);
    if (!isItemFilled(field, item)) return;
    showToast({
      message: `${itemLabel} removed`,
      action: { label: 'Undo', onPress: () => insert(index, item, { shouldFocus: false }) },
    });
  }

  return (
    <View role="group" aria-label={label} style={styles.list}>
      {rows.map((row, index) => {
        const itemName = rows.length > 1 || isCompound ? `${itemLabel} ${index + 1}` : itemLabel;
        const actions = hasItemActions && (
          <View style={isCompound && styles.row}>
            {index > 0 && (
              <IconButton
                icon="arrow-up"
                size={18}
                color="textSecondary"
                label={`Move ${itemName} up`}
                onPress={() => swap(index, index - 1)}
              />
            )}
            <IconButton
              icon="trash-outline"
              size={18}
              color="textSecondary"
              label={`Remove ${itemName}`}
              onPress={() => removeItem(index)}
            />
          </View>
        );
        const inputs = itemFields.map((itemField) => (
          <DraftField
            {...binding}
            key={itemField.key}
            field={
              isCompound
                ? itemField
                : { ...itemField, label: itemName, isRequired: isRequired && index === 0 }
            }
            path={`${key}.${index}.${itemField.key}`}
            example={index === 0 ? exampleItem?.[itemField.key] : undefined}
          />
        ));
        return isCompound ? (
          <View key={row.id} style={styles.compoundItem}>
            <View style={styles.row}>
              <Typography variant="overline" color="textSecondary" style={styles.fill}>
                {itemName}
              </Typography>
              {actions}
            </View>
            {inputs}
          </View>
        ) : (
          <View key={row.id} style={styles.simpleItem}>
            <View style={styles.fill}>{inputs}</View>
            {actions}
          </View>
        );
      })}
      <View style={styles.footer}>
        {hint && rows.length > 0 ? (
          <Typography variant="caption" color="textSecondary">
            {hint}
          </Typography>
        ) : null}
        {rows.length < MAXIMUM_ITEM_COUNT ? (
          <Button
            variant="text"
            icon="add"
            label={`Add ${itemLabel.toLowerCase()}`}
            onPress={() => append(createEmptyItem(field), { shouldFocus: false })}
            style={styles.addButton}
          />
        ) : (
          <Typography variant="caption" color="textSecondary">
            A list holds up to {MAXIMUM_ITEM_COUNT} items. Add any more in Word.
          </Typography>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  simpleItem: { flexDirection: 'row', alignItems: 'flex-end' },
  compoundItem: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  footer: { marginTop: -spacing.xs },
  addButton: { alignSelf: 'flex-start', paddingLeft: 0 },
}));
