import type { SqlDatabase } from '@/services/types';

/** Records a confirmed purchase, as `verifyStoredToken` does. */
export function seedPremium(userDatabase: SqlDatabase) {
  return userDatabase.run('INSERT INTO device_premium (id, verified_at) VALUES (1, 0)');
}
