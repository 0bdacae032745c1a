import { randomUUID } from 'node:crypto';
import os from 'node:os';

import { Client } from 'pg';

/** Linux packages admit the current user on the Unix socket, and macOS packages on localhost. */
function getServerUrl(): string {
  const host = process.platform === 'linux' ? '%2Fvar%2Frun%2Fpostgresql' : 'localhost';
  return process.env.DATABASE_URL ?? `postgresql://${os.userInfo().username}@${host}/postgres`;
}

export async function runServerStatement(sql: string): Promise<void> {
  const client = new Client({ connectionString: getServerUrl(), connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at DATABASE_URL, by default the local one. */
export async function createTestDatabase() {
  const databaseName = `coram_test_${randomUUID().replaceAll('-', '')}`;
  await runServerStatement(`CREATE DATABASE ${databaseName}`);
  const databaseUrl = new URL(getServerUrl());
  databaseUrl.pathname = databaseName;
  return {
    databaseUrl: databaseUrl.href,
    dropDatabase: () => runServerStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
