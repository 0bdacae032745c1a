import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { createQuestions, seedAttempt } from '../../support/seedAttempt';
import { pressButton, pressRadio } from './pressControl';

const FACTS = 'Ada hires a balloon.';
const SCENARIO = { kind: 'scenario', paragraphs: [FACTS] };
const GAPS = { kind: 'gaps', paragraphs: ['Rise to the [1].', 'Drift [2].', 'Land to the [3].'] };

function openAttempt(sharedFields, overrides = {}) {
  const questions = createQuestions(3).map((question, index) => ({
    ...question,
    questionSet: { id: 'hire', title: 'The hire', questionNumber: index + 1, ...sharedFields },
  }));
  return renderApp({
    initialUrl: '/study/attempt/attempt-1',
    seed: (database) => seedAttempt(database, { questions, isFinished: false, ...overrides }),
  });
}

test('the first question of a scenario shows facts that cannot be hidden', async () => {
  await openAttempt(SCENARIO);
  expect(await screen.findByText(FACTS)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hide the facts' })).toBeNull();
});

test('a later question of a scenario shows the facts and the range that shares them', async () => {
  await openAttempt(SCENARIO);
  await pressButton('Next');
  expect(screen.getByText(FACTS)).toBeOnTheScreen();
  expect(screen.getByText('Scenario · Questions 1–3')).toBeOnTheScreen();
});

test('hidden facts stay hidden at the next question', async () => {
  await openAttempt(SCENARIO);
  await pressButton('Next');
  await pressButton('Hide the facts');
  await pressButton('Next');
  expect(screen.queryByText(FACTS)).toBeNull();
});

test('a hidden passage keeps only the paragraph of the current gap', async () => {
  await openAttempt(GAPS);
  await pressButton('Next');
  await pressButton('Hide the whole passage');
  expect(screen.getByText(/^Drift \(2\)/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Rise/)).toBeNull();
});

test.each([
  ['practice', /^Rise to the \(1\)\sNorth/],
  ['exam', /^Rise to the \(1\)\s_+/],
])('after a wrong answer in %s mode the gap reads %s', async (mode, expectedText) => {
  await openAttempt(GAPS, { mode });
  await pressRadio(/South/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a result filtered to wrong answers shows the facts once', async () => {
  await openAttempt(SCENARIO, { outcomes: [true, false, false], isFinished: true });
  await pressRadio('Wrong (2)');
  expect(screen.getAllByText(FACTS)).toHaveLength(1);
});
