import { bundledDataset } from '@/dataset/bundled_dataset';
import { getSkipId, listSkipReasons } from '@/domain/schedule/skips';
import {
  buildRulesDataset,
  buildSchedule,
  buildTargetSkip,
  buildVaccineDose,
  listDueDates,
  listItems,
  listOpenItems,
} from '@test/builders/schedule_builders';

import {
  ADULT_PROFILE,
  ADULT_TETANUS_SERIES,
  HEPATITIS_B_SERIES,
  INFLUENZA_SERIES,
  MMR_SERIES,
  TETANUS_SERIES,
} from './sample_series';

const dataset = buildRulesDataset([
  TETANUS_SERIES,
  ADULT_TETANUS_SERIES,
  HEPATITIS_B_SERIES,
  MMR_SERIES,
  INFLUENZA_SERIES,
]);

function buildSkips(diseaseId: string, doseNumbers: number[], reason, date: string) {
  return doseNumbers.map((doseNumber) =>
    buildTargetSkip({ diseaseId, doseNumber, occurrence: null }, reason, date),
  );
}

function skipNextItem(diseaseId: string, reason, today: string, setup = {}) {
  const [item] = listOpenItems(buildSchedule(dataset, today, setup), diseaseId);
  return buildTargetSkip(item.skipTarget, reason, today);
}

describe('getSkipId', () => {
  const target = { diseaseId: 'tetanus', doseNumber: 1, occurrence: null };

  it('is fixed for a profile and target, because stored records depend on it', () => {
    expect(getSkipId('profile', target)).toBe('c80f0a7d-c66d-56d8-b184-a8de58e802a4');
  });

  it('differs between occurrences', () => {
    expect(getSkipId('profile', { ...target, occurrence: '2026' })).not.toBe(
      getSkipId('profile', target),
    );
  });
});

it.each([
  ['varicella', true],
  ['tetanus', false],
])('offers "had the disease" for %s: %s', (diseaseId, expected) => {
  expect(listSkipReasons(bundledDataset.getCatalogue(), [diseaseId]).includes('had_disease')).toBe(
    expected,
  );
});

describe('a declined dose', () => {
  const skips = buildSkips('measles', [1], 'declined', '2027-01-10');

  it('is skipped, and the following dose becomes the open one', () => {
    expect(listItems(buildSchedule(dataset, '2027-07-05', { skips }), 'measles')).toMatchObject([
      { status: 'skipped', skip: skips[0] },
      { status: 'due', doseNumber: 2 },
    ]);
  });

  it('years late does not make the following dose overdue at once', () => {
    const lateSkips = buildSkips('tetanus', [1], 'declined', '2027-01-10');

    const schedule = buildSchedule(dataset, '2027-01-10', {
      profile: ADULT_PROFILE,
      skips: lateSkips,
    });

    expect(listDueDates(schedule, 'tetanus')[0]).toBe('2027-02-07');
  });

  it('is replaced by a dose that is given after all', () => {
    const doses = [buildVaccineDose('generic_mmr', '2027-07-05')];

    const items = listItems(buildSchedule(dataset, '2027-07-05', { skips, doses }), 'measles');

    expect(items.map(({ status }) => status)).toEqual(['completed', 'upcoming']);
  });

  it('stays skipped in another country', () => {
    const schedule = buildSchedule(bundledDataset, '2027-03-01', {
      skips,
      profile: { country: 'FR' },
    });

    expect(listItems(schedule, 'measles')[0].status).toBe('skipped');
  });

  it('at birth does not pass to the next dose', () => {
    const birthSkips = [skipNextItem('hepatitis_b', 'declined', '2026-01-02')];

    expect(
      listDueDates(buildSchedule(dataset, '2026-02-15', { skips: birthSkips }), 'hepatitis_b'),
    ).toEqual(['2026-03-01', '2026-05-01']);
  });
});

