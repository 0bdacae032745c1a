import type { Page } from 'playwright-core';

import { stubBridgeCalls, suspendBridgeCalls } from './interceptBridge';
import type { Scene } from './scene';

/** A scene that needs no interaction, and is captured once `expectedText` is visible. */
export function createTextScene(name: string, url: string, expectedText: string | RegExp): Scene {
  return {
    name,
    url,
    prepare: (page) => page.getByText(expectedText).filter({ visible: true }).first().waitFor(),
  };
}

/** The set-up screen has no button, so the first button shows that the library is installed. */
function waitForLibrary(page: Page) {
  return page.getByRole('button').first().waitFor();
}

/**
 * Returns the scenes `<name>-loading` and `<name>-error`, in which every query that contains
 * `sqlFragment` gets no response, or fails.
 */
export function createQueryStateScenes(name: string, url: string, sqlFragment: string): Scene[] {
  return [
    {
      name: `${name}-loading`,
      url,
      async prepare(page, phone) {
        await waitForLibrary(page);
        await suspendBridgeCalls(page, sqlFragment);
        await phone.restartApp(url);
        await waitForLibrary(page);
        await page.getByRole('progressbar').first().waitFor();
      },
    },
    {
      name: `${name}-error`,
      url,
      async prepare(page, phone) {
        await waitForLibrary(page);
        await stubBridgeCalls(page, sqlFragment, { error: 'disk I/O error' });
        await phone.restartApp(url);
        await page.getByRole('heading', { name: 'That didn’t load' }).first().waitFor();
      },
    },
  ];
}
