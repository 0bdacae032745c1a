import type { QuestionSetKind } from '@contracts/questions';
import { millisecondsInDay } from 'date-fns/constants';
import type { Page } from 'playwright-core';

import { CONTENT_DIRECTORY } from '../../../pipeline/build/directories';
import { readAuthoredQuestions } from '../../../pipeline/study/authoredQuestions';
import { seedAttempt } from '../../../test/support/seedAttempt';
import type { Scene } from '../scene';
import { createQueryStateScenes, createTextScene } from '../sceneFactories';

const TITLE = 'Corporate Law Practice';
const CORRECT_COUNTS = [3, 5, 4, 7, 8];
const QUESTIONS = readAuthoredQuestions(CONTENT_DIRECTORY)
  .filter(({ subject }) => subject === 'corporate')
  .map((question) => ({ ...question, authorities: [] }));

const seedHistory: Scene['seed'] = async (userDatabase) => {
  for (const [index, correctCount] of CORRECT_COUNTS.entries()) {
    await seedAttempt(userDatabase, {
      id: `attempt-${index}`,
      mode: 'exam',
      title: TITLE,
      questions: QUESTIONS.slice(index * 2, index * 2 + 10),
      outcomes: Array.from({ length: 9 }, (_, position) => position < correctCount),
      startedAt: Date.now() - (CORRECT_COUNTS.length - index) * millisecondsInDay,
    });
  }
  const unfinishedExam = {
    mode: 'exam' as const,
    title: TITLE,
    questions: QUESTIONS.slice(0, 20),
    outcomes: [true, false, true],
    isFinished: false,
  };
  await seedAttempt(userDatabase, { ...unfinishedExam, id: 'unfinished' });
  await seedAttempt(userDatabase, {
    ...unfinishedExam,
    id: 'expired',
    startedAt: Date.now() - millisecondsInDay,
  });
};

async function clickButtons(page: Page, names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name }).first().click();
}

/** A scene with past attempts, captured once `buttonNames` are pressed and `text` is visible. */
function createStudyScene(
  name: string,
  url: string,
  text: string | RegExp,
  buttonNames: (string | RegExp)[] = [],
): Scene {
  return {
    name,
    url,
    seed: seedHistory,
    async prepare(page) {
      await clickButtons(page, buttonNames);
      await page.getByText(text).last().waitFor();
    },
  };
}

/** A scene of an attempt that holds one whole set of `kind`. */
function createQuestionSetScene(
  name: string,
  kind: QuestionSetKind,
  overrides: Partial<Parameters<typeof seedAttempt>[1]>,
  prepare: Scene['prepare'],
): Scene {
  const questions = QUESTIONS.filter(({ questionSet }) => questionSet?.kind === kind).slice(0, 4);
  const attempt = { mode: 'mock' as const, title: TITLE, questions, isFinished: false };
  return {
    name,
    url: '/study/attempt/attempt-1',
    seed: (userDatabase) => seedAttempt(userDatabase, { ...attempt, ...overrides }),
    prepare,
  };
}

const EXAM_URL = '/study/attempt/unfinished';
const RESULT_URL = '/study/attempt/attempt-3';
const OPEN_MOCK_GRID = [/^Bar Finals mock/, 'Start mock', 'All questions'];

