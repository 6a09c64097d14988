import { type CalendarDate, toDayNumber } from '@/domain/dates/calendar_date';
import { addDuration } from '@/domain/dates/duration';
import type { Profile } from '@/domain/records/record_types';
import { groupBy } from '@/domain/utils/group_by';

import { isWithinAges } from './engine/rule_limits';
import { findCohortImmunity } from './exemptions';
import type { CountrySchedule, Series } from './rule_model';
import { findSource, isForResidence, isInAudience, isInCohort } from './rule_selection';
import type { InformationItem, ScheduleItem, ScheduleQuestion } from './schedule_types';

type Information = Omit<InformationItem, 'key'>;

function listRuleInformation(
  rules: CountrySchedule,
  profile: Profile,
  today: CalendarDate,
): Information[] {
  const birthDay = toDayNumber(profile.birthDate);
  return (rules.information ?? [])
    .filter(
      (rule) =>
        isInAudience(profile.sex === 'unknown' ? { ...rule, sexes: undefined } : rule, profile) &&
        isWithinAges(toDayNumber(today), birthDay, rule.minAge, rule.maxAge),
    )
    .map(({ diseaseIds, vaccineId, reason, sourceId }) => ({
      diseaseIds,
      vaccineId,
      reason,
      source: findSource(rules.sources, sourceId),
    }));
}

/** The series that would apply if the profile's sex were known, for diseases with no other. */
function listSexLimitedInformation(
  rules: CountrySchedule,
  profile: Profile,
  today: CalendarDate,
): Information[] {
  if (profile.sex !== 'unknown') return [];
  const routineSeries = rules.series.filter(
    ({ isPregnancy, condition }) => !isPregnancy && !condition,
  );
  const hasAlternative = (series: Series): boolean =>
    routineSeries.some(
      (other) =>
        other.track === series.track &&
        isInAudience(other, profile) &&
        other.diseaseIds.some((diseaseId) => series.diseaseIds.includes(diseaseId)),
    );
  const isStartable = (series: Series): boolean =>
    isWithinAges(
      toDayNumber(today),
      toDayNumber(profile.birthDate),
      undefined,
      series.maxStartAge ?? series.rules[0]?.maxAge ?? series.maxAge,
    );
  return routineSeries
    .filter(
      (series) => series.sexes && isForResidence(series, profile) && isInCohort(series, profile),
    )
    .filter((series) => isStartable(series) && !hasAlternative(series))
    .map(({ diseaseIds, vaccineId, sourceId }) => ({
      diseaseIds,
      vaccineId,
      reason: 'sex_unknown',
      source: findSource(rules.sources, sourceId),
    }));
}

/** Lists the vaccines that may apply and are not on the schedule for now, by vaccine and reason. */
export function listInformation(
  rules: CountrySchedule,
  profile: Profile,
  today: CalendarDate,
  { items, trackInformation }: { items: readonly ScheduleItem[]; trackInformation: Information[] },
): InformationItem[] {
  if (profile.diedOn !== null) return [];
  const horizonDate = addDuration(today, 'P1Y');
  const scheduledDiseaseIds = new Set(
    items.filter(({ dueDate }) => dueDate <= horizonDate).map(({ diseaseId }) => diseaseId),
  );
  const entries = [
    ...trackInformation,
    ...listSexLimitedInformation(rules, profile, today),
    ...listRuleInformation(rules, profile, today).filter(({ diseaseIds }) =>
      diseaseIds.some((diseaseId) => !scheduledDiseaseIds.has(diseaseId)),
    ),
  ];
  const groups = groupBy(entries, ({ vaccineId, reason }) => `${vaccineId}:${reason}`);
  return [...groups].map(([key, group]) => ({
    ...group[0],
    key,
    diseaseIds: [...new Set(group.flatMap(({ diseaseIds }) => diseaseIds))],
  }));
}

export function listQuestions(
  rules: CountrySchedule,
  profile: Profile,
  information: readonly InformationItem[],
): ScheduleQuestion[] {
  return information
    .filter(({ reason }) => reason === 'birth_country_unknown')
    .flatMap(({ diseaseIds }) => {
      const countryCode = findCohortImmunity(rules, profile, diseaseIds[0] ?? '')?.birthCountry;
      return countryCode ? [{ code: 'birth_country' as const, countryCode, diseaseIds }] : [];
    });
}
