import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import type { SqlDatabase, SqlStatement, SqlValue } from '@/services/types';

import { openNodeDatabase } from '../../../pipeline/sqlite/openNodeDatabase';
import { createNodeContentFiles } from '../../node/createNodeContentFiles';
import { resolveDataFile } from '../../node/resolveDataFile';
import { printPdf } from './printPdf';

export type Profile = ReturnType<typeof createProfile>;
export type BridgeMethods = Profile['methods'];

/** The storage of one browser profile, which stands for one phone. */
export function createProfile(dataDirectory: string, libraryDirectory: string) {
  fs.mkdirSync(dataDirectory, { recursive: true });
  const connections = new Map<string, SqlDatabase>();

  async function openConnection(fileName: string) {
    return openNodeDatabase(resolveDataFile(dataDirectory, fileName));
  }

  function getConnection(connectionId: string): SqlDatabase {
    const connection = connections.get(connectionId);
    if (!connection) throw new Error(`Connection is closed: connectionId=${connectionId}`);
    return connection;
  }

  const contentFiles = createNodeContentFiles(dataDirectory, () => libraryDirectory);
  const methods = {
    ...contentFiles,
    printPdf,
    async openDatabase(fileName: string) {
      const connectionId = randomUUID();
      connections.set(connectionId, await openConnection(fileName));
      return connectionId;
    },
    getAll: (connectionId: string, sql: string, parameters: SqlValue[]) =>
      getConnection(connectionId).getAll(sql, parameters),
    getFirst: (connectionId: string, sql: string, parameters: SqlValue[]) =>
      getConnection(connectionId).getFirst(sql, parameters),
    run: (connectionId: string, sql: string, parameters: SqlValue[]) =>
      getConnection(connectionId).run(sql, parameters),
    runTransaction: (connectionId: string, statements: SqlStatement[]) =>
      getConnection(connectionId).runTransaction(statements),
    async closeDatabase(connectionId: string) {
      await getConnection(connectionId).close();
      connections.delete(connectionId);
    },
  };

  return {
    methods,
    contentFiles,
    databases: { open: openConnection },
    async deleteData() {
      await Promise.all([...connections.keys()].map(methods.closeDatabase));
      fs.rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}
