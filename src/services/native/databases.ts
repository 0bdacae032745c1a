import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { createCallQueue } from '../createCallQueue';
import type { DatabaseService, SqlStatement } from '../types';
import { getDataDirectory } from './dataDirectory';

const OPEN_OPTIONS = {
  // With the default, closing a connection that has used FTS5 crashes (expo/expo#38168).
  finalizeUnusedStatementsBeforeClosing: false,
  // A cached connection would keep reading a file that has been deleted and written again.
  useNewConnection: true,
};

/**
 * SQLite rolls back by itself on a full disk. `withTransactionAsync` would then fail on its own
 * ROLLBACK and hide that cause.
 */
async function runStatements(database: SQLiteDatabase, statements: SqlStatement[]) {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    for (const { sql, parameters = [] } of statements) await database.runAsync(sql, parameters);
    await database.execAsync('COMMIT');
  } catch (error) {
    if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
    throw error;
  }
}

export const databases: DatabaseService = {
  async open(fileName) {
    const database = await openDatabaseAsync(fileName, OPEN_OPTIONS, getDataDirectory().uri);
    // expo-sqlite lets other calls run inside an open transaction, and the queue prevents that.
    const enqueueCall = createCallQueue();
    return {
      getAll: (sql, parameters = []) => enqueueCall(() => database.getAllAsync(sql, parameters)),
      getFirst: (sql, parameters = []) =>
        enqueueCall(() => database.getFirstAsync(sql, parameters)),
      async run(sql, parameters = []) {
        const { changes } = await enqueueCall(() => database.runAsync(sql, parameters));
        return { changeCount: changes };
      },
      runTransaction: (statements) => enqueueCall(() => runStatements(database, statements)),
      close: () => enqueueCall(() => database.closeAsync()),
    };
  },
};
