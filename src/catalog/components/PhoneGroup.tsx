import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/translator';
import { useLinkOpener } from '../../links/linkOpener';
import { IconButton, InlineButton } from '../../ui/Button';
import { IconBadge } from '../../ui/Icon';
import { Group } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { joinLabels, Touchable } from '../../ui/Touchable';
import { useCopyText } from '../../ui/useCopyText';
import { useCatalog } from '../hooks';
import { getEntry, getPhoneLines } from '../lookup';
import { useCallLabel } from './useCallLabel';

interface PhoneRowProps {
  number: string;
  description: string;
  isFlush: boolean;
}

function PhoneRow({ number, description, isFlush }: PhoneRowProps): ReactElement {
  const { t } = useTranslator();
  const { isTextLarge } = useTheme();
  const linkOpener = useLinkOpener();
  const copyText = useCopyText();
  const getCallLabel = useCallLabel();

  return (
    <View style={[styles.row, isTextLarge && styles.stackedRow, !isFlush && styles.padded]}>
      <Touchable
        label={joinLabels(t('phones.call', { number }), description)}
        onPress={() => void linkOpener.callNumber(number)}
        onLongPress={() => copyText(number)}
        style={[styles.callButton, !isTextLarge && styles.fill]}
      >
        {!isTextLarge && <IconBadge name="phone" tone="primary" />}
        <View style={styles.fill}>
          <Text variant={isTextLarge ? 'secondaryStrong' : 'bodyStrong'} color="primary">
            {getCallLabel(number)}
          </Text>
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        </View>
      </Touchable>
      {isTextLarge ? (
        <InlineButton
          label={t('links.copyNumber')}
          accessibleName={t('phones.copy', { number })}
          onPress={() => copyText(number)}
          isUnderlined
        />
      ) : (
        <IconButton icon="copy" label={t('phones.copy', { number })} onPress={() => copyText(number)} />
      )}
    </View>
  );
}

interface PhoneGroupProps {
  phoneIds: string[];
  isTtyShown?: boolean;
  /** Drops the side padding, for a group inside a card. */
  isFlush?: boolean;
}

export function PhoneGroup({
  phoneIds,
  isTtyShown = false,
  isFlush = false,
}: PhoneGroupProps): ReactElement | null {
  const { t, language } = useTranslator();
  const { phones } = useCatalog();
  if (phoneIds.length === 0) return null;

  const rows = phoneIds.flatMap((phoneId) => {
    const phone = getEntry(phones, phoneId);
    const label = phone.label[language];
    const voiceRows = getPhoneLines(phone, language).map(({ number, lineLanguage }) => ({
      number,
      description:
        lineLanguage === null || lineLanguage === language
          ? label
          : `${label} · ${t(`phones.lineIn.${lineLanguage}`)}`,
    }));
    const ttyRows =
      isTtyShown && phone.ttyNumber !== null
        ? [{ number: phone.ttyNumber, description: t('phones.tty') }]
        : [];
    return [...voiceRows, ...ttyRows];
  });

  return (
    <Group>
      {rows.map((row, index) => (
        <PhoneRow key={index} {...row} isFlush={isFlush} />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  padded: { paddingStart: spacing.lg, paddingEnd: spacing.xs },
  callButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  fill: { flex: 1 },
});
