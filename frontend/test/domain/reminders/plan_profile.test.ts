import { bundledDataset } from '@/dataset/bundled_dataset';
import { planProfileReminders } from '@/domain/reminders/plan_profile';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import {
  buildAppointment,
  buildDose,
  buildPregnancy,
  buildReaction,
  buildSkip,
} from '@test/builders/record_builders';
import {
  buildScheduleRecords,
  buildSeries,
  buildVaccineDose,
} from '@test/builders/schedule_builders';

import { buildPlan, buildSingleDoseSeries, HEPATITIS_B, summarizePlan } from './reminder_scenario';

const series = [buildSingleDoseSeries('generic_hepb')];
const twoVaccines = [...series, buildSingleDoseSeries('generic_hib')];

const INFLUENZA = buildSeries(
  'generic_influenza',
  [{ recommendedAge: 'P6M', repeatsEachSeason: true }],
  { season: { start: '10-01', end: '03-31' } },
);
const pregnantAdult = {
  series: [buildSingleDoseSeries('generic_mmr')],
  profile: { birthDate: '1995-01-01' },
  pregnancies: [buildPregnancy({ dueDate: '2026-06-01' })],
};

describe('a future dose', () => {
  it.each([
    [1, '2026-02-28'],
    [3, '2026-02-26'],
    [7, '2026-02-22'],
    [14, '2026-02-15'],
  ])('is reminded of %i days ahead and on the day it turns overdue', (leadDays, leadDate) => {
    expect(summarizePlan(buildPlan('2026-01-10', { series, leadDays }))).toEqual([
      `${leadDate} upcoming`,
      '2026-04-01 overdue',
    ]);
  });

  it('shares one reminder with the doses of the same day', () => {
    expect(summarizePlan(buildPlan('2026-01-10', { series: twoVaccines }))).toEqual([
      '2026-02-22 upcoming upcoming',
      '2026-04-01 overdue overdue',
    ]);
  });

  it('is reminded of the next morning if its lead time had passed when it was first seen', () => {
    const plan = buildPlan('2026-02-25', { series, startDate: '2026-02-26' });

    expect(summarizePlan(plan)).toEqual(['2026-02-26 upcoming', '2026-04-01 overdue']);
  });

  it.each(['2026-02-25', '2026-03-10'])('is not reminded of again on %s', (today) => {
    const { firstDates } = buildPlan('2026-01-10', { series });

    expect(summarizePlan(buildPlan(today, { series, firstDates }))).toEqual(['2026-04-01 overdue']);
  });

  it('keeps a reminder when a longer lead time would put it in the past', () => {
    const { firstDates } = buildPlan('2026-02-25', { series, leadDays: 1 });

    const plan = buildPlan('2026-02-25', { series, leadDays: 14, firstDates });

    expect(summarizePlan(plan)).toContain('2026-02-25 upcoming');
  });

  it('has a reminder while the dose before it is still upcoming', () => {
    expect(summarizePlan(buildPlan('2026-01-10'))).toContain('2026-04-24 upcoming');
  });

  it('has no reminder while the dose before it is overdue', () => {
    expect(summarizePlan(buildPlan('2026-04-20'))).toEqual(['2026-04-27 overdue']);
  });

  it('has no reminder once the dose before it has left the schedule unlogged', () => {
    const limitedSeries = [{ ...HEPATITIS_B, maxStartAge: 'P15W' }];

    expect(summarizePlan(buildPlan('2026-01-10', { series: limitedSeries }))).toEqual([
      '2026-02-22 upcoming',
      '2026-04-01 overdue',
    ]);
  });

  it('has no overdue reminder after its age limit', () => {
    const limitedSeries = [buildSingleDoseSeries('generic_hepb', 'P2M', { maxAge: 'P10W' })];

    expect(summarizePlan(buildPlan('2026-01-10', { series: limitedSeries }))).toEqual([
      '2026-02-22 upcoming',
    ]);
  });
});

it('a birth dose has no reminder after it has left the schedule', () => {
  const birthSeries = [
    buildSeries('generic_hepb', [{ recommendedAge: 'P0D', skipFromAge: 'P4W' }]),
  ];

  expect(summarizePlan(buildPlan('2026-01-02', { series: birthSeries }))).toEqual([
    '2026-01-09 due',
  ]);
});

it('a dose that joins the combination of an overdue one has a first reminder', () => {
  const setup = { series: [buildSingleDoseSeries('generic_mmr')] };
  const firstDates = { 'measles:main:1': '2026-02-22', 'mumps:main:1': '2026-06-22' };

  expect(summarizePlan(buildPlan('2026-06-01', { ...setup, firstDates }))).toEqual([
    '2026-06-01 overdue',
  ]);
});

it('a seasonal dose that turns overdue within its season has an overdue reminder', () => {
  const seasonalSeries = [{ ...INFLUENZA, rules: [{ recommendedAge: 'P10M', pastDueAge: 'P1Y' }] }];

  expect(summarizePlan(buildPlan('2026-10-05', { series: seasonalSeries }))).toEqual([
    '2026-10-25 upcoming',
    '2027-01-01 overdue',
  ]);
});

