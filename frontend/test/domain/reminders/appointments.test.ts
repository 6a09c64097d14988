import { listBookings } from '@/domain/reminders/appointments';
import { findVisitRows } from '@/domain/reminders/visits';
import { checkNewDoses } from '@/domain/schedule/check_dose';
import { buildAppointment, buildSkip } from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';

import { buildScenario, buildSingleDoseSeries, HEPATITIS_B } from './reminder_scenario';

function buildBookedAppointment(bookedOn, date, overrides = {}) {
  return buildAppointment({ date, updatedAt: `${bookedOn}T12:00:00.000Z`, ...overrides });
}

function buildLoggedDose(dateGiven, savedAt = `${dateGiven}T10:00:00.000Z`) {
  return buildVaccineDose('generic_hepb', dateGiven, { updatedAt: savedAt });
}

function listBookedDoseNumbers(today, setup) {
  const { records, rows } = buildScenario(today, setup);
  return listBookings(records, rows).flatMap((booking) =>
    booking.rows.map((row) => row.doseNumber),
  );
}

describe('an appointment', () => {
  const appointments = [buildBookedAppointment('2026-02-01', '2026-03-05')];

  it('is for the next dose of the series only', () => {
    expect(listBookedDoseNumbers('2026-02-01', { appointments })).toEqual([1]);
  });

  it.each([
    ['on the booked day', '2026-03-05'],
    ['later', '2026-03-09'],
    ['a week ahead', '2026-02-26'],
  ])('does not pass to the next dose when its own is given %s', (_, dateGiven) => {
    const doses = [buildLoggedDose(dateGiven)];

    expect(listBookedDoseNumbers('2026-03-10', { appointments, doses })).toEqual([]);
  });

  it('is not for the adult series of the same disease', () => {
    const series = [HEPATITIS_B, buildSingleDoseSeries('generic_hepb', 'P65Y', { track: 'adult' })];

    expect(listBookedDoseNumbers('2026-02-01', { series, appointments })).toHaveLength(1);
  });

  it('ends when its dose is skipped', () => {
    const skips = [buildSkip({ updatedAt: '2026-03-01T10:00:00.000Z' })];

    expect(listBookedDoseNumbers('2026-03-01', { appointments, skips })).toEqual([]);
  });

  it.each([
    ['before', '2026-03-01T10:00:00.000Z'],
    ['after', '2026-03-01T18:00:00.000Z'],
  ])('for the second dose holds when the first is saved %s the booking', (_, savedAt) => {
    const setup = {
      appointments: [buildBookedAppointment('2026-03-01', '2026-05-02')],
      doses: [buildLoggedDose('2026-03-01', savedAt)],
    };

    expect(listBookedDoseNumbers('2026-03-01', setup)).toEqual([2]);
  });

  it('gives way to a later booking of the same dose', () => {
    const rebooked = buildBookedAppointment('2026-02-02', '2026-03-12');
    const { records, rows } = buildScenario('2026-02-03', {
      appointments: [rebooked, ...appointments],
    });

    expect(listBookings(records, rows)).toMatchObject([{ appointment: rebooked }]);
  });
});

describe('a visit', () => {
  const series = [
    HEPATITIS_B,
    buildSingleDoseSeries('generic_hib'),
    buildSingleDoseSeries('generic_bcg', 'P0D'),
    buildSingleDoseSeries('generic_mmr', 'P12M'),
  ];

  function findVisitVaccineIds(vaccineId, setup = {}) {
    const today = '2026-02-25';
    const { records, rows } = buildScenario(today, { series, ...setup });
    const row = rows.find((candidate) => candidate.vaccineId === vaccineId);
    const visit = findVisitRows(records, rows, row, today);
    const listIds = (visitRows) => visitRows.map((visitRow) => visitRow.vaccineId).sort();
    return { offered: listIds(visit.rows), suggested: listIds(visit.suggestedRows) };
  }

  it('suggests the doses of its day and those already due', () => {
    expect(findVisitVaccineIds('generic_hepb').suggested).toEqual([
      'generic_bcg',
      'generic_hepb',
      'generic_hib',
    ]);
  });

  it('offers the doses that are due soon after, without suggesting them', () => {
    expect(findVisitVaccineIds('generic_bcg')).toEqual({
      offered: ['generic_bcg', 'generic_hepb', 'generic_hib'],
      suggested: ['generic_bcg'],
    });
  });

  it('that is months away offers only the doses of its day', () => {
    expect(findVisitVaccineIds('generic_mmr').offered).toEqual(['generic_mmr']);
  });

  it('leaves out a dose on another appointment', () => {
    const appointments = [buildAppointment({ diseaseIds: ['hib'], date: '2026-03-20' })];

    expect(findVisitVaccineIds('generic_hepb', { appointments }).offered).not.toContain(
      'generic_hib',
    );
  });

  it('checks each of its doses against its own series', () => {
    const today = '2026-03-06';
    const doses = [buildLoggedDose('2026-03-01')];
    const { records, dataset } = buildScenario(today, { series, doses });
    const drafts = ['generic_hepb', 'generic_hib'].map((id) => buildVaccineDose(id, today));

    expect(checkNewDoses(records, dataset, today, drafts)).toMatchObject([
      { dose: { doseNumber: 2, intervalWarning: true }, warning: { code: 'too_soon' } },
      { dose: { doseNumber: 1, intervalWarning: false }, warning: null },
    ]);
  });
});
