import { estimateDayCount } from '@/domain/dates/duration';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { hasHadDisease } from '@/domain/schedule/skips';
import { groupBy } from '@/domain/utils/group_by';

import { planCourse } from './course_selection';
import { mergeItems } from './item_merging';
import { spaceLiveVaccines } from './live_spacing';
import { listNationalVariants } from './national_variants';
import { assessRoutineStatus, computeRoutineSchedule } from './routine_gaps';
import {
  countReportedDoses,
  getDiseaseIds,
  isChildTraveller,
  type TravelContext,
} from './travel_context';
import type { Regimen } from './travel_model';
import type { Timing, TravelGoal, TravelItem } from './travel_types';
import { compareLevels, isTripCondition, listTripGoals } from './trip_goals';

const IMMUNE: Timing = { status: 'covered', validUntil: null, isLifelong: true, isImmune: true };

function getOptInKey(goal: TravelGoal, { records }: TravelContext): string | null {
  const condition = goal.reasons[0]?.condition ?? null;
  if (isTripCondition(condition)) return condition;
  return goal.level === 'some_travellers' ? `${records.profile.id}/${goal.diseaseKey}` : null;
}

/** An item without doses. Each kind of result overrides the fields that it knows. */
function createItem(
  goal: TravelGoal,
  regimen: Regimen,
  timing: Timing,
  context: TravelContext,
): TravelItem {
  const { diseaseKey, level, reasons } = goal;
  const diseaseIds = getDiseaseIds(context.dataset, diseaseKey);
  const optInKey = getOptInKey(goal, context);
  return {
    key: diseaseKey,
    diseaseKey,
    diseaseIds,
    vaccineId: regimen.vaccineId,
    level,
    reasons,
    timing,
    finalStartDate: null,
    leadDays: regimen.leadDays,
    givenDoseCount: 0,
    hasReportedDose: countReportedDoses(context.records, diseaseIds) > 0,
    reliesOnReportedDose: false,
    regimen: null,
    scheduleSource: null,
    outline: null,
    optInKey,
    isSelected: optInKey === null || context.trip.conditions.includes(optInKey),
    spacedDiseaseKeys: [],
    petEntry: null,
  };
}

function isImmune(goal: TravelGoal, regimens: Regimen[], { records }: TravelContext): boolean {
  if (goal.purpose === 'certificate') return false;
  return (
    hasHadDisease(records.skips, goal.diseaseKey) ||
    regimens.some(({ immuneIfBornBefore = '' }) => records.profile.birthDate < immuneIfBornBefore)
  );
}

/** `nationalSchedule` is null for an adult, whose routine vaccines follow the travel regimens. */
function assessGoal(
  goal: TravelGoal,
  nationalSchedule: Schedule | null,
  context: TravelContext,
): TravelItem | undefined {
  const regimens = context.dataset
    .getTravelRules()
    .regimens.filter(
      (each) => each.diseaseKey === goal.diseaseKey && each.purpose === goal.purpose,
    );
  const [youngestRegimen] = regimens
    .filter(({ isOffered }) => isOffered)
    .sort((first, second) => estimateDayCount(first.minAge) - estimateDayCount(second.minAge));
  if (!youngestRegimen) return undefined;
  if (isImmune(goal, regimens, context)) return createItem(goal, youngestRegimen, IMMUNE, context);

  const variants = regimens.flatMap((regimen) => listNationalVariants(regimen, context));
  const selected = planCourse([...variants, ...regimens], context);
  const isOverridden = selected?.course.regimen.overridesNationalSchedule;
  const routineStatus =
    goal.purpose === 'routine' && nationalSchedule && !isOverridden
      ? assessRoutineStatus(goal.diseaseKey, youngestRegimen.leadDays, nationalSchedule, context)
      : undefined;
  if (routineStatus) {
    const item = createItem(goal, youngestRegimen, routineStatus.timing, context);
    return { ...item, ...routineStatus, vaccineId: routineStatus.vaccineId ?? item.vaccineId };
  }
  if (selected) {
    const { regimen, doseDays } = selected.course;
    return {
      ...createItem(goal, regimen, selected.timing, context),
      regimen,
      finalStartDate: selected.finalStartDate,
      scheduleSource: regimen.source,
      givenDoseCount: doseDays.length,
      reliesOnReportedDose: doseDays.at(-1) === null,
      outline: selected.outline,
    };
  }
  // A vaccine that the age rules out is mentioned only if most travellers need it.
  const timing: Timing = { status: 'too_young', minAge: youngestRegimen.minAge };
  return compareLevels(goal.level, 'most_travellers') <= 0
    ? createItem(goal, youngestRegimen, timing, context)
    : undefined;
}

export function assessPerson(context: TravelContext): TravelItem[] {
  const { records, trip, dataset } = context;
  const isChild = isChildTraveller(records, trip);
  const goals = listTripGoals(records.profile, trip, dataset.getTravelRules());
  const routineIds = goals
    .filter(({ purpose }) => purpose === 'routine')
    .map(({ diseaseKey }) => diseaseKey);
  const nationalSchedule = isChild ? computeRoutineSchedule(routineIds, context) : null;
  const goalItems = goals.flatMap((goal) => assessGoal(goal, nationalSchedule, context) ?? []);
  const items = [...groupBy(goalItems, ({ diseaseKey }) => diseaseKey).values()].map(mergeItems);
  return spaceLiveVaccines(items, context).sort((first, second) =>
    compareLevels(first.level, second.level),
  );
}
