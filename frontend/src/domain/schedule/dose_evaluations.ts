import type { AttributedDose, DoseAttributions } from './engine/attribute_doses';
import type { EvaluatedDose, HistoryDose, TrackProjection } from './engine/engine_types';
import { findOpenDose } from './engine/reconcile_tracks';
import { getNextDoseNumber, getRule } from './engine/series_progress';
import type { DiseaseEvaluation, DoseEvaluation, DoseWarning } from './schedule_types';

/** Finds the dose that did not count and that the track's open dose repeats. */
export function findRepeatedDose(
  projection: TrackProjection,
  attributions: DoseAttributions,
): EvaluatedDose | undefined {
  const history = findOpenDose(projection)?.progress.history;
  const last = history?.findLast(({ problem }) => problem?.code !== 'same_day');
  const isAttributed =
    last && attributions.get(last.dose)?.get(projection.track.diseaseId)?.evaluated === last;
  return isAttributed && last.outcome === 'invalid' ? last : undefined;
}

export function createWarning(
  { evaluated, problem }: AttributedDose,
  diseaseId: string,
  repeatedDoses: ReadonlySet<EvaluatedDose>,
): DoseWarning | null {
  if (!problem) return null;
  return {
    ...problem,
    diseaseIds: [diseaseId],
    isCounted: evaluated.outcome === 'valid',
    needsRepeat: repeatedDoses.has(evaluated),
  };
}

function getSeverity({ isCounted, needsRepeat }: DoseWarning): number {
  return Number(!isCounted) + Number(needsRepeat);
}

/** Returns the most serious warning, for all the diseases that share it. */
export function mergeWarnings(warnings: readonly (DoseWarning | null)[]): DoseWarning | null {
  const presentWarnings = warnings.filter((warning) => warning !== null);
  if (presentWarnings.length === 0) return null;
  const worst = presentWarnings.reduce((current, warning) =>
    getSeverity(warning) > getSeverity(current) ? warning : current,
  );
  const diseaseIds = presentWarnings
    .filter((warning) => warning.code === worst.code && getSeverity(warning) === getSeverity(worst))
    .flatMap((warning) => warning.diseaseIds);
  return { ...worst, diseaseIds };
}

/** Evaluates every logged dose, including those against a disease that no series covers. */
export function listDoseEvaluations(
  doses: readonly HistoryDose[],
  attributions: DoseAttributions,
  repeatedDoses: ReadonlySet<EvaluatedDose>,
): Map<string, DoseEvaluation> {
  const lastCountedDoses = new Map<string, { dose: HistoryDose; doseNumber: number }>();

  function evaluateDisease(
    dose: HistoryDose,
    diseaseId: string,
  ): DiseaseEvaluation & { warning: DoseWarning | null } {
    const last = lastCountedDoses.get(diseaseId);
    const doseNumber = (last?.doseNumber ?? 0) + 1;
    const attributed = attributions.get(dose)?.get(diseaseId);
    if (attributed) {
      const { evaluated, progress } = attributed;
      const position = getNextDoseNumber(progress, getRule(progress, evaluated.ruleIndex));
      return {
        diseaseId,
        outcome: evaluated.outcome,
        doseNumber: evaluated.outcome === 'extra' ? Math.max(position, doseNumber) : position,
        warning: createWarning(attributed, diseaseId, repeatedDoses),
      };
    }
    if (last?.dose.day !== dose.day)
      return { diseaseId, outcome: 'extra', doseNumber, warning: null };
    const warning: DoseWarning = {
      code: 'same_day',
      diseaseIds: [diseaseId],
      isCounted: false,
      needsRepeat: false,
    };
    return { diseaseId, outcome: 'invalid', doseNumber, warning };
  }

  const evaluations = new Map<string, DoseEvaluation>();
  for (const dose of doses) {
    const results = dose.diseaseIds.map((diseaseId) => evaluateDisease(dose, diseaseId));
    for (const { diseaseId, warning, doseNumber } of results) {
      if (warning?.isCounted !== false) lastCountedDoses.set(diseaseId, { dose, doseNumber });
    }
    if (dose.id === null) continue;
    evaluations.set(dose.id, {
      diseases: results.map(({ diseaseId, outcome, doseNumber }) => ({
        diseaseId,
        outcome,
        doseNumber,
      })),
      warning: mergeWarnings(results.map(({ warning }) => warning)),
    });
  }
  return evaluations;
}
