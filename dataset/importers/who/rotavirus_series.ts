import type { Series } from '@/domain/schedule/rule_model';

import { buildCourseSeries, buildRoutineSeries, type Course } from './course_series';
import type { ProgrammeEntry } from './programme';

const TWO_DOSE_ROTAVIRUS = { vaccineId: 'generic_rotavirus_1', cvxCodes: ['119'] };
const THREE_DOSE_MAX_AGE = 'P32W';

/** Where both products are listed, two doses complete the series only if both are monovalent. */
export function buildRotavirusSeries(course: Course, entries: ProgrammeEntry[]): Series[] {
  if (course.doses.length < 3) return buildCourseSeries(course);
  const series = buildRoutineSeries({
    ...course,
    limits: { ...course.limits, maxAge: THREE_DOSE_MAX_AGE },
  });
  if (entries.length === 1) return [series];

  const rules = series.rules.map((rule) => ({ ...rule, vaccineId: undefined }));
  const anyBrandSeries = { ...series, vaccineId: 'generic_rotavirus', rules };
  const { vaccineId, cvxCodes } = TWO_DOSE_ROTAVIRUS;
  if (entries.every((entry) => entry.vaccine.id !== vaccineId)) return [anyBrandSeries];
  const twoDoseRules = rules
    .slice(0, 2)
    .map((rule) => ({ ...rule, allowedVaccines: [{ cvxCodes }] }));
  const flags = { isEvaluationOnly: true, isProductSpecific: true };
  return [anyBrandSeries, { ...series, ...flags, vaccineId, rules: twoDoseRules }];
}
