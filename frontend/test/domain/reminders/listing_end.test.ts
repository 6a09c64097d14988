import { buildVaccineDose } from '@test/builders/schedule_builders';

import { buildPlan, HEPATITIS_B, summarizePlan } from './reminder_scenario';

describe('a series that is information from 12 March unless it is started', () => {
  const series = [{ ...HEPATITIS_B, informationFromAge: 'P10W' }];

  it('has no reminder from that day', () => {
    expect(summarizePlan(buildPlan('2026-01-10', { series }))).toEqual(['2026-02-22 upcoming']);
  });

  it('is reminded of the next morning if that day is under a week away', () => {
    const plan = buildPlan('2026-03-07', { series, startDate: '2026-03-08' });

    expect(summarizePlan(plan)).toEqual(['2026-03-08 due']);
  });

  it('keeps its reminders after a first dose', () => {
    const doses = [buildVaccineDose('generic_hepb', '2026-03-01')];

    expect(summarizePlan(buildPlan('2026-03-02', { series, doses }))).toEqual([
      '2026-04-24 upcoming',
      '2026-06-01 overdue',
    ]);
  });
});
