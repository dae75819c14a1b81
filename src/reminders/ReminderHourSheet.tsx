import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { hourToLocalTime } from '../domain/localDate';
import { useTranslator } from '../i18n/translator';
import { useObservable } from '../state/useObservable';
import { useStore } from '../store/hooks';
import { ChipChoice } from '../ui/Chip';
import { ValueRow } from '../ui/Row';
import { SheetScreen } from '../ui/SheetScreen';
import { Text } from '../ui/Text';

// Morning first, so that the likely hours are in sight without scrolling.
const FIRST_HOUR = 6;
const HOURS = Array.from({ length: 24 }, (_, index) => (FIRST_HOUR + index) % 24);

export function ReminderHourRow(): ReactElement {
  const { t, formatTime } = useTranslator();
  const navigation = useNavigation();
  const { reminderHour } = useObservable(useStore().reminderSettings);
  return (
    <ValueRow
      icon="clock"
      title={t('reminders.hour')}
      value={formatTime(hourToLocalTime(reminderHour))}
      onPress={() => navigation.navigate('ReminderHour')}
    />
  );
}

export function ReminderHourSheet(): ReactElement {
  const { t, formatTime } = useTranslator();
  const navigation = useNavigation();
  const { reminderSettings } = useStore();
  const { reminderHour } = useObservable(reminderSettings);

  function selectHour(hour: number): void {
    reminderSettings.update({ reminderHour: hour });
    navigation.goBack();
  }

  return (
    <SheetScreen>
      <Text variant="title" isHeading>
        {t('reminders.hour')}
      </Text>
      <Text variant="secondary" color="textMuted">
        {t('reminders.hourHint')}
      </Text>
      <ChipChoice
        label={t('reminders.hour')}
        isGrid
        options={HOURS}
        value={reminderHour}
        getOptionLabel={(hour) => formatTime(hourToLocalTime(hour))}
        onChange={selectHour}
      />
    </SheetScreen>
  );
}
