import type { SqlDatabase } from '@/services/types';

import { listUserTables } from './userTables';

/** Deletes every record and setting of the user's, except the acceptance of the disclaimer. */
export async function deleteUserData(userDatabase: SqlDatabase): Promise<void> {
  const tables = await listUserTables(userDatabase);
  await userDatabase.runTransaction(
    tables.map(({ name }) => ({
      sql:
        name === 'settings'
          ? "DELETE FROM settings WHERE key <> 'disclaimerAccepted'"
          : `DELETE FROM "${name}"`,
    })),
  );
}
