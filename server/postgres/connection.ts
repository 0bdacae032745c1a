import { type ClientConfig, DatabaseError } from 'pg';

const DATABASE_TIMEOUT_MS = 5_000;

/** SQLSTATE classes: connection exception, rollback, insufficient resources, operator intervention. */
const OUTAGE_CLASS_PATTERN = /^(08|40|53|57)/;

export function getClientConfig(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    application_name: 'coram',
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  };
}

/** A network failure or a timeout is not a DatabaseError. */
export function isOutage(error: unknown): boolean {
  return !(error instanceof DatabaseError) || OUTAGE_CLASS_PATTERN.test(error.code ?? '');
}
