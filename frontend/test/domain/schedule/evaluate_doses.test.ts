import { buildDose } from '@test/builders/record_builders';
import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
  buildVaccineDoses,
  listDueDates,
  listItems,
  listOpenItems,
} from '@test/builders/schedule_builders';

import { HEPATITIS_B_SERIES, MMR_SERIES, TETANUS_SERIES, VARICELLA_SERIES } from './sample_series';

const dataset = buildRulesDataset([
  TETANUS_SERIES,
  HEPATITIS_B_SERIES,
  MMR_SERIES,
  VARICELLA_SERIES,
]);

function evaluateDtapDoses(dates: string[], today = '2026-12-01') {
  const doses = buildVaccineDoses('generic_dtap', dates);
  const schedule = buildSchedule(dataset, today, { doses });
  return { schedule, evaluations: doses.map(({ id }) => schedule.doseEvaluations.get(id)) };
}

describe('a dose under the minimum interval', () => {
  const { schedule, evaluations } = evaluateDtapDoses(['2026-03-01', '2026-03-06']);

  it('is listed as completed with a warning', () => {
    expect(listItems(schedule, 'tetanus')[1]).toMatchObject({
      status: 'completed',
      dateGiven: '2026-03-06',
      warning: { code: 'too_soon' },
    });
  });

  it('states the days since the previous dose and the minimum', () => {
    expect(evaluations[1].warning).toEqual({
      code: 'too_soon',
      dayCount: 5,
      minimumDayCount: 28,
      diseaseIds: ['diphtheria', 'tetanus', 'pertussis'],
      isCounted: false,
      needsRepeat: true,
    });
  });

  it('is repeated, counting from the early dose', () => {
    expect(listOpenItems(schedule, 'tetanus')[0]).toMatchObject({
      doseNumber: 2,
      earliestDate: '2026-04-03',
      repeatReason: { code: 'too_soon' },
    });
  });

  it('no longer needs a repeat once that is given', () => {
    const repeated = evaluateDtapDoses(['2026-03-01', '2026-03-06', '2026-05-01']);

    expect(repeated.evaluations[1].warning.needsRepeat).toBe(false);
  });
});

it.each([
  ['2026-03-24', false],
  ['2026-03-25', true],
])('a second dose on %s, due from 29 March, has isCounted %s', (date, isCounted) => {
  expect(evaluateDtapDoses(['2026-03-01', date]).evaluations[1].warning.isCounted).toBe(isCounted);
});

it('gives no warning at exactly the minimum interval', () => {
  expect(evaluateDtapDoses(['2026-03-01', '2026-03-29']).evaluations[1].warning).toBeNull();
});

it('warns of a dose under the minimum age', () => {
  expect(evaluateDtapDoses(['2026-01-22']).evaluations[0].warning).toMatchObject({
    code: 'too_young',
    dayCount: 21,
    minimumDayCount: 42,
  });
});

it('counts a second dose 1 after one that was too early', () => {
  const doses = ['2026-01-22', '2026-03-01'].map((date) => buildVaccineDose('generic_dtap', date));

  const schedule = buildSchedule(dataset, '2026-03-01', { doses });

  expect(schedule.doseEvaluations.get(doses[1].id).diseases[0]).toMatchObject({
    outcome: 'valid',
    doseNumber: 1,
  });
});

describe('three doses on one date', () => {
  const { schedule, evaluations } = evaluateDtapDoses(['2026-03-01', '2026-03-01', '2026-03-01']);

  it('carry a warning on all but the first', () => {
    expect(evaluations.map(({ warning }) => warning?.code)).toEqual([
      undefined,
      'same_day',
      'same_day',
    ]);
  });

  it('leave dose 2 open, and not as a repeat', () => {
    expect(listOpenItems(schedule, 'tetanus')[0]).toMatchObject({
      doseNumber: 2,
      repeatReason: null,
    });
  });
});

describe("a dose before a booster's minimum age", () => {
  const { schedule, evaluations } = evaluateDtapDoses(['2026-03-01', '2026-05-01', '2026-07-01']);

  it('is an extra dose without a warning', () => {
    expect(evaluations[2]).toMatchObject({
      warning: null,
      diseases: [{ outcome: 'extra' }, {}, {}],
    });
  });

  it('does not use up the booster', () => {
    expect(listDueDates(schedule, 'tetanus').slice(0, 2)).toEqual(['2031-01-01', '2035-01-01']);
  });

  it('carries a warning if it follows the previous dose within days', () => {
    const early = evaluateDtapDoses(['2026-03-01', '2026-05-01', '2026-05-08']);

    expect(early.evaluations[2].warning).toMatchObject({ code: 'too_soon', needsRepeat: false });
  });
});

