import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import { createDraftRow, type DraftRow } from '@/domain/import/import_draft';
import { createImportedDoses, fillRecordedDoses } from '@/domain/import/imported_doses';
import { proposeRows } from '@/domain/import/proposed_rows';
import { reviewRows } from '@/domain/import/row_review';
import type { Dose } from '@/domain/records/record_types';
import {
  buildDose,
  buildId,
  buildProfile,
  buildProfileRecords,
} from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';

const catalogue = bundledDataset.getCatalogue();
const today = '2027-01-10';
const profile = buildProfile({ birthDate: '2026-01-01', country: 'IN' });

function buildRow(vaccineId: string, dateText: string, overrides: Partial<DraftRow> = {}) {
  const { diseaseIds } = findVaccine(catalogue, vaccineId)!;
  return createDraftRow({ id: buildId(), vaccineId, diseaseIds, dateText, ...overrides });
}

function reviewDraftRows(rows: DraftRow[], recordedDoses: Dose[] = []) {
  return reviewRows(
    { rows, dateOrder: 'dmy' },
    { catalogue, today, birthDate: profile.birthDate, recordedDoses },
  );
}

function listStatuses(rows: DraftRow[], recordedDoses: Dose[] = []) {
  return reviewDraftRows(rows, recordedDoses).map(({ status }) => status);
}

function buildContext(doses: Dose[] = []) {
  const records = buildProfileRecords({ profile, doses });
  const source = 'paper_import' as const;
  return {
    records,
    dataset: bundledDataset,
    today,
    source,
    userId: null,
    createRowId: () => buildId(),
  };
}

function createDoses(rows: DraftRow[], recordedDoses: Dose[] = []) {
  return createImportedDoses(reviewDraftRows(rows, recordedDoses), buildContext(recordedDoses));
}

describe('reviewRows', () => {
  it.each([
    ['31.12.25', 'before_birth'],
    ['11.01.27', 'in_future'],
    ['32.01.26', 'invalid_date'],
  ])('refuses the date %s as %s', (dateText, dateProblem) => {
    expect(reviewDraftRows([buildRow('generic_bcg', dateText)])).toMatchObject([
      { status: 'incomplete', dateProblem },
    ]);
  });

  it('marks every row as a duplicate on a second import', () => {
    const rows = [buildRow('generic_bcg', '2.1.26'), buildRow('generic_mmr', '5.10.26')];

    expect(listStatuses(rows, createDoses(rows))).toEqual(['duplicate', 'duplicate']);
  });

  it('marks a component of a recorded combination as a duplicate', () => {
    const recordedDoses = createDoses([buildRow('generic_mmr', '5.10.26')]);

    expect(listStatuses([buildRow('generic_measles', '5.10.26')], recordedDoses)).toEqual([
      'duplicate',
    ]);
  });

  it('counts a row that the list repeats once', () => {
    const rows = [buildRow('generic_bcg', '2.1.26'), buildRow('generic_bcg', '2 Jan 2026')];

    expect(listStatuses(rows)).toEqual(['ready', 'duplicate']);
  });

  it('keeps oral and injected polio of one day', () => {
    const rows = [buildRow('generic_opv', '12.2.26'), buildRow('generic_ipv', '12.2.26')];

    expect(listStatuses(rows)).toEqual(['ready', 'ready']);
  });

  it('asks to shorten a note over the limit', () => {
    const row = buildRow('generic_bcg', '2.1.26', { notes: 'x'.repeat(2001) });

    expect(reviewDraftRows([row])).toMatchObject([{ status: 'incomplete', hasOverlongText: true }]);
  });
});

describe('createImportedDoses', () => {
  it('numbers doses by date, after the recorded ones', () => {
    const recordedDoses = [
      buildDose({
        vaccineId: 'generic_rotavirus',
        diseaseIds: ['rotavirus'],
        dateGiven: '2026-02-12',
      }),
    ];
    const rows = [
      buildRow('generic_rotavirus', '12.4.26'),
      buildRow('generic_rotavirus', '12.3.26'),
    ];

    expect(createDoses(rows, recordedDoses).map(({ doseNumber }) => doseNumber)).toEqual([3, 2]);
  });

  it('keeps a number that the user entered', () => {
    expect(
      createDoses([buildRow('generic_mmr', '5.10.26', { doseNumber: 2 })])[0]?.doseNumber,
    ).toBe(2);
  });

  it('flags a dose under the minimum interval', () => {
    const rows = [
      buildRow('generic_rotavirus', '12.2.26'),
      buildRow('generic_rotavirus', '17.2.26'),
    ];

    expect(createDoses(rows).map(({ intervalWarning }) => intervalWarning)).toEqual([false, true]);
  });
});

describe('fillRecordedDoses', () => {
  const mmrDose = buildVaccineDose('generic_mmr', '2026-10-05');

  function fillDose(rows: DraftRow[], dose: Dose) {
    return fillRecordedDoses(reviewDraftRows(rows, [dose]), buildContext([dose]));
  }

  it('fills the empty fields and overwrites none', () => {
    const dose = { ...mmrDose, lot: 'A1' };
    const row = buildRow('generic_mmr', '5.10.26', { lot: 'B2', clinic: 'City', notes: 'Cried' });

    expect(fillDose([row], dose)).toEqual([{ ...dose, clinic: 'City', notes: 'Cried' }]);
  });

  it('takes each field from the first row that has it', () => {
    const rows = [
      buildRow('generic_mmr', '5.10.26', { lot: 'A1' }),
      buildRow('generic_mmr', '5.10.26', { lot: 'B2', clinic: 'City' }),
    ];

    expect(fillDose(rows, mmrDose)).toEqual([{ ...mmrDose, lot: 'A1', clinic: 'City' }]);
  });

  it('returns no dose that gains nothing', () => {
    const row = buildRow('generic_mmr', '5.10.26', { lot: 'B2' });

    expect(fillDose([row], { ...mmrDose, lot: 'A1' })).toEqual([]);
  });

  it("ignores a duplicate row with only some of the dose's diseases", () => {
    const rows = [buildRow('generic_measles', '5.10.26', { lot: 'B2' })];

    expect(listStatuses(rows, [mmrDose])).toEqual(['duplicate']);
    expect(fillDose(rows, mmrDose)).toEqual([]);
  });
});

describe('proposeRows', () => {
  it('proposes rows that cannot be saved before they have a date', () => {
    expect(new Set(listStatuses(proposeRows([], [], buildContext())))).toEqual(
      new Set(['proposed']),
    );
  });

  it('proposes nothing twice', () => {
    expect(proposeRows(proposeRows([], [], buildContext()), [], buildContext())).toEqual([]);
  });

  it('omits a dose that a row already holds', () => {
    const rows = [buildRow('generic_bcg', '2.1.26')];

    const proposedRows = proposeRows(rows, createDoses(rows), buildContext());

    expect(proposedRows.map(({ vaccineId }) => vaccineId)).not.toContain('generic_bcg');
  });
});
