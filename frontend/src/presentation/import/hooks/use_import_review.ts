import { useMemo, useState } from 'react';

import {
  createDraftRow,
  isBlankRow,
  updateRow,
  type DraftRow,
  type ImportDraft,
} from '@/domain/import/import_draft';
import { createImportedDoses, fillRecordedDoses } from '@/domain/import/imported_doses';
import { needsInput, reviewRows, type ReviewedRow } from '@/domain/import/row_review';
import { createId } from '@/domain/records/record_ids';
import type { Dose, ProfileRecords } from '@/domain/records/record_types';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';
import { useUserId } from '@/store/hooks/session_hooks';

import type { UpdateDraft } from './use_paper_draft';

interface ImportReviewOptions {
  records: ProfileRecords;
  source: Dose['source'];
  draft: ImportDraft;
  updateDraft: UpdateDraft;
  /** The page in view, which becomes the photo of the row that is edited. */
  attachmentId?: string;
}

export interface ImportReview {
  records: ProfileRecords;
  source: Dose['source'];
  draft: ImportDraft;
  reviewedRows: readonly ReviewedRow[];
  /** The rows that have content but cannot be saved yet. */
  unfinishedRows: readonly ReviewedRow[];
  /** The doses that a save would add. */
  doses: readonly Dose[];
  /** The recorded doses to which a save would add a lot, clinic or notes. */
  filledDoses: readonly Dose[];
  /** True if there are rows and each of them duplicates a recorded dose. */
  isAllRecorded: boolean;
  /** The row whose editor is open. */
  activeRowId: string | null;
  /** Opens a row, or closes the open one, and drops the blank rows. */
  activateRow: (rowId: string | null) => void;
  /** Appends rows, by default one blank row, and opens the first of them. */
  addRows: (rows?: readonly DraftRow[]) => void;
  editRows: (getNextRows: (rows: readonly DraftRow[]) => DraftRow[]) => void;
}

/** The state of the review list that paper and digital imports share. */
export function useImportReview(options: ImportReviewOptions): ImportReview {
  const { records, source, draft, updateDraft, attachmentId = null } = options;
  const dataset = useDataset();
  const today = useToday();
  const userId = useUserId();
  const [activeRowId, setActiveRowId] = useState<string | null>(null);

  const { reviewedRows, doses, filledDoses } = useMemo(() => {
    const rows = reviewRows(draft, {
      catalogue: dataset.getCatalogue(),
      today,
      birthDate: records.profile.birthDate,
      diedOn: records.profile.diedOn,
      recordedDoses: records.doses,
    });
    const context = { records, dataset, today, source, userId };
    return {
      reviewedRows: rows,
      doses: createImportedDoses(rows, context),
      filledDoses: fillRecordedDoses(rows, context),
    };
  }, [draft, records, dataset, today, source, userId]);

  function updateRows(getNextRows: (rows: readonly DraftRow[]) => DraftRow[]): void {
    updateDraft((current) => ({ ...current, rows: getNextRows(current.rows) }));
  }

  return {
    records,
    source,
    draft,
    reviewedRows,
    unfinishedRows: reviewedRows.filter(needsInput),
    doses,
    filledDoses,
    isAllRecorded:
      reviewedRows.length > 0 && reviewedRows.every(({ status }) => status === 'duplicate'),
    activeRowId,
    activateRow: (rowId) => {
      updateRows((rows) => rows.filter((row) => row.id === rowId || !isBlankRow(row)));
      setActiveRowId(rowId);
    },
    addRows: (newRows = [createDraftRow({ id: createId() })]) => {
      updateRows((rows) => [...rows.filter((row) => !isBlankRow(row)), ...newRows]);
      setActiveRowId(newRows[0]?.id ?? null);
    },
    editRows: (getNextRows) =>
      updateRows((rows) => getNextRows(updateRow(rows, activeRowId ?? '', { attachmentId }))),
  };
}
