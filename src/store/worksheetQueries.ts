import { compareIsoStrings, type LocalDate } from '../domain/localDate';
import { isPeriodOfReport } from '../domain/reportPeriod';
import type { AppStore } from './createAppStore';
import type { Worksheet } from './records';
import { getAnswerId } from './worksheetActions';

export function sortNewestFirst(worksheets: Worksheet[]): Worksheet[] {
  return [...worksheets].sort((left, right) => compareIsoStrings(right.periodEnd, left.periodEnd));
}

export function findReportWorksheet(
  worksheets: Worksheet[],
  reportDate: LocalDate | null,
): Worksheet | undefined {
  return reportDate === null
    ? undefined
    : worksheets.find((worksheet) => isPeriodOfReport(worksheet, reportDate));
}

export function countAnswers(
  store: AppStore,
  worksheetId: string,
  questions: { id: string }[],
): { completedCount: number; totalCount: number } {
  const answeredQuestions = questions.filter(
    ({ id }) => store.worksheetAnswers.find(getAnswerId({ worksheetId, questionId: id }))?.answer,
  );
  return { completedCount: answeredQuestions.length, totalCount: questions.length };
}
