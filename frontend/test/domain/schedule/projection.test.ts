import {
  buildRulesDataset,
  buildSchedule,
  buildVaccineDoses,
  listDueDates,
  listItems,
  listOpenItems,
  TEST_SOURCE,
} from '@test/builders/schedule_builders';

import {
  ADULT_PROFILE,
  ADULT_TETANUS_SERIES,
  HEPATITIS_B_SERIES,
  TETANUS_SERIES,
} from './sample_series';

const dataset = buildRulesDataset([TETANUS_SERIES, ADULT_TETANUS_SERIES, HEPATITIS_B_SERIES]);

it('opens only the next dose of a series', () => {
  const statuses = listItems(buildSchedule(dataset, '2026-10-01'), 'tetanus').map(
    ({ status }) => status,
  );

  expect(statuses).toEqual(['overdue', 'upcoming', 'upcoming', 'upcoming', 'upcoming']);
});

it('projects later doses from today when the next one is late', () => {
  expect(listDueDates(buildSchedule(dataset, '2026-10-01'), 'tetanus')[1]).toBe('2026-10-29');
});

it('projects only the next occurrence of a booster for life', () => {
  expect(listDueDates(buildSchedule(dataset, '2026-01-01'), 'tetanus')).toEqual([
    '2026-03-01',
    '2026-05-01',
    '2031-01-01',
    '2035-01-01',
    '2045-01-01',
  ]);
});

it('counts a booster for life from the last dose', () => {
  const doses = buildVaccineDoses('generic_tdap', [
    '2000-01-01',
    '2000-02-01',
    '2000-09-01',
    '2021-05-05',
  ]);

  const [booster] = listOpenItems(
    buildSchedule(dataset, '2027-01-10', { profile: ADULT_PROFILE, doses }),
    'tetanus',
  );

  expect(booster).toMatchObject({
    dueDate: '2031-05-05',
    dueReason: { code: 'booster', duration: 'P10Y' },
  });
});

it('explains an item by its age, earliest date and source', () => {
  expect(listItems(buildSchedule(dataset, '2026-01-01'), 'tetanus')[0]).toMatchObject({
    dueReason: { code: 'age', duration: 'P2M' },
    earliestDate: '2026-02-12',
    source: TEST_SOURCE,
  });
});
