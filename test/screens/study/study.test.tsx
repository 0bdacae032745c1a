import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { advanceTime, renderApp } from '../../support/renderApp';
import { createQuestion, createQuestions, seedAttempt } from '../../support/seedAttempt';
import { pressButton, pressControl, pressRadio } from './pressControl';

const CORRECT_OPTION = /A logbook entry/;
const WRONG_OPTION = /Turn back/;
const NOTE_URL = '/reader/note-corporate-balloon-companies';

async function startQuiz(mode: 'Practice' | 'Exam') {
  const app = await renderApp({ initialUrl: '/study/setup?subject=ethics' });
  await pressRadio(mode);
  await pressButton(/^Start/);
  await screen.findByText('Question 1 of 10');
  return app;
}

/** Moves the clock without running timers, as when the phone sleeps, and then resumes them. */
async function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(1000);
}

test('acceptance check 5: an exam that expires after 3 answers marks 7 questions wrong', async () => {
  await startQuiz('Exam');
  for (let answerCount = 0; answerCount < 3; answerCount++) {
    await pressRadio(CORRECT_OPTION);
    await pressButton('Next');
  }
  await skipTime(720_000);

  expect(await screen.findByText('3 out of 10')).toBeOnTheScreen();
  expect(screen.getByText('30%')).toBeOnTheScreen();
  await pressRadio('Wrong (7)');
  expect(screen.getAllByText('Wrong: not answered')).toHaveLength(7);
});

test('an exam gives no feedback', async () => {
  await startQuiz('Exam');
  await pressRadio(WRONG_OPTION);
  expect(screen.getByRole('radio', { name: WRONG_OPTION })).toBeChecked();
  expect(screen.queryByText(/^Why/)).toBeNull();
  expect(screen.queryByLabelText(/Correct answer/)).toBeNull();
});

test('an exam resumes after a restart with its answer, flag and deadline', async () => {
  const app = await startQuiz('Exam');
  await pressButton('Next');
  await pressRadio(WRONG_OPTION);
  await pressButton('Flag');
  await skipTime(300_000);
  await app.restartApp('/study');
  await pressButton(/^Resume: Professional Ethics/);

  expect(await screen.findByText('Question 2 of 10')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: WRONG_OPTION })).toBeChecked();
  expect(screen.getByText('Flagged')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^6:5\d left$/)).toBeOnTheScreen();
});

test('practice reveals the correct option after an answer', async () => {
  await startQuiz('Practice');
  await pressRadio(WRONG_OPTION);
  expect(screen.getByLabelText(/A logbook entry. Correct answer/)).toBeOnTheScreen();
});

test('an explanation opens its authority', async () => {
  const app = await startQuiz('Practice');
  await pressRadio(WRONG_OPTION);
  await pressControl('link', /Long Voyages Act/);
  expect(app.getPathname()).toBe('/reader/long-voyages-act-2015');
});

test('the question grid of a mock names each course', async () => {
  await renderApp({ initialUrl: '/study' });
  await pressButton(/^Bar Finals mock/);
  await pressButton('Start mock');
  await pressButton('All questions');
  expect(screen.getByRole('heading', { name: 'Professional Ethics' })).toBeOnTheScreen();
});

test('retries only the wrong questions', async () => {
  await renderApp({
    initialUrl: '/study/attempt/attempt-1',
    seed: (database) => seedAttempt(database, { questions: createQuestions(3), outcomes: [true] }),
  });
  await pressButton('Retry wrong ones');
  expect(await screen.findByText('Question 1 of 2')).toBeOnTheScreen();
});

test('Stats opens an attempt whose question the library no longer holds', async () => {
  await renderApp({
    initialUrl: '/study/stats',
    seed: (database) => seedAttempt(database, { questions: [createQuestion(99)] }),
  });
  await pressButton(/^Balloons/);
  expect(await screen.findByText('Earlier wording 99')).toBeOnTheScreen();
});

test('a finished daily review leaves nothing due', async () => {
  await renderApp({
    initialUrl: '/study',
    seed: (database) =>
      seedAttempt(database, {
        questions: createQuestions(1),
        outcomes: [false],
        startedAt: Date.now() - 2 * millisecondsInDay,
      }),
  });
  await pressButton('Start review');
  await pressRadio(CORRECT_OPTION);
  await pressButton('Finish');
  await screen.findByText('1 out of 1');
  await pressButton('Back');
  expect(await screen.findByText('Nothing due today')).toBeOnTheScreen();
});

test('a note links only where its author did', async () => {
  await renderApp({ initialUrl: NOTE_URL });
  await screen.findByRole('link', { name: 'Order 5 Rule 2' });
  expect(screen.getAllByRole('link').map((link) => link.props.children)).toEqual([
    'section 1(2)(b) of the APA',
    'first meeting',
    'Order 5 Rule 2',
  ]);
});

test('a link in a note previews its provision', async () => {
  await renderApp({ initialUrl: NOTE_URL });
  await pressControl('link', 'section 1(2)(b) of the APA');
  expect(await screen.findByText(/a fair hearing before being put ashore/)).toBeOnTheScreen();
});

test('a note starts a test of its own topic', async () => {
  await renderApp({ initialUrl: NOTE_URL });
  await pressButton('Test me on this topic');
  expect(await screen.findByText('Question 1 of 12')).toBeOnTheScreen();
});

test('a note opens the next topic of its subject', async () => {
  const app = await renderApp({ initialUrl: '/study/subject/corporate' });
  await pressButton(/^Balloon companies/);
  await pressButton(/^Next topic/);
  expect(app.getPathname()).toBe('/reader/note-corporate-balloon-meetings');
});

test('Search finds a note', async () => {
  await renderApp({ initialUrl: '/search' });
  fireEvent.changeText(await screen.findByLabelText('Search the library'), 'basket balloon');
  await advanceTime(500);
  expect(await screen.findByText(/Exam traps/)).toBeOnTheScreen();
});
