import type { Locale } from './locale';

export interface DateFormatter {
  /** "7 Jan" */
  formatDayAndMonth(date: Date): string;
  /** "7 Jan 2027" */
  formatDate(date: Date): string;
  /** "14:05" */
  formatTime(date: Date): string;
}

export function createDateFormatter({ languageTag }: Locale): DateFormatter {
  return {
    formatDayAndMonth: (date) =>
      date.toLocaleDateString(languageTag, { day: 'numeric', month: 'short' }),
    formatDate: (date) =>
      date.toLocaleDateString(languageTag, { day: 'numeric', month: 'short', year: 'numeric' }),
    formatTime: (date) =>
      date.toLocaleTimeString(languageTag, { hour: 'numeric', minute: '2-digit' }),
  };
}
