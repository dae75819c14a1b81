import { type ReactElement, useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useTranslator } from '../../i18n/translator';
import { TYPING_PAUSE_MS } from '../../ui/fields/ValidatedTextField';
import { Text } from '../../ui/Text';

/** Shows the number of results, and announces it once typing pauses. */
export function ResultCount({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslator();
  const { screenReader } = useAdapters();
  const label = count === 0 ? t('search.noResultsTitle') : t('search.resultCount', { count });

  useEffect(() => {
    const timeout = setTimeout(() => screenReader.announce(label), TYPING_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [label, screenReader]);

  if (count === 0) return null;
  return (
    <Text variant="label" color="textMuted">
      {label}
    </Text>
  );
}
