import {
  buildRulesDataset,
  buildSchedule,
  buildVaccineDose,
  buildVaccineDoses,
} from '@test/builders/schedule_builders';

import { MMR_SERIES, TETANUS_SERIES } from './sample_series';

const dataset = buildRulesDataset([TETANUS_SERIES, MMR_SERIES]);

describe('by disease', () => {
  const getSummary = (diseaseId: string, today: string, doses = []) =>
    buildSchedule(dataset, today, { doses }).diseases.find(
      (summary) => summary.diseaseId === diseaseId,
    );

  it('lists a dose that no rule asks for', () => {
    const dose = buildVaccineDose('generic_bcg', '2026-01-02');

    expect(getSummary('tuberculosis', '2026-02-01', [dose])).toMatchObject({
      status: 'not_scheduled',
      doseIds: [dose.id],
    });
  });

  it.each([
    ['2026-06-01', [], 'not_started'],
    ['2027-01-01', [], 'due'],
    ['2027-01-01', ['2027-01-01'], 'up_to_date'],
    ['2027-07-01', ['2027-01-01', '2027-07-01'], 'complete'],
  ])('on %s with MMR doses on %j reads %s', (today, dates, expected) => {
    expect(getSummary('measles', today, buildVaccineDoses('generic_mmr', dates)).status).toBe(
      expected,
    );
  });
});
