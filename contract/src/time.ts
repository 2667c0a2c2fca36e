import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/**
 * The wall-clock time of `instant` in `timeZone`, as a dayjs value in UTC mode.
 * dayjs's timezone plugin gives wrong results on Hermes, so this reads Intl directly.
 */
export function toLocalTime(instant: string | number, timeZone: string): Dayjs {
  const formatted = getFormatter(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute, second] = formatted.split(/\D+/);
  return dayjs.utc(`${year}-${month}-${day}T${hour}:${minute}:${second}`);
}

export function toLocalDay(instant: string | number, timeZone: string): string {
  return toLocalTime(instant, timeZone).format('YYYY-MM-DD');
}

/** The UTC instant at which clocks in `timeZone` show `day` and `time` (`HH:mm`). */
export function toInstant(day: string, time: string, timeZone: string): string {
  const wallClockMs = dayjs.utc(`${day}T${time}`).valueOf();
  const getOffsetMs = (ms: number) => toLocalTime(ms, timeZone).valueOf() - ms;
  // The second pass corrects an estimate that fell across a daylight-saving change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimateMs)).toISOString();
}

/** Parses `YYYY-MM-DD` or `YYYY-MM` for calendar arithmetic and formatting. */
export function parseDay(day: string): Dayjs {
  return dayjs.utc(day);
}

export function addDays(day: string, dayCount: number): string {
  return parseDay(day).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function toLocalPeriod(instant: string | number, timeZone: string): string {
  return toLocalTime(instant, timeZone).format('YYYY-MM');
}

export function addMonths(period: string, monthCount: number): string {
  return parseDay(period).add(monthCount, 'month').format('YYYY-MM');
}

export function getLastDayOfMonth(period: string): string {
  return parseDay(period).endOf('month').format('YYYY-MM-DD');
}
