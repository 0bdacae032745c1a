import type { LibraryManifest } from '@contracts/library';

import { isDamagedDatabaseError } from '@/lib/errors/describeError';
import type { SqlDatabase } from '@/services/types';

import {
  assertStorageAvailable,
  deleteOtherLibraryFiles,
  getInstalledFileName,
  type InstalledLibrary,
  LIBRARY_FILE_PREFIX,
  type LibraryServices,
  listInstalledLibraries,
  openLibraryFile,
  promoteLibraryFile,
} from './libraryFiles';
import { LibraryIntegrityError } from './LibraryIntegrityError';

const TEMPORARY_FILE_NAME = `${LIBRARY_FILE_PREFIX}bundled.partial`;

export type InstallStep = 'copying' | 'verifying';
export type OpenedLibrary = InstalledLibrary & { database: SqlDatabase };

/**
 * Opens the higher of the bundled and downloaded versions. Installs the bundled one when it is
 * needed, which includes replacing a damaged file. Safe to interrupt at any point.
 */
export async function openCurrentLibrary(
  services: LibraryServices,
  onInstallStep: (step: InstallStep) => void,
): Promise<OpenedLibrary> {
  const { contentFiles } = services;
  const manifest = await contentFiles.getBundledManifest();
  const bundledLibrary = { ...manifest, fileName: getInstalledFileName(manifest) };

  const candidates = (await listInstalledLibraries(contentFiles)).filter(
    ({ fileName, version }) =>
      version > bundledLibrary.version || fileName === bundledLibrary.fileName,
  );
  for (const candidate of candidates) {
    try {
      return { ...candidate, database: await openLibraryFile(services, candidate) };
    } catch (error) {
      if (!(error instanceof LibraryIntegrityError || isDamagedDatabaseError(error))) throw error;
      await contentFiles.deleteFile(candidate.fileName);
    }
  }

  await installBundledLibrary(services, manifest, onInstallStep);
  return { ...bundledLibrary, database: await openLibraryFile(services, bundledLibrary) };
}

async function installBundledLibrary(
  services: LibraryServices,
  manifest: LibraryManifest,
  onInstallStep: (step: InstallStep) => void,
) {
  const { contentFiles } = services;
  onInstallStep('copying');
  // Every remaining file is partial or superseded, and deleting them first frees storage for the copy.
  await deleteOtherLibraryFiles(contentFiles, null);
  await assertStorageAvailable(contentFiles, manifest.databaseBytes);
  try {
    await contentFiles.copyBundledLibrary(TEMPORARY_FILE_NAME);
    onInstallStep('verifying');
    await promoteLibraryFile(services, TEMPORARY_FILE_NAME, manifest);
  } finally {
    await contentFiles.deleteFile(TEMPORARY_FILE_NAME);
  }
}
