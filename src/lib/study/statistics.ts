import { SUBJECT_IDS, type SubjectId, subjectIdSchema } from '@contracts/questions';
import { z } from 'zod';

import { jsonColumnSchema, parseReadableRows } from '@/lib/userData/storedRows';
import type { SqlDatabase } from '@/services/types';

import {
  attemptHeaderSchema,
  compareWeakestFirst,
  type Score,
  type StudyDatabases,
  type SubjectScore,
  sumScores,
} from './attempt';
import { ATTEMPT_COLUMNS } from './attemptStore';
import { filterBySubject, listTopics, type Topic } from './topics';

const pastAttemptSchema = attemptHeaderSchema.extend({
  finishedAt: z.int(),
  scores: jsonColumnSchema.pipe(
    z.array(z.object({ subject: subjectIdSchema, correctCount: z.int(), questionCount: z.int() })),
  ),
});
export type PastAttempt = z.infer<typeof pastAttemptSchema>;

/** `scores` holds one score for each attempt, oldest first. The counts are their totals. */
export type SubjectTrend = SubjectScore & { scores: Score[] };

/** `score` counts only the latest answer to each question. */
export type TopicProgress = { topic: Topic; score: Score };

const TREND_ATTEMPT_COUNT = 10;
const WEAK_TOPIC_COUNT = 5;
const MINIMUM_WEAK_TOPIC_ANSWER_COUNT = 2;

/** Lists the finished attempts, latest first. */
export async function listPastAttempts(userDatabase: SqlDatabase): Promise<PastAttempt[]> {
  const rows = await userDatabase.getAll(
    `SELECT ${ATTEMPT_COLUMNS},
       (SELECT json_group_array(json_object(
          'subject', subject, 'correctCount', correct_count, 'questionCount', question_count))
        FROM (SELECT subject, sum(is_correct) AS correct_count, count(*) AS question_count
              FROM quiz_items WHERE attempt_id = id GROUP BY subject)) AS scores
     FROM quiz_attempts WHERE finished_at IS NOT NULL ORDER BY finished_at DESC`,
  );
  return parseReadableRows(pastAttemptSchema, rows);
}

/** Keeps the attempts that include `subject`, each with that subject's score only. */
export function filterAttemptsBySubject(attempts: PastAttempt[], subject: SubjectId) {
  return attempts
    .map((attempt) => ({ ...attempt, scores: filterBySubject(attempt.scores, subject) }))
    .filter(({ scores }) => scores.length > 0);
}

/** Sorts weakest first. Excludes retries and reviews, because they repeat only missed questions. */
export function buildSubjectTrends(attempts: PastAttempt[]): SubjectTrend[] {
  const allScores = attempts
    .filter(({ mode }) => mode !== 'retry' && mode !== 'review')
    .flatMap((attempt) => attempt.scores);
  return SUBJECT_IDS.map((subject) => {
    const scores = filterBySubject(allScores, subject).slice(0, TREND_ATTEMPT_COUNT).reverse();
    return { subject, scores, ...sumScores(scores) };
  })
    .filter(({ scores }) => scores.length > 0)
    .sort(compareWeakestFirst);
}

/** Retries are left out, because they follow straight after the explanation. */
export async function listTopicProgress({
  library,
  userDatabase,
}: StudyDatabases): Promise<TopicProgress[]> {
  const [topics, questions, answers] = await Promise.all([
    listTopics(library),
    library.getAll<{ id: string; noteId: string }>('SELECT id, note_id AS noteId FROM questions'),
    // SQLite takes `is_correct` from the row that holds the maximum.
    userDatabase.getAll<{ id: string; correctCount: number }>(
      `SELECT question_id AS id, is_correct AS correctCount, max(finished_at)
       FROM quiz_items JOIN quiz_attempts ON quiz_attempts.id = attempt_id
       WHERE finished_at IS NOT NULL AND mode <> 'retry' AND selected_index IS NOT NULL
       GROUP BY question_id`,
    ),
  ]);
  const noteIdsByQuestionId = new Map(questions.map(({ id, noteId }) => [id, noteId]));
  const progressByNoteId = new Map<string | undefined, TopicProgress>(
    topics.map((topic) => [topic.id, { topic, score: sumScores([]) }]),
  );
  for (const { id, correctCount } of answers) {
    const progress = progressByNoteId.get(noteIdsByQuestionId.get(id));
    if (progress) progress.score = sumScores([progress.score, { correctCount, questionCount: 1 }]);
  }
  return [...progressByNoteId.values()];
}

export function selectWeakestTopics(progress: TopicProgress[]): TopicProgress[] {
  return progress
    .filter(
      ({ score: { correctCount, questionCount } }) =>
        questionCount >= MINIMUM_WEAK_TOPIC_ANSWER_COUNT && correctCount < questionCount,
    )
    .sort((first, second) => compareWeakestFirst(first.score, second.score))
    .slice(0, WEAK_TOPIC_COUNT);
}
