import type { Question, QuestionSetKind, SubjectId } from '@contracts/questions';

import type { SqlDatabase } from '@/services/types';

import type { StudyDatabases } from './attempt';

type Draw = {
  subject: SubjectId;
  noteId?: string;
  questionCount: number;
  /** Excludes the questions that belong to a set. */
  isStandaloneOnly?: boolean;
};

type CandidateRow = { id: string; setId: string | null; setKind: QuestionSetKind | null };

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

/** Lists the questions of `subject`, or of its topic `noteId`, in random order. */
async function listCandidates(
  { library, userDatabase }: StudyDatabases,
  subject: SubjectId,
  noteId?: string,
) {
  const [rows, answerCounts] = await Promise.all([
    library.getAll<CandidateRow>(
      `SELECT id, question ->> '$.questionSet.id' AS setId,
         question ->> '$.questionSet.kind' AS setKind
       FROM questions WHERE subject = ? AND note_id = coalesce(?, note_id) ORDER BY random()`,
      [subject, noteId ?? null],
    ),
    userDatabase.getAll<{ id: string; answerCount: number }>(
      `SELECT question_id AS id, count(selected_index) AS answerCount FROM quiz_items
       WHERE subject = ? GROUP BY question_id`,
      [subject],
    ),
  ]);
  const answerCountsById = new Map(answerCounts.map(({ id, answerCount }) => [id, answerCount]));
  return rows.map((row) => ({ ...row, answerCount: answerCountsById.get(row.id) ?? 0 }));
}

function compareAnswerCounts(first: { answerCount: number }, second: { answerCount: number }) {
  return first.answerCount - second.answerCount;
}

/** Draws at most `questionCount` at random: unanswered questions first, then the least answered. */
export async function drawQuestions(
  databases: StudyDatabases,
  { subject, noteId, questionCount, isStandaloneOnly }: Draw,
): Promise<Question[]> {
  const questionIds = (await listCandidates(databases, subject, noteId))
    .filter(({ setId }) => !isStandaloneOnly || setId === null)
    .sort(compareAnswerCounts)
    .slice(0, questionCount)
    .map(({ id }) => id);
  return listQuestions(databases.library, questionIds);
}

/** Draws the whole set of `kind` with the fewest answers per question, or nothing if none exists. */
export async function drawQuestionSet(
  databases: StudyDatabases,
  subject: SubjectId,
  kind: QuestionSetKind,
): Promise<Question[]> {
  const candidates = (await listCandidates(databases, subject)).filter(
    ({ setKind }) => setKind === kind,
  );
  const [leastAnsweredSet] = [...new Set(candidates.map(({ setId }) => setId))]
    .map((setId) => {
      const members = candidates.filter((candidate) => candidate.setId === setId);
      const totalAnswerCount = members.reduce((sum, { answerCount }) => sum + answerCount, 0);
      return { ids: members.map(({ id }) => id), answerCount: totalAnswerCount / members.length };
    })
    .sort(compareAnswerCounts);
  return listQuestions(databases.library, leastAnsweredSet?.ids ?? []);
}
