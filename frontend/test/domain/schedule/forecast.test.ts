import { getItemStatus } from '@/domain/schedule/item_status';
import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
  buildVaccineDoses,
  listDueDates,
  listItems,
  listOpenItems,
  TEST_SOURCE,
} from '@test/builders/schedule_builders';

import {
  ADULT_TETANUS_SERIES,
  HEPATITIS_B_SERIES,
  INFLUENZA_SERIES,
  MMR_SERIES,
  TETANUS_SERIES,
  VARICELLA_SERIES,
} from './sample_series';

const dataset = buildRulesDataset([TETANUS_SERIES, ADULT_TETANUS_SERIES, HEPATITIS_B_SERIES]);
const ADULT = { birthDate: '1980-01-01' };

it.each([
  ['2027-02-28', '2027-03-31', 'upcoming'],
  ['2027-03-01', '2027-03-31', 'due'],
  ['2027-03-10', '2027-03-10', 'due'],
  ['2027-03-11', '2027-03-10', 'overdue'],
  ['2027-03-31', null, 'due'],
  ['2027-04-01', null, 'overdue'],
])('on %s an item due on 1 March with windowEnd %s is %s', (today, windowEnd, expected) => {
  expect(getItemStatus({ dueDate: '2027-03-01', windowEnd }, today)).toBe(expected);
});

describe('windowEnd', () => {
  const windowDataset = buildRulesDataset([
    buildSeries('generic_hib', [
      {},
      { recommendedAge: 'P4M', pastDueAge: 'P6M', minInterval: 'P8W' },
    ]),
  ]);
  const getWindowEnd = (date: string) =>
    buildSchedule(windowDataset, date, { doses: [buildVaccineDose('generic_hib', date)] }).items[1]
      .windowEnd;

  it('is the day before the past-due date', () => {
    expect(getWindowEnd('2026-03-01')).toBe('2026-06-30');
  });

  it('is absent if that day precedes the due date', () => {
    expect(getWindowEnd('2026-06-01')).toBeNull();
  });
});

it('opens only the next dose of a series', () => {
  const statuses = listItems(buildSchedule(dataset, '2026-10-01'), 'tetanus').map(
    ({ status }) => status,
  );

  expect(statuses).toEqual(['overdue', 'upcoming', 'upcoming', 'upcoming', 'upcoming']);
});

it('projects later doses from today when the next one is late', () => {
  expect(listDueDates(buildSchedule(dataset, '2026-10-01'), 'tetanus')[1]).toBe('2026-10-29');
});

it('projects only the next occurrence of a booster for life', () => {
  expect(listDueDates(buildSchedule(dataset, '2026-01-01'), 'tetanus')).toEqual([
    '2026-03-01',
    '2026-05-01',
    '2031-01-01',
    '2035-01-01',
    '2045-01-01',
  ]);
});

it.each([
  ['P12M', [2, 2]],
  ['P5Y', [null, null]],
])('gives one dose and a booster at %s the dose counts %j', (recommendedAge, expected) => {
  const series = buildSeries('generic_pcv', [
    { recommendedAge: 'P4M' },
    { recommendedAge, isBooster: true },
  ]);

  const { rows } = buildSchedule(buildRulesDataset([series]), '2026-01-01');

  expect(rows.map(({ doseCount }) => doseCount)).toEqual(expected);
});

it('leaves later boosters out of the dose count', () => {
  const items = listItems(buildSchedule(dataset, '2026-01-01'), 'tetanus');

  expect(items.map(({ doseCount }) => doseCount)).toEqual([2, 2, null, null, null]);
});

it('counts a booster for life from the last dose', () => {
  const doses = buildVaccineDoses('generic_tdap', [
    '2000-01-01',
    '2000-02-01',
    '2000-09-01',
    '2021-05-05',
  ]);

  const [booster] = listOpenItems(
    buildSchedule(dataset, '2027-01-10', { profile: ADULT, doses }),
    'tetanus',
  );

  expect(booster).toMatchObject({
    dueDate: '2031-05-05',
    dueReason: { code: 'booster', duration: 'P10Y' },
  });
});