const overviewScenes: Scene[] = [
  createTextScene('first-use', '/study', 'Nothing due today'),
  createStudyScene('overview', '/study', 'Start review'),
  ...createQueryStateScenes('overview', '/study', 'FROM review_cards'),
  createStudyScene('subject', '/study/subject/corporate', /\d+ questions|answered/),
  ...createQueryStateScenes('subject', '/study/subject/corporate', 'FROM study_notes'),
  createTextScene('note-list', '/library?category=notes', /\d+ questions/),
  createStudyScene('note', '/study/subject/corporate', 'Test me on this topic', [/\d+ questions/]),
  {
    name: 'note-table',
    url: '/reader/note-civil-appeals?sectionId=note-civil-appeals/the-record-and-the-briefs',
    prepare: (page) => page.getByRole('link', { name: 'Order 8 Rules 1' }).waitFor(),
  },
  createStudyScene('stats', '/study/stats', /^By subject/),
  {
    ...createTextScene('stats-first-attempt', '/study/stats', /^By subject/),
    seed: (userDatabase) =>
      seedAttempt(userDatabase, {
        title: TITLE,
        questions: QUESTIONS.slice(0, 2),
        outcomes: [true],
      }),
  },
  createTextScene('stats-empty', '/study/stats', 'No attempts yet'),
  ...createQueryStateScenes('stats', '/study/stats', 'json_group_array'),
];

const setupScenes: Scene[] = [
  createTextScene('setup', '/study/setup', 'Start practice'),
  createStudyScene('setup-subjects', '/study/setup', 'Equity and Trust', [/^Subject/]),
  ...createQueryStateScenes('setup', '/study/setup', 'FROM study_notes'),
  createStudyScene('mock-prompt', '/study', 'Start mock', [/^Bar Finals mock/]),
];

const playerScenes: Scene[] = [
  {
    name: 'feedback',
    url: '/study/setup?subject=corporate',
    async prepare(page) {
      await clickButtons(page, ['Start practice']);
      await page.getByRole('radio', { name: /^A\. / }).click();
      await page.getByText(/^Why [A-D]$/).waitFor();
    },
  },
  createStudyScene('exam', EXAM_URL, 'Next'),
  createStudyScene('grid', EXAM_URL, 'Submit now', ['Flag', 'All questions']),
  createStudyScene('mock-grid', '/study', 'Submit now', OPEN_MOCK_GRID),
  createStudyScene('submit-prompt', EXAM_URL, 'Keep going', ['All questions', 'Submit now']),
  createStudyScene('leave-prompt', '/study', 'Keep going', [/^Resume:/, /^Leave$/]),
  createQuestionSetScene('scenario', 'scenario', {}, (page) => page.getByText('Next').waitFor()),
  createQuestionSetScene('scenario-hidden', 'scenario', {}, (page) =>
    clickButtons(page, ['Next', 'Hide the facts']),
  ),
  createQuestionSetScene('gaps', 'gaps', {}, (page) => clickButtons(page, ['Next'])),
  createQuestionSetScene(
    'gaps-hidden',
    'gaps',
    { mode: 'practice', outcomes: [true, false] },
    (page) => clickButtons(page, ['Next', 'Hide the whole passage']),
  ),
  createTextScene('attempt-not-found', '/study/attempt/unknown', 'Attempt not found'),
  ...createQueryStateScenes('attempt', EXAM_URL, 'FROM quiz_attempts WHERE id'),
  {
    ...createStudyScene('marking-failed', '/study/attempt/expired', /couldn’t be marked/),
    async seed(userDatabase) {
      await seedHistory(userDatabase);
      await userDatabase.run(
        `CREATE TRIGGER reject_finish BEFORE UPDATE OF finished_at ON quiz_attempts
         BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
      );
    },
  },
];

const resultScenes: Scene[] = [
  createStudyScene('result', RESULT_URL, '7 out of 10'),
  createStudyScene('result-expired', '/study/attempt/expired', /^Time ran out/),
  createStudyScene('delete-prompt', RESULT_URL, 'Delete this attempt?', ['Delete attempt']),
  createStudyScene('mock-result', '/study', 'By course', [
    ...OPEN_MOCK_GRID,
    'Submit now',
    'Submit and see result',
  ]),
  createQuestionSetScene(
    'scenario-review',
    'scenario',
    { outcomes: [true], isFinished: true },
    (page) =>
      page
        .getByRole('heading', { name: 'Question 1' })
        .evaluate((heading) => heading.scrollIntoView()),
  ),
];

export const scenes = [...overviewScenes, ...setupScenes, ...playerScenes, ...resultScenes];
