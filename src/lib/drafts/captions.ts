import type { DraftValues, Template } from '@contracts/templates';

import type { SqlDatabase } from '@/services/types';

import { type Draft, getDraft, listDrafts } from './drafts';
import { isFieldFilled } from './fieldValues';

export type ReusableCaption = {
  draftId: string;
  title: string;
  description: string;
  values: DraftValues;
};

const MAXIMUM_CAPTION_COUNT = 20;

function listCaptionFields(template: Template) {
  return template.fields.filter(({ scope }) => scope === 'caption');
}

export function hasReusableCaption(template: Template): boolean {
  return listCaptionFields(template).some(({ type }) => type === 'list');
}

/** Returns null unless `source` names a party that the caption of `target` also has. */
function extractCaption(source: Draft, target: Template): ReusableCaption | null {
  const targetKeys = listCaptionFields(target).map(({ key }) => key);
  const fields = listCaptionFields(source.template).filter(({ key }) => targetKeys.includes(key));
  const partyFields = fields.filter(
    (field) => field.type === 'list' && isFieldFilled(field, source.values),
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
  const captionsByValues = new Map<string, ReusableCaption>();
  for (const { id } of await listDrafts(userDatabase)) {
    if (captionsByValues.size === MAXIMUM_CAPTION_COUNT) break;
    if (id === target.id) continue;
    const source = await getDraft(userDatabase, id).catch(() => null);
    const caption = source && extractCaption(source, target.template);
    const valuesKey = JSON.stringify(caption?.values);
    if (caption && !captionsByValues.has(valuesKey)) captionsByValues.set(valuesKey, caption);
  }
  return [...captionsByValues.values()];
}
