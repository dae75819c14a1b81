import { type ReactElement, useMemo } from 'react';
import { GuideRow } from '../../catalog/components/EntryRows';
import { useSavedPartition } from '../../catalog/components/SaveButton';
import { useCatalog } from '../../catalog/hooks';
import { GUIDE_TOPICS } from '../../catalog/schema';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/Button';
import { GroupedList } from '../../ui/GroupedList';
import { Group } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { ScreenFrame } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function GuidesScreen({ navigation }: ScreenProps<'Guides'>): ReactElement {
  const { t } = useTranslator();
  const { guides } = useCatalog();
  const { saved } = useSavedPartition('guide', guides);
  const groups = useMemo(
    () => [
      { heading: t('saved.heading'), items: saved },
      ...GUIDE_TOPICS.map((topic) => ({
        heading: t(`guides.topics.${topic}`),
        items: guides.filter((guide) => guide.topic === topic),
      })),
    ],
    [guides, saved, t],
  );

  return (
    <ScreenFrame>
      <ScreenHeader>
        <IconButton
          icon="search"
          color="primary"
          label={t('search.title')}
          onPress={() => navigation.navigate('Search')}
        />
      </ScreenHeader>
      <GroupedList
        groups={groups}
        renderItem={({ id }) => <GuideRow id={id} />}
        header={
          <Group>
            <Row
              icon="book-a"
              tone="document"
              title={t('glossary.title')}
              subtitle={t('glossary.summary')}
              onPress={() => navigation.navigate('Glossary')}
            />
          </Group>
        }
      />
    </ScreenFrame>
  );
}
