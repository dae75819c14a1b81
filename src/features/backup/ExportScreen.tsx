import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { useToday } from '../../adapters/useClock';
import { isolateLeftToRight } from '../../i18n/bidi';
import { useTranslator } from '../../i18n/translator';
import { useObservable } from '../../state/useObservable';
import { useStore } from '../../store/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Group, Stack } from '../../ui/layout';
import { InfoRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useSnackbar } from '../../ui/snackbarController';
import { Text } from '../../ui/Text';
import { useCopyText } from '../../ui/useCopyText';
import { createExportText } from './exportFile';
import { formatRecoveryKey } from './recoveryKey';

function RecoveryKeyCard({ keyText }: { keyText: string }): ReactElement {
  const { t, direction } = useTranslator();
  const copyText = useCopyText();
  const groups = keyText.split('-');
  return (
    <Card>
      <Text variant="bodyStrong" isHeading>
        {t('backup.recoveryKey')}
      </Text>
      <Stack gap="none">
        {[groups.slice(0, 4), groups.slice(4)].map((lineGroups, index) => (
          <Text key={index} variant="title" color="primary" isCentered>
            {isolateLeftToRight(lineGroups.join(' '), direction)}
          </Text>
        ))}
      </Stack>
      <Text variant="secondary" color="textMuted">
        {t('backup.keyHint')}
      </Text>
      <Button variant="tonal" icon="copy" label={t('backup.copyKey')} onPress={() => copyText(keyText)} />
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslator();
  const { files, random } = useAdapters();
  const store = useStore();
  const snackbar = useSnackbar();
  const today = useToday();
  const recoveryKey = useObservable(store.recoveryKey);
  const [hasKeyFailed, setHasKeyFailed] = useState(false);

  const loadKey = useCallback((): void => {
    store.recoveryKey.loadOrCreate().then(
      () => setHasKeyFailed(false),
      () => setHasKeyFailed(true),
    );
  }, [store]);
  useEffect(loadKey, [loadKey]);

  function shareExport(): void {
    createExportText(store, random)
      .then((text) =>
        files.share({ name: `${t('backup.fileName')}-${today}.json`, mimeType: 'application/json', text }),
      )
      .catch(() => snackbar.show(t('common.shareFailed')));
  }

  return (
    <Screen
      footer={
        <Button
          icon="share"
          label={t('backup.share')}
          isDisabled={recoveryKey === null}
          onPress={shareExport}
        />
      }
    >
      <Text color="textMuted">{t('backup.introduction')}</Text>
      {hasKeyFailed && (
        <Banner
          tone="danger"
          message={t('backup.keyFailed')}
          actions={[{ label: t('common.tryAgain'), onPress: loadKey }]}
          isAnnounced
        />
      )}
      {recoveryKey && <RecoveryKeyCard keyText={formatRecoveryKey(recoveryKey)} />}
      <Group>
        <InfoRow
          icon="file-text"
          tone="document"
          title={t('backup.readable.title')}
          subtitle={t('backup.readable.body')}
        />
        <InfoRow
          icon="lock"
          tone="primary"
          title={t('backup.encrypted.title')}
          subtitle={t('backup.encrypted.body')}
        />
      </Group>
    </Screen>
  );
}
