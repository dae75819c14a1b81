import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../i18n/translator';
import { IconButton, InlineButton } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Wrap } from './layout';
import { Text } from './Text';
import { getContainerColor, useTheme } from './theme';
import { radius, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = { primary: 'info', warning: 'triangle-alert', danger: 'circle-alert' } as const;

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  message: string;
  title?: string;
  icon?: IconName;
  actions?: BannerAction[];
  /** For a banner that appears in answer to something that the user did. */
  isAnnounced?: boolean;
  /** Adds a close button. */
  onDismiss?: () => void;
}

export function Banner({
  tone,
  message,
  title,
  icon = DEFAULT_ICONS[tone],
  actions = [],
  isAnnounced,
  onDismiss,
}: BannerProps): ReactElement {
  const { colors, isTextLarge } = useTheme();
  const { t } = useTranslator();
  useAnnouncement(isAnnounced ? message : undefined);

  return (
    <View
      style={[
        styles.banner,
        actions.length > 0 && styles.withActions,
        { backgroundColor: colors[getContainerColor(tone)] },
      ]}
    >
      {!isTextLarge && <Icon name={icon} color={tone} />}
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="secondaryStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={tone}>
          {message}
        </Text>
        <Wrap gap="xl">
          {actions.map((action) => (
            <InlineButton key={action.label} {...action} color={tone} isUnderlined />
          ))}
        </Wrap>
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="x" color={tone} label={t('common.close')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  withActions: { paddingBottom: 0 },
  dismiss: { margin: -spacing.md, marginStart: -spacing.sm },
  texts: { flex: 1 },
});
