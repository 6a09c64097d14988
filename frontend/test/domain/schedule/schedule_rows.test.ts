import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
} from '@test/builders/schedule_builders';

import { MMR_SERIES, TETANUS_SERIES } from './sample_series';

const dataset = buildRulesDataset([TETANUS_SERIES, MMR_SERIES]);

describe('rows', () => {
  it('merge the diseases of one vaccine', () => {
    const row = buildSchedule(dataset, '2026-01-01').rows.find(
      ({ vaccineId }) => vaccineId === 'generic_mmr',
    );

    expect(row.diseaseIds).toEqual(['measles', 'mumps', 'rubella']);
  });

  it('keep their key while the dose is open', () => {
    const keys = ['2026-01-01', '2026-06-01'].map(
      (today) => buildSchedule(dataset, today).rows[0].key,
    );

    expect(keys[0]).toBe(keys[1]);
  });

  it('are what the counts count', () => {
    const doses = [buildVaccineDose('generic_dtap', '2026-03-01')];

    expect(buildSchedule(dataset, '2026-12-05', { doses }).counts).toEqual({
      overdue: 1,
      dueSoon: 1,
      completed: 1,
      completedAntibodies: 0,
    });
  });

  it("name the country's narrower vaccine when only part of a combination is needed", () => {
    const mmrvDataset = buildRulesDataset([
      buildSeries('generic_mmr', [{}, { minInterval: 'P4W', vaccineId: 'generic_mmrv' }]),
    ]);

    expect(buildSchedule(mmrvDataset, '2027-01-01').rows[1].vaccineId).toBe('generic_mmr');
  });

  it('join where the narrower vaccine is already due for other diseases', () => {
    const mmrvDataset = buildRulesDataset([
      buildSeries('generic_mmr', [{}, { minInterval: 'P4W', vaccineId: 'generic_mmrv' }]),
    ]);
    const doses = [buildVaccineDose('generic_measles', '2027-01-01')];

    const { rows } = buildSchedule(mmrvDataset, '2030-01-01', { doses });

    expect(rows.filter(({ status }) => status === 'overdue')).toMatchObject([
      { vaccineId: 'generic_mmr', diseaseIds: ['measles', 'mumps', 'rubella'] },
    ]);
  });

  it('never narrow an infant combination to the weaker vaccine for adults', () => {
    const infantSeries = { ...TETANUS_SERIES, vaccineId: 'generic_dtap_hib_hepb_ipv' };

    const [row] = buildSchedule(buildRulesDataset([infantSeries]), '2026-01-01').rows;

    expect(row.vaccineId).toBe('generic_dtap_hib_hepb_ipv');
  });
});

it('counts an antibody apart from vaccines', () => {
  const rsvDataset = buildRulesDataset([
    buildSeries('generic_rsv_antibody', [{ recommendedAge: 'P0D' }]),
  ]);
  const doses = [buildVaccineDose('generic_rsv_antibody', '2026-01-02')];

  expect(buildSchedule(rsvDataset, '2026-02-01', { doses }).counts).toMatchObject({
    completed: 0,
    completedAntibodies: 1,
  });
});
