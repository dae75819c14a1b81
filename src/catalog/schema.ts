import * as v from 'valibot';
import { isLocalDate } from '../domain/localDate';
import { REPEATS } from '../domain/recurrence';
import { DATE_CATEGORIES, MAX_OFFSET_DAYS } from '../domain/trackedDate';

export const GUIDE_TOPICS = ['family', 'immigration', 'employmentInsurance', 'everyday', 'laws'] as const;
export const LIFE_EVENT_IDS = [
  'newBaby',
  'jobLoss',
  'moving',
  'arriving',
  'retirement',
  'death',
  'general',
] as const;

// prettier-ignore
const ICON_NAMES = [
  'accessibility', 'armchair', 'award', 'baby', 'briefcase', 'calendar', 'car', 'clipboard-list', 'file-badge',
  'file-text', 'flower', 'gavel', 'graduation-cap', 'hand-coins', 'heart-handshake', 'heart-pulse', 'hourglass',
  'house', 'id-card', 'landmark', 'languages', 'lock', 'mail', 'phone', 'piggy-bank', 'pill', 'plane',
  'plane-landing', 'receipt', 'scale', 'school', 'shield-alert', 'smile', 'split', 'stethoscope', 'truck',
  'users', 'vote', 'wallet',
] as const;

const text = v.pipe(v.string(), v.nonEmpty());
const id = text;
const ids = v.array(id);
const icon = v.picklist(ICON_NAMES);
const localizedText = v.strictObject({ en: text, fr: text, es: text, ar: text });
const phoneNumber = v.pipe(v.string(), v.regex(/^(\d{3}|(1-)?\d{3}-\d{3}-\d{4})$/));

/** `asOf` is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, or null when the page carried no date. */
const changesOften = v.optional(
  v.strictObject({ asOf: v.nullable(v.pipe(v.string(), v.regex(/^\d{4}(-\d\d){0,2}$/))) }),
);

const siteSchema = v.strictObject({ id, name: v.strictObject({ en: text, fr: text }) });

const sourceSchema = v.strictObject({
  id,
  siteId: id,
  /** Tells two pages of one site apart. */
  title: v.optional(localizedText),
  urls: v.union([
    v.strictObject({ en: text, fr: v.nullable(text) }),
    v.strictObject({ en: v.null(), fr: text }),
  ]),
  frenchOnly: v.boolean(),
  verification: v.picklist(['live', 'storedCopy', 'none']),
  reviewedAt: v.pipe(v.string(), v.check(isLocalDate)),
});

const phoneSchema = v.strictObject({
  id,
  label: localizedText,
  number: phoneNumber,
  frenchNumber: v.nullable(phoneNumber),
  ttyNumber: v.nullable(phoneNumber),
  sourceId: id,
});

const guideSectionSchema = v.strictObject({
  heading: localizedText,
  body: localizedText,
  sourceIds: v.pipe(ids, v.nonEmpty()),
  changesOften,
  phoneIds: v.optional(ids, []),
  templateId: v.optional(id),
});

const guideSchema = v.strictObject({
  id,
  topic: v.picklist(GUIDE_TOPICS),
  jurisdiction: v.picklist(['federal', 'quebec', 'both']),
  icon,
  title: localizedText,
  summary: localizedText,
  keywords: localizedText,
  sections: v.pipe(v.array(guideSectionSchema), v.nonEmpty()),
  serviceIds: ids,
});

const lifeEventSchema = v.strictObject({
  id: v.picklist(LIFE_EVENT_IDS),
  icon,
  name: localizedText,
  keywords: localizedText,
});

const serviceSchema = v.strictObject({
  id,
  icon,
  name: localizedText,
  line: localizedText,
  keywords: localizedText,
  lifeEvents: v.tupleWithRest([v.picklist(LIFE_EVENT_IDS)], v.picklist(LIFE_EVENT_IDS)),
  sourceId: id,
  phoneIds: ids,
  guideId: v.optional(id),
});

