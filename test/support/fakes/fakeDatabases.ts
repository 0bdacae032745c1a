import type { SqlDatabase } from '@/services/types';

import { resolveDataFile } from '../../../dev/node/resolveDataFile';
import { openNodeDatabase } from '../../../pipeline/sqlite/openNodeDatabase';
import type { FakeDisk } from './fakeDisk';
import { spyOnMethods } from './spyOnMethods';

export function createFakeDatabases(disk: FakeDisk) {
  const openConnections = new Map<jest.Mocked<SqlDatabase>, string>();

  function assertDiskHasSpace() {
    if (disk.availableBytes === 0) throw new Error('database or disk is full');
  }

  return spyOnMethods({
    async open(fileName: string): Promise<SqlDatabase> {
      const database = openNodeDatabase(resolveDataFile(disk.dataDirectory, fileName));
      const connection: jest.Mocked<SqlDatabase> = spyOnMethods<SqlDatabase>({
        ...database,
        async run(sql, parameters) {
          if (!sql.startsWith('PRAGMA')) assertDiskHasSpace();
          return database.run(sql, parameters);
        },
        async runTransaction(statements) {
          assertDiskHasSpace();
          return database.runTransaction(statements);
        },
        async close() {
          openConnections.delete(connection);
          return database.close();
        },
      });
      openConnections.set(connection, fileName);
      return connection;
    },
    /** Returns the newest open connection whose file name starts with `fileNamePrefix`. */
    getConnection(fileNamePrefix: string) {
      const entry = [...openConnections].findLast(([, name]) => name.startsWith(fileNamePrefix));
      if (!entry) throw new Error(`No open connection: fileNamePrefix=${fileNamePrefix}`);
      return entry[0];
    },
  });
}
