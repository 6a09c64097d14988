import type { Catalogue } from '@/domain/catalogue/catalogue_model';

import { MIN_OLDER_AGE, OLDER_ADULT_DISEASE_IDS } from './adult_series';
import { parseTiming, type Timing } from './age_notation';
import { ADULT_AGE, isShorter } from './durations';
import { coversDisease, type Population, type ProgrammeEntry } from './programme';
import type { RowGroup } from './schedule_table';
import { MODEL_SOURCE, TABLE_SOURCE_ID } from './sources';
import {
  findGestationalWeeks,
  findOlderAge,
  isForWomenOnly,
  statesDecennialBooster,
} from './table_comments';
import { resolveVaccineCode } from './vaccine_codes';

export type Interpretation = ProgrammeEntry | { exclusionReason: string };

const NON_VACCINE_REASONS: Record<string, string> = {
  VITAMINA: 'not a vaccine',
  OTHER: 'the product is not named',
};
const LATE_COURSE = { exclusionReason: "restates WHO's course for people with no tetanus doses" };

const ADULT_TETANUS_VACCINE_IDS = ['generic_td', 'generic_tt'];
const PREGNANCY_DISEASE_IDS = ['tetanus', 'pertussis', 'influenza', 'rsv'];
const MIN_ADULT_BOOSTER_AGE = 'P17Y';
const MIN_RECURRENCE_INTERVAL = 'P10Y';
const DECENNIAL_TIMING = parseTiming('+Y10');
const ASSUMED_OLDER_TIMING = parseTiming('>=Y65');

function toInformation(entry: ProgrammeEntry, population: Population): ProgrammeEntry {
  return { ...entry, population };
}

/** Information for adults only, whatever age the rows give. */
function toAdultInformation(entry: ProgrammeEntry, population: Population): ProgrammeEntry {
  return { ...entry, population, timings: [{ kind: 'age', from: ADULT_AGE }] };
}

function isAgeFrom(timing: Timing | undefined, minAge: string): boolean {
  return timing?.kind === 'age' && !isShorter(timing.from, minAge);
}

function isShortInterval(timing: Timing): boolean {
  return timing.kind === 'interval' && isShorter(timing.from, MIN_RECURRENCE_INTERVAL);
}

/** A primary course from first contact or from school age, as opposed to boosters at fixed ages. */
function isLateCourse({ timings }: ProgrammeEntry): boolean {
  const [first] = timings;
  if (first?.kind !== 'age' || timings.some(isShortInterval)) return true;
  return Boolean(first.isLowerBound) || !isShorter(first.until ?? first.from, MIN_OLDER_AGE);
}

function interpretRoutine(entry: ProgrammeEntry, comment: string): Interpretation {
  const [first] = entry.timings;
  if (ADULT_TETANUS_VACCINE_IDS.includes(entry.vaccine.id) && isLateCourse(entry)) {
    return isForWomenOnly(comment) ? { ...entry, population: 'women' } : LATE_COURSE;
  }
  if (coversDisease(entry, 'rsv')) return entry;
  if (first?.kind === 'first_contact') return toInformation(entry, 'individual_decision');
  // The portal writes `>=M6` for any country that names children among its influenza groups.
  if (coversDisease(entry, 'influenza') && first?.kind === 'age' && first.isLowerBound) {
    return toInformation(entry, 'individual_decision');
  }
  return entry;
}

function interpretAdultTetanus(entry: ProgrammeEntry, comment: string): Interpretation {
  if (entry.timings.some(isShortInterval) && isForWomenOnly(comment)) {
    return { ...entry, population: 'women' };
  }
  const timings = entry.timings.filter((timing) =>
    timing.kind === 'interval'
      ? !isShortInterval(timing)
      : isAgeFrom(timing, MIN_ADULT_BOOSTER_AGE),
  );
  if (statesDecennialBooster(comment) && timings.at(-1)?.kind !== 'interval')
    timings.push(DECENNIAL_TIMING);
  if (timings.length > 0) return { ...entry, timings, doseNumbers: undefined };
  return coversDisease(entry, 'pertussis')
    ? toAdultInformation(entry, 'individual_decision')
    : LATE_COURSE;
}

