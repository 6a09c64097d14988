import { findGenericVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { TravelItem } from '@/domain/travel/travel_types';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { useCountryName } from '../../hooks/use_country_name';

interface ItemNames {
  /** Names a disease, or a group of diseases by its vaccine. */
  getDiseaseKeyName: (diseaseKey: string) => string;
  /** A pet's item also names its destination. */
  getItemName: (item: TravelItem) => string;
}

export function useItemNames(): ItemNames {
  const dataset = useDataset();
  const names = useCatalogueNames();
  const getCountryName = useCountryName();

  function getDiseaseKeyName(diseaseKey: string): string {
    const diseaseIds = dataset.getTravelRules().diseaseGroups[diseaseKey];
    const vaccine = diseaseIds && findGenericVaccine(dataset.getCatalogue(), diseaseIds);
    return vaccine ? names.getVaccineName(vaccine.id) : names.getDiseaseName(diseaseKey);
  }

  function getItemName({ diseaseKey, petEntry }: TravelItem): string {
    const name = getDiseaseKeyName(diseaseKey);
    return petEntry ? `${name} · ${getCountryName(petEntry.countryCode)}` : name;
  }

  return { getDiseaseKeyName, getItemName };
}
