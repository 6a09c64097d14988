import { buildPregnancy } from '@test/builders/record_builders';
import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
  listItems,
  listOpenItems,
} from '@test/builders/schedule_builders';

import { ADULT_TETANUS_SERIES, MMR_SERIES } from './sample_series';

describe('pregnancy', () => {
  const pregnancySeries = buildSeries(
    'generic_tdap',
    [{ recommendedAge: 'P27W', pastDueAge: 'P37W' }],
    { isPregnancy: true },
  );
  const pregnancyDataset = buildRulesDataset([ADULT_TETANUS_SERIES, pregnancySeries, MMR_SERIES]);
  const profile = { birthDate: '1995-01-01' };
  const pregnancy = buildPregnancy({ dueDate: '2027-06-01' });
  const schedule = buildSchedule(pregnancyDataset, '2027-01-10', {
    profile,
    pregnancies: [pregnancy],
  });

  it('plans one dose, at its week, in place of the routine ones', () => {
    expect(listOpenItems(schedule, 'tetanus')).toMatchObject([
      { isPregnancy: true, dueDate: '2027-03-02', windowEnd: '2027-05-10' },
    ]);
  });

  it('asks for medical advice on live vaccines', () => {
    expect(listOpenItems(schedule, 'measles')[0].askDoctorReason).toBe('pregnancy');
  });

  it('repeats the dose in each pregnancy', () => {
    const pregnancies = [buildPregnancy({ dueDate: '2025-06-01' }), pregnancy];
    const doses = [buildVaccineDose('generic_tdap', '2025-03-10')];

    const items = listItems(
      buildSchedule(pregnancyDataset, '2027-01-10', { profile, pregnancies, doses }),
      'pertussis',
    );

    expect(items.map(({ status, isPregnancy }) => [status, isPregnancy])).toEqual([
      ['completed', true],
      ['upcoming', true],
    ]);
  });

  it('has no effect once it has ended', () => {
    const pregnancies = [{ ...pregnancy, endedOn: '2027-01-05' }];

    expect(buildSchedule(pregnancyDataset, '2027-01-10', { profile, pregnancies }).rows).toEqual(
      buildSchedule(pregnancyDataset, '2027-01-10', { profile }).rows,
    );
  });
});
