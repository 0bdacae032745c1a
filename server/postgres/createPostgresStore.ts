import { Pool, type QueryResultRow } from 'pg';

import { questionSchema } from '@contracts/questions';

import { ApiError } from '../apiError';
import { getDueAt, getHostTimeoutMs, type Room, roomSchema } from '../rooms/room';
import type { Store } from '../store';
import { getClientConfig, isOutage } from './connection';
import { createBatcher } from './createBatcher';
import { listenForRoomChanges } from './listenForRoomChanges';
import { STATEMENTS } from './statements';

type RoomColumns = { code: string; [column: string]: unknown };
type RoomRow = QueryResultRow & { index: number };

/** Returns the columns of `rooms` that a change rewrites. */
function getRoomColumns(room: Room) {
  return {
    code: room.code,
    revision: room.revision,
    due_at: getDueAt(room),
    host_timeout_ms: getHostTimeoutMs(room),
    state: { ...room, questions: undefined },
  };
}

/** The database at `databaseUrl` must have been migrated. */
export function createPostgresStore(databaseUrl: string): Store & { close(): Promise<void> } {
  const pool = new Pool(getClientConfig(databaseUrl));
  // The pool replaces an idle connection that fails, and an outage is reported by the next query.
  pool.on('error', () => {});
  // Saves parsing only: every read still checks the revision in the database.
  const cachedRooms = new Map<string, Room>();

  async function runStatement(name: keyof typeof STATEMENTS, values: unknown[] = []) {
    try {
      return await pool.query({ name, text: STATEMENTS[name], values });
    } catch (error) {
      if (!isOutage(error)) throw error;
      throw new ApiError('unavailable', 'The database is unreachable', { cause: error });
    }
  }

  function createRoomBatcher(name: 'readRooms' | 'replaceRooms') {
    return createBatcher<RoomColumns, RoomRow>(async (inputs) => {
      const codes = inputs.map(({ code }) => code);
      return (await runStatement(name, [JSON.stringify(inputs), codes])).rows;
    });
  }
  const readRoomRow = createRoomBatcher('readRooms');
  const replaceRoomRow = createRoomBatcher('replaceRooms');

  return {
    getTime: async () => (await runStatement('getTime')).rows[0].nowMs,

    async saveQuestions(questions, editionVersion) {
      await runStatement('saveQuestions', [JSON.stringify(questions), editionVersion]);
    },

    async getQuestions(ids) {
      const { rows } = await runStatement('getQuestions', [ids]);
      return rows.map(({ question }) => questionSchema.parse(question));
    },

    async insertRoom(room) {
      const row = {
        ...getRoomColumns(room),
        expires_at: room.expiresAt,
        questions: room.questions,
      };
      return (await runStatement('insertRoom', [JSON.stringify(row)])).rowCount === 1;
    },

    async readRoom(code) {
      const cachedRoom = cachedRooms.get(code);
      const row = await readRoomRow({
        code,
        expires_at: cachedRoom?.expiresAt,
        revision: cachedRoom?.revision,
      });
      if (!row) return null;
      const { state, nowMs, hostAbsentMs } = row;
      if (cachedRoom && !state) return { room: cachedRoom, nowMs, hostAbsentMs };

      const room = roomSchema.parse({
        ...state,
        questions: row.questions ?? cachedRoom?.questions,
      });
      cachedRooms.set(code, room);
      return { room, nowMs, hostAbsentMs };
    },

    async replaceRoom(room, { shouldNotify }) {
      const row = await replaceRoomRow({ ...getRoomColumns(room), should_notify: shouldNotify });
      if (row) cachedRooms.set(room.code, room);
      return row !== undefined;
    },

    listDueRooms: async () => (await runStatement('listDueRooms')).rows.map(({ code }) => code),

    async deleteExpiredRooms(delayMs) {
      for (const [code, { expiresAt }] of cachedRooms) {
        if (expiresAt < Date.now()) cachedRooms.delete(code);
      }
      await runStatement('deleteExpiredRooms', [delayMs]);
    },

    async advanceUptime(maximumStepMs) {
      await runStatement('advanceUptime', [maximumStepMs]);
    },

    async markHostsPresent(codes) {
      await runStatement('markHostsPresent', [codes]);
    },

    subscribeToRooms: (listener, logger) => listenForRoomChanges(databaseUrl, listener, logger),
    close: () => pool.end(),
  };
}
