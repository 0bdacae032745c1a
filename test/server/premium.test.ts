import { generateKeyPairSync, sign } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { DEV_PURCHASE_TOKEN } from '../../dev/backend/devPurchaseToken';
import { createStandInOptions } from '../../dev/backend/standInOptions';
import { createPurchaseVerifier } from '../../server/premium/purchaseVerifier';
import { readSettings } from '../../server/settings';
import { createTemporaryDirectory } from '../support/temporaryDirectories';
import { createAppStoreSigner, createRoot } from './support/createAppStoreSigner';
import { setUpServers } from './support/startTestServer';

const APP_ID = 'ng.example.app';
const PRODUCT_ID = 'premium';
const CONFIRMED = { status: 200, body: { premium: true } };
const REFUSED = { status: 200, body: { premium: false } };
const UNCONFIGURED = { status: 503, body: { error: 'premium_unconfigured' } };

const startServer = setUpServers();
const generateRsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const googlePlayKeys = generateRsaKeys();
let root;
let rootPath;

beforeAll(async () => {
  root = await createRoot();
  rootPath = path.join(createTemporaryDirectory(), 'root.cer');
  fs.writeFileSync(rootPath, Buffer.from(root.certificate.rawData));
});

async function sendToken(serverOptions, token) {
  const server = await startServer({ listEditionDirectories: async () => [], ...serverOptions });
  return server.sendRequest({ method: 'POST', path: '/premium/verify', body: { token } });
}

function verifyToken(token, settingOverrides = {}) {
  const publicKey = googlePlayKeys.publicKey.export({ format: 'der', type: 'spki' });
  const { premium } = readSettings({
    DATABASE_URL: 'postgresql://127.0.0.1/unused',
    APP_ID,
    PREMIUM_PRODUCT_ID: PRODUCT_ID,
    APP_STORE_ROOT_CERTIFICATE: rootPath,
    GOOGLE_PLAY_PUBLIC_KEY: publicKey.toString('base64'),
    ...settingOverrides,
  });
  return sendToken({ verifyPurchase: createPurchaseVerifier(premium) }, token);
}

async function createAppStoreToken(fields = {}, chainOverrides = {}, chainRoot = root) {
  const signTransaction = await createAppStoreSigner(chainRoot, chainOverrides);
  return signTransaction({
    bundleId: APP_ID,
    productId: PRODUCT_ID,
    environment: 'Production',
    signedDate: Date.parse('2024-06-01'),
    ...fields,
  });
}

function createGooglePlayToken(fields = {}, { privateKey } = googlePlayKeys) {
  const purchase = { packageName: APP_ID, productId: PRODUCT_ID, purchaseState: 0, ...fields };
  const signedData = JSON.stringify(purchase);
  const signature = sign('sha1', Buffer.from(signedData), privateKey).toString('base64');
  return JSON.stringify({ signedData, signature });
}

describe('an App Store transaction', () => {
  test.each([
    ['a purchase', {}, {}],
    ['a current subscription', { expiresDate: Date.parse('2100-01-01') }, {}],
    ['a purchase whose certificate has since expired', {}, { leaf: { notAfter: '2025-01-01' } }],
  ])('is confirmed for %s', async (_name, fields, chainOverrides) => {
    expect(await verifyToken(await createAppStoreToken(fields, chainOverrides))).toEqual(CONFIRMED);
  });

  test.each([
    ['another app', { bundleId: 'ng.example.other' }],
    ['another product', { productId: 'coins' }],
    ['a refund', { revocationDate: Date.parse('2024-06-01') }],
    ['an expired subscription', { expiresDate: Date.parse('2024-07-01') }],
    ['a sandbox purchase', { environment: 'Sandbox' }],
  ])('is refused for %s', async (_name, fields) => {
    expect(await verifyToken(await createAppStoreToken(fields))).toEqual(REFUSED);
  });

  test('is confirmed from the sandbox when the settings allow it', async () => {
    const token = await createAppStoreToken({ environment: 'Sandbox' });
    const settings = { APP_STORE_ENVIRONMENTS: 'Production, Sandbox' };
    expect(await verifyToken(token, settings)).toEqual(CONFIRMED);
  });

  test.each([
    ['a leaf without its marker', { leaf: { markerOid: null } }],
    ['an intermediate without its marker', { intermediate: { markerOid: null } }],
    ['an intermediate that is not an authority', { intermediate: { isAuthority: false } }],
    ['a self-signed leaf', { leaf: { issuer: null, name: 'Test Intermediate' } }],
    ['a leaf that had expired at signing', { leaf: { notAfter: '2023-01-01' } }],
    ['an intermediate that had expired at signing', { intermediate: { notAfter: '2023-01-01' } }],
  ])('is refused with %s', async (_name, chainOverrides) => {
    expect(await verifyToken(await createAppStoreToken({}, chainOverrides))).toEqual(REFUSED);
  });

  test('is refused under another root of the same name', async () => {
    expect(await verifyToken(await createAppStoreToken({}, {}, await createRoot()))).toEqual(
      REFUSED,
    );
  });

  test('is refused when its payload was replaced', async () => {
    const [header, , signature] = (await createAppStoreToken({ productId: 'coins' })).split('.');
    const [, payload] = (await createAppStoreToken()).split('.');
    expect(await verifyToken([header, payload, signature].join('.'))).toEqual(REFUSED);
  });

  test('gets 503 when only Google Play is configured', async () => {
    const settings = { APP_STORE_ROOT_CERTIFICATE: '' };
    expect(await verifyToken(await createAppStoreToken(), settings)).toMatchObject(UNCONFIGURED);
  });
});

describe('a Google Play purchase', () => {
  test.each([
    ['one product', {}],
    ['several products', { productId: undefined, productIds: ['coins', PRODUCT_ID] }],
  ])('is confirmed for %s', async (_name, fields) => {
    expect(await verifyToken(createGooglePlayToken(fields))).toEqual(CONFIRMED);
  });

  test.each([
    ['another app', { packageName: 'ng.example.other' }],
    ['another product', { productId: 'coins' }],
    ['a pending payment', { purchaseState: 4 }],
  ])('is refused for %s', async (_name, fields) => {
    expect(await verifyToken(createGooglePlayToken(fields))).toEqual(REFUSED);
  });

  test('is refused under another key', async () => {
    expect(await verifyToken(createGooglePlayToken({}, generateRsaKeys()))).toEqual(REFUSED);
  });

  test('is refused when its data was altered', async () => {
    const token = createGooglePlayToken({ productId: 'coins' }).replace('coins', PRODUCT_ID);
    expect(await verifyToken(token)).toEqual(REFUSED);
  });

  test('gets 503 when only the App Store is configured', async () => {
    const settings = { GOOGLE_PLAY_PUBLIC_KEY: '' };
    expect(await verifyToken(createGooglePlayToken(), settings)).toMatchObject(UNCONFIGURED);
  });
});

test.each([DEV_PURCHASE_TOKEN, 'a.b.c', '{"signedData":"","signature":""}'])(
  'the production verifier refuses the token %j',
  async (token) => expect(await verifyToken(token)).toEqual(REFUSED),
);

test('a server with no store settings answers 503', async () => {
  expect(await sendToken({}, createGooglePlayToken())).toMatchObject(UNCONFIGURED);
});

test('the stand-in confirms the development token', async () => {
  expect(await sendToken(createStandInOptions(), DEV_PURCHASE_TOKEN)).toEqual(CONFIRMED);
});
