import type { ReactElement } from 'react';
import { useTranslator } from '../../i18n/translator';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Section } from '../../ui/layout';
import { Text } from '../../ui/Text';

const EXAMPLE_KEYS = ['job', 'permit', 'baby', 'healthCard', 'letter', 'moving'] as const;

export function SearchExamples({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <Section heading={t('search.examplesHeading')}>
      <Text variant="secondary" color="textMuted">
        {t('search.introduction')}
      </Text>
      <ChipGroup label={t('search.examplesHeading')}>
        {EXAMPLE_KEYS.map((key) => (
          <Chip
            key={key}
            label={t(`search.examples.${key}`)}
            onPress={() => onSelect(t(`search.examples.${key}`))}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
