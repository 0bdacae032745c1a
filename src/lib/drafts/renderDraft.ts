import type { DraftValues, SimpleField, Template, TemplateField } from '@contracts/templates';

import { buildBlocks } from './buildBlocks';
import type { DraftDocument } from './documentModel';
import { evaluateBody } from './evaluateBody';
import { formatValue, isFieldFilled, isItemFilled, readItems, readText } from './fieldValues';
import { parseBody } from './parseBody';

/** `path` is `tenant`, or `prayers.0.item` within a list. */
export type FieldError = { path: string; message: string };

function evaluateTemplate({ body, fields }: Template, values: DraftValues) {
  const { segments, activeKeys } = evaluateBody(parseBody(body), fields, values);
  return { segments, activeFields: fields.filter(({ key }) => activeKeys.has(key)) };
}

/** Returns the document, and the fields that its selected clauses use. */
export function renderDraft(template: Template, values: DraftValues) {
  const { segments, activeFields } = evaluateTemplate(template, values);
  const document: DraftDocument = {
    fontSizePoints: template.isLargePrint ? 14 : 12,
    lineSpacing: template.isLargePrint ? 1.5 : 1.15,
    blocks: buildBlocks(segments),
  };
  return { document, activeFields };
}

function validateSimpleField(field: SimpleField, values: DraftValues, path: string): FieldError[] {
  const text = readText(field, values);
  if (text === '') {
    const action =
      field.type === 'date' || field.type === 'choice' ? 'Choose this' : 'Fill this in';
    return field.isRequired ? [{ path, message: `${action} to export.` }] : [];
  }
  const value = formatValue(field, text);
  return 'errorMessage' in value ? [{ path, message: value.errorMessage }] : [];
}

function validateField(field: TemplateField, values: DraftValues): FieldError[] {
  if (field.type !== 'list') return validateSimpleField(field, values, field.key);
  // Empty items are left out of the document, but a required list needs its first.
  const needsFirstItem = field.isRequired && !isFieldFilled(field, values);
  const items = needsFirstItem ? [{}] : readItems(field, values);
  return items.flatMap((item, index) =>
    needsFirstItem || isItemFilled(field, item)
      ? field.itemFields.flatMap((itemField) =>
          validateSimpleField(itemField, item, `${field.key}.${index}.${itemField.key}`),
        )
      : [],
  );
}

/** Lists the errors that block an export, in the order of the form. */
export function validateDraft(template: Template, values: DraftValues): FieldError[] {
  return evaluateTemplate(template, values).activeFields.flatMap((field) =>
    validateField(field, values),
  );
}
