import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Maceration } from './records/maceration';

interface MacerationDates {
  startDate: Date;
  readyDate: Date;
  /** Calendar days until `readyDate`; 0 once it is reached. */
  daysLeft: number;
}

type MacerationStatus = MacerationDates &
  (
    | { phase: 'scheduled'; daysUntilStart: number }
    | { phase: 'running'; dayNumber: number }
    | { phase: 'ready' }
  );

/** Counts local calendar dates, so neither the time of day nor a clock change affects the result. */
export function getMacerationStatus(
  maceration: Pick<Maceration, 'startDate' | 'targetDays'>,
  now: Date,
): MacerationStatus {
  const startDate = parseISO(maceration.startDate);
  const elapsedDays = differenceInCalendarDays(now, startDate);
  const dates = {
    startDate,
    readyDate: addDays(startDate, maceration.targetDays),
    daysLeft: Math.max(0, maceration.targetDays - elapsedDays),
  };
  if (elapsedDays < 0) return { ...dates, phase: 'scheduled', daysUntilStart: -elapsedDays };
  if (dates.daysLeft === 0) return { ...dates, phase: 'ready' };
  return { ...dates, phase: 'running', dayNumber: elapsedDays + 1 };
}
