import { type ReactElement, useMemo, useState } from 'react';
import { GuideRow } from '../../catalog/components/EntryRows';
import { useSavedPartition } from '../../catalog/components/SaveButton';
import { useCatalog } from '../../catalog/hooks';
import { GUIDE_TOPICS, type Guide, type GuideTopic } from '../../catalog/schema';
import { useTranslator } from '../../i18n/translator';
import type { ScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/Button';
import { ChipChoice } from '../../ui/Chip';
import { GroupedList, type ListGroup } from '../../ui/GroupedList';
import { Group } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { ScreenFrame } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

const FILTERS = ['all', ...GUIDE_TOPICS] as const;

const renderGuide = ({ id }: Guide): ReactElement => <GuideRow id={id} />;

export function GuidesScreen({ navigation }: ScreenProps<'Guides'>): ReactElement {
  const { t } = useTranslator();
  const { guides } = useCatalog();
  const { saved } = useSavedPartition('guide', guides);
  const [filter, setFilter] = useState<GuideTopic | 'all'>('all');

  const groups = useMemo(() => {
    const toGroup = (topic: GuideTopic): ListGroup<Guide> => ({
      heading: t(`guides.topics.${topic}`),
      items: guides.filter((guide) => guide.topic === topic),
    });
    if (filter !== 'all') return [toGroup(filter)];
    return [{ heading: t('saved.heading'), items: saved }, ...GUIDE_TOPICS.map(toGroup)];
  }, [guides, saved, filter, t]);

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
        renderItem={renderGuide}
        header={
          <>
            <Group>
              <Row
                icon="book-a"
                tone="document"
                title={t('glossary.title')}
                subtitle={t('glossary.summary')}
                onPress={() => navigation.navigate('Glossary')}
              />
            </Group>
            <ChipChoice
              label={t('guides.filter')}
              options={FILTERS}
              value={filter}
              getOptionLabel={(option) => t(`guides.filters.${option}`)}
              onChange={setFilter}
            />
          </>
        }
      />
    </ScreenFrame>
  );
}
