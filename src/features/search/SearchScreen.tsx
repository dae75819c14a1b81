import { type ReactElement, useMemo, useState } from 'react';
import { ChecklistRow, GuideRow, ServiceRow, TemplateRow, TermRow } from '../../catalog/components/EntryRows';
import { NoResults } from '../../catalog/components/NoResults';
import { ResultCount } from '../../catalog/components/ResultCount';
import { useCatalogSearch } from '../../catalog/hooks';
import type { SearchKind, SearchResult } from '../../catalog/search';
import { useTranslator } from '../../i18n/translator';
import { Chip, ChipGroup } from '../../ui/Chip';
import { SearchField } from '../../ui/fields/SearchField';
import { GroupedList } from '../../ui/GroupedList';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { ScreenFrame } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const ROWS = {
  guide: GuideRow,
  checklist: ChecklistRow,
  service: ServiceRow,
  term: TermRow,
  template: TemplateRow,
};
const EXAMPLE_KEYS = ['job', 'permit', 'baby', 'healthCard', 'letter', 'moving'] as const;

/** Each group starts this short, so that the best result of every kind is near the top. */
const COLLAPSED_RESULT_COUNT = 3;

type ListItem = SearchResult | { kind: 'more'; id: SearchKind; hiddenCount: number };

function listGroupItems(results: SearchResult[], kind: SearchKind, isExpanded: boolean): ListItem[] {
  const matches = results.filter((result) => result.kind === kind);
  const hiddenCount = matches.length - COLLAPSED_RESULT_COUNT;
  if (isExpanded || hiddenCount <= 1) return matches;
  return [...matches.slice(0, COLLAPSED_RESULT_COUNT), { kind: 'more', id: kind, hiddenCount }];
}

function SearchExamples({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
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

export function SearchScreen(): ReactElement {
  const { t } = useTranslator();
  const [query, setQuery] = useState('');
  const { results, isWaitingForIndex } = useCatalogSearch(query);
  const [expandedKinds, setExpandedKinds] = useState<SearchKind[]>([]);

  const groups = useMemo(() => {
    const kindsByRank = [...new Set(results?.map(({ kind }) => kind))];
    return kindsByRank.map((kind) => ({
      heading: t(`search.kinds.${kind}`),
      items: listGroupItems(results ?? [], kind, expandedKinds.includes(kind)),
    }));
  }, [results, expandedKinds, t]);

  function changeQuery(text: string): void {
    setQuery(text);
    if (expandedKinds.length > 0) setExpandedKinds([]);
  }

  function renderItem(item: ListItem): ReactElement {
    if (item.kind === 'more') {
      return (
        <Row
          title={t('search.showMore', { hiddenCount: item.hiddenCount })}
          titleColor="primary"
          trailing={<Icon name="chevron-down" color="primary" />}
          onPress={() => setExpandedKinds([...expandedKinds, item.id])}
        />
      );
    }
    const ResultRow = ROWS[item.kind];
    return <ResultRow id={item.id} />;
  }

  return (
    <ScreenFrame>
      <SearchField
        label={t('search.everything')}
        value={query}
        isBusy={isWaitingForIndex}
        onChangeText={changeQuery}
        autoFocus
      />
      <GroupedList
        groups={groups}
        scrollResetKey={query}
        header={results && <ResultCount count={results.length} />}
        renderItem={renderItem}
        emptyContent={
          results ? (
            <NoResults clearLabel={t('search.clearAndRetry')} onClear={() => changeQuery('')} />
          ) : (
            <SearchExamples onSelect={setQuery} />
          )
        }
      />
    </ScreenFrame>
  );
}
