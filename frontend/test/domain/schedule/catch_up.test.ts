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

import {
  ADULT_PROFILE,
  ADULT_TETANUS_SERIES,
  HEPATITIS_B_SERIES,
  TETANUS_SERIES,
} from './sample_series';

const dataset = buildRulesDataset([TETANUS_SERIES, ADULT_TETANUS_SERIES, HEPATITIS_B_SERIES]);

const [adultItem] = listItems(
  buildSchedule(dataset, '2027-01-10', { profile: ADULT_PROFILE }),
  'tetanus',
);

it('gives an adult without doses the late-start series', () => {
  expect(adultItem).toMatchObject({
    vaccineId: 'generic_tdap',
    category: 'catch_up',
    doseCount: 3,
  });
});

it('marks a gap of years as no record', () => {
  expect(adultItem.isNoRecord).toBe(true);
});

it('counts no dose as due soon that follows one with no record', () => {
  expect(buildSchedule(dataset, '2066-01-01').counts.dueSoon).toBe(0);
});

it('does not mark a gap of months as no record', () => {
  expect(listItems(buildSchedule(dataset, '2026-12-01'), 'tetanus')[0].isNoRecord).toBe(false);
});

it('continues an infant series with the vaccine for adults', () => {
  const doses = [buildVaccineDose('generic_dtap', '1980-03-01')];

  const [nextItem] = listOpenItems(
    buildSchedule(dataset, '2027-01-10', { profile: ADULT_PROFILE, doses }),
    'tetanus',
  );

  expect(nextItem).toMatchObject({ doseNumber: 2, vaccineId: 'generic_tdap' });
});

it('asks for one booster when two were missed', () => {
  const doses = buildVaccineDoses('generic_dtap', ['2026-03-01', '2026-05-01']);

  expect(listDueDates(buildSchedule(dataset, '2036-01-01', { doses }), 'tetanus')).toEqual([
    '2035-01-01',
    '2046-01-01',
  ]);
});

it('continues without a missed birth dose', () => {
  expect(listDueDates(buildSchedule(dataset, '2026-02-01'), 'hepatitis_b')).toEqual([
    '2026-03-01',
    '2026-05-01',
  ]);
});

it('shortens a series that starts late, and badges it', () => {
  const hibDataset = buildRulesDataset([
    buildSeries('generic_hib', [
      { recommendedAge: 'P2M' },
      { recommendedAge: 'P4M', minInterval: 'P4W', skipFromAge: 'P12M' },
    ]),
  ]);

  expect(buildSchedule(hibDataset, '2027-03-01').rows).toMatchObject([
    { doseCount: 1, category: 'catch_up' },
  ]);
});

it('keeps the booster of a 2+1 course after the next booster is due', () => {
  const series = buildSeries('generic_dtap', [
    { recommendedAge: 'P2M' },
    { recommendedAge: 'P4M' },
    { recommendedAge: 'P11M', isBooster: true, isPrimaryBooster: true },
    { recommendedAge: 'P5Y', minInterval: 'P6M', isBooster: true },
  ]);
  const doses = buildVaccineDoses('generic_dtap', ['2026-03-01', '2026-05-01']);

  const schedule = buildSchedule(buildRulesDataset([series]), '2032-01-01', { doses });

  expect(listDueDates(schedule, 'tetanus')).toEqual(['2026-12-01', '2032-07-01']);
});
