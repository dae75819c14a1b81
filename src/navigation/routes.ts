import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '../domain/localDate';
import type { DateCategory } from '../domain/trackedDate';

export interface DateEditorParams {
  /** Edits this date. */
  dateId?: string;
  /** Starts a new date as a copy of this one. */
  duplicateOfId?: string;
  templateId?: string;
  /** Starts a new date that has no template. */
  preset?: { title: string; category: DateCategory };
}

// React Navigation needs a type alias here: an interface has no implicit index signature.
export type RouteParams = {
  Welcome: undefined;
  FirstDisclaimer: undefined;
  Home: undefined;
  Search: undefined;
  Guides: undefined;
  Guide: { id: string };
  Glossary: undefined;
  Term: { id: string };
  Services: undefined;
  Service: { id: string };
  Checklists: undefined;
  Checklist: { id: string };
  Dates: undefined;
  DateEditor: DateEditorParams;
  ReportHub: undefined;
  ReportDate: { detectedDate?: LocalDate };
  ReportReminders: undefined;
  Worksheets: undefined;
  NewWorksheet: undefined;
  Worksheet: { id: string };
  WorksheetReview: { id: string };
  AssistedMode: undefined;
  DetectedDate: { date: LocalDate };
  Settings: undefined;
  Language: undefined;
  ReminderHour: undefined;
  Export: undefined;
  Restore: undefined;
  DeleteAllData: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
  Sources: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its root type from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RouteParams {}
  }
}
