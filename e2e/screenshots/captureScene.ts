import { setTimeout } from 'node:timers/promises';

import type { Browser, Page } from 'playwright-core';

import { openPhone, type Phone, type PhoneOptions } from '../support/openPhone';
import type { PreviewServer } from '../support/startPreviewServer';
import { findAccessibilityViolations } from './findAccessibilityViolations';
import type { Scene } from './scene';
import { simulateSystemFontScale } from './simulateSystemFontScale';
import type { Layout, Variant } from './variants';

/** Lets sheets finish opening, lists finish measuring and the theme change. */
const SETTLE_DURATION_MS = 500;

type Capture = Pick<Variant, 'colorScheme'> & { imagePath: string };
type CaptureOptions = { scene: Scene; layout: Layout; captures: Capture[] };

async function applyColorScheme(page: Page, colorScheme: Capture['colorScheme']) {
  await page.emulateMedia({ colorScheme });
  await setTimeout(SETTLE_DURATION_MS);
}

/** Writes the screenshots, also when `prepare` fails, and returns the faults that it found. */
export async function captureScene(
  browser: Browser,
  server: PreviewServer,
  { scene, layout, captures }: CaptureOptions,
): Promise<string[]> {
  const phones: Phone[] = [];
  async function openAnotherPhone(options: PhoneOptions = {}) {
    const phone = await openPhone(browser, server, options);
    phones.push(phone);
    return phone;
  }

  try {
    const phone = await openAnotherPhone({
      ...scene,
      viewport: layout.viewport,
      colorScheme: captures[0]?.colorScheme,
      settings: { ...scene.settings, ...layout.settings },
      initialUrl: scene.url,
      deviceScaleFactor: 2,
      isMobile: true,
    });
    if (layout.systemFontScale) await simulateSystemFontScale(phone.page, layout.systemFontScale);
    const faults: string[] = [];
    await scene
      .prepare(phone.page, { ...phone, openAnotherPhone })
      .catch((error) => faults.push(`prepare failed: ${error.message}`));
    // The slower accessibility checks come last, so that a toast is still there for every image.
    for (const { colorScheme, imagePath } of captures) {
      await applyColorScheme(phone.page, colorScheme);
      await phone.page.screenshot({ path: imagePath });
    }
    for (const { colorScheme } of captures) {
      await applyColorScheme(phone.page, colorScheme);
      faults.push(...(await findAccessibilityViolations(phone.page)));
    }
    return [...faults, ...phone.pageErrors.map((error) => `uncaught exception: ${error.message}`)];
  } finally {
    await Promise.all(phones.map((phone) => phone.close()));
  }
}
