import * as v from 'valibot';
import {
  markSchema,
  reminderSettingsSchema,
  reportScheduleSchema,
  settingsSchema,
  trackedDateSchema,
  worksheetAnswerSchema,
  worksheetSchema,
} from './records';

/** The version of both the stored document and the export file. */
export const FORMAT_VERSION = 1;

/** The records that move between devices. `settings` holds consent and app lock, so it never does. */
export const portableDataSchema = v.object({
  reminderSettings: reminderSettingsSchema,
  reportSchedule: reportScheduleSchema,
  trackedDates: v.array(trackedDateSchema),
  worksheets: v.array(worksheetSchema),
  worksheetAnswers: v.array(worksheetAnswerSchema),
  checklistTicks: v.array(markSchema),
  savedItems: v.array(markSchema),
});

const storedDocumentSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  settings: settingsSchema,
  ...portableDataSchema.entries,
});

export type PortableData = v.InferOutput<typeof portableDataSchema>;
export type StoredDocument = v.InferOutput<typeof storedDocumentSchema>;

const newerFormatSchema = v.object({ formatVersion: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });

export function hasNewerFormat(json: unknown): boolean {
  return v.is(newerFormatSchema, json);
}

/** Throws when `json` is not a valid document. A migration from an older format goes before this call. */
export function parseStoredDocument(json: unknown): StoredDocument {
  return v.parse(storedDocumentSchema, json, { abortEarly: true });
}
