import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';

import type { Dose, Reaction } from './record_types';

export interface DoseMerge {
  dose: Dose[];
  reaction: Reaction[];
}

const SINGLE_VALUE_FIELDS = ['doseNumber', 'validUntil', 'lot', 'clinic'] as const;

export interface MergeOptions {
  isLocalPhoto?: (attachmentId: string) => boolean;
  /** Returns the line of the notes that holds a conflicting `value`; by default `value` itself. */
  describeValue?: (field: (typeof SINGLE_VALUE_FIELDS)[number], value: string) => string;
}

function sortById(doses: readonly Dose[]): Dose[] {
  return [...doses].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Equal for doses given on one day against the same diseases. */
function getVisitKey(dose: Pick<Dose, 'diseaseIds' | 'dateGiven'>): string {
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
  if (!first || !second) return first || second;
  const hasSameLines = `\n${first}\n`.includes(`\n${second}\n`);
  return hasSameLines ? first : `${first}\n${second}`;
}

function combineDoses(
  doses: readonly [Dose, ...Dose[]],
  catalogue: Catalogue,
  { isLocalPhoto = () => false, describeValue = (_field, value) => value }: MergeOptions,
): Dose {
  function listValues<Field extends keyof Dose>(field: Field): NonNullable<Dose[Field]>[] {
    return doses.map((dose) => dose[field]).filter((value) => value !== null);
  }
  const [survivor] = doses;
  const details = {
    doseNumber: Math.min(...listValues('doseNumber')),
    // The earlier expiry date cannot make a booster late.
    validUntil: listValues('validUntil').sort()[0] ?? null,
    lot: listValues('lot')[0] ?? null,
    clinic: listValues('clinic')[0] ?? null,
  };
  const otherValues = SINGLE_VALUE_FIELDS.flatMap((field) =>
    listValues(field)
      .filter((value) => value !== details[field])
      .map((value) => describeValue(field, String(value))),
  );
  const photoIds = listValues('attachmentId');
  return {
    ...survivor,
    ...details,
    vaccineId: listValues('vaccineId').reduce(
      (keptId, id) =>
        listIncludingIds(id, catalogue).some((other) => other === keptId) ? id : keptId,
      survivor.vaccineId,
    ),
    // This device links its own photos, so the synced reference is kept for another device's.
    attachmentId: photoIds.find((id) => !isLocalPhoto(id)) ?? photoIds[0] ?? null,
    notes: [...listValues('notes'), ...otherValues].reduce(joinNotes, null),
  };
}

/**
 * Returns the records to save, the survivor first. The dose with the lowest id survives, so that
 * every device makes the same choice; it receives the others' reactions and details. Of conflicting
 * values it keeps one and appends the others to its notes. An edit can arrive after the merge was
 * offered, so only the first group of `doses` that are still duplicates is merged.
 */
export function mergeDoses(
  doses: readonly Dose[],
  reactions: readonly Reaction[],
  catalogue: Catalogue,
  options: MergeOptions = {},
): DoseMerge {
  const [survivor, ...duplicates] = findDuplicateDoses(doses, catalogue)[0] ?? [];
  if (survivor === undefined) {
    return { dose: [], reaction: [] };
  }
  return {
    dose: [
      combineDoses([survivor, ...duplicates], catalogue, options),
      ...duplicates.map((dose) => ({ ...dose, deleted: true })),
    ],
    reaction: reactions
      .filter((reaction) => !reaction.deleted)
      .filter((reaction) => duplicates.some((dose) => dose.id === reaction.doseId))
      .map((reaction) => ({ ...reaction, doseId: survivor.id })),
  };
}

/** Returns the live dose of `doses` that records the same shot as `deletedDose`, if there is one. */
export function findSurvivingDose(
  deletedDose: Pick<Dose, 'vaccineId' | 'diseaseIds' | 'dateGiven'>,
  doses: readonly Dose[],
): Dose | undefined {
  const visitKey = getVisitKey(deletedDose);
  const candidates = sortById(
    doses.filter((dose) => !dose.deleted && getVisitKey(dose) === visitKey),
  );
  return candidates.find((dose) => dose.vaccineId === deletedDose.vaccineId) ?? candidates[0];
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
    const survivor = findSurvivingDose(deletedDose, doses);
    return survivor ? [{ ...reaction, doseId: survivor.id }] : [];
  });
}
