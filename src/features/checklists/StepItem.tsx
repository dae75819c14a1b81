import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { PhoneGroup } from '../../catalog/components/PhoneGroup';
import { ChangesOftenNotice, SourceCard } from '../../catalog/components/SourceCard';
import { useCatalog } from '../../catalog/hooks';
import { getEntry } from '../../catalog/lookup';
import type { Checklist, ChecklistStep, LifeEventId } from '../../catalog/schema';
import type { DateCategory } from '../../domain/trackedDate';
import { useTranslator } from '../../i18n/translator';
import { useRecord, useStore } from '../../store/hooks';
import { getTickId, setMark } from '../../store/markActions';
import { BodyText } from '../../ui/BodyText';
import { Button, InlineButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { RevealedView } from '../../ui/RevealingScrollView';
import { CheckMark } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const DATE_CATEGORY_BY_LIFE_EVENT: Partial<Record<LifeEventId, DateCategory>> = {
  newBaby: 'family',
  death: 'family',
  arriving: 'immigration',
};

interface StepDetailsProps {
  checklist: Checklist;
  step: ChecklistStep;
}

function StepDetails({ checklist, step }: StepDetailsProps): ReactElement {
  const { t, language } = useTranslator();
  const navigation = useNavigation();
  const { services } = useCatalog();
  const service = step.serviceId === undefined ? undefined : getEntry(services, step.serviceId);

  function addDate(): void {
    const preset = {
      title: step.title[language],
      category: DATE_CATEGORY_BY_LIFE_EVENT[checklist.lifeEvent] ?? 'other',
    };
    navigation.navigate(
      'DateEditor',
      step.templateId === undefined ? { preset } : { templateId: step.templateId },
    );
  }

  return (
    <View style={styles.details}>
      <ChangesOftenNotice changesOften={step.changesOften} />
      <BodyText body={step.body[language]} />
      {service && (
        <View>
          <PhoneGroup phoneIds={service.phoneIds} isFlush />
          <InlineButton
            label={t('checklists.openService', { name: service.name[language] })}
            onPress={() => navigation.navigate('Service', { id: service.id })}
            isUnderlined
          />
        </View>
      )}
      <SourceCard sourceId={step.sourceId} />
      {step.hasDeadline && (
        <Button variant="tonal" icon="calendar-plus" label={t('dates.addToMyDates')} onPress={addDate} />
      )}
    </View>
  );
}

interface StepItemProps extends StepDetailsProps {
  isOpen: boolean;
  onOpenChange: (openStepId: string | null) => void;
}

export const StepItem = memo(function StepItem({
  checklist,
  step,
  isOpen,
  onOpenChange,
}: StepItemProps): ReactElement {
  const { language } = useTranslator();
  const { isTextLarge } = useTheme();
  const { haptics } = useAdapters();
  const store = useStore();
  const tickId = getTickId(checklist.id, step.id);
  const isTicked = useRecord(store.checklistTicks, tickId) !== undefined;
  const title = step.title[language];

  function toggleTick(): void {
    setMark(store, 'checklistTicks', tickId, !isTicked);
    haptics.playLightImpact();
  }

  return (
    <RevealedView isRevealed={isOpen}>
      <View style={styles.header}>
        <Touchable
          role="checkbox"
          label={title}
          aria-checked={isTicked}
          onPress={toggleTick}
          style={styles.tick}
        >
          <CheckMark isChecked={isTicked} />
        </Touchable>
        <Touchable
          label={title}
          aria-expanded={isOpen}
          onPress={() => onOpenChange(isOpen ? null : step.id)}
          style={[styles.toggle, isTextLarge && styles.tightToggle]}
        >
          <Text
            variant={isTextLarge ? 'secondaryStrong' : 'bodyStrong'}
            color={isTicked ? 'textMuted' : 'text'}
            style={styles.title}
          >
            {title}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={isTextLarge ? 14 : 20} />
        </Touchable>
      </View>
      {isOpen && <StepDetails checklist={checklist} step={step} />}
    </RevealedView>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', minHeight: 56, paddingStart: spacing.xs },
  tick: { alignItems: 'center', justifyContent: 'center' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingEnd: spacing.lg,
  },
  tightToggle: { gap: spacing.xs, paddingEnd: spacing.sm },
  title: { flex: 1 },
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
