import { z } from 'zod';

import type { SqlDatabase } from '@/services/types';

import { COUNSEL_FIELDS, getCounselDetails } from './counsel';
import { type Draft, getDraft } from './drafts';
import { completeValues } from './fieldValues';
import { getTemplate } from './templates';

/** Names a saved draft, or the template of a new one. */
export const draftLocationSchema = z.object({
  draftId: z.string().optional(),
  templateId: z.string().optional(),
});
export type DraftLocation = z.infer<typeof draftLocationSchema>;

export function buildDraftHref(params: DraftLocation) {
  return { pathname: '/drafts/edit', params } as const;
}

export type OpenedDraft = {
  draft: Draft;
  isNew: boolean;
  /** Keys that are empty in both the saved details and the draft. Autosave stores what is typed for them. */
  unsavedCounselKeys: string[];
};

/** Returns null when neither the draft nor the template exists. */
export async function openDraft(
  { library, userDatabase }: { library: SqlDatabase; userDatabase: SqlDatabase },
  { draftId, templateId }: DraftLocation & { draftId: string },
): Promise<OpenedDraft | null> {
  const savedDraft = await getDraft(userDatabase, draftId);
  const template = savedDraft?.template ?? (await getTemplate(library, templateId ?? ''));
  if (template === null) return null;
  const counselDetails = await getCounselDetails(userDatabase);
  return {
    draft: {
      id: draftId,
      title: savedDraft?.title ?? template.title,
      template,
      values: completeValues(template.fields, savedDraft?.values ?? counselDetails),
    },
    isNew: savedDraft === null,
    unsavedCounselKeys: COUNSEL_FIELDS.map(({ key }) => key).filter(
      (key) => !counselDetails[key] && !savedDraft?.values[key],
    ),
  };
}
