import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';

/** Every parameter is in epoch milliseconds. */
export interface DateFormatter {
  formatTime(timeMs: number): string;
  formatDate(timeMs: number): string;
  formatDateWithWeekday(timeMs: number): string;
  formatRelativeTime(timeMs: number, nowMs: number): string;
}

const ENGLISH_FORMAT = { locale: enUS, datePattern: 'MMMM d, y' };
const GERMAN_FORMAT = { locale: de, datePattern: 'd. MMMM y' };

export function createDateFormatter(
  language: string,
  uses24HourClock: boolean,
): DateFormatter {
  const { locale, datePattern } =
    language === 'de' ? GERMAN_FORMAT : ENGLISH_FORMAT;
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm a';
  return {
    formatTime: timeMs => format(timeMs, timePattern, { locale }),
    formatDate: timeMs => format(timeMs, datePattern, { locale }),
    formatDateWithWeekday: timeMs =>
      format(timeMs, `EEEE, ${datePattern}`, { locale }),
    formatRelativeTime: (timeMs, nowMs) =>
      formatDistanceStrict(timeMs, nowMs, {
        locale,
        addSuffix: true,
        roundingMethod: 'floor',
      }),
  };
}
