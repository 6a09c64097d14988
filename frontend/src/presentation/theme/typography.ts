export type FontWeight = 'regular' | 'medium' | 'semibold' | 'bold';
export type Fonts = Record<
  FontWeight,
  { fontFamily?: string; fontWeight?: '400' | '500' | '600' | '700' }
>;

export const PROMPT_FONTS: Fonts = {
  regular: { fontFamily: 'Prompt_400Regular' },
  medium: { fontFamily: 'Prompt_500Medium' },
  semibold: { fontFamily: 'Prompt_600SemiBold' },
  bold: { fontFamily: 'Prompt_700Bold' },
};

/** For scripts that Prompt lacks, whose fallback glyphs would lose their weight. */
export const SYSTEM_FONTS: Fonts = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
};

export const TEXT_VARIANTS = {
  display: { fontSize: 24, lineHeight: 34, weight: 'bold', color: 'heading' },
  title: { fontSize: 20, lineHeight: 28, weight: 'semibold', color: 'heading' },
  section: { fontSize: 17, lineHeight: 24, weight: 'medium', color: 'heading' },
  row: { fontSize: 15, lineHeight: 22, weight: 'medium', color: 'text' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular', color: 'text' },
  label: { fontSize: 13, lineHeight: 19, weight: 'medium', color: 'heading' },
  secondary: { fontSize: 13, lineHeight: 19, weight: 'regular', color: 'secondary' },
  caption: { fontSize: 12, lineHeight: 18, weight: 'regular', color: 'secondary' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
