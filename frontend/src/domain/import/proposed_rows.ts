import {
  findGenericVaccine,
  findVaccine,
  hasSameDiseases,
} from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue, Vaccine } from '@/domain/catalogue/catalogue_model';
import type { Dose } from '@/domain/records/record_types';
import { listPastVaccines, type PastVaccine } from '@/domain/schedule/past_vaccines';

import { createDraftRow, type DraftRow } from './import_draft';
import type { DoseContext } from './imported_doses';

/**
 * Returns a row without a date for each dose that the schedule expected by today, unless it has a
 * date in the records, is among `readyDoses`, or was proposed before.
 */
export function proposeRows(
  draftRows: readonly DraftRow[],
  readyDoses: readonly Dose[],
  context: Pick<DoseContext, 'records' | 'dataset' | 'today'> & { createRowId(): string },
): DraftRow[] {
  const { records, dataset, today } = context;
  const doses = [...records.doses, ...readyDoses];
  return listPastVaccines({ ...records, doses, skips: [] }, dataset, today)
    .filter(({ wasOffered, isRecorded }) => wasOffered && !isRecorded)
    .map((pastVaccine) => {
      const vaccine = selectVaccine(pastVaccine, dataset.getCatalogue());
      return createDraftRow({
        id: context.createRowId(),
        vaccineId: vaccine?.id ?? null,
        diseaseIds: vaccine?.diseaseIds ?? [],
        scheduledDate: pastVaccine.dueDate,
      });
    })
    .filter((proposedRow) => !draftRows.some((row) => isSameProposal(row, proposedRow)));
}

/** An older cohort was offered only some of the diseases in today's combination. */
function selectVaccine(
  { vaccineId, diseaseIds }: PastVaccine,
  catalogue: Catalogue,
): Vaccine | undefined {
  const vaccine = findVaccine(catalogue, vaccineId);
  if (vaccine && hasSameDiseases(vaccine.diseaseIds, diseaseIds)) return vaccine;
  return findGenericVaccine(catalogue, diseaseIds, vaccine?.target) ?? vaccine;
}

function isSameProposal(first: DraftRow, second: DraftRow): boolean {
  return (
    first.scheduledDate === second.scheduledDate &&
    hasSameDiseases(first.diseaseIds, second.diseaseIds)
  );
}
