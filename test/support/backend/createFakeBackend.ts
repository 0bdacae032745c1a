import fs from 'node:fs';

import type { BackendSocket } from '@/services/backend';

import { createStandInOptions } from '../../../dev/backend/standInOptions';
import type { Timings } from '../../../server/rooms/room';
import { startApi } from '../../../server/startApi';
import { getFixtureLibraryDirectory } from '../fixtureLibrary';
import { createInProcessTransport } from './createInProcessTransport';
import { createTestPlayer } from './createTestPlayer';
import { readQuestions } from './readQuestions';
import type { Transport } from './transport';

type FakeBackendOptions = { editionDirectories?: string[]; timings?: Partial<Timings> };

export type FakeBackend = Awaited<ReturnType<typeof createFakeBackend>>;

const logger = { info() {}, warn: console.warn, error: console.error };

/**
 * The stand-in without a network, for screen tests. It follows whichever timers are installed
 * when it is created. With real timers, call `stop` when the test ends.
 */
export async function createFakeBackend(options: FakeBackendOptions = {}) {
  const { editionDirectories = [getFixtureLibraryDirectory()], timings } = options;
  const listEditionDirectories = async () => editionDirectories;
  const api = await startApi(
    { ...createStandInOptions(), listEditionDirectories, timings },
    logger,
  );
  const transport = createInProcessTransport(api);
  const appSockets: BackendSocket[] = [];
  let isReachable = true;

  function assertReachable() {
    if (!isReachable) throw new TypeError('Network request failed');
  }

  const appTransport: Transport = {
    async sendRequest(request) {
      assertReachable();
      return transport.sendRequest(request);
    },
    openSocket(path, handlers) {
      const socket = transport.openSocket(path, handlers);
      if (isReachable) appSockets.push(socket);
      else socket.close();
      return socket;
    },
  };

  return {
    ...appTransport,
    stop: api.stop,

    /** Returns the bytes at the `url` of `GET /content/version`. */
    readArchive(url: string): Uint8Array {
      assertReachable();
      const archivePath = api.findArchivePath(Number(url.split('/').at(-2)));
      if (!archivePath) throw new Error(`No archive: url=${url}`);
      return fs.readFileSync(archivePath);
    },

    /** Affects the app under test, and not the players from `createPlayer`. */
    setReachable(value: boolean) {
      isReachable = value;
      if (!isReachable) for (const socket of appSockets.splice(0)) socket.close();
    },

    createPlayer: (name: string) =>
      createTestPlayer(transport, readQuestions(getFixtureLibraryDirectory()), name),
  };
}
