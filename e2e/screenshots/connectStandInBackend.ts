import path from 'node:path';

import type { Phone } from '../support/openPhone';
import { startBackend } from '../support/startBackend';

const LIBRARY_DIRECTORY = path.join(__dirname, '../../build/library');

/** Starts a backend that stops with the page, and restarts the app at `url` connected to it. */
export async function connectStandInBackend(phone: Phone, url: string, leaderboardMs = 60_000) {
  const backend = await startBackend({
    kind: 'stand-in',
    editionDirectories: [LIBRARY_DIRECTORY],
    timings: { leaderboardMs },
  });
  phone.page.once('close', () => void backend.stop());
  await phone.connectBackend(backend);
  await phone.restartApp(url);
  return backend;
}
