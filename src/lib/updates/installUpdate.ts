import type { ContentVersion } from '@contracts/contentUpdates';
import { LIBRARY_SCHEMA_VERSION } from '@contracts/library';

import { isDamagedDatabaseError } from '@/lib/errors/describeError';
import {
  assertStorageAvailable,
  LIBRARY_FILE_PREFIX,
  promoteLibraryFile,
} from '@/lib/library/libraryFiles';
import { LibraryIntegrityError } from '@/lib/library/LibraryIntegrityError';
import type { Services } from '@/services/types';

import { deleteArchives, downloadArchive, getArchiveFileName } from './downloadArchive';
import { unpackArchive } from './unpackArchive';

const TEMPORARY_FILE_NAME = `${LIBRARY_FILE_PREFIX}update.partial`;

export type UpdateServices = Pick<Services, 'backend' | 'contentFiles' | 'databases'>;
export type UpdateProgress = { step: 'downloading' | 'unpacking' | 'verifying'; ratio: number };

export function classifyEdition(edition: ContentVersion, installedVersion: number) {
  if (edition.version <= installedVersion) return 'current';
  return edition.schemaVersion === LIBRARY_SCHEMA_VERSION ? 'available' : 'incompatible';
}

/**
 * Installs `edition` beside the library in use, which it never touches. Only the final rename makes
 * the new file visible to `openCurrentLibrary`. `reportProgress` may throw to cancel.
 */
export async function installUpdate(
  services: UpdateServices,
  edition: ContentVersion,
  reportProgress: (progress: UpdateProgress) => void,
): Promise<void> {
  const { contentFiles } = services;
  const archiveFileName = getArchiveFileName(edition);
  await deleteArchives(contentFiles, archiveFileName);
  await contentFiles.deleteFile(TEMPORARY_FILE_NAME);
  const downloadedBytes = (await contentFiles.getFileSize(archiveFileName)) ?? 0;
  await assertStorageAvailable(
    contentFiles,
    edition.size - downloadedBytes + edition.databaseBytes,
  );

  try {
    await downloadArchive(services, edition, (ratio) =>
      reportProgress({ step: 'downloading', ratio }),
    );
    await unpackArchive(contentFiles, edition, TEMPORARY_FILE_NAME, (ratio) =>
      reportProgress({ step: 'unpacking', ratio }),
    );
    reportProgress({ step: 'verifying', ratio: 1 });
    await promoteLibraryFile(services, TEMPORARY_FILE_NAME, edition);
    await deleteArchives(contentFiles);
  } catch (error) {
    // After any other failure the archive is kept, so that the user does not pay for it twice.
    if (error instanceof LibraryIntegrityError || isDamagedDatabaseError(error))
      await deleteArchives(contentFiles);
    throw error;
  } finally {
    await contentFiles.deleteFile(TEMPORARY_FILE_NAME);
  }
}
