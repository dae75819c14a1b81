import { type ReactElement, useMemo, useState } from 'react';
import { ChecklistRow, GuideRow, ServiceRow, TemplateRow, TermRow } from '../../catalog/components/EntryRows';
import { NoResults } from '../../catalog/components/NoResults';
import { ResultCount } from '../../catalog/components/ResultCount';
import { useSearchResults } from '../../catalog/hooks';
import type { SearchResult } from '../../catalog/search';
import { useTranslator } from '../../i18n/translator';
import { Chip, ChipGroup } from '../../ui/Chip';
import { SearchField } from '../../ui/fields/SearchField';
import { GroupedList } from '../../ui/GroupedList';
import { Section } from '../../ui/layout';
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

function renderResult({ kind, id }: SearchResult): ReactElement {
  const ResultRow = ROWS[kind];
  return <ResultRow id={id} />;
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
  const results = useSearchResults(query);

  // Groups follow the rank of their best result, so the best answers stay near the top.
  const groups = useMemo(() => {
    const kinds = [...new Set(results?.map(({ kind }) => kind))];
    return kinds.map((kind) => ({
      heading: t(`search.kinds.${kind}`),
      items: results?.filter((result) => result.kind === kind) ?? [],
    }));
  }, [results, t]);

  return (
    <ScreenFrame>
      <SearchField label={t('search.everything')} value={query} onChangeText={setQuery} autoFocus />
      <GroupedList
        groups={groups}
        scrollResetKey={query}
        header={results && <ResultCount count={results.length} />}
        renderItem={renderResult}
        emptyContent={
          results ? (
            <NoResults clearLabel={t('search.clearAndRetry')} onClear={() => setQuery('')} />
          ) : (
            <SearchExamples onSelect={setQuery} />
          )
        }
      />
    </ScreenFrame>
  );
}
