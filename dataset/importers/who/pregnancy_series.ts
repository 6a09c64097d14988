import type { Duration } from '@/domain/dates/duration';
import type { ScheduleRule, Series } from '@/domain/schedule/rule_model';

import { coversDisease, type Programme, type ProgrammeEntry, selectEntries } from './programme';
import { ANNUAL_DISEASE_IDS } from './seasonal_series';
import { LIFETIME_DOSE_COUNT } from './tetanus_series';

interface WeekRange {
  from: Duration;
  until: Duration;
}

/** Where the table names no weeks: ranges that lie within those of the countries that do. */
const PERTUSSIS_WEEKS: WeekRange = { from: 'P27W', until: 'P37W' };
const RSV_WEEKS: WeekRange = { from: 'P32W', until: 'P37W' };
const FIRST_VISIT_WEEKS: WeekRange = { from: 'P12W', until: 'P33W' };
const ANY_WEEK: WeekRange = { from: 'P4W', until: 'P42W' };

/** With this many earlier tetanus doses, WHO gives one dose in a pregnancy instead of two. */
const SINGLE_DOSE_PRIOR_COUNT = 4;
/** WHO counts five doses as lifelong protection for someone first vaccinated as an adult. */
const LIFETIME_ADULT_DOSE_COUNT = 5;
const ADULT_FORMULATION_IDS: Record<string, string> = { generic_dtap: 'generic_tdap' };

function buildFirstRule({ timings: [first] }: ProgrammeEntry, defaults: WeekRange): ScheduleRule {
  const { from, until = defaults.until } = first?.kind === 'age' ? first : defaults;
  return { recommendedAge: from, pastDueAge: until };
}

function buildSeries(entry: ProgrammeEntry, defaults: WeekRange): Series {
  return {
    diseaseIds: [...entry.vaccine.diseaseIds],
    sourceId: entry.sourceId,
    vaccineId: ADULT_FORMULATION_IDS[entry.vaccine.id] ?? entry.vaccine.id,
    isPregnancy: true,
    season: entry.season,
    rules: [buildFirstRule(entry, defaults)],
  };
}

/** A pregnancy whose window misses the season gets no dose; the baby gets the antibody instead. */
function buildRsvSeries(entry: ProgrammeEntry): Series {
  const series = buildSeries(entry, RSV_WEEKS);
  return entry.season ? { ...series, maxAge: series.rules[0]?.pastDueAge } : series;
}

/**
 * Two doses, or one for a woman who had two as an adult. Where the table lists two doses, every
 * pregnancy has at least one. Any other course ends once the woman is protected for life, unless
 * the country counts earlier doses only for `priorDoseValidity`.
 */
function buildTetanusSeries(entry: ProgrammeEntry, priorDoseValidity?: Duration): Series[] {
  const singleDose = buildSeries(entry, FIRST_VISIT_WEEKS);
  const limitedSingleDose = {
    ...singleDose,
    priorDoseLimit: LIFETIME_DOSE_COUNT,
    priorAdultDoseLimit: LIFETIME_ADULT_DOSE_COUNT,
  };
  if (entry.timings.length === 1) {
    return priorDoseValidity
      ? [{ ...singleDose, priorAdultDoseLimit: 1, priorDoseValidity }]
      : [limitedSingleDose];
  }

  const rules = [...singleDose.rules, { minInterval: 'P4W', pastDueAge: 'P38W' }];
  const twoDoses = { ...singleDose, rules, priorAdultDoseLimit: rules.length, priorDoseValidity };
  if (entry.timings.length === 2) return [twoDoses, singleDose];
  return [{ ...twoDoses, priorDoseLimit: SINGLE_DOSE_PRIOR_COUNT }, limitedSingleDose];
}

/** The course for women of childbearing age is also given in pregnancy, from the first visit. */
function listWomenEntries(programme: Programme): ProgrammeEntry[] {
  return selectEntries(programme.entries, 'women').map((entry) => ({
    ...entry,
    timings: [{ kind: 'first_contact' }, ...entry.timings.slice(1)],
  }));
}

function findEntry(entries: ProgrammeEntry[], diseaseId: string): ProgrammeEntry[] {
  return entries.filter((entry) => coversDisease(entry, diseaseId)).slice(0, 1);
}

export function buildPregnancySeries(programme: Programme): Series[] {
  const entries = selectEntries(programme.entries, 'pregnancy');
  const pertussisEntries = findEntry(entries, 'pertussis');
  const hasTdap = pertussisEntries.some((entry) => coversDisease(entry, 'tetanus'));
  const tetanusEntries = findEntry([...entries, ...listWomenEntries(programme)], 'tetanus');
  const validity = programme.limits.get('tetanus')?.pregnancyDoseValidity;
  return [
    ...pertussisEntries.map((entry) => buildSeries(entry, PERTUSSIS_WEEKS)),
    ...(hasTdap ? [] : tetanusEntries.flatMap((entry) => buildTetanusSeries(entry, validity))),
    ...findEntry(entries, 'rsv').map(buildRsvSeries),
    ...ANNUAL_DISEASE_IDS.flatMap((diseaseId) => findEntry(entries, diseaseId)).map((entry) =>
      buildSeries({ ...entry, season: entry.season ?? programme.season }, ANY_WEEK),
    ),
  ];
}
