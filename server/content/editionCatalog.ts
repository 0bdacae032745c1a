import fs from 'node:fs/promises';
import path from 'node:path';

import type { ContentVersion } from '@contracts/contentUpdates';
import { ARCHIVE_FILE_NAME, MANIFEST_FILE_NAME } from '@contracts/library';

import { ApiError } from '../apiError';
import type { Logger } from '../logger';
import type { Store } from '../store';
import { type Edition, readEdition } from './readEdition';

export const ARCHIVE_ROUTE = `/content/editions/:version/${ARCHIVE_FILE_NAME}`;

type CatalogOptions = {
  store: Store;
  listEditionDirectories(): Promise<string[]>;
  logger: Logger;
};

/** `edition` is null when the directory's files were rejected. */
type ScanResult = { fingerprint: string; edition: Edition | null };

export type EditionCatalog = ReturnType<typeof createEditionCatalog>;

export async function listSubdirectories(directory: string): Promise<string[]> {
  const entries = await fs.readdir(directory, { withFileTypes: true });
  return entries.filter((entry) => !entry.isFile()).map(({ name }) => path.join(directory, name));
}

/** Changes whenever either file is written, added or removed. */
async function calculateFingerprint(editionDirectory: string): Promise<string> {
  const describeFile = (fileName: string) =>
    fs.stat(path.join(editionDirectory, fileName)).then(
      ({ size, ctimeMs }) => `${size}@${ctimeMs}`,
      () => 'absent',
    );
  return (await Promise.all([MANIFEST_FILE_NAME, ARCHIVE_FILE_NAME].map(describeFile))).join();
}

/** The editions whose archives have been checked and whose questions are in the answer key. */
export function createEditionCatalog({ store, listEditionDirectories, logger }: CatalogOptions) {
  let resultsByDirectory = new Map<string, ScanResult>();

  async function publishEdition(editionDirectory: string): Promise<Edition | null> {
    const contents = await readEdition(editionDirectory).catch((error) => {
      logger.error({ editionDirectory, err: error }, 'Edition rejected');
    });
    if (!contents) return null;
    const { edition, questions } = contents;
    const { version } = edition.manifest;
    await store.saveQuestions(questions, version);
    logger.info({ version, questionCount: questions.length }, 'Edition published');
    return edition;
  }

  async function scanEditions(): Promise<void> {
    const newResults = new Map<string, ScanResult>();
    for (const directory of await listEditionDirectories()) {
      const fingerprint = await calculateFingerprint(directory);
      const result = resultsByDirectory.get(directory);
      const isUnchanged = result?.fingerprint === fingerprint;
      const edition = isUnchanged ? result.edition : await publishEdition(directory);
      newResults.set(directory, { fingerprint, edition });
    }
    resultsByDirectory = newResults;
  }

  /** Highest version first. */
  function listEditions(): Edition[] {
    return [...resultsByDirectory.values()]
      .flatMap(({ edition }) => edition ?? [])
      .sort((first, second) => second.manifest.version - first.manifest.version);
  }

  function getLatestVersion(): ContentVersion {
    const manifest = listEditions()[0]?.manifest;
    if (!manifest) throw new ApiError('no_edition', 'No edition is published');
    const url = ARCHIVE_ROUTE.replace(':version', String(manifest.version));
    return { ...manifest, size: manifest.archiveBytes, url };
  }

  function findArchivePath(version: number): string | undefined {
    return listEditions().find(({ manifest }) => manifest.version === version)?.archivePath;
  }

  return { scanEditions, getLatestVersion, findArchivePath };
}
