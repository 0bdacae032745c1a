import type { SqlDatabase } from '@/services/types';

import { CASE_COLUMNS, type CaseRow, type ListedCase, parseCaseRow } from './caseDirectory';

export const CITATION_RELATIONS = ['cites', 'citedBy', 'citesSection'] as const;
export type CitationRelation = (typeof CITATION_RELATIONS)[number];

/** `subjectId` is a section id for `citesSection`, and otherwise a case id. */
export type CitationRequest = { relation: CitationRelation; subjectId: string };

/** The citing passage. `excerpt` is null when the citing judgment is withheld. */
type Passage = { citingCaseId: string; lineNumber: number; excerpt: string | null };
export type LinkedCase = ListedCase & Passage;

const COLUMNS_BY_RELATION = {
  cites: { table: 'case_citations', subjectColumn: 'case_id', listedColumn: 'cited_case_id' },
  citedBy: { table: 'case_citations', subjectColumn: 'cited_case_id', listedColumn: 'case_id' },
  citesSection: {
    table: 'section_citations',
    subjectColumn: 'section_id',
    listedColumn: 'case_id',
  },
};

/** Lists the Supreme Court first, then the newest. */
export async function listLinkedCases(
  library: SqlDatabase,
  { relation, subjectId }: CitationRequest,
): Promise<LinkedCase[]> {
  const { table, subjectColumn, listedColumn } = COLUMNS_BY_RELATION[relation];
  const rows = await library.getAll<CaseRow & Passage>(
    `SELECT ${CASE_COLUMNS}, case_id AS citingCaseId, line_number AS lineNumber, excerpt
     FROM ${table}
     JOIN cases ON cases.document_id = ${listedColumn}
     JOIN documents ON documents.id = cases.document_id
     WHERE ${subjectColumn} = ? ORDER BY court <> 'supreme', year DESC, sort_key`,
    [subjectId],
  );
  return rows.map(parseCaseRow);
}

export async function countCitingCases(library: SqlDatabase, sectionId: string): Promise<number> {
  const row = await library.getFirst<{ caseCount: number }>(
    'SELECT count(*) AS caseCount FROM section_citations WHERE section_id = ?',
    [sectionId],
  );
  return row?.caseCount ?? 0;
}
