import { bundledDataset } from '@/dataset/bundled_dataset';

import { previewSchedule } from '../../lib/preview_schedule';

const REQUEST = {
  id: 'a',
  kind: 'human',
  sex: 'f',
  country: 'DE',
  birthDate: '2026-03-31',
  today: '2027-01-10',
  doses: [{ vaccine: 'Infanrix hexa', dateGiven: '2026-06-01' }],
};

function runPreview(overrides) {
  return previewSchedule(JSON.stringify({ ...REQUEST, ...overrides }), bundledDataset);
}

it('resolves a vaccine by name and lists an item for each disease', () => {
  expect(runPreview({}).items).toContainEqual({
    diseaseId: 'tetanus',
    doseNumber: 1,
    status: 'completed',
    category: 'recommended',
    dueDate: '2026-05-31',
    windowEnd: null,
    dateGiven: '2026-06-01',
    intervalWarning: false,
  });
});

it("resolves a name among the vaccines for the pet's species", () => {
  const { items } = runPreview({
    kind: 'pet',
    species: 'dog',
    doses: [{ vaccine: 'rabies', dateGiven: '2026-07-01' }],
  });

  expect(items.filter(({ status }) => status === 'completed')).toMatchObject([
    { diseaseId: 'rabies' },
  ]);
});

it.each([
  [{ birthDate: '2026-07-01' }, 'dateGiven 2026-06-01 is before birthDate 2026-07-01'],
  [{ today: '2026-05-01' }, 'dateGiven 2026-06-01 is after today 2026-05-01'],
  [{ birthDate: '2026-02-30' }, 'birthDate: "2026-02-30" is not an existing date as YYYY-MM-DD'],
  [
    { doses: [{ vaccine: 'qqqqzzzz', dateGiven: '2026-06-01' }] },
    'vaccine "qqqqzzzz" matches no catalogue entry',
  ],
])('refuses %j', (overrides, error) => {
  expect(runPreview(overrides)).toEqual({ id: 'a', error });
});

it('refuses a line that is not JSON', () => {
  expect(previewSchedule('{', bundledDataset)).toEqual({ id: null, error: expect.any(String) });
});

it('resolves a name among all animal vaccines for a pet without a species', () => {
  const { items } = runPreview({
    kind: 'pet',
    doses: [{ vaccine: 'Rabisin', dateGiven: '2026-07-01' }],
  });

  expect(items).toMatchObject([{ diseaseId: 'rabies', status: 'completed' }]);
});
