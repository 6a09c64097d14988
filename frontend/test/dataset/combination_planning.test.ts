import type { Dose } from '@/domain/records/record_types';
import { isOpenStatus } from '@/domain/schedule/item_status';
import {
  buildTargetSkip,
  buildVaccineDose,
  buildVaccineDoses,
} from '@test/builders/schedule_builders';

import { computeNationalSchedule, TODAY } from './national_schedule_helpers';

const HEXAVALENT_ID = 'generic_dtap_hib_hepb_ipv';
const PENTAVALENT_ID = 'generic_dtwp_hib_hepb';

/** Lists the due date and vaccine of each open row against one of `diseaseIds`. */
function listOpenShots(country: string, birthDate: string, doses: Dose[], diseaseIds: string[]) {
  return computeNationalSchedule({ country, birthDate }, { doses })
    .rows.filter((row) => isOpenStatus(row.status))
    .filter((row) => row.diseaseIds.some((diseaseId) => diseaseIds.includes(diseaseId)))
    .map(({ dueDate, vaccineId }) => `${dueDate} ${vaccineId}`);
}

function listWarnings(country: string, birthDate: string, doses: Dose[]) {
  const { doseEvaluations } = computeNationalSchedule({ country, birthDate }, { doses });
  return [...doseEvaluations.values()].flatMap(({ warning }) => warning ?? []);
}

describe('MenACWY after MenC', () => {
  const diseaseIds = ['meningococcal_a', 'meningococcal_c'];

  it('does not wait when its next dose gives the MenC booster', () => {
    const doses = [buildVaccineDose('generic_menc', '2026-08-20')];

    expect(listOpenShots('FR', '2026-03-20', doses, diseaseIds)).toEqual([
      '2026-09-20 generic_menacwy',
      '2027-03-20 generic_menacwy',
      '2037-03-20 generic_menacwy',
    ]);
  });

  it('waits for the MenC booster when it has no next dose', () => {
    expect(listOpenShots('BR', '2026-03-04', [], diseaseIds)).toEqual([
      '2026-06-04 generic_menc',
      '2027-03-07 generic_menacwy',
      '2037-03-04 generic_menacwy',
    ]);
  });
});

describe('an infant combination soon after a single-disease vaccine', () => {
  it('stays three 5-in-1 shots', () => {
    const doses = [buildVaccineDose('generic_hepb', '2026-12-26')];

    expect(listOpenShots('IN', '2026-11-28', doses, ['hib', 'hepatitis_b'])).toEqual([
      `2027-01-09 ${PENTAVALENT_ID}`,
      `2027-02-07 ${PENTAVALENT_ID}`,
      `2027-03-07 ${PENTAVALENT_ID}`,
    ]);
  });

  it.each([
    ['generic_hepb', '2026-12-29', 'ET', PENTAVALENT_ID],
    ['generic_hepb', '2026-12-14', 'ZW', PENTAVALENT_ID],
    ['generic_ipv', '2027-01-05', 'NZ', HEXAVALENT_ID],
  ])('has no warning after %s on %s in %s', (vaccineId, dateGiven, country, combinationId) => {
    const doses = [buildVaccineDose(vaccineId, dateGiven), buildVaccineDose(combinationId, TODAY)];

    expect(listWarnings(country, '2026-11-22', doses)).toEqual([]);
  });

  it('does not count for the early component', () => {
    const combination = buildVaccineDose(PENTAVALENT_ID, TODAY);
    const doses = [buildVaccineDose('generic_hepb', '2026-12-29'), combination];

    const schedule = computeNationalSchedule({ country: 'ET', birthDate: '2026-11-22' }, { doses });

    expect(schedule.doseEvaluations.get(combination.id).diseases).toContainEqual(
      expect.objectContaining({ diseaseId: 'hepatitis_b', outcome: 'extra' }),
    );
  });
});

it('postpones an infant dose that no narrower vaccine can give without a warning', () => {
  const doses = [buildVaccineDose('generic_dt', '2026-12-27')];

  expect(listOpenShots('IT', '2026-10-21', doses, ['pertussis'])[0]).toBe(
    `2027-01-24 ${HEXAVALENT_ID}`,
  );
});

