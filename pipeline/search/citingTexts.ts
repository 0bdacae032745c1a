import type { Database } from 'better-sqlite3';

import { parseContentLink } from '@/lib/library/readerLocation';

/** Counts the judgments, and the passages of notes and terms, that cite each section. */
export function countCitations(database: Database): Map<string, number> {
  const links = database
    .prepare<[], string>(
      `SELECT section_id FROM section_citations
       UNION ALL SELECT link FROM (SELECT DISTINCT section_id, link FROM section_links)`,
    )
    .pluck()
    .all();
  const countsBySectionId = new Map<string, number>();
  for (const { sectionId } of links.map(parseContentLink)) {
    if (sectionId) countsBySectionId.set(sectionId, (countsBySectionId.get(sectionId) ?? 0) + 1);
  }
  return countsBySectionId;
}

/** Lists each dictionary term under the first section that its definition cites. */
export function listTermsBySection(database: Database): Map<string, string[]> {
  const rows = database
    .prepare<[], { term: string; link: string }>(
      `SELECT term, link FROM (
         SELECT documents.title AS term, link, row_number() OVER (PARTITION BY documents.id
           ORDER BY position, row_index, text_index, start_offset) AS link_number
         FROM section_links
         JOIN sections ON sections.id = section_links.section_id
         JOIN documents ON documents.id = sections.document_id
         WHERE documents.type = 'term' AND link LIKE '%/%')
       WHERE link_number = 1`,
    )
    .all();
  const termsBySectionId = new Map<string, string[]>();
  for (const { term, link } of rows) {
    const sectionId = parseContentLink(link).sectionId ?? '';
    termsBySectionId.set(sectionId, [...(termsBySectionId.get(sectionId) ?? []), term]);
  }
  return termsBySectionId;
}
