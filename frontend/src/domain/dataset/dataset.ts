import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { CountryList } from '@/domain/catalogue/country_model';
import { type PackedCatalogue, unpackCatalogue } from '@/domain/catalogue/packed_catalogue';
import type { CountrySchedule, PetSchedules } from '@/domain/schedule/rule_model';
import type { TravelRules } from '@/domain/travel/travel_model';
import { memoizeResult } from '@/domain/utils/memoize';

/** One version of the rules and the catalogue. Each getter returns the same object on every call. */
export interface Dataset {
  rulesVersion: string;
  getCatalogue(): Catalogue;
  getCountryList(): CountryList;
  /** Undefined for a country without a national schedule in the dataset. */
  getCountrySchedule(countryCode: string): CountrySchedule | undefined;
  getInternationalSchedule(): CountrySchedule;
  getPetSchedules(): PetSchedules;
  getTravelRules(): TravelRules;
}

/**
 * Creates a dataset that reads each part on first use.
 * `readPart` returns a validated part, or undefined if the dataset has none of that name.
 */
export function createDataset(
  rulesVersion: string,
  readPart: (partName: string) => unknown,
): Dataset {
  const loadedParts = new Map<string, unknown>();

  function getPart<Part>(partName: string): Part {
    if (!loadedParts.has(partName)) {
      loadedParts.set(partName, readPart(partName));
    }
    return loadedParts.get(partName) as Part;
  }

  function getCountrySchedule(countryCode: string): CountrySchedule | undefined {
    const schedule = getPart<CountrySchedule | undefined>(`schedules/${countryCode}`);
    return schedule?.follows ? getPart(`schedules/${schedule.follows}`) : schedule;
  }

  return {
    rulesVersion,
    getCatalogue: memoizeResult(() => unpackCatalogue(readPart('catalogue') as PackedCatalogue)),
    getCountryList: () => getPart('countries'),
    getCountrySchedule,
    getInternationalSchedule: () => getPart('schedules/international'),
    getPetSchedules: () => getPart('pets'),
    getTravelRules: () => getPart('travel'),
  };
}
