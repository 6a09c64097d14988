export const LANGUAGES = {
  en: { nativeName: 'English', isLatinScript: true, isRtl: false },
  es: { nativeName: 'Español', isLatinScript: true, isRtl: false },
  fr: { nativeName: 'Français', isLatinScript: true, isRtl: false },
  de: { nativeName: 'Deutsch', isLatinScript: true, isRtl: false },
  pt: { nativeName: 'Português', isLatinScript: true, isRtl: false },
  ru: { nativeName: 'Русский', isLatinScript: false, isRtl: false },
  uk: { nativeName: 'Українська', isLatinScript: false, isRtl: false },
  ar: { nativeName: 'العربية', isLatinScript: false, isRtl: true },
  hi: { nativeName: 'हिन्दी', isLatinScript: false, isRtl: false },
  zh: { nativeName: '简体中文', isLatinScript: false, isRtl: false },
} as const;

export type Language = keyof typeof LANGUAGES;

export const FALLBACK_LANGUAGE: Language = 'en';

export function isLanguage(code: string | null | undefined): code is Language {
  return code != null && Object.hasOwn(LANGUAGES, code);
}

/** Returns the first supported language among BCP-47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly (string | null)[]): Language {
  return languageTags.map((tag) => tag?.split('-')[0]).find(isLanguage) ?? FALLBACK_LANGUAGE;
}
