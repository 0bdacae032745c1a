import { UserFacingError } from '@/lib/errors/UserFacingError';
import type { Services, SqlDatabase } from '@/services/types';

import { USER_MIGRATIONS } from './migrations';
import { hasSafetyCopy } from './safetyCopy';
import { assertIntegrity, USER_DATABASE_FILE_NAME } from './userDatabaseFile';

/** SQLite's smallest page size. */
const MINIMUM_DATABASE_BYTES = 512;

export async function openUserDatabase({
  databases,
  contentFiles,
}: Pick<Services, 'databases' | 'contentFiles'>): Promise<SqlDatabase> {
  // SQLite takes a missing or truncated file for a new database, which would replace the safety copy.
  const sizeBytes = (await contentFiles.getFileSize(USER_DATABASE_FILE_NAME)) ?? 0;
  if (sizeBytes < MINIMUM_DATABASE_BYTES && (await hasSafetyCopy(contentFiles)))
    throw new Error(`user.db is malformed: sizeBytes=${sizeBytes}`);

  const database = await databases.open(USER_DATABASE_FILE_NAME);
  try {
    // Deleted client details are overwritten instead of lingering in free pages.
    await database.getFirst('PRAGMA secure_delete = ON');
    await assertIntegrity(database);
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function applyMigrations(database: SqlDatabase) {
  const row = await database.getFirst<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > USER_MIGRATIONS.length) {
    throw new UserFacingError(
      `user.db is newer than the app: appliedCount=${appliedCount}, migrationCount=${USER_MIGRATIONS.length}`,
      'Your data was saved by a newer version of Coram. Update the app to open it.',
    );
  }
  if (appliedCount === USER_MIGRATIONS.length) return;

  const statements = [
    ...USER_MIGRATIONS.slice(appliedCount).flat(),
    `PRAGMA user_version = ${USER_MIGRATIONS.length}`,
  ];
  await database.runTransaction(statements.map((sql) => ({ sql })));
}
