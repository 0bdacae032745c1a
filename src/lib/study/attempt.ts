import { type Question, SUBJECT_IDS, type SubjectId } from '@contracts/questions';
import { z } from 'zod';

import type { SqlDatabase } from '@/services/types';

export type StudyDatabases = { library: SqlDatabase; userDatabase: SqlDatabase };

export const quizModeSchema = z.enum(['practice', 'exam', 'mock', 'review', 'retry']);
export type QuizMode = z.infer<typeof quizModeSchema>;

/** A timed mode gives no feedback until the attempt is finished. */
export const QUIZ_MODES = {
  practice: { label: 'Practice', questionDurationMs: null },
  exam: { label: 'Exam', questionDurationMs: 72_000 },
  mock: { label: 'Mock exam', questionDurationMs: 36_000 },
  review: { label: 'Review', questionDurationMs: null },
  retry: { label: 'Retry', questionDurationMs: null },
} as const satisfies Record<QuizMode, { label: string; questionDurationMs: number | null }>;

export const attemptHeaderSchema = z.object({
  id: z.string(),
  mode: quizModeSchema,
  title: z.string(),
  currentIndex: z.int().nonnegative(),
  startedAt: z.int(),
  deadlineAt: z.int().nullable(),
  finishedAt: z.int().nullable(),
});
export type AttemptHeader = z.infer<typeof attemptHeaderSchema>;

export type QuizItem = { question: Question; selectedIndex: number | null; isFlagged: boolean };
export type Attempt = AttemptHeader & { items: QuizItem[] };

export type Score = { correctCount: number; questionCount: number };
export type SubjectScore = Score & { subject: SubjectId };

export function isTimed({ deadlineAt }: AttemptHeader): boolean {
  return deadlineAt !== null;
}

export function isExpired({ deadlineAt }: AttemptHeader, nowEpochMs: number): boolean {
  return deadlineAt !== null && nowEpochMs >= deadlineAt;
}

export function isAnswered(item: QuizItem): boolean {
  return item.selectedIndex !== null;
}

/** Whether the player shows the correct answer to `item`, which a timed attempt never does. */
export function isRevealed(attempt: AttemptHeader, item: QuizItem): boolean {
  return isAnswered(item) && !isTimed(attempt);
}

/** An unanswered question is wrong. */
export function isCorrect(item: QuizItem): boolean {
  return item.selectedIndex === item.question.correctIndex;
}

export function countUnanswered(items: QuizItem[]): number {
  return items.filter((item) => !isAnswered(item)).length;
}

export function calculateScore(items: QuizItem[]): Score {
  return { correctCount: items.filter(isCorrect).length, questionCount: items.length };
}

export function sumScores(scores: Score[]): Score {
  return {
    correctCount: scores.reduce((sum, score) => sum + score.correctCount, 0),
    questionCount: scores.reduce((sum, score) => sum + score.questionCount, 0),
  };
}

export function calculatePercentage({ correctCount, questionCount }: Score): number {
  return questionCount === 0 ? 0 : Math.round((correctCount * 100) / questionCount);
}

export function compareWeakestFirst(first: Score, second: Score): number {
  return (
    calculatePercentage(first) - calculatePercentage(second) ||
    second.questionCount - first.questionCount
  );
}

export function calculateSubjectScores(items: QuizItem[]): SubjectScore[] {
  return SUBJECT_IDS.map((subject) => ({
    subject,
    ...calculateScore(items.filter((item) => item.question.subject === subject)),
  }))
    .filter((score) => score.questionCount > 0)
    .sort(compareWeakestFirst);
}
