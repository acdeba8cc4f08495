import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { small: 8, input: 12, card: 14, sheet: 16, pill: 999 } as const;
export const SIZES = { touchTarget: 44, button: 52, maxContentWidth: 720 } as const;

// Each weight is its own family, because Android ignores `fontWeight` for bundled fonts.
export const TYPOGRAPHY = {
  headline: { fontFamily: 'Inter_800ExtraBold', fontSize: 34, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  figure: { fontFamily: 'Inter_800ExtraBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;
