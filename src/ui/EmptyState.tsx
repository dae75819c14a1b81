import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

/** Two tilted cards on a disc, with `icon` on the front one. */
function Illustration({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
      <View style={[styles.card, styles.backCard, { backgroundColor: colors.accent }]} />
      <View style={[styles.card, styles.frontCard, { backgroundColor: colors.hero }]}>
        <Icon name={icon} color="onHero" size={44} />
      </View>
    </View>
  );
}

interface EmptyStateProps extends PropsWithChildren {
  /** Omit it where the keyboard leaves no room for an illustration. */
  icon?: IconName;
  title: string;
  titleVariant?: 'title' | 'display';
  message: string;
}

export function EmptyState({
  icon,
  title,
  titleVariant = 'title',
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { isTextLarge } = useTheme();
  return (
    <View style={styles.emptyState}>
      {icon && !isTextLarge && <Illustration icon={icon} />}
      <Text variant={titleVariant} isHeading isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: { gap: spacing.sm, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  extra: { marginTop: spacing.sm },
  disc: {
    width: 164,
    height: 164,
    borderRadius: radius.pill,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  card: {
    position: 'absolute',
    width: 92,
    height: 112,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backCard: { transform: [{ translateX: 18 }, { translateY: 6 }, { rotate: '10deg' }] },
  frontCard: { transform: [{ translateX: -10 }, { translateY: -2 }, { rotate: '-6deg' }] },
});
