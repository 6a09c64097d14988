import { DEFAULT_PROFILE_ID } from '@test/builders/record_builders';

import { buildDoses, TODAY } from './travel_scenario';
import { computePlan, followPlan, formatDoses } from './trip_plan_scenario';

describe('an infant whose national Japanese encephalitis vaccine is the live one', () => {
  const diseaseId = 'japanese_encephalitis';
  const vaccineId = 'generic_japanese_encephalitis_inactivated';
  const conditions = [`${DEFAULT_PROFILE_ID}/${diseaseId}`];

  it('waits for the age from which the national schedule counts the inactivated one', () => {
    const infant = { country: 'CN', birthDate: '2026-07-23', departure: '2027-02-23', conditions };

    expect(formatDoses(followPlan(infant).doses, diseaseId)).toEqual([
      `2027-01-23 ${vaccineId}`,
      `2027-01-30 ${vaccineId}`,
    ]);
  });

  it('has no live dose listed after an inactivated one for the trip', () => {
    const infant = { country: 'KR', birthDate: '2026-03-23', departure: '2027-04-14', conditions };

    const doses = computePlan(infant).plannedDoses.filter(
      ({ dateGiven }) => dateGiven <= infant.departure,
    );

    expect(formatDoses(doses, diseaseId)).toEqual([
      `2027-02-10 ${vaccineId}`,
      `2027-02-17 ${vaccineId}`,
    ]);
  });
});

describe("an adult's polio booster, for someone who turns 18 on 26 February", () => {
  const traveller = {
    country: 'GB',
    birthDate: '2009-02-26',
    countries: ['PK'],
    conditions: [`${DEFAULT_PROFILE_ID}/polio`, 'stay_over_4_weeks'],
    departure: '2027-03-16',
    doses: [
      ...buildDoses('generic_dtap_hib_hepb_ipv', '2009-04-23', '2009-05-21', '2009-06-18'),
      ...buildDoses('generic_tdap_ipv', '2012-06-26'),
      ...buildDoses('generic_td_ipv', '2023-02-26'),
    ],
  };

  it("is the certificate's dose too", () => {
    expect(formatDoses(followPlan(traveller).doses, 'polio').slice(5)).toEqual([
      '2027-02-26 generic_ipv',
    ]);
  });

  it('does not delay a primary series that must start before the birthday', () => {
    const unvaccinated = {
      ...traveller,
      country: 'JP',
      conditions: traveller.conditions.slice(0, 1),
      doses: [],
    };

    expect(formatDoses(followPlan(unvaccinated).doses, 'polio')).toEqual([
      `${TODAY} generic_ipv`,
      '2027-02-08 generic_ipv',
      '2027-03-08 generic_ipv',
    ]);
  });
});

it.each(['2027-01-25', '2027-02-16'])(
  'adds no typhoid injection to started capsules for a second trip on %s',
  (laterDeparture) => {
    const traveller = {
      country: 'DE',
      birthDate: '1990-05-20',
      departure: '2027-01-24',
      laterDeparture,
    };

    const vaccineIds = followPlan(traveller)
      .doses.filter(({ diseaseIds }) => diseaseIds.includes('typhoid'))
      .map(({ vaccineId }) => vaccineId);

    expect(new Set(vaccineIds)).toEqual(new Set(['generic_typhoid_oral']));
  },
);
