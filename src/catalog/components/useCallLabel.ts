import { isolateLeftToRight } from '../../i18n/bidi';
import { useTranslator } from '../../i18n/translator';
import { useTheme } from '../../ui/theme';

/** With large text the number gets a line of its own, so that it does not break at a hyphen. */
export function useCallLabel(): (number: string) => string {
  const { t, direction } = useTranslator();
  const { isTextLarge } = useTheme();
  return (number) =>
    t('phones.call', { number: `${isTextLarge ? '\n' : ''}${isolateLeftToRight(number, direction)}` });
}
