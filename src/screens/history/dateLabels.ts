import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Indexed by the number of days before today. */
const RELATIVE_DAY_NAMES: (string | undefined)[] = ['Today', 'Yesterday'];

function getRelativeDayName(timestamp: string, today: number): string | undefined {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(today, timestamp)];
}

function formatShortDate(timestamp: string, today: number): string {
  return format(timestamp, isSameYear(timestamp, today) ? 'MMM d' : 'MMM d, yyyy');
}

function formatTime(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

/** "Today", "Monday, January 4" or "December 4, 2025". */
export function formatDayTitle(timestamp: string, today: number): string {
  return (
    getRelativeDayName(timestamp, today) ??
    format(timestamp, isSameYear(timestamp, today) ? 'EEEE, MMMM d' : 'MMMM d, yyyy')
  );
}

/** "Jan 7, 12:40". */
export function formatDateTime(timestamp: string, today: number): string {
  return `${formatShortDate(timestamp, today)}, ${formatTime(timestamp)}`;
}

/** "Today, 12:40" or "Jan 4". */
export function formatRelativeDate(timestamp: string, today: number): string {
  const dayName = getRelativeDayName(timestamp, today);
  return dayName ? `${dayName}, ${formatTime(timestamp)}` : formatShortDate(timestamp, today);
}
