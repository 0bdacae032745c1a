import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  getFixtureQuestions,
  openGame,
  openLobby,
  openTestStore,
  setUpServers,
  STORE_KINDS,
  waitForEvent,
  waitForQuestion,
} from './support/startTestServer';
import { waitUntil } from './support/waitUntil';

describe.each(STORE_KINDS)('rooms on the %s store', (kind) => {
  const startAnyServer = setUpServers();
  let testStore;
  beforeAll(async () => (testStore = await openTestStore(kind)));
  afterAll(() => testStore.closeStore());

  const startServer = (timings) => startAnyServer({ store: testStore.store, timings });

  describe('creating', () => {
    test('returns a lobby with a 6-character code that has no look-alike characters', async () => {
      const room = await (await startServer()).createPlayer('Ada').createRoom();
      expect(room.code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
      expect(room).toMatchObject({ state: 'lobby', players: [{ name: 'Ada', isHost: true }] });
      expect(room.expiresAt - room.serverTime).toBe(30 * 60_000);
    });

    test.each([
      ['an unknown question', (ids) => ({ questionIds: [...ids.slice(1), 'absent'] }), 422],
      ['questions of another subject', () => ({ subject: 'criminal' }), 422],
      ['nine questions', (ids) => ({ questionIds: ids.slice(1) }), 400],
      ['a repeated question', (ids) => ({ questionIds: [...ids.slice(1), ids[1]] }), 400],
      ['a 2-character name', () => ({ name: ' Jo\u200b ' }), 400],
      ['a 21-character name', () => ({ name: 'a'.repeat(21) }), 400],
      ['a device id that is not a UUID', () => ({ deviceId: 'phone' }), 400],
    ])('refuses %s', async (_name, getOverrides, expectedStatus) => {
      const server = await startServer();
      const civilQuestions = getFixtureQuestions().filter(({ subject }) => subject === 'civil');
      const questionIds = civilQuestions.slice(0, 10).map(({ id }) => id);
      const validBody = { deviceId: randomUUID(), name: 'Ada', subject: 'civil', questionIds };
      const body = { ...validBody, ...getOverrides(questionIds) };
      const response = await server.sendRequest({ method: 'POST', path: '/rooms', body });
      expect(response.status).toBe(expectedStatus);
    });

    test.each([
      ["  Ọlá   O'Neil\n", "Ọlá O'Neil"],
      ['"); DROP -- <b>', '"); DROP -- <b>'],
      ['Ada\u0000\u202e\ud800', 'Ada'],
    ])('stores the name %j as %j', async (name, expectedName) => {
      const host = (await startServer()).createPlayer(name);
      await host.createRoom();
      expect((await host.getRoom()).players[0].name).toBe(expectedName);
    });
  });

  describe('joining', () => {
    test.each(['ZZZZZZ', 'short', '\u0000'])(
      'acceptance check 11: the unknown code %j gives 404',
      async (code) => {
        const player = (await startServer()).createPlayer('Ada');
        await expect(player.joinRoom(code)).rejects.toMatchObject({
          status: 404,
          error: 'room_not_found',
        });
      },
    );

    test('acceptance check 11: a ninth player gets 409', async () => {
      const server = await startServer();
      const { code } = await openLobby(server, 8);
      await expect(server.createPlayer('Ninth').joinRoom(code)).rejects.toMatchObject({
        status: 409,
        error: 'room_full',
      });
    });

    test('accepts a code in lower case with spaces', async () => {
      const server = await startServer();
      const { code } = await openLobby(server, 1);
      const typedCode = ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase();
      expect((await server.createPlayer('Ada').joinRoom(typedCode)).code).toBe(code);
    });

    test('admits exactly seven of twenty simultaneous joins over two instances', async () => {
      const servers = [await startServer(), await startServer()];
      const { code, host } = await openLobby(servers[0], 1);
      const results = await Promise.allSettled(
        Array.from({ length: 20 }, (_, index) =>
          servers[index % 2].createPlayer(`Guest ${index}`).joinRoom(code),
        ),
      );
      const statuses = results.map(({ reason }) => reason?.status ?? 200).sort();
      expect(statuses).toEqual([...Array(7).fill(200), ...Array(13).fill(409)]);
      expect((await host.getRoom()).players).toHaveLength(8);
    });

    test('sends player_joined to a player on another instance', async () => {
      const { code, host } = await openLobby(await startServer(), 1);
      await (await startServer()).createPlayer('Bola').joinRoom(code);
      const { room } = await waitForEvent(host, 'player_joined');
      expect(room.players.map(({ name }) => name)).toEqual(['Player 1', 'Bola']);
    });

    test('returns a player to a full, running room with their answer', async () => {
      const { code, guest } = await openGame(await startServer(), 8);
      const { viewer } = await guest.sendAnswer(0, 2);
      expect(await guest.joinRoom(code)).toMatchObject({ state: 'playing', viewer });
    });

    test('refuses a new player once the game has started', async () => {
      const server = await startServer();
      const { code } = await openGame(server);
      await expect(server.createPlayer('Late').joinRoom(code)).rejects.toMatchObject({
        error: 'game_started',
      });
    });
  });

  describe('starting', () => {
    test('refuses anyone but the host', async () => {
      const { guest } = await openLobby(await startServer());
      await expect(guest.startGame()).rejects.toMatchObject({ status: 403, error: 'not_host' });
    });

    test('refuses a host who is alone', async () => {
      const { host } = await openLobby(await startServer(), 1);
      await expect(host.startGame()).rejects.toMatchObject({ error: 'not_enough_players' });
    });

    test('does not restart the clock when it is repeated', async () => {
      const { host } = await openLobby(await startServer());
      const { round } = await host.startGame();
      expect(round.endsAt - round.startedAt).toBe(20_000);
      expect((await host.startGame()).round).toEqual(round);
    });
  });

  describe('playing', () => {
    test('acceptance check 10: both see one question, and the faster correct answer scores more', async () => {
      const { host, guest } = await openGame(await startServer());
      const hostEvent = await waitForEvent(host, 'question');
      const guestEvent = await waitForEvent(guest, 'question');
      expect(guestEvent.room.round).toEqual(hostEvent.room.round);

      await guest.sendAnswer(0, 'correct');
      await sleep(50);
      await host.sendAnswer(0, 'correct');
      const [first, second] = (await waitForEvent(host, 'leaderboard')).room.players;
      expect(first).toMatchObject({ name: 'Player 2', rank: 1 });
      expect(first.score).toBeGreaterThan(second.score);
    });

    test('counts the first answer', async () => {
      const { guest } = await openGame(await startServer());
      await guest.sendAnswer(0, 1);
      expect((await guest.sendAnswer(0, 2)).viewer.choice).toBe(1);
    });

    test('loses none of eight simultaneous answers', async () => {
      const { host, players } = await openGame(await startServer(), 8);
      const { correctIndex } = getFixtureQuestions().find(({ subject }) => subject === 'civil');
      await Promise.all(players.map((player) => player.sendAnswer(0, correctIndex)));
      const { room } = await waitForEvent(host, 'leaderboard');
      expect(room.players.map(({ correctCount }) => correctCount)).toEqual(Array(8).fill(1));
    });

    test('refuses an answer after the window', async () => {
      const { guest } = await openGame(await startServer({ roundMs: 100 }));
      await waitForEvent(guest, 'leaderboard');
      await expect(guest.sendAnswer(0, 1)).rejects.toMatchObject({ error: 'round_closed' });
    });

    test('refuses an answer to a later question', async () => {
      const { guest } = await openGame(await startServer());
      await expect(guest.sendAnswer(1, 1)).rejects.toMatchObject({ error: 'round_closed' });
    });

    test('refuses an answer from a device that has not joined', async () => {
      const server = await startServer();
      const { code } = await openGame(server);
      const body = { deviceId: randomUUID(), index: 0, choice: 0 };
      const path = `/rooms/${code}/answer`;
      expect((await server.sendRequest({ method: 'POST', path, body })).status).toBe(403);
    });

    test('reveals no answer or score while the round is open', async () => {
      const server = await startServer();
      const { code, host, guest } = await openGame(server);
      await guest.sendAnswer(0, 'correct');
      const { body } = await server.sendRequest({ method: 'GET', path: `/rooms/${code}` });
      expect(JSON.stringify([body, host.messages])).not.toMatch(/correctIndex|explanation/);
      expect(body.players.map(({ score }) => score)).toEqual([0, 0]);
    });

    test('sends no device id to anyone', async () => {
      const server = await startServer();
      const { code, host, guest } = await openGame(server);
      await host.leaveRoom();
      await waitForEvent(guest, 'finished');
      const response = await server.sendRequest({ method: 'GET', path: `/rooms/${code}` });
      const sentText = JSON.stringify([response, host.messages, guest.messages]);
      expect(sentText).not.toMatch(new RegExp(`${host.deviceId}|${guest.deviceId}`));
    });

    test('gives a reconnecting player the current round', async () => {
      const { host, guest } = await openLobby(await startServer());
      guest.closeSocket();
      const { round } = await host.startGame();
      expect(await guest.openSocket()).toMatchObject({ type: 'state', room: { round } });
    });

    test('finishes after ten questions, with a review that adds up to the score', async () => {
      const { host, guest } = await openGame(await startServer({ leaderboardMs: 0 }));
      for (let index = 0; index < 10; index++) {
        await waitForQuestion(guest, index);
        await Promise.all([guest.sendAnswer(index, 'correct'), host.sendAnswer(index, 'wrong')]);
      }
      const { room } = await waitForEvent(guest, 'finished');
      const expectedScore = room.review.reduce(
        (sum, { msTaken }) => sum + Math.max(500, 1000 - Math.floor(msTaken / 20)),
        0,
      );
      expect(room.finishReason).toBe('completed');
      expect(room.players).toMatchObject([
        { name: 'Player 2', score: expectedScore, correctCount: 10 },
        { name: 'Player 1', score: 0, correctCount: 0 },
      ]);
    });
  });

  describe('leaving', () => {
    test('removes the player from the lobby', async () => {
      const { host, guest } = await openLobby(await startServer());
      await guest.leaveRoom();
      const message = await host.waitForMessage(({ room }) => room.players.length === 1);
      expect(message.type).toBe('state');
    });

    test('closes a round in which only the player who left had not answered', async () => {
      const { host, guest } = await openGame(await startServer());
      await host.sendAnswer(0, 'correct');
      const room = await guest.leaveRoom();
      expect(room.round.result).not.toBeNull();
      expect(room.players[1]).toMatchObject({ name: 'Player 2', hasLeft: true });
    });

    test('finishes the room when the host leaves, without scoring the open round', async () => {
      const { host, guest } = await openGame(await startServer());
      await host.leaveRoom();
      const { room } = await waitForEvent(guest, 'finished');
      expect(room).toMatchObject({ finishReason: 'host_left', review: [] });
    });

    test('finishes the room when the host stays disconnected', async () => {
      const { host, guest } = await openGame(await startServer({ playingHostTimeoutMs: 2_000 }));
      host.closeSocket();
      expect((await waitForEvent(guest, 'finished')).room.finishReason).toBe('host_dropped');
    });
  });

  test('the store accepts one of several writes against the same revision', async () => {
    const { store } = testStore;
    const { code } = await (await startServer()).createPlayer('Ada').createRoom();
    const { room } = await store.readRoom(code);
    const revisions = [5, 1, 1, 1];
    const results = await Promise.all(
      revisions.map((revision, index) =>
        store.replaceRoom({ ...room, revision, joinCount: index }, { shouldNotify: false }),
      ),
    );
    expect(results.filter(Boolean)).toHaveLength(1);
    expect((await store.readRoom(code)).room).toMatchObject({
      revision: 1,
      joinCount: results.indexOf(true),
    });
  });

  describe('host absence', () => {
    test('grows by no more than one uptime step across a gap between heartbeats', async () => {
      const { store } = testStore;
      const server = await startServer();
      const { code } = await server.createPlayer('Ada').createRoom();
      await server.app.close();
      await store.markHostsPresent([code]);
      await sleep(200);
      await store.advanceUptime(50);
      expect((await store.readRoom(code)).hostAbsentMs).toBe(50);
    });
  });

  describe('expiry', () => {
    test('finishes the room, refuses its code and deletes it', async () => {
      const { code, host } = await openLobby(await startServer({ lifetimeMs: 3_000 }), 1);
      expect((await waitForEvent(host, 'finished')).room.finishReason).toBe('expired');
      await expect(host.joinRoom(code)).rejects.toMatchObject({ status: 404 });
      await waitUntil(async () => (await testStore.store.readRoom(code)) === null);
    });
  });
});