it('the dose after a declined first one has no reminder past the age to start', () => {
  const setup = {
    series: [{ ...HEPATITIS_B, maxStartAge: 'P15W' }],
    skips: [buildSkip({ updatedAt: '2026-03-01T10:00:00.000Z' })],
  };

  expect(buildPlan('2026-03-02', setup).reminders).toEqual([]);
});

it('a booster that replaces a missed one has its own first reminder', () => {
  const setup = {
    series: [
      buildSeries('generic_hepb', [
        { recommendedAge: 'P2M' },
        { recommendedAge: 'P1Y', isBooster: true },
        { recommendedAge: 'P2Y', isBooster: true },
      ]),
    ],
    doses: [buildVaccineDose('generic_hepb', '2026-03-01')],
  };
  const { firstDates } = buildPlan('2026-12-01', setup);

  expect(summarizePlan(buildPlan('2028-01-02', { ...setup, firstDates }))).toEqual([
    '2028-01-09 due',
    '2028-02-01 overdue',
  ]);
});

describe('doses that are already due when first seen', () => {
  const staggeredSeries = [
    buildSingleDoseSeries('generic_hepb', 'P1M'),
    buildSingleDoseSeries('generic_hib', 'P2M'),
  ];

  it('get one merged reminder a week later', () => {
    expect(summarizePlan(buildPlan('2026-06-01', { series: staggeredSeries }))).toEqual([
      '2026-06-08 overdue overdue',
    ]);
  });

  it('keep the day of that reminder when more are seen later', () => {
    const { firstDates } = buildPlan('2026-06-01', { series });

    expect(summarizePlan(buildPlan('2026-06-04', { series: twoVaccines, firstDates }))).toEqual([
      '2026-06-08 overdue overdue',
    ]);
  });

  it('are not reminded of again', () => {
    const { firstDates } = buildPlan('2026-06-01', { series });

    expect(buildPlan('2026-06-09', { series, firstDates }).reminders).toEqual([]);
  });

  it('still get a reminder on the day they turn overdue', () => {
    expect(summarizePlan(buildPlan('2026-03-05', { series }))).toEqual([
      '2026-03-12 due',
      '2026-04-01 overdue',
    ]);
  });

  it('are not called overdue twice if they turn overdue within the week', () => {
    const { firstDates } = buildPlan('2026-03-29', { series: staggeredSeries });

    expect(summarizePlan(buildPlan('2026-03-30', { series: staggeredSeries, firstDates }))).toEqual(
      ['2026-04-01 overdue', '2026-04-05 overdue'],
    );
  });

  it('are reminded of the next morning if one leaves the schedule within the week', () => {
    const limitedSeries = [buildSingleDoseSeries('generic_hepb', 'P2M', { maxAge: 'P10W' })];

    const plan = buildPlan('2026-03-07', { series: limitedSeries, startDate: '2026-03-08' });

    expect(summarizePlan(plan)).toEqual(['2026-03-08 due']);
  });

  it('are not called overdue after their season', () => {
    const plan = buildPlan('2027-03-28', { series: [INFLUENZA], startDate: '2027-03-29' });

    expect(summarizePlan(plan)).toEqual(['2027-03-29 due']);
  });

  it('get a single reminder if they read "No record"', () => {
    expect(summarizePlan(buildPlan('2036-06-01', { series: staggeredSeries }))).toEqual([
      '2036-06-08 no_record no_record',
    ]);
  });
});

describe('an appointment', () => {
  const appointments = [buildAppointment({ date: '2026-03-05' })];

  it('replaces the reminders with one the day before and a question the day after', () => {
    expect(summarizePlan(buildPlan('2026-01-10', { series, appointments }))).toEqual([
      '2026-03-04 appointment',
      '2026-03-06 appointment_question',
    ]);
  });

  it('gives the reminders back if its question stays unanswered', () => {
    const { firstDates } = buildPlan('2026-01-10', { series, appointments });

    expect(summarizePlan(buildPlan('2026-03-07', { series, appointments, firstDates }))).toEqual([
      '2026-03-14 due',
      '2026-04-01 overdue',
    ]);
  });
});

