import { findCountry } from '@/domain/catalogue/country_lookup';
import type { DateOrder } from '@/domain/catalogue/country_model';
import { useDataset } from '@/store/hooks/schedule_hooks';

export function useCountryDateOrder(countryCode: string): DateOrder | null {
  return findCountry(useDataset().getCountryList(), countryCode)?.dateOrder ?? null;
}
