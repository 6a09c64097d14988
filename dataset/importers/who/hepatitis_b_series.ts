import type { ConditionalSkip, ScheduleRule, Series } from '@/domain/schedule/rule_model';

import { addLateSeries, buildRoutineSeries, type Course, splitBirthDose } from './course_series';
import { buildTimingFields } from './dose_rules';
import { BIRTH, isShorter } from './durations';

const DOSE_COUNT = 3;
const FINAL_DOSE_AGE = 'P24W';
const BIRTH_DOSE_MAX_AGE = 'P4W';
/** The common three-dose schedule, with its last dose at 6 months, needs no fourth. */
const COMPLETE_SERIES_SKIP: ConditionalSkip = {
  conditions: [
    { type: 'count', min: DOSE_COUNT },
    { type: 'count', min: 1, fromAge: FINAL_DOSE_AGE },
  ],
};
const SPARE_DOSE_MAX_AGE = 'P6Y';
/** Before the pentavalent vaccine, the course was three doses: at birth, 6 weeks and 14 weeks. */
const OUTGROWN_FOURTH_DOSE_SKIP: ConditionalSkip = {
  context: 'forecast',
  conditions: [
    { type: 'count', min: DOSE_COUNT },
    { type: 'age', fromAge: SPARE_DOSE_MAX_AGE },
  ],
};

/** Three doses protect, so a birth dose before them and any dose after them can be omitted. */
export function buildHepatitisBSeries(course: Course): Series[] {
  const hasSpareDose = course.doses.length > DOSE_COUNT;
  const [birthDose, laterCourse] = hasSpareDose ? splitBirthDose(course) : [undefined, course];
  const series = buildRoutineSeries(laterCourse);
  const isAccelerated = isShorter(laterCourse.doses[DOSE_COUNT - 1]?.age ?? BIRTH, FINAL_DOSE_AGE);
  const rules = series.rules.map((rule, index): ScheduleRule => {
    // A dose still counts for an omitted last rule. An omitted earlier rule leaves it to the next.
    const context = index === series.rules.length - 1 ? 'forecast' : undefined;
    const completeSeriesSkip: ConditionalSkip = { context, ...COMPLETE_SERIES_SKIP };
    if (index >= DOSE_COUNT) {
      const conditionalSkips = isAccelerated ? [completeSeriesSkip] : undefined;
      return { ...rule, conditionalSkips, skipFromAge: SPARE_DOSE_MAX_AGE };
    }
    if (birthDose && index === 0) return { ...rule, minAge: BIRTH_DOSE_MAX_AGE };
    const isFourthDose = birthDose && index === DOSE_COUNT - 1;
    const conditionalSkips = [completeSeriesSkip, OUTGROWN_FOURTH_DOSE_SKIP];
    return isFourthDose ? { ...rule, conditionalSkips } : rule;
  });
  if (birthDose) {
    rules.unshift({ ...buildTimingFields(birthDose), skipFromAge: BIRTH_DOSE_MAX_AGE });
  }
  return addLateSeries(course, { ...series, rules });
}
