import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from '../../support/renderApp';
import { pressButton, pressRadio } from '../study/pressControl';
import { CORRECT_OPTION, createRoomInApp, openMultiplayer, startGameAsGuest } from './roomActions';

const ANSWER_ACCEPTED = /^Answer in/;
const LEADERBOARD_WAIT_MS = 5500;

const answerCorrectly = () => pressRadio(CORRECT_OPTION);

test('acceptance check 10: both players see one question, and the faster correct answer scores higher', async () => {
  const { host } = await startGameAsGuest();
  expect(screen.getByText((await host.getRoom()).round.stem)).toBeOnTheScreen();

  await answerCorrectly();
  await advanceTime(4000);
  await act(() => host.sendAnswer(0, 'correct'));

  const [first, second] = (await host.getRoom()).players;
  expect(first.score).toBeGreaterThan(second.score);
  expect(second.score).toBeGreaterThanOrEqual(500);
  expect(
    await screen.findByLabelText(`1st, Ada (you), ${first.score.toLocaleString('en-GB')} points`),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(`2nd, Bola, ${second.score} points`)).toBeOnTheScreen();
});

test('ends with a podium and a review with explanations', async () => {
  const { host } = await startGameAsGuest();
  for (let index = 0; index < 10; index++) {
    await answerCorrectly();
    await act(() => host.sendAnswer(index, 'wrong'));
    await advanceTime(LEADERBOARD_WAIT_MS);
  }
  expect(await screen.findByText('You won!')).toBeOnTheScreen();
  expect(screen.getByText('10 of 10 correct')).toBeOnTheScreen();
  expect(
    screen.getAllByText((await host.getRoom()).review[0].question.explanation)[0],
  ).toBeOnTheScreen();
});

test('counts down the round', async () => {
  await startGameAsGuest();
  await advanceTime(7300);
  expect(screen.getByLabelText('13 seconds left')).toBeOnTheScreen();
});

test('delivers an answer that was chosen during an outage', async () => {
  const { backend } = await startGameAsGuest();
  await act(async () => backend.setReachable(false));
  await answerCorrectly();
  await advanceTime(3000);
  expect(screen.getByText('Sending your answer…')).toBeOnTheScreen();
  expect(screen.getByText('Multiplayer needs a connection')).toBeOnTheScreen();

  backend.setReachable(true);

  expect(await screen.findByText(ANSWER_ACCEPTED)).toBeOnTheScreen();
});

test('reports an answer that missed its window', async () => {
  const { backend } = await startGameAsGuest();
  await act(async () => backend.setReachable(false));
  await answerCorrectly();
  await advanceTime(21_000);
  backend.setReachable(true);
  await pressButton('Retry');
  expect(await screen.findByText('Your answer didn’t arrive in time')).toBeOnTheScreen();
});

test('catches up at once when the network returns', async () => {
  const { backend } = await startGameAsGuest();
  await act(async () => {
    backend.setReachable(false);
    onlineManager.setOnline(false);
  });
  await advanceTime(27_000);

  backend.setReachable(true);
  await act(async () => onlineManager.setOnline(true));
  await advanceTime(1);

  expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
});

test('opens a new socket on returning to the foreground', async () => {
  const { services } = await startGameAsGuest();
  const [, notifyRoom] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => notifyRoom('active'));
  expect(services.backend.openSocket).toHaveBeenCalledTimes(2);
});

test('returns to the round, with its answer, after a restart', async () => {
  const app = await startGameAsGuest();
  await answerCorrectly();
  await app.restartApp('/multiplayer');
  await pressButton('Return');
  expect(await screen.findByRole('radio', { name: CORRECT_OPTION })).toBeChecked();
});

test('stays in the game when leaving is cancelled', async () => {
  const { host } = await startGameAsGuest();
  await pressButton('Leave game');
  await pressButton('Stay');
  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  expect((await host.getRoom()).players.some(({ hasLeft }) => hasLeft)).toBe(false);
});

test('leaves after confirmation, and offers no return', async () => {
  const app = await startGameAsGuest();
  await pressButton('Leave game');
  await pressButton('Leave');
  await advanceTime(100);
  expect(app.getPathname()).toBe('/multiplayer');
  expect(screen.queryByText('Return')).toBeNull();
  expect((await app.host.getRoom()).players).toContainEqual(
    expect.objectContaining({ name: 'Ada', hasLeft: true }),
  );
});

test('ends the game when the host confirms leaving', async () => {
  const { backend } = await openMultiplayer();
  const code = await createRoomInApp();
  const guest = backend.createPlayer('Bola');
  await act(() => guest.joinRoom(code));
  await pressButton('Back');
  await pressButton('End game');
  expect((await guest.getRoom()).finishReason).toBe('host_left');
});

test('tells a guest that the host dropped', async () => {
  const { host } = await startGameAsGuest();
  host.closeSocket();
  await advanceTime(23_000);
  expect(await screen.findByText('The host lost their connection.')).toBeOnTheScreen();
});
