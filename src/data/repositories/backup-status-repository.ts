import type { Database } from '@/shared/database-driver';

/** Times are milliseconds since the epoch, and `null` until the event first happens. */
export interface BackupStatus {
  changedAt: number | null;
  exportedAt: number | null;
  /** The first change since the last export, or the last dismissal of the reminder. */
  reminderStartedAt: number | null;
}

export function selectBackupStatus(database: Database): BackupStatus {
  const status = database.getFirst<BackupStatus>(
    `SELECT changed_at AS changedAt, exported_at AS exportedAt,
       reminder_started_at AS reminderStartedAt FROM backup_status`,
  );
  return status ?? { changedAt: null, exportedAt: null, reminderStartedAt: null };
}

export function updateBackupStatus(database: Database, fields: Partial<BackupStatus>): void {
  const status = { ...selectBackupStatus(database), ...fields };
  database.run('REPLACE INTO backup_status VALUES (1, ?, ?, ?)', [
    status.changedAt,
    status.exportedAt,
    status.reminderStartedAt,
  ]);
}

/** Makes the next restore point due, and starts the backup reminder's period if none is running. */
export function recordChange(database: Database, time: Date): void {
  database.run(
    'UPDATE backup_status SET changed_at = ?1, reminder_started_at = coalesce(reminder_started_at, ?1)',
    [time.getTime()],
  );
}
