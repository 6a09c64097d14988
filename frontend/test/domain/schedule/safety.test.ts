import { buildReaction } from '@test/builders/record_builders';
import {
  buildRulesDataset,
  buildSchedule,
  buildVaccineDose,
  listOpenItems,
} from '@test/builders/schedule_builders';

import { MMR_SERIES, TETANUS_SERIES } from './sample_series';

const dataset = buildRulesDataset([TETANUS_SERIES, MMR_SERIES]);

it('asks for medical advice on live vaccines alone if immunity is weakened', () => {
  const { rows } = buildSchedule(dataset, '2027-03-01', {
    profile: { hasWeakenedImmunity: true },
  });

  const overdueRows = rows.filter(({ status }) => status === 'overdue');
  expect(overdueRows.map((row) => [row.vaccineId, row.askDoctorReason])).toEqual([
    ['generic_dtap', null],
    ['generic_mmr', 'weakened_immunity'],
  ]);
});

it('does not count a row that needs medical advice as overdue', () => {
  const schedule = buildSchedule(dataset, '2027-03-01', {
    profile: { hasWeakenedImmunity: true },
  });

  expect(schedule.counts.overdue).toBe(1);
});

it.each([
  ['severe', true],
  ['moderate', false],
])('a %s reaction shows on the next dose: %s', (severity, isShown) => {
  const dose = buildVaccineDose('generic_dtap', '2026-03-01');
  const reactions = [buildReaction({ doseId: dose.id, severity })];

  const [nextItem] = listOpenItems(
    buildSchedule(dataset, '2026-03-05', { doses: [dose], reactions }),
    'tetanus',
  );

  expect(nextItem.severeReactionDoseId).toBe(isShown ? dose.id : null);
});
