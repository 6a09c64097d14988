import { planProfileReminders } from '@/domain/reminders/plan_profile';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import {
  buildRulesDataset,
  buildScheduleRecords,
  buildSeries,
} from '@test/builders/schedule_builders';

/** For the default birth date, 2026-01-01, the doses are due on 1 March and 1 May. */
export const HEPATITIS_B = buildSeries('generic_hepb', [
  { recommendedAge: 'P2M', minAge: 'P6W' },
  { recommendedAge: 'P4M', minInterval: 'P4W' },
]);

export function buildSingleDoseSeries(vaccineId, recommendedAge = 'P2M', overrides = {}) {
  return buildSeries(vaccineId, [{ recommendedAge }], overrides);
}

export function buildScenario(today, { series = [HEPATITIS_B], ...setup } = {}) {
  const records = buildScheduleRecords(setup);
  const dataset = buildRulesDataset(series);
  return { records, dataset, rows: computeSchedule(records, dataset, today).rows };
}

/** Plans before 09:00 on `today`, unless `startDate` is the next day. */
export function buildPlan(today, options = {}) {
  const { leadDays = 7, startDate = today, firstDates = {}, ...setup } = options;
  const { records, rows } = buildScenario(today, setup);
  const settings = { leadDays, today, startDate, missedFromDate: null };
  return planProfileReminders({
    ...settings,
    familyId: 'family',
    records,
    rows,
    travelPlans: [],
    tripWindows: new Map(),
    firstDates,
  });
}

/** Returns `<date> <kind> <kind>…` for each reminder, in date order. */
export function summarizePlan({ reminders }) {
  return reminders
    .map(({ date, entries }) => [date, ...entries.map(({ kind }) => kind)].join(' '))
    .sort();
}
