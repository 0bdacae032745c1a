import type { RoomSnapshot } from '@contracts/rooms';

import { describeOutcome } from '@/lib/multiplayer/standings';

test.each([
  ['You won!', [1, 2], 900, 'completed'],
  ['You came 2nd', [2, 1], 900, 'completed'],
  ['You came joint 1st', [1, 1], 900, 'completed'],
  ['Nobody scored', [1, 2], 0, 'completed'],
  ['The game ended early', [1, 2], 900, 'host_left'],
])(
  'says "%s" for ranks=%j, score=%i, finishReason=%s',
  (expectedText, ranks, score, finishReason) => {
    const players = ranks.map((rank, index) => ({ id: `p${index}`, rank, score }));
    const room = { players, finishReason, viewer: { playerId: 'p0' } } as RoomSnapshot;
    expect(describeOutcome(room)).toBe(expectedText);
  },
);
