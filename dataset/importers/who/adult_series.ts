import type { ScheduleRule, Series } from '@/domain/schedule/rule_model';

import { buildForAudiences } from './audiences';
import { buildTimingFields } from './dose_rules';
import { planDoses } from './planned_doses';
import { type Programme, type ProgrammeEntry, selectEntries } from './programme';
import { compareVaccines } from './vaccine_codes';

export const OLDER_ADULT_DISEASE_IDS = ['pneumococcal', 'zoster', 'rsv'];

/** Doses in infancy or pregnancy do not count for the older adults' series. */
export const MIN_OLDER_AGE = 'P45Y';
const ZOSTER_INTERVAL = 'P2M';

function buildSeries(diseaseId: string, entry: ProgrammeEntry): Series {
  const timings = entry.timings.slice(0, diseaseId === 'zoster' ? 2 : 1);
  const doses = planDoses({ ...entry, timings }, ZOSTER_INTERVAL);
  const rules = doses.map((dose, index): ScheduleRule => ({
    ...buildTimingFields(dose),
    vaccineId: undefined,
    ...(index === 0 ? { minAge: MIN_OLDER_AGE } : { minInterval: 'P4W' }),
  }));
  const isRecombinantZoster = doses.length > 1;
  return {
    diseaseIds: [diseaseId],
    track: 'adult',
    sourceId: entry.sourceId,
    vaccineId: isRecombinantZoster ? 'generic_zoster_recombinant' : entry.vaccine.id,
    excludedValences: isRecombinantZoster ? ['zoster_live'] : undefined,
    maxStartAge: doses[0]?.timing.until,
    rules,
  };
}

/** Where a country lists several products, the newest stands for all of them. */
export function buildOlderAdultSeries(programme: Programme, diseaseId: string): Series[] {
  return buildForAudiences(selectEntries(programme.entries, 'adults', diseaseId), (entries) =>
    entries
      .sort((first, second) => compareVaccines(first.vaccine, second.vaccine))
      .slice(0, 1)
      .map((entry) => buildSeries(diseaseId, entry)),
  );
}
