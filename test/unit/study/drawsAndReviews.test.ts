import { millisecondsInDay } from 'date-fns/constants';

import { calculateSubjectScores } from '@/lib/study/attempt';
import { getAttempt } from '@/lib/study/attemptStore';
import { drawQuestions } from '@/lib/study/drawQuestions';
import { getReviewQueue } from '@/lib/study/reviewSchedule';
import { startAttempt } from '@/lib/study/startAttempt';
import {
  buildSubjectTrends,
  listPastAttempts,
  listTopicProgress,
  selectWeakestTopics,
} from '@/lib/study/statistics';

import { createQuestion, createQuestions, seedAttempt } from '../../support/seedAttempt';
import { exportText, importText } from '../userData/storedDatabase';
import { openStudyDatabases } from './openStudyDatabases';

const START_MS = Date.parse('2027-03-01T20:00:00+01:00');
let databases;

beforeEach(async () => {
  databases = await openStudyDatabases();
});

function recordAnswers(dayIndex, outcomes, overrides = {}) {
  return seedAttempt(databases.userDatabase, {
    id: `attempt-${dayIndex}`,
    questions: createQuestions(outcomes.length),
    outcomes,
    startedAt: START_MS + dayIndex * millisecondsInDay,
    ...overrides,
  });
}

const getNextDueAt = async () => (await getReviewQueue(databases, 0)).nextDueAt;

test('draws every unseen question before an answered one', async () => {
  await recordAnswers(0, Array(12).fill(true));
  const questions = await drawQuestions(databases, { subject: 'corporate', questionCount: 10 });
  expect(questions.filter(({ noteId }) => noteId.endsWith('meetings'))).toHaveLength(8);
});

test('a mock has 20 questions from each of five courses and lasts 60 minutes', async () => {
  await startAttempt(databases, { type: 'mock' }, 'mock');
  const { items, startedAt, deadlineAt } = await getAttempt(databases.userDatabase, 'mock');
  const counts = calculateSubjectScores(items).map((score) => score.questionCount);
  expect(counts).toEqual([20, 20, 20, 20, 20]);
  expect(deadlineAt - startedAt).toBe(3_600_000);
});

test('a retry has the current wording of the wrong questions that are still held', async () => {
  const questions = [...createQuestions(2), createQuestion(99)];
  await recordAnswers(0, [true, false, false], { questions });
  const attempt = await getAttempt(databases.userDatabase, 'attempt-0');
  await startAttempt(databases, { type: 'retry', attempt }, 'retry');
  const { items } = await getAttempt(databases.userDatabase, 'retry');
  expect(items.map((item) => item.question)).toMatchObject([
    { id: questions[1].id, stem: expect.stringContaining('waypoint') },
  ]);
});

test('a missed question is due from the next midnight in Nigeria', async () => {
  await recordAnswers(0, [false, true]);
  const midnightMs = Date.parse('2027-03-02T00:00:00+01:00');
  expect((await getReviewQueue(databases, midnightMs - 1)).dueQuestionIds).toEqual([]);
  expect((await getReviewQueue(databases, midnightMs)).dueQuestionIds).toEqual([
    createQuestion(1).id,
  ]);
});

test('a correct review lengthens the interval', async () => {
  await recordAnswers(0, [false]);
  await recordAnswers(1, [true]);
  expect(await getNextDueAt()).toBeGreaterThan(START_MS + 2.5 * millisecondsInDay);
});

test('a correct answer before the due date leaves the schedule unchanged', async () => {
  await recordAnswers(0, [false]);
  const expectedDueAt = await getNextDueAt();
  await recordAnswers(0.01, [true]);
  expect(await getNextDueAt()).toBe(expectedDueAt);
});

test('accepts an attempt dated before the last review', async () => {
  await recordAnswers(5, [false]);
  await recordAnswers(0, [false]);
  expect(await getNextDueAt()).toBeGreaterThan(START_MS + 5 * millisecondsInDay);
});

test('leaves a removed question out of the review queue', async () => {
  await recordAnswers(0, [false], { questions: [createQuestion(99)] });
  expect(await getNextDueAt()).toBeNull();
});

test('a trend lists scores oldest first, without retries', async () => {
  await recordAnswers(0, [false, false]);
  await recordAnswers(1, [true, false]);
  await recordAnswers(2, [true, true], { mode: 'retry' });
  const [trend] = buildSubjectTrends(await listPastAttempts(databases.userDatabase));
  expect(trend.scores.map((score) => score.correctCount)).toEqual([0, 1]);
});

test('ranks topics by the latest answer to each question, weakest first', async () => {
  const questions = [1, 2].map((number) =>
    createQuestion(number, { id: `corporate-balloon-meetings-${number}` }),
  );
  await recordAnswers(0, [false, false, false]);
  await recordAnswers(1, [true, true, false]);
  await recordAnswers(2, [true, false], { questions });
  expect(selectWeakestTopics(await listTopicProgress(databases))).toMatchObject([
    { topic: { title: 'Balloon meetings' }, score: { correctCount: 1, questionCount: 2 } },
    { topic: { title: 'Balloon companies' }, score: { correctCount: 2, questionCount: 3 } },
  ]);
});

test('topic scores do not reveal the answers of an unfinished exam', async () => {
  await recordAnswers(0, [false, false], { mode: 'exam', isFinished: false });
  expect(selectWeakestTopics(await listTopicProgress(databases))).toEqual([]);
});

test('an unreadable attempt does not break the list', async () => {
  await recordAnswers(0, [true]);
  await recordAnswers(1, [true]);
  await databases.userDatabase.run(
    "UPDATE quiz_items SET subject = 'unknown' WHERE attempt_id = 'attempt-0'",
  );
  expect(await listPastAttempts(databases.userDatabase)).toMatchObject([{ id: 'attempt-1' }]);
});

test('an attempt survives export and import', async () => {
  await recordAnswers(0, [true, false]);
  const { userDatabase } = await openStudyDatabases();
  await importText(userDatabase, await exportText(databases.userDatabase));
  expect(await getAttempt(userDatabase, 'attempt-0')).toEqual(
    await getAttempt(databases.userDatabase, 'attempt-0'),
  );
});
