export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { sm: 4, md: 8, lg: 12, xl: 16, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

/** Keeps lines readable on a tablet. */
export const COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} as const;

// Each name is both the file's, which Android uses, and the PostScript name, which iOS uses.
export const FONTS = {
  regular: 'ReadexPro-Regular',
  medium: 'ReadexPro-Medium',
  bold: 'ReadexPro-SemiBold',
  quran: 'AmiriQuran-Regular',
} as const;

export const TYPE = {
  caption: { fontSize: 12, lineHeight: 18 },
  detail: { fontSize: 14, lineHeight: 21 },
  body: { fontSize: 16, lineHeight: 25 },
  heading: { fontSize: 18, lineHeight: 27 },
  large: { fontSize: 20, lineHeight: 30 },
  title: { fontSize: 24, lineHeight: 36 },
  figure: { fontSize: 32, lineHeight: 44 },
} as const;

const CONSTANT = {
  skyTop: '#1E1B4B',
  skyBottom: '#4338CA',
  skyGold: '#E9C46A',
  skyTrack: '#FFFFFF33',
  skyLine: '#FFFFFF73',
  eidTop: '#053B2F',
  eidBottom: '#066A4F',
  onSky: '#FFFFFF',
  onSkySoft: '#E0E7FF',
  bubble: '#4F46E5',
  scrim: '#080A1A99',
};

const LIGHT = {
  ...CONSTANT,
  page: '#FAFBFC',
  card: '#FFFFFF',
  inset: '#EFEFF4',
  line: '#E2E8F0',
  text: '#2D3748',
  secondary: '#5A6478',
  brand: '#4F46E5',
  onBrand: '#FFFFFF',
  gold: '#8A5A00',
  parchment: '#FFFBEF',
  teal: '#0F766E',
  violet: '#7C3AED',
  rose: '#BE185D',
  success: '#047857',
  danger: '#BE123C',
};

export type Palette = typeof LIGHT;
export type Tone = keyof Palette;

const DARK: Palette = {
  ...CONSTANT,
  page: '#0F1226',
  card: '#191D38',
  inset: '#242948',
  line: '#2C3256',
  text: '#ECEEF8',
  secondary: '#A6ADC8',
  brand: '#A5B4FC',
  onBrand: '#1E1B4B',
  gold: '#E9C46A',
  parchment: '#211F33',
  teal: '#5EEAD4',
  violet: '#C4B5FD',
  rose: '#F9A8D4',
  success: '#34D399',
  danger: '#FB7185',
};

export const PALETTES = { light: LIGHT, dark: DARK };
export type Scheme = keyof typeof PALETTES;

/** The wash of a colour behind an icon or a chosen row. */
export const tint = (color: string): string => `${color}1F`;
