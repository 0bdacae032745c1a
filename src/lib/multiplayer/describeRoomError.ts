import { MAXIMUM_PLAYER_COUNT, MINIMUM_PLAYER_COUNT } from '@contracts/rooms';

import { BackendError, type BackendErrorCode } from '@/lib/api/BackendError';
import { describeError } from '@/lib/errors/describeError';

export type RoomErrorDescription = { title: string; message: string; isRetryable?: boolean };

export const CONNECTION_ERROR: RoomErrorDescription = {
  title: 'Multiplayer needs a connection',
  message: 'Check your mobile data or Wi-Fi. Practice and the library still work offline.',
  isRetryable: true,
};

const DESCRIPTIONS: Partial<Record<BackendErrorCode, RoomErrorDescription>> = {
  room_not_found: {
    title: 'Room not found',
    message: 'Check the code with the host. A room closes 30 minutes after it is created.',
  },
  room_full: {
    title: 'Room full',
    message: `This room already has ${MAXIMUM_PLAYER_COUNT} players. You can create one of your own.`,
  },
  game_started: {
    title: 'This game has already started',
    message: 'Ask the host for the code of the next one.',
  },
  room_finished: {
    title: 'This game has ended',
    message: 'Ask the host for the code of the next one.',
  },
  not_a_player: { title: 'You aren’t in this room', message: 'Join with the room code to play.' },
  not_enough_players: {
    title: 'Not enough players',
    message: `A game needs at least ${MINIMUM_PLAYER_COUNT} players.`,
  },
  unknown_questions: {
    title: 'These questions can’t be played live',
    message:
      'Coram’s server doesn’t have the questions in your edition of the library. Check for a content update in Settings, or try another subject. You can still join a friend’s room.',
  },
  rate_limited: {
    title: 'Too many attempts',
    message: 'Wait a minute and try again.',
    isRetryable: true,
  },
};

export function describeRoomError(error: unknown): RoomErrorDescription {
  if (error instanceof BackendError) return DESCRIPTIONS[error.code] ?? CONNECTION_ERROR;
  return { title: 'That didn’t work', message: describeError(error) };
}
