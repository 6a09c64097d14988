import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay } from '@/domain/dates/duration';
import type { ProfileRecords } from '@/domain/records/record_types';
import type { EvaluatedDose, HistoryDose } from '@/domain/schedule/engine/engine_types';
import { evaluateDoses } from '@/domain/schedule/engine/evaluate_doses';
import { listTravelTracks } from '@/domain/schedule/engine/tracks';
import type { ScheduleRule } from '@/domain/schedule/rule_model';

import { countReportedDoses, getDiseaseIds, type TravelContext } from './travel_context';
import type { Regimen } from './travel_model';

/** A traveller's progress in one regimen. */
export interface Course {
  regimen: Regimen;
  /** The days of the doses that count, oldest first. Null stands for a reported, undated dose. */
  doseDays: (DayNumber | null)[];
  /** True if `doseDays` differs from the doses on record: another product, a lapsed course, a pack. */
  ignoresDoses: boolean;
  /** True if a dose counts only by the grace period. */
  needsGrace: boolean;
}

/** The rule of the dose that follows `doseCount` doses. Undefined if the regimen is complete. */
export function getNextRule({ rules }: Regimen, doseCount: number): ScheduleRule | undefined {
  const lastRule = rules.at(-1);
  return rules[doseCount] ?? (lastRule?.boosterInterval ? lastRule : undefined);
}

/**
 * The first day without protection after dose number `doseCount`, which was given on `doseDay`.
 * An undated dose gives no time-limited protection.
 */
export function getLapseDay(
  regimen: Regimen,
  doseCount: number,
  doseDay: DayNumber | null,
): DayNumber {
  const nextRule = getNextRule(regimen, doseCount);
  const validity = nextRule?.boosterInterval ?? nextRule?.pastDueInterval;
  if (!validity) return Infinity;
  return doseDay === null ? -Infinity : addDurationToDay(doseDay, validity);
}

function isCountedVaccine(regimen: Regimen, { vaccineId }: HistoryDose): boolean {
  if (vaccineId === null) return !regimen.countedVaccineIds;
  return (
    (regimen.countedVaccineIds?.includes(vaccineId) ?? true) &&
    !regimen.excludedVaccineIds?.includes(vaccineId)
  );
}

/** Repeats a record of a whole pack once for each dose of the course. */
function expandPacks(
  regimen: Regimen,
  doseDays: Course['doseDays'],
  today: DayNumber,
): Course['doseDays'] {
  if (!regimen.isSinglePack) return doseDays;
  const isAfterLapse = (day: DayNumber | null | undefined, earlierDay: DayNumber | null): boolean =>
    (day ?? today) > getLapseDay(regimen, 1, earlierDay);
  return doseDays.flatMap((day, index) => {
    const isAlone =
      isAfterLapse(day, doseDays[index - 1] ?? null) && isAfterLapse(doseDays[index + 1], day);
    return Array.from({ length: isAlone ? regimen.dosesBeforeTravel : 1 }, () => day);
  });
}

/** Keeps the doses since the last lapse. None remain if the course lapses before it is needed. */
function dropLapsedDoses(
  regimen: Regimen,
  doseDays: Course['doseDays'],
  context: TravelContext,
): Course['doseDays'] {
  let currentDays: Course['doseDays'] = [];
  const hasLapsedOn = (day: DayNumber): boolean =>
    currentDays.length > 0 &&
    day > getLapseDay(regimen, currentDays.length, currentDays.at(-1) ?? null);

  for (const day of doseDays) {
    currentDays = hasLapsedOn(day ?? Infinity) ? [day] : [...currentDays, day];
  }
  const isComplete = currentDays.length >= regimen.dosesBeforeTravel;
  return hasLapsedOn(isComplete ? context.departureDay + 1 : context.subject.today)
    ? []
    : currentDays;
}

/** A second dose on one day, such as injected with oral polio, starts no interval and does not count. */
function isCountedDose({ outcome, startsInterval }: EvaluatedDose): boolean {
  return outcome !== 'invalid' && startsInterval;
}

/** Has the schedule engine evaluate `doses`, and the reported doses in `records`. */
function listCountedDoses(
  regimen: Regimen,
  doses: HistoryDose[],
  records: ProfileRecords,
  context: TravelContext,
): EvaluatedDose[] {
  const { vaccineId, rules, source, purpose } = regimen;
  const diseaseIds = getDiseaseIds(context.dataset, regimen.diseaseKey).slice(0, 1);
  const series = { diseaseIds, vaccineId, rules, sourceId: source.id };
  // A certificate is valid even if the dose followed another live vaccine too soon.
  const liveDoses = purpose === 'certificate' ? [] : context.subject.liveDoses;
  const subject = { ...context.subject, doses, liveDoses };
  return listTravelTracks(subject, records, [{ tripId: '', series, source }])
    .flatMap((track) => track.series.flatMap((each) => evaluateDoses(track, each).history))
    .filter(isCountedDose);
}

export function evaluateCourse(regimen: Regimen, context: TravelContext): Course {
  const { records, subject, dataset } = context;
  const diseaseIds = getDiseaseIds(dataset, regimen.diseaseKey);
  const allDoses = subject.doses.filter((dose) =>
    diseaseIds.some((diseaseId) => dose.diseaseIds.includes(diseaseId)),
  );
  const hasReportedDose = countReportedDoses(records, diseaseIds) > 0;
  if (allDoses.length === 0 && !hasReportedDose) {
    return { regimen, doseDays: [], ignoresDoses: false, needsGrace: false };
  }

  const doses = allDoses.filter(
    (dose) =>
      isCountedVaccine(regimen, dose) &&
      diseaseIds.every((diseaseId) => dose.diseaseIds.includes(diseaseId)),
  );
  // A reported dose names neither a date nor a product.
  const countsReported = !regimen.needsDoseDate && !regimen.countedVaccineIds;
  const countedRecords = countsReported ? records : { ...records, skips: [] };
  const countedDoses = listCountedDoses(regimen, doses, countedRecords, context);
  const recordDays = countedDoses.map(({ dose }) => (dose.id === null ? null : dose.day));
  const evaluatedDays = expandPacks(regimen, recordDays, subject.today);
  const doseDays = regimen.restartsAfterLapse
    ? dropLapsedDoses(regimen, evaluatedDays, context)
    : evaluatedDays;
  const ignoresDoses =
    doses.length < allDoses.length ||
    doseDays.length !== recordDays.length ||
    (hasReportedDose && !countsReported);
  const needsGrace = countedDoses.some(({ problem }) => problem !== null);
  return { regimen, doseDays, ignoresDoses, needsGrace };
}
