import { listDueDates } from '@test/builders/schedule_builders';

import {
  computeNationalSchedule,
  computeVaccinatedSchedule,
  listOpenItems,
} from './national_schedule_helpers';

const INFANT_VISITS = '6W 10W 14W';

describe('someone vaccinated on time under the schedule of their birth cohort', () => {
  it.each([
    ['IN', 'polio', '2022-02-05', { opv: `0D ${INFANT_VISITS} 16M`, ipv_fractional: '6W 14W' }],
    ['IN', 'diphtheria', '2001-03-05', { dtwp: `${INFANT_VISITS} 16M 5Y`, tt: '10Y 16Y' }],
    ['IN', 'rubella', '2012-03-05', { measles: '9M 16M', mr: '6Y' }],
    ['CN', 'mumps', '2018-09-05', { mr: '8M', mmr: '18M' }],
    ['JP', 'polio', '2010-03-05', { opv: '6M 12M' }],
    ['KE', 'polio', '2023-03-05', { opv: `0D ${INFANT_VISITS}`, ipv: '14W' }],
    ['MM', 'tetanus', '2013-03-05', { dtwp_hib_hepb: '2M 4M 6M' }],
    ['NG', 'hepatitis_b', '2012-03-05', { hepb: '0D 6W 14W' }],
    ['NG', 'rubella', '2023-03-05', { measles: '9M 15M' }],
    ['PH', 'tetanus', '2000-03-05', { dtwp: INFANT_VISITS }],
    ['TR', 'hepatitis_b', '2023-03-05', { hepb: '0D 1M 6M' }],
    ['VN', 'polio', '2011-03-05', { opv: '2M 3M 4M' }],
    ['ZA', 'pertussis', '2011-03-05', { dtap_hib_ipv: `${INFANT_VISITS} 18M`, td: '6Y 12Y' }],
  ])('in %s has no open dose against %s (born %s)', (country, diseaseId, birthDate, history) => {
    const schedule = computeVaccinatedSchedule({ country, birthDate, sex: 'm' }, history);

    expect(listDueDates(schedule, diseaseId)).toEqual([]);
  });
});

describe('polio in India', () => {
  it('needs no oral dose after a full injected series', () => {
    const history = { dtap_hib_hepb_ipv: '2M 4M 11M' };

    expect(
      listDueDates(
        computeVaccinatedSchedule({ country: 'IN', birthDate: '2024-03-05', sex: 'm' }, history),
        'polio',
      ),
    ).toEqual([]);
  });

  it('keeps the oral doses that were given beside a full injected series', () => {
    const history = { opv: '0D 6W', dtap_hib_hepb_ipv: INFANT_VISITS };
    const { rows } = computeVaccinatedSchedule(
      { country: 'IN', birthDate: '2026-03-05', sex: 'm' },
      history,
    );

    expect(rows.filter((row) => row.vaccineId === 'generic_opv')).toMatchObject([
      { status: 'completed' },
      { status: 'completed' },
    ]);
  });

  it('still needs the oral doses after three fractional injections', () => {
    const schedule = computeVaccinatedSchedule(
      { country: 'IN', birthDate: '2024-03-05', sex: 'm' },
      { ipv_fractional: '6W 14W 9M' },
    );

    expect(listOpenItems(schedule, 'polio')[0]).toMatchObject({ vaccineId: 'generic_opv' });
  });
});

describe('the second polio injection', () => {
  it('is open in Senegal for a child born after its introduction', () => {
    const schedule = computeVaccinatedSchedule(
      { country: 'SN', birthDate: '2024-03-05', sex: 'm' },
      { opv: INFANT_VISITS, ipv: '6W' },
    );

    expect(listDueDates(schedule, 'polio')).toEqual(['2024-06-11']);
  });
});

describe('Japanese encephalitis', () => {
  it('is complete in Korea after two live doses', () => {
    const history = { japanese_encephalitis_live: '12M 24M' };
    const schedule = computeVaccinatedSchedule(
      { country: 'KR', birthDate: '2022-03-05', sex: 'm' },
      history,
    );

    expect(listDueDates(schedule, 'japanese_encephalitis')).toEqual([]);
  });

  it('continues in China after two inactivated doses', () => {
    const history = { japanese_encephalitis_inactivated: '8M 8M8D' };
    const schedule = computeVaccinatedSchedule(
      { country: 'CN', birthDate: '2026-01-05', sex: 'm' },
      history,
    );

    expect(listDueDates(schedule, 'japanese_encephalitis')).toEqual(['2028-01-05', '2032-01-05']);
  });
});

describe('Japan', () => {
  it('accepts infant doses three weeks apart', () => {
    const schedule = computeVaccinatedSchedule(
      { country: 'JP', birthDate: '2026-06-05', sex: 'm' },
      { dtap_hib_ipv: '2M 2M21D 2M42D' },
    );

    expect(schedule.rows.filter((row) => row.warning)).toEqual([]);
  });

  it('offers zoster vaccine to a 68-year-old at 70', () => {
    const schedule = computeNationalSchedule({ country: 'JP', birthDate: '1958-06-01' });

    expect(listDueDates(schedule, 'zoster')[0]).toBe('2028-06-01');
  });
});
