import type { Schedule } from '@/domain/schedule/schedule_types';
import { buildVaccineDose, listDueDates } from '@test/builders/schedule_builders';

import { computeNationalSchedule, listOpenItems, TODAY } from './national_schedule_helpers';

function listVaccinesDueOn(schedule: Schedule, dueDate: string) {
  return schedule.rows
    .filter((row) => row.dueDate === dueDate)
    .map((row) => row.vaccineId)
    .sort();
}

function listOverdueDiseaseIds(schedule: Schedule) {
  const overdueItems = listOpenItems(schedule).filter((item) => item.status === 'overdue');
  return [...new Set(overdueItems.map((item) => item.diseaseId))].sort();
}

describe('a 4-year-old who moves from Ukraine to Germany', () => {
  const profile = { birthDate: '2022-09-15' };
  const doses = [
    buildVaccineDose('generic_hepb', '2022-09-16'),
    buildVaccineDose('generic_bcg', '2022-09-18'),
    buildVaccineDose('generic_dtwp_hib_hepb', '2022-11-15'),
    buildVaccineDose('generic_ipv', '2022-11-15'),
    buildVaccineDose('generic_dtwp', '2023-01-15'),
    buildVaccineDose('generic_hib', '2023-01-15'),
    buildVaccineDose('generic_ipv', '2023-01-15'),
    buildVaccineDose('generic_dtwp', '2023-03-15'),
    buildVaccineDose('generic_hepb', '2023-03-15'),
    buildVaccineDose('generic_opv', '2023-03-15'),
    buildVaccineDose('generic_hib', '2023-09-15'),
    buildVaccineDose('generic_mmr', '2023-09-15'),
    buildVaccineDose('generic_dtwp', '2024-03-15'),
    buildVaccineDose('generic_opv', '2024-03-15'),
    buildVaccineDose('generic_mmr', '2026-09-15'),
  ];
  const schedule = computeNationalSchedule({ ...profile, country: 'DE' }, { doses });

  it('had nothing overdue in Ukraine', () => {
    const ukraineSchedule = computeNationalSchedule({ ...profile, country: 'UA' }, { doses });

    expect(listOverdueDiseaseIds(ukraineSchedule)).toEqual([]);
  });

  it('is warned about none of the doses', () => {
    expect([...schedule.doseEvaluations.values()].filter(({ warning }) => warning)).toEqual([]);
  });

  it('keeps the German boosters at 5 and 9 years', () => {
    expect(listDueDates(schedule, 'tetanus').slice(0, 2)).toEqual(['2027-09-15', '2031-09-15']);
  });

  it('catches up only on what Ukraine does not give', () => {
    expect(listOverdueDiseaseIds(schedule)).toEqual([
      'meningococcal_b',
      'pneumococcal',
      'varicella',
    ]);
  });

  it('needs one pneumococcal dose instead of three', () => {
    const [nextItem] = listOpenItems(schedule, 'pneumococcal');

    expect(nextItem).toMatchObject({ category: 'catch_up', doseCount: 1 });
  });
});

describe('a 10-month-old in the United Kingdom with no rotavirus dose', () => {
  const doses = ['2026-05-05', '2026-06-02', '2026-06-30'].map((dateGiven) =>
    buildVaccineDose('generic_dtap_hib_hepb_ipv', dateGiven),
  );
  const schedule = computeNationalSchedule({ country: 'GB', birthDate: '2026-03-10' }, { doses });

  it('is too old to start it', () => {
    expect(listOpenItems(schedule, 'rotavirus')).toEqual([]);
  });

  it('still catches up on MenB and pneumococcal vaccine', () => {
    expect(listOverdueDiseaseIds(schedule)).toEqual(['meningococcal_b', 'pneumococcal']);
  });

  it('gets MMRV and the fourth 6-in-1 at 18 months', () => {
    expect(listVaccinesDueOn(schedule, '2027-09-10')).toEqual([
      'generic_dtap_hib_hepb_ipv',
      'generic_mmrv',
    ]);
  });
});

describe('a child born in the United Kingdom before July 2024', () => {
  it('has no appointment at 18 months', () => {
    const birthDate = '2024-06-30';
    const schedule = computeNationalSchedule({ country: 'GB', birthDate }, {}, birthDate);

    expect(listVaccinesDueOn(schedule, '2025-12-30')).toEqual([]);
  });
});

describe('a 45-year-old in Brazil with no card', () => {
  const schedule = computeNationalSchedule({ country: 'BR', sex: 'm', birthDate: '1981-06-01' });

  it('catches up on Td, hepatitis B, MMR and yellow fever only', () => {
    expect(listOverdueDiseaseIds(schedule)).toEqual([
      'diphtheria',
      'hepatitis_b',
      'measles',
      'mumps',
      'rubella',
      'tetanus',
      'yellow_fever',
    ]);
  });

  it('gets three Td doses and then a booster after 10 years', () => {
    expect(listDueDates(schedule, 'tetanus').slice(1)).toEqual([
      '2027-02-07',
      '2027-08-07',
      '2037-08-07',
    ]);
  });

  it('needs one MMR dose', () => {
    expect(listOpenItems(schedule, 'measles')).toHaveLength(1);
  });

  it('reads "no record" instead of being years late', () => {
    const overdueRows = schedule.rows.filter((row) => row.status === 'overdue');

    expect(overdueRows.map((row) => row.isNoRecord)).toEqual([true, true, true, true]);
  });

  it('gets influenza vaccine from the southern season after turning 60', () => {
    expect(listDueDates(schedule, 'influenza')).toEqual(['2041-06-01']);
  });
});

describe('a newborn in India', () => {
  const schedule = computeNationalSchedule({ country: 'IN', birthDate: TODAY });

  it('is due BCG, hepatitis B and oral polio vaccine', () => {
    expect(listVaccinesDueOn(schedule, TODAY)).toEqual([
      'generic_bcg',
      'generic_hepb',
      'generic_opv',
    ]);
  });

  it('gets oral and injected polio vaccine together at 6 weeks', () => {
    expect(listVaccinesDueOn(schedule, '2027-02-21')).toEqual([
      'generic_dtwp_hib_hepb',
      'generic_ipv_fractional',
      'generic_opv',
      'generic_pcv10',
      'generic_rotavirus',
    ]);
  });
});

describe('a child in India who had hepatitis B vaccine at birth, 1 and 6 months', () => {
  it('needs no fourth dose', () => {
    const doses = ['2025-01-10', '2025-02-10', '2025-07-10'].map((dateGiven) =>
      buildVaccineDose('generic_hepb', dateGiven),
    );
    const schedule = computeNationalSchedule({ country: 'IN', birthDate: '2025-01-10' }, { doses });

    expect(listOpenItems(schedule, 'hepatitis_b')).toEqual([]);
  });
});

describe("Ethiopia's tetanus course for women", () => {
  it.each([
    ['f', 5],
    ['m', 3],
  ] as const)('gives an unvaccinated adult of sex %s %i doses', (sex, doseCount) => {
    const schedule = computeNationalSchedule({ country: 'ET', sex, birthDate: '2000-01-01' });

    expect(listOpenItems(schedule, 'tetanus')).toHaveLength(doseCount);
  });
});
