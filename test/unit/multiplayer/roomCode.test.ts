import { formatInvitation, roomCodeSchema } from '@/lib/multiplayer/roomCode';

test.each([
  'ABC234',
  'abc234',
  ' abc 234\r\n',
  'ABC-234',
  '\u200eABC\u00a0234',
  formatInvitation({ code: 'ABC234', subject: 'tort' }),
])('reads %j as ABC234', (text) => {
  expect(roomCodeSchema.parse(text)).toBe('ABC234');
});

test.each(['', 'ABC23', 'ABC2345', '../abc'])('rejects %j', (text) => {
  expect(roomCodeSchema.safeParse(text).success).toBe(false);
});
