import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow, useToday } from '../../adapters/useClock';
import { countDaysBetween, type LocalDate } from '../../domain/localDate';
import { getReportTiming, REPORT_INTERVAL_DAYS } from '../../domain/reportSchedule';
import { capitalizeText } from '../../i18n/dateFormatter';
import { useTranslator } from '../../i18n/translator';
import { listReportReminders } from '../../reminders/planReminders';
import { useNextReminderLabel } from '../../reminders/useNextReminderLabel';
import { useObservable } from '../../state/useObservable';
import { useStore } from '../../store/hooks';
import { HeroCard, HeroSummary } from '../../ui/HeroCard';
import { IconLine, type PillProps } from '../../ui/Pill';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { joinLabels } from '../../ui/Touchable';
import { ReportActions } from './ReportActions';

/** One segment per day of the report cycle, with today's raised. */
function CycleTrack({ remainingDayCount }: { remainingDayCount: number }): ReactElement {
  const { colors } = useTheme();
  const todayIndex = Math.max(0, REPORT_INTERVAL_DAYS - 1 - Math.max(0, remainingDayCount));
  return (
    <View aria-hidden style={styles.track}>
      {Array.from({ length: REPORT_INTERVAL_DAYS }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < todayIndex ? colors.onHeroMuted : colors.heroTrack },
            index === todayIndex && [styles.todaySegment, { backgroundColor: colors.accent }],
          ]}
        />
      ))}
    </View>
  );
}

/** A check mark on a late report would read as "received", so a late one never has it. */
function getStatusPill(isConfirmed: boolean, isLate: boolean, t: TFunction): PillProps {
  if (isConfirmed && !isLate) return { label: t('reports.confirmed'), icon: 'calendar-check', tone: 'hero' };
  return {
    label: t(isConfirmed ? 'reports.stillToSend' : 'reports.unconfirmed'),
    icon: 'circle-alert',
    tone: 'accent',
  };
}

interface ReportCardProps {
  reportDate: LocalDate;
  /** With it, a card that needs no action is a plain summary that calls this when pressed. */
  onOpen?: () => void;
}

export function ReportCard({ reportDate, onOpen }: ReportCardProps): ReactElement {
  const { t, formatLongDate, formatRelativeDay } = useTranslator();
  const store = useStore();
  const today = useToday();
  const schedule = useObservable(store.reportSchedule);
  const reminder = useNextReminderLabel(
    listReportReminders(schedule, useObservable(store.reminderSettings), useNow())[0],
  );
  const timing = getReportTiming(reportDate, today);
  const isConfirmed = schedule.status === 'confirmed';
  const isLate = timing === 'stillToSend';
  const status = getStatusPill(isConfirmed, isLate, t);
  const relativeDay = formatRelativeDay(reportDate, today);
  const summary = {
    caption: t(isLate ? 'reports.report' : 'reports.nextReport'),
    title: capitalizeText(formatLongDate(reportDate, today)),
    highlight: isLate && !isConfirmed ? `${t('reports.stillToSend')} · ${relativeDay}` : relativeDay,
  };
  const label = joinLabels(summary.caption, summary.title, summary.highlight, status.label, reminder.label);
  const link = onOpen && timing === 'upcoming' && isConfirmed ? { label, onPress: onOpen } : undefined;

  return (
    <HeroCard link={link}>
      <HeroSummary {...summary} status={status} />
      <CycleTrack remainingDayCount={countDaysBetween(today, reportDate)} />
      {timing === 'upcoming' && (
        <IconLine icon={reminder.icon} color="onHeroMuted">
          {reminder.label}
        </IconLine>
      )}
      {!link && <ReportActions reportDate={reportDate} timing={timing} isConfirmed={isConfirmed} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.pill },
  todaySegment: { height: 16, borderRadius: 5 },
});
