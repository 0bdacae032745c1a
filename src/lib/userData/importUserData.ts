import { UserFacingError } from '@/lib/errors/UserFacingError';
import type { SqlDatabase, SqlStatement } from '@/services/types';

import {
  calculateTablesChecksum,
  EXPORT_FORMAT,
  type ExportFile,
  exportFileSchema,
} from './exportFile';
import { USER_MIGRATIONS } from './migrations';
import { listUserTables, type UserTable } from './userTables';

const DAMAGED_FILE_MESSAGE = 'That export is damaged, so nothing was imported.';

/**
 * Adds an export's records to user.db, all or none, and returns how many the file holds. Where both
 * have a record, the later `updated_at` wins; without that column the phone's record is kept.
 */
export async function importUserData(userDatabase: SqlDatabase, text: string): Promise<number> {
  const { tables } = parseExportFile(text);
  const userTables = await listUserTables(userDatabase);

  const statements = Object.entries(tables).map(([name, rows]): SqlStatement => {
    const table = userTables.find((userTable) => userTable.name === name);
    if (table === undefined)
      throw new UserFacingError(`Export has an unknown table: name=${name}`, DAMAGED_FILE_MESSAGE);
    return { sql: buildMergeSql(table), parameters: [JSON.stringify(rows)] };
  });

  try {
    await userDatabase.runTransaction(statements);
  } catch (error) {
    if (!/constraint failed|cannot store/i.test(String(error))) throw error;
    throw new UserFacingError('Export has a row that violates the schema', DAMAGED_FILE_MESSAGE, {
      cause: error,
    });
  }
  return Object.values(tables).reduce((recordCount, rows) => recordCount + rows.length, 0);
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
  const actualChecksum = calculateTablesChecksum(file.tables);
  if (actualChecksum !== file.checksum) {
    throw new UserFacingError(
      `Export checksum mismatch: expectedChecksum=${file.checksum}, actualChecksum=${actualChecksum}`,
      DAMAGED_FILE_MESSAGE,
    );
  }
  return file;
}

/** Identifiers come from user.db's own schema. The file's rows are bound as one JSON array. */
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
