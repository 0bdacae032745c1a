import type {
  InstrumentDetails,
  InstrumentKind,
  LibraryDocument,
  Section,
} from '@contracts/library';

import type { SqlDatabase } from '@/services/types';

/** Selects a `LibraryDocument` from `documents`. */
export const DOCUMENT_COLUMNS = `documents.id, documents.type, documents.title,
  documents.short_title AS shortTitle, documents.subtitle, documents.year,
  documents.jurisdiction, documents.status, documents.section_count AS sectionCount`;

/** Selects a `Section` from `sections`. */
export const SECTION_COLUMNS = `sections.id, sections.document_id AS documentId, sections.position,
  sections.kind, sections.number, sections.label, sections.heading, sections.division,
  sections.body`;

export type Instrument = InstrumentDetails & { kind: InstrumentKind; chapter: string | null };

export function getDocument(library: SqlDatabase, documentId: string) {
  return library.getFirst<LibraryDocument>(
    `SELECT ${DOCUMENT_COLUMNS} FROM documents WHERE id = ?`,
    [documentId],
  );
}

export function getSection(library: SqlDatabase, sectionId: string) {
  return library.getFirst<Section>(`SELECT ${SECTION_COLUMNS} FROM sections WHERE id = ?`, [
    sectionId,
  ]);
}

export async function getInstrument(
  library: SqlDatabase,
  documentId: string,
): Promise<Instrument | null> {
  const row = await library.getFirst<Pick<Instrument, 'kind' | 'chapter'> & { details: string }>(
    'SELECT kind, chapter, details FROM instruments WHERE document_id = ?',
    [documentId],
  );
  if (row === null) return null;
  return {
    kind: row.kind,
    chapter: row.chapter,
    ...(JSON.parse(row.details) as InstrumentDetails),
  };
}
