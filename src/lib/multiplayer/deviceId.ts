import { deviceIdSchema } from '@contracts/rooms';

import type { Services } from '@/services/types';

export const DEVICE_ID_KEY = 'deviceId';

/** Returns this install's random id, which is created on first use. */
export async function getDeviceId({
  secureStorage,
  device,
}: Pick<Services, 'secureStorage' | 'device'>): Promise<string> {
  const storedId = deviceIdSchema.safeParse(await secureStorage.getItem(DEVICE_ID_KEY));
  if (storedId.success) return storedId.data;
  const deviceId = device.createUuid();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
