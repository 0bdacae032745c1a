import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/library');

export const DATABASE_FILE_NAME = 'library.db';

/** `CORPUS_DIRECTORY`, else ../shared/corpus where it exists, else corpus/. */
export function getCorpusDirectory(): string {
  if (process.env.CORPUS_DIRECTORY) return path.resolve(process.env.CORPUS_DIRECTORY);
  const sharedDirectory = path.resolve(PROJECT_DIRECTORY, '../shared/corpus');
  return existsSync(sharedDirectory) ? sharedDirectory : path.join(PROJECT_DIRECTORY, 'corpus');
}
