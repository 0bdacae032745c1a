import { verifyPremiumResponseSchema } from '@contracts/premium';

import type { BackendService } from '@/services/backend';

import { requestJson } from './requestJson';

/** Returns the backend's verdict on `token`, and throws when it gives none. */
export async function verifyToken(backend: BackendService | null, token: string): Promise<boolean> {
  const { premium } = await requestJson(
    backend,
    { method: 'POST', path: '/premium/verify', body: { token } },
    verifyPremiumResponseSchema,
  );
  return premium;
}
