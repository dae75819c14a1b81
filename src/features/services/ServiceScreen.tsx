import type { ReactElement } from 'react';
import { ChecklistRow, GuideRow } from '../../catalog/components/EntryRows';
import { PhoneGroup } from '../../catalog/components/PhoneGroup';
import { SaveButton } from '../../catalog/components/SaveButton';
import { LIFE_EVENT_TONES } from '../../catalog/components/tones';
import { useSourceLink } from '../../catalog/components/useSourceLink';
import { useCatalog } from '../../catalog/hooks';
import { getEntry } from '../../catalog/lookup';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IconBadge } from '../../ui/Icon';
import { Group, Section } from '../../ui/layout';
import { PageTitle } from '../../ui/PageTitle';
import { InfoRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';

export function ServiceScreen({ route }: ScreenProps<'Service'>): ReactElement {
  const { t, language, direction } = useTranslator();
  const catalog = useCatalog();
  const service = getEntry(catalog.services, route.params.id);
  const { siteName, host, reviewLabel, languageLabel, openPage } = useSourceLink(service.sourceId);
  const checklists = catalog.checklists.filter(({ lifeEvent }) => service.lifeEvents.includes(lifeEvent));

  return (
    <Screen footer={<Button icon="arrow-up-right" label={t('services.openPage')} onPress={openPage} />}>
      <ScreenHeader>
        <SaveButton kind="service" id={service.id} />
      </ScreenHeader>
      <IconBadge name={service.icon} tone={LIFE_EVENT_TONES[service.lifeEvents[0]]} size={60} />
      <PageTitle title={service.name[language]} summary={service.line[language]} />
      <PhoneGroup phoneIds={service.phoneIds} isTtyShown />
      <Group>
        {service.phoneIds.length === 0 && (
          <InfoRow
            icon="phone"
            tone="other"
            title={t('services.noPhoneTitle')}
            subtitle={t('services.noPhoneMessage')}
          />
        )}
        <InfoRow
          icon="landmark"
          tone="other"
          title={siteName}
          subtitle={languageLabel === undefined ? host : `${host} · ${languageLabel}`}
        >
          <Text variant="caption" color="textMuted">
            {reviewLabel}
          </Text>
        </InfoRow>
        {language !== 'fr' && (
          <InfoRow
            icon="languages"
            tone="immigration"
            title={isolateLeftToRight(service.name.fr, direction)}
            subtitle={t('services.frenchName')}
          />
        )}
      </Group>
      {(service.guideId !== undefined || checklists.length > 0) && (
        <Section heading={t('common.related')}>
          <Group>
            {service.guideId !== undefined && <GuideRow id={service.guideId} />}
            {checklists.map(({ id }) => (
              <ChecklistRow key={id} id={id} />
            ))}
          </Group>
        </Section>
      )}
    </Screen>
  );
}
