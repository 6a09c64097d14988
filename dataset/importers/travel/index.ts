import type { TravelRules } from '@/domain/travel/travel_model';

import type { ImportResult } from '../../lib/import_result';
import { buildAccount } from '../../lib/source_account';
import { buildCatalogue } from '../catalogue/build_catalogue';
import { importCertificates } from './certificates';
import { importDestinations } from './destinations';
import { importPetRules } from './pet_rules';
import { DISEASE_GROUPS } from './regimen_builder';
import { importRegimens } from './regimens';
import { readTable } from './source_table';

export function importTravel(sourceDirectory: string): ImportResult {
  const { catalogue } = buildCatalogue(sourceDirectory);
  const schedules = importRegimens(sourceDirectory, catalogue);
  const certificates = importCertificates(sourceDirectory, catalogue);
  const advice = importDestinations(sourceDirectory, certificates.rulesByCountry);
  const pets = importPetRules(sourceDirectory);
  const riskCountries = readTable<{ country_code: string }>(
    sourceDirectory,
    'travel/yellow_fever_risk_countries.csv',
  );

  const travel: TravelRules = {
    destinations: advice.destinations,
    yellowFeverRiskCountries: riskCountries.rows.map((row) => row.country_code),
    diseaseGroups: DISEASE_GROUPS,
    regimens: [...schedules.regimens, ...certificates.regimens],
    petRuleSets: pets.petRuleSets,
    petOriginGroups: pets.petOriginGroups,
  };
  return {
    parts: { travel },
    accounts: [
      ...advice.accounts,
      buildAccount(riskCountries.sourceFile, riskCountries.rows),
      schedules.account,
      certificates.account,
      ...pets.accounts,
    ],
  };
}
