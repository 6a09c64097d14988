import {
  buildScheduleRecords,
  buildTargetSkip,
  buildVaccineDose,
  buildVaccineDoses,
  listDueDates,
} from '@test/builders/schedule_builders';

import { bundledDataset } from '@/dataset/bundled_dataset';
import { isOpenStatus } from '@/domain/schedule/item_status';
import { listPastVaccines } from '@/domain/schedule/past_vaccines';

import {
  computeNationalSchedule,
  computeVaccinatedSchedule,
  listOpenItems,
  TODAY,
} from './national_schedule_helpers';

const HEXAVALENT_ID = 'generic_dtap_hib_hepb_ipv';

function listWarnings(profile, doses, today = TODAY) {
  const { doseEvaluations } = computeNationalSchedule(profile, { doses }, today);
  return [...doseEvaluations.values()].flatMap(({ warning }) => warning ?? []);
}

function listOpenRows({ rows }, diseaseId) {
  return rows.filter((row) => isOpenStatus(row.status) && row.diseaseIds.includes(diseaseId));
}

function listOfferedVaccines(profile) {
  const records = buildScheduleRecords({ profile });
  return listPastVaccines(records, bundledDataset, TODAY).filter(({ wasOffered }) => wasOffered);
}

function countOfferedDoses(profile, diseaseId) {
  return listOfferedVaccines(profile).filter(({ diseaseIds }) => diseaseIds.includes(diseaseId))
    .length;
}

describe('a late combination', () => {
  it.each(['AR', 'DE', 'LV'])(
    'joins the tetanus and pertussis boosters in %s after a start just before 7',
    (country) => {
      const { rows } = computeNationalSchedule({ country, birthDate: '2020-01-26' });
      const boosterYears = rows
        .filter(
          ({ isBooster, diseaseIds }) =>
            isBooster && (diseaseIds.includes('tetanus') || diseaseIds.includes('pertussis')),
        )
        .map(({ dueDate }) => dueDate.slice(0, 4));

      expect(boosterYears).toEqual([...new Set(boosterYears)]);
    },
  );

  it.each(['ID', 'IN'])(
    'is never plain tetanus toxoid for an unvaccinated adult in %s',
    (country) => {
      const { rows } = computeNationalSchedule({ country, sex: 'm', birthDate: '1986-06-02' });

      expect(rows.map(({ vaccineId }) => vaccineId)).not.toContain('generic_tt');
    },
  );

  it('has no Hib warning when the primary doses run past the first birthday', () => {
    const doses = buildVaccineDoses(HEXAVALENT_ID, ['2026-10-10', '2026-11-07', '2026-12-05']);

    expect(listWarnings({ country: 'GB', birthDate: '2025-11-03' }, doses)).toEqual([]);
  });

  it('has no warning for a disease that needs no further dose', () => {
    const doses = buildVaccineDoses('generic_dtap_hib_ipv', ['2026-12-01', '2026-12-21']);

    expect(listWarnings({ country: 'JP', birthDate: '2025-10-02' }, doses)).toEqual([]);
  });

  it('still warns when it is too soon for the diseases that need it', () => {
    const doses = buildVaccineDoses(HEXAVALENT_ID, ['2026-11-10', '2026-11-20']);

    expect(listWarnings({ country: 'GB', birthDate: '2025-11-03' }, doses)).toMatchObject([
      { code: 'too_soon' },
    ]);
  });

  it('has no polio warning three months after the oral booster', () => {
    const doses = [
      ...buildVaccineDoses(HEXAVALENT_ID, ['2025-08-01', '2025-09-01', '2025-10-01']),
      buildVaccineDose('generic_opv', '2026-09-01'),
      buildVaccineDose('generic_dtap_hib_ipv', '2026-12-01'),
    ];

    expect(listWarnings({ country: 'KZ', birthDate: '2025-06-01' }, doses)).toEqual([]);
  });

  it('waits 8 weeks after a late MenC dose, as one MenACWY row', () => {
    const doses = [buildVaccineDose('generic_menc', TODAY)];

    const schedule = computeNationalSchedule({ country: 'BR', birthDate: '2026-02-18' }, { doses });

    expect(listOpenRows(schedule, 'meningococcal_a')[0]).toMatchObject({
      dueDate: '2027-03-07',
      diseaseIds: expect.arrayContaining(['meningococcal_c']),
    });
  });

  it('takes the Hib booster that would be due two weeks before it', () => {
    const schedule = computeNationalSchedule({ country: 'CA', birthDate: '2026-02-24' });

    expect(listOpenRows(schedule, 'hib').at(-1).diseaseIds).toContain('tetanus');
  });

  it('is one overdue row when one of its diseases is overdue and the others are due', () => {
    const schedule = computeNationalSchedule(
      { country: 'UA', birthDate: '2025-10-16' },
      {},
      '2025-12-24',
    );

    expect(listOpenRows(schedule, 'hepatitis_b')[0]).toMatchObject({
      status: 'overdue',
      diseaseIds: expect.arrayContaining(['tetanus']),
    });
  });

  it('is one projected row when only one of its diseases has no record', () => {
    const schedule = computeNationalSchedule({ country: 'IQ', birthDate: '2024-02-25' });

    expect(listOpenRows(schedule, 'measles')[1].diseaseIds).toEqual([
      'measles',
      'mumps',
      'rubella',
    ]);
  });
});

