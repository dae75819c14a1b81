import type { ReactElement } from 'react';
import { useTranslator } from '../../i18n/translator';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function NoResults({
  clearLabel,
  onClear,
}: {
  clearLabel: string;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <EmptyState title={t('search.noResultsTitle')} message={t('search.noResultsMessage')}>
      <Button variant="tonal" label={clearLabel} onPress={onClear} />
    </EmptyState>
  );
}
