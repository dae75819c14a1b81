import type { ReactElement } from 'react';
import { useTranslator } from '../../i18n/translator';
import { useSetting, useStore } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Group } from '../../ui/layout';
import { PageTitle } from '../../ui/PageTitle';
import { InfoRow } from '../../ui/Row';
import { Screen } from '../../ui/Screen';

const POINTS = [
  { key: 'affiliation', icon: 'landmark', tone: 'immigration' },
  { key: 'advice', icon: 'scale', tone: 'document' },
  { key: 'privacy', icon: 'lock', tone: 'primary' },
] as const;

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslator();
  const { settings, getTimestamp } = useStore();
  const isAccepted = useSetting('disclaimerAcceptedAt') !== null;
  const acceptDisclaimer = (): void => settings.update({ disclaimerAcceptedAt: getTimestamp() });

  return (
    <Screen footer={!isAccepted && <Button label={t('disclaimer.accept')} onPress={acceptDisclaimer} />}>
      <PageTitle title={t('disclaimer.title')} />
      <Group>
        {POINTS.map(({ key, icon, tone }) => (
          <InfoRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`disclaimer.${key}.title`)}
            subtitle={t(`disclaimer.${key}.body`)}
          />
        ))}
      </Group>
    </Screen>
  );
}
