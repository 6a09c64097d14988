import type { Dataset } from '@/domain/dataset/dataset';
import type { ProfileRecords } from '@/domain/records/record_types';
import { hasTrackBegun } from '@/domain/schedule/engine/attribute_doses';
import type { Forecast, SeriesProgress } from '@/domain/schedule/engine/engine_types';
import { forecastNextDose } from '@/domain/schedule/engine/forecast';
import { evaluateAlternatives, selectSeries } from '@/domain/schedule/engine/select_series';
import { createSubject } from '@/domain/schedule/engine/subject';
import { listRuleTracks } from '@/domain/schedule/engine/tracks';
import { findCohortImmunity, isImmunityConfirmed } from '@/domain/schedule/exemptions';
import { selectRules } from '@/domain/schedule/rule_selection';
import type { DoseOutcome } from '@/domain/schedule/schedule_types';

import { getKnownValue } from '../importers/cdsi/cdsi_notation';
import { type CdsiCase, createCaseRecords } from './cdsi_cases';
import { combineForecasts, type GroupForecast, VACCINE_GROUPS } from './vaccine_groups';

const NO_FORECAST: GroupForecast = {
  doseNumber: null,
  earliestDate: null,
  recommendedDate: null,
  pastDueDate: null,
};

interface DiseaseAssessment {
  progress: SeriesProgress;
  forecast: Forecast;
}

interface CaseResult extends GroupForecast {
  doseStatuses: string[];
  seriesStatus: string;
}

/** Evaluates and forecasts every disease, each in the track for the patient's age. */
export function assessDiseases(
  records: ProfileRecords,
  dataset: Dataset,
  today: string,
): Map<string, DiseaseAssessment> {
  const { rules } = selectRules(dataset, records.profile);
  const subject = createSubject(records, rules, dataset.getCatalogue(), today);
  const assessments = new Map<string, DiseaseAssessment>();
  for (const track of listRuleTracks(subject, records, rules)) {
    if (assessments.has(track.diseaseId) && !hasTrackBegun(track, subject.today)) continue;
    const progress = selectSeries(evaluateAlternatives(track), subject.today);
    if (!progress) continue;
    assessments.set(track.diseaseId, {
      progress,
      forecast: forecastNextDose(progress, subject.today),
    });
  }
  return assessments;
}

/** A dose of another vaccine group has the status that it has there. */
function getDoseStatus(
  doseId: string,
  groupDiseaseIds: readonly string[],
  assessments: Map<string, DiseaseAssessment>,
): string {
  const listOutcomes = (diseaseIds: readonly string[]): DoseOutcome[] =>
    diseaseIds
      .flatMap((diseaseId) => assessments.get(diseaseId)?.progress.history ?? [])
      .filter(({ dose }) => dose.id === doseId)
      .map(({ outcome }) => outcome);
  const groupOutcomes = listOutcomes(groupDiseaseIds);
  const outcomes = groupOutcomes.length > 0 ? groupOutcomes : listOutcomes([...assessments.keys()]);
  if (outcomes.includes('invalid')) return 'Not Valid';
  return outcomes.includes('valid') ? 'Valid' : 'Extraneous';
}

function computeResult(testCase: CdsiCase, dataset: Dataset): CaseResult {
  const group = getKnownValue(VACCINE_GROUPS, testCase.vaccineGroup);
  const records = createCaseRecords(testCase, dataset.getCatalogue());
  const assessments = assessDiseases(records, dataset, testCase.assessmentDate);
  const doseStatuses = records.doses.map((dose) =>
    getDoseStatus(dose.id, group.diseaseIds, assessments),
  );

  const { rules } = selectRules(dataset, records.profile);
  const isImmune = group.diseaseIds.every((diseaseId) => {
    const immunity = findCohortImmunity(rules, records.profile, diseaseId);
    return immunity && isImmunityConfirmed(immunity, records.profile);
  });
  const groupAssessments = group.diseaseIds.flatMap(
    (diseaseId) => assessments.get(diseaseId) ?? [],
  );
  const openSeries = groupAssessments.flatMap(({ progress, forecast }) =>
    forecast.status === 'open' ? { progress, forecast } : [],
  );
  if (openSeries.length === 0) {
    const isAgedOut = groupAssessments.some(({ forecast }) => forecast.status === 'aged_out');
    return { doseStatuses, seriesStatus: isAgedOut ? 'Aged out' : 'Complete', ...NO_FORECAST };
  }
  if (isImmune) return { doseStatuses, seriesStatus: 'Immune', ...NO_FORECAST };

  const doseDays = groupAssessments.flatMap(({ progress }) =>
    progress.history.map(({ dose }) => dose.day),
  );
  const forecast = combineForecasts(group, openSeries, Math.max(...doseDays));
  return { doseStatuses, seriesStatus: 'Not complete', ...forecast };
}

/** Describes each field in which the engine differs from the case. Empty if the case passes. */
export function listCaseDifferences(testCase: CdsiCase, dataset: Dataset): string[] {
  const actual = computeResult(testCase, dataset);
  const expected: CaseResult = {
    doseStatuses: testCase.doses.map(({ expectedStatus }) => expectedStatus),
    seriesStatus: testCase.expectedSeriesStatus,
    doseNumber: testCase.expectedDoseNumber,
    earliestDate: testCase.expectedEarliestDate,
    recommendedDate: testCase.expectedRecommendedDate,
    pastDueDate: testCase.expectedPastDueDate,
  };
  return (Object.keys(expected) as (keyof CaseResult)[])
    .filter((field) => String(actual[field]) !== String(expected[field]))
    .map((field) => `${field}: expected ${expected[field]}, got ${actual[field]}`);
}
