import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';

import type { DeviceService } from '../types';

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const device: DeviceService = {
  appVersion: Constants.expoConfig?.version ?? '',
  createUuid: () => randomUUID(),
  calculateSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  async copyText(text) {
    await setStringAsync(text);
  },
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  playHaptic(feedback) {
    // A phone without a vibrator rejects the call, and the action that it confirms still stands.
    HAPTIC_EFFECTS[feedback]().catch(() => {});
  },
};
