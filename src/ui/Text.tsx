import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useAdapters } from '../adapters/adapters';
import { toRightToLeftParagraph } from '../i18n/bidi';
import { useTranslator } from '../i18n/translator';
import { useTheme } from './theme';
import { ARABIC_MIN_LINE_HEIGHT_RATIO, type ColorName, type TextVariant, typography } from './tokens';

// Headings still follow the system's text size, but from a smaller base, so that long words fit a line.
const LARGE_TEXT_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  display: 'heading',
  title: 'heading',
};

export function useTextStyle(variant: TextVariant): TextStyle {
  const { isTextLarge } = useTheme();
  const { language } = useTranslator();
  const style = typography[(isTextLarge && LARGE_TEXT_VARIANTS[variant]) || variant];
  if (language !== 'ar') return style;
  return { ...style, lineHeight: Math.ceil(style.fontSize * ARABIC_MIN_LINE_HEIGHT_RATIO) };
}

interface TextProps extends Pick<NativeTextProps, 'style' | 'selectable' | 'accessibilityLanguage'> {
  children: string;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  isHeading?: boolean;
}

export function Text({
  children,
  variant = 'body',
  color = 'text',
  isCentered,
  isHeading,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { language, direction } = useTranslator();
  const { layout } = useAdapters();
  const textAlign = isCentered ? 'center' : layout.startTextAlign;

  return (
    <NativeText
      accessibilityLanguage={language}
      role={isHeading ? 'heading' : undefined}
      style={[
        useTextStyle(variant),
        { color: colors[color], textAlign, flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
      {...props}
    >
      {direction === 'rtl' ? toRightToLeftParagraph(children) : children}
    </NativeText>
  );
}
