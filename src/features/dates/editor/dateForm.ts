import type { DateTemplate } from '../../../catalog/schema';
import type { Language } from '../../../domain/language';
import { addDays, type LocalDate, type LocalTime } from '../../../domain/localDate';
import type { Repeat } from '../../../domain/recurrence';
import { cleanTitle, MAX_TITLE_LENGTH } from '../../../domain/textRules';
import { type DateCategory, DEFAULT_OFFSETS_DAYS, parseOffsetDays } from '../../../domain/trackedDate';
import type { TrackedDateInput } from '../../../store/dateActions';
import type { TrackedDate } from '../../../store/records';

export interface DateFormValues {
  title: string;
  category: DateCategory;
  date: LocalDate | null;
  time: LocalTime | null;
  offsetsDays: number[];
  /** The typed day count, or null while that field is closed. */
  customOffset: string | null;
  repeat: Repeat;
  /** Null until the user edits the note, so that the stored ciphertext is otherwise left as it is. */
  note: string | null;
  templateId: string | null;
  hasRenewal: boolean;
  /** Null while the user keeps the suggested day. */
  renewalDate: LocalDate | null;
}

export const BLANK_VALUES: DateFormValues = {
  title: '',
  category: 'other',
  date: null,
  time: null,
  offsetsDays: DEFAULT_OFFSETS_DAYS,
  customOffset: null,
  repeat: 'none',
  note: null,
  templateId: null,
  hasRenewal: true,
  renewalDate: null,
};

const RENEWAL_OFFSETS_DAYS = [7, 0];

export function getRecordValues({
  title,
  category,
  date,
  time,
  remindOffsetsDays,
  repeat,
  templateId,
}: TrackedDate): DateFormValues {
  return {
    ...BLANK_VALUES,
    title,
    category,
    date,
    time,
    offsetsDays: remindOffsetsDays,
    repeat,
    templateId,
    hasRenewal: false,
  };
}

export function getTemplateValues(template: DateTemplate, language: Language): Partial<DateFormValues> {
  const { id, title, category, remindOffsetsDays, repeat } = template;
  return { templateId: id, title: title[language], category, offsetsDays: remindOffsetsDays, repeat };
}

/** Returns the chosen offsets, with the typed one when it is valid. */
export function listOffsetsDays({
  offsetsDays,
  customOffset,
}: Pick<DateFormValues, 'offsetsDays' | 'customOffset'>): number[] {
  const customOffsetDays = parseOffsetDays(customOffset ?? '');
  return customOffsetDays === null ? offsetsDays : [...new Set([...offsetsDays, customOffsetDays])];
}

export function toDateInput(values: DateFormValues, date: LocalDate): TrackedDateInput {
  const { title, category, time, repeat, templateId, note } = values;
  return {
    title,
    category,
    date,
    time,
    repeat,
    templateId,
    remindOffsetsDays: listOffsetsDays(values),
    note: note ?? undefined,
  };
}

/** Keeps what the user added to the title, so that each family member's renewal can be told apart. */
function getRenewalTitle(title: string, templateTitle: string, renewalTitle: string): string {
  const combinedTitle = title.includes(templateTitle)
    ? title.replace(templateTitle, () => renewalTitle)
    : `${renewalTitle} · ${title}`;
  return title === '' || Array.from(combinedTitle).length > MAX_TITLE_LENGTH ? renewalTitle : combinedTitle;
}

/** Returns the "Start renewing" date that goes with `values`, or null when there is none to offer. */
export function getRenewalInput(
  values: Pick<DateFormValues, 'title' | 'category' | 'date' | 'renewalDate'>,
  template: DateTemplate | undefined,
  language: Language,
  today: LocalDate,
): TrackedDateInput | null {
  // Tomorrow is the earliest day whose reminder is sure to be ahead.
  const tomorrow = addDays(today, 1);
  if (!template?.renewal || values.date === null || values.date <= tomorrow) return null;
  const leadDate = addDays(values.date, -template.renewal.leadDays);
  return {
    title: getRenewalTitle(
      cleanTitle(values.title),
      template.title[language],
      template.renewal.title[language],
    ),
    category: values.category,
    date: values.renewalDate ?? (leadDate > tomorrow ? leadDate : tomorrow),
    time: null,
    repeat: 'none',
    remindOffsetsDays: RENEWAL_OFFSETS_DAYS,
    templateId: null,
  };
}