/** `>Y18` is the portal's code for "adults and older persons"; the comment has the real age. */
function interpretAdultInfluenza(entry: ProgrammeEntry, comment: string): ProgrammeEntry {
  if (isAgeFrom(entry.timings[0], MIN_OLDER_AGE)) return entry;
  const olderAge = findOlderAge(comment);
  if (olderAge) return { ...entry, timings: [olderAge] };
  return { ...entry, timings: [ASSUMED_OLDER_TIMING], sourceId: MODEL_SOURCE.id };
}

function interpretAdults(entry: ProgrammeEntry, comment: string): Interpretation {
  if (coversDisease(entry, 'influenza')) return interpretAdultInfluenza(entry, comment);
  if (coversDisease(entry, 'tetanus')) return interpretAdultTetanus(entry, comment);
  const isForOlderAdults = OLDER_ADULT_DISEASE_IDS.some((id) => coversDisease(entry, id));
  if (isForOlderAdults && isAgeFrom(entry.timings[0], MIN_OLDER_AGE)) return entry;
  return toAdultInformation(entry, 'individual_decision');
}

function interpretPregnancy(entry: ProgrammeEntry, comment: string): Interpretation {
  if (!PREGNANCY_DISEASE_IDS.some((diseaseId) => coversDisease(entry, diseaseId))) {
    return toAdultInformation(entry, 'risk_group');
  }
  const weeks = entry.timings.length === 1 ? findGestationalWeeks(comment) : undefined;
  return weeks ? { ...entry, timings: [weeks] } : entry;
}

function createEntry(catalogue: Catalogue, { vaccineCode, rows }: RowGroup): ProgrammeEntry {
  // Monovalent vaccine in three doses is not the two-dose product that `ROTAVIRUS_1` usually means.
  const isThreeDoseMonovalent = vaccineCode === 'ROTAVIRUS_1' && rows.length === 3;
  return {
    vaccine: resolveVaccineCode(catalogue, isThreeDoseMonovalent ? 'ROTAVIRUS' : vaccineCode),
    population: 'children',
    timings: rows.map((row) => parseTiming(row.AGEADMINISTERED)),
    doseNumbers: rows.map((row) => Number(row.SCHEDULEROUNDS)),
    sex: rows.some((row) => row.TARGETPOP === 'FEMALE') ? 'f' : undefined,
    sourceId: TABLE_SOURCE_ID,
  };
}

/** Decides whom a group of table rows is for, reading the comment where the codes mislead. */
export function interpretRows(catalogue: Catalogue, group: RowGroup): Interpretation {
  const exclusionReason = NON_VACCINE_REASONS[group.vaccineCode];
  if (exclusionReason) return { exclusionReason };

  const entry = createEntry(catalogue, group);
  const comment = group.rows.map((row) => row.SOURCECOMMENT).join(' ');
  switch (group.targetGroup) {
    case 'TRAVELLERS':
      return { exclusionReason: 'the travel rules cover travellers' };
    case 'RISKGROUPS':
      return toInformation(entry, 'risk_group');
    case 'HW':
      return toAdultInformation(entry, 'health_worker');
    case 'CATCHUP_C':
    case 'CATCHUP_A':
      return { ...entry, population: 'catch_up' };
    case 'ADULTS':
      return group.isSubnational
        ? toAdultInformation(entry, 'regional')
        : interpretAdults({ ...entry, population: 'adults' }, comment);
    case 'PW':
      return group.isSubnational
        ? toAdultInformation(entry, 'regional')
        : interpretPregnancy({ ...entry, population: 'pregnancy' }, comment);
    case 'routine':
      return group.isSubnational
        ? toInformation(entry, 'regional')
        : interpretRoutine(entry, comment);
    case 'booster':
      return group.isSubnational ? toInformation(entry, 'regional') : entry;
  }
}
