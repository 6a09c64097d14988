export interface Localization {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** ISO 3166-1 alpha-2 code of the device's region setting. */
  getRegionCode(): string | null;
  /** The day on which the device's calendar starts a week; 0 is Sunday. */
  getFirstWeekday(): number;
}
