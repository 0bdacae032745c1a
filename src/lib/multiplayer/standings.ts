import type { RoomPlayer, RoomSnapshot } from '@contracts/rooms';

const ORDINALS = ['1st', '2nd', '3rd'];

/** Valid for ranks up to 20, which exceeds the size of a room. */
export function formatRank(rank: number): string {
  return ORDINALS[rank - 1] ?? `${rank}th`;
}

export function findViewer({ players, viewer }: RoomSnapshot): RoomPlayer | undefined {
  return players.find(({ id }) => id === viewer?.playerId);
}

export function describeOutcome(room: RoomSnapshot): string {
  if (room.finishReason !== 'completed') return 'The game ended early';
  const viewer = findViewer(room);
  if (!viewer || room.players.every(({ score }) => score === 0)) return 'Nobody scored';
  const isTied = room.players.some(({ id, rank }) => id !== viewer.id && rank === viewer.rank);
  if (isTied) return `You came joint ${formatRank(viewer.rank)}`;
  return viewer.rank === 1 ? 'You won!' : `You came ${formatRank(viewer.rank)}`;
}
