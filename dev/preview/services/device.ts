import type { DeviceService } from '@/services/types';

import appConfig from '../../../app.json';

export const device: DeviceService = {
  appVersion: appConfig.expo.version,
  createUuid: () => crypto.randomUUID(),
  async calculateSha256(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
  copyText: (text) => navigator.clipboard.writeText(text),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  playHaptic() {},
};
