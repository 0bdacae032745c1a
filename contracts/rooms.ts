/**
 * Multiplayer rooms. Bodies and socket messages are JSON. Times are epoch milliseconds on the
 * server's clock. A device id is a credential: it is never in a URL, a response or an event.
 *
 *   POST /rooms                createRoomRequestSchema -> 201 roomSnapshotSchema (has `code`)
 *   POST /rooms/{code}/join    joinRoomRequestSchema   -> 200 roomSnapshotSchema
 *   POST /rooms/{code}/start   playerRequestSchema     -> 200 roomSnapshotSchema
 *   POST /rooms/{code}/answer  answerRequestSchema     -> 200 roomSnapshotSchema
 *   POST /rooms/{code}/leave   playerRequestSchema     -> 200 roomSnapshotSchema
 *   GET  /rooms/{code}         DEVICE_ID_HEADER        -> 200 roomSnapshotSchema
 *   WS   /rooms/{code}/live    clientMessageSchema     -> serverMessageSchema
 *
 * A failure has a status from ERROR_STATUS_CODES and an errorResponseSchema body (see errors.ts).
 * Join, start, answer and leave are safe to repeat:
 * - Join returns a player to the room even when it is full, running or finished.
 * - The first answer counts. A repeat succeeds, and `viewer.choice` shows the one that counted.
 * - Leave frees the seat in the lobby. In play the player stays ranked, with `hasLeft`, and can
 *   join again. When the host leaves, the room finishes.
 */
import { z } from 'zod';

import { errorCodeSchema } from './errors';
import { optionIndexSchema, questionSchema, subjectIdSchema } from './questions';

export const ROOM_QUESTION_COUNT = 10;
export const MINIMUM_PLAYER_COUNT = 2;
export const MAXIMUM_PLAYER_COUNT = 8;
export const MINIMUM_NAME_LENGTH = 3;
export const MAXIMUM_NAME_LENGTH = 20;
export const ROOM_CODE_LENGTH = 6;
/** Omits the look-alike characters 0, O, 1, I and L. */
export const ROOM_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
/** Optional on `GET /rooms/{code}`. Without it `viewer` is null. */
export const DEVICE_ID_HEADER = 'x-device-id';

/** Removes spaces, hyphens and invisible characters, and converts to upper case. */
export function normalizeRoomCode(text: string): string {
  return text.replace(/[\s\p{Cf}-]/gu, '').toUpperCase();
}

export const deviceIdSchema = z.guid().toLowerCase();

/** Collapses white space and drops control and invisible characters. Messages are for users. */
export const displayNameSchema = z
  .string()
  .overwrite((name) =>
    name
      .replace(/\s/g, ' ')
      .replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
      .replace(/ +/g, ' ')
      .trim()
      .normalize('NFC'),
  )
  .min(MINIMUM_NAME_LENGTH, `Use at least ${MINIMUM_NAME_LENGTH} characters.`)
  .max(MAXIMUM_NAME_LENGTH, `Use at most ${MAXIMUM_NAME_LENGTH} characters.`);

const questionIndexSchema = z
  .int()
  .min(0)
  .max(ROOM_QUESTION_COUNT - 1);

export const playerRequestSchema = z.object({ deviceId: deviceIdSchema });

export const joinRoomRequestSchema = playerRequestSchema.extend({ name: displayNameSchema });
export type JoinRoomRequest = z.infer<typeof joinRoomRequestSchema>;

/** The caller becomes the host and the first player. */
export const createRoomRequestSchema = joinRoomRequestSchema.extend({
  subject: subjectIdSchema,
  questionIds: z
    .array(z.string().regex(/^[a-z0-9-]{1,200}$/))
    .length(ROOM_QUESTION_COUNT)
    .refine((ids) => new Set(ids).size === ids.length, 'Expected distinct question ids'),
});
export type CreateRoomRequest = z.infer<typeof createRoomRequestSchema>;

export const answerRequestSchema = playerRequestSchema.extend({
  index: questionIndexSchema,
  choice: optionIndexSchema,
});
export type AnswerRequest = z.infer<typeof answerRequestSchema>;

