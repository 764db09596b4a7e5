export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extrabold: 'Figtree_800ExtraBold',
};
export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing: number;
  /** The limit on the system's text size setting. Large figures and control labels grow less than prose. */
  maxFontScale: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 58, lineHeight: 64, weight: 'extrabold', letterSpacing: -1.5, maxFontScale: 1.2 },
  headline: { fontSize: 23, lineHeight: 28, weight: 'bold', letterSpacing: -0.3, maxFontScale: 1.5 },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold', letterSpacing: -0.2, maxFontScale: 1.3 },
  value: { fontSize: 18, lineHeight: 23, weight: 'bold', letterSpacing: 0, maxFontScale: 1.5 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', letterSpacing: 0, maxFontScale: 2 },
  label: { fontSize: 15, lineHeight: 20, weight: 'semibold', letterSpacing: 0, maxFontScale: 1.5 },
  caption: { fontSize: 13, lineHeight: 17, weight: 'regular', letterSpacing: 0, maxFontScale: 1.5 },
  section: { fontSize: 12.5, lineHeight: 16, weight: 'bold', letterSpacing: 1.5, maxFontScale: 1.3 },
  micro: { fontSize: 11, lineHeight: 14, weight: 'semibold', letterSpacing: 0, maxFontScale: 1.3 },
} satisfies Record<string, TextVariantStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
