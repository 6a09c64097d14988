import type { DoseOutcome, DoseProblem } from '../schedule_types';
import {
  checkAge,
  checkExtraDoseInterval,
  checkIntervals,
  checkLiveSpacing,
  checkVaccine,
  selectWorstFinding,
} from './dose_problems';
import type { HistoryDose, PlannedDose, SeriesProgress, Track, TrackSeries } from './engine_types';
import { hasConditionalSkip, isRuleOutgrown } from './omitted_rules';
import {
  getAgeLimits,
  getEndDay,
  getOpenRuleIndex,
  hasCvxCode,
  isDoseOfSeries,
} from './rule_limits';
import {
  appendDose,
  appendValidDose,
  createProjectedDose,
  getRule,
  listValidDoses,
} from './series_progress';
import { applyReportedDoses } from './skipped_doses';

interface Verdict {
  outcome: DoseOutcome;
  problem: DoseProblem | null;
  startsInterval: boolean;
}

/** Equals the number of rules if the series asks for no further dose on that day. */
function findTargetRuleIndex(progress: SeriesProgress, { day }: HistoryDose): number {
  let ruleIndex = getOpenRuleIndex(progress, day);
  while (
    ruleIndex < progress.series.rules.length &&
    (isRuleOutgrown(progress, ruleIndex, day) ||
      hasConditionalSkip(progress, getRule(progress, ruleIndex), 'evaluation', day))
  ) {
    ruleIndex += 1;
  }
  return ruleIndex;
}

/** Two doses on one day count once, unless the series asks for two different products in turn. */
function isSameDayDuplicate(progress: SeriesProgress, dose: HistoryDose): boolean {
  const last = progress.history.at(-1);
  if (last?.dose.day !== dose.day || last.problem?.code === 'vaccine_not_allowed') return false;
  const rule = getRule(progress, progress.ruleIndex);
  return !checkVaccine(progress, rule, last.dose) || !!checkVaccine(progress, rule, dose);
}

/** Some countries give an oral and an injected dose together, which is no mistake elsewhere. */
function judgeDuplicateDose(progress: SeriesProgress, dose: HistoryDose): Verdict {
  const { series, ruleIndex, history } = progress;
  const isOtherRoute = history.every(
    (earlier) => earlier.dose.day !== dose.day || earlier.dose.isOral !== dose.isOral,
  );
  if (isOtherRoute && !checkVaccine(progress, getRule(progress, ruleIndex), dose)) {
    return { outcome: 'extra', problem: null, startsInterval: false };
  }
  const outcome = ruleIndex < series.rules.length ? 'invalid' : 'extra';
  return { outcome, problem: { code: 'same_day' }, startsInterval: false };
}

function judgeExtraDose(progress: SeriesProgress, dose: HistoryDose): Verdict {
  const problem = checkExtraDoseInterval(progress, dose);
  return { outcome: 'extra', problem, startsInterval: true };
}

function followsOmittedRule({ series, history }: SeriesProgress, ruleIndex: number): boolean {
  return (
    series.rules[ruleIndex - 1]?.skipFromAge !== undefined &&
    !history.some((earlier) => earlier.ruleIndex === ruleIndex - 1 && earlier.outcome === 'valid')
  );
}

/**
 * True if the dose is old enough for its position in the routine series. A dose that counts for a
 * later rule or a late-start series by the grace period is then not early.
 */
function meetsRoutineAge(progress: SeriesProgress, dose: HistoryDose): boolean {
  const routineSeries = findRoutineSeries(progress.track);
  const ruleIndex =
    progress.series === routineSeries ? progress.ruleIndex : listValidDoses(progress).length;
  const rule = routineSeries?.rules[ruleIndex];
  if (!rule || rule.skipFromAge || progress.series.isProductSpecific) return false;
  return !checkAge(progress, rule, dose);
}

