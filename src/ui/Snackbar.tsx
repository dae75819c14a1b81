import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../i18n/translator';
import { useObservable } from '../state/useObservable';
import { IconButton, InlineButton } from './Button';
import { Notice } from './layout';
import { useSnackbar } from './snackbarController';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

export function Snackbar(): ReactElement | null {
  const { colors, isTextLarge } = useTheme();
  const { t } = useTranslator();
  const snackbar = useSnackbar();
  const message = useObservable(snackbar);
  if (!message) return null;

  function handleUndo(): void {
    snackbar.dismiss();
    message?.undo?.();
  }

  return (
    <Notice>
      <View style={[styles.snackbar, { backgroundColor: colors.text }]}>
        <Text
          variant="secondary"
          color="background"
          style={[styles.text, isTextLarge && message.undo && styles.fullWidth]}
        >
          {message.text}
        </Text>
        {message.undo && (
          <InlineButton label={t('common.undo')} color="background" onPress={handleUndo} isUnderlined />
        )}
        <IconButton icon="x" label={t('common.close')} color="background" onPress={snackbar.dismiss} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radius.control,
  },
  text: { flexGrow: 1, flexBasis: 0, paddingVertical: spacing.sm },
  fullWidth: { flexBasis: '100%', paddingEnd: spacing.lg },
});
