import type { ReactElement } from 'react';
import { useTranslator } from '../../i18n/translator';
import { Group, Wrap } from '../../ui/layout';
import { Pill } from '../../ui/Pill';
import { InfoRow } from '../../ui/Row';
import { Text } from '../../ui/Text';

const DISCLOSURES = [
  { key: 'reads', icon: 'scan-text', tone: 'immigration' },
  { key: 'why', icon: 'calendar-search', tone: 'document' },
  { key: 'keeps', icon: 'shield-check', tone: 'primary' },
  { key: 'acts', icon: 'hand', tone: 'family' },
] as const;

const STATUS_PILLS = {
  off: { tone: 'other', icon: 'circle' },
  waiting: { tone: 'warning', icon: 'hourglass' },
  on: { tone: 'primary', icon: 'check' },
  revoked: { tone: 'other', icon: 'circle' },
  unsupported: { tone: 'warning', icon: 'triangle-alert' },
} as const;

export function StatusHeading({ status }: { status: keyof typeof STATUS_PILLS }): ReactElement {
  const { t } = useTranslator();
  return (
    <>
      <Wrap>
        <Pill {...STATUS_PILLS[status]} label={t(`assisted.statuses.${status}`)} />
      </Wrap>
      <Text variant="title" isHeading>
        {t(`assisted.headings.${status}`)}
      </Text>
    </>
  );
}

/** What the mode reads, why, what it keeps, and that it never acts. */
export function Disclosures(): ReactElement {
  const { t } = useTranslator();
  return (
    <Group>
      {DISCLOSURES.map(({ key, icon, tone }) => (
        <InfoRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`assisted.${key}.title`)}
          subtitle={t(`assisted.${key}.body`)}
        />
      ))}
    </Group>
  );
}
