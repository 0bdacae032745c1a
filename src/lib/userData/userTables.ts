import type { SqlDatabase } from '@/services/types';

export type UserTable = { name: string; columns: string[] };

/** Lists the tables that hold the user's own records, in name order: all except the `device_` tables. */
export async function listUserTables(userDatabase: SqlDatabase): Promise<UserTable[]> {
  const rows = await userDatabase.getAll<{ name: string; columns: string }>(
    `SELECT tables.name, json_group_array(columns.name ORDER BY columns.cid) AS columns
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*' AND tables.name NOT GLOB 'device_*'
     GROUP BY tables.name ORDER BY tables.name`,
  );
  return rows.map(({ name, columns }) => ({ name, columns: JSON.parse(columns) as string[] }));
}
