import { calculatePercentage } from '@/lib/study/attempt';
import { getAttempt } from '@/lib/study/attemptStore';
import { createQuizSession } from '@/lib/study/quizSession';

import { createQuestions, seedAttempt } from '../../support/seedAttempt';
import { openStudyDatabases } from './openStudyDatabases';

const EXAM_DURATION_MS = 3 * 72_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startSession(mode = 'exam') {
  const { userDatabase } = await openStudyDatabases();
  await seedAttempt(userDatabase, { mode, questions: createQuestions(3), isFinished: false });
  const onError = jest.fn();
  const getStoredAttempt = () => getAttempt(userDatabase, 'attempt-1');
  const openSession = async () =>
    createQuizSession({ userDatabase, attempt: await getStoredAttempt(), onError });
  return { userDatabase, onError, getStoredAttempt, openSession, session: await openSession() };
}

const listSelections = (attempt) => attempt.items.map((item) => item.selectedIndex);

test('submits at 72000 ms a question and not before', async () => {
  const { session } = await startSession();
  session.watchDeadline();
  await jest.advanceTimersByTimeAsync(EXAM_DURATION_MS - 1);
  expect(session.getState().status).toBe('active');
  await jest.advanceTimersByTimeAsync(1);
  expect(session.getState().status).toBe('finished');
});

test('rejects an answer after the deadline when no timer has fired', async () => {
  const { session, getStoredAttempt } = await startSession();
  jest.setSystemTime(Date.now() + EXAM_DURATION_MS);
  await session.selectOption(0);
  expect(listSelections(await getStoredAttempt())).toEqual([null, null, null]);
});

test('records an exam that expired while closed as finished at its deadline', async () => {
  const { openSession } = await startSession();
  jest.setSystemTime(Date.now() + 10 * EXAM_DURATION_MS);
  const session = await openSession();
  session.watchDeadline();
  await session.waitForWrites();
  const { attempt } = session.getState();
  expect(attempt.finishedAt).toBe(attempt.deadlineAt);
});

test('stores answers that are still being written when the attempt is submitted', async () => {
  const { session, getStoredAttempt } = await startSession();
  await Promise.all([
    session.selectOption(2),
    session.showQuestion(1),
    session.selectOption(1),
    session.submitAttempt(),
  ]);
  expect(listSelections(await getStoredAttempt())).toEqual([2, 1, null]);
});

test('schedules a review once when the attempt is submitted repeatedly', async () => {
  const { session, openSession, userDatabase } = await startSession();
  const staleSession = await openSession();
  await session.selectOption(1);
  await Promise.all([session.submitAttempt(), session.submitAttempt()]);
  await staleSession.submitAttempt();
  expect(await userDatabase.getAll("SELECT card ->> 'reps' AS reps FROM review_cards")).toEqual([
    { reps: 1 },
  ]);
});

test.each([
  { mode: 'exam', expectedIndex: 2 },
  { mode: 'practice', expectedIndex: 1 },
])('keeps index $expectedIndex after two selections in $mode mode', async (testCase) => {
  const { session } = await startSession(testCase.mode);
  await Promise.all([session.selectOption(1), session.selectOption(2)]);
  expect(session.getState().attempt.items[0].selectedIndex).toBe(testCase.expectedIndex);
});

test('reports a failed write and does not show its answer', async () => {
  const { session, userDatabase, onError } = await startSession();
  userDatabase.run.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await session.selectOption(0);
  expect(onError).toHaveBeenCalledTimes(1);
  expect(listSelections(session.getState().attempt)).toEqual([null, null, null]);
});

test('accepts a second submission after the one at the deadline fails', async () => {
  const { session, userDatabase } = await startSession();
  userDatabase.runTransaction.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  session.watchDeadline();
  await jest.advanceTimersByTimeAsync(EXAM_DURATION_MS + 5000);
  expect(session.getState().status).toBe('failed');
  await session.submitAttempt();
  expect(session.getState().status).toBe('finished');
});

test('rounds the percentage', () => {
  expect(calculatePercentage({ correctCount: 2, questionCount: 3 })).toBe(67);
});
