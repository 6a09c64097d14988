import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay, type Duration } from '@/domain/dates/duration';
import type { HistoryDose } from '@/domain/schedule/engine/engine_types';
import { addOptionalDuration } from '@/domain/schedule/engine/rule_limits';

import { createCoveredTiming, createPlannedTiming, findLastStartDay } from './dose_plan';
import type { TravelContext } from './travel_context';
import type { PetRule } from './travel_model';
import type { Timing } from './travel_types';

/** The shortest licensed validity, assumed for a dose without its certificate's expiry date. */
const DEFAULT_VALIDITY = 'P1Y';

export type PetLimits = Partial<Record<PetRule['parameter'], Duration>>;

export interface RabiesCourse {
  /** The doses since the last gap in validity, oldest first. Empty if the validity has ended. */
  doses: HistoryDose[];
  /** The last day of validity. */
  expiryDay: DayNumber;
}

function getExpiryDay(dose: HistoryDose, isPrimary: boolean, limits: PetLimits): DayNumber {
  const primaryValidity = isPrimary ? limits.primary_vaccination_valid_for : undefined;
  return Math.min(
    dose.validUntilDay ?? addDurationToDay(dose.day, DEFAULT_VALIDITY),
    addOptionalDuration(dose.day, primaryValidity, Infinity),
  );
}

/** A booster after the expiry date counts as a primary vaccination. */
export function evaluateRabiesCourse(limits: PetLimits, { subject }: TravelContext): RabiesCourse {
  const firstDay = addOptionalDuration(subject.birthDay, limits.min_vaccination_age, -Infinity);
  let course: RabiesCourse = { doses: [], expiryDay: -Infinity };
  for (const dose of subject.doses) {
    if (!dose.diseaseIds.includes('rabies') || dose.day < firstDay) continue;
    const isPrimary = dose.day > course.expiryDay;
    course = {
      doses: isPrimary ? [dose] : [...course.doses, dose],
      expiryDay: getExpiryDay(dose, isPrimary, limits),
    };
  }
  return course.expiryDay < subject.today ? { doses: [], expiryDay: -Infinity } : course;
}

/** The waits after the primary dose: to a second dose, to the blood sample, and to entry. */
function listWaits(limits: PetLimits): Duration[] {
  const secondDoseWaits = limits.second_dose_interval ? [limits.second_dose_interval] : [];
  return limits.wait_after_titre_sample
    ? [
        ...secondDoseWaits,
        limits.titre_sample_after_vaccination ?? 'P0D',
        limits.wait_after_titre_sample,
      ]
    : [...secondDoseWaits, limits.wait_after_primary_vaccination ?? 'P0D'];
}

/** The days of the doses that the entry rule asks for and the pet already has. */
function listQualifyingDays({ doses }: RabiesCourse, limits: PetLimits): DayNumber[] {
  const [primary] = doses;
  if (!primary) return [];
  const secondDay = addOptionalDuration(primary.day, limits.second_dose_interval, Infinity);
  const second = doses.find(({ day }) => day >= secondDay);
  return second ? [primary.day, second.day] : [primary.day];
}

export function getPetTiming(
  course: RabiesCourse,
  limits: PetLimits,
  { subject, departureDay }: TravelContext,
): Timing {
  const doseDays = listQualifyingDays(course, limits);
  const missingDoseCount = (limits.second_dose_interval ? 2 : 1) - doseDays.length;
  const waits = listWaits(limits);
  const lastDoseDay = doseDays.at(-1);
  const nextStepDay =
    lastDoseDay === undefined
      ? addOptionalDuration(subject.birthDay, limits.min_vaccination_age, -Infinity)
      : addDurationToDay(lastDoseDay, waits[doseDays.length - 1] ?? 'P0D');
  const remainingWaits = waits.slice(doseDays.length);
  const needsBooster = missingDoseCount === 0 && course.expiryDay < departureDay;

  // Without remaining waits the next step is the entry itself, and only a booster can precede it.
  const isWaitRunning = remainingWaits.length === 0;
  const earliestDay = isWaitRunning ? subject.today : Math.max(subject.today, nextStepDay);
  const readyDay = isWaitRunning
    ? nextStepDay
    : remainingWaits.reduce(addDurationToDay, earliestDay);
  if (isWaitRunning && !needsBooster && readyDay <= departureDay) {
    return createCoveredTiming(course.expiryDay + 1);
  }
  return createPlannedTiming(
    {
      remainingDoseCount: needsBooster ? 1 : missingDoseCount,
      earliestDay,
      lastStartDay: Math.min(
        findLastStartDay(departureDay, remainingWaits),
        lastDoseDay === undefined ? Infinity : course.expiryDay,
      ),
      readyDay,
    },
    departureDay,
  );
}
