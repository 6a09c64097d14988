import type { Duration } from '@/domain/dates/duration';
import { GRACE_PERIOD_DAYS } from '@/domain/schedule/engine/rule_limits';
import type { ConditionalSkip, Series } from '@/domain/schedule/rule_model';

import { addLateSeries, buildRoutineSeries, type Course, getFirstDose } from './course_series';
import { BIRTH, sumDurations } from './durations';
import { isSameVisit, planDoses } from './planned_doses';
import { coversDisease, type Programme, selectEntries } from './programme';

const COMPANION_DISEASE_IDS = ['mumps', 'rubella'];
const MEASLES_VACCINE_ID = 'generic_measles';
const MEASLES_CVX_CODE = '05';

/** Where a later dose adds mumps or rubella, a child who has reached its age gets that vaccine. */
export function buildMeaslesSeries(course: Course): Series[] {
  const firstDose = getFirstDose(course);
  const broaderDose = course.doses.find((dose) =>
    COMPANION_DISEASE_IDS.some((id) => coversDisease(dose, id) && !coversDisease(firstDose, id)),
  );
  const lateVaccine = broaderDose && {
    fromAge: broaderDose.age,
    vaccineId: broaderDose.vaccine.id,
  };
  return addLateSeries(course, buildRoutineSeries(course)).map((series) => ({
    ...series,
    lateVaccine,
  }));
}

/** True if the country lists plain measles vaccine at the age of each combination in `course`. */
function hasMeaslesAlternative({ doses, limits }: Course, { entries }: Programme): boolean {
  const measlesDoses = selectEntries(entries, 'children', 'measles')
    .filter(({ vaccine }) => vaccine.id === MEASLES_VACCINE_ID)
    .flatMap((entry) => planDoses(entry, limits.minInterval));
  return doses.every(
    (dose) =>
      coversDisease(dose, 'measles') && measlesDoses.some((other) => isSameVisit(dose, other)),
  );
}

/** One skip for each mix of plain measles doses and the series' own that makes `doseNumber` doses. */
function listMeaslesSkips(doseNumber: number, fromAge: Duration): ConditionalSkip[] {
  return Array.from({ length: doseNumber }, (_, ownDoseCount) => ({
    conditions: [
      { type: 'count', min: ownDoseCount },
      {
        type: 'count',
        min: doseNumber - ownDoseCount,
        cvxCodes: [MEASLES_CVX_CODE],
        includesInvalid: true,
        fromAge,
      },
    ],
  }));
}

/** Where measles and measles-rubella vaccine are alternatives, either one completes the visit. */
export function buildRubellaSeries(course: Course, programme: Programme): Series[] {
  const allSeries = buildMeaslesSeries(course);
  if (!hasMeaslesAlternative(course, programme)) return allSeries;
  const fromAge = allSeries[0]?.rules[0]?.minAge ?? BIRTH;
  return allSeries.map((series) => ({
    ...series,
    rules: series.rules.map((rule, index) => ({
      ...rule,
      conditionalSkips: listMeaslesSkips(
        index + 1,
        sumDurations(fromAge, `P-${GRACE_PERIOD_DAYS}D`),
      ),
    })),
  }));
}
