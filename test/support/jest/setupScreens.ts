import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// expo-router's test helpers replace reanimated with this module, which lacks `useReducedMotion`.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock').bottomSheetMock);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// `renderApp` turns on fake timers, so this is simulated time and does not depend on machine load.
configure({ asyncUtilTimeout: 3000 });

notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => onlineManager.setOnline(true));
