import { getItemStatus } from '@/domain/schedule/item_status';
import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
} from '@test/builders/schedule_builders';

it.each([
  ['2027-02-28', '2027-03-31', 'upcoming'],
  ['2027-03-01', '2027-03-31', 'due'],
  ['2027-03-10', '2027-03-10', 'due'],
  ['2027-03-11', '2027-03-10', 'overdue'],
  ['2027-03-31', null, 'due'],
  ['2027-04-01', null, 'overdue'],
])('on %s an item due on 1 March with windowEnd %s is %s', (today, windowEnd, expected) => {
  expect(getItemStatus({ dueDate: '2027-03-01', windowEnd }, today)).toBe(expected);
});

describe('windowEnd', () => {
  const windowDataset = buildRulesDataset([
    buildSeries('generic_hib', [
      {},
      { recommendedAge: 'P4M', pastDueAge: 'P6M', minInterval: 'P8W' },
    ]),
  ]);
  const getWindowEnd = (date: string) =>
    buildSchedule(windowDataset, date, { doses: [buildVaccineDose('generic_hib', date)] }).items[1]
      .windowEnd;

  it('is the day before the past-due date', () => {
    expect(getWindowEnd('2026-03-01')).toBe('2026-06-30');
  });

  it('is absent if that day precedes the due date', () => {
    expect(getWindowEnd('2026-06-01')).toBeNull();
  });
});
