import { randomUUID } from 'node:crypto';

import type { DeviceService } from '@/services/types';

import { calculateSha256 } from '../../../dev/node/calculateSha256';
import { spyOnMethods } from './spyOnMethods';

export function createFakeDevice() {
  return spyOnMethods<DeviceService>({
    appVersion: '1.0.0',
    createUuid: () => randomUUID(),
    calculateSha256,
    copyText: async () => {},
    openUrl: async () => {},
    playHaptic: () => {},
  });
}
