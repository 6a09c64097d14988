import { bundledDataset } from '@/dataset/bundled_dataset';
import { listOptIns } from '@/domain/schedule/opt_ins';
import { describeSeries } from '@/domain/schedule/series_description';
import { buildRulesDataset, buildSeries } from '@test/builders/schedule_builders';

import { ADULT_TETANUS_SERIES, TETANUS_SERIES } from './sample_series';

const PERSON = { kind: 'human', species: null, country: 'US' };

it('describes the doses and the booster interval of each series', () => {
  const dataset = buildRulesDataset([TETANUS_SERIES, ADULT_TETANUS_SERIES]);

  expect(describeSeries(dataset, 'tetanus', PERSON)).toMatchObject([
    {
      isCatchUp: false,
      boosterInterval: 'P10Y',
      doses: [{ age: 'P2M' }, { minInterval: 'P4W' }, {}, {}],
    },
    { isCatchUp: true, doses: [{}, {}, { minInterval: 'P6M' }] },
  ]);
});

it.each([
  ['tetanus', ['P2M', 'P4M', 'P6M', 'P15M', 'P4Y', 'P11Y']],
  ['pertussis', ['P2M', 'P4M', 'P6M', 'P15M', 'P4Y', 'P11Y']],
  ['pneumococcal', ['P2M', 'P4M', 'P6M', 'P12M']],
])('describes only the routine United States doses against %s', (diseaseId, expectedAges) => {
  const [routine] = describeSeries(bundledDataset, diseaseId, PERSON);

  expect(routine.doses.map(({ age }) => age)).toEqual(expectedAges);
});

it('describes an interval that counts from the first dose', () => {
  const [routine] = describeSeries(bundledDataset, 'hpv', PERSON);

  expect(routine.doses[1]).toMatchObject({ interval: 'P6M', minInterval: 'P5M' });
});

it("lists the opt-ins of the pet's species", () => {
  const dataset = buildRulesDataset([
    buildSeries('generic_dog_kennel_cough', [{}], { species: ['dog'], condition: 'boarding' }),
    buildSeries('generic_cat_felv', [{}], { species: ['cat'], condition: 'outdoors' }),
  ]);

  expect(listOptIns(dataset, { kind: 'pet', species: 'cat', country: 'DE' })).toEqual([
    { condition: 'outdoors', diseaseIds: ['feline_leukemia'] },
  ]);
});
