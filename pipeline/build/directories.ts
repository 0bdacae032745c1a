import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/library');

export const DATABASE_FILE_NAME = 'library.db';
export const ARCHIVE_FILE_NAME = 'library.db.gz';
export const MANIFEST_FILE_NAME = 'library.json';

/** `CORPUS_DIRECTORY`, else the team's ../shared/corpus where it exists, else corpus/. */
export function getCorpusDirectory(): string {
  if (process.env.CORPUS_DIRECTORY) return path.resolve(process.env.CORPUS_DIRECTORY);
  const teamDirectory = path.resolve(PROJECT_DIRECTORY, '../shared/corpus');
  return existsSync(teamDirectory) ? teamDirectory : path.join(PROJECT_DIRECTORY, 'corpus');
}
