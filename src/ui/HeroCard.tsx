import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { IconName } from './icons';
import { Wrap } from './layout';
import { Pill, type PillProps } from './Pill';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';

/** The one dark card of a screen, for the next thing due. With `link`, the whole card is a button. */
export function HeroCard({
  children,
  link,
}: PropsWithChildren<{ link?: { label: string; onPress: () => void } }>): ReactElement {
  const { colors, isTextLarge } = useTheme();
  const style = [
    styles.card,
    { backgroundColor: colors.hero, padding: isTextLarge ? spacing.md : spacing.xl },
  ];
  if (!link) return <View style={style}>{children}</View>;
  return (
    <Touchable {...link} style={style}>
      {children}
    </Touchable>
  );
}

interface HeroSummaryProps {
  caption: string;
  title: string;
  highlight: string;
  status?: PillProps;
}

export function HeroSummary({ caption, title, highlight, status }: HeroSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <Wrap style={styles.captionRow}>
        <Text variant="secondary" color="onHeroMuted">
          {caption}
        </Text>
        {status && <Pill {...status} />}
      </Wrap>
      <Text variant="title" color="onHero">
        {title}
      </Text>
      <Text variant="bodyStrong" color="accent">
        {highlight}
      </Text>
    </View>
  );
}

export function HeroInvitation({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.summary}>
      <Text variant="title" color="onHero" isHeading>
        {title}
      </Text>
      <Text variant="secondary" color="onHeroMuted">
        {message}
      </Text>
    </View>
  );
}

export interface HeroAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Secondary actions. Each row of buttons fills the card's width, however their labels wrap. */
export function HeroActions({ actions }: { actions: HeroAction[] }): ReactElement {
  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <View key={action.icon} style={styles.action}>
          <Button variant="heroTonal" isCompact {...action} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
  summary: { gap: 2 },
  captionRow: { justifyContent: 'space-between', rowGap: spacing.xs, marginBottom: spacing.xs },
});
