const fixedColors = {
  brandSurface: '#12301F',
  onBrand: '#FFFFFF',
  onBrandMuted: '#B9CFC3',
  brandOverlay: 'rgba(255, 255, 255, 0.14)',
  brandHighlight: '#3DC98A',
  accent: '#F2CB6B',
  star: '#D9A21B',
  badge: '#D92D20',
  photoControl: 'rgba(255, 255, 255, 0.95)',
  onPhotoControl: '#18382C',
  photoTint: 'rgba(12, 20, 17, 0.45)',
  photoScrim: 'rgba(12, 20, 17, 0.62)',
  photoErrorScrim: 'rgba(122, 24, 16, 0.82)',
  black: '#000000',
  shadow: 'rgba(12, 20, 17, 0.12)',
  transparent: 'transparent',
};

const lightColors = {
  ...fixedColors,
  background: '#F1F4F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F4F2',
  border: '#DCE7E0',
  outline: '#84978E',
  text: '#18382C',
  textMuted: '#52675E',
  primary: '#098653',
  onPrimary: '#FFFFFF',
  primaryMuted: '#B1E9D0',
  primaryContainer: '#E3F3EA',
  onPrimaryContainer: '#066B42',
  warningContainer: '#FCF1D6',
  onWarningContainer: '#7A5200',
  errorContainer: '#FDECEA',
  onErrorContainer: '#B42318',
  infoContainer: '#E7EFFC',
  onInfoContainer: '#1D4FA8',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...fixedColors,
  background: '#0C1411',
  surface: '#17221D',
  surfaceMuted: '#22302A',
  border: '#2B3B34',
  outline: '#667A70',
  text: '#EAF3EE',
  textMuted: '#9DB1A7',
  primary: '#3DC98A',
  onPrimary: '#06210F',
  primaryMuted: '#235C42',
  primaryContainer: '#16382A',
  onPrimaryContainer: '#5FDBA2',
  warningContainer: '#3A2F12',
  onWarningContainer: '#F2CB6B',
  errorContainer: '#3D1A17',
  onErrorContainer: '#FF9B8F',
  infoContainer: '#182A47',
  onInfoContainer: '#9CC0FF',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** Background and foreground pairs, each with a text contrast of at least 4.5. */
export const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  plain: { background: 'transparent', foreground: 'textMuted' },
  selected: { background: 'text', foreground: 'surface' },
  neutral: { background: 'surfaceMuted', foreground: 'textMuted' },
  success: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
  info: { background: 'infoContainer', foreground: 'onInfoContainer' },
  accent: { background: 'accent', foreground: 'brandSurface' },
  brand: { background: 'brandOverlay', foreground: 'onBrand' },
  brandAccent: { background: 'brandOverlay', foreground: 'accent' },
  photo: { background: 'photoControl', foreground: 'onPhotoControl' },
  scrim: { background: 'photoScrim', foreground: 'onBrand' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

export const EPC_COLORS = {
  A: '#2DB673',
  B: '#56C660',
  C: '#A3D65C',
  D: '#FFD83D',
  E: '#FCB36B',
  F: '#F58F3B',
  G: '#F2626B',
};

export const TYPOGRAPHY = {
  hero: { fontFamily: 'Montserrat-Bold', fontSize: 40, lineHeight: 46 },
  display: {
    fontFamily: 'Montserrat-Bold',
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: 'Montserrat-Bold',
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: 'Montserrat-SemiBold', fontSize: 17, lineHeight: 24 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 22 },
  chip: { fontFamily: 'Inter-Medium', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 16 },
  labelStrong: { fontFamily: 'Inter-SemiBold', fontSize: 12, lineHeight: 16 },
  tab: {
    fontFamily: 'Inter-Medium',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: -0.2,
  },
};

export const SPACING = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};
export type SpacingName = keyof typeof SPACING;

export const RADII = {
  chip: 12,
  input: 14,
  panel: 18,
  section: 24,
  sheet: 28,
  round: 999,
};

export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const TAB_BAR_HEIGHT = 64;
export const MAX_FONT_SCALE = 2;
