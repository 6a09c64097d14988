import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
  listDueDates,
  listItems,
} from '@test/builders/schedule_builders';

import { MMR_SERIES, VARICELLA_SERIES } from './sample_series';

describe('live vaccines', () => {
  it('are due 28 days after another live vaccine', () => {
    const liveDataset = buildRulesDataset([MMR_SERIES, VARICELLA_SERIES]);
    const doses = [buildVaccineDose('generic_mmr', '2027-01-05')];

    expect(
      listItems(buildSchedule(liveDataset, '2027-01-10', { doses }), 'varicella'),
    ).toMatchObject([{ dueDate: '2027-02-02', dueReason: { code: 'live_vaccine' } }]);
  });

  it('are planned 28 days apart where their ages are closer', () => {
    const liveDataset = buildRulesDataset([
      MMR_SERIES,
      buildSeries('generic_varicella', [{ recommendedAge: 'P12M2W' }]),
    ]);

    expect(listDueDates(buildSchedule(liveDataset, '2026-06-01'), 'varicella')).toEqual([
      '2027-01-29',
    ]);
  });

  it('wait 28 days for an overdue one, which is planned for today', () => {
    const liveDataset = buildRulesDataset([
      MMR_SERIES,
      buildSeries('generic_varicella', [{ recommendedAge: 'P15M' }]),
    ]);

    expect(listItems(buildSchedule(liveDataset, '2027-03-20'), 'varicella')).toMatchObject([
      { dueDate: '2027-04-17', dueReason: { code: 'live_vaccine' } },
    ]);
  });

  it('project the later doses from the postponed date', () => {
    const liveDataset = buildRulesDataset([
      MMR_SERIES,
      buildSeries('generic_varicella', [{ recommendedAge: 'P12M2W' }, { minInterval: 'P3M' }]),
    ]);

    expect(listDueDates(buildSchedule(liveDataset, '2026-06-01'), 'varicella')).toEqual([
      '2027-01-29',
      '2027-04-29',
    ]);
  });
});
