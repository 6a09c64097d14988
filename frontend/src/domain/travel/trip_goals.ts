import { addDuration } from '@/domain/dates/duration';
import type { Profile } from '@/domain/records/record_types';
import type { Source } from '@/domain/schedule/rule_model';
import { groupBy } from '@/domain/utils/group_by';

import {
  type AdviceCondition,
  type CertificateRule,
  type Destination,
  type Recommendation,
  TRAVEL_AUTHORITIES,
  type TravelAuthority,
  type TravelRules,
  TRIP_CONDITIONS,
  type TripCondition,
} from './travel_model';
import {
  type AdviceReason,
  TRAVEL_LEVELS,
  type TravelGoal,
  type TravelLevel,
  type Trip,
} from './travel_types';

export interface Stop {
  countryCode: string;
  /** The country of residence and the earlier stops, except this country. */
  origins: string[];
}

interface Statement extends Pick<TravelGoal, 'diseaseKey' | 'purpose'> {
  reason: AdviceReason;
}

/** The itinerary starts in the traveller's country of residence. */
export function listStops(profile: Profile, countries: readonly string[]): Stop[] {
  return countries.map((countryCode, index) => ({
    countryCode,
    origins: [profile.country, ...countries.slice(0, index)].filter((code) => code !== countryCode),
  }));
}

export function isTripCondition(condition: AdviceCondition | null): condition is TripCondition {
  return TRIP_CONDITIONS.some((tripCondition) => tripCondition === condition);
}

export function compareLevels(first: TravelLevel, second: TravelLevel): number {
  return TRAVEL_LEVELS.indexOf(first) - TRAVEL_LEVELS.indexOf(second);
}

function getPageSource({ pages }: Destination, authority: TravelAuthority): Source {
  const page = pages[authority];
  if (!page) throw new Error(`the destination has no page from authority "${authority}"`);
  return { id: 'travel', name: authority, ...page };
}

/** The official pages about a country, CDC's first. Empty if the dataset lacks the country. */
export function listDestinationSources(rules: TravelRules, countryCode: string): Source[] {
  const destination = rules.destinations[countryCode];
  if (!destination) return [];
  return TRAVEL_AUTHORITIES.filter((authority) => destination.pages[authority]).map((authority) =>
    getPageSource(destination, authority),
  );
}

function getRecommendedLevel(advice: Recommendation, profile: Profile, trip: Trip): TravelLevel {
  const isOverAge =
    advice.condition === 'age_under_60' && addDuration(profile.birthDate, 'P60Y') <= trip.departure;
  return isOverAge ? 'some_travellers' : advice.level;
}

function findTriggeringOrigin(
  { origins }: CertificateRule,
  stop: Stop,
  rules: TravelRules,
): string | undefined {
  if (!origins) return stop.origins[0];
  return stop.origins.find(
    (code) =>
      !origins.exemptCountries.includes(code) &&
      (origins.countries.includes(code) ||
        (origins.includesRiskCountries && rules.yellowFeverRiskCountries.includes(code))),
  );
}

function isAgeSubjectTo(rule: CertificateRule, { birthDate }: Profile, trip: Trip): boolean {
  return (
    addDuration(birthDate, rule.minAge ?? 'P0D') <= trip.departure &&
    (!rule.ageLimit || trip.departure < addDuration(birthDate, rule.ageLimit))
  );
}

function listStatements(stop: Stop, profile: Profile, trip: Trip, rules: TravelRules): Statement[] {
  const { countryCode } = stop;
  const destination = rules.destinations[countryCode];
  if (!destination) return [];

  const recommendations = destination.recommendations.map((advice): Statement => ({
    diseaseKey: advice.diseaseKey,
    purpose: 'destination',
    reason: {
      countryCode,
      level: getRecommendedLevel(advice, profile, trip),
      condition: advice.condition ?? null,
      originCountry: null,
      source: getPageSource(destination, advice.authority),
    },
  }));
  const certificates = destination.certificates.flatMap((rule): Statement[] => {
    const origin = findTriggeringOrigin(rule, stop, rules);
    if (!origin || !isAgeSubjectTo(rule, profile, trip)) return [];
    const { date, isModelLabelled, condition = null } = rule;
    const isUnconfirmed = isTripCondition(condition) && !trip.conditions.includes(condition);
    const reason: AdviceReason = {
      countryCode,
      level: isUnconfirmed ? 'some_travellers' : 'required',
      condition,
      originCountry: rule.origins ? origin : null,
      source: { ...getPageSource(destination, 'CDC'), date, isModelLabelled },
    };
    return [{ diseaseKey: rule.diseaseKey, purpose: 'certificate', reason }];
  });
  return [...recommendations, ...certificates];
}

function compareReasons(first: AdviceReason, second: AdviceReason): number {
  return (
    compareLevels(first.level, second.level) ||
    Number(first.condition === 'bat_contact_only') - Number(second.condition === 'bat_contact_only')
  );
}

function listRoutineGoals({ regimens }: TravelRules): TravelGoal[] {
  const routineRegimens = regimens.filter(({ purpose }) => purpose === 'routine');
  return [...new Set(routineRegimens.map(({ diseaseKey }) => diseaseKey))].map((diseaseKey) => ({
    diseaseKey,
    purpose: 'routine',
    level: 'routine',
    reasons: [],
  }));
}

/** Everything that the trip asks of a person, most important first. */
export function listTripGoals(profile: Profile, trip: Trip, rules: TravelRules): TravelGoal[] {
  const statements = listStops(profile, trip.countries)
    .flatMap((stop) => listStatements(stop, profile, trip, rules))
    .sort((first, second) => compareReasons(first.reason, second.reason));
  const groups = groupBy(statements, ({ diseaseKey, purpose }) => `${diseaseKey}/${purpose}`);
  const destinationGoals = [...groups.values()].map((group): TravelGoal => {
    const [{ diseaseKey, purpose, reason }] = group;
    return { diseaseKey, purpose, level: reason.level, reasons: group.map((each) => each.reason) };
  });
  return [...destinationGoals, ...listRoutineGoals(rules)].sort((first, second) =>
    compareLevels(first.level, second.level),
  );
}

/** The conditions that make a certificate required in one of `countries`. */
export function listTripConditions(
  countries: readonly string[],
  rules: TravelRules,
): TripCondition[] {
  const certificates = countries.flatMap((code) => rules.destinations[code]?.certificates ?? []);
  return TRIP_CONDITIONS.filter((condition) =>
    certificates.some((rule) => rule.condition === condition),
  );
}

/** True if the country of residence asks for a yellow fever certificate on return. */
export function needsCertificateOnReturn(
  profile: Profile,
  trip: Trip,
  rules: TravelRules,
): boolean {
  const [returnStop] = listStops(profile, [...trip.countries, profile.country]).slice(-1);
  if (!returnStop) return false;
  return listStatements(returnStop, profile, trip, rules).some(
    ({ diseaseKey, purpose }) => diseaseKey === 'yellow_fever' && purpose === 'certificate',
  );
}
