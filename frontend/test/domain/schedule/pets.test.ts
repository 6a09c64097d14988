import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
  listOpenItems,
} from '@test/builders/schedule_builders';

describe('pets', () => {
  const rabiesDataset = buildRulesDataset([
    buildSeries('generic_pet_rabies', [{ recommendedAge: 'P12W' }, { boosterInterval: 'P1Y' }], {
      species: ['dog'],
    }),
  ]);
  const dog = { kind: 'pet', species: 'dog', birthDate: '2020-01-01' };

  it("take a booster's dates from the certificate", () => {
    const doses = [
      buildVaccineDose('generic_pet_rabies', '2026-06-15', { validUntil: '2029-06-14' }),
    ];

    expect(
      listOpenItems(buildSchedule(rabiesDataset, '2027-01-10', { profile: dog, doses }), 'rabies'),
    ).toMatchObject([
      { dueDate: '2029-06-14', overdueDate: '2029-06-15', dueReason: { code: 'certificate' } },
    ]);
  });

  it('keep their records and have nothing due after death', () => {
    const doses = [buildVaccineDose('generic_pet_rabies', '2024-06-15')];
    const profile = { ...dog, diedOn: '2026-12-01' };

    expect(buildSchedule(rabiesDataset, '2027-01-10', { profile, doses }).rows).toMatchObject([
      { status: 'completed' },
    ]);
  });
});
