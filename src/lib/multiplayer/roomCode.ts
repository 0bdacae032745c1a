import { SUBJECTS } from '@contracts/questions';
import { normalizeRoomCode, ROOM_CODE_LENGTH, type RoomSnapshot } from '@contracts/rooms';
import { z } from 'zod';

const CODE_PREFIX = 'Room code:';

export function formatInvitation({
  code,
  subject,
}: Pick<RoomSnapshot, 'code' | 'subject'>): string {
  return `Join my ${SUBJECTS[subject].title} quiz on Coram. Open Study, then Multiplayer. ${CODE_PREFIX} ${code}`;
}

/** Accepts a code in any case and spacing, or a whole pasted invitation. */
export const roomCodeSchema = z
  .string()
  .overwrite((text) => normalizeRoomCode(text.split(CODE_PREFIX).pop() ?? ''))
  .regex(
    new RegExp(`^[A-Z0-9]{${ROOM_CODE_LENGTH}}$`),
    `Enter the ${ROOM_CODE_LENGTH} letters and numbers of the room code.`,
  );
