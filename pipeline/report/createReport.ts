import path from 'node:path';

import Database from 'better-sqlite3';

import { buildLibrary, type BuildOptions } from '../build/buildLibrary';
import { ContentError } from '../build/contentFiles';
import { DATABASE_FILE_NAME } from '../build/directories';
import { listPresentCopies, readCopyText } from '../catalogue/copies';
import { readCatalogue } from '../catalogue/readCatalogue';
import { measureFidelity } from '../fidelity/measureFidelity';
import type { FidelityInstrument } from '../fidelity/types';
import { countContent } from './countContent';

function readInstrumentTexts(options: BuildOptions): FidelityInstrument[] {
  const { contentDirectory, corpusDirectory } = options;
  return readCatalogue(contentDirectory)
    .map(({ value: entry }) => ({
      instrumentId: entry.id,
      kind: entry.kind,
      copies: listPresentCopies(entry, corpusDirectory).map((copy) => ({
        ...copy,
        text: readCopyText(copy, corpusDirectory),
      })),
    }))
    .filter(({ copies }) => copies.length > 0);
}

/** Builds first where the output is stale, so that counts and findings describe the same inputs. */
export function createReport(options: BuildOptions) {
  const { databaseBytes, archiveBytes } = buildLibrary(options).manifest;
  const fidelity = measureFidelity(readInstrumentTexts(options));
  const databasePath = path.join(options.outputDirectory, DATABASE_FILE_NAME);
  const database = new Database(databasePath, { readonly: true });
  try {
    const { sectionRecall } = fidelity;
    const summary = { ...countContent(database), sectionRecall, databaseBytes, archiveBytes };
    return { summary, fidelity };
  } finally {
    database.close();
  }
}

export function parseMinimumRecall(argument: string): number {
  const minimumRecall = Number(argument);
  if (argument.trim() !== '' && minimumRecall >= 0 && minimumRecall <= 1) return minimumRecall;
  throw new ContentError(`--minimum-recall must be a number from 0 to 1: received "${argument}"`);
}

/** `sectionRecall` is null without the corpus, and the check then does not apply. */
export function checkSectionRecall(sectionRecall: number | null, minimumRecall: number): void {
  if (sectionRecall !== null && sectionRecall < minimumRecall) {
    throw new ContentError(
      `sectionRecall=${sectionRecall} is below minimumRecall=${minimumRecall}`,
    );
  }
}
