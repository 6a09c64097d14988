import fc from 'fast-check';

import { bundledDataset } from '@/dataset/bundled_dataset';
import { addDays } from '@/domain/dates/calendar_date';
import { addDuration } from '@/domain/dates/duration';
import { planProfileReminders } from '@/domain/reminders/plan_profile';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { isOutstanding } from '@/domain/schedule/item_status';
import { buildScheduleRecords } from '@test/builders/schedule_builders';
import { NATIONAL_COUNTRY_CODES, TODAY } from '@test/dataset/national_schedule_helpers';

const AGES = ['0D', '2M', '7M', '18M', '4Y', '7Y', '12Y', '17Y', '35Y', '65Y', '90Y'];
const PET_AGES = ['2M', '5M', '4Y'];
const SPECIES = ['dog', 'cat', 'ferret', 'horse'];
const START_DATE = addDays(TODAY, 1);
const END_DATE = addDays(TODAY, 90);

function getBirthDate(age: string, extraDayCount = 0): string {
  return addDays(addDuration(TODAY, `P-${age}`), -extraDayCount);
}

const sampledPeople = fc
  .sample(
    fc.tuple(
      fc.constantFrom(...NATIONAL_COUNTRY_CODES),
      fc.constantFrom(...AGES),
      fc.nat(60),
      fc.constantFrom(1, 3, 7, 14),
    ),
    { seed: 20270110, numRuns: 200, unbiased: true },
  )
  .map(([country, age, extraDayCount, leadDays]) => ({
    profile: { country, birthDate: getBirthDate(age, extraDayCount) },
    leadDays,
  }));
const fixedProfiles = [
  ...AGES.map((age) => ({ country: 'US', birthDate: getBirthDate(age) })),
  ...SPECIES.flatMap((species) =>
    PET_AGES.map((age) => ({ kind: 'pet', species, birthDate: getBirthDate(age) })),
  ),
];

/** Plans once, after 09:00 on `TODAY`, and lists what fires by `END_DATE` if nothing is logged. */
function simulateReminders({ profile, leadDays }) {
  const records = buildScheduleRecords({ profile });
  const listRows = (date: string) => computeSchedule(records, bundledDataset, date).rows;
  const rows = listRows(TODAY);
  const { reminders } = planProfileReminders({
    leadDays,
    today: TODAY,
    startDate: START_DATE,
    missedFromDate: null,
    familyId: 'family',
    records,
    rows,
    travelPlans: [],
    tripWindows: new Map(),
    firstDates: {},
  });
  const entries = reminders
    .filter(({ date }) => date <= END_DATE)
    .flatMap(({ date, entries }) => entries.map((entry) => ({ ...entry, fireDate: date })));
  return { label: JSON.stringify(profile), rows, entries, listRows };
}

function sharesDisease(first: { diseaseIds: string[] }, second: { diseaseIds: string[] }): boolean {
  return first.diseaseIds.some((id) => second.diseaseIds.includes(id));
}

/** A dose that waits for an overdue live one becomes due before the date that its row shows. */
function isFirstDueDate({ key }: { key: string }, date: string, listRows): boolean {
  const getStatus = (day: string) => listRows(day).find((row) => row.key === key)?.status;
  return getStatus(addDays(date, -1)) === 'upcoming' && getStatus(date) === 'due';
}

const simulations = [
  ...sampledPeople,
  ...fixedProfiles.map((profile) => ({ profile, leadDays: 7 })),
].map(simulateReminders);

it('reminds of every outstanding dose within a week', () => {
  const missedDoses = simulations.flatMap(({ label, rows, entries, listRows }) => {
    const weekEntries = entries.filter(({ fireDate }) => fireDate <= addDays(TODAY, 7));
    const listedKeys = new Set(listRows(START_DATE).map(({ key }) => key));
    return rows
      .filter((row) => isOutstanding(row) && !row.isProjected && listedKeys.has(row.key))
      .filter((row) => !weekEntries.some(({ vaccineId }) => vaccineId === row.vaccineId))
      .map(({ vaccineId }) => `${label} ${vaccineId}`);
  });

  expect(missedDoses).toEqual([]);
});

it('reminds of every next dose that becomes due, by its due date', () => {
  const missedDoses = simulations.flatMap(({ label, rows, entries, listRows }) =>
    rows
      .filter((row) => row.status === 'upcoming' && !row.isProjected && row.dueDate <= END_DATE)
      .filter(
        (row) =>
          !entries.some(
            ({ vaccineId, date, fireDate }) =>
              vaccineId === row.vaccineId &&
              fireDate <= date &&
              (date === row.dueDate || isFirstDueDate(row, date, listRows)),
          ),
      )
      .map(({ vaccineId }) => `${label} ${vaccineId}`),
  );

  expect(missedDoses).toEqual([]);
});

it('calls a dose overdue only if it is overdue on that day', () => {
  const falseEntries = simulations.flatMap(({ label, entries, listRows }) =>
    entries
      .filter(({ kind }) => kind === 'overdue')
      .filter(
        (entry) =>
          !listRows(entry.fireDate).some(
            (row) => row.status === 'overdue' && sharesDisease(row, entry),
          ),
      )
      .map(({ fireDate, vaccineId }) => `${label} ${fireDate} ${vaccineId}`),
  );

  expect(falseEntries).toEqual([]);
});

it('says the same about a dose only once', () => {
  const repeatedEntries = simulations.flatMap(({ label, entries }) =>
    entries
      .map(({ kind, vaccineId, diseaseIds, date }) => [label, kind, vaccineId, diseaseIds, date])
      .map((fields) => fields.join(' '))
      .filter((description, index, descriptions) => descriptions.indexOf(description) !== index),
  );

  expect(repeatedEntries).toEqual([]);
});
