import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { LIBRARY_SCHEMA_VERSION } from '@contracts/library';
import Database from 'better-sqlite3';
import type { Page } from 'playwright-core';

import { startBackend } from '../../support/startBackend';
import { stubBridgeCalls, suspendBridgeCalls } from '../interceptBridge';
import type { Scene } from '../scene';

const NEXT_VERSION = 12;
const FULL_ARCHIVE_BYTES = 46_000_000;

/** The smallest edition that passes the app's checks. */
function buildEdition() {
  const databaseContents = new Database(':memory:')
    .exec(
      `PRAGMA user_version = ${LIBRARY_SCHEMA_VERSION};
      CREATE TABLE content_meta AS SELECT ${NEXT_VERSION} AS version;
      CREATE TABLE documents AS SELECT 'kite-flying-act-2020' AS id`,
    )
    .serialize();
  const archive = gzipSync(databaseContents);
  const manifest = {
    version: NEXT_VERSION,
    schemaVersion: LIBRARY_SCHEMA_VERSION,
    builtAt: '2027-02-01T00:00:00Z',
    databaseBytes: databaseContents.length,
    databaseMd5: createHash('md5').update(databaseContents).digest('hex'),
    archiveBytes: archive.length,
    size: archive.length,
    url: `/content/editions/${NEXT_VERSION}/library.db.gz`,
  };
  return { archive, manifest };
}

type UpdateScene = {
  name: string;
  manifestChanges?: object;
  /** Runs before the check, and overrides the default responses. */
  interceptCalls?: (page: Page) => Promise<unknown>;
  shouldDownload?: boolean;
  expectedText: RegExp;
  /** Presses Cancel once `expectedText` is visible. */
  shouldCancel?: boolean;
};

function createUpdateScene(scene: UpdateScene): Scene {
  const { name, manifestChanges, interceptCalls, shouldDownload, expectedText, shouldCancel } =
    scene;
  return {
    name,
    url: '/settings',
    async prepare(page, phone) {
      const { archive, manifest } = buildEdition();
      const backend = await startBackend({ kind: 'stand-in', editionDirectories: [] });
      page.once('close', () => void backend.stop());
      await page.route('**/content/version', (route) =>
        route.fulfill({ json: { ...manifest, ...manifestChanges } }),
      );
      await page.route('**/library.db.gz', (route) =>
        route.fulfill({ status: 206, body: archive }),
      );
      await phone.connectBackend(backend);
      await phone.restartApp('/settings');

      await page.getByText('Content version').waitFor();
      await interceptCalls?.(page);
      await page.getByRole('button', { name: 'Check for content update' }).click();
      if (shouldDownload) await page.getByRole('button', { name: /^Download/ }).click();
      await page.getByText(expectedText).waitFor();
      if (shouldCancel) await page.getByRole('button', { name: 'Cancel' }).click();
      await page
        .getByText('Content version')
        .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
  };
}

/** A full-sized download that an earlier attempt left at 40%, and that gets no further response. */
const SUSPENDED_DOWNLOAD = {
  manifestChanges: { size: FULL_ARCHIVE_BYTES },
  async interceptCalls(page: Page) {
    await stubBridgeCalls(page, '"update-', { result: 0.4 * FULL_ARCHIVE_BYTES });
    await page.route('**/library.db.gz', () => undefined);
  },
};

const UPDATE_SCENES: UpdateScene[] = [
  {
    name: 'checking',
    interceptCalls: (page) => page.route('**/content/version', () => undefined),
    expectedText: /^Content version/,
  },
  { name: 'current', manifestChanges: { version: 1 }, expectedText: /latest edition/ },
  {
    name: 'needs-newer-app',
    manifestChanges: { schemaVersion: 999 },
    expectedText: /Update the app first/,
  },
  {
    name: 'available',
    manifestChanges: { size: FULL_ARCHIVE_BYTES },
    expectedText: /is available/,
  },
  { name: 'downloading', ...SUSPENDED_DOWNLOAD, shouldDownload: true, expectedText: /40%/ },
  {
    name: 'cancelling',
    ...SUSPENDED_DOWNLOAD,
    shouldDownload: true,
    expectedText: /40%/,
    shouldCancel: true,
  },
  {
    name: 'unpacking',
    interceptCalls: (page) => suspendBridgeCalls(page, 'readBytes'),
    shouldDownload: true,
    expectedText: /^Unpacking/,
  },
  {
    name: 'verifying',
    interceptCalls: (page) => suspendBridgeCalls(page, 'calculateMd5'),
    shouldDownload: true,
    expectedText: /^Checking edition/,
  },
  { name: 'installed', shouldDownload: true, expectedText: /has been updated/ },
  {
    name: 'offline',
    interceptCalls: (page) => page.route('**/content/version', (route) => route.abort()),
    expectedText: /couldn’t connect/,
  },
  {
    name: 'storage-full',
    manifestChanges: { size: FULL_ARCHIVE_BYTES },
    interceptCalls: (page) => stubBridgeCalls(page, 'getAvailableBytes', { result: 0 }),
    shouldDownload: true,
    expectedText: /storage is full/,
  },
  {
    name: 'check-failed',
    manifestChanges: { databaseMd5: '0'.repeat(32) },
    shouldDownload: true,
    expectedText: /didn’t pass its check/,
  },
];

export const scenes: Scene[] = [
  ...UPDATE_SCENES.map(createUpdateScene),
  {
    name: 'no-backend',
    url: '/settings',
    async prepare(page) {
      await page.getByText('Check for content update').click();
      await page.getByText(/library is unchanged/).waitFor();
      await page.getByText('Your data', { exact: true }).scrollIntoViewIfNeeded();
    },
  },
];
