import type { ContentFileService, SqlDatabase } from '@/services/types';

import { assertIntegrity, USER_DATABASE_FILE_NAME } from './userDatabaseFile';

/** The safety copy, and any damaged database that was renamed, start with this prefix. */
const COPY_PREFIX = `${USER_DATABASE_FILE_NAME}.`;
const SAFETY_COPY_FILE_NAME = `${COPY_PREFIX}copy`;
const PARTIAL_SUFFIX = 'partial';

/** Copies user.db beside itself. Rejects for a damaged database, so the previous copy stays. */
export async function writeSafetyCopy(userDatabase: SqlDatabase, contentFiles: ContentFileService) {
  // VACUUM copies a row that violates its constraints without an error.
  await assertIntegrity(userDatabase);
  const partialFileName = COPY_PREFIX + PARTIAL_SUFFIX;
  await contentFiles.deleteFile(partialFileName);
  try {
    const main = await userDatabase.getFirst<{ file: string }>(
      "SELECT file FROM pragma_database_list WHERE name = 'main'",
    );
    await userDatabase.run('VACUUM INTO ?', [`${main?.file}.${PARTIAL_SUFFIX}`]);
    await contentFiles.deleteFile(SAFETY_COPY_FILE_NAME);
    await contentFiles.renameFile(partialFileName, SAFETY_COPY_FILE_NAME);
  } finally {
    await contentFiles.deleteFile(partialFileName);
  }
}

export async function hasSafetyCopy(contentFiles: ContentFileService): Promise<boolean> {
  return (await contentFiles.getFileSize(SAFETY_COPY_FILE_NAME)) !== null;
}

/** Renames the damaged user.db without deleting it, and restores the safety copy if there is one. */
export async function recoverUserDatabase(contentFiles: ContentFileService) {
  const damagedFileName = `${COPY_PREFIX}damaged-${Date.now()}`;
  // SQLite would roll a remaining journal back into the restored copy, and corrupt it.
  for (const suffix of ['-journal', '']) {
    const fileName = USER_DATABASE_FILE_NAME + suffix;
    if ((await contentFiles.getFileSize(fileName)) !== null)
      await contentFiles.renameFile(fileName, damagedFileName + suffix);
  }
  if (await hasSafetyCopy(contentFiles))
    await contentFiles.renameFile(SAFETY_COPY_FILE_NAME, USER_DATABASE_FILE_NAME);
}

export async function deleteUserDatabaseCopies(contentFiles: ContentFileService) {
  for (const fileName of await contentFiles.listFiles()) {
    if (fileName.startsWith(COPY_PREFIX)) await contentFiles.deleteFile(fileName);
  }
}
