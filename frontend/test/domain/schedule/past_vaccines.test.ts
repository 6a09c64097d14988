import { listPastVaccines, shouldOfferPastVaccines } from '@/domain/schedule/past_vaccines';
import {
  buildRulesDataset,
  buildSchedule,
  buildScheduleRecords,
  buildTargetSkip,
  buildVaccineDose,
} from '@test/builders/schedule_builders';

import { INFLUENZA_SERIES, MMR_SERIES, TETANUS_SERIES } from './sample_series';

const TODAY = '2027-01-10';
const introductions = [
  { diseaseIds: ['mumps', 'rubella'], year: 1990 },
  { diseaseIds: ['measles'], year: 1995, fromDoseNumber: 2 },
];
const dataset = buildRulesDataset([TETANUS_SERIES, MMR_SERIES, INFLUENZA_SERIES], {
  introductions,
});
const profile = { birthDate: '1980-01-01', isHistoryReviewed: false };

function listChecklist(setup) {
  return listPastVaccines(buildScheduleRecords(setup), dataset, TODAY);
}

describe('listPastVaccines', () => {
  it('lists the doses that were due before today', () => {
    expect(listChecklist({}).map(({ dueDate }) => dueDate)).toEqual([
      '2026-03-01',
      '2026-05-01',
      '2027-01-01',
    ]);
  });

  it('ticks only the childhood doses that were offered to the birth cohort', () => {
    const offered = listChecklist({ profile }).filter(({ wasOffered }) => wasOffered);

    expect(offered.map(({ vaccineId, doseNumber }) => `${vaccineId} ${doseNumber}`)).toEqual([
      'generic_dtap 1',
      'generic_dtap 2',
      'generic_measles 1',
      'generic_dtap 3',
      'generic_dtap 4',
    ]);
  });

  it('does not tick the later doses of a series that began before its introduction', () => {
    const checklist = listChecklist({ profile: { birthDate: '1988-10-01' } });

    const mumpsRows = checklist.filter(({ diseaseIds }) => diseaseIds.includes('mumps'));
    expect(mumpsRows.map(({ wasOffered }) => wasOffered)).toEqual([false, false]);
  });

  it('marks a logged dose as recorded', () => {
    const doses = [buildVaccineDose('generic_dtap', '2026-03-01')];

    expect(listChecklist({ doses }).map(({ isRecorded }) => isRecorded)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('leaves nothing overdue for a child once every row is reported', () => {
    const skips = listChecklist({})
      .flatMap(({ targets }) => targets)
      .map((target) => buildTargetSkip(target, 'given_date_unknown', TODAY));

    expect(buildSchedule(dataset, TODAY, { skips }).counts).toMatchObject({
      overdue: 0,
      completed: 3,
    });
  });
});

it.each([
  ['an adult', profile, true],
  ['an adult who has reviewed the history', { ...profile, isHistoryReviewed: true }, false],
  ['a newborn', { ...profile, birthDate: TODAY }, false],
])('decides whether to offer past vaccines to %s', (_name, overrides, expected) => {
  const setup = { profile: overrides };

  expect(
    shouldOfferPastVaccines(
      buildScheduleRecords(setup),
      buildSchedule(dataset, TODAY, setup),
      TODAY,
    ),
  ).toBe(expected);
});
