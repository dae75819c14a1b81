import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { ChecklistRow, GuideRow, ServiceRow, TemplateRow, TermRow } from '../../catalog/components/EntryRows';
import { NoResults } from '../../catalog/components/NoResults';
import { ResultCount } from '../../catalog/components/ResultCount';
import type { SearchKind, SearchResult } from '../../catalog/search';
import { useTranslator } from '../../i18n/translator';
import { GroupedList } from '../../ui/GroupedList';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SearchExamples } from './SearchExamples';

const ROWS = {
  guide: GuideRow,
  checklist: ChecklistRow,
  service: ServiceRow,
  term: TermRow,
  template: TemplateRow,
};

/** Each group starts this short, so that the best result of every kind is near the top. */
const COLLAPSED_RESULT_COUNT = 3;

type ListItem = SearchResult | { kind: 'more'; id: SearchKind; hiddenCount: number };

function listGroupItems(results: SearchResult[], kind: SearchKind, isExpanded: boolean): ListItem[] {
  const matches = results.filter((result) => result.kind === kind);
  const hiddenCount = matches.length - COLLAPSED_RESULT_COUNT;
  if (isExpanded || hiddenCount <= 1) return matches;
  return [...matches.slice(0, COLLAPSED_RESULT_COUNT), { kind: 'more', id: kind, hiddenCount }];
}

interface SearchResultListProps {
  results: SearchResult[] | null;
  onQueryChange: (query: string) => void;
}

/** Memoized, so that a keystroke first renders the search box alone. */
export const SearchResultList = memo(function SearchResultList({
  results,
  onQueryChange,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslator();
  const [expandedKinds, setExpandedKinds] = useState<SearchKind[]>([]);
  if (results === null && expandedKinds.length > 0) setExpandedKinds([]);

  const groups = useMemo(() => {
    const kindsByRank = [...new Set(results?.map(({ kind }) => kind))];
    return kindsByRank.map((kind) => ({
      heading: t(`search.kinds.${kind}`),
      items: listGroupItems(results ?? [], kind, expandedKinds.includes(kind)),
    }));
  }, [results, expandedKinds, t]);

  const renderItem = useCallback(
    (item: ListItem): ReactElement => {
      if (item.kind === 'more') {
        return (
          <Row
            title={t('search.showMore', { hiddenCount: item.hiddenCount })}
            titleColor="primary"
            trailing={<Icon name="chevron-down" color="primary" />}
            onPress={() => setExpandedKinds((kinds) => [...kinds, item.id])}
          />
        );
      }
      const ResultRow = ROWS[item.kind];
      return <ResultRow id={item.id} />;
    },
    [t],
  );

  return (
    <GroupedList
      groups={groups}
      scrollResetKey={results}
      header={results && <ResultCount count={results.length} />}
      renderItem={renderItem}
      emptyContent={
        results ? (
          <NoResults clearLabel={t('search.clearAndRetry')} onClear={() => onQueryChange('')} />
        ) : (
          <SearchExamples onSelect={onQueryChange} />
        )
      }
    />
  );
});
