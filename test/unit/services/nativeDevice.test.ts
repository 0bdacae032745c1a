import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';

import { device } from '@/services/native/device';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => 'native-uuid',
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'native-success', Error: 'native-error' },
  notificationAsync: jest.fn(async () => {}),
}));

test('reads the app version from the Expo configuration', () => {
  expect(device.appVersion).toBe('2.3.4');
});

test('creates UUIDs with expo-crypto, since Hermes has no crypto global', () => {
  expect(device.createUuid()).toBe('native-uuid');
});

test('hashes text with the asynchronous native digest', async () => {
  expect(await device.calculateSha256('abc')).toBe('SHA-256 of abc');
});

test('copies text to the clipboard', async () => {
  await device.copyText('s. 1');

  expect(setStringAsync).toHaveBeenCalledWith('s. 1');
});

test('opens a URL in the in-app browser', async () => {
  await device.openUrl('https://example.test/act');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.test/act');
});

test.each(['success', 'error'])('plays the %s haptic', (feedback) => {
  device.playHaptic(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(`native-${feedback}`);
});
