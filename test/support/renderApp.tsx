import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { ServicesProvider } from '@/context/ServicesContext';

import { createTestServices, type TestServices } from './createTestServices';
import { seedUserData, type UserDataSeed } from './seedUserData';

type RenderOptions = UserDataSeed & {
  initialUrl?: string;
  services?: TestServices;
  /** By default React Query is offline from the end of start-up, as in airplane mode. */
  isOnline?: boolean;
};

const START_UP_TICK_COUNT = 20;

/** Advances the fake clock by `durationMs` and applies the resulting updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startApp(services: TestServices, initialUrl: string, isOnline: boolean) {
  function Wrapper({ children }: PropsWithChildren) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }
  onlineManager.setOnline(true);
  const view = renderRouter('./app', { initialUrl, wrapper: Wrapper });
  // Each start-up query mounts only after the previous one has been rendered.
  for (let tickIndex = 0; tickIndex < START_UP_TICK_COUNT; tickIndex++) await advanceTime(1);
  act(() => onlineManager.setOnline(isOnline));
  return view;
}

/** Renders the real routes on the fixture library, with fake timers, past the disclaimer. */
export async function renderApp({
  initialUrl = '/',
  services = createTestServices(),
  isOnline = false,
  ...userDataSeed
}: RenderOptions = {}) {
  await seedUserData(services, userDataSeed);
  let view = await startApp(services, initialUrl, isOnline);
  return {
    services,
    getPathname: () => view.getPathname(),
    getSearchParams: () => view.getSearchParams(),
    /** Closes the app and opens it again at `url`, on the same stored data. */
    async restartApp(url = '/') {
      view.unmount();
      view = await startApp(services, url, isOnline);
    },
  };
}
