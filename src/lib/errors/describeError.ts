import { UserFacingError } from './UserFacingError';

const DISK_FULL_PATTERN = /ENOSPC|SQLITE_FULL|disk is full|no space left|enough space/i;
const DAMAGED_DATABASE_PATTERN =
  /SQLITE_CORRUPT|SQLITE_NOTADB|malformed|not a database|unsupported file format|fts5: corrupt/i;

export function isDamagedDatabaseError(error: unknown): boolean {
  return DAMAGED_DATABASE_PATTERN.test(String(error));
}

/** Turns any error into the sentence that the user sees. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage;
  if (DISK_FULL_PATTERN.test(String(error)))
    return 'Your phone’s storage is full. Free some space and try again.';
  if (isDamagedDatabaseError(error))
    return 'A file that Coram keeps on this phone is damaged. Close Coram and open it again.';
  return 'Something went wrong on this phone. Please try again.';
}
