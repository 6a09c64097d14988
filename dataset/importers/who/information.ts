import type { Duration } from '@/domain/dates/duration';
import type { InformationRule, Series } from '@/domain/schedule/rule_model';

import { ADULT_AGE, BIRTH, getLongest, getShortest } from './durations';
import type { ProgrammeEntry } from './programme';

type Reason = InformationRule['reason'];

/** Of several reasons for one vaccine, the earliest in this list is shown. */
const REASON_PRIORITY: Reason[] = [
  'regional',
  'individual_decision',
  'risk_group',
  'health_worker',
];

/** Vaccines that only young children get, by the age at which the information ends. */
const CHILD_VACCINE_MAX_AGES: Record<string, Duration> = {
  generic_rotavirus: 'P32W',
  generic_rotavirus_1: 'P24W',
  generic_rotavirus_5: 'P32W',
  generic_rsv_antibody: 'P2Y',
  generic_malaria: 'P5Y',
};

const ADULT_VACCINE_IDS = ['generic_zoster', 'generic_rsv', 'generic_mpox', 'generic_anthrax'];

function findReason(entry: ProgrammeEntry): Reason | undefined {
  return REASON_PRIORITY.find((reason) => reason === entry.population);
}

export function isInformation(entry: ProgrammeEntry): boolean {
  return findReason(entry) !== undefined;
}

function getMinAge({ timings: [first], vaccine }: ProgrammeEntry): Duration {
  if (ADULT_VACCINE_IDS.includes(vaccine.id)) return ADULT_AGE;
  return first?.kind === 'age' ? first.from : BIRTH;
}

function isChildhoodSeries(series: Series): boolean {
  return !series.track && !series.isPregnancy && !series.season;
}

/** Children get no information on a disease that their schedule covers anyway. */
function buildRule(entry: ProgrammeEntry, reason: Reason, allSeries: Series[]): InformationRule[] {
  const { id: vaccineId, diseaseIds } = entry.vaccine;
  const routineIds = allSeries.filter(isChildhoodSeries).flatMap((series) => series.diseaseIds);
  const isRoutine = diseaseIds.every((diseaseId) => routineIds.includes(diseaseId));
  const maxAge = CHILD_VACCINE_MAX_AGES[vaccineId];
  const isInfantCombination = vaccineId.startsWith('generic_dt');
  if (isInfantCombination || (isRoutine && maxAge)) return [];
  if (diseaseIds.includes('tetanus') && !diseaseIds.includes('pertussis')) return [];

  const minAge = isRoutine ? getLongest(ADULT_AGE, getMinAge(entry)) : getMinAge(entry);
  const { sourceId, sex } = entry;
  const sexes = sex && [sex];
  return [{ diseaseIds: [...diseaseIds], vaccineId, reason, minAge, maxAge, sexes, sourceId }];
}

/** One rule for each set of diseases and upper age, from the lowest age at which any applies. */
export function buildInformation(entries: ProgrammeEntry[], series: Series[]): InformationRule[] {
  const candidates = REASON_PRIORITY.flatMap((reason) =>
    entries
      .filter((entry) => entry.population === reason)
      .flatMap((entry) => buildRule(entry, reason, series)),
  );
  const rules = new Map<string, InformationRule>();
  for (const candidate of candidates) {
    const key = [...candidate.diseaseIds, candidate.maxAge].join();
    const rule = rules.get(key) ?? candidate;
    const minAge = getShortest(rule.minAge ?? BIRTH, candidate.minAge ?? BIRTH);
    rules.set(key, { ...rule, minAge: minAge === BIRTH ? undefined : minAge });
  }
  return [...rules.values()];
}
