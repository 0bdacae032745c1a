import {
  getPremiumStatus,
  purchasePremium,
  restorePremium,
  verifyStoredToken,
} from '@/lib/premium/premium';
import { loadToken, saveToken } from '@/lib/premium/tokenStorage';
import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';

const CONFIRMED = { status: 200, body: { premium: true } };
const REFUSED = { status: 200, body: { premium: false } };

/** The backend gives `responses` in turn, and is unreachable after them. */
async function createPhone(...responses) {
  const services = createTestServices();
  for (const response of responses) services.backend.sendRequest.mockResolvedValueOnce(response);
  return { ...services, userDatabase: await openUserDatabase(services) };
}

test.each([
  { responses: [CONFIRMED], expectedStatus: 'premium' },
  { responses: [REFUSED], expectedStatus: 'free' },
  { responses: [], expectedStatus: 'pending' },
])('a purchase leaves the status $expectedStatus', async ({ responses, expectedStatus }) => {
  const phone = await createPhone(...responses);

  await purchasePremium(phone);

  expect(await getPremiumStatus(phone)).toBe(expectedStatus);
});

test('confirms a pending purchase at a later check', async () => {
  const phone = await createPhone();
  await purchasePremium(phone);
  phone.backend.sendRequest.mockResolvedValueOnce(CONFIRMED);

  await verifyStoredToken(phone);

  expect(await getPremiumStatus(phone)).toBe('premium');
});

test.each([
  ['no connection', []],
  [
    'an unconfigured server',
    [{ status: 503, body: { error: 'premium_unconfigured', message: '' } }],
  ],
  ['a reply that is not a verdict', [{ status: 200, body: {} }]],
])('keeps Premium after %s', async (_cause, responses) => {
  const phone = await createPhone(CONFIRMED, ...responses);
  await purchasePremium(phone);

  await restorePremium(phone);

  expect(await getPremiumStatus(phone)).toBe('premium');
});

test('turns Premium off after a definite refusal', async () => {
  const phone = await createPhone(CONFIRMED, REFUSED);
  await purchasePremium(phone);

  await verifyStoredToken(phone);

  expect(await getPremiumStatus(phone)).toBe('free');
});

test('sends nothing after a cancelled purchase', async () => {
  const phone = await createPhone(CONFIRMED);
  phone.billing.purchase.mockResolvedValueOnce({ status: 'cancelled' });

  await purchasePremium(phone);

  expect(phone.backend.sendRequest).not.toHaveBeenCalled();
});

test('restores from the store when no token is stored', async () => {
  const phone = await createPhone(CONFIRMED);
  phone.billing.restore.mockResolvedValueOnce('earlier-purchase');

  expect(await restorePremium(phone)).toBe('confirmed');
});

test.each(['x', '-1', '1e12'])(
  'restores a purchase whose stored chunk count is %s',
  async (count) => {
    const phone = await createPhone(CONFIRMED);
    await phone.secureStorage.setItem('premiumToken.chunkCount', count);
    phone.billing.restore.mockResolvedValueOnce('earlier-purchase');

    expect(await restorePremium(phone)).toBe('confirmed');
  },
);

test('stores a long token in values under 2 KB', async () => {
  const { secureStorage } = createTestServices();
  const token = '0123456'.repeat(1000);

  await saveToken(secureStorage, token);

  expect(await loadToken(secureStorage)).toBe(token);
  expect(
    Math.max(...secureStorage.setItem.mock.calls.map(([, value]) => value.length)),
  ).toBeLessThan(2048);
});
