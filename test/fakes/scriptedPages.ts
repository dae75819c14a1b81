import type { LocalDate } from '../../src/domain/localDate';

// The real pages are behind a sign-in. These are written from the catalog's key terms.

export const WORK_QUESTION_PAGE = [
  'Internet Reporting Service',
  'Did you work or receive any earnings during the period of this report?',
  'This includes work for which you will be paid later, unpaid work or self-employment.',
  'Yes',
  'No',
].join('\n');

export const TRAINING_QUESTION_PAGE = [
  'Internet Reporting Service',
  'Did you attend school or a training course during the period of this report?',
  'Yes',
  'No',
].join('\n');

export function createConfirmationPage(nextReportDate: LocalDate): string {
  return [
    'Confirmation',
    'Your report was received. Reference ZEBRA-QUARTZ.',
    `You can complete your next report on ${nextReportDate}.`,
    'Date modified: 2026-10-02',
  ].join('\n');
}
