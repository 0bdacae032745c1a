import fs from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import { seedDiary } from '../../../test/support/seedDiary';
import { seedPremium } from '../../../test/support/seedPremium';
import { stubBridgeCalls, suspendBridgeCalls } from '../interceptBridge';
import type { Scene } from '../scene';

const EXPORT_PATH = path.join(
  __dirname,
  '../../../test/fixtures/userData/format-5/export-sha256.json',
);

function createScene(name: string, prepare: Scene['prepare']): Scene {
  return { name, url: '/settings', prepare };
}

async function centerText(page: Page, text: string | RegExp) {
  await page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function importFile(page: Page, buffer: Buffer = fs.readFileSync(EXPORT_PATH)) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByText('Import my data').click(),
  ]);
  await fileChooser.setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
}

async function deleteData(page: Page) {
  await page.getByText('Delete my data').click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByText('Your data has been deleted.').waitFor();
}

export const scenes: Scene[] = [
  createScene('top', (page) => page.getByText('Theme').waitFor()),
  createScene('bottom', (page) => centerText(page, 'App version')),
  { ...createScene('premium-on', (page) => centerText(page, 'Premium is on')), seed: seedPremium },
  createScene('home-state', async (page) => {
    await page.getByText('Not chosen').click();
    await page.getByText('Abia State').waitFor();
  }),
  createScene('disclaimer', async (page) => {
    await page.getByText('Disclaimer').click();
    await page.getByText('Coram is independent').waitFor();
  }),
  createScene('save-failed', async (page) => {
    await stubBridgeCalls(page, 'INTO settings', { error: 'database or disk is full' });
    await page.getByRole('button', { name: 'Smaller text' }).click();
    await page.getByText(/storage is full/).waitFor();
  }),
  {
    ...createScene('exporting', async (page) => {
      await suspendBridgeCalls(page, 'FROM \\"drafts\\" WHERE true AND rowid');
      await page.getByText('Export my data').click();
      await centerText(page, /Preparing the file · [1-9]/);
    }),
    seed: (userDatabase) => seedDiary(userDatabase, [{}, {}]),
  },
  createScene('importing', async (page) => {
    await suspendBridgeCalls(page, 'json_each(?) AS entry');
    await importFile(page);
    await centerText(page, 'Saving your records…');
  }),
  createScene('imported', async (page) => {
    await importFile(page);
    await page.getByText(/^Imported/).waitFor();
  }),
  {
    ...createScene('imported-without-reminders', async (page, phone) => {
      const { bytes } = await phone.captureSharedFile(() =>
        page.getByText('Export my data').click(),
      );
      await deleteData(page);
      await page.evaluate('previewCalendar.updateState({ isPermissionGranted: false })');
      await importFile(page, bytes);
      await page.getByText(/have no reminder/).waitFor();
    }),
    seed: (userDatabase) => seedDiary(userDatabase, [{}]),
  },
  createScene('import-refused', async (page) => {
    await importFile(page, Buffer.from('name,date'));
    await page.getByText(/not a Coram export/).waitFor();
  }),
  createScene('delete-confirmation', async (page) => {
    await page.getByText('Delete my data').click();
    await page.getByText('Delete all your data?').waitFor();
  }),
  createScene('deleted', deleteData),
];