const roomPlayerSchema = z.object({
  /** Unique within the room, and unrelated to the device id. */
  id: z.string(),
  name: z.string(),
  isHost: z.boolean(),
  hasLeft: z.boolean(),
  /** From 1: by score, then by less total answer time. Players equal in both share a rank. */
  rank: z.int(),
  /** The totals below cover closed rounds only, so they reveal nothing about an open one. */
  score: z.int(),
  correctCount: z.int(),
  /** An unanswered question counts as the whole round. */
  totalAnswerMs: z.int(),
  /** Points earned in the most recently closed round. */
  lastPoints: z.int(),
});
export type RoomPlayer = z.infer<typeof roomPlayerSchema>;

/** A closed round: the server's copy of the question, and the viewer's answer to it. */
const roundResultSchema = z.object({
  index: questionIndexSchema,
  question: questionSchema,
  /** `choice` and `msTaken` are null when the viewer did not answer. */
  choice: optionIndexSchema.nullable(),
  msTaken: z.int().nullable(),
  points: z.int(),
});
export type RoundResult = z.infer<typeof roundResultSchema>;

const roundSchema = z.object({
  index: questionIndexSchema,
  stem: z.string(),
  options: questionSchema.shape.options,
  startedAt: z.int(),
  /** The end of the answer window. The round closes sooner once every player has answered. */
  endsAt: z.int(),
  /** Null while the round is open. When it is set, the leaderboard is showing. */
  result: roundResultSchema.nullable(),
  /** When the leaderboard gives way to the next question or the finish. Null while open. */
  nextAt: z.int().nullable(),
});
export type Round = z.infer<typeof roundSchema>;

export const finishReasonSchema = z.enum(['completed', 'host_left', 'host_dropped', 'expired']);
export type FinishReason = z.infer<typeof finishReasonSchema>;

/** The whole room as one player may see it. A client needs nothing else to draw any screen. */
export const roomSnapshotSchema = z.object({
  code: z.string(),
  subject: subjectIdSchema,
  state: z.enum(['lobby', 'playing', 'finished']),
  /** Increases with every change. Discard a snapshot with a lower revision than the one held. */
  revision: z.int(),
  /** When the snapshot was taken. A countdown adds the time elapsed since its receipt. */
  serverTime: z.int(),
  expiresAt: z.int(),
  /** In rank order, which in the lobby is joining order. */
  players: z.array(roomPlayerSchema),
  /** Null when the caller is not a player. `choice` is their answer in the current round. */
  viewer: z.object({ playerId: z.string(), choice: optionIndexSchema.nullable() }).nullable(),
  /** Null unless `state` is `playing`. */
  round: roundSchema.nullable(),
  /** Null unless `state` is `finished`. */
  finishReason: finishReasonSchema.nullable(),
  /** Every round that was played. Empty unless `state` is `finished`. */
  review: z.array(roundResultSchema),
});
export type RoomSnapshot = z.infer<typeof roomSnapshotSchema>;

/**
 * A socket sends `identify` within 10 seconds of opening, having created or joined the room over
 * HTTP, and receives `state`. `ping` is optional and is answered by `pong`, so that a client can
 * detect a dead connection and measure the round trip. A socket may send 10 messages a second.
 * Closing a socket is not leaving, but a host without one is dropped after 20 seconds in play or
 * 5 minutes in the lobby.
 */
export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('identify'), deviceId: deviceIdSchema }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

/**
 * Every room event carries a full snapshot, so a missed event loses nothing. `state` follows
 * `identify`, and reports any change that has no event of its own, such as a player leaving.
 * `error` precedes a close by the server. After `room_not_found` or `not_a_player` reconnecting
 * cannot succeed; after any other close the client reconnects.
 */
export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['state', 'player_joined', 'leaderboard', 'finished']),
    room: roomSnapshotSchema,
  }),
  z.object({
    type: z.literal('question'),
    index: questionIndexSchema,
    startedAt: z.int(),
    room: roomSnapshotSchema,
  }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('error'), error: errorCodeSchema }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
