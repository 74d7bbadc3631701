// Dates and durations as the project list shows them.
import { format, isSameDay, isSameYear, subDays } from 'date-fns';

export function formatModifiedDate(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  if (isSameDay(date, now)) return `Today, ${format(date, 'HH:mm')}`;
  if (isSameDay(date, subDays(now, 1))) return 'Yesterday';
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns minutes and seconds, such as "2:47". */
export function formatMinutes(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
