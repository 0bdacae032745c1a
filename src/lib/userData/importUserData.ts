import { UserFacingError } from '@/lib/errors/UserFacingError';
import type { SqlStatement } from '@/services/types';

import {
  calculateFnvChecksum,
  createExportHasher,
  ROWS_PER_BATCH,
  SHA256_PREFIX,
  type TableRows,
} from './exportChecksum';
import {
  EXPORT_FORMAT,
  type ExportFile,
  exportFileSchema,
  type TransferDependencies,
} from './exportFile';
import { USER_MIGRATIONS } from './migrations';
import { listUserTables, type UserTable } from './userTables';

const DAMAGED_FILE_MESSAGE = 'That export is damaged or has been edited, so nothing was imported.';

/**
 * Adds an export's records to user.db, all or none, and returns how many the file holds. Where both
 * have a record, the later `updated_at` wins; without that column the phone's record is kept.
 * Progress covers the check of the file, and is 1 while the records are written.
 */
export async function importUserData(
  { userDatabase, device, reportProgress = () => {} }: TransferDependencies,
  text: string,
): Promise<number> {
  const file = parseExportFile(text);
  const tables = matchTables(file, await listUserTables(userDatabase));
  const batches = tables.flatMap(splitIntoBatches);
  const hasSha256 = file.checksum.startsWith(SHA256_PREFIX);

  const hasher = createExportHasher(device);
  const statements: SqlStatement[] = [];
  for (const batch of batches) {
    const json = await hasher.addBatch(batch);
    statements.push({ sql: buildMergeSql(batch.table), parameters: [json] });
    if (hasSha256) reportProgress(statements.length / batches.length);
  }
  const actualChecksum = hasSha256
    ? await hasher.calculateChecksum()
    : await calculateFnvChecksum(tables, reportProgress);
  if (actualChecksum !== file.checksum) {
    throw new UserFacingError(
      `Export checksum mismatch: expectedChecksum=${file.checksum}, actualChecksum=${actualChecksum}`,
      DAMAGED_FILE_MESSAGE,
    );
  }

  try {
    await userDatabase.runTransaction(statements);
  } catch (error) {
    if (!/constraint failed|cannot store/i.test(String(error))) throw error;
    throw new UserFacingError('Export has a row that violates the schema', DAMAGED_FILE_MESSAGE, {
      cause: error,
    });
  }
  return tables.reduce((recordCount, { rows }) => recordCount + rows.length, 0);
}

function parseExportFile(text: string): ExportFile {
  let file: ExportFile;
  try {
    file = exportFileSchema.parse(JSON.parse(text.trim()));
  } catch (error) {
    const userMessage = text.includes(EXPORT_FORMAT)
      ? DAMAGED_FILE_MESSAGE
      : 'That file is not a Coram export, so nothing was imported.';
    throw new UserFacingError('File does not match exportFileSchema', userMessage, {
      cause: error,
    });
  }
  if (file.schemaVersion > USER_MIGRATIONS.length) {
    throw new UserFacingError(
      `Export is newer than the app: schemaVersion=${file.schemaVersion}, migrationCount=${USER_MIGRATIONS.length}`,
      'That export comes from a newer version of Coram. Update the app to import it.',
    );
  }
  return file;
}

/** Returns the file's tables in the order of `userTables`. */
function matchTables(file: ExportFile, userTables: UserTable[]): TableRows[] {
  for (const name of Object.keys(file.tables)) {
    if (!userTables.some((table) => table.name === name))
      throw new UserFacingError(`Export has an unknown table: name=${name}`, DAMAGED_FILE_MESSAGE);
  }
  return userTables.flatMap((table) => {
    const rows = file.tables[table.name];
    return rows ? [{ table, rows }] : [];
  });
}

function splitIntoBatches({ table, rows }: TableRows): TableRows[] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_BATCH) }, (_, index) => ({
    table,
    rows: rows.slice(index * ROWS_PER_BATCH, (index + 1) * ROWS_PER_BATCH),
  }));
}

/** Identifiers come from user.db's own schema. A batch of rows is bound as one JSON array. */
function buildMergeSql({ name, columns }: UserTable): string {
  const quotedColumns = columns.map((column) => `"${column}"`);
  const values = columns.map((column) => `entry.value ->> '${column}'`);
  const assignments = quotedColumns.map((column) => `${column} = excluded.${column}`);
  const conflictAction = columns.includes('updated_at')
    ? `UPDATE SET ${assignments.join(', ')} WHERE excluded.updated_at > "${name}".updated_at`
    : 'NOTHING';
  // SQLite needs a WHERE clause to tell the upsert's ON from a join's.
  return `INSERT INTO "${name}" (${quotedColumns.join(', ')})
    SELECT ${values.join(', ')} FROM json_each(?) AS entry WHERE true
    ON CONFLICT DO ${conflictAction}`;
}
