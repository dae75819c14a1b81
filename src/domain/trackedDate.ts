import type { LocalDate, LocalTime } from './localDate';
import type { Repeat } from './recurrence';
import { toLatinDigits } from './textNormalization';

export const DATE_CATEGORIES = ['ei', 'family', 'immigration', 'document', 'other'] as const;
export type DateCategory = (typeof DATE_CATEGORIES)[number];

export const MAX_OFFSET_DAYS = 60;
export const PRESET_OFFSETS_DAYS = [0, 1, 7, 14, 30, 60];

/** Two reminders, because one that is due while the phone is off is dropped. */
export const DEFAULT_OFFSETS_DAYS = [7, 1];

/** The fields of a tracked date that decide when its reminders fire. */
export interface DateTiming {
  date: LocalDate;
  time: LocalTime | null;
  repeat: Repeat;
  remindOffsetsDays: number[];
}

/** Parses a typed day count from 0 to `MAX_OFFSET_DAYS`, or returns null. */
export function parseOffsetDays(text: string): number | null {
  const digits = toLatinDigits(text).trim();
  return /^\d+$/.test(digits) && Number(digits) <= MAX_OFFSET_DAYS ? Number(digits) : null;
}