describe('polio after the parallel oral and injected series have ended', () => {
  const profile = { country: 'IN', birthDate: '2021-06-02' };

  it('is three injections for an unvaccinated child', () => {
    expect(listDueDates(computeNationalSchedule(profile), 'polio')).toEqual([
      '2026-06-02',
      '2027-02-07',
      '2027-08-07',
    ]);
  });

  it('is already planned for a child who starts just before they end', () => {
    const schedule = computeNationalSchedule({ country: 'BJ', birthDate: '2022-01-21' });

    expect(listDueDates(schedule, 'polio').slice(-2)).toEqual(['2027-02-07', '2027-08-07']);
  });

  it('is two injections after one oral dose', () => {
    const doses = buildVaccineDoses('generic_opv', ['2021-07-20']);

    expect(listOpenItems(computeNationalSchedule(profile, { doses }), 'polio')).toHaveLength(2);
  });

  it('is complete after three oral doses', () => {
    const doses = buildVaccineDoses('generic_opv', ['2021-07-20', '2021-08-20', '2021-09-20']);

    expect(listOpenItems(computeNationalSchedule(profile, { doses }), 'polio')).toEqual([]);
  });

  it('lists each of the injections as completed once it is reported', () => {
    const skips = listOpenItems(computeNationalSchedule(profile), 'polio').map(({ skipTarget }) =>
      buildTargetSkip(skipTarget, 'given_date_unknown', TODAY),
    );

    const { items } = computeNationalSchedule(profile, { skips });

    expect(items.filter(({ isReported }) => isReported)).toHaveLength(3);
  });

  it('is complete after "had all childhood vaccines"', () => {
    const skips = listOfferedVaccines(profile)
      .flatMap(({ targets }) => targets)
      .map((target) => buildTargetSkip(target, 'given_date_unknown', TODAY));

    expect(listOpenItems(computeNationalSchedule(profile, { skips }), 'polio')).toEqual([]);
  });
});

it('counts a dose after two reported ones as the third, not for a late-start series', () => {
  const skips = [1, 2].map((doseNumber) =>
    buildTargetSkip(
      { diseaseId: 'hib', doseNumber, occurrence: null },
      'given_date_unknown',
      TODAY,
    ),
  );
  const dose = buildVaccineDose('generic_hib', TODAY);

  const { doseEvaluations } = computeNationalSchedule(
    { country: 'US', birthDate: '2026-03-18' },
    { doses: [dose], skips },
  );

  expect(doseEvaluations.get(dose.id)).toMatchObject({
    diseases: [{ doseNumber: 3 }],
    warning: null,
  });
});

describe('"had all childhood vaccines"', () => {
  it.each([
    ['f', '1999-01-01', 2],
    ['m', '1999-01-01', 0],
    ['m', '2010-01-01', 2],
  ])('ticks for sex %s, born in Germany on %s, %i HPV doses', (sex, birthDate, expected) => {
    expect(countOfferedDoses({ country: 'DE', sex, birthDate }, 'hpv')).toBe(expected);
  });

  it.each([
    ['pertussis', '1975-01-01', 5],
    ['pertussis', '2000-01-01', 6],
    ['mumps', '1975-01-01', 1],
  ])('ticks against %s, for a US birth on %s, %i doses', (diseaseId, birthDate, expected) => {
    expect(countOfferedDoses({ country: 'US', birthDate }, diseaseId)).toBe(expected);
  });
});

describe('a dose of unknown brand in the United States', () => {
  it.each([
    ['generic_zoster', '1960-01-01'],
    ['generic_pcv', '1960-01-01'],
    ['generic_pneumococcal', '1960-01-01'],
    ['generic_rsv', '2026-12-01'],
    ['generic_tt', '1960-01-01'],
  ])('counts as %s for a birth on %s', (vaccineId, birthDate) => {
    expect(
      listWarnings({ country: 'US', birthDate }, buildVaccineDoses(vaccineId, [TODAY])),
    ).toEqual([]);
  });

  it('counts as trivalent oral polio vaccine before April 2016', () => {
    const doses = buildVaccineDoses('generic_opv', ['2016-03-31']);

    expect(listWarnings({ country: 'US', birthDate: '2016-01-01' }, doses)).toEqual([]);
  });

  it('does not count as oral polio vaccine from April 2016 on', () => {
    const doses = buildVaccineDoses('generic_opv', ['2016-04-01']);

    expect(listWarnings({ country: 'US', birthDate: '2016-01-01' }, doses)).toMatchObject([
      { code: 'vaccine_not_allowed' },
    ]);
  });

  it('counts as DT if an infant has diphtheria and tetanus vaccine of unknown strength', () => {
    const doses = buildVaccineDoses('generic_diphtheria_tetanus', ['2016-03-01']);

    expect(listWarnings({ country: 'US', birthDate: '2016-01-01' }, doses)).toEqual([]);
  });

  it("completes a child's pneumococcal series with four conjugate doses", () => {
    const profile = { country: 'US', birthDate: '2023-01-01' };
    const schedule = computeVaccinatedSchedule(profile, { pcv: '2M 4M 6M 12M' });

    expect(listOpenItems(schedule, 'pneumococcal')[0].dueDate).toBe('2073-01-01');
  });

  it('does not count against shingles while the live vaccine was in use', () => {
    const doses = buildVaccineDoses('generic_zoster', ['2015-01-01']);

    expect(listWarnings({ country: 'US', birthDate: '1950-01-01' }, doses)).toHaveLength(1);
  });
});
