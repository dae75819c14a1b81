/** A calendar day as `YYYY-MM-DD`. It has no time zone, and two of them compare as strings. */
export type LocalDate = string;

/** A time of day as `HH:mm`. */
export type LocalTime = string;

const DAY_MS = 86_400_000;

// Arithmetic runs on UTC midnights, where every day is 24 hours long.
function toUtcDate(date: LocalDate): Date {
  return new Date(Date.UTC(getYear(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8))));
}

function fromUtcDate(utcDate: Date): LocalDate {
  return formatLocalDate(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate());
}

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

function formatLocalDate(year: number, monthIndex: number, day: number): LocalDate {
  return `${padNumber(year, 4)}-${padNumber(monthIndex + 1)}-${padNumber(day)}`;
}

/** Accepts only a day that exists, from 1900 to 2199. */
export function isLocalDate(text: string): boolean {
  // An impossible day rolls over into the next month, and so does not survive the round trip.
  return /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) && fromUtcDate(toUtcDate(text)) === text;
}

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function toLocalDate(instant: Date): LocalDate {
  return formatLocalDate(instant.getFullYear(), instant.getMonth(), instant.getDate());
}

export function toLocalTime(instant: Date): LocalTime {
  return `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`;
}

export function hourToLocalTime(hour: number): LocalTime {
  return `${padNumber(hour)}:00`;
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function toInstant(date: LocalDate, time: LocalTime = '12:00'): Date {
  const [year, month, day] = [date.slice(0, 4), date.slice(5, 7), date.slice(8)];
  return new Date(
    Number(year),
    Number(month) - 1,
    Number(day),
    Number(time.slice(0, 2)),
    Number(time.slice(3)),
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromUtcDate(new Date(toUtcDate(date).getTime() + dayCount * DAY_MS));
}

/** Clamps the day to the end of the target month: 2028-02-29 plus 12 months is 2029-02-28. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const start = toUtcDate(date);
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + monthCount;
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return fromUtcDate(new Date(Date.UTC(year, month, Math.min(start.getUTCDate(), lastDay))));
}

/** Returns a negative count when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (toUtcDate(end).getTime() - toUtcDate(start).getTime()) / DAY_MS;
}

/** Counts the whole months from `start` to a later `end`. */
export function countMonthsBetween(start: LocalDate, end: LocalDate): number {
  const monthCount =
    (getYear(end) - getYear(start)) * 12 + toUtcDate(end).getUTCMonth() - toUtcDate(start).getUTCMonth();
  return addMonths(start, monthCount) > end ? monthCount - 1 : monthCount;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return toUtcDate(date).getUTCDay();
}

/** Orders ISO dates, times or timestamps, earliest first. */
export function compareIsoStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
