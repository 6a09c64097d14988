import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';

import type { Dose, Reaction } from './record_types';

export interface DoseMerge {
  dose: Dose[];
  reaction: Reaction[];
}

const SINGLE_VALUE_FIELDS = ['doseNumber', 'validUntil', 'lot', 'clinic'] as const;

export interface MergeOptions {
  /** Returns the line of the notes that holds a conflicting `value`; by default `value` itself. */
  describeValue?: (field: (typeof SINGLE_VALUE_FIELDS)[number], value: string) => string;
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
  if (!first || !second) return first || second;
  const hasSameLines = `\n${first}\n`.includes(`\n${second}\n`);
  return hasSameLines ? first : `${first}\n${second}`;
}

function combineDoses(
  doses: readonly [Dose, ...Dose[]],
  catalogue: Catalogue,
  { describeValue = (_field, value) => value }: MergeOptions,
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
  return {
    ...survivor,
    ...details,
    vaccineId: listValues('vaccineId').reduce(
      (keptId, id) =>
        listIncludingIds(id, catalogue).some((other) => other === keptId) ? id : keptId,
      survivor.vaccineId,
    ),
    notes: [...listValues('notes'), ...otherValues].reduce(joinNotes, null),
  };
}

/** The server keeps this tombstone as long as the survivor, so it holds no copy of the free text. */
function createMergeTombstone(dose: Dose, mergedIntoId: string): Dose {
  return { ...dose, deleted: true, mergedIntoId, lot: null, clinic: null, notes: null };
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
      ...duplicates.map((dose) => createMergeTombstone(dose, survivor.id)),
    ],
    reaction: reactions
      .filter((reaction) => !reaction.deleted)
      .filter((reaction) => duplicates.some((dose) => dose.id === reaction.doseId))
      .map((reaction) => ({ ...reaction, doseId: survivor.id })),
  };
}

/**
 * Returns a function that resolves a dose id to a live dose: the dose itself, or the last survivor of
 * its merges. It returns undefined if that dose was deleted. `doses` include the tombstones.
 */
export function createSurvivorLookup(doses: readonly Dose[]): (doseId: string) => Dose | undefined {
  const dosesById = new Map(doses.map((dose) => [dose.id, dose]));
  return (doseId) => {
    let dose = dosesById.get(doseId);
    // A survivor has the lower id; the comparison ends a cycle in invalid data.
    while (dose?.deleted && dose.mergedIntoId !== null && dose.mergedIntoId < dose.id) {
      dose = dosesById.get(dose.mergedIntoId);
    }
    return dose?.deleted ? undefined : dose;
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
  const findSurvivor = createSurvivorLookup(doses);
  return reactions.flatMap((reaction) => {
    const doseId = findSurvivor(reaction.doseId)?.id ?? reaction.doseId;
    return reaction.deleted || doseId === reaction.doseId ? [] : [{ ...reaction, doseId }];
  });
}
