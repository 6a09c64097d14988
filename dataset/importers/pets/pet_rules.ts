import { formatDuration, parseDuration } from '@/domain/dates/duration';
import type { ScheduleRule } from '@/domain/schedule/rule_model';

import { parseRange } from '../../lib/source_cells';
import { splitList } from '../../lib/split_list';
import type { GuidelineRow } from './guideline_row';

/** The shortest interval between two doses in any of the guidelines. */
const MIN_INTERVAL = 'P2W';
/** A booster at a fixed age counts when it is given up to this many weeks early. */
const EARLY_BOOSTER_WEEKS = 4;
/** Product labels and other guidelines give the 26-week booster as late as 16 months. */
const FIRST_BOOSTER_PAST_DUE_AGE = 'P16M';
/** Keeps the booster at 3 years from following a late first booster at once. */
const SECOND_BOOSTER_INTERVAL = 'P2Y';

/** A dose is planned at the end of the guideline's range and is valid from its start. */
function buildIntervalRule(interval: string): ScheduleRule {
  const { min, max = min } = parseRange(interval);
  return { recommendedInterval: max, minInterval: min };
}

function buildFirstRule(row: GuidelineRow, defaultAge: string): ScheduleRule {
  if (row.first_dose_age === '') return { recommendedAge: defaultAge };
  const { min, max = min } = parseRange(row.first_dose_age);
  return { recommendedAge: max, minAge: min };
}

function buildLaterRules(row: GuidelineRow): ScheduleRule[] {
  if (row.repeat_until_age) {
    return [{ ...buildIntervalRule(row.intervals), repeatUntilAge: row.repeat_until_age }];
  }
  const laterDoseCount = Number(parseRange(row.dose_count).min) - 1;
  const rules = splitList(row.intervals, ';').slice(0, laterDoseCount).map(buildIntervalRule);
  if (rules.length < laterDoseCount && row.final_dose_age) {
    const { min, max = min } = parseRange(row.final_dose_age);
    rules.push({ ...rules.at(-1), recommendedAge: max });
  }
  if (rules.length !== laterDoseCount) {
    throw new Error(`${row.species} ${row.diseases}: intervals do not match dose_count`);
  }
  return rules;
}

/** `defaultAge` is the age of the first dose where `row` states none. */
export function buildPrimaryRules(row: GuidelineRow, defaultAge: string): ScheduleRule[] {
  return [buildFirstRule(row, defaultAge), ...buildLaterRules(row)];
}

/** Returns the first booster, or nothing where it is simply the first recurring one. */
export function buildFirstBoosterRules(row: GuidelineRow): ScheduleRule[] {
  const booster = { isBooster: true, minInterval: MIN_INTERVAL };
  if (row.first_booster_interval) {
    return [{ ...booster, recommendedInterval: parseRange(row.first_booster_interval).min }];
  }
  if (!row.first_booster_age) return [];
  const age = parseDuration(row.first_booster_age);
  return [
    {
      ...booster,
      recommendedAge: row.first_booster_age,
      minAge: formatDuration({ ...age, weeks: age.weeks - EARLY_BOOSTER_WEEKS }),
      pastDueAge: FIRST_BOOSTER_PAST_DUE_AGE,
      // Its purpose is one dose after the maternal antibodies have waned, which a late primary dose is.
      conditionalSkips: [
        { conditions: [{ type: 'count', min: 1, fromAge: row.first_booster_age }] },
      ],
    },
  ];
}

/** An animal that starts the adult series still needs the booster that `juvenileRow` fixes by age. */
export function buildLateStartBoosterRules(juvenileRow: GuidelineRow): ScheduleRule[] {
  return buildFirstBoosterRules(juvenileRow)
    .filter(({ recommendedAge }) => recommendedAge)
    .map((rule) => ({ ...rule, isSupplemental: true }));
}

/** Of a range of booster intervals the shortest is used; a certificate's expiry date can extend it. */
export function buildBoosterRules(row: GuidelineRow): ScheduleRule[] {
  const boosterInterval = parseRange(row.booster_interval).min;
  const rules = buildFirstBoosterRules(row).filter(
    (rule) => rule.recommendedInterval !== boosterInterval,
  );
  if (row.second_booster_age) {
    rules.push({
      isBooster: true,
      recommendedAge: row.second_booster_age,
      recommendedInterval: SECOND_BOOSTER_INTERVAL,
      minInterval: MIN_INTERVAL,
    });
  }
  return [...rules, { boosterInterval, minInterval: MIN_INTERVAL }];
}
