import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TemplateRow } from '../../catalog/components/EntryRows';
import { PhoneGroup } from '../../catalog/components/PhoneGroup';
import { ChangesOftenNotice, SourceCard } from '../../catalog/components/SourceCard';
import type { GuideSection } from '../../catalog/schema';
import { useTranslator } from '../../i18n/translator';
import { BodyText } from '../../ui/BodyText';
import { Group, Wrap } from '../../ui/layout';
import { Pill } from '../../ui/Pill';
import { RevealedView } from '../../ui/RevealingScrollView';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

interface GuideSectionViewProps {
  section: GuideSection;
  isBeingRead: boolean;
}

export const GuideSectionView = memo(function GuideSectionView({
  section,
  isBeingRead,
}: GuideSectionViewProps): ReactElement {
  const { t, language } = useTranslator();
  return (
    <RevealedView isRevealed={isBeingRead} style={styles.section}>
      <Wrap>
        <Text variant="heading" color={isBeingRead ? 'primary' : 'text'} isHeading>
          {section.heading[language]}
        </Text>
        {isBeingRead && <Pill tone="primary" icon="volume-2" label={t('readAloud.reading')} />}
      </Wrap>
      <ChangesOftenNotice changesOften={section.changesOften} />
      <BodyText body={section.body[language]} />
      <PhoneGroup phoneIds={section.phoneIds} />
      {section.sourceIds.map((sourceId) => (
        <SourceCard key={sourceId} sourceId={sourceId} />
      ))}
      {section.templateId !== undefined && (
        <Group>
          <TemplateRow id={section.templateId} />
        </Group>
      )}
    </RevealedView>
  );
});

const styles = StyleSheet.create({ section: { gap: 10, marginTop: spacing.md } });