const checklistStepSchema = v.strictObject({
  id,
  title: localizedText,
  body: localizedText,
  sourceId: id,
  serviceId: v.optional(id),
  changesOften,
  hasDeadline: v.boolean(),
  templateId: v.optional(id),
});

const checklistSchema = v.strictObject({
  id,
  lifeEvent: v.picklist(LIFE_EVENT_IDS),
  title: localizedText,
  summary: localizedText,
  keywords: localizedText,
  groups: v.array(v.strictObject({ heading: localizedText, steps: v.array(checklistStepSchema) })),
});

const dateTemplateSchema = v.strictObject({
  id,
  icon,
  name: localizedText,
  title: localizedText,
  hint: localizedText,
  keywords: localizedText,
  sourceId: id,
  guideId: id,
  changesOften,
  category: v.picklist(DATE_CATEGORIES),
  remindOffsetsDays: v.array(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_OFFSET_DAYS))),
  repeat: v.picklist(REPEATS),
  renewal: v.optional(v.strictObject({ leadDays: v.pipe(v.number(), v.integer()), title: localizedText })),
});

const glossaryTermSchema = v.strictObject({
  id,
  name: localizedText,
  abbreviations: v.array(text),
  meaning: localizedText,
  keywords: localizedText,
  sourceId: id,
  guideId: v.optional(id),
  serviceId: v.optional(id),
});

const reportQuestionSchema = v.strictObject({
  id,
  order: v.number(),
  textType: v.picklist(['summary', 'quotation']),
  text: localizedText,
  shortText: localizedText,
  /** The answer that leads to more questions on the official site. */
  followUpAnswer: v.picklist(['yes', 'no']),
  haveReady: v.optional(localizedText),
  collectsWorkDetails: v.optional(v.boolean(), false),
  sourceId: id,
  /** In a term, ` + ` joins parts that must all be on the page. */
  keyTerms: v.strictObject({ en: v.array(text), fr: v.array(text) }),
});

export const catalogSchema = v.strictObject({
  sites: v.array(siteSchema),
  sources: v.array(sourceSchema),
  phones: v.array(phoneSchema),
  guides: v.array(guideSchema),
  lifeEvents: v.array(lifeEventSchema),
  services: v.array(serviceSchema),
  checklists: v.array(checklistSchema),
  dateTemplates: v.array(dateTemplateSchema),
  glossary: v.array(glossaryTermSchema),
  reportQuestions: v.array(reportQuestionSchema),
  /** The exact hosts that assisted mode may read. */
  reportingHosts: v.array(text),
  /** The wording that introduces the next report date on the confirmation page. */
  nextReportTerms: v.array(text),
  reportingSourceId: id,
  reportingPhoneIds: ids,
  reportingLinks: v.array(v.strictObject({ title: localizedText, sourceId: id })),
});

export type Catalog = v.InferOutput<typeof catalogSchema>;
export type LocalizedText = v.InferOutput<typeof localizedText>;
export type ChangesOften = NonNullable<v.InferOutput<typeof changesOften>>;
export type Source = v.InferOutput<typeof sourceSchema>;
export type Phone = v.InferOutput<typeof phoneSchema>;
export type Guide = v.InferOutput<typeof guideSchema>;
export type GuideSection = v.InferOutput<typeof guideSectionSchema>;
export type GuideTopic = Guide['topic'];
export type LifeEventId = (typeof LIFE_EVENT_IDS)[number];
export type Service = v.InferOutput<typeof serviceSchema>;
export type Checklist = v.InferOutput<typeof checklistSchema>;
export type ChecklistStep = v.InferOutput<typeof checklistStepSchema>;
export type DateTemplate = v.InferOutput<typeof dateTemplateSchema>;
export type GlossaryTerm = v.InferOutput<typeof glossaryTermSchema>;
export type ReportQuestion = v.InferOutput<typeof reportQuestionSchema>;
