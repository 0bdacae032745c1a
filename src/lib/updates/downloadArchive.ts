import type { ContentVersion } from '@contracts/contentUpdates';

import { callBackend } from '@/lib/api/requestJson';
import { LibraryIntegrityError } from '@/lib/library/LibraryIntegrityError';
import type { ContentFileService, Services } from '@/services/types';

const ARCHIVE_FILE_PREFIX = 'update-';
const RANGE_BYTES = 512 * 1024;

/** `reportProgress` takes a ratio from 0 to 1. It throws to cancel the work. */
export type ProgressReporter = (ratio: number) => void;

export function getArchiveFileName({ databaseMd5 }: ContentVersion): string {
  return `${ARCHIVE_FILE_PREFIX}${databaseMd5}.gz`;
}

export async function deleteArchives(contentFiles: ContentFileService, keptFileName?: string) {
  for (const fileName of await contentFiles.listFiles()) {
    if (fileName.startsWith(ARCHIVE_FILE_PREFIX) && fileName !== keptFileName)
      await contentFiles.deleteFile(fileName);
  }
}

/** Downloads in ranges, continuing after the bytes that an earlier attempt stored. */
export async function downloadArchive(
  { backend, contentFiles }: Pick<Services, 'backend' | 'contentFiles'>,
  edition: ContentVersion,
  reportProgress: ProgressReporter,
): Promise<void> {
  const fileName = getArchiveFileName(edition);
  let storedBytes = (await contentFiles.getFileSize(fileName)) ?? 0;

  while (storedBytes < edition.size) {
    reportProgress(storedBytes / edition.size);
    const bytes = await callBackend(backend, (transport) =>
      transport.downloadRange(edition.url, storedBytes, RANGE_BYTES),
    );
    if (bytes.length === 0) break;
    await contentFiles.appendBytes(fileName, bytes);
    storedBytes += bytes.length;
  }

  if (storedBytes !== edition.size) {
    throw new LibraryIntegrityError(
      `Archive size mismatch: expectedSizeBytes=${edition.size}, actualSizeBytes=${storedBytes}`,
    );
  }
}
