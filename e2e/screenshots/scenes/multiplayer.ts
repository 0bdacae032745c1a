import { MAXIMUM_PLAYER_COUNT, ROOM_QUESTION_COUNT } from '@contracts/rooms';
import type { Page } from 'playwright-core';

import type { Phone } from '../../support/openPhone';
import { connectStandInBackend } from '../connectStandInBackend';
import type { Scene } from '../scene';

const GUEST_NAMES = ['Ọlámidé Adéyẹmí-Cole', 'Hauwa', 'Emeka N.'];

async function submitCode(page: Page, code: string) {
  await page.getByLabel('Room code').fill(code);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

async function createRoom(page: Page, phone: Phone) {
  const backend = await connectStandInBackend(phone, '/multiplayer/create');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  const code = (await page.getByRole('img', { name: /^Code / }).textContent()) ?? '';
  return { backend, code };
}

async function joinLobby(page: Page, phone: Phone, leaderboardMs?: number) {
  const backend = await connectStandInBackend(phone, '/multiplayer/join', leaderboardMs);
  const host = backend.createPlayer('Tunde');
  const guests = GUEST_NAMES.map((name) => backend.createPlayer(name));
  const { code } = await host.createRoom('corporate');
  await host.openSocket();
  for (const guest of guests) await guest.joinRoom(code);
  await submitCode(page, code);
  await page.getByText('Waiting for the host to start').waitFor();
  return { host, guests };
}

async function startGame(page: Page, phone: Phone, leaderboardMs?: number) {
  const { host, guests } = await joinLobby(page, phone, leaderboardMs);
  await host.startGame();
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
    await player.sendAnswer(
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
  defineScene('name-invalid', async (page, phone) => {
    await connectStandInBackend(phone, '/multiplayer');
    await page.getByLabel('Display name').fill('Al');
    await page.getByRole('button', { name: 'Join room' }).click();
    await page.getByText('Use at least 3 characters.').waitFor();
  }),
  defineScene('menu-return', async (page, phone) => {
    await createRoom(page, phone);
    await phone.restartApp('/multiplayer');
    await page.getByRole('button', { name: 'Return' }).waitFor();
  }),
  defineScene('create', async (page, phone) => {
    await connectStandInBackend(phone, '/multiplayer/create');
    await page.getByText('Share the code').waitFor();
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
  defineScene('join-invalid', async (page, phone) => {
    await connectStandInBackend(phone, '/multiplayer/join');
    await submitCode(page, 'K7M');
    await page.getByText(/^Enter the 6/).waitFor();
  }),
  defineScene('join-full', async (page, phone) => {
    const backend = await connectStandInBackend(phone, '/multiplayer/join');
    const { code } = await backend.createPlayer('Tunde').createRoom();
    for (let number = 2; number <= MAXIMUM_PLAYER_COUNT; number++) {
      await backend.createPlayer(`Player ${number}`).joinRoom(code);
    }
    await submitCode(page, code);
    await page.getByText('Room full').waitFor();
  }),
  defineScene('room-closed', async (page, phone) => {
    await connectStandInBackend(phone, '/multiplayer/room/K7M4QX');
    await page.getByText('Room not found').waitFor();
  }),
  defineScene('room-loading', async (page, phone) => {
    await page.routeWebSocket(/\/live$/, () => undefined);
    await connectStandInBackend(phone, '/multiplayer/room/K7M4QX');
    await page.getByRole('progressbar').waitFor();
  }),
  defineScene('lobby-alone', createRoom),
  defineScene('lobby-guest', joinLobby),
  defineScene('host-left', async (page, phone) => {
    const { host } = await joinLobby(page, phone);
    await host.leaveRoom();
    await page.getByText('The host left the room.').waitFor();
  }),
  defineScene('lobby', async (page, phone) => {
    const { backend, code } = await createRoom(page, phone);
    for (const name of GUEST_NAMES) await backend.createPlayer(name).joinRoom(code);
    await page.getByText('Players: 4 of 8').waitFor();
  }),
  defineScene('round', startGame),
  defineScene('round-answered', async (page, phone) => {
    await startGame(page, phone);
    await page.getByRole('radio').first().click();
    await page.getByText('Answer in.').waitFor();
  }),
  defineScene('leave-prompt', async (page, phone) => {
    await startGame(page, phone);
    await page.getByRole('button', { name: 'Leave game' }).click();
    await page.getByText('Leave the room?').waitFor();
  }),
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
  defineScene('ended-early', async (page, phone) => {
    const players = await startGame(page, phone);
    await playRound(page, players, 0);
    await page.getByText('Leaderboard').waitFor();
    await players[0]?.leaveRoom();
    await page.getByText('The game ended early').waitFor();
  }),
  defineScene('podium', playGame),
  defineScene('review', async (page, phone) => {
    await playGame(page, phone);
    await page.getByRole('button', { name: 'See answers' }).click();
  }),
];
