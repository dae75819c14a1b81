import { createContext, useContext } from 'react';
import { type ColorName, type Colors, darkColors, lightColors, spacing } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  fontScale: number;
  /** Tiles and paired fields become one column. */
  isSingleColumn: boolean;
  /** So few letters fit on a line that decoration gives way to text. */
  isTextLarge: boolean;
  /** The space between the screen's edge and its content. */
  gutter: number;
}

const MIN_TWO_COLUMN_WIDTH = 330;
const MIN_DECORATED_WIDTH = 250;

export function createTheme(isDark: boolean, width: number, fontScale: number): Theme {
  const textWidth = width / fontScale;
  const isTextLarge = textWidth < MIN_DECORATED_WIDTH;
  return {
    isDark,
    fontScale,
    colors: isDark ? darkColors : lightColors,
    isSingleColumn: textWidth < MIN_TWO_COLUMN_WIDTH,
    isTextLarge,
    gutter: isTextLarge ? spacing.md : spacing.xl,
  };
}

export const ThemeContext = createContext<Theme>(createTheme(false, MIN_TWO_COLUMN_WIDTH, 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** A colour that has a matching container colour. */
export type Tone = 'primary' | 'family' | 'immigration' | 'document' | 'other' | 'warning' | 'danger';

export function getContainerColor(tone: Tone): ColorName {
  return `${tone}Container`;
}
