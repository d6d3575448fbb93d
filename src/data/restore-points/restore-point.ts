import type { DatabaseDriver } from '@/shared/database-driver';

/** `automatic`, or the operation that the restore point preceded. */
export type RestorePointReason = 'automatic' | 'import' | 'restore' | 'migration';

/** Every field is part of the file's name, so listing opens no database. */
export interface RestorePoint {
  fileName: string;
  /** Orders the restore points, also when the clock has been set back. */
  sequenceNumber: number;
  reason: RestorePointReason;
  /** Milliseconds since the epoch. */
  createdAt: number;
  /** `BackupStatus.changedAt` of the copied data, or 0. */
  changedAt: number;
  formulaCount: number;
  materialCount: number;
}

const FILE_NAME_PATTERN =
  /^restore-point_(\d+)_(automatic|import|restore|migration)_(\d+)_(\d+)_(\d+)_(\d+)\.db$/;

export function formatRestorePointFileName(point: Omit<RestorePoint, 'fileName'>): string {
  const { sequenceNumber, reason, createdAt, changedAt, formulaCount, materialCount } = point;
  const fields = [sequenceNumber, reason, createdAt, changedAt, formulaCount, materialCount];
  return `restore-point_${fields.join('_')}.db`;
}

function parseFileName(fileName: string): RestorePoint | undefined {
  const fields = FILE_NAME_PATTERN.exec(fileName);
  if (!fields) return undefined;
  return {
    fileName,
    sequenceNumber: Number(fields[1]),
    reason: fields[2] as RestorePointReason,
    createdAt: Number(fields[3]),
    changedAt: Number(fields[4]),
    formulaCount: Number(fields[5]),
    materialCount: Number(fields[6]),
  };
}

/** Newest first. */
export function listRestorePoints(driver: DatabaseDriver): RestorePoint[] {
  return driver
    .listFiles()
    .flatMap((fileName) => parseFileName(fileName) ?? [])
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}
