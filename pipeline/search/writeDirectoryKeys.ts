import type { Database } from 'better-sqlite3';

import { buildCaseKeys, CASE_COLUMNS, type CaseRow, parseCaseRow } from '@/lib/cases/caseDirectory';
import {
  buildDirectoryEntry,
  INSTRUMENT_ROWS_SQL,
  type InstrumentRow,
} from '@/lib/references/instrumentDirectory';

/** Parses the names of every instrument and case, so that the phone does not have to. */
export function writeDirectoryKeys(database: Database): void {
  database.exec(`CREATE TABLE search_directory_keys (
    document_id TEXT PRIMARY KEY,
    -- As JSON: a DirectoryEntry without its document, or CaseKeys.
    keys TEXT NOT NULL
  ) WITHOUT ROWID`);
  const insertKeys = database.prepare('INSERT INTO search_directory_keys VALUES (?, ?)');

  for (const row of database.prepare<[], InstrumentRow>(INSTRUMENT_ROWS_SQL).all()) {
    const { document, ...keys } = buildDirectoryEntry(row);
    insertKeys.run(document.id, JSON.stringify(keys));
  }
  const selectCases = database.prepare<[], CaseRow>(
    `SELECT ${CASE_COLUMNS} FROM cases JOIN documents ON documents.id = cases.document_id`,
  );
  for (const listedCase of selectCases.all().map(parseCaseRow)) {
    insertKeys.run(listedCase.id, JSON.stringify(buildCaseKeys(listedCase.title, listedCase)));
  }
}
