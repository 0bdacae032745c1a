import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { questionSchema, subjectIdSchema } from '@contracts/questions';
import { finishReasonSchema, roomSnapshotSchema } from '@contracts/rooms';

const timingsSchema = z.object({
  roundMs: z.int(),
  leaderboardMs: z.int(),
  lifetimeMs: z.int(),
  lobbyHostTimeoutMs: z.int(),
  playingHostTimeoutMs: z.int(),
});
export type Timings = z.infer<typeof timingsSchema>;

export const DEFAULT_TIMINGS: Timings = {
  roundMs: 20_000,
  leaderboardMs: 5_000,
  lifetimeMs: 30 * millisecondsInMinute,
  lobbyHostTimeoutMs: 5 * millisecondsInMinute,
  playingHostTimeoutMs: 20_000,
};

/** How often an instance marks its connected hosts present. */
export const HEARTBEAT_INTERVAL_MS = 1_000;

const playerSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  name: z.string(),
  hasLeft: z.boolean(),
});
export type Player = z.infer<typeof playerSchema>;

const answerSchema = z.object({ choice: z.int(), msTaken: z.int() });
export type Answer = z.infer<typeof answerSchema>;

export const roomSchema = z.object({
  code: z.string(),
  revision: z.int(),
  subject: subjectIdSchema,
  /** `questions` and `timings` are copied at creation, so a deployment cannot alter a game. */
  questions: z.array(questionSchema),
  timings: timingsSchema,
  expiresAt: z.int(),
  hostId: z.string(),
  state: roomSnapshotSchema.shape.state,
  finishReason: finishReasonSchema.nullable(),
  /** In joining order. */
  players: z.array(playerSchema),
  /** Counts those who left the lobby too, so that no player id is reused. */
  joinCount: z.int(),
  /** By player id, then by question index. */
  answers: z.record(z.string(), z.record(z.string(), answerSchema)),
  currentIndex: z.int(),
  closedRoundCount: z.int(),
  questionStartedAt: z.int(),
  /** When the open round closes, or when the leaderboard of a closed one ends. */
  phaseEndsAt: z.int(),
});
export type Room = z.infer<typeof roomSchema>;

export function findPlayer(room: Room, deviceId: string | null): Player | undefined {
  return room.players.find((player) => player.deviceId === deviceId);
}

export function findAnswer(room: Room, playerId: string, index: number): Answer | undefined {
  return room.answers[playerId]?.[index];
}

export function isRoundOpen(room: Room): boolean {
  return room.state === 'playing' && room.closedRoundCount === room.currentIndex;
}

/** Returns when the clock alone next changes the room, or null if it never does. */
export function getDueAt(room: Room): number | null {
  if (room.state === 'finished') return null;
  return room.state === 'lobby' ? room.expiresAt : Math.min(room.phaseEndsAt, room.expiresAt);
}

/** Allows for the last presence mark being one heartbeat older than the disconnection. */
export function getHostTimeoutMs({ state, timings }: Room): number {
  const timeoutMs = state === 'lobby' ? timings.lobbyHostTimeoutMs : timings.playingHostTimeoutMs;
  return timeoutMs + HEARTBEAT_INTERVAL_MS;
}

/** An answer to an open round is the only change that other players cannot see. */
export function hasVisibleChange(previousRoom: Room, room: Room): boolean {
  const serializeVisibleFields = ({ state, players, currentIndex, closedRoundCount }: Room) =>
    JSON.stringify([state, players, currentIndex, closedRoundCount]);
  return serializeVisibleFields(previousRoom) !== serializeVisibleFields(room);
}
