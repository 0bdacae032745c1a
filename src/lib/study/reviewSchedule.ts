import { type Card, createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';
import { z } from 'zod';

import { shiftDays } from '@/lib/diary/dates';
import { getNigerianDate, parseNigerianDateTime } from '@/lib/format/wallClock';
import { jsonColumnSchema, parseReadableRows } from '@/lib/userData/storedRows';
import type { SqlDatabase, SqlStatement } from '@/services/types';

import { isAnswered, isCorrect, type QuizItem, type StudyDatabases } from './attempt';

/** Without short-term steps every interval is a whole number of days, and at least one. */
const scheduler = fsrs({ enable_short_term: false });

const cardSchema = z.object({
  due: z.coerce.date(),
  stability: z.number().positive(),
  difficulty: z.number().min(1),
  elapsed_days: z.number(),
  scheduled_days: z.number(),
  learning_steps: z.number(),
  reps: z.number(),
  lapses: z.number(),
  state: z.enum(State),
  last_review: z.coerce.date(),
});
const cardRowSchema = z.object({ questionId: z.string(), card: jsonColumnSchema.pipe(cardSchema) });

/** Returns the last millisecond of the Nigerian day of `nowEpochMs`. Cards up to it are due. */
function getEndOfDayEpochMs(nowEpochMs: number): number {
  return parseNigerianDateTime(shiftDays(getNigerianDate(nowEpochMs), 1), '00:00') - 1;
}

/**
 * Returns the next card, or null when the schedule is unchanged. A correct answer counts only once
 * the card is due, so repeating a question straight after its explanation does not postpone it.
 */
function scheduleCard(card: Card | undefined, item: QuizItem, nowEpochMs: number): Card | null {
  // ts-fsrs rejects a review that precedes the card's last one.
  const reviewDate = new Date(Math.max(nowEpochMs, card?.last_review?.getTime() ?? 0));
  if (!isCorrect(item)) {
    return scheduler.next(card ?? createEmptyCard(reviewDate), reviewDate, Rating.Again).card;
  }
  if (!card || card.due.getTime() > getEndOfDayEpochMs(nowEpochMs)) return null;
  return scheduler.next(card, reviewDate, Rating.Good).card;
}

/** An unanswered question is not scheduled, because the user may never have read it. */
export async function buildReviewStatements(
  userDatabase: SqlDatabase,
  items: QuizItem[],
  nowEpochMs: number,
): Promise<SqlStatement[]> {
  const rows = await userDatabase.getAll(
    `SELECT question_id AS questionId, card FROM review_cards
     WHERE question_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(items.map((item) => item.question.id))],
  );
  const cardsByQuestionId = new Map(
    parseReadableRows(cardRowSchema, rows).map(({ questionId, card }) => [questionId, card]),
  );
  return items.filter(isAnswered).flatMap((item) => {
    const card = scheduleCard(cardsByQuestionId.get(item.question.id), item, nowEpochMs);
    if (card === null) return [];
    return {
      sql: 'REPLACE INTO review_cards (question_id, card, due_at, updated_at) VALUES (?, ?, ?, ?)',
      parameters: [item.question.id, JSON.stringify(card), card.due.getTime(), nowEpochMs],
    };
  });
}

export type ReviewQueue = {
  /** The longest overdue first. */
  dueQuestionIds: string[];
  /** When the first question that is not yet due falls due. */
  nextDueAt: number | null;
};

/** Leaves out the questions that the library no longer holds. */
export async function getReviewQueue(
  { library, userDatabase }: StudyDatabases,
  nowEpochMs: number,
): Promise<ReviewQueue> {
  const [cards, questions] = await Promise.all([
    userDatabase.getAll<{ id: string; dueAt: number }>(
      'SELECT question_id AS id, due_at AS dueAt FROM review_cards ORDER BY due_at',
    ),
    library.getAll<{ id: string }>('SELECT id FROM questions'),
  ]);
  const libraryQuestionIds = new Set(questions.map(({ id }) => id));
  const availableCards = cards.filter(({ id }) => libraryQuestionIds.has(id));
  const endOfDayEpochMs = getEndOfDayEpochMs(nowEpochMs);
  return {
    dueQuestionIds: availableCards
      .filter(({ dueAt }) => dueAt <= endOfDayEpochMs)
      .map(({ id }) => id),
    nextDueAt: availableCards.find(({ dueAt }) => dueAt > endOfDayEpochMs)?.dueAt ?? null,
  };
}
