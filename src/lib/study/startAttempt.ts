import { BAR_FINALS_COURSES, type SubjectId, SUBJECTS } from '@contracts/questions';

import { UserFacingError } from '@/lib/errors/UserFacingError';

import { type Attempt, isCorrect, type StudyDatabases } from './attempt';
import { insertAttempt, type NewAttempt } from './attemptStore';
import { drawQuestions, drawQuestionsWithSets, listQuestions } from './drawQuestions';
import { groupQuestionSets } from './questionSets';
import { getReviewQueue } from './reviewSchedule';
import type { Topic } from './topics';

export type QuizRequest =
  | { type: 'subject'; subject: SubjectId; questionCount: number; mode: 'practice' | 'exam' }
  | { type: 'topic'; topic: Topic }
  | { type: 'mock' }
  | { type: 'review' }
  | { type: 'retry'; attempt: Attempt };

export const MAXIMUM_REVIEW_QUESTION_COUNT = 20;
const MAXIMUM_TOPIC_QUESTION_COUNT = 20;
const MOCK_COURSE_QUESTION_COUNT = 20;

async function drawMockCourse(databases: StudyDatabases, subject: SubjectId) {
  const questions = await drawQuestionsWithSets(databases, subject, MOCK_COURSE_QUESTION_COUNT);
  if (questions.length === MOCK_COURSE_QUESTION_COUNT) return questions;
  throw new UserFacingError(
    `Too few questions for a mock: subject=${subject}, questionCount=${questions.length}, expectedCount=${MOCK_COURSE_QUESTION_COUNT}`,
    `This library has too few ${SUBJECTS[subject].title} questions for a full mock.`,
  );
}

async function buildAttempt(
  databases: StudyDatabases,
  request: QuizRequest,
  nowEpochMs: number,
): Promise<NewAttempt> {
  switch (request.type) {
    case 'subject': {
      const questions = await drawQuestions(databases, request);
      return { mode: request.mode, title: SUBJECTS[request.subject].title, questions };
    }
    case 'topic': {
      const { id: noteId, subject, title } = request.topic;
      const draw = { subject, noteId, questionCount: MAXIMUM_TOPIC_QUESTION_COUNT };
      return { mode: 'practice', title, questions: await drawQuestions(databases, draw) };
    }
    case 'mock': {
      const draws = await Promise.all(
        BAR_FINALS_COURSES.map((course) => drawMockCourse(databases, course)),
      );
      return { mode: 'mock', title: 'Bar Finals mock', questions: draws.flat() };
    }
    case 'review': {
      const { dueQuestionIds } = await getReviewQueue(databases, nowEpochMs);
      const questionIds = dueQuestionIds.slice(0, MAXIMUM_REVIEW_QUESTION_COUNT);
      const questions = await listQuestions(databases.library, questionIds);
      return { mode: 'review', title: 'Daily review', questions };
    }
    case 'retry': {
      // The library's current wording is used, because an update may have corrected a question.
      const { title, items } = request.attempt;
      const questionIds = items.filter((item) => !isCorrect(item)).map((item) => item.question.id);
      const questions = await listQuestions(databases.library, questionIds);
      return { mode: 'retry', title, questions };
    }
  }
}

export async function startAttempt(
  databases: StudyDatabases,
  request: QuizRequest,
  attemptId: string,
): Promise<void> {
  const attempt = await buildAttempt(databases, request, Date.now());
  if (attempt.questions.length === 0) {
    throw new UserFacingError(
      `No questions match the request: type=${request.type}`,
      'The library has no questions for this at present.',
    );
  }
  await insertAttempt(
    databases.userDatabase,
    { ...attempt, questions: groupQuestionSets(attempt.questions) },
    { id: attemptId, nowEpochMs: Date.now() },
  );
}
