import type { SqlDatabase } from '@/services/types';

export type TextSource = { name: string; licence: string | null; instrumentCount: number };

export type LibraryCounts = {
  actCount: number;
  actWithTextCount: number;
  repealedActCount: number;
  courtRuleCount: number;
  caseCount: number;
  principleCount: number;
  noteCount: number;
  termCount: number;
  questionCount: number;
  templateCount: number;
  judgmentCount: number;
};

export async function countLibraryContent(library: SqlDatabase): Promise<LibraryCounts> {
  const [counts] = await library.getAll<LibraryCounts>(
    `SELECT
       count(*) FILTER (WHERE type = 'act') AS actCount,
       count(*) FILTER (WHERE type = 'act' AND section_count > 0) AS actWithTextCount,
       count(*) FILTER (WHERE type = 'act' AND section_count > 0 AND status = 'repealed') AS repealedActCount,
       count(*) FILTER (WHERE kind = 'rules' AND section_count > 0) AS courtRuleCount,
       count(*) FILTER (WHERE type = 'case') AS caseCount,
       count(*) FILTER (WHERE type = 'note') AS noteCount,
       count(*) FILTER (WHERE type = 'term') AS termCount,
       (SELECT count(*) FROM questions) AS questionCount,
       (SELECT count(*) FROM templates) AS templateCount,
       (SELECT count(*) FROM cases WHERE judgment_availability = 'held') AS judgmentCount,
       (SELECT count(*) FROM documents AS cases CROSS JOIN sections ON sections.document_id = cases.id
        WHERE cases.type = 'case' AND sections.kind = 'principle') AS principleCount
     FROM documents LEFT JOIN instruments ON instruments.document_id = documents.id`,
  );
  if (counts === undefined) throw new Error('Aggregate query on documents returned no row');
  return counts;
}

export function listTextSources(library: SqlDatabase): Promise<TextSource[]> {
  return library.getAll<TextSource>(
    `SELECT details ->> '$.copy.sourceName' AS name, details ->> '$.copy.licence' AS licence, count(*) AS instrumentCount
     FROM instruments WHERE name IS NOT NULL GROUP BY name, licence ORDER BY instrumentCount DESC, name`,
  );
}
