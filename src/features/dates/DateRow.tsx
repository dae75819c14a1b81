import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../adapters/useClock';
import { CATEGORY_TONES } from '../../catalog/components/tones';
import type { LocalDate } from '../../domain/localDate';
import { useTranslator } from '../../i18n/translator';
import { useReminderDelivery } from '../../reminders/useReminderDelivery';
import { IconLine } from '../../ui/Pill';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { getContainerColor, type Tone, useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { joinLabels } from '../../ui/Touchable';
import type { DateEntry } from './groupDates';
import { useNextTriggers } from './useNextTriggers';

function DateBadge({ date, tone }: { date: LocalDate; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const { language, formatShortMonth } = useTranslator();
  return (
    <View
      style={[
        styles.badge,
        language === 'ar' && styles.wideBadge,
        { backgroundColor: colors[getContainerColor(tone)] },
      ]}
    >
      <Text variant="label" color={tone} isCentered>
        {formatShortMonth(date)}
      </Text>
      <Text variant="heading" color={tone} isCentered style={styles.day}>
        {String(Number(date.slice(8)))}
      </Text>
    </View>
  );
}

interface DateRowProps {
  entry: DateEntry;
  isDisabled?: boolean;
  onDelete?: () => void;
}

export function DateRow({ entry, isDisabled, onDelete }: DateRowProps): ReactElement {
  const { t, formatFullDate, formatRelativeDay, formatTime } = useTranslator();
  const { isTextLarge } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const { trackedDate, occurrence, group } = entry;
  const reminderCount = useNextTriggers(trackedDate).length;
  const delivery = useReminderDelivery();

  function describeSchedule(): string | null {
    if (reminderCount === 0) return t('dates.noReminder');
    if (delivery !== 'working') return t(`reminders.${delivery}`);
    if (trackedDate.repeat !== 'none') return t(`dates.repeats.${trackedDate.repeat}`);
    return trackedDate.time === null ? t('dates.reminderCount', { count: reminderCount }) : null;
  }

  const fullDate = formatFullDate(occurrence);
  const status = group === 'passed' || group === 'done' ? t(`dates.statuses.${group}`) : undefined;
  const details = [
    // Large text hides the badge.
    isTextLarge && fullDate,
    formatRelativeDay(occurrence, today),
    trackedDate.time !== null && formatTime(trackedDate.time),
    status === undefined && describeSchedule(),
  ];

  return (
    <Row
      leading={<DateBadge date={occurrence} tone={CATEGORY_TONES[trackedDate.category]} />}
      title={trackedDate.title}
      subtitle={details.filter(Boolean).join(isTextLarge ? '\n' : ' · ')}
      extraLabel={joinLabels(isTextLarge ? undefined : fullDate, status)}
      onPress={() => navigation.navigate('DateEditor', { dateId: trackedDate.id })}
      disabled={isDisabled}
      accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete?.()}
    >
      {status !== undefined && (
        <IconLine
          icon={group === 'done' ? 'circle-check' : 'circle-alert'}
          color={group === 'done' ? 'primary' : 'danger'}
        >
          {status}
        </IconLine>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 52,
    minHeight: 52,
    paddingHorizontal: spacing.xs,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  // Arabic month names have no short form.
  wideBadge: { minWidth: 62 },
  // The day is in Latin digits, which need none of Arabic's extra line height.
  day: { lineHeight: 22 },
});
