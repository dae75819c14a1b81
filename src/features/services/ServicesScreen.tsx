import { type ReactElement, useMemo, useState } from 'react';
import { ServiceRow } from '../../catalog/components/EntryRows';
import { NoResults } from '../../catalog/components/NoResults';
import { ResultCount } from '../../catalog/components/ResultCount';
import { useSavedPartition } from '../../catalog/components/SaveButton';
import { useCatalog, useCatalogSearch } from '../../catalog/hooks';
import { getEntry } from '../../catalog/lookup';
import type { LifeEventId, Service } from '../../catalog/schema';
import { useTranslator } from '../../i18n/translator';
import { Banner } from '../../ui/Banner';
import { Chip, ChipGroup } from '../../ui/Chip';
import { SearchField } from '../../ui/fields/SearchField';
import { GroupedList } from '../../ui/GroupedList';
import { ScreenFrame } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';

/** Keeps the services of `lifeEventId`, led by those for which it is the main life event. */
function filterByLifeEvent(services: Service[], lifeEventId: LifeEventId, isRanked: boolean): Service[] {
  const matches = services.filter(({ lifeEvents }) => lifeEvents.includes(lifeEventId));
  if (isRanked) return matches;
  return matches.sort(
    (left, right) => left.lifeEvents.indexOf(lifeEventId) - right.lifeEvents.indexOf(lifeEventId),
  );
}

const renderService = ({ id }: Service): ReactElement => <ServiceRow id={id} />;

export function ServicesScreen(): ReactElement {
  const { t, language } = useTranslator();
  const { isTextLarge } = useTheme();
  const { services, lifeEvents } = useCatalog();
  const [query, setQuery] = useState('');
  const [lifeEventId, setLifeEventId] = useState<LifeEventId | null>(null);
  const { results, isWaitingForIndex } = useCatalogSearch(query, 'service');

  const shownServices = useMemo(() => {
    const matches = results?.map(({ id }) => getEntry(services, id)) ?? services;
    return lifeEventId === null ? matches : filterByLifeEvent(matches, lifeEventId, results !== null);
  }, [results, services, lifeEventId]);
  const { saved, others } = useSavedPartition('service', shownServices);
  const hiddenCount = results ? results.length - shownServices.length : 0;

  const groups = useMemo(() => {
    if (results || saved.length === 0) return [{ items: shownServices }];
    return [
      { heading: t('saved.heading'), items: saved },
      { heading: t('services.others'), items: others },
    ];
  }, [results, shownServices, saved, others, t]);

  function clearFilters(): void {
    setQuery('');
    setLifeEventId(null);
  }

  // With large text the chips would fill the screen, and hide the results of a search.
  const areChipsShown = !isTextLarge || results === null || lifeEventId !== null;
  const header = (
    <>
      {areChipsShown && (
        <ChipGroup label={t('services.lifeEvents')}>
          {lifeEvents.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name[language]}
              isSelected={id === lifeEventId}
              onPress={() => setLifeEventId(id === lifeEventId ? null : id)}
            />
          ))}
        </ChipGroup>
      )}
      {hiddenCount > 0 && (
        <Banner
          tone="primary"
          message={t('services.hiddenMatches', { count: hiddenCount })}
          actions={[{ label: t('services.showAllMatches'), onPress: () => setLifeEventId(null) }]}
        />
      )}
      <ResultCount count={shownServices.length} />
    </>
  );

  return (
    <ScreenFrame>
      <SearchField
        label={t('services.search')}
        value={query}
        isBusy={isWaitingForIndex}
        onChangeText={setQuery}
      />
      <GroupedList
        groups={groups}
        scrollResetKey={results}
        header={header}
        renderItem={renderService}
        emptyContent={
          hiddenCount === 0 && <NoResults clearLabel={t('services.clearFilters')} onClear={clearFilters} />
        }
      />
    </ScreenFrame>
  );
}
