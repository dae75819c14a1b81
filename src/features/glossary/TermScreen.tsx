import type { ReactElement } from 'react';
import { GuideRow, ServiceRow, TemplateRow } from '../../catalog/components/EntryRows';
import { InformationNotice } from '../../catalog/components/InformationNotice';
import { SourceCard } from '../../catalog/components/SourceCard';
import { useCatalog } from '../../catalog/hooks';
import { getEntry } from '../../catalog/lookup';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { Group, Section, Wrap } from '../../ui/layout';
import { PageTitle } from '../../ui/PageTitle';
import { Pill } from '../../ui/Pill';
import { InfoRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const LETTER_DEADLINE_TEMPLATE_ID = 'letter-deadline';

export function TermScreen({ route }: ScreenProps<'Term'>): ReactElement {
  const { t, language } = useTranslator();
  const { name, abbreviations, meaning, sourceId, guideId, serviceId } = getEntry(
    useCatalog().glossary,
    route.params.id,
  );
  const hasOwnName = language !== 'fr' && language !== 'en';

  return (
    <Screen>
      <Wrap>
        <Pill tone="document" label={t('glossary.title')} />
      </Wrap>
      <PageTitle title={name.fr} summary={hasOwnName ? name[language] : undefined} />
      <Text>{meaning[language]}</Text>
      <Group>
        <InfoRow icon="languages" tone="immigration" title={name.en} subtitle={t('glossary.englishName')} />
        {abbreviations.length > 0 && (
          <InfoRow
            icon="book-a"
            tone="document"
            title={abbreviations.join(' · ')}
            subtitle={t('glossary.abbreviations')}
          />
        )}
      </Group>
      <SourceCard sourceId={sourceId} />
      <Section heading={t('common.related')}>
        <Group>
          {guideId !== undefined && <GuideRow id={guideId} />}
          {serviceId !== undefined && <ServiceRow id={serviceId} />}
          <TemplateRow id={LETTER_DEADLINE_TEMPLATE_ID} />
        </Group>
      </Section>
      <InformationNotice />
    </Screen>
  );
}
