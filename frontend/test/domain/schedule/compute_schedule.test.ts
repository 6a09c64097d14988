import { bundledDataset } from '@/dataset/bundled_dataset';
import { buildReaction } from '@test/builders/record_builders';
import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
  buildVaccineDoses,
  listItems,
  listOpenItems,
  TEST_SOURCE,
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

describe('by disease', () => {
  const getSummary = (diseaseId: string, today: string, doses = []) =>
    buildSchedule(dataset, today, { doses }).diseases.find(
      (summary) => summary.diseaseId === diseaseId,
    );

  it('lists a dose that no rule asks for', () => {
    const dose = buildVaccineDose('generic_bcg', '2026-01-02');

    expect(getSummary('tuberculosis', '2026-02-01', [dose])).toMatchObject({
      status: 'not_scheduled',
      doseIds: [dose.id],
    });
  });

  it.each([
    ['2026-06-01', [], 'not_started'],
    ['2027-01-01', [], 'due'],
    ['2027-01-01', ['2027-01-01'], 'up_to_date'],
    ['2027-07-01', ['2027-01-01', '2027-07-01'], 'complete'],
  ])('on %s with MMR doses on %j reads %s', (today, dates, expected) => {
    expect(getSummary('measles', today, buildVaccineDoses('generic_mmr', dates)).status).toBe(
      expected,
    );
  });
});

describe('a requirement', () => {
  const requirement = {
    diseaseIds: ['tetanus'],
    kind: 'law',
    authority: 'Health Act',
    maxAge: 'P18Y',
    sourceId: TEST_SOURCE.id,
  };
  const { rows } = buildSchedule(
    buildRulesDataset([TETANUS_SERIES], { requirements: [requirement] }),
    '2026-01-01',
  );

  it('makes the row required and names who says so', () => {
    expect(rows[0]).toMatchObject({
      category: 'required',
      requirement: { kind: 'law', authority: 'Health Act' },
    });
  });

  it('ends at its age limit', () => {
    expect(rows.at(-1)).toMatchObject({ category: 'recommended', requirement: null });
  });
});

describe('who a series applies to', () => {
  const hpvSeries = buildSeries('generic_hpv', [{ recommendedAge: 'P9Y' }], { sexes: ['f'] });
  const hpvDataset = buildRulesDataset([hpvSeries]);

  it("omits a women's series for a man", () => {
    expect(buildSchedule(hpvDataset, '2036-01-01', { profile: { sex: 'm' } })).toMatchObject({
      rows: [],
      information: [],
    });
  });

  it('shows it as information if the sex is unknown', () => {
    expect(buildSchedule(hpvDataset, '2036-01-01', { profile: { sex: 'unknown' } })).toMatchObject({
      rows: [],
      information: [{ vaccineId: 'generic_hpv', reason: 'sex_unknown' }],
    });
  });

  it.each([
    ['2025-12-31', 0],
    ['2026-01-01', 1],
  ])(
    'gives someone born on %s %i doses of a series for those born from 2026',
    (birthDate, rowCount) => {
      const cohortDataset = buildRulesDataset([{ ...hpvSeries, bornFrom: '2026-01-01' }]);

      expect(
        buildSchedule(cohortDataset, '2036-01-01', { profile: { birthDate } }).rows,
      ).toHaveLength(rowCount);
    },
  );

  it('shows a risk-group vaccine as information only', () => {
    const information = [
      {
        diseaseIds: ['hepatitis_a'],
        vaccineId: 'generic_hepa',
        reason: 'risk_group',
        sourceId: TEST_SOURCE.id,
      },
    ];

    expect(buildSchedule(buildRulesDataset([], { information }), '2036-01-01')).toMatchObject({
      rows: [],
      information: [{ reason: 'risk_group', source: TEST_SOURCE }],
    });
  });
});

it('falls back to the international schedule, with a notice, for a country without one', () => {
  const schedule = buildSchedule(bundledDataset, '2026-01-01', { profile: { country: 'AQ' } });

  expect([schedule.isFallback, listItems(schedule, 'measles').length]).toEqual([true, 2]);
});

describe('safety', () => {
  it('asks for medical advice on live vaccines alone if immunity is weakened', () => {
    const { rows } = buildSchedule(dataset, '2027-03-01', {
      profile: { hasWeakenedImmunity: true },
    });

    const overdueRows = rows.filter(({ status }) => status === 'overdue');
    expect(overdueRows.map((row) => [row.vaccineId, row.askDoctorReason])).toEqual([
      ['generic_dtap', null],
      ['generic_mmr', 'weakened_immunity'],
    ]);
  });

  it('does not count such a row as overdue', () => {
    const schedule = buildSchedule(dataset, '2027-03-01', {
      profile: { hasWeakenedImmunity: true },
    });

    expect(schedule.counts.overdue).toBe(1);
  });

  it.each([
    ['severe', true],
    ['moderate', false],
  ])('a %s reaction shows on the next dose: %s', (severity, isShown) => {
    const dose = buildVaccineDose('generic_dtap', '2026-03-01');
    const reactions = [buildReaction({ doseId: dose.id, severity })];

    const [next] = listOpenItems(
      buildSchedule(dataset, '2026-03-05', { doses: [dose], reactions }),
      'tetanus',
    );

    expect(next.severeReactionDoseId).toBe(isShown ? dose.id : null);
  });
});
