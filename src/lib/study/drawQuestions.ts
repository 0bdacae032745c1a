import type { Question, SubjectId } from '@contracts/questions';

import type { SqlDatabase } from '@/services/types';

import type { StudyDatabases } from './attempt';

type Draw = { subject: SubjectId; noteId?: string; questionCount: number };

/** Keeps the order of `questionIds`, and leaves out those that the library does not hold. */
export async function listQuestions(
  library: SqlDatabase,
  questionIds: string[],
): Promise<Question[]> {
  const rows = await library.getAll<{ question: string }>(
    `SELECT question FROM json_each(?) AS requested
     JOIN questions ON questions.id = requested.value ORDER BY requested.key`,
    [JSON.stringify(questionIds)],
  );
  return rows.map((row) => JSON.parse(row.question) as Question);
}

/** Draws at most `questionCount` at random: unseen questions first, then the least often answered. */
export async function drawQuestions(
  { library, userDatabase }: StudyDatabases,
  { subject, noteId, questionCount }: Draw,
): Promise<Question[]> {
  const [candidates, answerCounts] = await Promise.all([
    library.getAll<{ id: string }>(
      `SELECT id FROM questions WHERE subject = ? AND note_id = coalesce(?, note_id)
       ORDER BY random()`,
      [subject, noteId ?? null],
    ),
    userDatabase.getAll<{ id: string; answerCount: number }>(
      `SELECT question_id AS id, count(selected_index) AS answerCount FROM quiz_items
       WHERE subject = ? GROUP BY question_id`,
      [subject],
    ),
  ]);
  const answerCountsById = new Map(answerCounts.map(({ id, answerCount }) => [id, answerCount]));
  const questionIds = candidates
    .map(({ id }) => ({ id, answerCount: answerCountsById.get(id) ?? 0 }))
    .sort((first, second) => first.answerCount - second.answerCount)
    .slice(0, questionCount)
    .map(({ id }) => id);
  return listQuestions(library, questionIds);
}
