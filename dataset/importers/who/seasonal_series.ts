import type { Duration } from '@/domain/dates/duration';
import type { ScheduleRule, Series } from '@/domain/schedule/rule_model';

import type { AgeTiming } from './age_notation';
import { BIRTH, getLongest, isShorter, sumDurations } from './durations';
import { type Programme, type ProgrammeEntry, selectEntries } from './programme';

export const ANNUAL_DISEASE_IDS = ['influenza', 'covid_19'];

const MIN_AGE = 'P6M';
/** A programme that starts this late uses the nasal vaccine, which healthy children get once. */
const NASAL_VACCINE_AGE = 'P2Y';
const MAX_PRIMING_AGE = 'P9Y';
const MAX_ANTIBODY_AGE = 'P8M';

function getAgeRange({ timings, vaccine }: ProgrammeEntry): { from: Duration; until?: Duration } {
  const ages = timings.filter((timing): timing is AgeTiming => timing.kind === 'age');
  const [first, last] = [ages[0], ages.at(-1)];
  if (!first || !last) throw new Error(`the annual vaccine "${vaccine.id}" has no age`);
  const until = last.isLowerBound ? undefined : (last.until ?? sumDurations(last.from, 'P1Y'));
  return { from: getLongest(first.from, MIN_AGE), until };
}

function buildAnnualRules(diseaseId: string, from: Duration): ScheduleRule[] {
  if (diseaseId !== 'influenza' || !isShorter(from, NASAL_VACCINE_AGE)) {
    return [{ recommendedAge: from, repeatsEachSeason: true }];
  }
  return [
    { recommendedAge: from, minAge: MIN_AGE },
    { minInterval: 'P4W', skipFromAge: MAX_PRIMING_AGE },
    { repeatsEachSeason: true },
  ];
}

function buildAnnualSeries(programme: Programme, diseaseId: string, entry: ProgrammeEntry): Series {
  const { from, until } = getAgeRange(entry);
  const isForAdults = entry.population === 'adults';
  return {
    diseaseIds: [diseaseId],
    track: isForAdults ? 'adult' : undefined,
    sourceId: entry.sourceId,
    vaccineId: entry.vaccine.id,
    maxAge: isForAdults ? undefined : until,
    season: entry.season ?? programme.season,
    rules: isForAdults
      ? [{ recommendedAge: from, minAge: sumDurations(from, 'P-1Y'), repeatsEachSeason: true }]
      : buildAnnualRules(diseaseId, from),
  };
}

function buildAntibodySeries(programme: Programme, entry: ProgrammeEntry): Series {
  return {
    diseaseIds: ['rsv'],
    sourceId: entry.sourceId,
    vaccineId: entry.vaccine.id,
    maxAge: MAX_ANTIBODY_AGE,
    season: entry.season ?? programme.season,
    rules: [{ recommendedAge: BIRTH }],
  };
}

/** The annual vaccines, and the infant RSV antibody of a baby's first season. */
export function buildSeasonalSeries(programme: Programme): Series[] {
  const annualSeries = ANNUAL_DISEASE_IDS.flatMap((diseaseId) =>
    [
      ...selectEntries(programme.entries, 'children', diseaseId),
      ...selectEntries(programme.entries, 'adults', diseaseId),
    ].map((entry) => buildAnnualSeries(programme, diseaseId, entry)),
  );
  const antibodyEntries = selectEntries(programme.entries, 'children', 'rsv');
  return [
    ...annualSeries,
    ...antibodyEntries.map((entry) => buildAntibodySeries(programme, entry)),
  ];
}
