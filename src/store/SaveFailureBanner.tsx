import type { ReactElement } from 'react';
import { useTranslator } from '../i18n/translator';
import { useObservable } from '../state/useObservable';
import { Banner } from '../ui/Banner';
import { Notice } from '../ui/layout';
import { useStore } from './hooks';

export function SaveFailureBanner(): ReactElement | null {
  const { t } = useTranslator();
  const { persistence } = useStore();
  if (useObservable(persistence.saveStatus) !== 'failed') return null;
  return (
    <Notice>
      <Banner
        tone="danger"
        title={t('saving.failed')}
        message={t('saving.failedMessage')}
        actions={[{ label: t('common.tryAgain'), onPress: () => void persistence.flush() }]}
        isAnnounced
      />
    </Notice>
  );
}
