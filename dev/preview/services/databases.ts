import type { DatabaseService, SqlValue } from '@/services/types';

import { callBridge } from './callBridge';

export const databases: DatabaseService = {
  async open(fileName) {
    const connectionId = await callBridge('openDatabase', fileName);
    return {
      getAll: <Row>(sql: string, parameters: SqlValue[] = []) =>
        callBridge('getAll', connectionId, sql, parameters) as Promise<Row[]>,
      getFirst: <Row>(sql: string, parameters: SqlValue[] = []) =>
        callBridge('getFirst', connectionId, sql, parameters) as Promise<Row | null>,
      run: (sql, parameters = []) => callBridge('run', connectionId, sql, parameters),
      runTransaction: (statements) => callBridge('runTransaction', connectionId, statements),
      close: () => callBridge('closeDatabase', connectionId),
    };
  },
};
