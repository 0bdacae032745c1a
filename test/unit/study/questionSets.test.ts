import { getAttempt } from '@/lib/study/attemptStore';
import { drawQuestionsWithSets, listQuestions } from '@/lib/study/drawQuestions';
import { startAttempt } from '@/lib/study/startAttempt';

import { seedAttempt } from '../../support/seedAttempt';
import { openStudyDatabases } from './openStudyDatabases';

let databases;

beforeEach(async () => {
  databases = await openStudyDatabases();
});

async function listStartedQuestions(request) {
  await startAttempt(databases, request, 'started');
  const { items } = await getAttempt(databases.userDatabase, 'started');
  return items.map((item) => item.question);
}

async function recordWrongAnswers(questionIds) {
  const questions = await listQuestions(databases.library, questionIds);
  await seedAttempt(databases.userDatabase, { questions, outcomes: questions.map(() => false) });
  return getAttempt(databases.userDatabase, 'attempt-1');
}

test('a course of the mock has one scenario and one gap set, each whole and in order', async () => {
  const questions = await listStartedQuestions({ type: 'mock' });
  const labels = questions
    .filter(({ subject }) => subject === 'property')
    .map(({ questionSet }) => questionSet && `${questionSet.kind} ${questionSet.questionNumber}`);
  expect(labels).toEqual([
    ...['scenario 1', 'scenario 2', 'scenario 3', 'gaps 1', 'gaps 2', 'gaps 3'],
    ...Array(14).fill(undefined),
  ]);
});

test.each([
  ['property-storm-2', 'property-tear'],
  ['property-tear-2', 'property-storm'],
])('after an answer to %s, the scenario drawn is %s', async (answeredId, expectedSetId) => {
  await recordWrongAnswers([answeredId]);
  const questions = await drawQuestionsWithSets(databases, 'property', 20);
  const scenarioQuestions = questions.filter(({ questionSet }) => questionSet?.kind === 'scenario');
  expect(scenarioQuestions.map(({ questionSet }) => questionSet.id)).toEqual(
    Array(3).fill(expectedSetId),
  );
});

test('a retry groups the questions of a set in their authored order', async () => {
  const attempt = await recordWrongAnswers([
    'property-storm-3',
    'property-balloon-leases-1',
    'property-storm-1',
  ]);
  const questions = await listStartedQuestions({ type: 'retry', attempt });
  expect(questions.map(({ id }) => id)).toEqual([
    'property-storm-1',
    'property-storm-3',
    'property-balloon-leases-1',
  ]);
});

test('a question retried without the rest of its set keeps the facts', async () => {
  const attempt = await recordWrongAnswers(['property-storm-2']);
  const [question] = await listStartedQuestions({ type: 'retry', attempt });
  expect(question.questionSet.paragraphs).toEqual([expect.stringContaining('out to sea')]);
});
