import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { CatalogueEntry, Copy } from '@contracts/catalogue';

import { ContentError } from '../build/contentFiles';

export function calculateSha256(contents: Uint8Array): string {
  return createHash('sha256').update(contents).digest('hex');
}

/** In order of preference. The first is the copy in use. */
export function listPresentCopies(entry: CatalogueEntry, corpusDirectory: string): Copy[] {
  return entry.copies.filter((copy) => existsSync(path.join(corpusDirectory, copy.path)));
}

export function readCopyText(copy: Pick<Copy, 'path' | 'sha256'>, corpusDirectory: string): string {
  const filePath = path.join(corpusDirectory, copy.path);
  const contents = readFileSync(filePath);
  const actualSha256 = calculateSha256(contents);
  if (actualSha256 !== copy.sha256) {
    throw new ContentError(
      `${filePath}: checksum mismatch: expectedSha256=${copy.sha256}, actualSha256=${actualSha256}`,
    );
  }
  return contents.toString('utf8');
}

/** Returns what the corpus lacks and how to fetch it, or null when every held text is present. */
export function describeMissingTexts(entries: CatalogueEntry[], corpusDirectory: string) {
  const heldEntries = entries.filter((entry) => entry.copies.length > 0);
  const missingEntries = heldEntries.filter(
    (entry) => listPresentCopies(entry, corpusDirectory).length === 0,
  );
  if (missingEntries.length === 0) return null;
  const downloadableCount = missingEntries.filter((entry) =>
    entry.copies.some((copy) => copy.downloadUrls.length > 0),
  ).length;
  return [
    `${missingEntries.length} of ${heldEntries.length} instruments have no text in ${corpusDirectory}.`,
    'The app lists them with a link to their source.',
    downloadableCount > 0
      ? `To download ${downloadableCount} of them, run: npm run content:download`
      : 'None of them can be downloaded. Set CORPUS_DIRECTORY to a full corpus to include them.',
  ].join('\n');
}
