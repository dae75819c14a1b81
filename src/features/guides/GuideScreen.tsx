import type { ReactElement } from 'react';
import { ServiceRow } from '../../catalog/components/EntryRows';
import { InformationNotice } from '../../catalog/components/InformationNotice';
import { SaveButton } from '../../catalog/components/SaveButton';
import { TOPIC_TONES } from '../../catalog/components/tones';
import { useCatalog } from '../../catalog/hooks';
import { getEntry } from '../../catalog/lookup';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
import { Group, Section, Wrap } from '../../ui/layout';
import { PageTitle } from '../../ui/PageTitle';
import { Pill } from '../../ui/Pill';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { GuideSectionView } from './GuideSectionView';
import { useReadAloud } from './useReadAloud';

const FIRST_SCREEN_SECTION_COUNT = 1;

export function GuideScreen({ route }: ScreenProps<'Guide'>): ReactElement {
  const { t, language } = useTranslator();
  const guide = getEntry(useCatalog().guides, route.params.id);
  const { state, startReading, stopReading, dismissProblem } = useReadAloud([
    `${guide.title[language]}.\n${guide.summary[language]}`,
    ...guide.sections.map(({ heading, body }) => `${heading[language]}.\n${body[language]}`),
  ]);

  // Passage 0 is the title, so section N is passage N + 1.
  const sections = guide.sections.map((section, index) => (
    <GuideSectionView
      key={index}
      section={section}
      isBeingRead={state.status === 'reading' && state.passageIndex === index + 1}
    />
  ));

  function renderFooter(): ReactElement | null {
    if (state.status === 'idle') return null;
    if (state.status === 'reading')
      return <Button icon="circle-stop" label={t('readAloud.stop')} onPress={stopReading} />;
    return (
      <Banner
        tone="warning"
        icon="volume-2"
        message={t(`readAloud.${state.status}`)}
        onDismiss={dismissProblem}
        isAnnounced
      />
    );
  }

  return (
    <Screen footer={renderFooter()}>
      <ScreenHeader>
        {state.status !== 'reading' && (
          <IconButton icon="volume-2" color="primary" label={t('readAloud.start')} onPress={startReading} />
        )}
        <SaveButton kind="guide" id={guide.id} />
      </ScreenHeader>
      <Wrap>
        <Pill tone={TOPIC_TONES[guide.topic]} label={t(`guides.topics.${guide.topic}`)} />
      </Wrap>
      <PageTitle title={guide.title[language]} summary={guide.summary[language]} />
      {sections.slice(0, FIRST_SCREEN_SECTION_COUNT)}
      <Deferred>
        {sections.slice(FIRST_SCREEN_SECTION_COUNT)}
        {guide.serviceIds.length > 0 && (
          <Section heading={t('common.related')}>
            <Group>
              {guide.serviceIds.map((id) => (
                <ServiceRow key={id} id={id} />
              ))}
            </Group>
          </Section>
        )}
        <InformationNotice />
      </Deferred>
    </Screen>
  );
}
