import type { TextStyle } from 'react-native';

// Android selects a weight by family name, so no style sets `fontWeight`.
const DISPLAY = 'Fraunces_500Medium';
const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';
const SEMIBOLD = 'Inter_600SemiBold';

export const TYPOGRAPHY = {
  scaleFigure: { fontFamily: SEMIBOLD, fontSize: 64, lineHeight: 74, letterSpacing: -1.5 },
  keyFigure: { fontFamily: DISPLAY, fontSize: 40, lineHeight: 46 },
  screenTitle: { fontFamily: DISPLAY, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  heading: { fontFamily: DISPLAY, fontSize: 24, lineHeight: 30 },
  cardTitle: { fontFamily: DISPLAY, fontSize: 20, lineHeight: 26 },
  figure: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  secondaryMedium: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  captionMedium: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Display sizes are already large, so they grow less with the system's text size. */
export function getMaxFontScale(variant: TextVariant): number {
  return TYPOGRAPHY[variant].fontSize >= 32 ? 1.3 : 2;
}
