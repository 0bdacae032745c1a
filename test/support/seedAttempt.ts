import type { Question } from '@contracts/questions';

import type { QuizMode } from '@/lib/study/attempt';
import { finishAttempt, insertAttempt, saveItem } from '@/lib/study/attemptStore';
import type { SqlDatabase } from '@/services/types';

type AttemptSeed = {
  id?: string;
  mode?: QuizMode;
  title?: string;
  questions: Question[];
  /** One entry for each answered question, from the first: whether the answer is correct. */
  outcomes?: boolean[];
  startedAt?: number;
  isFinished?: boolean;
};

/** Has the id and topic of a fixture question, with wording that the fixture library lacks. */
export function createQuestion(
  questionNumber: number,
  overrides: Partial<Question> = {},
): Question {
  return {
    id: `corporate-balloon-companies-${questionNumber}`,
    subject: 'corporate',
    noteId: 'note-corporate-balloon-companies',
    stem: `Earlier wording ${questionNumber}`,
    options: ['North', 'South', 'East', 'West'],
    correctIndex: 0,
    explanation: 'Balloons drift north.',
    authorities: [],
    ...overrides,
  };
}

export function createQuestions(questionCount: number): Question[] {
  return Array.from({ length: questionCount }, (_, index) => createQuestion(index + 1));
}

export async function seedAttempt(userDatabase: SqlDatabase, seed: AttemptSeed): Promise<void> {
  const { id = 'attempt-1', mode = 'practice', title = 'Balloons', questions } = seed;
  const { outcomes = [], startedAt = Date.now(), isFinished = true } = seed;
  await insertAttempt(userDatabase, { mode, title, questions }, { id, nowEpochMs: startedAt });
  for (const [position, question] of questions.slice(0, outcomes.length).entries()) {
    const { correctIndex, options } = question;
    const selectedIndex = outcomes[position] ? correctIndex : (correctIndex + 1) % options.length;
    const item = { question, selectedIndex, isFlagged: false };
    await saveItem(userDatabase, { attemptId: id, position, item }, startedAt);
  }
  if (isFinished) await finishAttempt(userDatabase, id, startedAt + outcomes.length * 25_000);
}