function judgeDose(progress: SeriesProgress, ruleIndex: number, dose: HistoryDose): Verdict {
  const rule = progress.series.rules[ruleIndex];
  if (!rule || (dose.isDoseZero && !rule.isDoseZero)) return judgeExtraDose(progress, dose);
  if (rule.inadvertentCvxCodes && hasCvxCode(dose, rule.inadvertentCvxCodes)) {
    return { outcome: 'invalid', problem: { code: 'vaccine_not_allowed' }, startsInterval: false };
  }
  if (dose.day >= getEndDay(progress, getAgeLimits(rule, dose.day))) {
    return { outcome: 'extra', problem: null, startsInterval: false };
  }

  const ageFinding = checkAge(progress, rule, dose);
  if (rule.isBooster && ageFinding?.isCounted === false) return judgeExtraDose(progress, dose);
  const repeatsFreely = (rule.boosterInterval ?? rule.repeatsEachSeason) && !rule.minInterval;
  if (repeatsFreely && checkExtraDoseInterval(progress, dose))
    return judgeExtraDose(progress, dose);

  const intervalFinding = checkIntervals(progress, rule, dose);
  // Such a dose was meant as the primary dose that its age omits, like Hib in a late 6-in-1.
  if (
    rule.isBooster &&
    intervalFinding?.isCounted === false &&
    followsOmittedRule(progress, ruleIndex)
  )
    return judgeExtraDose(progress, dose);

  const finding = selectWorstFinding([
    intervalFinding,
    ageFinding?.isCounted && meetsRoutineAge(progress, dose) ? null : ageFinding,
    checkLiveSpacing(progress, dose),
    checkVaccine(progress, rule, dose),
  ]);
  return {
    outcome: finding && !finding.isCounted ? 'invalid' : 'valid',
    problem: finding?.problem ?? null,
    startsInterval: true,
  };
}

export function evaluateDose(progress: SeriesProgress, dose: HistoryDose): SeriesProgress {
  const isDuplicate = isSameDayDuplicate(progress, dose);
  const ruleIndex = isDuplicate ? progress.ruleIndex : findTargetRuleIndex(progress, dose);
  const { outcome, problem, startsInterval }: Verdict = isDuplicate
    ? judgeDuplicateDose(progress, dose)
    : judgeDose(progress, ruleIndex, dose);
  return appendDose(progress, { dose, ruleIndex, outcome, problem, startsInterval, skip: null });
}

/** Continues the series as if the dose were given on its planned day. */
export function assumeProjectedDose({
  progress,
  vaccineId,
  plannedDay,
}: PlannedDose): SeriesProgress {
  const dose = createProjectedDose(progress.track, vaccineId, plannedDay);
  // The dose can satisfy another rule than the one that was forecast, as a logged dose would.
  return appendValidDose(progress, dose, findTargetRuleIndex(progress, dose), null);
}

/** The series that someone vaccinated on time follows. */
export function findRoutineSeries({ series }: Track): TrackSeries | undefined {
  return (
    series.find(({ isDefault }) => isDefault) ??
    series.find(({ minStartAge }) => !minStartAge) ??
    series[0]
  );
}

/** Step 1: evaluates the track's doses, in date order, against one series. */
export function evaluateDoses(track: Track, series: TrackSeries): SeriesProgress {
  // A reported dose counts as given on time, so it cannot start a late-start series.
  const acceptsReportedDoses = (progress: SeriesProgress): boolean =>
    track.skips.length > 0 &&
    (series === findRoutineSeries(track) || listValidDoses(progress).length > 0);
  const addReportedDoses = (progress: SeriesProgress, nextDose?: HistoryDose): SeriesProgress =>
    acceptsReportedDoses(progress) ? applyReportedDoses(progress, nextDose) : progress;

  let progress: SeriesProgress = { track, series, ruleIndex: 0, history: [] };
  for (const dose of track.doses) {
    if (isDoseOfSeries(series, dose))
      progress = evaluateDose(addReportedDoses(progress, dose), dose);
  }
  return addReportedDoses(progress);
}
