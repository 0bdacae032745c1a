import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from './contentFiles';
import { PROJECT_DIRECTORY } from './directories';

/** Only the app modules that are loaded count, so an edit to another feature causes no rebuild. */
function listCodeFiles(): string[] {
  const appDirectory = path.join(PROJECT_DIRECTORY, 'src', path.sep);
  return [
    path.join(PROJECT_DIRECTORY, 'package-lock.json'),
    ...listFiles(path.join(PROJECT_DIRECTORY, 'pipeline')),
    ...listFiles(path.join(PROJECT_DIRECTORY, 'contracts')),
    ...Object.keys(require.cache)
      .filter((modulePath) => modulePath.startsWith(appDirectory))
      .sort(),
  ];
}

/** Hashes code and content by their bytes, and the much larger corpus by size and mtime. */
export function calculateInputFingerprint(contentDirectory: string, corpusDirectory: string) {
  const hash = createHash('sha256');
  for (const filePath of [...listCodeFiles(), ...listFiles(contentDirectory)]) {
    hash.update(`${filePath}\0`).update(readFileSync(filePath));
  }
  for (const filePath of listFiles(corpusDirectory)) {
    const { size, mtimeMs } = statSync(filePath);
    hash.update(`${filePath}\0${size}\0${mtimeMs}\0`);
  }
  return hash.digest('hex');
}
