import { type ReactElement, useState } from 'react';
import { useCatalogSearch } from '../../catalog/hooks';
import { useTranslator } from '../../i18n/translator';
import { SearchField } from '../../ui/fields/SearchField';
import { ScreenFrame } from '../../ui/Screen';
import { SearchResultList } from './SearchResultList';

export function SearchScreen(): ReactElement {
  const { t } = useTranslator();
  const [query, setQuery] = useState('');
  const { results, isWaitingForIndex } = useCatalogSearch(query);

  return (
    <ScreenFrame>
      <SearchField
        label={t('search.everything')}
        value={query}
        isBusy={isWaitingForIndex}
        onChangeText={setQuery}
        autoFocus
      />
      <SearchResultList results={results} onQueryChange={setQuery} />
    </ScreenFrame>
  );
}
