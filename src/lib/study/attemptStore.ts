import { optionIndexSchema, type Question, questionSchema } from '@contracts/questions';
import { z } from 'zod';

import { UserFacingError } from '@/lib/errors/UserFacingError';
import { jsonColumnSchema, parseReadableRows } from '@/lib/userData/storedRows';
import type { SqlDatabase } from '@/services/types';

import {
  type Attempt,
  attemptHeaderSchema,
  isCorrect,
  QUIZ_MODES,
  type QuizItem,
  type QuizMode,
} from './attempt';
import { buildReviewStatements } from './reviewSchedule';

export type NewAttempt = { mode: QuizMode; title: string; questions: Question[] };

/** Selects an `AttemptHeader` from `quiz_attempts`. */
export const ATTEMPT_COLUMNS = `id, mode, title, current_index AS currentIndex,
  started_at AS startedAt, deadline_at AS deadlineAt, finished_at AS finishedAt`;

const itemSchema = z.object({
  question: jsonColumnSchema.pipe(questionSchema),
  selectedIndex: optionIndexSchema.nullable(),
  isFlagged: z.coerce.boolean(),
});
const attemptSchema = attemptHeaderSchema
  .extend({ items: z.array(itemSchema) })
  .refine(({ currentIndex, items }) => currentIndex < items.length);

const unfinishedAttemptSchema = attemptHeaderSchema.extend({
  answeredCount: z.int(),
  questionCount: z.int(),
});
export type UnfinishedAttempt = z.infer<typeof unfinishedAttemptSchema>;

export async function insertAttempt(
  userDatabase: SqlDatabase,
  { mode, title, questions }: NewAttempt,
  { id, nowEpochMs }: { id: string; nowEpochMs: number },
): Promise<void> {
  const { questionDurationMs } = QUIZ_MODES[mode];
  const deadlineAt = questionDurationMs && nowEpochMs + questionDurationMs * questions.length;
  await userDatabase.runTransaction([
    {
      sql: `INSERT INTO quiz_attempts (id, mode, title, started_at, deadline_at, updated_at)
            VALUES (?, ?, ?, ?, ?, ?)`,
      parameters: [id, mode, title, nowEpochMs, deadlineAt, nowEpochMs],
    },
    {
      sql: `INSERT INTO quiz_items (attempt_id, position, question_id, subject, updated_at, question)
            SELECT ?, key, value ->> 'id', value ->> 'subject', ?, value FROM json_each(?)`,
      parameters: [id, nowEpochMs, JSON.stringify(questions)],
    },
  ]);
}

export async function getAttempt(userDatabase: SqlDatabase, id: string): Promise<Attempt | null> {
  const header = await userDatabase.getFirst<object>(
    `SELECT ${ATTEMPT_COLUMNS} FROM quiz_attempts WHERE id = ?`,
    [id],
  );
  if (header === null) return null;
  const items = await userDatabase.getAll(
    `SELECT question, selected_index AS selectedIndex, is_flagged AS isFlagged
     FROM quiz_items WHERE attempt_id = ? ORDER BY position`,
    [id],
  );
  const result = attemptSchema.safeParse({ ...header, items });
  if (result.success) return result.data;
  throw new UserFacingError(
    `Stored attempt does not match attemptSchema: id=${id}`,
    'This attempt is damaged and can’t be opened.',
    { cause: result.error },
  );
}

export async function listUnfinishedAttempts(userDatabase: SqlDatabase) {
  const rows = await userDatabase.getAll(
    `SELECT ${ATTEMPT_COLUMNS}, count(selected_index) AS answeredCount, count(*) AS questionCount
     FROM quiz_attempts CROSS JOIN quiz_items ON attempt_id = id
     WHERE finished_at IS NULL GROUP BY id ORDER BY started_at DESC`,
  );
  return parseReadableRows(unfinishedAttemptSchema, rows);
}

/** Does nothing to a finished attempt. */
export async function saveItem(
  userDatabase: SqlDatabase,
  { attemptId, position, item }: { attemptId: string; position: number; item: QuizItem },
  nowEpochMs: number,
): Promise<void> {
  await userDatabase.run(
    `UPDATE quiz_items SET selected_index = ?, is_correct = ?, is_flagged = ?, updated_at = ?
     WHERE attempt_id = ? AND position = ?
       AND (SELECT finished_at IS NULL FROM quiz_attempts WHERE id = attempt_id)`,
    [
      item.selectedIndex,
      Number(isCorrect(item)),
      Number(item.isFlagged),
      nowEpochMs,
      attemptId,
      position,
    ],
  );
}

export async function saveCurrentIndex(
  userDatabase: SqlDatabase,
  { id, currentIndex }: Attempt,
  nowEpochMs: number,
): Promise<void> {
  await userDatabase.run(
    `UPDATE quiz_attempts SET current_index = ?, updated_at = ?
     WHERE id = ? AND finished_at IS NULL`,
    [currentIndex, nowEpochMs, id],
  );
}

/**
 * Finishes the stored attempt and schedules its reviews in one transaction. An attempt that is
 * already finished is returned unchanged. An expired one is recorded as finished at its deadline.
 */
export async function finishAttempt(
  userDatabase: SqlDatabase,
  id: string,
  nowEpochMs: number,
): Promise<Attempt> {
  const attempt = await getAttempt(userDatabase, id);
  if (attempt === null) throw new Error(`Unknown attempt: id=${id}`);
  if (attempt.finishedAt !== null) return attempt;
  const finishedAt = Math.min(nowEpochMs, attempt.deadlineAt ?? Infinity);
  await userDatabase.runTransaction([
    ...(await buildReviewStatements(userDatabase, attempt.items, finishedAt)),
    {
      sql: 'UPDATE quiz_attempts SET finished_at = ?, updated_at = ? WHERE id = ?',
      parameters: [finishedAt, nowEpochMs, id],
    },
  ]);
  return { ...attempt, finishedAt };
}

export function deleteAttempt(userDatabase: SqlDatabase, id: string): Promise<void> {
  return userDatabase.runTransaction([
    { sql: 'DELETE FROM quiz_items WHERE attempt_id = ?', parameters: [id] },
    { sql: 'DELETE FROM quiz_attempts WHERE id = ?', parameters: [id] },
  ]);
}
