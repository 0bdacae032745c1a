import { once } from 'node:events';

import WebSocket from 'ws';

import { QUOTA_LIMITS } from '../../server/quotas';
import { openGame, openLobby, setUpServers } from './support/startTestServer';

const startServer = setUpServers();

const getSocketUrl = ({ url }, code) => `${url.replace('http', 'ws')}/rooms/${code}/live`;

/** Sends `texts` on a new socket, and resolves to the replies once the server has closed it. */
async function exchangeMessages(server, code, texts) {
  const socket = new WebSocket(getSocketUrl(server, code));
  const replies = [];
  socket.on('message', (data) => replies.push(JSON.parse(data)));
  await once(socket, 'open');
  for (const text of texts) socket.send(text);
  await once(socket, 'close');
  return replies;
}

async function requestUnknownRoom({ app }, forwardedAddress = '192.0.2.1') {
  const headers = { 'x-forwarded-for': forwardedAddress };
  return (await app.inject({ url: '/rooms/ZZZZZZ', headers })).statusCode;
}

async function exhaustLookups(server, forwardedAddress?) {
  for (let count = 0; count < QUOTA_LIMITS.roomLookup; count++) {
    await requestUnknownRoom(server, forwardedAddress);
  }
}

describe('request bodies', () => {
  test.each([
    ['malformed JSON', '{"deviceId":', 400, 'invalid_request'],
    ['a body that is not an object', 'null', 400, 'invalid_request'],
    ['a body over 32 KB', JSON.stringify({ name: 'a'.repeat(40_000) }), 413, 'request_too_large'],
  ])('refuses %s', async (_name, payload, expectedStatus, expectedError) => {
    const { app } = await startServer();
    const headers = { 'content-type': 'application/json' };
    const response = await app.inject({ method: 'POST', url: '/rooms', headers, payload });
    expect([response.statusCode, response.json().error]).toEqual([expectedStatus, expectedError]);
  });

  test.each([-1, 4, 1.5])('refuses the choice %d', async (choice) => {
    const { guest } = await openGame(await startServer());
    await expect(guest.sendAnswer(0, choice)).rejects.toMatchObject({ status: 400 });
  });
});

describe('sockets', () => {
  const identifyText = '{"type":"identify","deviceId":"00000000-0000-4000-8000-000000000000"}';

  test.each([
    ['text that is not JSON', 'hello', 'invalid_request'],
    ['an unknown message type', '{"type":"answer"}', 'invalid_request'],
    ['a device that has not joined', identifyText, 'not_a_player'],
  ])('closes on %s', async (_name, text, error) => {
    const server = await startServer();
    const { code } = await openLobby(server);
    const replies = await exchangeMessages(server, code, [text]);
    expect(replies).toEqual([{ type: 'error', error }]);
  });

  test('reports an unknown room', async () => {
    const replies = await exchangeMessages(await startServer(), 'ZZZZZZ', [identifyText]);
    expect(replies).toEqual([{ type: 'error', error: 'room_not_found' }]);
  });

  test('closes on a message over 1 KB', async () => {
    const text = JSON.stringify({ type: 'ping', padding: 'a'.repeat(2_000) });
    expect(await exchangeMessages(await startServer(), 'ZZZZZZ', [text])).toEqual([]);
  });

  test('answers pings up to the message rate limit', async () => {
    const texts = Array(50).fill('{"type":"ping"}');
    const replies = await exchangeMessages(await startServer(), 'ZZZZZZ', texts);
    expect(replies[0]).toEqual({ type: 'pong' });
    expect(replies.at(-1)).toEqual({ type: 'error', error: 'rate_limited' });
  });

  test('terminates a socket that stops answering protocol pings', async () => {
    const server = await startServer();
    const { code, host } = await openLobby(server, 1);
    const socket = new WebSocket(getSocketUrl(server, code), { autoPong: false });
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'identify', deviceId: host.deviceId }));
    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(1006);
  });

  test("closes a player's oldest socket when they open a fourth", async () => {
    const { host } = await openLobby(await startServer(), 1);
    for (let count = 0; count < 3; count++) await host.openSocket();
    expect(await host.waitForMessage(({ type }) => type === 'error')).toEqual({
      type: 'error',
      error: 'rate_limited',
    });
  });
});

describe('rate limits', () => {
  test('let 300 players behind one address mistype a code twice, join and answer', async () => {
    const server = await startServer();
    for (let roomIndex = 0; roomIndex < 50; roomIndex++) {
      for (let count = 0; count < 12; count++) expect(await requestUnknownRoom(server)).toBe(404);
      const { players } = await openGame(server, 6);
      await Promise.all(players.map((player) => player.sendAnswer(0, 0)));
    }
  });

  test('refuse a real code and an unknown code alike once lookups are exhausted', async () => {
    const server = await startServer();
    const { code } = await openLobby(server);
    await exhaustLookups(server);
    expect(await requestUnknownRoom(server)).toBe(429);
    await expect(server.createPlayer('Late').joinRoom(code)).rejects.toMatchObject({ status: 429 });
  });

  test('let a game continue on an address whose lookups are exhausted', async () => {
    const server = await startServer();
    const { guest } = await openGame(server);
    await exhaustLookups(server);
    expect((await guest.sendAnswer(0, 1)).viewer.choice).toBe(1);
  });

  test.each([
    ['ignore X-Forwarded-For by default', undefined, 429],
    ['use X-Forwarded-For from a trusted proxy', ['127.0.0.1'], 404],
  ])('%s', async (_name, trustedProxies, expectedStatus) => {
    const server = await startServer({ trustedProxies });
    await exhaustLookups(server);
    expect(await requestUnknownRoom(server, '192.0.2.2')).toBe(expectedStatus);
  });

  test.each([
    ['2001:db8::1', '2001:db8:0:0:a:b:c:d', 429],
    ['2001:db8::1', '2001:db8:0:1::1', 404],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 404],
  ])(
    'count by /64 prefix: after %s, %s gets %d',
    async (firstAddress, secondAddress, expectedStatus) => {
      const server = await startServer({ trustedProxies: ['127.0.0.1'] });
      await exhaustLookups(server, firstAddress);
      expect(await requestUnknownRoom(server, secondAddress)).toBe(expectedStatus);
    },
  );
});
