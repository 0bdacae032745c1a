import { type Template, templateSchema } from '@contracts/templates';

import { containsAllWords } from '@/lib/search/containsAllWords';
import type { SqlDatabase } from '@/services/types';

export type TemplateSummary = Pick<Template, 'id' | 'title' | 'category' | 'summary'>;

export function listTemplates(library: SqlDatabase): Promise<TemplateSummary[]> {
  return library.getAll('SELECT id, title, category, summary FROM templates ORDER BY position');
}

export async function getTemplate(library: SqlDatabase, id: string): Promise<Template | null> {
  const row = await library.getFirst<{ definition: string }>(
    'SELECT definition FROM templates WHERE id = ?',
    [id],
  );
  return row && templateSchema.parse(JSON.parse(row.definition));
}

/** A plural in `searchText` matches its singular, and "exparte" matches "Ex Parte". */
export function filterTemplates(templates: TemplateSummary[], searchText: string) {
  const singularText = searchText.replace(/(\w{3})s\b/gi, '$1');
  return templates.filter(({ title, category, summary }) =>
    containsAllWords([title, title.replace(/[ -]/g, ''), category, summary], singularText),
  );
}
