import {
  groupEventsByDate,
  listCalendarEvents,
  listUpcomingEvents,
} from '@/domain/calendar/calendar_events';
import { listMonthWeeks, listWeekDates, shiftMonth } from '@/domain/calendar/calendar_grid';
import { buildAppointment } from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';
import { buildScenario, buildSingleDoseSeries } from '@test/domain/reminders/reminder_scenario';

describe('the grid', () => {
  it.each([
    [0, '2026-12-27', '2027-01-02'],
    [1, '2026-12-28', '2027-01-03'],
    [6, '2026-12-26', '2027-01-01'],
  ])('starts a week on weekday %i', (firstWeekday, firstDate, lastDate) => {
    const dates = listWeekDates('2027-01-01', firstWeekday);

    expect([dates[0], dates[6]]).toEqual([firstDate, lastDate]);
  });

  it.each([
    ['2027-02-10', 4],
    ['2027-01-31', 5],
    ['2027-05-01', 6],
  ])('covers the month of %s with %i weeks', (date, weekCount) => {
    expect(listMonthWeeks(date, 1)).toHaveLength(weekCount);
  });

  it.each([
    [1, '2027-02-01'],
    [-1, '2026-12-01'],
  ])('moves from 31 January by %i month', (monthCount, expectedDate) => {
    expect(shiftMonth('2027-01-31', monthCount)).toBe(expectedDate);
  });
});

describe('the events', () => {
  const doses = [buildVaccineDose('generic_hepb', '2026-03-03')];

  function listEventDates(today, setup = {}) {
    const { records, rows } = buildScenario(today, setup);
    return listCalendarEvents(records, rows).map(({ date }) => date);
  }

  it('put a given dose on its day and an open one on its due date', () => {
    expect(listEventDates('2026-03-10', { doses })).toEqual(['2026-03-03', '2026-05-01']);
  });

  it("move a booked dose to its appointment's day", () => {
    const appointments = [buildAppointment({ date: '2026-03-05' })];

    expect(listEventDates('2026-02-01', { appointments })).toEqual(['2026-03-05', '2026-05-01']);
  });

  it('leave out a dose that reads "No record"', () => {
    const series = [buildSingleDoseSeries('generic_hepb')];

    expect(listEventDates('2036-01-01', { series })).toEqual([]);
  });

  it('that are upcoming leave out a dose given today', () => {
    const { records, rows } = buildScenario('2026-03-03', { doses });

    expect(listUpcomingEvents(records, rows, '2026-03-03')).toMatchObject([{ date: '2026-05-01' }]);
  });

  it('of one day start with the appointments, by time', () => {
    const date = '2026-03-05';
    const events = [null, { time: '14:00' }, { time: '09:30' }].map((appointment) => ({
      date,
      appointment,
    }));

    expect(groupEventsByDate(events).get(date)).toEqual(events.toReversed());
  });
});
