import {
  type DraftValues,
  draftValuesSchema,
  type Template,
  type TemplateField,
  templateSchema,
} from '@contracts/templates';
import { z } from 'zod';

import { jsonColumnSchema, parseReadableRows } from '@/lib/userData/storedRows';
import type { SqlDatabase } from '@/services/types';

import type { Draft } from './drafts';
import { isFieldFilled } from './fieldValues';

export type ReusableCaption = {
  draftId: string;
  title: string;
  description: string;
  values: DraftValues;
};

const MAXIMUM_CAPTION_COUNT = 20;
const MAXIMUM_SOURCE_DRAFT_COUNT = 100;

const captionSourceSchema = z.object({
  id: z.string(),
  title: z.string(),
  captionFields: jsonColumnSchema.pipe(templateSchema.shape.fields),
  values: jsonColumnSchema.pipe(draftValuesSchema),
});
type CaptionSource = z.infer<typeof captionSourceSchema>;

function listCaptionFields(template: Template) {
  return template.fields.filter(({ scope }) => scope === 'caption');
}

/** Other fields with `scope: caption`, such as the persons to be served, have another `group`. */
function isPrintedInCaption({ group }: TemplateField): boolean {
  return group === 'Caption';
}

function isPartyList(field: TemplateField): boolean {
  return field.type === 'list' && isPrintedInCaption(field);
}

export function hasReusableCaption(template: Template): boolean {
  return listCaptionFields(template).some(isPartyList);
}

/** Returns null unless `source` names a party that the caption of `target` also has. */
function extractCaption(source: CaptionSource, target: Template): ReusableCaption | null {
  const targetKeys = listCaptionFields(target).map(({ key }) => key);
  const fields = source.captionFields.filter(
    (field) =>
      targetKeys.includes(field.key) &&
      (isPrintedInCaption(field) || isFieldFilled(field, source.values)),
  );
  const partyFields = fields.filter(
    (field) => isPartyList(field) && isFieldFilled(field, source.values),
  );
  if (partyFields.length === 0) return null;
  const values = Object.fromEntries(
    Object.entries(source.values).filter(([key]) => fields.some((field) => field.key === key)),
  );
  const firstParties = partyFields.flatMap(({ key }) => {
    const items = values[key];
    return Array.isArray(items) ? (items.find(({ item }) => item)?.item ?? []) : [];
  });
  return { draftId: source.id, title: source.title, description: firstParties.join(' v '), values };
}

/** Lists the distinct captions of the most recent other drafts. Unreadable drafts offer none. */
export async function listReusableCaptions(userDatabase: SqlDatabase, target: Draft) {
  // SQLite extracts the caption's fields, because validating every whole template takes seconds.
  const rows = await userDatabase.getAll(
    `SELECT id, title, field_values AS "values",
       (SELECT json_group_array(json(value)) FROM json_each(template, '$.fields')
        WHERE type = 'object' AND value ->> 'scope' = 'caption') AS captionFields
     FROM drafts WHERE rowid IN (
       SELECT rowid FROM drafts WHERE id <> ? ORDER BY updated_at DESC, rowid DESC LIMIT ?
     ) AND json_valid(template) AND json_valid(field_values)
     ORDER BY updated_at DESC, rowid DESC`,
    [target.id, MAXIMUM_SOURCE_DRAFT_COUNT],
  );
  const printedFields = listCaptionFields(target.template).filter(isPrintedInCaption);
  const captionsByValues = new Map<string, ReusableCaption>();
  for (const source of parseReadableRows(captionSourceSchema, rows)) {
    const caption = extractCaption(source, target.template);
    if (caption === null) continue;
    const valuesKey = JSON.stringify(printedFields.map(({ key }) => caption.values[key]));
    const newerCaption = captionsByValues.get(valuesKey) ?? caption;
    // An affidavit has no persons to be served, so an older motion of the same suit supplies them.
    const values = { ...caption.values, ...newerCaption.values };
    captionsByValues.set(valuesKey, { ...newerCaption, values });
  }
  return [...captionsByValues.values()].slice(0, MAXIMUM_CAPTION_COUNT);
}
