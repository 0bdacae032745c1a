import type { Browser } from 'playwright-core';

import { launchChromium } from '../../dev/node/chromium';
import { exportPreview } from '../../dev/node/expoCli';
import { getFixtureLibraryDirectory } from '../../test/support/fixtureLibrary';
import {
  createTemporaryDirectory,
  getSharedDirectory,
} from '../../test/support/temporaryDirectories';
import { openPhone, type Phone, type PhoneOptions } from './openPhone';
import { type PreviewServer, startPreviewServer } from './startPreviewServer';

let browser: Browser;
let server: PreviewServer;
const openPhones: Phone[] = [];

export async function startHarness() {
  server = await startPreviewServer({
    libraryDirectory: getFixtureLibraryDirectory(),
    profilesDirectory: createTemporaryDirectory(),
    getExportDirectory: () => getSharedDirectory('preview-export', exportPreview),
  });
  browser = await launchChromium();
}

export async function stopHarness() {
  await browser?.close();
  server?.stop();
}

/** Opens the app on the fixture library, past the disclaimer. Each call is another phone. */
export async function openApp(options: PhoneOptions = {}): Promise<Phone> {
  const phone = await openPhone(browser, server, options);
  openPhones.push(phone);
  return phone;
}

/** Closes the current test's phones, and returns the uncaught exceptions of their pages. */
export async function closePhones(): Promise<Error[]> {
  const phones = openPhones.splice(0);
  await Promise.all(phones.map((phone) => phone.close()));
  return phones.flatMap((phone) => phone.pageErrors);
}
