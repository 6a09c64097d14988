import type { TFunction } from 'i18next';

/** "Mia, Leo", with the language's own comma. */
export function joinList(t: TFunction, items: readonly string[]): string {
  return items.join(t('common.listSeparator'));
}

/** "Dog · 3 years". Absent and empty `parts` are left out. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
