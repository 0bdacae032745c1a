import type { Page, Route } from 'playwright-core';

import type { BridgeMethods } from '../../../dev/preview/bridge/createProfile';
import { BRIDGE_PATH } from '../../../dev/preview/bridge/protocol';
import type { Scene } from '../scene';

function interceptBridgeCall(
  page: Page,
  method: keyof BridgeMethods,
  handleRoute: (route: Route) => unknown,
) {
  return page.route(`**${BRIDGE_PATH}`, (route) =>
    route.request().postDataJSON().method === method ? handleRoute(route) : route.fallback(),
  );
}

const getAcceptButton = (page: Page) => page.getByRole('button', { name: 'I understand' });

export const scenes: Scene[] = [
  {
    name: 'disclaimer',
    url: '/',
    isFirstRun: true,
    prepare: (page) => getAcceptButton(page).waitFor(),
  },
  {
    name: 'set-up',
    url: '/',
    isFirstRun: true,
    async prepare(page) {
      // The request gets no response, so the screen stays at its first step.
      await interceptBridgeCall(page, 'copyBundledLibrary', () => undefined);
      await getAcceptButton(page).click();
      await page.getByText(/^Step 1 of 2/).waitFor();
    },
  },
  {
    name: 'set-up-failed',
    url: '/',
    isFirstRun: true,
    async prepare(page) {
      await interceptBridgeCall(page, 'getAvailableBytes', (route) =>
        route.fulfill({ json: { result: 0 } }),
      );
      await getAcceptButton(page).click();
      await page.getByText('The library isn’t set up yet').waitFor();
    },
  },
  {
    name: 'damaged-data',
    url: '/',
    isFirstRun: true,
    async prepare(page, phone) {
      await interceptBridgeCall(page, 'openDatabase', (route) =>
        route.fulfill({ json: { error: 'file is not a database' } }),
      );
      await phone.restartApp();
      await page.getByText('Your saved data is damaged').waitFor();
    },
  },
];
