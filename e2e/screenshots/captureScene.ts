import { setTimeout } from 'node:timers/promises';

import type { Browser } from 'playwright-core';

import { openPhone, type Phone, type PhoneOptions } from '../support/openPhone';
import type { PreviewServer } from '../support/startPreviewServer';
import { findAccessibilityViolations } from './findAccessibilityViolations';
import type { Scene } from './scene';
import { simulateSystemFontScale } from './simulateSystemFontScale';
import type { Variant } from './variants';

/** Lets sheets finish opening and lists finish measuring. */
const SETTLE_DURATION_MS = 500;

type CaptureOptions = { scene: Scene; variant: Variant; imagePath: string };

/** Writes the screenshot, also when `prepare` fails, and returns the faults that it found. */
export async function captureScene(
  browser: Browser,
  server: PreviewServer,
  { scene, variant, imagePath }: CaptureOptions,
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
      ...variant,
      settings: { ...scene.settings, ...variant.settings },
      initialUrl: scene.url,
      deviceScaleFactor: 2,
      isMobile: true,
    });
    if (variant.systemFontScale) await simulateSystemFontScale(phone.page, variant.systemFontScale);
    const faults: string[] = [];
    await scene
      .prepare(phone.page, { ...phone, openAnotherPhone })
      .catch((error) => faults.push(`prepare failed: ${error.message}`));
    await setTimeout(SETTLE_DURATION_MS);
    await phone.page.screenshot({ path: imagePath });
    return [
      ...faults,
      ...phone.pageErrors.map((error) => `uncaught exception: ${error.message}`),
      ...(await findAccessibilityViolations(phone.page)),
    ];
  } finally {
    await Promise.all(phones.map((phone) => phone.close()));
  }
}
