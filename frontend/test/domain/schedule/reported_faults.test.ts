import { bundledDataset } from '@/dataset/bundled_dataset';
import { toLocalDate } from '@/domain/dates/local_time';
import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
  buildVaccineDoses,
  listDueDates,
} from '@test/builders/schedule_builders';

// The other reported faults have their tests in evaluate_doses and check_dose.

const measlesDataset = buildRulesDataset([buildSeries('generic_mr', [{ recommendedAge: 'P9M' }])]);

it('puts a dose at 9 months on 31 December for a birth on 31 March', () => {
  const schedule = buildSchedule(measlesDataset, '2026-04-01', {
    profile: { birthDate: '2026-03-31' },
  });

  expect(schedule.rows[0].dueDate).toBe('2026-12-31');
});

it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'keeps the due dates of a birth on 14 June in %s',
  (timeZone) => {
    const today = toLocalDate(new Date('2026-06-20T03:00:00Z'), timeZone);

    const schedule = buildSchedule(measlesDataset, today, { profile: { birthDate: '2026-06-14' } });

    expect(schedule.rows[0].dueDate).toBe('2027-03-14');
  },
);

it('shows a dose as due at 01:08 on its due date in Berlin', () => {
  const today = toLocalDate(new Date('2027-06-28T01:08:00+02:00'), 'Europe/Berlin');

  const schedule = buildSchedule(measlesDataset, today, { profile: { birthDate: '2026-09-28' } });

  expect(schedule.rows[0]).toMatchObject({ dueDate: '2027-06-28', status: 'due' });
});

it.each(['generic_measles', 'generic_mr'])(
  "completes Nigeria's one row for measles or measles-rubella vaccine with %s",
  (vaccineId) => {
    const { rows } = buildSchedule(bundledDataset, '2026-10-01', {
      profile: { country: 'NG' },
      doses: [buildVaccineDose(vaccineId, '2026-10-01')],
    });

    expect(
      rows.filter(
        ({ diseaseIds }) => diseaseIds.includes('measles') || diseaseIds.includes('rubella'),
      ),
    ).toMatchObject([{ status: 'completed' }, { status: 'upcoming', dueDate: '2027-04-01' }]);
  },
);

it("drops a dog's June booster once it is given in May", () => {
  const dataset = buildRulesDataset([
    buildSeries('generic_pet_rabies', [{}, { boosterInterval: 'P1Y' }]),
  ]);
  const profile = { kind: 'pet', species: 'dog', birthDate: '2020-01-01' };
  const doses = buildVaccineDoses('generic_pet_rabies', ['2026-06-15', '2027-05-10']);

  expect(listDueDates(buildSchedule(dataset, '2027-05-10', { profile, doses }), 'rabies')).toEqual([
    '2028-05-10',
  ]);
});
