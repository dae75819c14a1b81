import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useTranslator } from '../../i18n/translator';
import { Group } from '../../ui/layout';
import { InfoRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslator();
  const { device } = useAdapters();
  return (
    <Screen>
      <Group>
        <InfoRow
          icon="shield-check"
          tone="primary"
          title={t('privacy.collection.title')}
          subtitle={t('privacy.collection.body')}
        />
        <InfoRow
          icon="lock"
          tone="immigration"
          title={t('privacy.notes.title')}
          subtitle={t('privacy.notes.body')}
        />
        <InfoRow
          icon="bell"
          tone="document"
          title={t('privacy.notifications.title')}
          subtitle={t('privacy.notifications.body')}
        />
        <InfoRow
          icon="upload"
          tone="other"
          title={t('privacy.backups.title')}
          subtitle={t(`privacy.backups.${device.platform}`)}
        />
      </Group>
    </Screen>
  );
}
