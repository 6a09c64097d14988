import { bundledDataset } from '@/dataset/bundled_dataset';
import {
  findDuplicateDoses,
  mergeDoses,
  moveOrphanedReactions,
} from '@/domain/records/duplicate_doses';
import { buildDose, buildId, buildReaction } from '@test/builders/record_builders';

const catalogue = bundledDataset.getCatalogue();
const firstDose = buildDose({ id: buildId(11), vaccineId: 'generic_mmr' });
const secondDose = buildDose({ id: buildId(12), vaccineId: 'generic_mmr' });

describe('findDuplicateDoses', () => {
  it('groups doses of one vaccine on one day, lowest id first', () => {
    expect(findDuplicateDoses([secondDose, firstDose], catalogue)).toEqual([
      [firstDose, secondDose],
    ]);
  });

  it('matches a brand with its generic entry', () => {
    const brand = catalogue.vaccines.find(({ genericId }) => genericId === 'generic_mmr')!;
    const brandDose = { ...secondDose, vaccineId: brand.id };

    expect(findDuplicateDoses([firstDose, brandDose], catalogue)).toHaveLength(1);
  });

  it('matches custom vaccine names in any letter case', () => {
    const doses = ['Hepatitis B', 'hepatitis b'].map((name) =>
      buildDose({ customVaccineName: name }),
    );

    expect(findDuplicateDoses(doses, catalogue)).toHaveLength(1);
  });

  it('keeps doses of different days apart', () => {
    const laterDose = { ...secondDose, dateGiven: '2026-01-02' };

    expect(findDuplicateDoses([firstDose, laterDose], catalogue)).toEqual([]);
  });

  it('keeps oral and injected polio vaccine of one day apart', () => {
    const doses = ['generic_opv', 'generic_ipv'].map((vaccineId) =>
      buildDose({ vaccineId, diseaseIds: ['polio'] }),
    );

    expect(findDuplicateDoses(doses, catalogue)).toEqual([]);
  });
});

describe('mergeDoses', () => {
  it('keeps the dose with the lowest id and deletes the other', () => {
    expect(mergeDoses([secondDose, firstDose], [], catalogue).dose).toEqual([
      firstDose,
      { ...secondDose, deleted: true, mergedIntoId: firstDose.id },
    ]);
  });

  it('leaves no free text in the tombstone', () => {
    const doses = [firstDose, { ...secondDose, lot: 'A1', clinic: 'City clinic', notes: 'Cried' }];

    expect(mergeDoses(doses, [], catalogue).dose[1]).toMatchObject({
      lot: null,
      clinic: null,
      notes: null,
    });
  });

  it('cuts neither of two long notes', () => {
    const doses = [
      { ...firstDose, notes: 'a'.repeat(1500) },
      { ...secondDose, notes: 'b'.repeat(1500) },
    ];

    expect(mergeDoses(doses, [], catalogue).dose[0].notes).toHaveLength(3001);
  });

  it('keeps a conflicting lot number in the notes', () => {
    const doses = [
      { ...firstDose, lot: 'A1' },
      { ...secondDose, lot: 'B2' },
    ];

    expect(mergeDoses(doses, [], catalogue).dose[0]).toMatchObject({ lot: 'A1', notes: 'B2' });
  });

  it("keeps a note that is a substring of the survivor's", () => {
    const doses = [
      { ...firstDose, notes: 'No fever' },
      { ...secondDose, notes: 'fever' },
    ];

    expect(mergeDoses(doses, [], catalogue).dose[0].notes).toBe('No fever\nfever');
  });

  it('keeps an identical note once', () => {
    const doses = [firstDose, secondDose].map((dose) => ({ ...dose, notes: 'Left arm\nCried' }));

    expect(mergeDoses(doses, [], catalogue).dose[0].notes).toBe('Left arm\nCried');
  });

  it('keeps the earlier expiry date, and the later one in the notes', () => {
    const doses = [
      { ...firstDose, validUntil: '2029-01-01' },
      { ...secondDose, validUntil: '2027-01-01' },
    ];

    expect(mergeDoses(doses, [], catalogue).dose[0]).toMatchObject({
      validUntil: '2027-01-01',
      notes: '2029-01-01',
    });
  });

  it('keeps the lower dose number, and the higher one in the notes', () => {
    const doses = [{ ...firstDose, doseNumber: 2 }, secondDose];

    expect(mergeDoses(doses, [], catalogue).dose[0]).toMatchObject({ doseNumber: 1, notes: '2' });
  });

  it('leaves doses that are no longer duplicates', () => {
    const editedDose = { ...secondDose, dateGiven: '2026-02-01' };

    expect(mergeDoses([firstDose, editedDose], [], catalogue).dose).toEqual([]);
  });

  it("moves the deleted dose's reactions to the survivor", () => {
    const reaction = buildReaction({ doseId: secondDose.id });

    expect(mergeDoses([firstDose, secondDose], [reaction], catalogue).reaction).toEqual([
      { ...reaction, doseId: firstDose.id },
    ]);
  });

  it('gives a generic survivor the brand of its duplicate', () => {
    const brand = catalogue.vaccines.find(({ genericId }) => genericId === 'generic_mmr');
    const doses = [firstDose, { ...secondDose, vaccineId: brand.id }];

    expect(mergeDoses(doses, [], catalogue).dose[0]).toMatchObject({
      id: firstDose.id,
      vaccineId: brand.id,
    });
  });

  it('gives the survivor the details and notes of both', () => {
    const doses = [
      { ...firstDose, clinic: 'City clinic', notes: 'Left arm' },
      { ...secondDose, lot: 'A12', notes: 'Cried a little' },
    ];

    expect(mergeDoses(doses, [], catalogue).dose[0]).toMatchObject({
      clinic: 'City clinic',
      lot: 'A12',
      notes: 'Left arm\nCried a little',
    });
  });
});

describe('moveOrphanedReactions', () => {
  const deletedDose = { ...secondDose, deleted: true, mergedIntoId: firstDose.id };
  const reaction = buildReaction({ doseId: deletedDose.id });

  it('moves a reaction of a merged-away dose to the survivor', () => {
    expect(moveOrphanedReactions([firstDose, deletedDose], [reaction])).toEqual([
      { ...reaction, doseId: firstDose.id },
    ]);
  });

  it('leaves a reaction whose dose was deleted without a merge', () => {
    const doses = [firstDose, { ...deletedDose, mergedIntoId: null }];

    expect(moveOrphanedReactions(doses, [reaction])).toEqual([]);
  });

  it('leaves a reaction whose dose is in a cycle of merges', () => {
    const doses = [{ ...firstDose, deleted: true, mergedIntoId: deletedDose.id }, deletedDose];

    expect(moveOrphanedReactions(doses, [reaction])).toEqual([]);
  });
});
