import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { openDatabase } from '@/data/database/open-database';
import { updateBackupStatus } from '@/data/repositories/backup-status-repository';
import { takeRestorePoint } from '@/data/restore-points/take-restore-point';
import type { DatabaseDriver } from '@/shared/database-driver';

const EXPORT_AGE_DAYS = 45;
const RESTORE_POINTS = [
  { ageHours: 24 * 9, reason: 'automatic' },
  { ageHours: 24 * 3, reason: 'import' },
  { ageHours: 24, reason: 'automatic' },
  { ageHours: 0, reason: 'automatic' },
] as const;

/** Gives the workspace restore points, and an export old enough for the reminder to show. */
export async function addBackupHistory(databaseDriver: DatabaseDriver, now: Date): Promise<void> {
  const database = openDatabase(databaseDriver);
  const exportedAt = subDays(now, EXPORT_AGE_DAYS).getTime();
  updateBackupStatus(database, { exportedAt, reminderStartedAt: exportedAt });
  database.close();
  for (const { ageHours, reason } of RESTORE_POINTS) {
    const getCurrentTime = (): Date => subHours(now, ageHours);
    await takeRestorePoint({ databaseDriver, getCurrentTime }, reason);
  }
}
