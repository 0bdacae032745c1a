import type { ContentVersion } from '@contracts/contentUpdates';
import { Gunzip } from 'fflate';

import { LibraryIntegrityError } from '@/lib/library/LibraryIntegrityError';
import { yieldToEventLoop } from '@/lib/yieldToEventLoop';
import type { ContentFileService } from '@/services/types';

import { getArchiveFileName, type ProgressReporter } from './downloadArchive';

/** Inflating this much blocks the JavaScript thread for a few frames at most. */
const CHUNK_BYTES = 64 * 1024;

/** Inflates the downloaded archive into `targetFileName`, holding one chunk in memory at a time. */
export async function unpackArchive(
  contentFiles: ContentFileService,
  edition: ContentVersion,
  targetFileName: string,
  reportProgress: ProgressReporter,
): Promise<void> {
  const inflatedChunks: Uint8Array[] = [];
  const gunzip = new Gunzip((chunk) => inflatedChunks.push(chunk));
  let writtenBytes = 0;

  for (let offset = 0; offset < edition.size; offset += CHUNK_BYTES) {
    reportProgress(offset / edition.size);
    const bytes = await contentFiles.readBytes(
      getArchiveFileName(edition),
      offset,
      Math.min(CHUNK_BYTES, edition.size - offset),
    );
    try {
      gunzip.push(bytes, offset + CHUNK_BYTES >= edition.size);
    } catch (error) {
      throw new LibraryIntegrityError(
        `Archive is not valid gzip: offset=${offset}, cause=${String(error)}`,
      );
    }
    for (const chunk of inflatedChunks.splice(0)) {
      writtenBytes += chunk.length;
      if (writtenBytes > edition.databaseBytes) {
        throw new LibraryIntegrityError(
          `Archive inflates past databaseBytes=${edition.databaseBytes}`,
        );
      }
      await contentFiles.appendBytes(targetFileName, chunk);
    }
    // The phone's file calls are synchronous, so awaiting them does not yield.
    await yieldToEventLoop();
  }
}
