import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';

import type { Browser, Page } from 'playwright-core';

import { BACKEND_URL_STORAGE_KEY } from '../../dev/backend/previewBackendUrl';
import { PROFILE_COOKIE_NAME } from '../../dev/preview/bridge/protocol';
import { seedUserData, type UserDataSeed } from '../../test/support/seedUserData';
import { type BackendProxy, startBackendProxy } from './startBackendProxy';
import type { PreviewServer } from './startPreviewServer';

const ACTION_TIMEOUT_MS = 40_000;
const NAVIGATION_TIMEOUT_MS = 150_000;

export type Phone = Awaited<ReturnType<typeof openPhone>>;

export type PhoneOptions = UserDataSeed & {
  initialUrl?: string;
  /** From `startBackend`. Without it the app has no backend address. */
  backend?: { url: string };
  viewport?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  /** Turns on Chromium's mobile emulation. */
  isMobile?: boolean;
};

/** Navigates, and fails with Metro's message when the bundle does not build. */
async function loadApp(page: Page, url: string) {
  const bundleResponse = page.waitForResponse(
    (response) => response.request().resourceType() === 'script' || response.status() >= 500,
    { timeout: NAVIGATION_TIMEOUT_MS },
  );
  const [response] = await Promise.all([
    bundleResponse,
    page.goto(url, { timeout: NAVIGATION_TIMEOUT_MS }),
  ]);
  if (response.ok()) return;
  const body = await (await fetch(response.url())).text();
  throw new Error(
    `Preview failed to load: status=${response.status()}, body=${body.slice(0, 1500)}`,
  );
}

/** Opens the app in a new browser context with its own data directory, as one more phone. */
export async function openPhone(browser: Browser, server: PreviewServer, options: PhoneOptions) {
  const { initialUrl = '/', viewport = { width: 390, height: 844 } } = options;
  const profileId = randomUUID();
  const profile = server.getProfile(profileId);
  await seedUserData(profile, options);

  const context = await browser.newContext({
    baseURL: server.origin,
    viewport,
    colorScheme: options.colorScheme,
    deviceScaleFactor: options.deviceScaleFactor,
    isMobile: options.isMobile,
    locale: 'en-NG',
    timezoneId: 'Africa/Lagos',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addCookies([{ name: PROFILE_COOKIE_NAME, value: profileId, url: server.origin }]);

  const externalUrls: string[] = [];
  await context.route(
    ({ hostname }) => hostname !== '127.0.0.1',
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );

  let backendProxy: BackendProxy | undefined;
  async function connectBackend({ url }: { url: string }) {
    backendProxy?.stop();
    backendProxy = await startBackendProxy(url);
    await context.addInitScript(({ key, value }) => localStorage.setItem(key, value), {
      key: BACKEND_URL_STORAGE_KEY,
      value: backendProxy.url,
    });
  }
  if (options.backend) await connectBackend(options.backend);

  const page = await context.newPage();
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await loadApp(page, initialUrl);

  return {
    page,
    /** Uncaught exceptions in the page. */
    pageErrors,
    /** Requests for anything but loopback. They are blocked. */
    externalUrls,
    restartApp: (url = '/') => loadApp(page, url),
    /** Takes effect at the next `restartApp`. */
    connectBackend,
    /** Cuts or restores the link to the backend, and tells the app. The bridge is the disk, so it stays up. */
    async setOnline(isOnline: boolean) {
      backendProxy?.setConnected(isOnline);
      await page.evaluate((value) => {
        Object.defineProperty(navigator, 'onLine', { value, configurable: true });
        window.dispatchEvent(new Event(value ? 'online' : 'offline'));
      }, isOnline);
    },
    /** Returns the file that the app shares as a result of `performAction`. */
    async captureSharedFile(performAction: () => Promise<unknown>) {
      const [download] = await Promise.all([page.waitForEvent('download'), performAction()]);
      return {
        fileName: download.suggestedFilename(),
        bytes: await fs.readFile(await download.path()),
      };
    },
    async close() {
      await context.close();
      backendProxy?.stop();
      await profile.deleteData();
    },
  };
}
