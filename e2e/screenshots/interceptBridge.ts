import type { Page, Route } from 'playwright-core';

import { BRIDGE_PATH, type BridgeResponse } from '../../dev/preview/bridge/protocol';

function interceptCalls(page: Page, fragment: string, handleRoute: (route: Route) => unknown) {
  return page.route(`**${BRIDGE_PATH}`, (route) =>
    route.request().postData()?.includes(fragment) ? handleRoute(route) : route.fallback(),
  );
}

/** Gives no response to a bridge call whose method name or SQL contains `fragment`. */
export function suspendBridgeCalls(page: Page, fragment: string) {
  return interceptCalls(page, fragment, () => undefined);
}

/** Gives `response` to a bridge call whose method name or SQL contains `fragment`. */
export function stubBridgeCalls(page: Page, fragment: string, response: BridgeResponse) {
  return interceptCalls(page, fragment, (route) => route.fulfill({ json: response }));
}
