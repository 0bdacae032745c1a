import { LIBRARY_SCHEMA_VERSION, type LibraryManifest } from '@contracts/library';

import { UserFacingError } from '@/lib/errors/UserFacingError';
import { formatMegabytes } from '@/lib/format/numbers';
import type { ContentFileService, Services, SqlDatabase } from '@/services/types';

import { LibraryIntegrityError } from './LibraryIntegrityError';

export type LibraryServices = Pick<Services, 'databases' | 'contentFiles'>;

/** Every library file starts with this prefix, complete or not. */
export const LIBRARY_FILE_PREFIX = 'library-';

/** Space left for user.db and the system after an installation. */
const STORAGE_MARGIN_BYTES = 10_000_000;

const INSTALLED_FILE_PATTERN = /^library-s(\d+)-v(\d+)-(\d+)-[0-9a-f]{32}\.db$/;

export type InstalledLibrary = { fileName: string; version: number; databaseBytes: number };

/** A file gets this name only after verification, so an interrupted copy is never opened. */
export function getInstalledFileName({
  schemaVersion,
  version,
  databaseBytes,
  databaseMd5,
}: LibraryManifest): string {
  return `${LIBRARY_FILE_PREFIX}s${schemaVersion}-v${version}-${databaseBytes}-${databaseMd5}.db`;
}

/** Lists the installed libraries of this app's schema version, newest first. */
export async function listInstalledLibraries(
  contentFiles: ContentFileService,
): Promise<InstalledLibrary[]> {
  const libraries = (await contentFiles.listFiles()).flatMap((fileName) => {
    const [, schemaVersion, version, databaseBytes] = INSTALLED_FILE_PATTERN.exec(fileName) ?? [];
    if (Number(schemaVersion) !== LIBRARY_SCHEMA_VERSION) return [];
    return [{ fileName, version: Number(version), databaseBytes: Number(databaseBytes) }];
  });
  return libraries.sort((first, second) => second.version - first.version);
}

export async function deleteOtherLibraryFiles(
  contentFiles: ContentFileService,
  keptFileName: string | null,
) {
  for (const fileName of await contentFiles.listFiles()) {
    if (fileName.startsWith(LIBRARY_FILE_PREFIX) && fileName !== keptFileName)
      await contentFiles.deleteFile(fileName);
  }
}

export async function assertStorageAvailable(contentFiles: ContentFileService, byteCount: number) {
  const requiredBytes = byteCount + STORAGE_MARGIN_BYTES;
  const availableBytes = await contentFiles.getAvailableBytes();
  if (availableBytes >= requiredBytes) return;
  throw new UserFacingError(
    `Insufficient storage: requiredBytes=${requiredBytes}, availableBytes=${availableBytes}`,
    `Your phone’s storage is full. The library needs ${formatMegabytes(requiredBytes)}, so free ${formatMegabytes(requiredBytes - availableBytes)} and try again.`,
  );
}

/** Opens a library read-only after checking its size, schema version and a test query. */
export async function openLibraryFile(
  { databases, contentFiles }: LibraryServices,
  { fileName, version, databaseBytes }: InstalledLibrary,
): Promise<SqlDatabase> {
  const actualBytes = await contentFiles.getFileSize(fileName);
  if (actualBytes !== databaseBytes) {
    throw new LibraryIntegrityError(
      `Library size mismatch: expectedBytes=${databaseBytes}, actualBytes=${actualBytes}`,
    );
  }
  const database = await databases.open(fileName);
  try {
    await database.run('PRAGMA query_only = ON');
    const stored = await database.getFirst<{ version: number; schemaVersion: number }>(
      `SELECT version, user_version AS schemaVersion FROM content_meta, pragma_user_version
       WHERE EXISTS (SELECT 1 FROM documents)`,
    );
    if (stored?.version !== version || stored.schemaVersion !== LIBRARY_SCHEMA_VERSION) {
      throw new LibraryIntegrityError(
        `Library version mismatch: expectedVersion=${version}, stored=${JSON.stringify(stored)}`,
      );
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Verifies `temporaryFileName` against `manifest`, then gives it its installed name. */
export async function promoteLibraryFile(
  services: LibraryServices,
  temporaryFileName: string,
  manifest: LibraryManifest,
) {
  const actualMd5 = await services.contentFiles.calculateMd5(temporaryFileName);
  if (actualMd5 !== manifest.databaseMd5) {
    throw new LibraryIntegrityError(
      `Library checksum mismatch: expectedMd5=${manifest.databaseMd5}, actualMd5=${actualMd5}`,
    );
  }
  const database = await openLibraryFile(services, { ...manifest, fileName: temporaryFileName });
  await database.close();
  await services.contentFiles.renameFile(temporaryFileName, getInstalledFileName(manifest));
}