describe.each(['declined', 'given_date_unknown'])('a seasonal dose skipped as %s', (reason) => {
  const skips = [skipNextItem('influenza', reason, '2027-01-10')];

  it('leaves the next season upcoming', () => {
    expect(listDueDates(buildSchedule(dataset, '2027-01-10', { skips }), 'influenza')).toEqual([
      '2027-10-01',
    ]);
  });

  it('is due again in the next season', () => {
    expect(listItems(buildSchedule(dataset, '2027-10-10', { skips }), 'influenza')).toMatchObject([
      { status: 'due' },
    ]);
  });
});

it('ends the series for someone who had the disease', () => {
  const skips = buildSkips('measles', [1], 'had_disease', '2027-01-10');

  expect(listItems(buildSchedule(dataset, '2027-01-10', { skips }), 'measles')).toMatchObject([
    { status: 'skipped' },
  ]);
});

describe('a dose given on an unknown date', () => {
  const skips = buildSkips('tetanus', [1, 2, 3, 4], 'given_date_unknown', '2027-01-10');

  it('is completed and reported, without a date', () => {
    expect(
      listItems(
        buildSchedule(dataset, '2027-01-10', { profile: ADULT_PROFILE, skips }),
        'tetanus',
      )[0],
    ).toMatchObject({
      status: 'completed',
      isReported: true,
      dateGiven: null,
    });
  });

  it('counts as given at the recommended age', () => {
    expect(
      listDueDates(
        buildSchedule(dataset, '2027-01-10', { profile: ADULT_PROFILE, skips }),
        'tetanus',
      ),
    ).toEqual(['1999-01-01']);
  });

  it('as a booster for life, counts for its latest occurrence', () => {
    const boosterSkip = skipNextItem('tetanus', 'given_date_unknown', '2027-01-10', {
      profile: ADULT_PROFILE,
      skips,
    });

    const schedule = buildSchedule(dataset, '2027-01-10', {
      profile: ADULT_PROFILE,
      skips: [...skips, boosterSkip],
    });

    expect(listDueDates(schedule, 'tetanus')).toEqual(['2029-01-01']);
  });

  it('in childhood never stands for a booster for life', () => {
    const manySkips = buildSkips('tetanus', [1, 2, 3, 4, 5, 6], 'given_date_unknown', '2027-01-10');

    const schedule = buildSchedule(dataset, '2027-01-10', {
      profile: ADULT_PROFILE,
      skips: manySkips,
    });

    expect(listDueDates(schedule, 'tetanus')).toEqual(['1999-01-01']);
  });

  it('precedes a later dated dose', () => {
    const doses = [buildVaccineDose('generic_tdap', '2020-06-01', { doseNumber: 5 })];

    expect(
      listDueDates(
        buildSchedule(dataset, '2027-01-10', { profile: ADULT_PROFILE, skips, doses }),
        'tetanus',
      ),
    ).toEqual(['2030-06-01']);
  });

  it('is replaced, not doubled, when its date is logged later', () => {
    const firstSkips = buildSkips('measles', [1], 'given_date_unknown', '2027-06-01');
    const doses = [buildVaccineDose('generic_mmr', '2027-01-20')];

    expect(
      listItems(buildSchedule(dataset, '2027-06-01', { skips: firstSkips, doses }), 'measles'),
    ).toMatchObject([{ dateGiven: '2027-01-20' }, { status: 'upcoming' }]);
  });

  it('never makes a dated dose too early', () => {
    const firstSkips = buildSkips('measles', [1], 'given_date_unknown', '2027-01-10');
    const dose = buildVaccineDose('generic_mmr', '2027-01-10', { doseNumber: 2 });

    const schedule = buildSchedule(dataset, '2027-01-10', { skips: firstSkips, doses: [dose] });

    expect(schedule.doseEvaluations.get(dose.id)).toMatchObject({
      warning: null,
      diseases: [{ doseNumber: 2 }, {}, {}],
    });
  });

  it('counts after a birth dose that was not given', () => {
    const laterSkips = buildSkips('hepatitis_b', [1, 2], 'given_date_unknown', '2027-01-10');

    expect(
      listOpenItems(buildSchedule(dataset, '2027-01-10', { skips: laterSkips }), 'hepatitis_b'),
    ).toEqual([]);
  });
});
