import { bundledDataset } from '@/dataset/bundled_dataset';
import { addDays } from '@/domain/dates/calendar_date';
import type { Dose, Profile, ProfileRecords, Skip } from '@/domain/records/record_types';
import { assessTraveller } from '@/domain/travel/assess_traveller';
import type { TravelItem } from '@/domain/travel/travel_types';
import { buildProfile, buildProfileRecords, buildSkip } from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';

export const TODAY = '2027-01-11';

export interface Scenario extends Partial<Omit<ProfileRecords, 'profile'>> {
  profile?: Partial<Profile>;
  countries: string[];
  daysToDeparture?: number;
  conditions?: string[];
}

export function buildDoses(vaccineId: string, ...dates: string[]): Dose[] {
  return dates.map((date) => buildVaccineDose(vaccineId, date));
}

export function buildReportedDoses(diseaseId: string, doseCount: number): Skip[] {
  return Array.from({ length: doseCount }, (_, index) =>
    buildSkip({ diseaseId, doseNumber: index + 1, reason: 'given_date_unknown' }),
  );
}

/** The traveller is a 36-year-old resident of Germany without records, unless overridden. */
export function buildTraveller({ profile, ...records }: Partial<Scenario>): ProfileRecords {
  return buildProfileRecords({
    ...records,
    profile: buildProfile({ birthDate: '1990-05-20', country: 'DE', ...profile }),
  });
}

export function assessScenario(scenario: Scenario): TravelItem[] {
  const { countries, daysToDeparture = 90, conditions = [] } = scenario;
  const trip = { countries, conditions, departure: addDays(TODAY, daysToDeparture) };
  return assessTraveller(buildTraveller(scenario), trip, bundledDataset, TODAY);
}

export function findItem(diseaseKey: string, scenario: Scenario): TravelItem | undefined {
  return assessScenario(scenario).find((item) => item.diseaseKey === diseaseKey);
}
