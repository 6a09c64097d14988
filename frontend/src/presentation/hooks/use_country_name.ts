import { getCountryName } from '@/domain/catalogue/country_lookup';
import { useFormatter } from '@/i18n/formatter_context';
import { useDataset } from '@/store/hooks/schedule_hooks';

/** Returns the function that names a country in the app's language. */
export function useCountryName(): (countryCode: string) => string {
  const countries = useDataset().getCountryList();
  const { language } = useFormatter();
  return (countryCode) => getCountryName(countries, countryCode, language);
}
