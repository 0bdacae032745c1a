import type { SqlDatabase } from '@/services/types';

export const USER_DATABASE_FILE_NAME = 'user.db';

/** `quick_check` would pass an index that disagrees with its table, which hides records. */
export async function assertIntegrity(database: SqlDatabase) {
  const row = await database.getFirst<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (row?.integrity_check !== 'ok')
    throw new Error(`user.db is malformed: integrityCheck=${row?.integrity_check}`);
}
