import type { Template, TemplateField } from '@contracts/templates';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { DraftForm } from '@/hooks/drafts/useDraftForm';
import type { RegisterTarget } from '@/hooks/drafts/useScrollTargets';
import { spacing } from '@/theme';

import { DraftField } from './DraftField';
import { DraftListField } from './DraftListField';

type Binding = { form: DraftForm; template: Template; registerTarget: RegisterTarget };

const TemplateFieldView = memo(function TemplateFieldView(
  props: Binding & { field: TemplateField },
) {
  const { form, template, registerTarget, field } = props;
  const commonProps = {
    control: form.control,
    registerTarget,
    example: template.exampleValues[field.key],
  };
  return field.type === 'list' ? (
    <DraftListField
      {...commonProps}
      field={field}
      getItems={(key) => form.getValues(`values.${key}`)}
    />
  ) : (
    <DraftField {...commonProps} field={field} path={field.key} />
  );
});

type Props = Binding & { fields: TemplateField[] };

/** One flat list of keyed children, so that a field keeps its focus when others mount or unmount. */
export function DraftFields({ fields, ...binding }: Props) {
  return fields.flatMap((field, index) => [
    field.group !== fields[index - 1]?.group && (
      <Typography
        key={`group:${field.key}`}
        variant="groupTitle"
        role="heading"
        style={styles.groupTitle}
      >
        {field.group}
      </Typography>
    ),
    <TemplateFieldView {...binding} key={field.key} field={field} />,
  ]);
}

const styles = StyleSheet.create({
  groupTitle: { marginTop: spacing.md },
});
