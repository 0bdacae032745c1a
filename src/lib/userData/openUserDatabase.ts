import { UserFacingError } from '@/lib/errors/UserFacingError';
import { listInstalledLibraries } from '@/lib/library/libraryFiles';
import type { ContentFileService, Services, SqlDatabase } from '@/services/types';

import { USER_MIGRATIONS } from './migrations';
import { hasSafetyCopy } from './safetyCopy';
import { assertIntegrity, USER_DATABASE_FILE_NAME } from './userDatabaseFile';

/** SQLite's smallest page size. */
const MINIMUM_DATABASE_BYTES = 512;

export async function openUserDatabase({
  databases,
  contentFiles,
}: Pick<Services, 'databases' | 'contentFiles'>): Promise<SqlDatabase> {
  await assertNotTruncated(contentFiles);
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

/** SQLite takes a missing or truncated file for a new database, which would reset the app silently. */
async function assertNotTruncated(contentFiles: ContentFileService) {
  const sizeBytes = await contentFiles.getFileSize(USER_DATABASE_FILE_NAME);
  if (sizeBytes !== null && sizeBytes >= MINIMUM_DATABASE_BYTES) return;
  // An interrupted first launch also leaves an empty file, but no library. Recovery leaves no file.
  const wasWritten =
    (await hasSafetyCopy(contentFiles)) ||
    (sizeBytes !== null && (await listInstalledLibraries(contentFiles)).length > 0);
  if (wasWritten) throw new Error(`user.db is malformed: sizeBytes=${sizeBytes}`);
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
  try {
    await database.runTransaction(statements.map((sql) => ({ sql })));
  } catch (error) {
    if (!/already exists/.test(String(error))) throw error;
    throw new Error(`user.db has a malformed user_version: appliedCount=${appliedCount}`, {
      cause: error,
    });
  }
}
