import type { ReactElement } from 'react';
import { useTranslator } from '../../i18n/translator';
import { Text } from '../../ui/Text';

/** The disclaimer that ends a guide, a checklist or a term. */
export function InformationNotice(): ReactElement {
  const { t } = useTranslator();
  return (
    <Text variant="caption" color="textMuted" isCentered>
      {t('disclaimer.footer')}
    </Text>
  );
}
