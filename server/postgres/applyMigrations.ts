import path from 'node:path';

import { Client } from 'pg';
import Postgrator from 'postgrator';

import { getClientConfig } from './connection';

const MIGRATION_LOCK_KEY = 1;

/** Applies all pending migrations or none. An advisory lock serialises concurrent instances. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = new Client({ ...getClientConfig(databaseUrl), query_timeout: undefined });
  await client.connect();
  try {
    await client.query('BEGIN');
    await client.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_KEY]);
    await new Postgrator({
      driver: 'pg',
      database: client.database,
      migrationPattern: path.join(__dirname, 'migrations/*.sql'),
      newline: 'LF',
      execQuery: (sql) => client.query(sql),
    }).migrate();
    await client.query('COMMIT');
  } finally {
    await client.end();
  }
}
