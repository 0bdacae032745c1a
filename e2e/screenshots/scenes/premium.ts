import { seedPremium } from '../../../test/support/seedPremium';
import { connectStandInBackend } from '../connectStandInBackend';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'locked',
    url: '/assistant',
    prepare: (page) => page.getByText('Upgrade to Premium').waitFor(),
  },
  { name: 'offer', url: '/premium', prepare: (page) => page.getByText(/^Upgrade for/).waitFor() },
  {
    name: 'pending',
    url: '/premium',
    async prepare(page) {
      await page.getByText(/^Upgrade for/).click();
      await page.getByRole('button', { name: 'Succeed' }).click();
      await page.getByText(/waiting to be confirmed/).waitFor();
    },
  },
  {
    name: 'active',
    url: '/premium',
    seed: seedPremium,
    prepare: (page) => page.getByText('You have Premium').waitFor(),
  },
  {
    name: 'update-available',
    url: '/settings',
    async prepare(page, phone) {
      await page.route('**/content/version', async (route) => {
        const response = await route.fetch();
        const edition = await response.json();
        await route.fulfill({ response, json: { ...edition, version: edition.version + 1 } });
      });
      await connectStandInBackend(phone, '/settings');
      await page.getByText('Check for content update').click();
      await page.getByRole('button', { name: /^Download/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'update-failed',
    url: '/settings',
    async prepare(page) {
      await page.getByText('Check for content update').click();
      await page.getByText(/library is unchanged/).waitFor();
      await page.getByText('Your data', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
];
