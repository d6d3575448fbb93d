import { differenceInDays } from 'date-fns/differenceInDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { RestorePoint } from './restore-point';

const LATEST_COUNT = 3;
const DAILY_COUNT = 7;
const WEEKLY_COUNT = 4;
const REPLACEMENT_RETENTION_DAYS = 30;

/**
 * Returns the restore points to delete; `points` is newest first. Only days and weeks that have a
 * restore point count, so a long pause in the work expires nothing.
 */
export function findExpiredRestorePoints(points: RestorePoint[], now: Date): RestorePoint[] {
  const candidates = points.filter(
    ({ reason, createdAt }) =>
      reason === 'automatic' || differenceInDays(now, createdAt) >= REPLACEMENT_RETENTION_DAYS,
  );
  const daily = groupByPeriod(candidates.slice(LATEST_COUNT), startOfDay);
  const weekly = groupByPeriod(daily.slice(DAILY_COUNT).flat(), startOfISOWeek);
  const keptPeriods = [...daily.slice(0, DAILY_COUNT), ...weekly.slice(0, WEEKLY_COUNT)];
  const keptPoints = keptPeriods.map(([newest]) => newest);
  return candidates.slice(LATEST_COUNT).filter((point) => !keptPoints.includes(point));
}

function groupByPeriod(
  points: RestorePoint[],
  getPeriodStart: (time: number) => Date,
): RestorePoint[][] {
  const pointsByPeriod = new Map<number, RestorePoint[]>();
  for (const point of points) {
    const period = getPeriodStart(point.createdAt).getTime();
    pointsByPeriod.set(period, [...(pointsByPeriod.get(period) ?? []), point]);
  }
  return [...pointsByPeriod.values()];
}
