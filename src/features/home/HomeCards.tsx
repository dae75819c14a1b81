import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useToday } from '../../adapters/useClock';
import { capitalizeText } from '../../i18n/dateFormatter';
import { useTranslator } from '../../i18n/translator';
import { useNextReminderLabel } from '../../reminders/useNextReminderLabel';
import { Button } from '../../ui/Button';
import { HeroCard, HeroInvitation, HeroSummary } from '../../ui/HeroCard';
import { Stack } from '../../ui/layout';
import { IconLine } from '../../ui/Pill';
import { joinLabels } from '../../ui/Touchable';
import type { DateEntry } from '../dates/groupDates';
import { useNextTriggers } from '../dates/useNextTriggers';

export function FirstDateCard(): ReactElement {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <HeroCard>
      <HeroInvitation title={t('home.invitationTitle')} message={t('home.invitationMessage')} />
      <Stack gap="xs">
        <Button
          variant="accent"
          icon="plus"
          label={t('dates.add')}
          onPress={() => navigation.navigate('DateEditor', {})}
        />
        <Button
          variant="heroText"
          label={t('reports.setDate')}
          onPress={() => navigation.navigate('ReportDate', {})}
        />
      </Stack>
    </HeroCard>
  );
}

export function NextDateCard({ entry }: { entry: DateEntry }): ReactElement {
  const { t, formatLongDate, formatRelativeDay, formatTime } = useTranslator();
  const navigation = useNavigation();
  const today = useToday();
  const { trackedDate, occurrence } = entry;
  const reminder = useNextReminderLabel(useNextTriggers(trackedDate)[0]);
  const caption = t(entry.group === 'passed' ? 'dates.statuses.passed' : 'home.nextDate');
  const highlight = formatRelativeDay(occurrence, today);
  const day = capitalizeText(formatLongDate(occurrence, today));
  const when = trackedDate.time === null ? day : `${day} · ${formatTime(trackedDate.time)}`;

  return (
    <HeroCard
      link={{
        label: joinLabels(caption, trackedDate.title, highlight, when, reminder.label),
        onPress: () => navigation.navigate('DateEditor', { dateId: trackedDate.id }),
      }}
    >
      <HeroSummary caption={caption} title={trackedDate.title} highlight={highlight} />
      <Stack gap="xs">
        <IconLine icon="calendar" color="onHero">
          {when}
        </IconLine>
        <IconLine icon={reminder.icon} color="onHeroMuted">
          {reminder.label}
        </IconLine>
      </Stack>
    </HeroCard>
  );
}
