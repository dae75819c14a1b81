import type { ReactElement } from 'react';
import { useTranslator } from '../../i18n/translator';
import { useLinkOpener } from '../../links/linkOpener';
import { Button } from '../../ui/Button';
import { useOptionalCatalog } from '../hooks';
import { getEntry, getSourcePage } from '../lookup';

export function OpenReportingPageButton({
  variant,
}: {
  variant: 'accent' | 'filled' | 'heroText';
}): ReactElement | null {
  const { t, language } = useTranslator();
  const linkOpener = useLinkOpener();
  const catalog = useOptionalCatalog();
  if (!catalog) return null;
  const { url } = getSourcePage(getEntry(catalog.sources, catalog.reportingSourceId), language);
  return (
    <Button
      variant={variant}
      icon="arrow-up-right"
      label={t('reports.openPage')}
      onPress={() => void linkOpener.openPage(url)}
    />
  );
}
