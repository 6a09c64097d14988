import * as v from 'valibot';

import { DATE_ORDERS } from '@/domain/catalogue/country_model';

const optionalText = v.nullable(v.string());

const draftRowSchema = v.object({
  /** Becomes the dose's id, so that saving a draft again after a crash adds nothing. */
  id: v.string(),
  /** The vaccine as typed, or as the file names it. */
  vaccineText: v.string(),
  vaccineId: optionalText,
  /** Empty until the vaccine is identified. Without `vaccineId`, `vaccineText` is a custom name. */
  diseaseIds: v.array(v.string()),
  dateText: v.string(),
  /** The date on which the schedule expected this dose, for a row of "Fill from schedule". */
  scheduledDate: optionalText,
  /** The row of the same visit whose date this row follows. */
  dateSourceRowId: optionalText,
  /** Null while the number is computed from the earlier doses. */
  doseNumber: v.nullable(v.number()),
  lot: v.string(),
  clinic: v.string(),
  notes: v.string(),
  /** The file's status text, until the user confirms that it means the dose was given. */
  unknownStatus: optionalText,
  /** The page that was in view when the row was last edited. */
  attachmentId: optionalText,
});

/** A photographed page; dimensions are in pixels. */
const draftPageSchema = v.object({
  attachmentId: v.string(),
  width: v.number(),
  height: v.number(),
});

export const importDraftSchema = v.object({
  rows: v.array(draftRowSchema),
  /** The order in which numeric dates are read; null while a file leaves it open. */
  dateOrder: v.nullable(v.picklist(DATE_ORDERS)),
  pages: v.array(draftPageSchema),
});

export type ImportDraft = v.InferOutput<typeof importDraftSchema>;
export type DraftRow = v.InferOutput<typeof draftRowSchema>;
export type DraftPage = v.InferOutput<typeof draftPageSchema>;
export type RowVaccine = Pick<DraftRow, 'vaccineText' | 'vaccineId' | 'diseaseIds'>;

export function createDraftRow(fields: Partial<DraftRow> & Pick<DraftRow, 'id'>): DraftRow {
  return {
    vaccineText: '',
    vaccineId: null,
    diseaseIds: [],
    dateText: '',
    scheduledDate: null,
    dateSourceRowId: null,
    doseNumber: null,
    lot: '',
    clinic: '',
    notes: '',
    unknownStatus: null,
    attachmentId: null,
    ...fields,
  };
}

export function hasVaccine(row: RowVaccine): boolean {
  return row.diseaseIds.length > 0;
}

export function isBlankRow(row: DraftRow): boolean {
  return !hasVaccine(row) && row.vaccineText.trim() === '' && row.dateText.trim() === '';
}

export function updateRow(
  rows: readonly DraftRow[],
  rowId: string,
  fields: Partial<DraftRow>,
): DraftRow[] {
  return rows.map((row) => (row.id === rowId ? { ...row, ...fields } : row));
}

/** Sets the row's date, and that of the rows of its scheduled visit that have none of their own. */
export function setRowDate(rows: readonly DraftRow[], rowId: string, dateText: string): DraftRow[] {
  const editedRow = rows.find(({ id }) => id === rowId);
  return rows.map((row) => {
    if (row === editedRow) return { ...row, dateText, dateSourceRowId: null };
    const isSameVisit =
      row.scheduledDate !== null && row.scheduledDate === editedRow?.scheduledDate;
    const isFollower = row.dateSourceRowId === rowId || (isSameVisit && row.dateText === '');
    return isFollower
      ? { ...row, dateText, dateSourceRowId: rowId, attachmentId: editedRow?.attachmentId ?? null }
      : row;
  });
}

/** Sets the row's vaccine, and that of the other unidentified rows that have the same name. */
export function setRowVaccine(
  rows: readonly DraftRow[],
  rowId: string,
  vaccine: RowVaccine,
  unknownName: string,
): DraftRow[] {
  return rows.map((row) => {
    const hasSameName = unknownName !== '' && !hasVaccine(row) && row.vaccineText === unknownName;
    return row.id === rowId || hasSameName ? { ...row, ...vaccine } : row;
  });
}

/** Marks every row with the unknown `status` as given. */
export function confirmStatus(rows: readonly DraftRow[], status: string): DraftRow[] {
  return rows.map((row) => (row.unknownStatus === status ? { ...row, unknownStatus: null } : row));
}

/** Replaces a page with its edited copy, or removes it if `replacement` is null. */
export function replacePage(
  draft: ImportDraft,
  attachmentId: string,
  replacement: DraftPage | null,
): ImportDraft {
  return {
    ...draft,
    pages: draft.pages.flatMap((page) =>
      page.attachmentId === attachmentId ? (replacement ?? []) : page,
    ),
    rows: draft.rows.map((row) =>
      row.attachmentId === attachmentId
        ? { ...row, attachmentId: replacement?.attachmentId ?? null }
        : row,
    ),
  };
}
