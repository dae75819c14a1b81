import { type ReactElement, useState } from 'react';
import { useTranslator } from '../../i18n/translator';
import { useStore } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { MessageScreen } from '../../ui/MessageScreen';
import { DeleteAllDataScreen } from './DeleteAllDataScreen';

/** Offers a retry. Starting over is offered only after a retry has failed, and never for newer data. */
export function LoadFailureScreen({ status }: { status: 'failed' | 'newerFormat' }): ReactElement {
  const { t } = useTranslator();
  const { persistence } = useStore();
  const [hasRetried, setHasRetried] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  if (isDeleting) return <DeleteAllDataScreen onCancel={() => setIsDeleting(false)} />;

  return (
    <MessageScreen
      isHeaderless
      icon={status === 'failed' ? 'circle-alert' : 'download'}
      title={t(`startup.${status}.title`)}
      message={t(`startup.${status}.message`)}
      footer={
        <Button
          label={t('common.tryAgain')}
          onPress={() => void persistence.load().then(() => setHasRetried(true))}
        />
      }
      secondaryFooter={
        hasRetried &&
        status === 'failed' && (
          <Button variant="dangerText" label={t('startup.startOver')} onPress={() => setIsDeleting(true)} />
        )
      }
    >
      {hasRetried && <Banner tone="warning" message={t(`startup.${status}.stillFailing`)} isAnnounced />}
    </MessageScreen>
  );
}
