import NetInfo from '@react-native-community/netinfo';

import { createNativeBackend } from '@/services/native/backend';
import { billing } from '@/services/native/billing';
import { network } from '@/services/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  { url: undefined, isRelease: false, isExpected: false },
  { url: 'http://127.0.0.1:8083', isRelease: true, isExpected: false },
  { url: 'http://127.0.0.1:8083', isRelease: false, isExpected: true },
  { url: 'https://127.0.0.1', isRelease: true, isExpected: true },
])(
  'has a backend for url=$url, isRelease=$isRelease: $isExpected',
  ({ url, isRelease, isExpected }) => {
    expect(createNativeBackend(url, isRelease) !== null).toBe(isExpected);
  },
);

test('turns off the reachability requests of NetInfo', () => {
  network.subscribe(() => {});

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('treats unknown connectivity as online', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: null });

  expect(listener).toHaveBeenCalledWith(true);
});

test('the phone billing adapter refuses a purchase', async () => {
  await expect(billing.purchase()).rejects.toThrow('No store billing module');
});

test('the phone billing adapter restores no token', async () => {
  expect(await billing.restore()).toBeNull();
});
