import { PROMPT_FONTS } from '@/presentation/theme/typography';

const SANS_SERIF_SOURCES = 'local("Arial"), local("Liberation Sans"), local("Roboto")';
const CYRILLIC_RANGE = 'U+0400-04FF';

/** Prompt lacks Cyrillic. A phone then uses its sans-serif font, but a browser uses a serif. */
export function registerFallbackFonts(): void {
  const style = document.createElement('style');
  style.textContent = Object.values(PROMPT_FONTS)
    .map(
      ({ fontFamily }) =>
        `@font-face { font-family: ${fontFamily}; src: ${SANS_SERIF_SOURCES}; unicode-range: ${CYRILLIC_RANGE}; }`,
    )
    .join('\n');
  document.head.append(style);
}
