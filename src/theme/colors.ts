const lightColors = {
  background: '#FBF9F3',
  surface: '#FFFFFF',
  border: '#E4E2DA',
  text: '#131C31',
  textSecondary: '#5B6577',
  primary: '#06756E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF3F0',
  warning: '#835A00',
  warningContainer: '#FBF0D4',
  error: '#B42318',
  errorContainer: '#FDE9E7',
  success: '#17703A',
  successContainer: '#E2F4E8',
  neutralContainer: '#F0EEE7',
  digestBackground: '#0B3B3A',
  onDigest: '#FFFFFF',
  onDigestSecondary: '#BFDCD8',
  digestAccent: '#F0C566',
  inverseSurface: '#131C31',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#4FD1C5',
  scrim: 'rgba(10, 14, 24, 0.55)',
  shadow: 'rgba(19, 28, 49, 0.22)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...lightColors,
  background: '#0E1420',
  surface: '#182031',
  border: '#283247',
  text: '#ECEFF4',
  textSecondary: '#9BA6B8',
  primary: '#4FD1C5',
  onPrimary: '#06231F',
  primaryContainer: '#123734',
  warning: '#F0C566',
  warningContainer: '#3A2F12',
  error: '#FF9C92',
  errorContainer: '#40201E',
  success: '#7ADB9B',
  successContainer: '#15341F',
  neutralContainer: '#222C40',
  inverseSurface: '#ECEFF4',
  onInverseSurface: '#131C31',
  inversePrimary: '#06756E',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: darkColors,
};

export const TONE_COLORS = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  neutral: { foreground: 'textSecondary', background: 'neutralContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
