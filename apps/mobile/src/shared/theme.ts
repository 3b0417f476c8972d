import { StyleSheet, useColorScheme } from 'react-native';

/** The colours of one status: `text` is legible on `container`. */
interface ToneColors {
  text: string;
  container: string;
  accent: string;
  border: string;
}

export type Tone = 'red' | 'orange' | 'green' | 'grey' | 'blue' | 'brand';

const lightTones: Record<Tone, ToneColors> = {
  red: { text: '#AE2A20', container: '#FDE7E3', accent: '#E5533F', border: '#F3B2A9' },
  orange: { text: '#94480A', container: '#FFEBD2', accent: '#F28C1E', border: '#F9CB9A' },
  green: { text: '#3A6B1B', container: '#EAF5DA', accent: '#6FAF35', border: '#D3E5BC' },
  grey: { text: '#59625D', container: '#ECEEEA', accent: '#98A19B', border: '#E7DFD1' },
  blue: { text: '#1C5A72', container: '#DDEEF4', accent: '#3D9BBF', border: '#B5D8E5' },
  brand: { text: '#1F6A4D', container: '#E4F3EA', accent: '#1F6A4D', border: '#1F6A4D' },
};

const darkTones: Record<Tone, ToneColors> = {
  red: { text: '#FFA497', container: '#41211D', accent: '#E5533F', border: '#77392E' },
  orange: { text: '#FFBE78', container: '#3D2A14', accent: '#F28C1E', border: '#7D5320' },
  green: { text: '#B2DE84', container: '#26341A', accent: '#6FAF35', border: '#364B27' },
  grey: { text: '#B4BDB7', container: '#2B322E', accent: '#98A19B', border: '#303A35' },
  blue: { text: '#9BD3E8', container: '#1B313A', accent: '#3D9BBF', border: '#2C5565' },
  brand: { text: '#7FD3AB', container: '#1D382C', accent: '#7FD3AB', border: '#7FD3AB' },
};

const lightColors = {
  ...lightTones,
  background: '#FBF7F0',
  surface: '#FFFFFF',
  surfaceVariant: '#F2ECE1',
  outlineVariant: '#E7DFD1',
  outline: '#7D8881',
  onSurface: '#22302A',
  onSurfaceVariant: '#5B675F',
  primary: '#1F6A4D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4F3EA',
  inverseSurface: '#22302A',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#9BE3BF',
  backdrop: 'rgba(19, 24, 22, 0.5)',
  cameraBackground: '#131816',
  cameraOverlay: 'rgba(19, 24, 22, 0.72)',
  onCamera: '#FFFFFF',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  ...lightColors,
  ...darkTones,
  background: '#131816',
  surface: '#1D2421',
  surfaceVariant: '#28312D',
  outlineVariant: '#303A35',
  outline: '#7F8C85',
  onSurface: '#EFF2ED',
  onSurfaceVariant: '#A7B3AB',
  primary: '#7FD3AB',
  onPrimary: '#0D2A1D',
  primaryContainer: '#1D382C',
  inverseSurface: '#EFF2ED',
  inverseOnSurface: '#22302A',
  inversePrimary: '#1F6A4D',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

export const fontFamilies = {
  medium: 'PretendardStd-Medium',
  semiBold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  code: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 34, letterSpacing: 1 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  name: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  tab: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { chip: 12, control: 16, itemCard: 20, card: 24, round: 999 } as const;

export const sizes = {
  border: 1,
  focusBorder: 2,
  iconSmall: 14,
  iconMedium: 18,
  icon: 22,
  illustrationSmall: 20,
  illustration: 32,
  illustrationLarge: 64,
  checkbox: 26,
  chip: 36,
  iconCircle: 36,
  touchTarget: 48,
  control: 52,
  row: 56,
  floatingButton: 56,
  tabBar: 58,
  itemCard: 70,
  swipeAction: 80,
  tileLarge: 96,
  mascotSmall: 60,
  mascotLarge: 136,
  maxDialogWidth: 420,
  maxContentWidth: 640,
} as const;

export const shadows = {
  control: '0 1px 3px rgba(19, 24, 22, 0.16)',
  floating: '0 6px 16px rgba(19, 24, 22, 0.24)',
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const ANIMATION_DURATION_MS = 200;

/** The largest font scale of tabs and badges, which cannot grow with their text. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
