import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';

const light = {
  background: '#FFFFFF',
  /** Sheets and dialogs. */
  surface: '#FFFFFF',
  fill: '#F3F6F6',
  /** What sits on a fill: the chosen segment, a citation. */
  raised: '#FFFFFF',
  line: '#E3E8EA',
  /** The edge of a field or an unchosen chip. */
  outline: '#C3CCD0',
  ink: '#14211F',
  muted: '#5B6770',
  accent: '#0B6B62',
  accentFill: '#E6F3F1',
  onAccent: '#FFFFFF',
  highlight: '#C9EBDD',
  caution: '#7A4B00',
  cautionFill: '#FFF3DC',
  danger: '#B3261E',
  dangerFill: '#FDECEA',
  scrim: 'rgba(10, 18, 17, 0.48)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#0F1615',
  surface: '#161F1E',
  fill: '#1E2927',
  raised: '#33413F',
  line: '#283432',
  outline: '#4A5957',
  ink: '#EAF1F0',
  muted: '#A3B1B3',
  accent: '#63D0C1',
  accentFill: '#143531',
  onAccent: '#06231F',
  highlight: '#1D5048',
  caution: '#F4C878',
  cautionFill: '#382B10',
  danger: '#FFA69E',
  dangerFill: '#3F1D1A',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export const PALETTES = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 12, lg: 16, pill: 999 } as const;
/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;

export const FONTS = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;
export type Weight = keyof typeof FONTS;

// Text grows to 200%. Titles grow less, as the system's own do, and still stay the largest.
export const TYPE = {
  display: { size: 26, line: 34, weight: 'bold', maxScale: 1.4 },
  title: { size: 20, line: 28, weight: 'bold', maxScale: 1.7 },
  heading: { size: 18, line: 26, weight: 'bold', maxScale: 1.8 },
  subheading: { size: 16, line: 23, weight: 'semibold', maxScale: 2 },
  body: { size: 15, line: 22, weight: 'regular', maxScale: 2 },
  caption: { size: 13, line: 19, weight: 'regular', maxScale: 2 },
} as const;
export type TextVariant = keyof typeof TYPE;

/** Enlarges text where the host reports no font scale of its own, as in a browser. */
export const TextScaleContext = createContext(1);

export function useFont(variant: TextVariant, weight?: Weight): TextStyle {
  const type = TYPE[variant];
  const scale = Math.min(useContext(TextScaleContext), type.maxScale);
  return {
    fontFamily: FONTS[weight ?? type.weight],
    fontSize: type.size * scale,
    lineHeight: type.line * scale,
  };
}

/** How much larger than designed the text is drawn. */
export function useTextScale(): number {
  const asked = useContext(TextScaleContext) * useWindowDimensions().fontScale;
  return Math.min(asked, TYPE.body.maxScale);
}

/** True when things that sit side by side should stack instead. */
export function useLargeText(): boolean {
  return useTextScale() >= 1.4;
}

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Builds a style sheet once for each palette, and returns the hook that picks between them. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
