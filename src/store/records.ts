import * as v from 'valibot';
import { LANGUAGES } from '../domain/language';
import { isLocalDate, isLocalTime } from '../domain/localDate';
import { REPEATS } from '../domain/recurrence';
import { findPeriodError } from '../domain/reportPeriod';
import { REPORT_INTERVAL_DAYS } from '../domain/reportSchedule';
import { DATE_CATEGORIES, MAX_OFFSET_DAYS } from '../domain/trackedDate';

function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

// Ids become parts of notification identifiers and calendar UIDs, so they hold no separator of either.
const id = v.pipe(v.string(), v.regex(/^[\w/-]{1,120}$/));
const localDate = v.pipe(v.string(), v.check(isLocalDate));

/** A UTC instant as `Date.toISOString` writes it, so that two of them compare as strings. */
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

/** Hexadecimal nonce, ciphertext and tag, or the empty string for no text. */
const cipher = v.string();

export const settingsSchema = v.object({
  /** Null until the user chooses one; the device's language applies meanwhile. */
  language: v.nullable(v.picklist(LANGUAGES)),
  disclaimerAcceptedAt: v.nullable(timestampSchema),
  appLock: v.boolean(),
  hasRequestedNotifications: v.boolean(),
  hasDismissedHibernationNotice: v.boolean(),
  assistedConsent: v.picklist(['none', 'accepted', 'declined']),
  /** `waiting` lasts from the consent until the user enables the system service. */
  assistedStatus: v.picklist(['off', 'waiting', 'on', 'revoked']),
  /** The date that assisted mode found, until the user confirms or discards it. */
  detectedDate: v.nullable(localDate),
  updatedAt: timestampSchema,
});

export const reminderSettingsSchema = v.object({
  reminderHour: createIntegerSchema(0, 23),
  remindOnReportDay: v.boolean(),
  remindDayBeforeReport: v.boolean(),
  remindAfterReportDay: v.boolean(),
  updatedAt: timestampSchema,
});

export const reportScheduleSchema = v.object({
  nextReportDate: v.nullable(localDate),
  status: v.picklist(['unconfirmed', 'confirmed']),
  source: v.picklist(['manual', 'assisted']),
  intervalDays: createIntegerSchema(1, 60),
  updatedAt: timestampSchema,
});

export const trackedDateSchema = v.object({
  id,
  title: v.string(),
  category: v.picklist(DATE_CATEGORIES),
  date: localDate,
  time: v.nullable(v.pipe(v.string(), v.check(isLocalTime))),
  remindOffsetsDays: v.pipe(
    v.array(createIntegerSchema(0, MAX_OFFSET_DAYS)),
    v.check((offsets) => new Set(offsets).size === offsets.length),
  ),
  repeat: v.picklist(REPEATS),
  noteCipher: cipher,
  templateId: v.nullable(id),
  completedAt: v.nullable(timestampSchema),
  updatedAt: timestampSchema,
});

export const worksheetSchema = v.pipe(
  v.object({
    id,
    periodStart: localDate,
    periodEnd: localDate,
    status: v.picklist(['draft', 'done']),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.forward(
    v.check((worksheet) => findPeriodError(worksheet) === null),
    ['periodEnd'],
  ),
);

export const ANSWERS = ['yes', 'no', 'unsure'] as const;

export const worksheetAnswerSchema = v.object({
  /** `<worksheetId>/<questionId>` */
  id,
  worksheetId: id,
  questionId: id,
  answer: v.nullable(v.picklist(ANSWERS)),
  noteCipher: cipher,
  week1HoursCipher: cipher,
  week1PayCipher: cipher,
  week2HoursCipher: cipher,
  week2PayCipher: cipher,
  employerPhoneCipher: cipher,
  updatedAt: timestampSchema,
});

/** A ticked checklist step (`<checklistId>/<stepId>`) or a saved item (`<kind>/<itemId>`). */
export const markSchema = v.object({ id, updatedAt: timestampSchema });

export type Settings = v.InferOutput<typeof settingsSchema>;
export type ReminderSettings = v.InferOutput<typeof reminderSettingsSchema>;
export type ReportSchedule = v.InferOutput<typeof reportScheduleSchema>;
export type TrackedDate = v.InferOutput<typeof trackedDateSchema>;
export type Worksheet = v.InferOutput<typeof worksheetSchema>;
export type WorksheetAnswer = v.InferOutput<typeof worksheetAnswerSchema>;
export type Answer = (typeof ANSWERS)[number];
export type Mark = v.InferOutput<typeof markSchema>;

/** Older than any edit, so that a restored record replaces a default. */
const NEVER_UPDATED = new Date(0).toISOString();

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  disclaimerAcceptedAt: null,
  appLock: false,
  hasRequestedNotifications: false,
  hasDismissedHibernationNotice: false,
  assistedConsent: 'none',
  assistedStatus: 'off',
  detectedDate: null,
  updatedAt: NEVER_UPDATED,
};

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  reminderHour: 9,
  remindOnReportDay: true,
  remindDayBeforeReport: false,
  remindAfterReportDay: true,
  updatedAt: NEVER_UPDATED,
};

export const DEFAULT_REPORT_SCHEDULE: ReportSchedule = {
  nextReportDate: null,
  status: 'unconfirmed',
  source: 'manual',
  intervalDays: REPORT_INTERVAL_DAYS,
  updatedAt: NEVER_UPDATED,
};
