export const typography = {
  display: { fontSize: 30, lineHeight: 38, fontFamily: 'ReadexPro_600SemiBold' },
  title: { fontSize: 22, lineHeight: 30, fontFamily: 'ReadexPro_600SemiBold' },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: 'ReadexPro_600SemiBold' },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontFamily: 'ReadexPro_500Medium' },
  body: { fontSize: 16, lineHeight: 25, fontFamily: 'ReadexPro_400Regular' },
  secondary: { fontSize: 14, lineHeight: 21, fontFamily: 'ReadexPro_400Regular' },
  secondaryStrong: { fontSize: 14, lineHeight: 21, fontFamily: 'ReadexPro_500Medium' },
  label: { fontSize: 13, lineHeight: 18, fontFamily: 'ReadexPro_500Medium' },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: 'ReadexPro_400Regular' },
} as const;

export type TextVariant = keyof typeof typography;

/** Readex Pro's Arabic letters descend below its declared metrics, and a phone clips them. */
export const ARABIC_MIN_LINE_HEIGHT_RATIO = 1.75;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const radius = { control: 14, card: 20, hero: 24, pill: 999 } as const;
export const MIN_TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;

export const lightColors = {
  background: '#F6F5F0',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEBE4',
  text: '#14211E',
  textMuted: '#54615D',
  divider: '#E4E3DB',
  outline: '#7C8884',
  primary: '#0B6154',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEFE9',
  hero: '#0C4039',
  onHero: '#FFFFFF',
  onHeroMuted: '#B5D6CE',
  heroTrack: '#2C5F57',
  accent: '#FFD37D',
  onAccent: '#2E2100',
  warning: '#7A4B00',
  warningContainer: '#FDEFD0',
  danger: '#B3261E',
  dangerContainer: '#FCE7E4',
  family: '#A3345A',
  familyContainer: '#FBE6EC',
  immigration: '#3F4BAA',
  immigrationContainer: '#E6E9FB',
  document: '#7A4B00',
  documentContainer: '#FDEFD0',
  other: '#46555F',
  otherContainer: '#E6EBEE',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0D1413',
  surface: '#18211F',
  surfaceMuted: '#242F2C',
  text: '#EDF2F0',
  textMuted: '#A3B1AD',
  divider: '#2A3633',
  outline: '#788682',
  primary: '#7BD8C4',
  onPrimary: '#05302A',
  primaryContainer: '#173A34',
  hero: '#12493F',
  onHero: '#FFFFFF',
  onHeroMuted: '#B5D6CE',
  heroTrack: '#33695F',
  accent: '#FFD37D',
  onAccent: '#2E2100',
  warning: '#F6CB7B',
  warningContainer: '#3A2D12',
  danger: '#FFB4AB',
  dangerContainer: '#46201C',
  family: '#F7AEC5',
  familyContainer: '#41212D',
  immigration: '#B8C0FF',
  immigrationContainer: '#262B52',
  document: '#F6CB7B',
  documentContainer: '#3A2D12',
  other: '#BCC9D2',
  otherContainer: '#28323A',
};
