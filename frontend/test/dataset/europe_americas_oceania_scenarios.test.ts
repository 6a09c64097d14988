import { bundledDataset } from '@/dataset/bundled_dataset';
import { listPastVaccines } from '@/domain/schedule/past_vaccines';
import { describeSeries } from '@/domain/schedule/series_description';
import { createSkipFields } from '@/domain/schedule/skips';
import { buildProfile, buildProfileRecords, buildSkip } from '@test/builders/record_builders';
import { listDueDates, listVaccineDiseaseIds } from '@test/builders/schedule_builders';

import {
  computeNationalSchedule,
  computeVaccinatedSchedule,
  listOpenItems,
  TODAY,
} from './national_schedule_helpers';

describe('HPV', () => {
  const germanGirl = { country: 'DE', sex: 'f', birthDate: '2012-03-05' } as const;

  it('is complete, without a warning, after the former three doses at 0, 2 and 6 months', () => {
    const schedule = computeVaccinatedSchedule(germanGirl, { hpv4: '13Y 13Y2M 13Y6M' });

    expect(schedule.items.filter(({ diseaseId }) => diseaseId === 'hpv')).toMatchObject(
      Array(3).fill({ status: 'completed', warning: null }),
    );
  });

  it('is complete after two doses 5 months apart', () => {
    const schedule = computeVaccinatedSchedule(germanGirl, { hpv9: '13Y 13Y5M' });

    expect(listOpenItems(schedule, 'hpv')).toEqual([]);
  });

  it('needs a third dose when the second came after 2 months', () => {
    const schedule = computeVaccinatedSchedule(germanGirl, { hpv9: '14Y6M 14Y8M' });

    expect(listOpenItems(schedule, 'hpv')).toMatchObject([
      { doseNumber: 3, dueDate: '2027-02-05' },
    ]);
  });

  it('is described as two doses 5 months apart', () => {
    const residence = { kind: 'human', species: null, country: 'DE' } as const;

    const [routine] = describeSeries(bundledDataset, 'hpv', residence);

    expect(routine?.doses).toMatchObject([{ age: 'P9Y' }, { interval: 'P5M' }]);
  });

  it.each(['DE', 'FR', 'IT', 'NZ', 'PT'])('has three doses from 15 in %s', (country) => {
    const schedule = computeNationalSchedule({ country, sex: 'f', birthDate: '2010-06-01' });

    expect(listDueDates(schedule, 'hpv').slice(1)).toEqual(['2027-03-10', '2027-07-10']);
  });

  it.each([
    ['GB', 'f', 1],
    ['GB', 'm', 0],
    ['IT', 'f', 3],
    ['IT', 'm', 0],
  ] as const)('is caught up at 22 in %s by sex %s with %i doses', (country, sex, doseCount) => {
    const schedule = computeNationalSchedule({ country, sex, birthDate: '2004-06-01' });

    expect(listOpenItems(schedule, 'hpv')).toHaveLength(doseCount);
  });
});

describe('a child vaccinated under the schedule of an earlier cohort', () => {
  it.each([
    ['ES', '2010-03-05', 'polio', { dtap_hib_ipv: '2M 4M 6M 18M' }],
    ['BR', '2020-12-05', 'polio', { ipv: '2M 4M 6M', opv: '15M' }],
    ['PT', '2023-03-05', 'meningococcal_w', { menc: '12M' }],
    ['IT', '2014-03-05', 'varicella', { mmr: '13M 5Y' }],
    ['CA', '1980-03-05', 'measles', { mmr: '12M' }],
  ])('in %s, born %s, has no gap for %s', (country, birthDate, diseaseId, history) => {
    const schedule = computeVaccinatedSchedule({ country, birthDate }, history);

    expect(listOpenItems(schedule, diseaseId)).toEqual([]);
  });

  it('has no MenACWY gap after "had all childhood vaccines" if only the teenage dose existed', () => {
    const profile = buildProfile({ country: 'NL', birthDate: '2011-06-02' });
    const skips = listPastVaccines(buildProfileRecords({ profile }), bundledDataset, TODAY)
      .filter(({ wasOffered }) => wasOffered)
      .flatMap(({ targets }) => targets)
      .map((target) => buildSkip(createSkipFields(profile.id, target, 'given_date_unknown')));

    const schedule = computeNationalSchedule(profile, { skips });

    expect(listOpenItems(schedule, 'meningococcal_w')).toEqual([]);
  });
});

describe('infant ages', () => {
  it("are completed months in Italy, not the table's months of life", () => {
    const schedule = computeNationalSchedule({ country: 'IT', birthDate: TODAY });

    expect(listDueDates(schedule, 'hib')).toEqual(['2027-03-10', '2027-05-10', '2027-11-10']);
  });

  it('ask for no fourth hepatitis B dose in the UK after a complete Polish series', () => {
    const profile = { country: 'GB', birthDate: '2024-10-05' };

    const schedule = computeVaccinatedSchedule(profile, { hepb: '0D 7W 7M' });

    expect(listOpenItems(schedule, 'hepatitis_b')).toEqual([]);
  });
});

describe('a late starter', () => {
  it.each([
    ['AU', '2023-11-02'],
    ['BA', '2018-06-02'],
    ['ES', '2021-06-02'],
    ['GB', '2023-11-02'],
    ['UA', '2023-11-02'],
  ])('in %s, born %s, gets no two overlapping shots at one visit', (country, birthDate) => {
    const { rows } = computeNationalSchedule({ country, birthDate });

    const keys = rows.flatMap(({ vaccineId, dueDate }) =>
      listVaccineDiseaseIds(vaccineId ?? '').map(
        (id) => `${id} ${dueDate < TODAY ? TODAY : dueDate}`,
      ),
    );

    expect(keys).toEqual([...new Set(keys)]);
  });

  it('who is 8 in the UK starts with the 6-in-1, not with Td', () => {
    const schedule = computeNationalSchedule({ country: 'GB', birthDate: '2018-06-02' });

    expect(listOpenItems(schedule, 'tetanus')[0]?.vaccineId).toBe('generic_dtap_hib_hepb_ipv');
  });

  it.each(['FR', 'GB'])('who is an adult in %s gets Td with polio throughout', (country) => {
    const schedule = computeNationalSchedule({ country, birthDate: '1981-06-01' });

    const vaccineIds = listOpenItems(schedule, 'tetanus').map(({ vaccineId }) => vaccineId);

    expect(new Set(vaccineIds)).toEqual(new Set(['generic_td_ipv']));
  });
});

describe('MMR with a model-labelled catch-up age', () => {
  function findSource(birthDate: string) {
    const schedule = computeNationalSchedule({ country: 'PT', birthDate });
    return listOpenItems(schedule, 'measles')[0]?.source;
  }

  it('is marked for an adult', () => {
    expect(findSource('1981-06-01')?.isModelLabelled).toBe(true);
  });

  it("keeps the table's source for a baby", () => {
    expect(findSource(TODAY)?.id).toBe('who');
  });
});

describe('a territory', () => {
  it.each(['AS', 'GU', 'MP', 'PR', 'VI'])('%s has the US schedule', (code) => {
    expect(bundledDataset.getCountrySchedule(code)).toBe(bundledDataset.getCountrySchedule('US'));
  });
});
