import { generateKeyPairSync } from 'node:crypto';

import { readSettings } from '../../server/settings';

const DATABASE_URL = 'postgresql://coram:secret@127.0.0.1/coram';

test('defaults to loopback, 20-second rounds, no trusted proxy and no store keys', () => {
  expect(readSettings({ DATABASE_URL, PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    timings: { roundMs: 20_000 },
    trustedProxies: undefined,
    premium: undefined,
  });
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://127.0.0.1/coram'],
  ['PORT', 'eighty'],
  ['ROUND_MS', '0'],
  ['TRUSTED_PROXIES', 'true'],
  ['EDITIONS_DIRECTORY', __filename],
  ['APP_STORE_ROOT_CERTIFICATE', __filename],
  ['APP_STORE_ENVIRONMENTS', 'Xcode'],
  ['GOOGLE_PLAY_PUBLIC_KEY', 'not a key'],
])('names %s when its value is %j', (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(`  ${name}: `);
});

test("requires the app and product ids with a store's key", () => {
  const { publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const GOOGLE_PLAY_PUBLIC_KEY = publicKey
    .export({ format: 'der', type: 'spki' })
    .toString('base64');
  expect(() => readSettings({ DATABASE_URL, GOOGLE_PLAY_PUBLIC_KEY })).toThrow(
    /APP_ID: Required.*\n.*PREMIUM_PRODUCT_ID: Required/,
  );
});
