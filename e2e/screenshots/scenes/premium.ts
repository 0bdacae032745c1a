import type { Page } from 'playwright-core';

import {
  type PurchaseOutcome,
  STORE_UNAVAILABLE_KEY,
} from '../../../dev/billing/createBillingStandIn';
import { seedPremium } from '../../../test/support/seedPremium';
import { connectStandInBackend } from '../connectStandInBackend';
import { stubBridgeCalls } from '../interceptBridge';
import type { Scene } from '../scene';
import { createTextScene } from '../sceneFactories';

async function purchasePremium(page: Page, outcome: PurchaseOutcome) {
  await page.getByText(/^Upgrade for/).click();
  await page.getByRole('button', { name: outcome }).click();
}

/** The backend gives `verdict` on the purchase, or no response when it is null. */
function createVerdictScene(name: string, verdict: object | null, expectedText: RegExp): Scene {
  return {
    name,
    url: '/premium',
    async prepare(page, phone) {
      await page.route('**/premium/verify', (route) => verdict && route.fulfill({ json: verdict }));
      await connectStandInBackend(phone, '/premium');
      await purchasePremium(page, 'Succeed');
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createTextScene('locked', '/assistant', 'Upgrade to Premium'),
  createTextScene('offer', '/premium', /^Upgrade for/),
  {
    name: 'offer-error',
    url: '/premium',
    async prepare(page, phone) {
      await page.getByText(/^Upgrade for/).waitFor();
      await stubBridgeCalls(page, 'FROM device_premium', { error: 'disk I/O error' });
      await phone.restartApp('/premium');
      await page.getByText('That didn’t load').waitFor();
    },
  },
  {
    name: 'unavailable',
    url: '/premium',
    async prepare(page, phone) {
      await page.evaluate((key) => localStorage.setItem(key, 'true'), STORE_UNAVAILABLE_KEY);
      await phone.restartApp('/premium');
      await page.getByText(/can’t be bought/).scrollIntoViewIfNeeded();
    },
  },
  createVerdictScene('purchasing', null, /^Restore purchase/),
  createVerdictScene('confirmed', { premium: true }, /Premium is on/),
  createVerdictScene('refused', { premium: false }, /isn’t valid/),
  {
    name: 'pending',
    url: '/premium',
    async prepare(page) {
      await purchasePremium(page, 'Succeed');
      await page.getByText(/waiting to be confirmed/).waitFor();
    },
  },
  {
    name: 'store-failed',
    url: '/premium',
    async prepare(page) {
      await purchasePremium(page, 'Fail');
      await page.getByText(/store couldn’t complete/).waitFor();
    },
  },
  {
    name: 'nothing-to-restore',
    url: '/premium',
    async prepare(page) {
      await page.getByText('Restore purchase').click();
      await page.getByText(/no purchase to restore/).waitFor();
    },
  },
  { ...createTextScene('active', '/premium', 'You have Premium'), seed: seedPremium },
];
