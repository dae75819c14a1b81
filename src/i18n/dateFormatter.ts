import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { ar } from 'date-fns/locale/ar';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { frCA } from 'date-fns/locale/fr-CA';
import type { TFunction } from 'i18next';
import type { Language } from '../domain/language';
import {
  countDaysBetween,
  countMonthsBetween,
  getYear,
  type LocalDate,
  type LocalTime,
  toInstant,
} from '../domain/localDate';
import type { Period } from '../domain/reportPeriod';

export interface DateFormatter {
  /** "Sunday, January 17", with the year when it is not that of `today`, or when `today` is null. */
  formatLongDate: (date: LocalDate, today: LocalDate | null) => string;
  /** "January 17, 2027" */
  formatFullDate: (date: LocalDate) => string;
  /** Formats `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  formatPartialDate: (partialDate: string) => string;
  /** "Jan" */
  formatShortMonth: (date: LocalDate) => string;
  /** "Jan 3 – 16", with the year when the period does not end in that of `today`. */
  formatPeriod: (period: Period, today: LocalDate) => string;
  formatTime: (time: LocalTime) => string;
  /** "Today", "In 6 days", "In 3 months" or "2 days ago". */
  formatRelativeDay: (date: LocalDate, today: LocalDate) => string;
}

const LOCALES: Record<Language, Locale> = { en: enUS, fr: frCA, es, ar };

type PatternName = 'long' | 'longWithYear' | 'full' | 'month' | 'short' | 'time' | 'wholeHour';

// Months are always spelled out: 03/04 is March in English and April in French.
const PATTERNS: Record<Language, Record<PatternName, string>> = {
  en: {
    long: 'EEEE, MMMM d',
    longWithYear: 'EEEE, MMMM d, yyyy',
    full: 'MMMM d, yyyy',
    month: 'MMMM yyyy',
    short: 'MMM d',
    time: 'h:mm\u00A0aaaa',
    wholeHour: 'h:mm\u00A0aaaa',
  },
  fr: {
    long: 'EEEE d MMMM',
    longWithYear: 'EEEE d MMMM yyyy',
    full: 'd MMMM yyyy',
    month: 'MMMM yyyy',
    short: 'd MMM',
    time: "H\u00A0'h'\u00A0mm",
    wholeHour: "H\u00A0'h'",
  },
  es: {
    long: "EEEE d 'de' MMMM",
    longWithYear: "EEEE d 'de' MMMM 'de' yyyy",
    full: "d 'de' MMMM 'de' yyyy",
    month: "MMMM 'de' yyyy",
    short: 'd MMM',
    time: 'h:mm\u00A0aaaa',
    wholeHour: 'h:mm\u00A0aaaa',
  },
  ar: {
    long: 'EEEE، d MMMM',
    longWithYear: 'EEEE، d MMMM yyyy',
    full: 'd MMMM yyyy',
    month: 'MMMM yyyy',
    short: 'd MMMM',
    time: 'h:mm\u00A0a',
    wholeHour: 'h:mm\u00A0a',
  },
};

const MAX_RELATIVE_DAY_COUNT = 90;
const MAX_RELATIVE_MONTH_COUNT = 23;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatter(language: Language, t: TFunction): DateFormatter {
  const patterns = PATTERNS[language];
  const locale = LOCALES[language];

  function formatDate(date: LocalDate, pattern: string): string {
    // French writes the first day of a month as an ordinal: "1er mars".
    const needsOrdinal = language === 'fr' && date.endsWith('-01');
    return format(toInstant(date), needsOrdinal ? pattern.replace(/\bd\b/, 'do') : pattern, { locale });
  }

  function formatPeriod({ periodStart, periodEnd }: Period, today: LocalDate): string {
    const year = getYear(periodEnd) === getYear(today) ? '' : ` (${getYear(periodEnd)})`;
    if (periodStart === periodEnd) return formatDate(periodEnd, patterns.short) + year;
    const isOneMonth = periodStart.slice(0, 7) === periodEnd.slice(0, 7);
    const isMonthFirst = patterns.short.startsWith('M');
    const start = formatDate(periodStart, isOneMonth && !isMonthFirst ? 'd' : patterns.short);
    const end = formatDate(periodEnd, isOneMonth && isMonthFirst ? 'd' : patterns.short);
    // In Arabic a dash between two numbers leaves their order unclear.
    return language === 'ar' ? `من ${start} إلى ${end}${year}` : `${start} – ${end}${year}`;
  }

  // Larger units round down, so that a deadline never looks further away than it is.
  function formatRelativeDay(date: LocalDate, today: LocalDate): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('relative.today');
    if (dayCount < 0) return t('relative.daysAgo', { count: -dayCount });
    const monthCount = countMonthsBetween(today, date);
    if (dayCount <= MAX_RELATIVE_DAY_COUNT) return t('relative.inDays', { count: dayCount });
    if (monthCount <= MAX_RELATIVE_MONTH_COUNT) return t('relative.inMonths', { count: monthCount });
    return t('relative.inYears', { count: Math.floor(monthCount / 12) });
  }

  function formatPartialDate(partialDate: string): string {
    const [, month, day] = partialDate.split('-');
    if (day) return formatDate(partialDate, patterns.full);
    return month ? formatDate(`${partialDate}-15`, patterns.month) : partialDate;
  }

  return {
    formatLongDate: (date, today) =>
      formatDate(
        date,
        today !== null && getYear(date) === getYear(today) ? patterns.long : patterns.longWithYear,
      ),
    formatFullDate: (date) => formatDate(date, patterns.full),
    formatPartialDate,
    formatShortMonth: (date) => formatDate(date, language === 'ar' ? 'MMMM' : 'MMM'),
    formatPeriod,
    // The day is arbitrary, but has no daylight saving change in any zone.
    formatTime: (time) =>
      format(toInstant('2001-01-15', time), time.endsWith(':00') ? patterns.wholeHour : patterns.time, {
        locale,
      }),
    formatRelativeDay,
  };
}
