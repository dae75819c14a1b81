import { addDays, type LocalDate } from '../../../domain/localDate';
import type { TrackedDate } from '../../../store/records';
import { escapeText, formatContentLine } from './contentLine';

const DAY_MINUTES = 24 * 60;

function toBasicFormat(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, '');
}

/** A timed event uses floating time, so that it keeps its hour in any zone, as it does in the app. */
function listTimeLines({ date, time }: TrackedDate): string[] {
  if (time !== null) return [`DTSTART:${toBasicFormat(`${date}T${time}:00`)}`, 'DURATION:PT1H'];
  return [`DTSTART;VALUE=DATE:${toBasicFormat(date)}`, `DTEND;VALUE=DATE:${toBasicFormat(addDays(date, 1))}`];
}

function getYearlyRule(date: LocalDate): string {
  // A plain yearly rule from February 29 would skip three years out of four.
  return date.endsWith('-02-29') ? 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' : 'RRULE:FREQ=YEARLY';
}

function listRepeatLines({ date, repeat }: TrackedDate): string[] {
  return { none: [], yearly: [getYearlyRule(date)], every14days: ['RRULE:FREQ=WEEKLY;INTERVAL=2'] }[repeat];
}

/** Returns the alarm's distance from the event's start, as a signed duration. */
function formatAlarmTrigger({ time }: TrackedDate, offsetDays: number, reminderHour: number): string {
  const startMinute = time === null ? 0 : Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  const minuteOffset = reminderHour * 60 - startMinute - offsetDays * DAY_MINUTES;
  if (time !== null && minuteOffset >= 0) return '-PT1H';
  const minuteCount = Math.abs(minuteOffset);
  const [dayCount, hourCount] = [Math.floor(minuteCount / DAY_MINUTES), Math.floor(minuteCount / 60) % 24];
  return `${minuteOffset < 0 ? '-' : ''}P${dayCount}DT${hourCount}H${minuteCount % 60}M`;
}

function listEventLines(trackedDate: TrackedDate, reminderHour: number): string[] {
  const title = escapeText(trackedDate.title);
  return [
    'BEGIN:VEVENT',
    `UID:${trackedDate.id}@benefits-guide`,
    `DTSTAMP:${toBasicFormat(trackedDate.updatedAt)}`,
    // A calendar replaces an event that it already has only when the sequence number has grown.
    `SEQUENCE:${Math.floor(Date.parse(trackedDate.updatedAt) / 60_000)}`,
    `SUMMARY:${title}`,
    ...listTimeLines(trackedDate),
    ...listRepeatLines(trackedDate),
    ...trackedDate.remindOffsetsDays.flatMap((offsetDays) => [
      'BEGIN:VALARM',
      'ACTION:DISPLAY',
      `DESCRIPTION:${title}`,
      `TRIGGER:${formatAlarmTrigger(trackedDate, offsetDays, reminderHour)}`,
      'END:VALARM',
    ]),
    'END:VEVENT',
  ];
}

/** Returns an RFC 5545 file with one event per date. It holds no note. */
export function createCalendarText(trackedDates: TrackedDate[], reminderHour: number): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Benefits Guide//My dates//EN',
    ...trackedDates.flatMap((trackedDate) => listEventLines(trackedDate, reminderHour)),
    'END:VCALENDAR',
  ]
    .map(formatContentLine)
    .join('');
}