it('gives a combination shot its own position in each series', () => {
  const combination = buildVaccineDose('generic_dtap_hepb', '2026-03-01');
  const doses = [buildVaccineDose('generic_hepb', '2026-01-01'), combination];

  const { diseases } = buildSchedule(dataset, '2026-03-01', { doses }).doseEvaluations.get(
    combination.id,
  );

  expect(diseases.map(({ diseaseId, doseNumber }) => [diseaseId, doseNumber])).toEqual([
    ['diphtheria', 1],
    ['tetanus', 1],
    ['pertussis', 1],
    ['hepatitis_b', 2],
  ]);
});

it('infers no earlier dose from a high dose number', () => {
  const doses = [buildVaccineDose('generic_dtap', '2026-06-01', { doseNumber: 3 })];

  expect(
    listOpenItems(buildSchedule(dataset, '2026-06-01', { doses }), 'tetanus')[0].doseNumber,
  ).toBe(2);
});

it('counts a vaccine outside the catalogue by its diseases', () => {
  const doses = [buildDose({ diseaseIds: ['varicella'], dateGiven: '2027-01-01' })];

  expect(listOpenItems(buildSchedule(dataset, '2027-01-01', { doses }), 'varicella')).toEqual([]);
});

describe('two injected live vaccines', () => {
  function getVaricellaWarning(date: string) {
    const varicella = buildVaccineDose('generic_varicella', date);
    const doses = [buildVaccineDose('generic_mmr', '2027-01-01'), varicella];
    return buildSchedule(dataset, date, { doses }).doseEvaluations.get(varicella.id).warning;
  }

  it.each(['2027-01-01', '2027-01-29'])('may be given on 1 January and %s', (date) => {
    expect(getVaricellaWarning(date)).toBeNull();
  });

  it('have no grace period', () => {
    expect(getVaricellaWarning('2027-01-28')).toMatchObject({
      code: 'live_vaccine',
      isCounted: false,
    });
  });
});

describe('oral and injected polio as parallel series', () => {
  const polioDataset = buildRulesDataset([
    buildSeries('generic_ipv', [{ recommendedAge: 'P6W' }], { excludedValences: ['opv'] }),
    buildSeries(
      'generic_opv',
      [{ recommendedAge: 'P0D', isDoseZero: true, skipFromAge: 'P15D' }, { recommendedAge: 'P6W' }],
      { track: 'oral', excludedValences: ['ipv'] },
    ),
  ]);

  it('both count on one day', () => {
    const doses = ['generic_ipv', 'generic_opv'].map((id) => buildVaccineDose(id, '2026-02-12'));

    const { rows } = buildSchedule(polioDataset, '2026-02-12', { doses });

    expect(rows.map(({ status, warning }) => [status, warning])).toEqual([
      ['completed', null],
      ['completed', null],
    ]);
  });

  it('number the oral dose at birth 0', () => {
    const { rows } = buildSchedule(polioDataset, '2026-01-01');

    expect(
      rows.filter((row) => row.vaccineId === 'generic_opv').map((row) => row.doseNumber),
    ).toEqual([0, 1]);
  });
});

it('counts an oral and an injected dose on one day once, without a warning, in one series', () => {
  const polioDataset = buildRulesDataset([
    buildSeries('generic_ipv', [{}, { minInterval: 'P4W' }]),
  ]);
  const doses = ['generic_ipv', 'generic_opv'].map((id) => buildVaccineDose(id, '2026-02-12'));

  const { doseEvaluations } = buildSchedule(polioDataset, '2026-02-12', { doses });

  expect([...doseEvaluations.values()]).toMatchObject([
    { warning: null, diseases: [{ outcome: 'valid' }] },
    { warning: null, diseases: [{ outcome: 'extra' }] },
  ]);
});

it('does not warn of an infant dose in a country that vaccinates only adolescents', () => {
  const adolescentDataset = buildRulesDataset([
    buildSeries('generic_menacwy', [{ recommendedAge: 'P12Y', minAge: 'P10Y' }]),
  ]);
  const dose = buildVaccineDose('generic_menc', '2027-01-01');

  const schedule = buildSchedule(adolescentDataset, '2027-01-01', { doses: [dose] });

  expect(schedule.doseEvaluations.get(dose.id).warning).toBeNull();
});

it('never counts meningococcal B for ACWY', () => {
  const acwyDataset = buildRulesDataset([
    buildSeries('generic_menacwy', [{ recommendedAge: 'P12M' }]),
  ]);
  const doses = [buildVaccineDose('generic_menb', '2027-01-01')];

  expect(buildSchedule(acwyDataset, '2027-01-01', { doses }).rows).toMatchObject([
    { status: 'due' },
  ]);
});
