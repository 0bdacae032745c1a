import { WRITTEN_DEFINITION_SLUG } from '@contracts/terms';

import { foldText } from '@/lib/search/foldText';
import type { SqlDatabase } from '@/services/types';

export const TERM_PAGE_SIZE = 60;
const PREVIEW_LENGTH = 160;

export type ListedTerm = { id: string; title: string; subtitle: string; preview: string };
export type DefinitionSource = {
  sectionId: string;
  documentId: string;
  label: string;
  scope: string;
};

/** Case, accents and punctuation do not distinguish terms: "Nolle-Prosequi" is "nolle-prosequi". */
export function buildTermSlug(text: string): string {
  return (foldText(text).match(/[a-z0-9]+/g) ?? []).join('-');
}

export function buildTermId(term: string): string {
  return `term-${buildTermSlug(term)}`;
}

export function isWrittenDefinition(sectionId: string): boolean {
  return sectionId.endsWith(`/${WRITTEN_DEFINITION_SLUG}`);
}

/** Returns one page, A–Z, of the terms that start with `prefix` and follow `afterId`. */
export function listTerms(
  library: SqlDatabase,
  prefix: string,
  afterId = '',
): Promise<ListedTerm[]> {
  // A term's id is its slug, so the primary key serves as the prefix index. "~" sorts after a slug.
  const idPrefix = buildTermId(prefix);
  return library.getAll<ListedTerm>(
    `SELECT documents.id, title, subtitle, substr(body, 1, ${PREVIEW_LENGTH}) AS preview
     FROM documents CROSS JOIN sections ON sections.document_id = documents.id AND position = 0
     WHERE documents.id >= max(?, ?) AND documents.id <> ? AND documents.id < ? AND +type = 'term'
     ORDER BY documents.id LIMIT ${TERM_PAGE_SIZE}`,
    [idPrefix, afterId, afterId, `${idPrefix}~`],
  );
}

/** Returns the provision that a term's section quotes, or null for a written definition. */
export function getDefinitionSource(library: SqlDatabase, termSectionId: string) {
  return library.getFirst<DefinitionSource>(
    `SELECT sections.id AS sectionId, sections.document_id AS documentId, label, scope
     FROM definition_sources JOIN sections ON sections.id = source_section_id
     WHERE term_section_id = ?`,
    [termSectionId],
  );
}
