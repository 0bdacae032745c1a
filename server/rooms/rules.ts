/** The game as pure functions. Each returns the room that it was given when nothing changes. */
import type { Question } from '@contracts/questions';
import {
  type AnswerRequest,
  type CreateRoomRequest,
  type FinishReason,
  type JoinRoomRequest,
  MAXIMUM_PLAYER_COUNT,
  MINIMUM_PLAYER_COUNT,
} from '@contracts/rooms';

import { ApiError } from '../apiError';
import type { RoomReading } from '../store';
import {
  findAnswer,
  findPlayer,
  getHostTimeoutMs,
  isRoundOpen,
  type Player,
  type Room,
  type Timings,
} from './room';

type RoomSetup = { code: string; questions: Question[]; timings: Timings; nowMs: number };

/** `receivedAtMs` precedes `nowMs` when a command is retried after a write conflict. */
export type CommandTimes = { nowMs: number; receivedAtMs: number };

export function buildRoom(request: CreateRoomRequest, setup: RoomSetup): Room {
  const { code, questions, timings, nowMs } = setup;
  const emptyRoom: Room = {
    code,
    revision: 0,
    subject: request.subject,
    questions,
    timings,
    expiresAt: nowMs + timings.lifetimeMs,
    hostId: request.deviceId,
    state: 'lobby',
    finishReason: null,
    players: [],
    joinCount: 0,
    answers: {},
    currentIndex: 0,
    closedRoundCount: 0,
    questionStartedAt: 0,
    phaseEndsAt: 0,
  };
  return joinRoom(emptyRoom, request);
}

function requirePlayer(room: Room, deviceId: string): Player {
  const player = findPlayer(room, deviceId);
  if (!player) throw new ApiError('not_a_player', 'deviceId has not joined the room');
  return player;
}

function replacePlayer(room: Room, player: Player): Room {
  return {
    ...room,
    players: room.players.map((other) => (other.id === player.id ? player : other)),
  };
}

function finishRoom(room: Room, finishReason: FinishReason): Room {
  return { ...room, state: 'finished', finishReason };
}

/** Starts at `nowMs` rather than on schedule, so that an outage does not skip questions. */
function openRound(room: Room, index: number, nowMs: number): Room {
  return {
    ...room,
    state: 'playing',
    currentIndex: index,
    questionStartedAt: nowMs,
    phaseEndsAt: nowMs + room.timings.roundMs,
  };
}

function closeRound(room: Room, nowMs: number): Room {
  return {
    ...room,
    closedRoundCount: room.currentIndex + 1,
    phaseEndsAt: nowMs + room.timings.leaderboardMs,
  };
}

function closeRoundIfAnswered(room: Room, nowMs: number): Room {
  const isAnswered = room.players.every(
    ({ id, hasLeft }) => hasLeft || findAnswer(room, id, room.currentIndex),
  );
  return isRoundOpen(room) && isAnswered ? closeRound(room, nowMs) : room;
}

/** Applies whatever the passage of time has made due. */
export function advanceRoom({ room, nowMs, hostAbsentMs }: RoomReading): Room {
  if (room.state === 'finished') return room;
  if (nowMs >= room.expiresAt) return finishRoom(room, 'expired');
  if (hostAbsentMs > getHostTimeoutMs(room)) return finishRoom(room, 'host_dropped');
  if (room.state === 'lobby' || nowMs < room.phaseEndsAt) return room;
  if (isRoundOpen(room)) return closeRound(room, nowMs);
  return room.closedRoundCount === room.questions.length
    ? finishRoom(room, 'completed')
    : openRound(room, room.closedRoundCount, nowMs);
}

export function joinRoom(room: Room, { deviceId, name }: JoinRoomRequest): Room {
  const player = findPlayer(room, deviceId);
  if (player) {
    const isUnchanged = room.state === 'finished' || (player.name === name && !player.hasLeft);
    return isUnchanged ? room : replacePlayer(room, { ...player, name, hasLeft: false });
  }

  if (room.state === 'finished') throw new ApiError('room_finished', 'Room finished');
  if (room.players.length >= MAXIMUM_PLAYER_COUNT) throw new ApiError('room_full', 'Room full');
  if (room.state === 'playing') throw new ApiError('game_started', 'Game already started');
  const joinCount = room.joinCount + 1;
  const newPlayer = { id: `p${joinCount}`, deviceId, name, hasLeft: false };
  return { ...room, joinCount, players: [...room.players, newPlayer] };
}

export function startGame(room: Room, deviceId: string, nowMs: number): Room {
  if (deviceId !== room.hostId) throw new ApiError('not_host', 'deviceId is not the host');
  if (room.state === 'finished') throw new ApiError('room_finished', 'Room finished');
  if (room.state === 'playing') return room;
  if (room.players.length < MINIMUM_PLAYER_COUNT) {
    throw new ApiError(
      'not_enough_players',
      `Too few players: playerCount=${room.players.length}, minimum=${MINIMUM_PLAYER_COUNT}`,
    );
  }
  return openRound(room, 0, nowMs);
}

/** `room` must have been advanced to `nowMs`, which closes a round whose window has passed. */
export function recordAnswer(
  room: Room,
  request: AnswerRequest,
  { nowMs, receivedAtMs }: CommandTimes,
): Room {
  const { deviceId, index, choice } = request;
  const player = requirePlayer(room, deviceId);
  if (findAnswer(room, player.id, index)) return room;
  if (player.hasLeft) throw new ApiError('not_a_player', 'deviceId has left the room');
  if (!isRoundOpen(room) || index !== room.currentIndex) {
    throw new ApiError('round_closed', `Round is not open: index=${index}`);
  }
  // The store's clock can be stepped backwards.
  const msTaken = Math.max(0, receivedAtMs - room.questionStartedAt);
  const playerAnswers = { ...room.answers[player.id], [index]: { choice, msTaken } };
  const answers = { ...room.answers, [player.id]: playerAnswers };
  return closeRoundIfAnswered({ ...room, answers }, nowMs);
}

export function leaveRoom(room: Room, deviceId: string, nowMs: number): Room {
  const player = findPlayer(room, deviceId);
  if (!player || player.hasLeft || room.state === 'finished') return room;

  const markedRoom = replacePlayer(room, { ...player, hasLeft: true });
  if (deviceId === room.hostId) return finishRoom(markedRoom, 'host_left');
  if (room.state === 'playing') return closeRoundIfAnswered(markedRoom, nowMs);
  return { ...room, players: room.players.filter(({ id }) => id !== player.id) };
}
