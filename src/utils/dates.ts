// The API writes every instant in UK time, so these functions read the date and
// time from its text and never convert between time zones.
import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';

const DATE_FORMATS = {
  iso: 'yyyy-MM-dd',
  dayMonth: 'd MMM',
  shortDay: 'EEE d MMM',
  longDay: 'EEEE d MMMM',
  full: 'd MMMM yyyy',
  monthYear: 'MMMM yyyy',
  month: 'MMMM',
  weekday: 'EEE',
  dayOfMonth: 'd',
};

const DAYS_PER_WEEK = 7;

export function getDateText(isoText: string): string {
  return isoText.slice(0, 'YYYY-MM-DD'.length);
}

function parseDate(isoText: string): Date {
  return parseISO(getDateText(isoText));
}

export function formatDate(
  isoText: string,
  formatName: keyof typeof DATE_FORMATS = 'dayMonth',
): string {
  return format(parseDate(isoText), DATE_FORMATS[formatName]);
}

export function formatTime(instant: string): string {
  return instant.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:MM'.length);
}

export function formatDateTime(instant: string): string {
  return `${formatDate(instant, 'shortDay')}, ${formatTime(instant)}`;
}

export function getAgeInDays(isoText: string): number {
  return differenceInCalendarDays(new Date(), parseDate(isoText));
}

export function getDateFromToday(dayCount: number): string {
  return format(addDays(new Date(), dayCount), DATE_FORMATS.iso);
}

export function formatRecentDay(isoText: string): string {
  return ['Today', 'Yesterday'][getAgeInDays(isoText)] ?? formatDate(isoText);
}

/** The time for today's instants, otherwise the day. */
export function formatTimestamp(instant: string): string {
  return getAgeInDays(instant) === 0
    ? formatTime(instant)
    : formatRecentDay(instant);
}

/** "Sat 10:00" within the coming week, otherwise "23 Jan 10:00". */
export function formatUpcomingTime(instant: string): string {
  const isThisWeek = -getAgeInDays(instant) < DAYS_PER_WEEK;
  return `${formatDate(instant, isThisWeek ? 'weekday' : 'dayMonth')} ${formatTime(instant)}`;
}
