import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';

import type { Dose, Reaction } from './record_types';

export interface DoseMerge {
  dose: Dose[];
  reaction: Reaction[];
}

function sortById(doses: readonly Dose[]): Dose[] {
  return [...doses].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Equal for doses given on one day against the same diseases. */
function getVisitKey(dose: Dose): string {
  return [dose.dateGiven, ...[...dose.diseaseIds].sort()].join();
}

/** Returns `vaccineId` followed by the generic entries that include it. */
function listIncludingIds(vaccineId: string, catalogue: Catalogue): string[] {
  const genericId = findVaccine(catalogue, vaccineId)?.genericId;
  return genericId && genericId !== vaccineId
    ? [vaccineId, ...listIncludingIds(genericId, catalogue)]
    : [vaccineId];
}

/** A brand matches its generic entry. Oral and injected polio vaccine, given together, do not match. */
function isSameVaccine(first: Dose, second: Dose, catalogue: Catalogue): boolean {
  if (first.vaccineId === null || second.vaccineId === null) {
    return (
      first.vaccineId === second.vaccineId &&
      first.customVaccineName?.toLowerCase() === second.customVaccineName?.toLowerCase()
    );
  }
  return (
    listIncludingIds(first.vaccineId, catalogue).includes(second.vaccineId) ||
    listIncludingIds(second.vaccineId, catalogue).includes(first.vaccineId)
  );
}

/** Returns the groups of one profile's live `doses` that record the same shot, lowest id first. */
export function findDuplicateDoses(doses: readonly Dose[], catalogue: Catalogue): Dose[][] {
  const groupsByVisit = new Map<string, Dose[][]>();
  for (const dose of sortById(doses)) {
    const visitKey = getVisitKey(dose);
    const groups = groupsByVisit.get(visitKey) ?? [];
    const group = groups.find((members) =>
      members.every((member) => isSameVaccine(member, dose, catalogue)),
    );
    if (group) {
      group.push(dose);
    } else {
      groupsByVisit.set(visitKey, [...groups, [dose]]);
    }
  }
  return [...groupsByVisit.values()].flat().filter((group) => group.length > 1);
}

/** Cuts nothing: the store refuses a merge whose notes exceed the limit. */
function joinNotes(first: string | null, second: string | null): string | null {
  if (!first || !second || first.includes(second)) {
    return first || second;
  }
  return `${first}\n${second}`;
}

function fillMissingFields(survivor: Dose, duplicate: Dose, catalogue: Catalogue): Dose {
  const isDuplicateMoreSpecific =
    duplicate.vaccineId !== null &&
    listIncludingIds(duplicate.vaccineId, catalogue).some((id) => id === survivor.vaccineId);
  const conflictingValues = (['lot', 'clinic'] as const)
    .filter((field) => survivor[field] !== null && survivor[field] !== duplicate[field])
    .map((field) => duplicate[field]);
  return {
    ...survivor,
    vaccineId: isDuplicateMoreSpecific ? duplicate.vaccineId : survivor.vaccineId,
    validUntil: survivor.validUntil ?? duplicate.validUntil,
    lot: survivor.lot ?? duplicate.lot,
    clinic: survivor.clinic ?? duplicate.clinic,
    attachmentId: survivor.attachmentId ?? duplicate.attachmentId,
    notes: [duplicate.notes, ...conflictingValues].reduce(joinNotes, survivor.notes),
  };
}

/**
 * Returns the records to save. The dose with the lowest id survives, so that every device makes
 * the same choice; it receives the others' reactions and the details that it lacks. A different lot
 * number or clinic moves to its notes.
 */
export function mergeDoses(
  doses: readonly Dose[],
  reactions: readonly Reaction[],
  catalogue: Catalogue,
): DoseMerge {
  const [survivor, ...duplicates] = sortById(doses);
  if (survivor === undefined || duplicates.length === 0) {
    return { dose: [], reaction: [] };
  }
  return {
    dose: [
      duplicates.reduce((merged, dose) => fillMissingFields(merged, dose, catalogue), survivor),
      ...duplicates.map((dose) => ({ ...dose, deleted: true })),
    ],
    reaction: reactions
      .filter((reaction) => !reaction.deleted)
      .filter((reaction) => duplicates.some((dose) => dose.id === reaction.doseId))
      .map((reaction) => ({ ...reaction, doseId: survivor.id })),
  };
}

/**
 * Returns the live reactions of merged-away doses, moved to the surviving dose. They arise when one
 * device adds a reaction while another merges. `doses` are one profile's, tombstones included.
 */
export function moveOrphanedReactions(
  doses: readonly Dose[],
  reactions: readonly Reaction[],
): Reaction[] {
  const deletedDoses = new Map(doses.filter((dose) => dose.deleted).map((dose) => [dose.id, dose]));
  return reactions.flatMap((reaction) => {
    const deletedDose = deletedDoses.get(reaction.doseId);
    if (reaction.deleted || deletedDose === undefined) {
      return [];
    }
    const visitKey = getVisitKey(deletedDose);
    const candidates = sortById(
      doses.filter((dose) => !dose.deleted && getVisitKey(dose) === visitKey),
    );
    const survivor =
      candidates.find((dose) => dose.vaccineId === deletedDose.vaccineId) ?? candidates[0];
    return survivor ? [{ ...reaction, doseId: survivor.id }] : [];
  });
}
