import { createDraftRow, setRowDate, setRowVaccine } from '@/domain/import/import_draft';

describe('setRowDate', () => {
  const rows = ['2026-02-12', '2026-02-12', '2026-02-12', '2026-03-12'].map(
    (scheduledDate, index) => createDraftRow({ id: `row-${index}`, scheduledDate }),
  );

  it('fills the other rows of the same visit', () => {
    const editedRows = setRowDate(setRowDate(rows, 'row-0', '1'), 'row-0', '14.2.26');

    expect(editedRows.map(({ dateText }) => dateText)).toEqual([
      '14.2.26',
      '14.2.26',
      '14.2.26',
      '',
    ]);
  });

  it('changes only the row that leaves its visit', () => {
    const editedRows = setRowDate(setRowDate(rows, 'row-0', '14.2.26'), 'row-1', '21.2.26');

    expect(editedRows.map(({ dateText }) => dateText)).toEqual([
      '14.2.26',
      '21.2.26',
      '14.2.26',
      '',
    ]);
  });
});

describe('setRowVaccine', () => {
  it('answers for every row with the same unknown name', () => {
    const rows = ['Priorx', 'Other', 'Priorx'].map((vaccineText, index) =>
      createDraftRow({ id: `row-${index}`, vaccineText }),
    );
    const vaccine = { vaccineText: '', vaccineId: 'generic_mmr', diseaseIds: ['measles'] };

    const editedRows = setRowVaccine(rows, 'row-0', vaccine, 'Priorx');

    expect(editedRows.map(({ vaccineId }) => vaccineId)).toEqual([
      'generic_mmr',
      null,
      'generic_mmr',
    ]);
  });
});
