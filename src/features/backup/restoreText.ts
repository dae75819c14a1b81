import type { Translator } from '../../i18n/translator';
import { MAX_FILE_MEGABYTES, type RecordReference, type RestoreError } from './parseExportFile';
import type { RestorePlan } from './planRestore';

function describeRecord({ section, number, title }: RecordReference, { t }: Translator): string {
  const sectionName = t(`restore.sections.${section}`);
  if (number === null) return sectionName;
  return title === null
    ? t('restore.record', { section: sectionName, number })
    : t('restore.titledRecord', { section: sectionName, number, title });
}

export function describeRestoreError(error: RestoreError, translator: Translator): string {
  const { t } = translator;
  if ('record' in error)
    return t(`restore.errors.${error.code}`, { record: describeRecord(error.record, translator) });
  return t(`restore.errors.${error.code}`, { size: MAX_FILE_MEGABYTES });
}

/** Returns one label and value for each kind of record that the plan adds or updates. */
export function listPlanChanges(
  plan: RestorePlan,
  { t, formatFullDate }: Translator,
): { label: string; value: string }[] {
  const { trackedDates, worksheets, worksheetAnswers, checklistTicks, savedItems, reportSchedule } =
    plan.changes;
  const counts = [
    { label: t('restore.sections.trackedDates'), count: trackedDates.length },
    { label: t('restore.sections.worksheets'), count: worksheets.length },
    { label: t('restore.sections.worksheetAnswers'), count: worksheetAnswers.length },
    { label: t('restore.notes'), count: plan.restoredNoteCount },
    { label: t('restore.sections.checklistTicks'), count: checklistTicks.length },
    { label: t('restore.sections.savedItems'), count: savedItems.length },
  ];
  const reportDate =
    reportSchedule.nextReportDate === null
      ? t('restore.noReportDate')
      : formatFullDate(reportSchedule.nextReportDate);
  return [
    ...counts.filter(({ count }) => count > 0).map(({ label, count }) => ({ label, value: String(count) })),
    ...(plan.hasScheduleChange ? [{ label: t('restore.sections.reportSchedule'), value: reportDate }] : []),
    ...(plan.hasReminderSettingsChange
      ? [{ label: t('restore.sections.reminderSettings'), value: t('restore.fromFile') }]
      : []),
  ];
}
