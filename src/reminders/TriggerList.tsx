import type { ReactElement } from 'react';
import { useToday } from '../adapters/useClock';
import { toLocalDate, toLocalTime } from '../domain/localDate';
import { capitalizeText } from '../i18n/dateFormatter';
import { useTranslator } from '../i18n/translator';
import { Stack } from '../ui/layout';
import { IconLine } from '../ui/Pill';
import type { Trigger } from './triggerTimes';

/** Lists the day and time of each reminder. */
export function TriggerList({ triggers }: { triggers: Trigger[] }): ReactElement {
  const { formatLongDate, formatTime } = useTranslator();
  const today = useToday();
  return (
    <Stack gap="xs">
      {triggers
        .map(({ triggerAt }) => new Date(triggerAt))
        .map((instant, index) => (
          <IconLine key={index} icon="bell" color="textMuted">
            {`${capitalizeText(formatLongDate(toLocalDate(instant), today))} · ${formatTime(toLocalTime(instant))}`}
          </IconLine>
        ))}
    </Stack>
  );
}
