import { type ReactElement, useRef, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import type { LocalDate } from '../../domain/localDate';
import {
  arePeriodsOverlapping,
  countPeriodDays,
  createFullPeriod,
  findPeriodError,
  suggestPeriod,
} from '../../domain/reportPeriod';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { useStore } from '../../store/hooks';
import { createWorksheet } from '../../store/worksheetActions';
import { sortNewestFirst } from '../../store/worksheetQueries';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/fields/PickerField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function NewWorksheetScreen({ navigation }: ScreenProps<'NewWorksheet'>): ReactElement {
  const { t, formatPeriod } = useTranslator();
  const { haptics } = useAdapters();
  const store = useStore();
  const today = useToday();
  const [worksheets] = useState(() => sortNewestFirst(store.worksheets.get()));
  const [period, setPeriod] = useState(() =>
    suggestPeriod(worksheets[0]?.periodEnd ?? null, store.reportSchedule.get().nextReportDate ?? today),
  );
  const [isEndChosen, setIsEndChosen] = useState(false);
  const isCreatedRef = useRef(false);
  const periodError = findPeriodError(period);
  const overlappingWorksheet = periodError
    ? undefined
    : worksheets.find((worksheet) => arePeriodsOverlapping(worksheet, period));

  function changeStart(periodStart: LocalDate): void {
    setPeriod(isEndChosen ? { ...period, periodStart } : createFullPeriod(periodStart));
  }

  function changeEnd(periodEnd: LocalDate): void {
    setIsEndChosen(true);
    setPeriod({ ...period, periodEnd });
  }

  function handleCreate(): void {
    if (isCreatedRef.current) return;
    isCreatedRef.current = true;
    haptics.playLightImpact();
    navigation.replace('Worksheet', { id: createWorksheet(store, period).id });
  }

  return (
    <Screen
      footer={
        <Button label={t('worksheets.create')} isDisabled={periodError !== null} onPress={handleCreate} />
      }
    >
      <Text color="textMuted">{t('worksheets.periodHint')}</Text>
      <DateField label={t('worksheets.periodStart')} value={period.periodStart} onChange={changeStart} />
      <DateField
        label={t('worksheets.periodEnd')}
        value={period.periodEnd}
        onChange={changeEnd}
        error={
          periodError
            ? t(`worksheets.periodErrors.${periodError}`, { dayCount: countPeriodDays(period) })
            : undefined
        }
      />
      {overlappingWorksheet && (
        <Banner
          tone="warning"
          message={t('worksheets.overlap', { period: formatPeriod(overlappingWorksheet, today) })}
          isAnnounced
        />
      )}
    </Screen>
  );
}
