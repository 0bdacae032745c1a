import { createSettingsAndSavedTables } from './001-settingsAndSaved';
import { createDraftTables } from './002-drafts';
import { createDiaryTables } from './003-diary';
import { createStudyTables } from './004-study';
import { createPremiumTables } from './005-premium';

/**
 * Each migration is a list of SQL statements, and `PRAGMA user_version` counts those applied.
 * Append only: a released migration never changes.
 *
 * A table whose name starts with `device_` is valid on this phone alone, and is never exported.
 */
export const USER_MIGRATIONS: string[][] = [
  createSettingsAndSavedTables,
  createDraftTables,
  createDiaryTables,
  createStudyTables,
  createPremiumTables,
];
