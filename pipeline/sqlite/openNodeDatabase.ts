import Database, { type Statement } from 'better-sqlite3';

import type { SqlDatabase, SqlStatement, SqlValue } from '@/services/types';

/** Wraps an open connection. Foreign keys are off, as they are on the phone. */
export function wrapNodeDatabase(database: Database.Database): SqlDatabase {
  database.pragma('foreign_keys = OFF');
  const statementsBySql = new Map<string, Statement<SqlValue[]>>();

  function prepareStatement(sql: string) {
    const statement = statementsBySql.get(sql) ?? database.prepare<SqlValue[]>(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  const runStatements = database.transaction((statements: SqlStatement[]) => {
    for (const { sql, parameters = [] } of statements) prepareStatement(sql).run(...parameters);
  });

  return {
    async getAll<Row>(sql: string, parameters: SqlValue[] = []) {
      return prepareStatement(sql).all(...parameters) as Row[];
    },
    async getFirst<Row>(sql: string, parameters: SqlValue[] = []) {
      return (prepareStatement(sql).get(...parameters) as Row | undefined) ?? null;
    },
    async run(sql, parameters = []) {
      return { changeCount: prepareStatement(sql).run(...parameters).changes };
    },
    async runTransaction(statements) {
      runStatements(statements);
    },
    async close() {
      database.close();
    },
  };
}

/** Opens the SQLite file at `path`, and creates it if it is absent. */
export function openNodeDatabase(path: string): SqlDatabase {
  return wrapNodeDatabase(new Database(path));
}
