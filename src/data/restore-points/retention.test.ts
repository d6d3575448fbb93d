import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import type { RestorePoint } from './restore-point';
import { findExpiredRestorePoints } from './retention';

const NOW = new Date(2027, 2, 31, 18);

function buildPoint(time: Date, reason = 'automatic') {
  return { reason, createdAt: time.getTime() } as RestorePoint;
}

function buildRecentPoints(count: number) {
  return Array.from({ length: count }, (_, index) => buildPoint(addHours(NOW, -index)));
}

test('settles on the latest 3, then 7 daily and 4 weekly restore points', () => {
  let points: RestorePoint[] = [];
  for (let dayCount = 90; dayCount >= 0; dayCount -= 1) {
    for (const hourOffset of [-6, -4, -2, 0]) {
      const time = addHours(subDays(NOW, dayCount), hourOffset);
      points.unshift(buildPoint(time));
      const expired = findExpiredRestorePoints(points, time);
      points = points.filter((point) => !expired.includes(point));
    }
  }

  expect(points.map(({ createdAt }) => lightFormat(createdAt, 'MM-dd HH'))).toEqual([
    ...['03-31 18', '03-31 16', '03-31 14'],
    ...['03-31 12', '03-30 18', '03-29 18', '03-28 18', '03-27 18', '03-26 18', '03-25 18'],
    ...['03-24 18', '03-21 18', '03-14 18', '03-07 18'],
  ]);
});

test('expires nothing during a pause in the work', () => {
  const points = [400, 401, 402, 403, 404].map((dayCount) => buildPoint(subDays(NOW, dayCount)));

  expect(findExpiredRestorePoints(points, NOW)).toEqual([]);
});

describe('a restore point before a replacement, with a newer one on its day', () => {
  function isExpired(ageDays: number) {
    const time = subDays(NOW, ageDays);
    const point = buildPoint(time, 'import');
    const points = [...buildRecentPoints(3), buildPoint(addHours(time, 1)), point];
    return findExpiredRestorePoints(points, NOW).includes(point);
  }

  test('is kept for 30 days', () => expect(isExpired(29)).toBe(false));
  test('expires after 30 days', () => expect(isExpired(30)).toBe(true));
});
