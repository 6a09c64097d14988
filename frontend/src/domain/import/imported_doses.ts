import type { Dataset } from '@/domain/dataset/dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { findDuplicateDoses } from '@/domain/records/duplicate_doses';
import type { Dose, ProfileRecords } from '@/domain/records/record_types';
import { checkNewDoses } from '@/domain/schedule/check_dose';
import { groupBy } from '@/domain/utils/group_by';

import type { DraftRow } from './import_draft';
import type { ReviewedRow } from './row_review';

const FILLABLE_FIELDS = ['lot', 'clinic', 'notes'] as const;

export interface DoseContext {
  records: ProfileRecords;
  dataset: Dataset;
  today: CalendarDate;
  source: Dose['source'];
  userId: string | null;
}

/**
 * Returns a dose for each ready row. The schedule engine evaluates them together with the recorded
 * doses, so that numbers and interval warnings do not depend on the order of the rows.
 */
export function createImportedDoses(rows: readonly ReviewedRow[], context: DoseContext): Dose[] {
  const { records, dataset, today } = context;
  const readyRows = rows.flatMap(({ row, status, date }) =>
    status === 'ready' && date !== null ? [{ row, dose: createDose(row, date, context) }] : [],
  );
  const drafts = readyRows.map(({ dose }) => dose);
  return checkNewDoses(records, dataset, today, drafts).map(({ dose }, index) => ({
    ...dose,
    doseNumber: readyRows[index]?.row.doseNumber ?? dose.doseNumber,
  }));
}

/**
 * Returns the recorded doses whose empty lot, clinic or notes a duplicate row fills. The row must be
 * mergeable with the dose, so the lot of a "Hib" row never goes to a 6-in-1.
 */
export function fillRecordedDoses(rows: readonly ReviewedRow[], context: DoseContext): Dose[] {
  const catalogue = context.dataset.getCatalogue();
  const rowDoses = rows.flatMap(({ row, status, date }) =>
    status === 'duplicate' && date !== null ? createDose(row, date, context) : [],
  );
  const rowDosesByDate = groupBy(rowDoses, ({ dateGiven }) => dateGiven);
  return context.records.doses.flatMap((dose) => {
    const duplicates = (rowDosesByDate.get(dose.dateGiven) ?? []).filter(
      (rowDose) => findDuplicateDoses([dose, rowDose], catalogue).length > 0,
    );
    const filledEntries = FILLABLE_FIELDS.flatMap((field) => {
      const value = duplicates.find((rowDose) => rowDose[field])?.[field];
      return value && !dose[field] ? [[field, value] as const] : [];
    });
    return filledEntries.length > 0 ? { ...dose, ...Object.fromEntries(filledEntries) } : [];
  });
}

function createDose(row: DraftRow, dateGiven: CalendarDate, context: DoseContext): Dose {
  return {
    id: row.id,
    // The store stamps the time when it saves the dose.
    updatedAt: '',
    deleted: false,
    profileId: context.records.profile.id,
    vaccineId: row.vaccineId,
    customVaccineName: row.vaccineId === null ? row.vaccineText : null,
    diseaseIds: row.diseaseIds,
    // The lowest number lets the dose replace any undated one that its date fits.
    doseNumber: row.doseNumber ?? 0,
    dateGiven,
    validUntil: null,
    lot: row.lot || null,
    clinic: row.clinic || null,
    notes: row.notes || null,
    source: context.source,
    attachmentId: row.attachmentId,
    intervalWarning: false,
    createdBy: context.userId,
    mergedIntoId: null,
  };
}