it('explains an item by its age, earliest date and source', () => {
  expect(listItems(buildSchedule(dataset, '2026-01-01'), 'tetanus')[0]).toMatchObject({
    dueReason: { code: 'age', duration: 'P2M' },
    earliestDate: '2026-02-12',
    source: TEST_SOURCE,
  });
});

describe('catch-up', () => {
  const [adultItem] = listItems(
    buildSchedule(dataset, '2027-01-10', { profile: ADULT }),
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

    const [next] = listOpenItems(
      buildSchedule(dataset, '2027-01-10', { profile: ADULT, doses }),
      'tetanus',
    );

    expect(next).toMatchObject({ doseNumber: 2, vaccineId: 'generic_tdap' });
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
});

describe('an age limit', () => {
  const rotavirusDataset = buildRulesDataset([
    buildSeries(
      'generic_rotavirus',
      [
        { recommendedAge: 'P6W', maxAge: 'P15W' },
        { minInterval: 'P4W', recommendedInterval: 'P10W' },
      ],
      { maxAge: 'P24W' },
    ),
  ]);

  it('gives the last allowed date', () => {
    expect(buildSchedule(rotavirusDataset, '2026-04-15').rows[0].lastAllowedDate).toBe(
      '2026-04-15',
    );
  });

  it('hides a series that can no longer start', () => {
    expect(buildSchedule(rotavirusDataset, '2026-04-16').rows).toEqual([]);
  });

  it('brings forward a dose that the usual interval would put past it', () => {
    const doses = [buildVaccineDose('generic_rotavirus', '2026-04-15')];

    expect(
      listDueDates(buildSchedule(rotavirusDataset, '2026-04-15', { doses }), 'rotavirus'),
    ).toEqual(['2026-05-13']);
  });
});

describe('seasons', () => {
  const seasonalDataset = buildRulesDataset([INFLUENZA_SERIES]);
  const listSeasonalItems = (today: string, dates: string[] = []) =>
    listOpenItems(
      buildSchedule(seasonalDataset, today, {
        profile: ADULT,
        doses: buildVaccineDoses('generic_influenza', dates),
      }),
      'influenza',
    );

  it('keep one dose due through the season, however many were missed', () => {
    expect(listSeasonalItems('2041-03-31', ['2030-10-05'])).toMatchObject([
      { status: 'due', dueDate: '2040-10-01', windowEnd: '2041-03-31' },
    ]);
  });

  it('move on when the season ends', () => {
    expect(listSeasonalItems('2027-04-01')).toMatchObject([
      { status: 'upcoming', dueDate: '2027-10-01' },
    ]);
  });

  it.each(['2026-09-10', '2027-01-05'])(
    'count a dose on %s for the season from October 2026',
    (date) => {
      expect(listSeasonalItems('2027-01-10', [date])).toMatchObject([{ dueDate: '2027-10-01' }]);
    },
  );

  it('do not count a dose just after a season for the next one', () => {
    expect(listSeasonalItems('2027-11-01', ['2027-04-05'])).toMatchObject([{ status: 'due' }]);
  });

  it('warn of a second dose within days', () => {
    const doses = buildVaccineDoses('generic_influenza', ['2026-10-01', '2026-10-06']);

    const schedule = buildSchedule(seasonalDataset, '2026-10-06', { profile: ADULT, doses });

    expect(schedule.doseEvaluations.get(doses[1].id).warning.code).toBe('too_soon');
  });

  it('lie within one year in the southern hemisphere', () => {
    const southern = buildRulesDataset([
      { ...INFLUENZA_SERIES, season: { start: '04-01', end: '09-30' } },
    ]);

    expect(buildSchedule(southern, '2027-01-10').rows).toMatchObject([
      { dueDate: '2027-04-01', windowEnd: '2027-09-30' },
    ]);
  });
});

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
