import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { DateFormatter } from './date-formatter';

/** "today, 14:05", "yesterday, 9:30" or "7 Jan 2027, 14:05". */
export function formatRelativeTime(time: Date, today: Date, formatter: DateFormatter): string {
  const day = ['today', 'yesterday'][differenceInCalendarDays(today, time)];
  return `${day ?? formatter.formatDate(time)}, ${formatter.formatTime(time)}`;
}
