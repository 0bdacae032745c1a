import { Pool } from 'pg';

import { questionSchema } from '@contracts/questions';

import { ApiError } from '../apiError';
import { getDueAt, getHostTimeoutMs, type Room, roomSchema } from '../rooms/room';
import type { Store } from '../store';
import { getClientConfig, isOutage } from './connection';
import { listenForRoomChanges } from './listenForRoomChanges';
import { STATEMENTS } from './statements';

/** Returns parameters $1 to $5 of `insertRoom` and `replaceRoom`. */
function getRoomParameters(room: Room) {
  const stateJson = JSON.stringify({ ...room, questions: undefined });
  return [room.code, room.revision, getDueAt(room), getHostTimeoutMs(room), stateJson];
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
      const values = [...getRoomParameters(room), room.expiresAt, JSON.stringify(room.questions)];
      return (await runStatement('insertRoom', values)).rowCount === 1;
    },

    async readRoom(code) {
      const cachedRoom = cachedRooms.get(code);
      const values = [code, cachedRoom?.expiresAt, cachedRoom?.revision];
      const [row] = (await runStatement('readRoom', values)).rows;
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
      const values = [...getRoomParameters(room), shouldNotify];
      const isReplaced = (await runStatement('replaceRoom', values)).rowCount === 1;
      if (isReplaced) cachedRooms.set(room.code, room);
      return isReplaced;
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

    subscribe: (listener, logger) => listenForRoomChanges(databaseUrl, listener, logger),
    close: () => pool.end(),
  };
}
