import type { ConditionalSkip, SkipCondition } from '@/domain/schedule/rule_model';

import {
  convertCvxList,
  convertDate,
  convertDuration,
  convertPeriod,
  getKnownValue,
} from './cdsi_notation';
import type { CdsiCondition, CdsiConditionalSkip } from './supporting_data';

const CONTEXTS = { Evaluation: 'evaluation', Forecast: 'forecast', Both: undefined } as const;

function convertCount(condition: CdsiCondition): SkipCondition {
  const doseCount = Number(condition.doseCount);
  const ranges = {
    'greater than': { min: doseCount + 1 },
    'equal to': { min: doseCount, max: doseCount },
    'less than': { max: doseCount - 1 },
  };
  return {
    type: 'count',
    ...getKnownValue(ranges, condition.doseCountLogic),
    includesInvalid: getKnownValue({ Total: true, Valid: undefined }, condition.doseType),
    cvxCodes: convertCvxList(condition.vaccineTypes),
    fromAge: convertDuration(condition.beginAge),
    untilAge: convertDuration(condition.endAge),
    fromDate: convertDate(condition.startDate),
    untilDate: convertDate(condition.endDate),
  };
}

function convertCondition(condition: CdsiCondition): SkipCondition {
  const { conditionType, beginAge, endAge, interval } = condition;
  if (conditionType === 'Age') {
    return { type: 'age', fromAge: convertDuration(beginAge), untilAge: convertDuration(endAge) };
  }
  if (conditionType === 'Interval' && interval) {
    return { type: 'interval', minInterval: convertDuration(interval) };
  }
  if (conditionType.startsWith('Vaccine Count')) return convertCount(condition);
  throw new Error(`Unknown CDSi conditionType "${conditionType}"`);
}

/** Each set of conditions becomes one skip, since any one set suffices. */
export function convertConditionalSkip(skip: CdsiConditionalSkip): ConditionalSkip[] {
  return skip.set.map((set) => {
    const hasOtherLogic =
      (skip.set.length > 1 && skip.setLogic !== 'OR') ||
      (set.condition.length > 1 && set.conditionLogic !== 'AND');
    if (hasOtherLogic) {
      throw new Error(
        `Unknown CDSi logic: sets ${skip.setLogic}, conditions ${set.conditionLogic}`,
      );
    }
    return {
      ...convertPeriod(set),
      context: getKnownValue(CONTEXTS, skip.context),
      conditions: set.condition.map(convertCondition),
    };
  });
}
