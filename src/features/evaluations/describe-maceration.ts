import type { DateFormatter } from '@/shared/format/date-formatter';
import type { NumberFormatter } from '@/shared/format/number-formatter';
import { getMacerationStatus } from '@/shared/formulation/maceration-status';
import type { Maceration } from '@/shared/formulation/records/maceration';

interface MacerationText {
  title: string;
  detail: string;
}

export function describeMaceration(
  maceration: Maceration | undefined,
  today: Date,
  formatter: NumberFormatter & DateFormatter,
): MacerationText {
  if (!maceration) return { title: 'Not started', detail: 'Count the days until it is ready' };

  const status = getMacerationStatus(maceration, today);
  const formatDay = (date: Date): string =>
    date.getFullYear() === today.getFullYear()
      ? formatter.formatDayAndMonth(date)
      : formatter.formatDate(date);
  const startDay = formatDay(status.startDate);
  const readyDay = formatDay(status.readyDate);
  switch (status.phase) {
    case 'scheduled':
      return {
        title: `Starts in ${formatter.formatCount(status.daysUntilStart, 'day')}`,
        detail: joinPhrases(`Starts ${startDay}`, `ready ${readyDay}`),
      };
    case 'running':
      return {
        title: `Day ${status.dayNumber} of ${maceration.targetDays}`,
        detail: joinPhrases(`Started ${startDay}`, `ready ${readyDay}`),
      };
    case 'ready':
      return {
        title: 'Ready',
        detail: joinPhrases(
          `Since ${readyDay}`,
          `after ${formatter.formatCount(maceration.targetDays, 'day')}`,
        ),
      };
  }
}

/** Uses no-break spaces inside each phrase, so that a line never wraps within a date. */
function joinPhrases(...phrases: string[]): string {
  return phrases.map((phrase) => phrase.replaceAll(' ', '\u00A0')).join(' · ');
}
