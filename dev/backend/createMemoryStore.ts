import type { Question } from '@contracts/questions';

import { getDueAt, getHostTimeoutMs, type Room } from '../../server/rooms/room';
import type { RoomListener, Store } from '../../server/store';

type RoomEntry = { room: Room; hostSeenUptimeMs: number };

/** The stand-in for PostgreSQL. Its clock is `Date.now`, so it follows Jest's fake timers. */
export function createMemoryStore(): Store {
  const questionEntries = new Map<string, { question: Question; editionVersion: number }>();
  const roomEntries = new Map<string, RoomEntry>();
  const listeners = new Set<RoomListener>();
  let uptimeMs = 0;
  let lastHeartbeatAt = Date.now();

  function notifyListeners(code: string) {
    for (const listener of listeners) listener.onRoomChange(code);
  }

  function isDue({ room, hostSeenUptimeMs }: RoomEntry): boolean {
    const dueAt = getDueAt(room);
    if (dueAt === null) return false;
    return dueAt <= Date.now() || uptimeMs - hostSeenUptimeMs > getHostTimeoutMs(room);
  }

  return {
    getTime: async () => Date.now(),

    async saveQuestions(questions, editionVersion) {
      for (const question of questions) {
        const storedVersion = questionEntries.get(question.id)?.editionVersion ?? 0;
        if (storedVersion > editionVersion) continue;
        questionEntries.set(question.id, { question, editionVersion });
      }
    },

    getQuestions: async (ids) => ids.flatMap((id) => questionEntries.get(id)?.question ?? []),

    async insertRoom(room) {
      if (roomEntries.has(room.code)) return false;
      roomEntries.set(room.code, { room, hostSeenUptimeMs: uptimeMs });
      return true;
    },

    async readRoom(code) {
      const entry = roomEntries.get(code);
      if (!entry) return null;
      const hostAbsentMs = uptimeMs - entry.hostSeenUptimeMs;
      return { room: entry.room, nowMs: Date.now(), hostAbsentMs };
    },

    async replaceRoom(room, { shouldNotify }) {
      const entry = roomEntries.get(room.code);
      if (entry?.room.revision !== room.revision - 1) return false;
      entry.room = room;
      if (shouldNotify) notifyListeners(room.code);
      return true;
    },

    listDueRooms: async () => [...roomEntries.values()].filter(isDue).map(({ room }) => room.code),

    async deleteExpiredRooms(delayMs) {
      for (const [code, { room }] of roomEntries) {
        if (room.expiresAt + delayMs >= Date.now()) continue;
        roomEntries.delete(code);
        notifyListeners(code);
      }
    },

    async advanceUptime(maximumStepMs) {
      uptimeMs += Math.min(Math.max(Date.now() - lastHeartbeatAt, 0), maximumStepMs);
      lastHeartbeatAt = Date.now();
    },

    async markHostsPresent(codes) {
      for (const code of codes) {
        const entry = roomEntries.get(code);
        if (entry) entry.hostSeenUptimeMs = uptimeMs;
      }
    },

    async subscribeToRooms(listener) {
      listeners.add(listener);
      return async () => void listeners.delete(listener);
    },
  };
}
