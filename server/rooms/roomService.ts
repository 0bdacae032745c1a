import { randomInt } from 'node:crypto';

import {
  type CreateRoomRequest,
  normalizeRoomCode,
  ROOM_CODE_ALPHABET,
  ROOM_CODE_LENGTH,
  type RoomSnapshot,
} from '@contracts/rooms';

import { ApiError } from '../apiError';
import type { ConsumeQuota } from '../quotas';
import type { RoomReading, Store } from '../store';
import {
  findPlayer,
  hasVisibleChange,
  HEARTBEAT_INTERVAL_MS,
  type Room,
  type Timings,
} from './room';
import { advanceRoom, buildRoom, type CommandTimes } from './rules';
import { buildSnapshot } from './snapshot';

const ROOM_CODE_PATTERN = new RegExp(`^[${ROOM_CODE_ALPHABET}]{${ROOM_CODE_LENGTH}}$`);

type RoomCaller = { code: string; deviceId: string | null; consumeQuota: ConsumeQuota };
type RoomCommand = (room: Room, times: CommandTimes) => Room;
export type RoomService = ReturnType<typeof createRoomService>;

function generateRoomCode(): string {
  const drawCharacter = () => ROOM_CODE_ALPHABET[randomInt(ROOM_CODE_ALPHABET.length)];
  return Array.from({ length: ROOM_CODE_LENGTH }, drawCharacter).join('');
}

function requireUnexpiredRoom(reading: RoomReading | null): RoomReading {
  if (reading && reading.nowMs < reading.room.expiresAt) return reading;
  throw new ApiError('room_not_found', 'Room not found');
}

export function createRoomService(store: Store, timings: Timings) {
  async function getRoomQuestions({ subject, questionIds }: CreateRoomRequest) {
    const storedQuestions = await store.getQuestions(questionIds);
    return questionIds.map((id) => {
      const question = storedQuestions.find((storedQuestion) => storedQuestion.id === id);
      if (question?.subject === subject) return question;
      throw new ApiError('unknown_questions', `Unknown question: id=${id}, subject=${subject}`);
    });
  }

  async function createRoom(request: CreateRoomRequest): Promise<RoomSnapshot> {
    const questions = await getRoomQuestions(request);
    const nowMs = await store.getTime();
    while (true) {
      const room = buildRoom(request, { code: generateRoomCode(), questions, timings, nowMs });
      if (await store.insertRoom(room)) return buildSnapshot({ room, nowMs }, request.deviceId);
    }
  }

  /** Returns the saved room, or null when another writer changed it after `previousRoom`. */
  async function saveRoom(previousRoom: Room, changedRoom: Room): Promise<Room | null> {
    if (changedRoom === previousRoom) return previousRoom;
    const room = { ...changedRoom, revision: previousRoom.revision + 1 };
    const shouldNotify = hasVisibleChange(previousRoom, room);
    return (await store.replaceRoom(room, { shouldNotify })) ? room : null;
  }

  /** Charges a non-player whether or not the room exists, so a refusal reveals no code. */
  async function readCallerRoom({ code, deviceId, consumeQuota }: RoomCaller) {
    const roomCode = normalizeRoomCode(code);
    const reading = ROOM_CODE_PATTERN.test(roomCode) ? await store.readRoom(roomCode) : null;
    if (!reading || !findPlayer(reading.room, deviceId)) await consumeQuota('roomLookup');
    return requireUnexpiredRoom(reading);
  }

  /**
   * Applies `command` with optimistic concurrency: after a conflicting write, the rules run again
   * on the new state. A conflict means that another writer succeeded, so the loop terminates.
   */
  async function runCommand(caller: RoomCaller, command: RoomCommand): Promise<RoomSnapshot> {
    let reading = await readCallerRoom(caller);
    const receivedAtMs = reading.nowMs;
    const { code, hostId } = reading.room;
    if (caller.deviceId === hostId && reading.hostAbsentMs > HEARTBEAT_INTERVAL_MS) {
      await store.markHostsPresent([code]);
    }
    while (true) {
      const { nowMs } = reading;
      const changedRoom = command(advanceRoom(reading), { nowMs, receivedAtMs });
      const room = await saveRoom(reading.room, changedRoom);
      if (room) return buildSnapshot({ room, nowMs }, caller.deviceId);
      reading = requireUnexpiredRoom(await store.readRoom(code));
    }
  }

  /** A room whose write conflicts stays due, and is advanced by the next call. */
  async function advanceDueRooms(): Promise<void> {
    const codes = await store.listDueRooms();
    await Promise.all(
      codes.map(async (code) => {
        const reading = await store.readRoom(code);
        if (reading) await saveRoom(reading.room, advanceRoom(reading));
      }),
    );
  }

  return { createRoom, runCommand, advanceDueRooms };
}
