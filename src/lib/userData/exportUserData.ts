import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';

import { DEVICE_SETTING_KEYS } from '@/lib/settings/settings';
import type { SharedFile, SqlDatabase } from '@/services/types';

import { createExportHasher, ROWS_PER_BATCH } from './exportChecksum';
import { EXPORT_FORMAT, type TransferDependencies } from './exportFile';
import { USER_MIGRATIONS } from './migrations';
import { listUserTables, type UserTable } from './userTables';

/** Returns a JSON file that matches `exportFileSchema`, with the records as they were at one moment. */
export async function exportUserData(dependencies: TransferDependencies): Promise<SharedFile> {
  const { userDatabase } = dependencies;
  const now = new Date();
  const changeCount = await getChangeCount(userDatabase);
  const chunks = await serializeFile(dependencies, now);
  // A write between two batches could leave half of a transaction in the file.
  if ((await getChangeCount(userDatabase)) !== changeCount) return exportUserData(dependencies);
  return {
    fileName: `Coram data ${format(now, 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    bytes: concatenateChunks(chunks),
  };
}

async function serializeFile(
  { userDatabase, device, reportProgress }: TransferDependencies,
  now: Date,
): Promise<Uint8Array[]> {
  const tables = await listUserTables(userDatabase);
  const totalRowCount = await countRows(userDatabase, tables);
  const hasher = createExportHasher(device);
  const chunks: Uint8Array[] = [];
  const appendText = (text: string) => chunks.push(strToU8(text));
  let writtenRowCount = 0;

  appendText(`{"format":"${EXPORT_FORMAT}","schemaVersion":${USER_MIGRATIONS.length},`);
  appendText(`"exportedAt":"${now.toISOString()}","tables":{`);
  for (const [tableIndex, table] of tables.entries()) {
    appendText(`${tableIndex === 0 ? '' : ','}"${table.name}":[`);
    let rows = await readBatch(userDatabase, table, 0);
    while (rows.length > 0) {
      const json = await hasher.addBatch({ table, rows });
      appendText(json.slice(1, -1));
      writtenRowCount += rows.length;
      reportProgress?.(Math.min(writtenRowCount / totalRowCount, 1));
      rows = await readBatch(userDatabase, table, rows.at(-1)!.rowId);
      if (rows.length > 0) appendText(',');
    }
    appendText(']');
  }
  appendText(`},"checksum":"${await hasher.calculateChecksum()}"}`);
  return chunks;
}

/** Returns the FROM and WHERE clauses that select the exported rows of a table. */
function buildRowSource({ name }: UserTable): string {
  const deviceKeys = DEVICE_SETTING_KEYS.map((key) => `'${key}'`).join(', ');
  return `FROM "${name}" WHERE ${name === 'settings' ? `key NOT IN (${deviceKeys})` : 'true'}`;
}

function readBatch(userDatabase: SqlDatabase, table: UserTable, previousRowId: number) {
  return userDatabase.getAll<{ rowId: number }>(
    `SELECT rowid AS rowId, * ${buildRowSource(table)} AND rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_BATCH}`,
    [previousRowId],
  );
}

async function countRows(userDatabase: SqlDatabase, tables: UserTable[]): Promise<number> {
  const subqueries = tables.map((table) => `(SELECT count(*) ${buildRowSource(table)})`);
  const row = await userDatabase.getFirst<{ rowCount: number }>(
    `SELECT ${subqueries.join(' + ')} AS rowCount`,
  );
  return row!.rowCount;
}

async function getChangeCount(userDatabase: SqlDatabase): Promise<number> {
  const row = await userDatabase.getFirst<{ changeCount: number }>(
    'SELECT total_changes() AS changeCount',
  );
  return row!.changeCount;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
