import {
  type Question,
  QUESTION_SET_KINDS,
  type QuestionSetKind,
  type SubjectId,
} from '@contracts/questions';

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
type Candidate = CandidateRow & { answerCount: number };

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
): Promise<Candidate[]> {
  const [rows, answerCounts] = await Promise.all([
    library.getAll<CandidateRow>(
      `SELECT id, set_id AS setId, set_kind AS setKind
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

function selectLeastAnsweredIds(candidates: Candidate[], questionCount: number): string[] {
  return [...candidates]
    .sort(compareAnswerCounts)
    .slice(0, questionCount)
    .map(({ id }) => id);
}

/** Returns the ids of the whole set of `kind` with the fewest answers per question, if one exists. */
function selectLeastAnsweredSet(candidates: Candidate[], kind: QuestionSetKind): string[] {
  const setCandidates = candidates.filter(({ setKind }) => setKind === kind);
  const [leastAnsweredSet] = [...new Set(setCandidates.map(({ setId }) => setId))]
    .map((setId) => {
      const members = setCandidates.filter((candidate) => candidate.setId === setId);
      const totalAnswerCount = members.reduce((sum, { answerCount }) => sum + answerCount, 0);
      return { ids: members.map(({ id }) => id), answerCount: totalAnswerCount / members.length };
    })
    .sort(compareAnswerCounts);
  return leastAnsweredSet?.ids ?? [];
}

/** Draws at most `questionCount` at random: unanswered questions first, then the least answered. */
export async function drawQuestions(
  databases: StudyDatabases,
  { subject, noteId, questionCount, isStandaloneOnly }: Draw,
): Promise<Question[]> {
  const candidates = (await listCandidates(databases, subject, noteId)).filter(
    ({ setId }) => !isStandaloneOnly || setId === null,
  );
  return listQuestions(databases.library, selectLeastAnsweredIds(candidates, questionCount));
}

/** Draws one whole set of each kind, then standalone questions up to `questionCount`. */
export async function drawQuestionsWithSets(
  databases: StudyDatabases,
  subject: SubjectId,
  questionCount: number,
): Promise<Question[]> {
  const candidates = await listCandidates(databases, subject);
  const setMemberIds = QUESTION_SET_KINDS.flatMap((kind) =>
    selectLeastAnsweredSet(candidates, kind),
  );
  const standaloneIds = selectLeastAnsweredIds(
    candidates.filter(({ setId }) => setId === null),
    questionCount - setMemberIds.length,
  );
  return listQuestions(databases.library, [...setMemberIds, ...standaloneIds]);
}
