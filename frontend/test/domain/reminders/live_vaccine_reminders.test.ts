import { buildVaccineDose } from '@test/builders/schedule_builders';

import { buildPlan, buildSingleDoseSeries, summarizePlan } from './reminder_scenario';

const MMR = buildSingleDoseSeries('generic_mmr', 'P9M');

describe('a live vaccine that is due on 1 October, behind an overdue one', () => {
  const series = [buildSingleDoseSeries('generic_varicella'), MMR];
  const { firstDates } = buildPlan('2026-04-10', { series });

  it('is reminded of at the lead time before its own due date', () => {
    const { reminders } = buildPlan('2026-09-20', { series, firstDates });

    expect(reminders).toMatchObject([
      { date: '2026-09-24', entries: [{ kind: 'upcoming', date: '2026-10-01' }] },
      { date: '2026-11-01', entries: [{ kind: 'overdue' }] },
    ]);
  });

  it('is not reminded of again on that date', () => {
    const earlierPlan = buildPlan('2026-09-30', { series, firstDates });

    const plan = buildPlan('2026-10-01', { series, firstDates: earlierPlan.firstDates });

    expect(summarizePlan(plan)).toEqual(['2026-11-01 overdue']);
  });

  it('is reminded of for 28 days after the overdue one once that is logged', () => {
    const doses = [buildVaccineDose('generic_varicella', '2026-09-20')];

    expect(summarizePlan(buildPlan('2026-09-20', { series, doses, firstDates }))).toEqual([
      '2026-10-11 upcoming',
      '2026-11-18 overdue',
    ]);
  });
});

describe('a live vaccine that is due on 1 October, a week after an upcoming one', () => {
  const series = [buildSingleDoseSeries('generic_varicella', 'P9M-7D'), MMR];

  it('is reminded of for 28 days after that one', () => {
    expect(summarizePlan(buildPlan('2026-09-01', { series }))).toContain('2026-10-15 upcoming');
  });

  it('is reminded of at once when it turns out to be due', () => {
    const { firstDates } = buildPlan('2026-09-01', { series });

    expect(summarizePlan(buildPlan('2026-10-01', { series, firstDates }))).toContain(
      '2026-10-01 upcoming',
    );
  });
});
