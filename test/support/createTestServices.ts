import { houseAds } from '@/services/houseAds';
import type { Services } from '@/services/types';

import { createFakeBackendService } from './fakes/fakeBackendService';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeCalendar } from './fakes/fakeCalendar';
import { createFakeContentFiles } from './fakes/fakeContentFiles';
import { createFakeDatabases } from './fakes/fakeDatabases';
import { createFakeDatePicker } from './fakes/fakeDatePicker';
import { createFakeDevice } from './fakes/fakeDevice';
import { createFakeDisk } from './fakes/fakeDisk';
import { createFakeSecureStorage } from './fakes/fakeSecureStorage';
import { createFakeSharing } from './fakes/fakeSharing';
import { getFixtureLibraryDirectory } from './fixtureLibrary';

export type TestServices = ReturnType<typeof createTestServices>;

/**
 * The services of one fresh install, over a temporary directory. Every method is a `jest.fn`, so
 * a test reads `.mock.calls` to inspect it and calls `.mockRejectedValueOnce` to make it fail.
 * `libraryDirectory` replaces the fixture library as the bundled one.
 */
export function createTestServices({ libraryDirectory }: { libraryDirectory?: string } = {}) {
  const disk = createFakeDisk();
  const getLibraryDirectory = () => libraryDirectory ?? getFixtureLibraryDirectory();
  const services = {
    databases: createFakeDatabases(disk),
    contentFiles: createFakeContentFiles(disk, getLibraryDirectory),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    device: createFakeDevice(),
    calendar: createFakeCalendar(),
    datePicker: createFakeDatePicker(),
    backend: createFakeBackendService(),
    // `renderApp` sets connectivity through React Query's onlineManager.
    network: { subscribe: () => () => {} },
    billing: createFakeBilling(),
    ads: houseAds,
  } satisfies Services;
  return { ...services, disk };
}
