import { bundledDataset } from '@/dataset/bundled_dataset';
import { buildPregnancy } from '@test/builders/record_builders';
import {
  buildSchedule,
  buildVaccineDose,
  buildVaccineDoses,
  listDueDates,
  listItems,
  listOpenItems,
} from '@test/builders/schedule_builders';

const TODAY = '2027-01-10';

function buildUsSchedule(birthDate: string, setup = {}, today = TODAY) {
  return buildSchedule(bundledDataset, today, {
    ...setup,
    profile: { country: 'US', birthDate, ...setup.profile },
  });
}

function listCurrentVaccineIds({ rows }) {
  return rows
    .filter(({ status }) => status === 'due' || status === 'overdue')
    .map(({ vaccineId }) => vaccineId)
    .sort();
}

describe('a newborn', () => {
  const schedule = buildUsSchedule(TODAY);

  it('is due hepatitis B and, in winter, the RSV antibody', () => {
    expect(listCurrentVaccineIds(schedule)).toEqual(['generic_hepb', 'generic_rsv_antibody']);
  });

  it('gets five DTaP rows', () => {
    const rows = schedule.rows.filter(({ vaccineId }) => vaccineId === 'generic_dtap');

    expect(rows.map(({ dueDate }) => dueDate)).toEqual([
      '2027-03-10',
      '2027-05-10',
      '2027-07-10',
      '2028-04-10',
      '2031-01-10',
    ]);
  });

  it('has MMR reported as required', () => {
    expect(listItems(schedule, 'measles')[0]).toMatchObject({
      category: 'required',
      requirement: { kind: 'reported' },
    });
  });

  it('born in May waits for the RSV season', () => {
    expect(listDueDates(buildUsSchedule('2029-05-01', {}, '2029-05-01'), 'rsv')[0]).toBe(
      '2029-10-01',
    );
  });
});

it('gives a 20-month-old without doses a single Hib dose', () => {
  expect(listItems(buildUsSchedule('2025-05-01'), 'hib')).toMatchObject([
    { category: 'catch_up', doseCount: 1 },
  ]);
});

describe('a 72-year-old without records', () => {
  const schedule = buildUsSchedule('1954-06-01');

  it('needs the adult vaccines and no childhood ones', () => {
    expect(listCurrentVaccineIds(schedule)).toEqual([
      'generic_covid_19',
      'generic_influenza',
      'generic_pcv20',
      'generic_tdap',
      'generic_zoster_recombinant',
    ]);
  });

  it('gets the RSV vaccine at 75', () => {
    expect(listDueDates(schedule, 'rsv')).toEqual(['2029-06-01']);
  });

  it('is presumed immune to measles', () => {
    expect(schedule.diseases.find(({ diseaseId }) => diseaseId === 'measles').status).toBe(
      'immune',
    );
  });

  it('is asked for the country of birth', () => {
    expect(schedule.questions).toEqual([
      { code: 'birth_country', countryCode: 'US', diseaseIds: ['varicella'] },
    ]);
  });

  it.each([
    ['US', 0],
    ['MX', 2],
  ])('born in %s needs %i varicella doses', (birthCountry, doseCount) => {
    expect(
      listOpenItems(buildUsSchedule('1954-06-01', { profile: { birthCountry } }), 'varicella'),
    ).toHaveLength(doseCount);
  });
});

it.each([
  ['hpv', '1992-05-01'],
  ['meningococcal_b', '2009-05-01'],
])('leaves %s to an individual decision for someone born on %s', (diseaseId, birthDate) => {
  const { information } = buildUsSchedule(birthDate);

  expect(information).toContainEqual(
    expect.objectContaining({ diseaseIds: [diseaseId], reason: 'individual_decision' }),
  );
});

describe.each([
  ['influenza', 'generic_influenza', '07-01'],
  ['covid_19', 'generic_covid_19', '09-23'],
])('%s in a later year', (diseaseId, vaccineId, seasonStart) => {
  const doses = buildVaccineDoses(vaccineId, ['2026-10-01', '2031-10-01']);

  it('is due again without a dataset update', () => {
    const schedule = buildUsSchedule('1990-01-01', { doses }, '2032-11-01');

    expect(listOpenItems(schedule, diseaseId)).toMatchObject([
      { status: 'due', dueDate: `2032-${seasonStart}` },
    ]);
  });

  it('is not due twice in one season', () => {
    const schedule = buildUsSchedule('1990-01-01', { doses }, '2031-12-01');

    expect(listDueDates(schedule, diseaseId)).toEqual([`2032-${seasonStart}`]);
  });
});

describe('in pregnancy', () => {
  const listPregnancyRows = (dueDate: string, doses = []) =>
    buildUsSchedule(
      '1995-01-01',
      { doses, pregnancies: [buildPregnancy({ dueDate })] },
      '2026-10-01',
    )
      .rows.filter(({ isPregnancy }) => isPregnancy)
      .map((row) => `${row.vaccineId} ${row.dueDate}`);

  it('Tdap is due at 27 weeks and RSV at 32', () => {
    expect(listPregnancyRows('2027-02-01')).toEqual([
      'generic_tdap 2026-11-02',
      'generic_rsv 2026-12-07',
    ]);
  });

  it('RSV is omitted outside its season', () => {
    expect(listPregnancyRows('2027-06-01')).toEqual(['generic_tdap 2027-03-02']);
  });

  it('RSV is not repeated after an earlier dose', () => {
    expect(
      listPregnancyRows('2027-02-01', [buildVaccineDose('generic_rsv', '2024-11-01')]),
    ).toEqual(['generic_tdap 2026-11-02']);
  });
});

it('matches a product without a CVX code by its valences', () => {
  const dose = buildVaccineDose('generic_tdap_ipv', '2026-12-01');

  const { diseases } = buildUsSchedule('2015-06-01', { doses: [dose] }).doseEvaluations.get(
    dose.id,
  );

  expect(diseases.map(({ outcome }) => outcome)).toEqual(['valid', 'valid', 'valid', 'valid']);
});

it.each([
  ['nuva_1560', 0],
  ['nuva_0046', 1],
])(
  'after two adult hepatitis B doses of %s at 12 years, leaves %i to give',
  (vaccineId, doseCount) => {
    const doses = buildVaccineDoses(vaccineId, ['2026-06-01', '2026-11-01']);

    expect(listOpenItems(buildUsSchedule('2014-01-01', { doses }), 'hepatitis_b')).toHaveLength(
      doseCount,
    );
  },
);

it.each([
  ['a first DTaP dose 4 days before 12 months', 'generic_dtap', '2026-01-14'],
  ['a first Hib dose 4 days before 15 months', 'generic_hib', '2025-10-14'],
])('gives no age warning for %s', (_name, vaccineId, birthDate) => {
  const dose = buildVaccineDose(vaccineId, TODAY);

  const { doseEvaluations } = buildUsSchedule(birthDate, { doses: [dose] });

  expect(doseEvaluations.get(dose.id).warning).toBeNull();
});

it('plans the Tdap dose at 11 years for 6 months after the last late Td dose', () => {
  expect(listDueDates(buildUsSchedule('2017-01-20'), 'pertussis')[1]).toBe('2028-02-07');
});
