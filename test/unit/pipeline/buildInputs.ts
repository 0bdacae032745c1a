import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { InstrumentDetails } from '@contracts/library';
import Database from 'better-sqlite3';

import type { BuildOptions } from '../../../pipeline/build/buildLibrary';
import { writeFixtureInputs } from '../../fixtures/library/buildFixtureLibrary';
import { createTemporaryDirectory } from '../../support/temporaryDirectories';

/** Returns build options over a private, editable copy of the fixture. */
export function createBuildOptions(): BuildOptions {
  const directory = createTemporaryDirectory();
  return { ...writeFixtureInputs(directory), outputDirectory: path.join(directory, 'output') };
}

export function getEntryPath(options: BuildOptions, instrumentId: string): string {
  return path.join(options.contentDirectory, 'catalogue', `${instrumentId}.json`);
}

export function readEntry(options: BuildOptions, instrumentId: string) {
  return JSON.parse(readFileSync(getEntryPath(options, instrumentId), 'utf8'));
}

export function updateEntry(options: BuildOptions, instrumentId: string, changes: object): void {
  const entry = { ...readEntry(options, instrumentId), ...changes };
  writeFileSync(getEntryPath(options, instrumentId), JSON.stringify(entry));
}

export function readOutputFile(options: BuildOptions, fileName: string): Buffer {
  return readFileSync(path.join(options.outputDirectory, fileName));
}

export function readInstrument(options: BuildOptions, documentId: string) {
  const database = new Database(readOutputFile(options, 'library.db'));
  const { details, ...document } = database
    .prepare(
      `SELECT type, subtitle, status, section_count AS sectionCount, details
       FROM documents JOIN instruments ON document_id = id WHERE id = ?`,
    )
    .get(documentId) as { details: string };
  database.close();
  return { ...document, ...(JSON.parse(details) as InstrumentDetails) };
}
