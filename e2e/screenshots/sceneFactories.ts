import type { Route } from 'playwright-core';

import { BRIDGE_PATH } from '../../dev/preview/bridge/protocol';
import type { Phone } from '../support/openPhone';
import type { Scene } from './scene';

/** A scene that needs no interaction, and is captured once `expectedText` is visible. */
export function createTextScene(name: string, url: string, expectedText: string | RegExp): Scene {
  return {
    name,
    url,
    prepare: (page) => page.getByText(expectedText).filter({ visible: true }).first().waitFor(),
  };
}

/**
 * Returns the scenes `<name>-loading` and `<name>-error`, in which every query that contains
 * `sqlFragment` gets no response, or fails.
 */
export function createQueryStateScenes(name: string, url: string, sqlFragment: string): Scene[] {
  async function restartWithHandler(phone: Phone, handleRoute: (route: Route) => unknown) {
    // The set-up screen has no button, so this waits until the library is installed.
    await phone.page.getByRole('button').first().waitFor();
    await phone.page.route(`**${BRIDGE_PATH}`, (route) =>
      route.request().postData()?.includes(sqlFragment) ? handleRoute(route) : route.fallback(),
    );
    await phone.restartApp(url);
  }

  return [
    {
      name: `${name}-loading`,
      url,
      async prepare(page, phone) {
        await restartWithHandler(phone, () => undefined);
        await page.getByRole('button').first().waitFor();
        await page.getByRole('progressbar').first().waitFor();
      },
    },
    {
      name: `${name}-error`,
      url,
      async prepare(page, phone) {
        await restartWithHandler(phone, (route) =>
          route.fulfill({ json: { error: 'disk I/O error' } }),
        );
        await page.getByRole('heading', { name: 'That didn’t load' }).first().waitFor();
      },
    },
  ];
}
