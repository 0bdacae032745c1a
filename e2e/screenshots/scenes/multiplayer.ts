import { ROOM_QUESTION_COUNT } from '@contracts/rooms';

import { connectStandInBackend } from '../connectStandInBackend';
import type { Scene } from '../scene';

type Page = Parameters<Scene['prepare']>[0];
type Phone = Parameters<Scene['prepare']>[1];

const GUEST_NAMES = ['Ọlámidé Adéyẹmí-Cole', 'Hauwa', 'Emeka N.'];

async function submitCode(page: Page, code: string) {
  await page.getByLabel('Room code').fill(code);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

async function startGame(page: Page, phone: Phone, leaderboardMs?: number) {
  const backend = await connectStandInBackend(phone, '/multiplayer/join', leaderboardMs);
  const host = backend.createPlayer('Tunde');
  const guests = GUEST_NAMES.map((name) => backend.createPlayer(name));
  const { code } = await host.createRoom('corporate');
  await host.connect();
  for (const guest of guests) await guest.join(code);
  await submitCode(page, code);
  await page.getByText('Waiting for the host to start').waitFor();
  await host.start();
  await page.getByRole('timer').waitFor();
  return [host, ...guests];
}

async function playRound(
  page: Page,
  players: Awaited<ReturnType<typeof startGame>>,
  roundIndex: number,
) {
  await page.getByText(`Question ${roundIndex + 1} of`).waitFor();
  for (const [playerIndex, player] of players.entries()) {
    await player.answer(
      roundIndex,
      (roundIndex + 1) % (playerIndex + 1) === 0 ? 'correct' : 'wrong',
    );
  }
  await page.getByRole('radio').first().click();
}

async function playGame(page: Page, phone: Phone) {
  const players = await startGame(page, phone, 100);
  for (let index = 0; index < ROOM_QUESTION_COUNT; index++) await playRound(page, players, index);
  await page.getByRole('button', { name: 'Done' }).waitFor();
}

function defineScene(name: string, prepare: Scene['prepare']): Scene {
  return { name, url: '/multiplayer', settings: { displayName: 'Chiamaka' }, prepare };
}

export const scenes: Scene[] = [
  defineScene('unavailable', (page) => page.getByText('Practise instead').waitFor()),
  defineScene('menu', async (page, phone) => {
    await connectStandInBackend(phone, '/multiplayer');
    await page.getByText('Create room').waitFor();
  }),
  defineScene('offline', async (page, phone) => {
    await connectStandInBackend(phone, '/multiplayer');
    await page.getByText('Create room').waitFor();
    await phone.setOnline(false);
    await page.getByText('Retry').waitFor();
  }),
  defineScene('create-unreachable', async (page, phone) => {
    await connectStandInBackend(phone, '/multiplayer/create');
    await phone.setOnline(false);
    await page.getByRole('button', { name: 'Create', exact: true }).click();
    await page.getByText('Retry').waitFor();
  }),
  defineScene('join-not-found', async (page, phone) => {
    await connectStandInBackend(phone, '/multiplayer/join');
    await submitCode(page, 'K7M4QX');
    await page.getByText('Room not found').waitFor();
  }),
  defineScene('lobby', async (page, phone) => {
    const backend = await connectStandInBackend(phone, '/multiplayer/create');
    await page.getByRole('button', { name: 'Create', exact: true }).click();
    const code = (await page.getByRole('img', { name: /^Code / }).textContent()) ?? '';
    for (const name of GUEST_NAMES) await backend.createPlayer(name).join(code);
    await page.getByText('Players: 4 of 8').waitFor();
  }),
  defineScene('round', startGame),
  defineScene('round-offline', async (page, phone) => {
    await startGame(page, phone);
    await phone.setOnline(false);
    await page.getByRole('radio').first().click();
    await page.getByText('Retry').waitFor();
  }),
  defineScene('leaderboard', async (page, phone) => {
    await playRound(page, await startGame(page, phone), 0);
    await page.getByText('Leaderboard').waitFor();
  }),
  defineScene('podium', playGame),
  defineScene('review', async (page, phone) => {
    await playGame(page, phone);
    await page.getByRole('button', { name: 'See answers' }).click();
  }),
];
