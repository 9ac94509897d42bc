import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Examples, in local time: "Today, 14:05", "Yesterday", "6 Jan" and "18 Dec 2026". */
export function formatEditedDate(editedAtMs: number, todayMs: number): string {
  const elapsedDays = differenceInCalendarDays(todayMs, editedAtMs);
  if (elapsedDays === 0) return `Today, ${format(editedAtMs, 'HH:mm')}`;
  if (elapsedDays === 1) return 'Yesterday';
  return format(editedAtMs, isSameYear(editedAtMs, todayMs) ? 'd MMM' : 'd MMM yyyy');
}
