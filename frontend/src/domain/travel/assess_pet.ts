import { addDuration } from '@/domain/dates/duration';
import type { Species } from '@/domain/records/record_types';
import type { ScheduleRule } from '@/domain/schedule/rule_model';

import { listUnconditionalRules } from './course_selection';
import { getPlan } from './dose_plan';
import {
  evaluateRabiesCourse,
  getPetTiming,
  type PetLimits,
  type RabiesCourse,
} from './pet_timing';
import { countReportedDoses, type TravelContext } from './travel_context';
import type { PetRule, TravelRules } from './travel_model';
import type { SeriesOutline, Timing, TravelItem } from './travel_types';
import { listStops, type Stop } from './trip_goals';

const DISEASE_IDS = ['rabies'];

/** A rule applies if it does so to any earlier country, since the strictest origin decides. */
function isRuleFor(
  rule: PetRule,
  species: Species | null,
  stop: Stop,
  rules: TravelRules,
): boolean {
  if (!species || !rule.species.includes(species)) return false;
  const group = rule.originGroup ? rules.petOriginGroups[rule.originGroup] : undefined;
  if (!group) return true;
  const matchesOrigin = (code: string): boolean => group.includes(code) === !rule.isOriginExcluded;
  return rule.parameter === 'rabies_vaccination_not_required'
    ? stop.origins.every(matchesOrigin)
    : stop.origins.some(matchesOrigin);
}

function toLimits(entryRules: PetRule[]): PetLimits {
  const certainRules = entryRules.filter(({ isConditional }) => !isConditional);
  return Object.fromEntries(certainRules.map((rule) => [rule.parameter, rule.duration ?? 'P0D']));
}

function getEntryTiming(course: RabiesCourse, limits: PetLimits, context: TravelContext): Timing {
  const minAge = limits.min_entry_age;
  if (minAge && addDuration(context.records.profile.birthDate, minAge) > context.trip.departure) {
    return { status: 'too_young', minAge };
  }
  if (limits.rabies_vaccination_not_required) return { status: 'not_required' };
  // The pet must first move to an approved country, on a date that the trip doesn't give.
  if (limits.origin_not_approved) return { status: 'unknown' };
  const isTimingKnown = limits.wait_after_primary_vaccination ?? limits.wait_after_titre_sample;
  return isTimingKnown ? getPetTiming(course, limits, context) : { status: 'unknown' };
}

function outlineDoses(
  course: RabiesCourse,
  timing: Timing,
  limits: PetLimits,
  context: TravelContext,
): SeriesOutline | null {
  const doseCount = getPlan(timing)?.remainingDoseCount ?? 0;
  if (doseCount === 0) return null;
  const lastDose = course.doses.at(-1);
  const firstRule: ScheduleRule = { minAge: limits.min_vaccination_age };
  const secondRule: ScheduleRule = { minInterval: limits.second_dose_interval };
  return {
    listGivenRules: (diseaseId) => listUnconditionalRules(diseaseId, context),
    remainingRules: lastDose ? [secondRule] : [firstRule, secondRule].slice(0, doseCount),
    doseDays: course.doses.map(({ day }) => day),
  };
}

function assessEntry(stop: Stop, index: number, context: TravelContext): TravelItem {
  const { records, dataset } = context;
  const { countryCode } = stop;
  const rules = dataset.getTravelRules();
  const ruleSets = rules.petRuleSets.filter(({ countries }) => countries.includes(countryCode));
  const entryRules = ruleSets
    .flatMap((ruleSet) => ruleSet.rules)
    .filter((rule) => isRuleFor(rule, records.profile.species, stop, rules));
  const limits = toLimits(entryRules);
  const course = evaluateRabiesCourse(limits, context);
  const isDomestic = stop.origins.length === 0;
  const timing: Timing = isDomestic
    ? { status: 'not_required' }
    : getEntryTiming(course, limits, context);
  const source = ruleSets[0]?.source;
  const level = 'required';
  return {
    key: `${index}/${countryCode}`,
    diseaseKey: 'rabies',
    diseaseIds: DISEASE_IDS,
    vaccineId: 'generic_pet_rabies',
    level,
    reasons: source ? [{ countryCode, level, condition: null, originCountry: null, source }] : [],
    timing,
    leadDays: 0,
    givenDoseCount: course.doses.length,
    hasReportedDose: countReportedDoses(records, DISEASE_IDS) > 0,
    reliesOnReportedDose: false,
    regimen: null,
    scheduleSource: source ?? null,
    outline: outlineDoses(course, timing, limits, context),
    finalStartDate: null,
    optInKey: null,
    isSelected: true,
    spacedDiseaseKeys: [],
    petEntry: {
      countryCode,
      rules: isDomestic ? [] : entryRules,
      needsTitre: limits.wait_after_titre_sample !== undefined,
      isValidityAssumed: course.doses.at(-1)?.validUntilDay === null,
    },
  };
}

export function assessPet(context: TravelContext): TravelItem[] {
  const stops = listStops(context.records.profile, context.trip.countries);
  return stops.map((stop, index) => assessEntry(stop, index, context));
}
