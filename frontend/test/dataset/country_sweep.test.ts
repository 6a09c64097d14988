import { addDuration } from '@/domain/dates/duration';
import type { Dose } from '@/domain/records/record_types';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { buildVaccineDose, listVaccineDiseaseIds } from '@test/builders/schedule_builders';

import {
  computeNationalSchedule,
  listOpenItems,
  NATIONAL_COUNTRY_CODES,
  TODAY,
} from './national_schedule_helpers';

const FALLBACK_COUNTRY_CODE = 'AQ';
const COUNTRY_CODES = [...NATIONAL_COUNTRY_CODES, FALLBACK_COUNTRY_CODE];
const SEXES = ['f', 'm'] as const;
const INFANT_DISEASE_IDS = ['rotavirus', 'hib', 'tuberculosis', 'malaria', 'meningococcal_b'];
const INFANT_VACCINE_PATTERN = /^generic_(dt(ap|wp|_|$)|opv|rsv_antibody)/;

const people = COUNTRY_CODES.flatMap((country) =>
  [0, 3, 15, 40, 70].flatMap((age) =>
    SEXES.map((sex) => ({
      label: `${country} ${sex} ${age}`,
      country,
      age,
      sex,
      schedule: computeNationalSchedule({
        country,
        sex,
        birthDate: addDuration(TODAY, `P${-age}Y`),
      }),
    })),
  ),
);

type Person = (typeof people)[number];

function listFaults(selectedPeople: Person[], findFaults: (schedule: Schedule) => string[]) {
  return selectedPeople.flatMap(({ label, schedule }) =>
    findFaults(schedule).map((fault) => `${label}: ${fault}`),
  );
}

function listRepeatedKeys(keys: string[]) {
  return keys.filter((key, index) => keys.indexOf(key) !== index);
}

/** Gives every dose on its due date until the 20th birthday, and describes the first fault. */
function findOnTimeFault(country: string, sex: (typeof SEXES)[number], birthDate: string) {
  const doses: Dose[] = [];
  const lastDate = addDuration(birthDate, 'P20Y');
  let lastVisitDate = '';
  for (;;) {
    const today = lastVisitDate || birthDate;
    const { rows } = computeNationalSchedule({ country, sex, birthDate }, { doses }, today);
    const openRows = rows.filter((row) => isOpenStatus(row.status));
    const faultyRow = rows.find(
      (row) => row.warning || (openRows.includes(row) && row.dueDate <= lastVisitDate),
    );
    if (faultyRow) return `${country}: ${faultyRow.vaccineId} after the visit on ${today}`;

    const visitDate = openRows[0]?.dueDate;
    if (!visitDate || visitDate > lastDate) return undefined;
    const visitRows = openRows.filter((row) => row.dueDate === visitDate);
    doses.push(...visitRows.map((row) => buildVaccineDose(row.vaccineId ?? '', visitDate)));
    lastVisitDate = visitDate;
  }
}

describe('every country', () => {
  it('has a schedule for all 216 entries of the WHO table but two islands, and for Taiwan', () => {
    expect(NATIONAL_COUNTRY_CODES.length).toBeGreaterThanOrEqual(215);
  });

  it('lists no dose twice', () => {
    const faults = listFaults(people, ({ items }) =>
      listRepeatedKeys(items.map((item) => `${item.diseaseId} ${item.vaccineId} ${item.dueDate}`)),
    );

    expect(faults).toEqual([]);
  });

  it('shows one row for each shot', () => {
    const faults = listFaults(people, ({ rows }) =>
      listRepeatedKeys(rows.map((row) => `${row.vaccineId} ${row.dueDate}`)),
    );

    expect(faults).toEqual([]);
  });

  it('plans no two shots with a disease in common for one visit, except against polio', () => {
    const faults = listFaults(
      people.filter(({ age }) => age === 0),
      ({ rows }) =>
        listRepeatedKeys(
          rows.flatMap((row) =>
            listVaccineDiseaseIds(row.vaccineId ?? '')
              .filter((diseaseId) => diseaseId !== 'polio')
              .map((diseaseId) => `${diseaseId} ${row.dueDate}`),
          ),
        ),
    );

    expect(faults).toEqual([]);
  });

  it('gives a newborn no overdue dose', () => {
    const newborns = people.filter(({ age }) => age === 0);

    expect(newborns.filter(({ schedule }) => schedule.counts.overdue > 0)).toEqual([]);
  });

  it('offers an adult no infant vaccine', () => {
    const faults = listFaults(
      people.filter(({ age }) => age >= 40),
      (schedule) =>
        listOpenItems(schedule)
          .filter(
            ({ diseaseId, vaccineId }) =>
              INFANT_DISEASE_IDS.includes(diseaseId) ||
              INFANT_VACCINE_PATTERN.test(vaccineId ?? ''),
          )
          .map((item) => `${item.diseaseId} ${item.vaccineId}`),
    );

    expect(faults).toEqual([]);
  });

  it("offers a man no women's series", () => {
    const faults = listFaults(
      people.filter(({ sex, age }) => sex === 'm' && age >= 15),
      (schedule) =>
        listOpenItems(schedule, 'tetanus')
          .filter((item) => item.isPregnancy || (item.doseNumber > 3 && !item.isBooster))
          .map((item) => `tetanus dose ${item.doseNumber}`),
    );

    expect(faults).toEqual([]);
  });

  it('names a source for every item', () => {
    const faults = listFaults(people, ({ items }) =>
      items.filter((item) => !item.source?.date).map((item) => item.diseaseId),
    );

    expect(faults).toEqual([]);
  });

  it.each([
    ['f', '2026-08-31'],
    ['m', '2027-01-10'],
  ] as const)(
    'never warns or marks overdue a child (%s, born %s) vaccinated on time',
    (sex, birthDate) => {
      const faults = COUNTRY_CODES.flatMap(
        (country) => findOnTimeFault(country, sex, birthDate) ?? [],
      );

      expect(faults).toEqual([]);
    },
  );
});
