import type { Series } from '@/domain/schedule/rule_model';

import { addLateSeries, buildRoutineSeries, type Course, getFirstDose } from './course_series';
import { coversDisease } from './programme';

const COMPANION_DISEASE_IDS = ['mumps', 'rubella'];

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
