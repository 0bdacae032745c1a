import type { DeviceService } from '@/services/types';

import appConfig from '../../../app.json';

export const device: DeviceService = {
  appVersion: appConfig.expo.version,
  createUuid: () => crypto.randomUUID(),
  copyText: (text) => navigator.clipboard.writeText(text),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  playHaptic() {},
};
