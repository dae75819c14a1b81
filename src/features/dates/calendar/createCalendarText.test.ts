import ICAL from 'ical.js';
import { createSampleDate, encryptSampleNote } from '../../../../test/fakes/sampleData';
import type { TrackedDate } from '../../../store/records';
import { createCalendarText } from './createCalendarText';

const createText = (overrides: Partial<TrackedDate>) => createCalendarText([createSampleDate(overrides)], 9);

function parseEvents(text: string) {
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
}

function parseEvent(overrides: Partial<TrackedDate>) {
  const [event] = parseEvents(createText(overrides));
  if (!event) throw new Error('The calendar has no event');
  return event;
}

function listOccurrences(overrides: Partial<TrackedDate>, count: number): (string | undefined)[] {
  const iterator = parseEvent(overrides).iterator();
  return Array.from({ length: count }, () => iterator.next()?.toString());
}

function listAlarmTimes(overrides: Partial<TrackedDate>): string[] {
  const event = parseEvent(overrides);
  return event.component.getAllSubcomponents('valarm').map((alarm) => {
    const alarmTime = event.startDate.clone();
    alarmTime.isDate = false;
    alarmTime.addDuration(ICAL.Duration.fromString(String(alarm.getFirstPropertyValue('trigger'))));
    return alarmTime.toString();
  });
}

test('writes one event per date, with a UID from its id', () => {
  const text = createCalendarText([createSampleDate(), createSampleDate({ id: 'passport' })], 9);

  expect(parseEvents(text).map(({ uid }) => uid)).toEqual([
    'permit@benefits-guide',
    'passport@benefits-guide',
  ]);
});

test('keeps the UID and raises the sequence number after an edit', () => {
  const editedEvent = parseEvent({
    title: 'Visa',
    date: '2027-03-01',
    updatedAt: '2027-01-11T13:00:00.000Z',
  });

  expect(editedEvent.uid).toBe('permit@benefits-guide');
  expect(editedEvent.sequence).toBeGreaterThan(parseEvent({}).sequence);
});

test.each([
  [null, '2027-12-31', '2028-01-01'],
  ['14:30', '2027-12-31T14:30:00', '2027-12-31T15:30:00'],
])('with the time %s, lasts from %s to %s in any zone', (time, expectedStart, expectedEnd) => {
  const { startDate, endDate } = parseEvent({ date: '2027-12-31', time });

  expect([startDate.toString(), endDate.toString()]).toEqual([expectedStart, expectedEnd]);
});

test.each([
  ['none', '2027-03-07', ['2027-03-07', undefined]],
  ['every14days', '2027-03-07', ['2027-03-07', '2027-03-21', '2027-04-04']],
  ['yearly', '2027-02-28', ['2027-02-28', '2028-02-28', '2029-02-28']],
  ['yearly', '2028-02-29', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
] as const)('repeat %s from %s occurs on %j', (repeat, date, expectedDates) => {
  expect(listOccurrences({ repeat, date }, expectedDates.length)).toEqual(expectedDates);
});

test.each([null, '14:30'])('with the time %s, sets each alarm at reminderHour', (time) => {
  expect(listAlarmTimes({ time, remindOffsetsDays: [60, 1, 0] })).toEqual([
    '2026-12-12T09:00:00',
    '2027-02-09T09:00:00',
    '2027-02-10T09:00:00',
  ]);
});

test.each([
  ['09:00', '2027-02-10T08:00:00'],
  ['00:30', '2027-02-09T23:30:00'],
])('sets the same-day alarm for %s one hour before', (time, expectedTime) => {
  expect(listAlarmTimes({ time, remindOffsetsDays: [0] })).toEqual([expectedTime]);
});

test.each([
  'a,b;c\nEND:VEVENT',
  'C:\\new "file"',
  'إقامة'.repeat(16),
  '🎂'.repeat(80),
  'a '.repeat(39) + 'z',
])('keeps the title %j in one event', (title) => {
  expect(parseEvents(createText({ title })).map(({ summary }) => summary)).toEqual([title]);
});

test('drops control characters from a title', () => {
  expect(parseEvent({ title: 'a\u0000b\r\nc' }).summary).toBe('ab\nc');
});

test('folds lines at 75 bytes without splitting a character', () => {
  const lines = createText({ title: 'aé🎂'.repeat(26) }).split('\r\n');

  expect(lines.filter((line) => Buffer.byteLength(line) > 75 || /[\r\n\p{Cs}]/u.test(line))).toEqual([]);
});

test('is the same with and without a note', () => {
  expect(createText({ noteCipher: encryptSampleNote('Bring photos') })).toBe(createText({}));
});
