import { SUBJECT_IDS, type SubjectId } from '@contracts/questions';

import type { SqlDatabase } from '@/services/types';

/** `id` is the document id of the topic's note. */
export type Topic = {
  id: string;
  subject: SubjectId;
  title: string;
  summary: string;
  questionCount: number;
};

/** Lists every topic, by subject and then in syllabus order. */
export async function listTopics(library: SqlDatabase): Promise<Topic[]> {
  const topics = await library.getAll<Topic>(
    `SELECT documents.id, subject, title, summary,
       (SELECT count(*) FROM questions
        WHERE questions.subject = study_notes.subject AND note_id = documents.id) AS questionCount
     FROM study_notes JOIN documents ON documents.id = document_id
     ORDER BY syllabus_order, sort_key`,
  );
  return SUBJECT_IDS.flatMap((subject) => filterBySubject(topics, subject));
}

export function filterBySubject<Item extends { subject: SubjectId }>(
  items: Item[],
  subject: SubjectId,
): Item[] {
  return items.filter((item) => item.subject === subject);
}

export function countQuestions(topics: Topic[]): number {
  return topics.reduce((sum, topic) => sum + topic.questionCount, 0);
}
