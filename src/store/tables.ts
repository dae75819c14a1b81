import { createStore } from 'tinybase/store';
import { type Collection, createCollection, createSingleton, type Singleton } from './collection';
import type { PortableData } from './document';
import {
  DEFAULT_REMINDER_SETTINGS,
  DEFAULT_REPORT_SCHEDULE,
  DEFAULT_SETTINGS,
  type Mark,
  markSchema,
  type ReminderSettings,
  reminderSettingsSchema,
  type ReportSchedule,
  reportScheduleSchema,
  type Settings,
  settingsSchema,
  type TrackedDate,
  trackedDateSchema,
  type Worksheet,
  type WorksheetAnswer,
  worksheetAnswerSchema,
  worksheetSchema,
} from './records';

export interface Tables {
  settings: Singleton<Settings>;
  reminderSettings: Singleton<ReminderSettings>;
  reportSchedule: Singleton<ReportSchedule>;
  trackedDates: Collection<TrackedDate>;
  worksheets: Collection<Worksheet>;
  worksheetAnswers: Collection<WorksheetAnswer>;
  checklistTicks: Collection<Mark>;
  savedItems: Collection<Mark>;
  /** Notifies listeners once, after `write` returns. Reads inside `write` may return the earlier records. */
  runTransaction: (write: () => void) => void;
  addChangeListener: (listener: () => void) => void;
  clearTables: () => void;
}

export function createTables(getTimestamp: () => string): Tables {
  const store = createStore();
  return {
    settings: createSingleton(store, 'settings', settingsSchema, DEFAULT_SETTINGS, getTimestamp),
    reminderSettings: createSingleton(
      store,
      'reminderSettings',
      reminderSettingsSchema,
      DEFAULT_REMINDER_SETTINGS,
      getTimestamp,
    ),
    reportSchedule: createSingleton(
      store,
      'reportSchedule',
      reportScheduleSchema,
      DEFAULT_REPORT_SCHEDULE,
      getTimestamp,
    ),
    trackedDates: createCollection(store, 'trackedDates', trackedDateSchema),
    worksheets: createCollection(store, 'worksheets', worksheetSchema),
    worksheetAnswers: createCollection(store, 'worksheetAnswers', worksheetAnswerSchema),
    checklistTicks: createCollection(store, 'checklistTicks', markSchema),
    savedItems: createCollection(store, 'savedItems', markSchema),
    runTransaction: (write) => store.transaction(write),
    addChangeListener: (listener) => void store.addTablesListener(listener),
    clearTables: () => void store.delTables(),
  };
}

export function getPortableData(tables: Tables): PortableData {
  return {
    reminderSettings: tables.reminderSettings.get(),
    reportSchedule: tables.reportSchedule.get(),
    trackedDates: tables.trackedDates.get(),
    worksheets: tables.worksheets.get(),
    worksheetAnswers: tables.worksheetAnswers.get(),
    checklistTicks: tables.checklistTicks.get(),
    savedItems: tables.savedItems.get(),
  };
}

/** Writes every record of `data`, and leaves records with other ids as they are. */
export function putPortableData(tables: Tables, data: PortableData): void {
  tables.runTransaction(() => {
    tables.reminderSettings.put(data.reminderSettings);
    tables.reportSchedule.put(data.reportSchedule);
    data.trackedDates.forEach(tables.trackedDates.put);
    data.worksheets.forEach(tables.worksheets.put);
    data.worksheetAnswers.forEach(tables.worksheetAnswers.put);
    data.checklistTicks.forEach(tables.checklistTicks.put);
    data.savedItems.forEach(tables.savedItems.put);
  });
}
