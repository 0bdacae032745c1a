import { z } from 'zod';

/** Every failure of the backend, with its HTTP status. */
export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  /** The device has not joined the room. */
  not_a_player: 403,
  not_host: 403,
  /** A new player tried to join a running game. */
  game_started: 403,
  /** The code is unknown, or the room has expired. */
  room_not_found: 404,
  route_not_found: 404,
  room_full: 409,
  /** A new player tried to join, or the host tried to start, a finished room. */
  room_finished: 410,
  request_too_large: 413,
  not_enough_players: 422,
  /** The answer is late, or is not for the current question. */
  round_closed: 422,
  /** The server has published no edition that holds these questions in this subject. */
  unknown_questions: 422,
  rate_limited: 429,
  internal_error: 500,
  /** The database is unreachable. The request can be repeated. */
  unavailable: 503,
  no_edition: 503,
  premium_unconfigured: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;
export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]);

/** `message` is for developers. The app words each `error` for its users. */
export const errorResponseSchema = z.object({ error: errorCodeSchema, message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