describe('a combination that is due on the day of a narrower vaccine', () => {
  const CHILDHOOD_DATES = ['2015-12-01', '2016-02-01', '2016-04-01', '2017-01-01', '2020-01-01'];

  it('waits 4 weeks after DT in a primary series', () => {
    const doses = [buildVaccineDose('generic_dt', TODAY)];

    expect(listOpenShots('IT', '2026-10-21', doses, ['pertussis'])[0]).toBe(
      `2027-02-07 ${HEXAVALENT_ID}`,
    );
  });

  it('waits a day after a single-disease vaccine', () => {
    const doses = [buildVaccineDose('generic_hepb', TODAY)];

    expect(listOpenShots('GB', '2026-11-15', doses, ['pertussis'])[0]).toBe(
      `2027-01-11 ${HEXAVALENT_ID}`,
    );
  });

  it('does not wait after an oral vaccine', () => {
    const doses = [buildVaccineDose('generic_opv', TODAY)];

    expect(listOpenShots('GB', '2026-11-15', doses, ['pertussis'])[0]).toBe(
      `${TODAY} ${HEXAVALENT_ID}`,
    );
  });

  it('does not wait where the rules need no interval, as for Tdap after Td in CDSi', () => {
    const doses = [
      ...buildVaccineDoses('generic_dtap', CHILDHOOD_DATES),
      buildVaccineDose('generic_td', TODAY),
    ];

    expect(listOpenShots('US', '2015-10-01', doses, ['pertussis'])).toEqual([
      `${TODAY} generic_tdap`,
    ]);
  });
});

it.each(['2026-12-31', TODAY])(
  'has no warning for Tdap that follows a Td booster of %s',
  (date) => {
    const dates = ['2015-12-01', '2016-02-01', '2016-04-01', '2017-01-01', '2020-01-01'];
    const doses = [
      ...buildVaccineDoses('generic_dtap', dates),
      buildVaccineDose('generic_td', date, { doseNumber: 6 }),
      buildVaccineDose('generic_tdap', TODAY, { doseNumber: 7 }),
    ];

    expect(listWarnings('US', '2015-10-01', doses)).toEqual([]);
  },
);

it('warns of an early DTaP dose when tetanus is ahead without a logged DT or Td dose', () => {
  const skips = [1, 2, 3].map((doseNumber) =>
    buildTargetSkip(
      { diseaseId: 'tetanus', doseNumber, occurrence: null },
      'given_date_unknown',
      TODAY,
    ),
  );
  const doses = [buildVaccineDose('generic_dtap', '2026-09-01', { doseNumber: 4 })];

  const { rows } = computeNationalSchedule(
    { country: 'US', birthDate: '2026-01-01' },
    { doses, skips },
  );

  expect(rows.flatMap(({ warning }) => warning?.code ?? [])).toEqual(['too_young']);
});

describe('a late booster', () => {
  const diseaseIds = ['tetanus', 'pertussis', 'polio'];

  it('is one Tdap-IPV shot at 7 in the United Kingdom', () => {
    const doses = buildVaccineDoses(HEXAVALENT_ID, ['2020-02-01', '2020-03-01', '2020-04-01']);

    expect(listOpenShots('GB', '2019-12-01', doses, diseaseIds)).toEqual([
      '2023-04-01 generic_tdap_ipv',
      '2033-12-01 generic_td_ipv',
    ]);
  });

  it('is followed by Td-IPV at 14 after a start at 7 in the United Kingdom', () => {
    expect(listOpenShots('GB', '2019-02-18', [], diseaseIds).slice(3)).toEqual([
      '2028-03-07 generic_tdap_ipv',
      '2033-03-07 generic_td_ipv',
    ]);
  });

  it('narrows from DTaP-IPV to DTaP, not to the DTwP of the infant doses', () => {
    const doses = [
      ...buildVaccineDoses(HEXAVALENT_ID, ['2021-01-19', '2021-03-19', '2021-05-19', '2022-04-19']),
      buildVaccineDose('generic_ipv', '2026-01-01'),
    ];

    expect(listOpenShots('PL', '2020-11-19', doses, diseaseIds)[0]).toBe('2025-11-19 generic_dtap');
  });
});

describe('hepatitis B after a late third dose that omits the fourth', () => {
  const doses = [
    buildVaccineDose('generic_hepb', '2026-01-31'),
    buildVaccineDose(PENTAVALENT_ID, '2026-03-31'),
  ];

  it('ends with the planned 5-in-1 booster', () => {
    expect(listOpenShots('AR', '2026-01-31', doses, ['hepatitis_b'])).toEqual([
      `2026-05-31 ${PENTAVALENT_ID}`,
      `2027-07-10 ${PENTAVALENT_ID}`,
    ]);
  });

  it('is complete once that booster is given', () => {
    const laterDoses = buildVaccineDoses(PENTAVALENT_ID, ['2026-03-10', '2026-11-10']);
    const birthDoses = [
      buildVaccineDose('generic_hepb', '2025-01-31'),
      buildVaccineDose(PENTAVALENT_ID, '2025-03-31'),
    ];

    expect(
      listOpenShots('AR', '2025-01-31', [...birthDoses, ...laterDoses], ['hepatitis_b']),
    ).toEqual([]);
  });
});
