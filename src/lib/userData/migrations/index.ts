import { createSettingsAndSavedTables } from './001-settingsAndSaved';

/**
 * Each migration is a list of SQL statements, and `PRAGMA user_version` counts those applied.
 * Append only: a released migration never changes.
 *
 * A table whose name starts with `device_` is valid on this phone alone, and is never exported.
 */
export const USER_MIGRATIONS: string[][] = [createSettingsAndSavedTables];
