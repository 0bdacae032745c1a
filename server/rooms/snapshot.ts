import type { RoomSnapshot, Round, RoundResult, ServerMessage } from '@contracts/rooms';

import type { RoomReading } from '../store';
import { findAnswer, findPlayer, type Room } from './room';
import { listRoundResults, rankPlayers } from './scoring';

function buildRound(room: Room, results: RoundResult[]): Round {
  const { stem, options } = room.questions[room.currentIndex]!;
  const result = results[room.currentIndex] ?? null;
  return {
    index: room.currentIndex,
    stem,
    options,
    startedAt: room.questionStartedAt,
    endsAt: room.questionStartedAt + room.timings.roundMs,
    result,
    nextAt: result ? room.phaseEndsAt : null,
  };
}

/** The only form in which a room leaves the server. It omits device ids and unplayed answers. */
export function buildSnapshot(
  { room, nowMs }: Pick<RoomReading, 'room' | 'nowMs'>,
  deviceId: string | null,
): RoomSnapshot {
  const player = findPlayer(room, deviceId);
  const results = listRoundResults(room, player);
  const answer = player && findAnswer(room, player.id, room.currentIndex);
  return {
    code: room.code,
    subject: room.subject,
    state: room.state,
    revision: room.revision,
    serverTime: nowMs,
    expiresAt: room.expiresAt,
    players: rankPlayers(room),
    viewer: player ? { playerId: player.id, choice: answer?.choice ?? null } : null,
    round: room.state === 'playing' ? buildRound(room, results) : null,
    finishReason: room.finishReason,
    review: room.state === 'finished' ? results : [],
  };
}

/** Names the event by what has changed since `sentRoom`, the last room that the socket received. */
export function buildEvent(
  sentRoom: Room | null,
  reading: RoomReading,
  deviceId: string,
): ServerMessage {
  const { room } = reading;
  const snapshot = buildSnapshot(reading, deviceId);
  const { round } = snapshot;
  if (!sentRoom) return { type: 'state', room: snapshot };
  if (room.state === 'finished') return { type: 'finished', room: snapshot };
  if (round?.result && room.closedRoundCount > sentRoom.closedRoundCount) {
    return { type: 'leaderboard', room: snapshot };
  }
  if (round && (sentRoom.state === 'lobby' || round.index > sentRoom.currentIndex)) {
    return { type: 'question', index: round.index, startedAt: round.startedAt, room: snapshot };
  }
  return { type: room.joinCount > sentRoom.joinCount ? 'player_joined' : 'state', room: snapshot };
}
