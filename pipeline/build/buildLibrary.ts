import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { editionSchema } from '@contracts/catalogue';
import {
  ARCHIVE_FILE_NAME,
  LIBRARY_SCHEMA_VERSION,
  type LibraryManifest,
  libraryManifestSchema,
  MANIFEST_FILE_NAME,
} from '@contracts/library';
import Database from 'better-sqlite3';

import { readContentFile } from './contentFiles';
import { DATABASE_FILE_NAME } from './directories';
import { calculateInputFingerprint } from './inputFingerprint';
import { writeDatabase } from './writeDatabase';

export type BuildOptions = {
  contentDirectory: string;
  corpusDirectory: string;
  outputDirectory: string;
  onProgress?(message: string): void;
};

type BuildResult = { manifest: LibraryManifest; isRebuilt: boolean };

const OUTPUT_FILE_NAMES = [DATABASE_FILE_NAME, ARCHIVE_FILE_NAME, MANIFEST_FILE_NAME];
const FINGERPRINT_FILE_NAME = '.fingerprint';
const LOCK_TIMEOUT_MS = 10 * 60 * 1000;

/** Uses SQLite's file lock, which the operating system releases when a build is killed. */
function runWithLock<Result>(lockPath: string, action: () => Result): Result {
  const lock = new Database(lockPath, { timeout: LOCK_TIMEOUT_MS });
  try {
    lock.exec('BEGIN EXCLUSIVE');
    return action();
  } finally {
    lock.close();
  }
}

function isOutputCurrent(outputDirectory: string, fingerprint: string): boolean {
  const fileNames = [...OUTPUT_FILE_NAMES, FINGERPRINT_FILE_NAME];
  return (
    fileNames.every((fileName) => existsSync(path.join(outputDirectory, fileName))) &&
    readFileSync(path.join(outputDirectory, FINGERPRINT_FILE_NAME), 'utf8') === fingerprint
  );
}

function writeOutputFiles(options: BuildOptions, stagingDirectory: string): void {
  const { contentDirectory, corpusDirectory, onProgress = () => {} } = options;
  const edition = readContentFile(path.join(contentDirectory, 'edition.json'), editionSchema);
  const databasePath = path.join(stagingDirectory, DATABASE_FILE_NAME);
  writeDatabase({ databasePath, edition, contentDirectory, corpusDirectory, onProgress });

  onProgress('Compressing the archive');
  const databaseContents = readFileSync(databasePath);
  const archiveContents = gzipSync(databaseContents);
  const manifest: LibraryManifest = {
    ...edition,
    schemaVersion: LIBRARY_SCHEMA_VERSION,
    databaseBytes: databaseContents.length,
    databaseMd5: createHash('md5').update(databaseContents).digest('hex'),
    archiveBytes: archiveContents.length,
  };
  writeFileSync(path.join(stagingDirectory, ARCHIVE_FILE_NAME), archiveContents);
  writeFileSync(
    path.join(stagingDirectory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}

function replaceOutput(options: BuildOptions, fingerprint: string): void {
  const { outputDirectory } = options;
  const fingerprintPath = path.join(outputDirectory, FINGERPRINT_FILE_NAME);
  const stagingDirectory = path.join(outputDirectory, '.staging');
  rmSync(stagingDirectory, { recursive: true, force: true });
  mkdirSync(stagingDirectory);
  try {
    writeOutputFiles(options, stagingDirectory);
    // Without a fingerprint, the next build repairs a replacement that was interrupted.
    rmSync(fingerprintPath, { force: true });
    for (const fileName of OUTPUT_FILE_NAMES) {
      renameSync(path.join(stagingDirectory, fileName), path.join(outputDirectory, fileName));
    }
    writeFileSync(fingerprintPath, fingerprint);
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
  }
}

/**
 * Writes library.db, library.db.gz and library.json to `outputDirectory`, unless the inputs are
 * unchanged. A failure leaves the previous output in place. Concurrent builds run in turn.
 */
export function buildLibrary(options: BuildOptions): BuildResult {
  const { contentDirectory, corpusDirectory, outputDirectory } = options;
  // Calculated before waiting for the lock, so that it describes the code that this process loaded.
  const fingerprint = calculateInputFingerprint(contentDirectory, corpusDirectory);
  mkdirSync(outputDirectory, { recursive: true });
  return runWithLock(path.join(outputDirectory, '.lock'), () => {
    const isRebuilt = !isOutputCurrent(outputDirectory, fingerprint);
    if (isRebuilt) replaceOutput(options, fingerprint);
    const manifestPath = path.join(outputDirectory, MANIFEST_FILE_NAME);
    return { manifest: readContentFile(manifestPath, libraryManifestSchema), isRebuilt };
  });
}
