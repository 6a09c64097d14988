import { bundledDataset } from '@/dataset/bundled_dataset';
import type { Dose } from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { isOpenStatus } from '@/domain/schedule/item_status';
import { assessTraveller } from '@/domain/travel/assess_traveller';
import { listTravelSeries } from '@/domain/travel/travel_series';
import { buildTravelPlan } from '@test/builders/record_builders';
import { buildVaccineDose, listVaccineDiseaseIds } from '@test/builders/schedule_builders';

import { buildTraveller, TODAY } from './travel_scenario';

const MAX_VISIT_COUNT = 30;

interface Traveller {
  country: string;
  birthDate: string;
  departure: string;
  countries?: string[];
  conditions?: string[];
  doses?: Dose[];
  /** The departure of a second trip to the same countries, which was saved first. */
  laterDeparture?: string;
}

export function buildInputs(traveller: Traveller, doses = traveller.doses ?? []) {
  const { country, birthDate, departure, countries = ['TH'], conditions = [] } = traveller;
  const createdAt = `${TODAY}T12:00:00.000Z`;
  return {
    records: buildTraveller({ profile: { country, birthDate }, doses }),
    plan: buildTravelPlan({ countries, departure, conditions, createdAt }),
  };
}

export function computePlan(traveller: Traveller, doses?: Dose[], today = TODAY) {
  const { records, plan } = buildInputs(traveller, doses);
  const { laterDeparture } = traveller;
  const laterPlans = laterDeparture ? [{ ...plan, id: 'later', departure: laterDeparture }] : [];
  const series = listTravelSeries(records, [...laterPlans, plan], bundledDataset, today);
  const { rows } = computeSchedule(records, bundledDataset, today, series);
  const plannedDoses = rows
    .filter((row) => isOpenStatus(row.status) && !row.isSeasonal)
    .map((row) => buildVaccineDose(row.vaccineId, row.dueDate < today ? today : row.dueDate));
  return { plannedDoses, warnedRows: rows.filter(({ warning }) => warning) };
}

/** Gives every dose on its planned date, up to `endDate`. */
export function followPlan(traveller: Traveller, endDate = traveller.departure) {
  const doses = [...(traveller.doses ?? [])];
  let plan = computePlan(traveller);
  for (let visitCount = 0; visitCount < MAX_VISIT_COUNT; visitCount += 1) {
    const date = plan.plannedDoses[0]?.dateGiven;
    if (!date || date > endDate) break;
    doses.push(...plan.plannedDoses.filter(({ dateGiven }) => dateGiven === date));
    plan = computePlan(traveller, doses, date);
  }
  return { doses, warnedRows: plan.warnedRows };
}

export function formatDoses(doses: Dose[], diseaseId: string) {
  return doses
    .filter(({ vaccineId }) => listVaccineDiseaseIds(vaccineId).includes(diseaseId))
    .map(({ dateGiven, vaccineId }) => `${dateGiven} ${vaccineId}`);
}

export function getStatus(diseaseKey: string, traveller: Traveller, doses?: Dose[], today = TODAY) {
  const { records, plan } = buildInputs(traveller, doses);
  const items = assessTraveller(records, plan, bundledDataset, today);
  return items.find((item) => item.diseaseKey === diseaseKey)?.timing.status;
}
