import type { CaseCourt } from '@contracts/cases';

import type { SqlDatabase } from '@/services/types';

import type { Standing } from './caseRecords';

export type Subject = { id: string; title: string; principleCount: number };
/** `id` is `<subject id>/<topic id>`. */
export type Topic = Subject & { subjectTitle: string };

export type ListedPrinciple = Standing & {
  id: string;
  text: string;
  caseId: string;
  caseName: string;
  court: CaseCourt;
  year: number;
};

export type PrincipleSource = { topicId: string; firstLine: number; lastLine: number };

const TOPICS_SQL = `SELECT id, title, subject_title AS subjectTitle,
    (SELECT count(*) FROM principles WHERE topic_id = case_topics.id) AS principleCount
  FROM case_topics`;

export function listSubjects(library: SqlDatabase): Promise<Subject[]> {
  return library.getAll<Subject>(
    `SELECT subject_id AS id, subject_title AS title, count(topic_id) AS principleCount
     FROM case_topics LEFT JOIN principles ON topic_id = case_topics.id
     GROUP BY subject_id ORDER BY subject_title`,
  );
}

/** Lists the subject's topics that have a principle, in the order of the taxonomy. */
export function listTopics(library: SqlDatabase, subjectId: string): Promise<Topic[]> {
  return library.getAll<Topic>(
    `${TOPICS_SQL} WHERE subject_id = ? AND principleCount > 0 ORDER BY position`,
    [subjectId],
  );
}

export function getTopic(library: SqlDatabase, topicId: string) {
  return library.getFirst<Topic>(`${TOPICS_SQL} WHERE id = ?`, [topicId]);
}

/** Lists the Supreme Court first. Within a court, current law leads, newest first. */
export function listPrinciples(library: SqlDatabase, topicId: string): Promise<ListedPrinciple[]> {
  return library.getAll<ListedPrinciple>(
    `SELECT sections.id, body AS text, case_id AS caseId, title AS caseName, court, year,
       later_treatment AS laterTreatment, former_law AS formerLaw, is_obiter AS isObiter
     FROM principles
     JOIN sections ON sections.id = principles.section_id
     JOIN cases ON cases.document_id = principles.case_id
     JOIN documents ON documents.id = principles.case_id
     WHERE topic_id = ?
     ORDER BY court <> 'supreme', later_treatment IS NOT NULL, former_law IS NOT NULL, year DESC,
       case_id, position`,
    [topicId],
  );
}

export function getPrincipleSource(library: SqlDatabase, sectionId: string) {
  return library.getFirst<PrincipleSource>(
    `SELECT topic_id AS topicId, first_line AS firstLine, last_line AS lastLine
     FROM principles WHERE section_id = ?`,
    [sectionId],
  );
}
