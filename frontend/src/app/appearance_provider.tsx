import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { useAdapters } from '@/adapters/adapters_context';
import { Formatter } from '@/i18n/formatter';
import { FormatterContext } from '@/i18n/formatter_context';
import { getI18n } from '@/i18n/i18n';
import { selectLanguage } from '@/i18n/languages';
import { createPaperTheme } from '@/presentation/theme/library_themes';
import { createTheme, ThemeContext } from '@/presentation/theme/theme';
import { usePreferences } from '@/store/hooks/device_hooks';
import { useAppStatus } from '@/store/hooks/session_hooks';

/** Applies the language and the theme. Keeps the splash screen until the preferences are read. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { layoutDirection, localization, splashScreen } = useAdapters();
  const preferences = usePreferences();
  const systemScheme = useColorScheme();
  const status = useAppStatus();

  const language = selectLanguage([preferences.language, ...localization.getLanguageTags()]);
  const regionCode = localization.getRegionCode();
  const scheme = preferences.appearance === 'system' ? systemScheme : preferences.appearance;
  const formatter = useMemo(() => new Formatter(language, regionCode), [language, regionCode]);
  const theme = useMemo(() => createTheme(scheme === 'dark', language), [scheme, language]);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const isLoading = status === 'loading';
  const arePreferencesLoaded = !isLoading && status !== 'startup_error';

  useEffect(() => {
    if (!isLoading) {
      void splashScreen.hide();
    }
  }, [isLoading, splashScreen]);

  useEffect(() => {
    if (arePreferencesLoaded) {
      void layoutDirection.applyDirection(theme.isRtl ? 'rtl' : 'ltr');
    }
  }, [arePreferencesLoaded, layoutDirection, theme.isRtl]);

  if (isLoading) {
    return null;
  }
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <FormatterContext value={formatter}>
        <ThemeContext value={theme}>
          <PaperThemeProvider theme={paperTheme}>
            <StatusBar style="light" />
            {children}
          </PaperThemeProvider>
        </ThemeContext>
      </FormatterContext>
    </I18nextProvider>
  );
}
