import type { DocumentType, LegalStatus, SectionKind } from '@contracts/library';
import type { Database } from 'better-sqlite3';

export type IndexedPassage = {
  rowId: number;
  id: string;
  documentId: string;
  documentType: DocumentType;
  status: LegalStatus | null;
  kind: SectionKind;
  number: string | null;
  title: string;
  /** A JSON array, or null for a case. */
  aliases: string | null;
  heading: string;
  division: string;
  body: string;
  summary: string | null;
  keywords: string | null;
  /** 1 for repealed law whose replacement's text is held. */
  isReplaced: number;
  /** 1 for a principle that is obiter or rests on former law. */
  isQualified: number;
  citingCaseCount: number;
};

/**
 * Lists what the assistant may quote, by ascending `rowId`. It leaves out reversed and overruled
 * cases, and the schedules and subsidiary legislation of repealed law.
 */
export function listPassages(database: Database): IndexedPassage[] {
  return database
    .prepare<[], IndexedPassage>(
      `SELECT sections.row_id AS rowId, sections.id, documents.id AS documentId,
         documents.type AS documentType, documents.status, sections.kind, sections.number, documents.title,
         instruments.aliases, sections.heading, sections.division, sections.body,
         guides.summary, guides.keywords,
         documents.status IS 'repealed' AND EXISTS (
           SELECT 1 FROM json_each(instruments.details, '$.replacedBy')
           JOIN documents AS replacements ON replacements.id = value ->> 'documentId'
           WHERE replacements.section_count > 0
         ) AS isReplaced,
         coalesce(principles.is_obiter OR principles.former_law IS NOT NULL, 0) AS isQualified,
         CASE documents.type
           WHEN 'case' THEN (SELECT count(*) FROM case_citations WHERE cited_case_id = documents.id)
           ELSE (SELECT count(*) FROM section_citations WHERE section_id = sections.id)
         END AS citingCaseCount
       FROM sections
       JOIN documents ON documents.id = sections.document_id
       LEFT JOIN instruments ON instruments.document_id = documents.id
       LEFT JOIN cases ON cases.document_id = documents.id
       LEFT JOIN principles ON principles.section_id = sections.id
       LEFT JOIN guides ON guides.section_id = sections.id
       WHERE sections.body != '' AND CASE
         WHEN documents.type = 'case' THEN cases.later_treatment IS NULL
           AND (sections.kind = 'principle' OR sections.id = documents.id || '/held')
         WHEN documents.status = 'repealed' THEN sections.kind = 'provision'
         ELSE documents.type IN ('act', 'rule') AND sections.kind != 'preamble'
       END
       ORDER BY sections.row_id`,
    )
    .all();
}
