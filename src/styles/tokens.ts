import type {TextStyle} from 'react-native';

import type {ColorFamily} from '../lib/api/generated';

export const lightColors = {
  background: '#FBF7F1',
  surface: '#FFFFFF',
  surfaceMuted: '#F1EADF',
  surfaceTinted: '#F7E3D3',
  border: '#E2D8C8',
  controlTrack: '#9A9286',
  text: '#22252E',
  textMuted: '#67635C',
  primary: '#173A6B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DEE8F6',
  accent: '#B0402C',
  success: '#35683F',
  successContainer: '#E1EDDD',
  warning: '#6E4B08',
  warningContainer: '#F9E9C4',
  scrim: 'rgba(21, 24, 31, 0.68)',
  onScrim: '#FFFFFF',
  viewerBackground: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#15181F',
  surface: '#1E222B',
  surfaceMuted: '#282D38',
  surfaceTinted: '#33271F',
  border: '#373D4B',
  controlTrack: '#69707F',
  text: '#F3EEE6',
  textMuted: '#A9ABB3',
  primary: '#9DB9DD',
  onPrimary: '#10233F',
  primaryContainer: '#1F2F48',
  accent: '#F0937E',
  success: '#9CCBA0',
  successContainer: '#213526',
  warning: '#F0CE85',
  warningContainer: '#3A2F16',
};

export const familyColors: Record<Exclude<ColorFamily, 'multi'>, string> = {
  red: '#B8362F',
  orange: '#D9772F',
  yellow: '#E0B23C',
  green: '#5F8560',
  blue: '#2E5EAA',
  purple: '#8468B0',
  pink: '#E3A0AC',
  brown: '#7A5238',
  grey: '#97989C',
  black: '#2B2C31',
  white: '#F3ECDD',
};

export const avatarColors = [
  '#C7D7EE',
  '#C9DAC4',
  '#F2CBC4',
  '#EADFC8',
  '#DCD2EE',
  '#F4DDA8',
];

/** Each value is the PostScript name, and the file name, of a font in assets/fonts. */
export const fonts = {
  serif: 'Fraunces-SemiBold',
  serifItalic: 'Fraunces-Italic',
  sans: 'Figtree-Regular',
  sansItalic: 'Figtree-Italic',
  sansStrong: 'Figtree-SemiBold',
};

// fontWeight also selects the weight of the system font, which draws Korean.
const serif = {fontFamily: fonts.serif, fontWeight: '600'} as const;
const sansStrong = {fontFamily: fonts.sansStrong, fontWeight: '600'} as const;
const sans = {fontFamily: fonts.sans, fontWeight: '400'} as const;

export const typography = {
  screenTitle: {...serif, fontSize: 32, lineHeight: 38},
  headline: {...serif, fontSize: 24, lineHeight: 30},
  sectionTitle: {...serif, fontSize: 20, lineHeight: 26},
  cardTitle: {...serif, fontSize: 17, lineHeight: 22},
  body: {...sans, fontSize: 16, lineHeight: 23},
  bodyStrong: {...sansStrong, fontSize: 16, lineHeight: 23},
  control: {...sansStrong, fontSize: 14, lineHeight: 20},
  caption: {...sans, fontSize: 13, lineHeight: 20},
  label: {...sansStrong, fontSize: 13, lineHeight: 20},
  badge: {...sansStrong, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  xlarge: 24,
  xxlarge: 32,
};

export const radii = {field: 12, card: 16, photo: 20, sheet: 24, pill: 999};

export const sizes = {
  screenMargin: 16,
  touchTarget: 44,
  field: 48,
  button: 52,
  chip: 36,
  header: 56,
};
