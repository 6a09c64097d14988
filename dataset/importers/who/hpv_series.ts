import type { ScheduleRule, Series } from '@/domain/schedule/rule_model';

import { addLateSeries, buildRoutineSeries, type Course } from './course_series';

/** Never forecast. It takes a second dose that is too early to be the last one. */
const EARLY_SECOND_RULE: ScheduleRule = {
  minInterval: 'P4W',
  isSupplemental: true,
  conditionalSkips: [
    { context: 'forecast', conditions: [] },
    { conditions: [{ type: 'interval', minInterval: 'P5M-4D' }] },
  ],
};
const MIN_THIRD_DOSE_INTERVAL = 'P12W';

/** Three doses at 0, 1 to 2 and 6 months, the former schedule, complete a two-dose series. */
function allowThirdDose(firstRule: ScheduleRule, lastRule: ScheduleRule): ScheduleRule[] {
  const { minInterval, recommendedInterval, pastDueInterval, ...fields } = lastRule;
  const intervals = [{ fromRule: 1, minInterval, recommendedInterval, pastDueInterval }];
  return [
    firstRule,
    EARLY_SECOND_RULE,
    { ...fields, minInterval: MIN_THIRD_DOSE_INTERVAL, intervals },
  ];
}

export function buildHpvSeries(course: Course): Series[] {
  const series = buildRoutineSeries(course);
  const [firstRule, secondRule, thirdRule] = series.rules;
  const isTwoDoseSeries =
    firstRule && secondRule?.minInterval === course.limits.minInterval && !thirdRule;
  const rules = isTwoDoseSeries ? allowThirdDose(firstRule, secondRule) : series.rules;
  return addLateSeries(course, { ...series, rules });
}