describe('safety', () => {
  it('turns the reminder of a live vaccine into "ask your doctor" under weakened immunity', () => {
    const liveSeries = [buildSingleDoseSeries('generic_mmr')];
    const profile = { hasWeakenedImmunity: true };

    expect(summarizePlan(buildPlan('2026-01-10', { series: liveSeries, profile }))).toEqual([
      '2026-02-22 ask_doctor',
    ]);
  });

  it('reminds of a live vaccine again after a pregnancy', () => {
    const { firstDates } = buildPlan('2026-01-10', pregnantAdult);

    expect(summarizePlan(buildPlan('2026-06-20', { ...pregnantAdult, firstDates }))).toEqual([
      '2026-06-27 no_record',
    ]);
  });

  it('marks the reminder of a projected dose after a severe reaction', () => {
    const rules = [...HEPATITIS_B.rules, { recommendedAge: 'P9M' }];
    const dose = buildVaccineDose('generic_hepb', '2026-03-01');
    const reactions = [buildReaction({ doseId: dose.id, severity: 'severe' })];
    const setup = { series: [{ ...HEPATITIS_B, rules }], doses: [dose], reactions };

    const entries = buildPlan('2026-03-02', setup).reminders.flatMap(({ entries }) => entries);

    expect(entries.at(-1)).toMatchObject({ date: '2026-10-01', hasSevereReaction: true });
  });

  it('marks the reminder of the dose after a severe reaction', () => {
    const dose = buildVaccineDose('generic_hepb', '2026-03-01');
    const reactions = [buildReaction({ doseId: dose.id, severity: 'severe' })];

    const [reminder] = buildPlan('2026-03-02', { doses: [dose], reactions }).reminders;

    expect(reminder.entries).toMatchObject([{ kind: 'upcoming', hasSevereReaction: true }]);
  });
});

describe('the plan expires a week after', () => {
  it('a season ends without its dose', () => {
    expect(buildPlan('2026-11-01', { series: [INFLUENZA] }).expiryDate).toBe('2027-04-08');
  });

  it('an unlogged dose leaves the schedule by age', () => {
    const limitedSeries = [{ ...HEPATITIS_B, maxStartAge: 'P15W' }];

    expect(buildPlan('2026-01-10', { series: limitedSeries }).expiryDate).toBe('2026-04-23');
  });

  it("an appointment's question", () => {
    const appointments = [buildAppointment({ date: '2026-03-05' })];

    expect(buildPlan('2026-01-10', { series, appointments }).expiryDate).toBe('2026-03-13');
  });

  it('a pregnancy ends', () => {
    expect(buildPlan('2026-01-10', pregnantAdult).expiryDate).toBe('2026-06-23');
  });
});

it('the plan does not expire while its doses stay listed', () => {
  expect(buildPlan('2026-01-10', { series }).expiryDate).toBeNull();
});

describe('a pet', () => {
  const dog = { kind: 'pet', species: 'dog', birthDate: '2020-01-01' };
  const boosterSeries = [
    buildSeries('generic_pet_rabies', [{ recommendedAge: 'P12W' }, { boosterInterval: 'P1Y' }], {
      species: ['dog'],
    }),
  ];
  const firstDose = buildVaccineDose('generic_pet_rabies', '2025-06-15');

  it("of another species is reminded from its certificate's expiry", () => {
    const profile = { ...dog, species: 'other' };
    const doses = [buildDose({ diseaseIds: ['rabies'], validUntil: '2026-09-01' })];

    expect(summarizePlan(buildPlan('2026-05-01', { series: [], profile, doses }))).toEqual([
      '2026-08-25 certificate',
      '2026-09-02 overdue',
    ]);
  });

  it('loses the reminders of a June booster that is given in May', () => {
    const doses = [firstDose, buildVaccineDose('generic_pet_rabies', '2026-05-10')];

    expect(
      summarizePlan(buildPlan('2026-05-10', { series: boosterSeries, profile: dog, doses })),
    ).toEqual(['2027-05-03 upcoming', '2027-06-10 overdue']);
  });

  it('that has died has no reminders, even for an appointment', () => {
    const plan = buildPlan('2026-05-10', {
      series: boosterSeries,
      profile: { ...dog, diedOn: '2026-05-01' },
      doses: [firstDose],
      appointments: [buildAppointment({ diseaseIds: ['rabies'], date: '2026-06-15' })],
    });

    expect(plan.reminders).toEqual([]);
  });
});

describe.each(['US', 'GB', 'DE', 'IN', 'AU', 'BR'])(
  'with the bundled schedule of %s',
  (country) => {
    const today = '2027-01-11';

    it.each(['2027-01-01', '2026-06-01', '2015-05-05', '1955-03-03'])(
      'an overdue reminder names only doses that are overdue on its day (born %s)',
      (birthDate) => {
        const records = buildScheduleRecords({ profile: { country, birthDate } });
        const { rows } = computeSchedule(records, bundledDataset, today);
        const input = { leadDays: 7, today, startDate: today, familyId: 'family', firstDates: {} };
        const { reminders } = planProfileReminders({
          ...input,
          records,
          rows,
          travelPlans: [],
          tripWindows: new Map(),
          missedFromDate: null,
        });

        const mismatches = reminders.flatMap(({ date, entries }) => {
          const { items } = computeSchedule(records, bundledDataset, date);
          const isOverdue = (id) =>
            items.some(({ diseaseId, status }) => diseaseId === id && status === 'overdue');
          return entries
            .filter(({ kind, diseaseIds }) => kind === 'overdue' && !diseaseIds.some(isOverdue))
            .map(({ vaccineId }) => `${date} ${vaccineId}`);
        });

        expect(mismatches).toEqual([]);
      },
    );
  },
);
