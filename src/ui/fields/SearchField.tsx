import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/translator';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { useContentColumnStyle } from '../Screen';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../tokens';
import { Touchable } from '../Touchable';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isBusy: boolean;
  autoFocus?: boolean;
}

/** A search box that stays above a list. */
export function SearchField({ label, isBusy, ...inputProps }: SearchFieldProps): ReactElement {
  const { colors, isTextLarge } = useTheme();
  const { t } = useTranslator();
  return (
    <View style={[useContentColumnStyle(), styles.container]}>
      <View style={[styles.box, { backgroundColor: colors.surfaceMuted }]}>
        {isBusy ? (
          <ActivityIndicator aria-label={t('search.busy')} color={colors.primary} />
        ) : (
          <Icon name="search" />
        )}
        <Input
          role="searchbox"
          aria-label={label}
          // A placeholder cannot wrap.
          placeholder={isTextLarge ? t('search.title') : label}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          {...inputProps}
        />
        {inputProps.value !== '' && (
          <IconButton icon="x" label={t('search.clear')} onPress={() => inputProps.onChangeText('')} />
        )}
      </View>
    </View>
  );
}

/** Looks like a search box, and opens the screen that has one. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.box, styles.button, { backgroundColor: colors.surfaceMuted }]}
    >
      <Icon name="search" />
      <Text color="textMuted">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_TARGET,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radius.hero,
  },
  button: { paddingVertical: spacing.sm, paddingEnd: spacing.lg },
});
