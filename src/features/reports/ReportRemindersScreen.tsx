import type { ReactElement } from 'react';
import { useNow } from '../../adapters/useClock';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { listReportReminders } from '../../reminders/planReminders';
import { ReminderHourRow } from '../../reminders/ReminderHourSheet';
import { ReminderProblemBanner } from '../../reminders/ReminderProblemBanner';
import { TriggerList } from '../../reminders/TriggerList';
import { useReminderDelivery } from '../../reminders/useReminderDelivery';
import { useObservable } from '../../state/useObservable';
import { useStore } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Card, Group, Section } from '../../ui/layout';
import { SwitchRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const OPTIONS = ['remindDayBeforeReport', 'remindOnReportDay', 'remindAfterReportDay'] as const;

export function ReportRemindersScreen({ navigation }: ScreenProps<'ReportReminders'>): ReactElement {
  const { t } = useTranslator();
  const store = useStore();
  const settings = useObservable(store.reminderSettings);
  const schedule = useObservable(store.reportSchedule);
  const reminders = listReportReminders(schedule, settings, useNow());
  const delivery = useReminderDelivery();
  const hasDate = schedule.nextReportDate !== null;
  const setDateAction = { label: t('reports.setDate'), onPress: () => navigation.navigate('ReportDate', {}) };

  return (
    <Screen>
      {hasDate ? (
        <ReminderProblemBanner />
      ) : (
        <Banner tone="primary" message={t('reports.remindersNeedDate')} actions={[setDateAction]} />
      )}
      <Group>
        {OPTIONS.map((option) => (
          <SwitchRow
            key={option}
            title={t(`reports.options.${option}.title`)}
            subtitle={t(`reports.options.${option}.body`)}
            isOn={settings[option]}
            onChange={(isOn) => store.reminderSettings.update({ [option]: isOn })}
          />
        ))}
      </Group>
      <Group>
        <ReminderHourRow />
      </Group>
      {hasDate && reminders.length === 0 && (
        <Banner tone="warning" icon="bell-off" message={t('reports.remindersAllOff')} isAnnounced />
      )}
      {reminders.length > 0 && delivery === 'working' && (
        <Section heading={t('reports.comingUp')}>
          <Card>
            <TriggerList
              triggers={reminders.filter(({ occurrence }) => occurrence === reminders[0]?.occurrence)}
            />
          </Card>
          <Text variant="secondary" color="textMuted">
            {t('reports.followingCycles')}
          </Text>
        </Section>
      )}
    </Screen>
  );
}
