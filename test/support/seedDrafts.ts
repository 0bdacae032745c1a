import path from 'node:path';

import type { DraftValues, Template } from '@contracts/templates';

import { saveDraft } from '@/lib/drafts/drafts';
import type { SqlDatabase } from '@/services/types';

import { CONTENT_DIRECTORY } from '../../pipeline/build/directories';
import { compileTemplates } from '../../pipeline/templates/compileTemplates';

let contentTemplates: Template[] | undefined;

/** The app's own templates, which compile without the corpus. */
export function listContentTemplates(): Template[] {
  contentTemplates ??= compileTemplates(path.join(CONTENT_DIRECTORY, 'templates')).map(
    ({ value }) => value,
  );
  return contentTemplates;
}

export function getContentTemplate(templateId: string): Template {
  const template = listContentTemplates().find(({ id }) => id === templateId);
  if (!template) throw new Error(`Unknown template: templateId=${templateId}`);
  return template;
}

/** Saves the template's worked example as a draft whose id is `templateId`. */
export function seedExampleDraft(
  userDatabase: SqlDatabase,
  templateId: string,
  { title = '', values }: { title?: string; values?: DraftValues } = {},
) {
  const template = getContentTemplate(templateId);
  const draft = {
    id: templateId,
    title,
    template,
    values: { ...template.exampleValues, ...values },
  };
  return saveDraft(userDatabase, draft, Date.now());
}
