import type { SecureStorageService } from '@/services/types';

import { ACTIVE_ROOM_KEY } from './activeRoom';
import { DEVICE_ID_KEY } from './deviceId';

/** The next game then uses a new device id. */
export async function deleteMultiplayerData(storage: SecureStorageService) {
  await storage.deleteItem(ACTIVE_ROOM_KEY);
  await storage.deleteItem(DEVICE_ID_KEY);
}
