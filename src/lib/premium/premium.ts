import { BackendError } from '@/lib/api/BackendError';
import { verifyToken } from '@/lib/api/premiumApi';
import { UserFacingError } from '@/lib/errors/UserFacingError';
import type { Services, SqlDatabase } from '@/services/types';

import { deleteToken, loadToken, saveToken } from './tokenStorage';

export type PremiumDependencies = Pick<Services, 'backend' | 'billing' | 'secureStorage'> & {
  userDatabase: SqlDatabase;
};

/** `pending` is a purchase on which the backend has not yet given a verdict. */
export type PremiumStatus = 'free' | 'pending' | 'premium';
export type PremiumOutcome = 'confirmed' | 'refused' | 'unchecked' | 'no_purchase' | 'cancelled';

export async function getPremiumStatus({
  userDatabase,
  secureStorage,
}: PremiumDependencies): Promise<PremiumStatus> {
  if (await userDatabase.getFirst('SELECT 1 FROM device_premium')) return 'premium';
  return (await loadToken(secureStorage)) === null ? 'free' : 'pending';
}

/** The only function that changes Premium. Without a verdict it keeps the status and the token. */
export async function verifyStoredToken({
  backend,
  secureStorage,
  userDatabase,
}: PremiumDependencies): Promise<PremiumOutcome> {
  const token = await loadToken(secureStorage);
  if (token === null) return 'no_purchase';

  let isPremium: boolean;
  try {
    isPremium = await verifyToken(backend, token);
  } catch (error) {
    if (error instanceof BackendError) return 'unchecked';
    throw error;
  }

  // A purchase made during the request has replaced the token that this verdict is about.
  if ((await loadToken(secureStorage)) !== token) return 'unchecked';
  if (isPremium) {
    await userDatabase.run(
      'INSERT OR REPLACE INTO device_premium (id, verified_at) VALUES (1, ?)',
      [Date.now()],
    );
    return 'confirmed';
  }
  await userDatabase.run('DELETE FROM device_premium');
  await deleteToken(secureStorage);
  return 'refused';
}

export async function purchasePremium(dependencies: PremiumDependencies): Promise<PremiumOutcome> {
  const result = await dependencies.billing.purchase().catch(throwStoreError);
  if (result.status === 'cancelled') return 'cancelled';
  await saveToken(dependencies.secureStorage, result.token);
  return verifyStoredToken(dependencies);
}

/** Checks the stored token, and asks the store only when there is no valid one. */
export async function restorePremium(dependencies: PremiumDependencies): Promise<PremiumOutcome> {
  const outcome = await verifyStoredToken(dependencies);
  if (outcome === 'confirmed' || outcome === 'unchecked') return outcome;
  const token = await dependencies.billing.restore().catch(throwStoreError);
  if (token === null) return outcome;
  await saveToken(dependencies.secureStorage, token);
  return verifyStoredToken(dependencies);
}

function throwStoreError(error: unknown): never {
  if (error instanceof UserFacingError) throw error;
  throw new UserFacingError(
    'Store billing call failed',
    'The store couldn’t complete that. Please try again.',
    { cause: error },
  );
}
