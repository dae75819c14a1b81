import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslator } from '../../i18n/translator';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Wrap } from '../../ui/layout';
import { IconLine, Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { joinLabels, Touchable } from '../../ui/Touchable';
import type { ChangesOften } from '../schema';
import { useSourceLink } from './useSourceLink';

export function SourceCard({ sourceId }: { sourceId: string }): ReactElement {
  const { t } = useTranslator();
  const { colors, isTextLarge } = useTheme();
  const { siteName, pageTitle, host, reviewLabel, isUnchecked, languageLabel, openPage } =
    useSourceLink(sourceId);

  return (
    <Touchable
      role="link"
      label={joinLabels(t('sources.openPage'), pageTitle, siteName, languageLabel, reviewLabel)}
      onPress={openPage}
      style={[styles.card, { backgroundColor: colors.surfaceMuted }]}
    >
      <Text variant="secondaryStrong">{pageTitle ?? siteName}</Text>
      <Text variant="secondary" color="textMuted">
        {pageTitle === undefined ? host : `${siteName}\n${host}`}
      </Text>
      {isUnchecked ? (
        <IconLine icon="triangle-alert" color="warning">
          {reviewLabel}
        </IconLine>
      ) : (
        <Text variant="caption" color="textMuted">
          {reviewLabel}
        </Text>
      )}
      <Wrap style={styles.actionRow}>
        <Text variant="secondaryStrong" color="primary" style={isTextLarge && styles.underlined}>
          {t('sources.openPage')}
        </Text>
        {!isTextLarge && <Icon name="arrow-up-right" color="primary" size={16} />}
        {languageLabel !== undefined && <Pill tone="immigration" label={languageLabel} />}
      </Wrap>
    </Touchable>
  );
}

export function ChangesOftenNotice({
  changesOften,
}: {
  changesOften: ChangesOften | undefined;
}): ReactElement | null {
  const { t, formatPartialDate } = useTranslator();
  if (!changesOften) return null;
  const { asOf } = changesOften;
  const message =
    asOf === null
      ? t('sources.changesOften')
      : t('sources.changesOftenAsOf', { date: formatPartialDate(asOf) });
  return <Banner tone="warning" icon="clock" message={message} />;
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'flex-start',
    borderRadius: radius.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  underlined: { textDecorationLine: 'underline' },
  actionRow: { marginTop: spacing.xs, rowGap: spacing.xs, maxWidth: '100%' },
});
