import fc from 'fast-check';

import { addDays } from '@/domain/dates/calendar_date';
import { addDuration } from '@/domain/dates/duration';
import type { Dose, Profile } from '@/domain/records/record_types';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { buildVaccineDose } from '@test/builders/schedule_builders';

import {
  computeNationalSchedule,
  NATIONAL_COUNTRY_CODES,
  TODAY,
} from './national_schedule_helpers';

const END_DATE = addDuration(TODAY, 'P20Y');
/** The ages at which a series omits a dose, changes its vaccine or ends. */
const BOUNDARY_AGES = ['P4M', 'P12M', 'P15M', 'P2Y', 'P4Y', 'P5Y', 'P7Y', 'P10Y', 'P15Y', 'P18Y'];

interface Shot {
  date: string;
  row: ScheduleRow;
}

function formatShot({ date, row }: Shot): string {
  return `${date} ${row.vaccineId}`;
}

/** The plan on `today`, without the seasonal doses, which repeat each year. */
function computePlan(profile: Partial<Profile>, doses: Dose[], today: string) {
  const { rows } = computeNationalSchedule(profile, { doses }, today);
  const shots = rows
    .filter((row) => isOpenStatus(row.status) && !row.isSeasonal && row.dueDate < END_DATE)
    .map((row): Shot => ({ date: row.dueDate < today ? today : row.dueDate, row }));
  return { shots, warnedRows: rows.filter(({ warning }) => warning) };
}

/** Gives every dose on its planned date from `startDate` on, for up to `maxVisitCount` visits. */
function followPlan(
  profile: Partial<Profile>,
  history: Dose[],
  startDate: string,
  maxVisitCount = Infinity,
) {
  const doses = [...history];
  const givenShots: Shot[] = [];
  let plan = computePlan(profile, doses, startDate);
  const plannedShots = plan.shots;
  for (let visitCount = 0; visitCount < maxVisitCount && plan.shots[0]; visitCount += 1) {
    const { date } = plan.shots[0];
    const visitShots = plan.shots.filter((shot) => shot.date === date);
    givenShots.push(...visitShots);
    doses.push(...visitShots.map(({ row }) => buildVaccineDose(row.vaccineId, date)));
    plan = computePlan(profile, doses, date);
  }
  return { doses, plannedShots, givenShots, warnedRows: plan.warnedRows };
}

/** A booster for life is planned one occurrence at a time, so it is not compared. */
function listFixedShots(shots: Shot[]): string[] {
  return shots
    .filter(({ row }) => row.dueReason.code !== 'booster')
    .map(formatShot)
    .sort();
}

/** Follows the plan from today, after the first `pastVisitCount` visits were made on time. */
function followLatePlan(country: string, birthDate: string, pastVisitCount: number) {
  const profile = { country, birthDate };
  const { doses } = followPlan(profile, [], birthDate, pastVisitCount);
  return followPlan(
    profile,
    doses.filter(({ dateGiven }) => dateGiven < TODAY),
    TODAY,
  );
}

const birthDates = fc
  .tuple(fc.constantFrom(...BOUNDARY_AGES), fc.nat(110))
  .map(([age, dayCount]) => addDays(addDuration(TODAY, age.replace('P', 'P-')), dayCount));
const sampledStarts = fc.sample(
  fc.tuple(fc.constantFrom(...NATIONAL_COUNTRY_CODES), birthDates, fc.nat(3)),
  { seed: 20270110, numRuns: 150, unbiased: true },
);
const knownStarts: [country: string, birthDate: string, pastVisitCount: number][] = [
  ['AT', '2020-01-20', 0],
  ['TN', '2020-01-20', 0],
  ['JP', '2020-07-10', 0],
  ['DM', '2020-07-10', 0],
  ['US', '2017-01-20', 0],
  ['US', '2023-09-10', 0],
  ['PW', '2026-11-01', 0],
  ['PW', '2026-12-10', 0],
  ['BZ', '2021-07-12', 1],
  ['FR', '2020-05-17', 0],
  ['XS', '2020-07-30', 0],
  ['GB', '2024-06-04', 2],
  ['HR', '2015-02-09', 2],
];

describe.each([...knownStarts, ...sampledStarts])(
  'someone in %s, born %s, who had %i visits and then follows the plan',
  (country, birthDate, pastVisitCount) => {
    const { plannedShots, givenShots, warnedRows } = followLatePlan(
      country,
      birthDate,
      pastVisitCount,
    );

    it('is never warned', () => {
      expect(warnedRows).toEqual([]);
    });

    it('is asked for the doses that were planned at the start', () => {
      expect(listFixedShots(givenShots)).toEqual(listFixedShots(plannedShots));
    });
  },
);
