import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const ACCENT = 'colorAccent';

/**
 * Colours the native date dialogs and the text cursor. The date picker's own plugin is not used,
 * because it fixes the dialogs to the light theme.
 */
export default function withAndroidAccent(
  config: ExpoConfig,
  accent: { light: string; dark: string },
): ExpoConfig {
  const withLightColor = withAndroidColors(config, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: ACCENT, value: accent.light });
    return mod;
  });
  const withBothColors = withAndroidColorsNight(withLightColor, (mod) => {
    mod.modResults = Colors.assignColorValue(mod.modResults, { name: ACCENT, value: accent.dark });
    return mod;
  });
  return withAndroidStyles(withBothColors, (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: ACCENT,
      value: `@color/${ACCENT}`,
    });
    return mod;
  });
}
