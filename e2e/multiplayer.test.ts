import { setTimeout } from 'node:timers/promises';

import { millisecondsInHour } from 'date-fns/constants';

import { openApp } from './support/openApp';
import { startBackend } from './support/startBackend';

const CORRECT_OPTION = { name: /A logbook entry/ };

describe.each(['postgres', 'stand-in'] as const)('against the %s backend', (kind) => {
  let backend;

  beforeAll(async () => {
    backend = await startBackend({ kind });
  });
  afterAll(() => backend?.stop());

  async function openMenuItem(displayName, itemName) {
    const phone = await openApp({ backend, initialUrl: '/multiplayer' });
    await phone.page.getByLabel('Display name').fill(displayName);
    await phone.page.getByRole('button', { name: itemName }).click();
    return phone;
  }

  async function submitCode(page, code) {
    await page.getByLabel('Room code').fill(code);
    await page.getByRole('button', { name: 'Join', exact: true }).click();
  }

  async function createRoom() {
    const { page } = await openMenuItem('Ada', 'Create room');
    await page.getByRole('button', { name: 'Create', exact: true }).click();
    const code = (await page.getByRole('img', { name: /^Code / }).textContent()) ?? '';
    return { page, code };
  }

  async function readScores(page) {
    await page.getByText('Leaderboard').waitFor();
    const labels = await page
      .getByRole('listitem')
      .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
    return labels.map((label) => {
      const [, name, points] = /^\w+, (\w+).*?, ([\d,]+) points/.exec(label);
      return { name, score: Number(points.replace(',', '')) };
    });
  }

  test('acceptance check 10: two phones see one question, and the faster correct answer scores higher', async () => {
    const { page: hostPage, code } = await createRoom();
    const { page: guestPage } = await openMenuItem('Bola', 'Join room');
    const pages = [hostPage, guestPage];
    await submitCode(guestPage, code.toLowerCase());
    await guestPage.getByText('Waiting for the host to start').waitFor();
    await hostPage.getByRole('button', { name: 'Start game' }).click();

    await hostPage.getByText('Question 1 of 10').waitFor();
    const { round } = await (await fetch(`${backend.url}/rooms/${code}`)).json();
    await Promise.all(pages.map((page) => page.getByText(round.stem).waitFor()));
    await guestPage.getByRole('radio', CORRECT_OPTION).click();
    await guestPage.getByText('Answer in.').waitFor();
    await setTimeout(500);
    await hostPage.getByRole('radio', CORRECT_OPTION).click();

    const [hostScores, guestScores] = await Promise.all(pages.map(readScores));
    expect(hostScores).toEqual(guestScores);
    expect(hostScores.map(({ name }) => name)).toEqual(['Bola', 'Ada']);
    expect(hostScores[0].score).toBeGreaterThan(hostScores[1].score);
    expect(hostScores[1].score).toBeGreaterThanOrEqual(500);
  });

  test('acceptance check 11: an unknown code and a full room give their messages', async () => {
    const { page: hostPage, code } = await createRoom();
    for (let index = 2; index <= 8; index++)
      await backend.createPlayer(`Player ${index}`).joinRoom(code);
    await hostPage.getByText('Players: 8 of 8').waitFor();
    const { page } = await openMenuItem('Bola', 'Join room');

    await submitCode(page, 'ZZZZ99');
    expect(await page.getByRole('alert').textContent()).toContain('Room not found');
    await submitCode(page, code);
    await page.getByText('Room not found').waitFor({ state: 'detached' });
    expect(await page.getByRole('alert').textContent()).toContain('Room full');
  });

  test('delivers an answer after an outage, on a phone whose clock is wrong', async () => {
    const host = backend.createPlayer('Ada');
    const { code } = await host.createRoom();
    await host.openSocket();
    const { page, setOnline } = await openMenuItem('Bola', 'Join room');
    await page.clock.setSystemTime(Date.now() + millisecondsInHour);
    await submitCode(page, code);
    await page.getByText('Waiting for the host to start').waitFor();
    await host.startGame();
    await page.getByRole('timer', { name: /^(20|1\d) seconds left/ }).waitFor();

    await setOnline(false);
    await page.getByText('Multiplayer needs a connection').filter({ visible: true }).waitFor();
    await page.getByRole('radio', CORRECT_OPTION).click();
    await setOnline(true);
    await host.sendAnswer(0, 'wrong');

    expect(await readScores(page)).toMatchObject([{ name: 'Bola' }, { name: 'Ada', score: 0 }]);
    host.closeSocket();
  });
});
