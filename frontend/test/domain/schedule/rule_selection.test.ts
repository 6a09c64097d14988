import { bundledDataset } from '@/dataset/bundled_dataset';
import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  listItems,
  TEST_SOURCE,
} from '@test/builders/schedule_builders';

import { MMR_SERIES, TETANUS_SERIES } from './sample_series';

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

describe('a country without a schedule', () => {
  const schedule = buildSchedule(bundledDataset, '2026-01-01', { profile: { country: 'AQ' } });

  it('gets the international schedule', () => {
    expect(listItems(schedule, 'measles')).toHaveLength(2);
  });

  it('is marked as a fallback', () => {
    expect(schedule.isFallback).toBe(true);
  });
});

it.each([
  ['2027-01-01', TEST_SOURCE.id],
  ['2050-01-01', 'adult'],
])('on %s names the source %s for a series with a late source', (today, expectedId) => {
  const series = { ...MMR_SERIES, lateSource: { fromAge: 'P18Y', sourceId: 'adult' } };
  const dataset = buildRulesDataset([series], {
    sources: [TEST_SOURCE, { ...TEST_SOURCE, id: 'adult' }],
  });

  expect(buildSchedule(dataset, today).rows[0].source.id).toBe(expectedId);
});
