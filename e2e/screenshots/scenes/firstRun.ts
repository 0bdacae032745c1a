import type { Page } from 'playwright-core';

import { stubBridgeCalls, suspendBridgeCalls } from '../interceptBridge';
import type { Scene } from '../scene';

type Interception = (page: Page) => Promise<unknown>;

const getAcceptButton = (page: Page) => page.getByRole('button', { name: 'I understand' });

function createSetUpScene(name: string, expectedText: RegExp, interceptCalls: Interception): Scene {
  return {
    name,
    url: '/',
    isFirstRun: true,
    async prepare(page) {
      await getAcceptButton(page).waitFor();
      await interceptCalls(page);
      await getAcceptButton(page).click();
      await page.getByText(expectedText).waitFor();
    },
  };
}

function createRestartScene(
  name: string,
  expectedText: RegExp,
  interceptCalls: Interception,
): Scene {
  return {
    name,
    url: '/',
    isFirstRun: true,
    async prepare(page, phone) {
      await getAcceptButton(page).waitFor();
      await interceptCalls(page);
      await phone.restartApp();
      await page.getByText(expectedText).waitFor();
    },
  };
}

const damageUserDatabase: Interception = (page) =>
  stubBridgeCalls(page, 'openDatabase', { error: 'file is not a database' });

export const scenes: Scene[] = [
  {
    name: 'disclaimer',
    url: '/',
    isFirstRun: true,
    prepare: (page) => getAcceptButton(page).waitFor(),
  },
  createSetUpScene('set-up', /^Step 1 of 2/, (page) =>
    suspendBridgeCalls(page, 'copyBundledLibrary'),
  ),
  createSetUpScene('set-up-checking', /^Step 2 of 2/, (page) =>
    suspendBridgeCalls(page, 'calculateMd5'),
  ),
  createSetUpScene('set-up-storage-full', /storage is full/, (page) =>
    stubBridgeCalls(page, 'getAvailableBytes', { result: 0 }),
  ),
  createSetUpScene('set-up-check-failed', /didn’t pass its check/, (page) =>
    stubBridgeCalls(page, 'calculateMd5', { result: '0' }),
  ),
  createRestartScene('damaged-data', /There is no safety copy/, damageUserDatabase),
  createRestartScene('damaged-data-with-copy', /Restore the safety copy/, async (page) => {
    await damageUserDatabase(page);
    await stubBridgeCalls(page, 'user.db.copy', { result: 4096 });
  }),
  {
    name: 'recovery-failed',
    url: '/',
    isFirstRun: true,
    async prepare(page, phone) {
      await getAcceptButton(page).waitFor();
      await damageUserDatabase(page);
      await stubBridgeCalls(page, 'renameFile', { error: 'ENOSPC' });
      await phone.restartApp();
      await page.getByRole('button', { name: 'Start again' }).click();
      await page.getByText(/storage is full/).waitFor();
    },
  },
  createRestartScene('data-from-newer-app', /newer version of Coram/, (page) =>
    stubBridgeCalls(page, 'PRAGMA user_version', { result: { user_version: 999 } }),
  ),
  createRestartScene('data-did-not-open', /Your saved data didn’t open/, (page) =>
    stubBridgeCalls(page, 'openDatabase', { error: 'disk I/O error' }),
  ),
  {
    name: 'unreadable-setting',
    url: '/',
    seed: (userDatabase) => userDatabase.run("INSERT INTO settings VALUES ('homeState', '{')"),
    prepare: (page) => page.getByText(/saved setting couldn’t be read/).waitFor(),
  },
];
