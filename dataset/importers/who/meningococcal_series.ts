import type { Series } from '@/domain/schedule/rule_model';

import { buildCourseSeries, buildRoutineSeries, type Course } from './course_series';
import { ADULT_AGE, isShorter } from './durations';

const TODDLER_AGE = 'P12M';
const ADOLESCENT_AGE = 'P9Y';
export const ADOLESCENT_TRACK = 'adolescent';

/** From the first birthday, one conjugate dose replaces the infant doses. MenB has a late course. */
function buildChildSeries(course: Course): Series[] {
  const infantDoseCount = course.doses.filter((dose) => isShorter(dose.age, TODDLER_AGE)).length;
  if (course.limits.lateStarts || infantDoseCount === course.doses.length) {
    return buildCourseSeries(course);
  }
  const series = buildRoutineSeries(course);
  const rules = series.rules.map((rule, index) =>
    index < infantDoseCount ? { ...rule, skipFromAge: TODDLER_AGE } : rule,
  );
  return [{ ...series, rules }];
}

/** An adolescent dose is due whether or not the infant doses were given. */
export function buildMeningococcalSeries(course: Course): Series[] {
  const childDoses = course.doses.filter((dose) => isShorter(dose.age, ADOLESCENT_AGE));
  const adolescentDoses = course.doses.slice(childDoses.length);
  if (adolescentDoses.length === 0) return buildChildSeries(course);

  const adolescentSeries = buildRoutineSeries({
    ...course,
    doses: adolescentDoses,
    limits: { ...course.limits, minAge: ADOLESCENT_AGE, maxAge: ADULT_AGE },
  });
  const childCourse = { ...course, doses: childDoses, nationalLimits: {} };
  const childSeries = childDoses.length > 0 ? buildChildSeries(childCourse) : [];
  return [...childSeries, { ...adolescentSeries, track: ADOLESCENT_TRACK }];
}
