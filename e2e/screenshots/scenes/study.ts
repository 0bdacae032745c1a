import type { Page } from 'playwright-core';

import { CONTENT_DIRECTORY } from '../../../pipeline/build/directories';
import { readAuthoredQuestions } from '../../../pipeline/stages/questions';
import { DAY_MS, seedAttempt } from '../../../test/support/seedAttempt';
import type { Scene } from '../scene';

const CORRECT_COUNTS = [3, 5, 4, 7, 8];

const seed: Scene['seed'] = async (userDatabase) => {
  const questions = readAuthoredQuestions(CONTENT_DIRECTORY)
    .filter(({ subject }) => subject === 'corporate')
    .map((question) => ({ ...question, authorities: [] }));
  const title = 'Corporate Law Practice';
  for (const [index, correctCount] of CORRECT_COUNTS.entries()) {
    await seedAttempt(userDatabase, {
      id: `attempt-${index}`,
      mode: 'exam',
      title,
      questions: questions.slice(index * 2, index * 2 + 10),
      outcomes: Array.from({ length: 9 }, (_, position) => position < correctCount),
      startedAt: Date.now() - (CORRECT_COUNTS.length - index) * DAY_MS,
    });
  }
  await seedAttempt(userDatabase, {
    id: 'unfinished',
    mode: 'exam',
    title,
    questions: questions.slice(0, 20),
    outcomes: [true, false, true],
    isFinished: false,
  });
};

const waitForText = (text: string | RegExp) => (page: Page) =>
  page.getByText(text).last().waitFor();
const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

export const scenes: Scene[] = [
  { name: 'first-use', url: '/study', prepare: waitForText('Nothing due today') },
  { name: 'overview', url: '/study', seed, prepare: waitForText('Start review') },
  { name: 'subject', url: '/study/subject/corporate', seed, prepare: waitForText(/answered/) },
  { name: 'note-list', url: '/library?category=notes', prepare: waitForText(/\d+ questions/) },
  {
    name: 'note',
    url: '/study/subject/corporate',
    async prepare(page) {
      await clickButton(page, /\d+ questions/);
      await waitForText('Test me on this topic')(page);
    },
  },
  {
    name: 'note-table',
    url: '/reader/note-civil-appeals?sectionId=note-civil-appeals/the-record-and-the-briefs',
    prepare: (page) => page.getByRole('link', { name: 'Order 8 Rules 1' }).waitFor(),
  },
  { name: 'setup', url: '/study/setup', prepare: waitForText('Start practice') },
  {
    name: 'feedback',
    url: '/study/setup?subject=corporate',
    async prepare(page) {
      await clickButton(page, 'Start practice');
      await page.getByRole('radio', { name: /^A\. / }).click();
      await waitForText(/^Why [A-D]$/)(page);
    },
  },
  { name: 'exam', url: '/study/attempt/unfinished', seed, prepare: waitForText('Next') },
  {
    name: 'grid',
    url: '/study/attempt/unfinished',
    seed,
    async prepare(page) {
      await clickButton(page, 'Flag');
      await clickButton(page, 'All questions');
      await waitForText('Submit now')(page);
    },
  },
  { name: 'result', url: '/study/attempt/attempt-3', seed, prepare: waitForText('7 out of 10') },
  {
    name: 'mock-result',
    url: '/study',
    async prepare(page) {
      await clickButton(page, /^Bar Finals mock/);
      await clickButton(page, 'Start mock');
      await clickButton(page, 'All questions');
      await clickButton(page, 'Submit now');
      await clickButton(page, 'Submit and see result');
      await waitForText('By course')(page);
    },
  },
  { name: 'stats', url: '/study/stats', seed, prepare: waitForText('Trend') },
  { name: 'stats-empty', url: '/study/stats', prepare: waitForText('No attempts yet') },
];
