import { createContext, useContext } from 'react';
import type { StyleSheet } from 'react-native';

import { memoizeByObject } from '@/domain/utils/memoize';
import { type Language, LANGUAGES } from '@/i18n/languages';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { type Fonts, PROMPT_FONTS, SYSTEM_FONTS } from './typography';

export interface Theme extends Palette {
  fonts: Fonts;
  isDark: boolean;
  isRtl: boolean;
}

export function createTheme(isDark: boolean, language: Language): Theme {
  const { isLatinScript, isRtl } = LANGUAGES[language];
  return {
    ...(isDark ? DARK_PALETTE : LIGHT_PALETTE),
    fonts: isLatinScript ? PROMPT_FONTS : SYSTEM_FONTS,
    isDark,
    isRtl,
  };
}

export const ThemeContext = createContext(createTheme(false, 'en'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the styles for the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByObject(buildStyles);
  return function useStyles() {
    return getStyles(useTheme());
  };
}
