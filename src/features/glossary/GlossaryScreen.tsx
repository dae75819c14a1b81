import { type ReactElement, useMemo, useState } from 'react';
import { TermRow } from '../../catalog/components/EntryRows';
import { NoResults } from '../../catalog/components/NoResults';
import { ResultCount } from '../../catalog/components/ResultCount';
import { useCatalog, useCatalogSearch } from '../../catalog/hooks';
import type { GlossaryTerm } from '../../catalog/schema';
import { normalizeText } from '../../domain/textNormalization';
import { useTranslator } from '../../i18n/translator';
import { SearchField } from '../../ui/fields/SearchField';
import { GroupedList, type ListGroup } from '../../ui/GroupedList';
import { ScreenFrame } from '../../ui/Screen';
import { Text } from '../../ui/Text';

function groupByInitial(terms: GlossaryTerm[]): ListGroup<{ id: string }>[] {
  const entries = terms
    .map(({ id, name }) => ({ id, sortKey: normalizeText(name.fr).toUpperCase() }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  const initials = [...new Set(entries.map(({ sortKey }) => sortKey.charAt(0)))];
  return initials.map((heading) => ({
    heading,
    items: entries.filter(({ sortKey }) => sortKey.startsWith(heading)),
  }));
}

const renderTerm = ({ id }: { id: string }): ReactElement => <TermRow id={id} />;

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslator();
  const { glossary } = useCatalog();
  const [query, setQuery] = useState('');
  const { results, isWaitingForIndex } = useCatalogSearch(query, 'term');
  const groups = useMemo(
    () => (results ? [{ items: results }] : groupByInitial(glossary)),
    [results, glossary],
  );
  const introduction = (
    <Text variant="secondary" color="textMuted">
      {t('glossary.introduction')}
    </Text>
  );

  return (
    <ScreenFrame>
      <SearchField
        label={t('glossary.search')}
        value={query}
        isBusy={isWaitingForIndex}
        onChangeText={setQuery}
      />
      <GroupedList
        groups={groups}
        scrollResetKey={results}
        header={results ? <ResultCount count={results.length} /> : introduction}
        renderItem={renderTerm}
        emptyContent={<NoResults clearLabel={t('search.clearAndRetry')} onClear={() => setQuery('')} />}
      />
    </ScreenFrame>
  );
}
