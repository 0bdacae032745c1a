import { randomUUID } from 'node:crypto';

import type { DeviceService } from '@/services/types';

import { spyOnMethods } from './spyOnMethods';

export function createFakeDevice() {
  return spyOnMethods<DeviceService>({
    appVersion: '1.0.0',
    createUuid: () => randomUUID(),
    copyText: async () => {},
    openUrl: async () => {},
    playHaptic: () => {},
  });
}
