import { subjectIdSchema } from '@contracts/questions';
import type { RoomSnapshot } from '@contracts/rooms';
import { z } from 'zod';

import type { SecureStorageService } from '@/services/types';

import { parseJsonText } from './parseJsonText';

export const ACTIVE_ROOM_KEY = 'activeRoom';

/** The room to return to after the app is killed. `expiresAt` is on the phone's clock. */
const activeRoomSchema = z.object({
  code: z.string(),
  subject: subjectIdSchema,
  expiresAt: z.int(),
});
export type ActiveRoom = z.infer<typeof activeRoomSchema>;

export async function loadActiveRoom(storage: SecureStorageService): Promise<ActiveRoom | null> {
  const room = parseJsonText((await storage.getItem(ACTIVE_ROOM_KEY)) ?? '', activeRoomSchema);
  return room && room.expiresAt > Date.now() ? room : null;
}

export function saveActiveRoom(
  storage: SecureStorageService,
  { code, subject, expiresAt, serverTime }: RoomSnapshot,
) {
  const room: ActiveRoom = { code, subject, expiresAt: Date.now() + expiresAt - serverTime };
  return storage.setItem(ACTIVE_ROOM_KEY, JSON.stringify(room));
}

/** Does nothing when the stored room has a different `code`. */
export async function clearActiveRoom(storage: SecureStorageService, code: string) {
  if ((await loadActiveRoom(storage))?.code === code) await storage.deleteItem(ACTIVE_ROOM_KEY);
}
