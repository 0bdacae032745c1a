import type { SqlDatabase } from '@/services/types';

export const USER_DATABASE_FILE_NAME = 'user.db';

export async function assertIntegrity(database: SqlDatabase) {
  const row = await database.getFirst<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok')
    throw new Error(`user.db is malformed: quickCheck=${row?.quick_check}`);
}
