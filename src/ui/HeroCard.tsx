import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero, gap: spacing.md },
  summary: { gap: 2 },
  captionRow: { justifyContent: 'space-between', rowGap: spacing.xs, marginBottom: spacing.xs },
});
