import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';

import type { SharedFile, SqlDatabase } from '@/services/types';

import {
  calculateTablesChecksum,
  EXPORT_FORMAT,
  type ExportedTables,
  type ExportFile,
} from './exportFile';
import { USER_MIGRATIONS } from './migrations';
import { listUserTables } from './userTables';

export async function exportUserData(
  userDatabase: SqlDatabase,
  now = new Date(),
): Promise<SharedFile> {
  const tables: ExportedTables = {};
  for (const { name } of await listUserTables(userDatabase)) {
    tables[name] = await userDatabase.getAll(`SELECT * FROM "${name}"`);
  }
  const file: ExportFile = {
    format: EXPORT_FORMAT,
    schemaVersion: USER_MIGRATIONS.length,
    exportedAt: now.toISOString(),
    checksum: calculateTablesChecksum(tables),
    tables,
  };
  return {
    fileName: `Coram data ${format(now, 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    bytes: strToU8(JSON.stringify(file)),
  };
}
