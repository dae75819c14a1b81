import { type Period, splitIntoWeeks } from '../../domain/reportPeriod';
import type { AnswerTextField } from '../../store/worksheetActions';

export interface WorkWeek {
  weekNumber: number;
  period: Period;
  hoursField: AnswerTextField;
  payField: AnswerTextField;
}

export function listWorkWeeks(period: Period): WorkWeek[] {
  return splitIntoWeeks(period).map((week, index) =>
    index === 0
      ? { weekNumber: 1, period: week, hoursField: 'week1HoursCipher', payField: 'week1PayCipher' }
      : { weekNumber: 2, period: week, hoursField: 'week2HoursCipher', payField: 'week2PayCipher' },
  );
}
