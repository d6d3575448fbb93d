/** The database's `user_version` is above the last migration of this build. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** A check found damage that SQLite did not raise as an error. */
export class DamagedDatabaseError extends Error {
  override name = 'DamagedDatabaseError';
}

/** The restore point that precedes a replacement or migration failed; `cause` says why. */
export class RestorePointError extends Error {
  override name = 'RestorePointError';
}

// expo-sqlite and expo-file-system report causes only as text: SQLite's, errno's and Cocoa's.
const DISK_FULL_PATTERN = /disk is full|ENOSPC|No space left|enough space|out of space/i;
const DAMAGE_PATTERN = /malformed|not a database/i;

function matchesMessage(error: unknown, pattern: RegExp): boolean {
  if (!(error instanceof Error)) return false;
  return pattern.test(error.message) || matchesMessage(error.cause, pattern);
}

export function isDiskFullError(error: unknown): boolean {
  return matchesMessage(error, DISK_FULL_PATTERN);
}

export function isDamageError(error: unknown): boolean {
  const cause = error instanceof RestorePointError ? error.cause : error;
  return cause instanceof DamagedDatabaseError || matchesMessage(cause, DAMAGE_PATTERN);
}
