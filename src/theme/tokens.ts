// Plain data only: tailwind.config.ts and the browser extension import this file.

const palette = {
  white: '#FFFFFF',
  gray50: '#F3F4F5',
  gray75: '#F1F2F4',
  gray100: '#E4E6E8',
  gray300: '#AAAEB5',
  gray400: '#92969D',
  gray500: '#6A6E75',
  gray600: '#5A5E64',
  gray650: '#44484E',
  gray700: '#34373C',
  gray800: '#292B2F',
  gray850: '#1F2124',
  gray900: '#191B1D',
  gray950: '#151618',
  green50: '#E6F5ED',
  green400: '#4CC38A',
  green600: '#147A4B',
  green900: '#143325',
  green950: '#06281A',
  amber400: '#F2C037',
  amber600: '#B87D00',
  red400: '#FF7A63',
  red600: '#CF3722',
} as const;

const lightColors = {
  ground: palette.white,
  raised: palette.white,
  sunken: palette.gray50,
  /** A control that sits on a sunken surface, such as the selected segment. */
  control: palette.white,
  ink: palette.gray900,
  muted: palette.gray600,
  faint: palette.gray500,
  hairline: palette.gray100,
  accent: palette.green600,
  onAccent: palette.white,
  accentTint: palette.green50,
  titleBar: palette.green600,
  onTitleBar: palette.white,
  star: palette.amber600,
  danger: palette.red600,
  onDanger: palette.white,
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;
export type Scheme = 'light' | 'dark';

const darkColors: Colors = {
  ground: palette.gray950,
  raised: palette.gray850,
  sunken: palette.gray800,
  control: palette.gray650,
  ink: palette.gray75,
  muted: palette.gray300,
  faint: palette.gray400,
  hairline: palette.gray700,
  accent: palette.green400,
  onAccent: palette.green950,
  accentTint: palette.green900,
  titleBar: palette.gray850,
  onTitleBar: palette.gray75,
  star: palette.amber400,
  danger: palette.red400,
  onDanger: palette.gray950,
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const COLORS: Record<Scheme, Colors> = { light: lightColors, dark: darkColors };

export const RADII = { tag: 8, button: 12, card: 16, sheet: 24 } as const;

export const SIZES = { gutter: 20, touch: 44, row: 56, column: 680 } as const;

export const SHADOWS = {
  control: '0 1px 3px rgba(0, 0, 0, 0.14)',
  card: '0 6px 16px rgba(6, 40, 26, 0.18)',
  sheet: '0 -6px 28px rgba(0, 0, 0, 0.16)',
} as const;

/** One family per weight: the name is both the PostScript name (iOS) and the file name (Android). */
export const FONTS = {
  regular: 'PretendardJP-Regular',
  medium: 'PretendardJP-Medium',
  semibold: 'PretendardJP-SemiBold',
  bold: 'PretendardJP-Bold',
} as const;

export const TEXT_STYLES = {
  headline: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
  label: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  detailLabel: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  footnoteLabel: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Passage font size for each value of the `fontStep` setting. */
export const PASSAGE_FONT_SIZES = { 1: 19, 2: 23, 3: 28 } as const;

/** Upper bounds on the system font scale. Bars have a fixed width to share between their labels. */
export const MAX_FONT_SCALE = { content: 2, bar: 1.25 } as const;

/** Ruby font size and row height, as multiples of the passage font size. */
export const RUBY_SCALE = 0.5;
export const ROW_HEIGHT_SCALE = 2.15;
