import * as v from 'valibot';

import { findSurvivingDose } from './duplicate_doses';
import { RECORD_SCHEMAS } from './record_schemas';
import type { Dose } from './record_types';

export const photoLinkSchema = v.object({
  attachmentId: v.string(),
  /** The dose as last seen: the server may have erased its tombstone by this device's next sync. */
  dose: v.pick(RECORD_SCHEMAS.dose, ['id', 'vaccineId', 'diseaseIds', 'dateGiven', 'deleted']),
});

/** Associates a photo with a dose on one device. A synced dose holds only one `attachmentId`. */
export type PhotoLink = v.InferOutput<typeof photoLinkSchema>;

export function createPhotoLink(attachmentId: string, dose: PhotoLink['dose']): PhotoLink {
  const { id, vaccineId, diseaseIds, dateGiven, deleted } = dose;
  return { attachmentId, dose: { id, vaccineId, diseaseIds, dateGiven, deleted } };
}

/** Returns `dose.attachmentId`, followed by the other photos that `links` associate with `dose`. */
export function listPhotoIds(dose: Dose, links: readonly PhotoLink[]): string[] {
  const linkedIds = links.flatMap((link) => (link.dose.id === dose.id ? link.attachmentId : []));
  return [...new Set(dose.attachmentId ? [dose.attachmentId, ...linkedIds] : linkedIds)];
}

/** Keeps the first link of each pair of a photo and a dose. */
export function deduplicateLinks(links: readonly PhotoLink[]): PhotoLink[] {
  const linksByKey = new Map<string, PhotoLink>();
  for (const link of links) {
    const key = `${link.attachmentId}/${link.dose.id}`;
    if (!linksByKey.has(key)) linksByKey.set(key, link);
  }
  return [...linksByKey.values()];
}

/**
 * Returns `links` after a sync. `doses` are all of one profile's, tombstones included. The photos of
 * a newly deleted dose are also linked to its surviving duplicate; an erased dose's links are dropped.
 */
export function reconcilePhotoLinks(
  links: readonly PhotoLink[],
  doses: readonly Dose[],
  localPhotoIds: ReadonlySet<string>,
): PhotoLink[] {
  const dosesById = new Map(doses.map((dose) => [dose.id, dose]));
  // The survivor can have been edited since the merge, so its last seen version matches too.
  const lastSeenDoses = links.flatMap((link) => {
    const dose = dosesById.get(link.dose.id);
    return dose && !dose.deleted ? { ...dose, ...link.dose } : [];
  });

  function findSurvivor(deletedDose: PhotoLink['dose']): Dose | undefined {
    const survivor = findSurvivingDose(deletedDose, [...doses, ...lastSeenDoses]);
    return survivor && dosesById.get(survivor.id);
  }

  // `deleted: false` makes a tombstone that has no link yet count as newly deleted.
  const referenceLinks = doses.flatMap((dose) =>
    dose.attachmentId !== null && localPhotoIds.has(dose.attachmentId)
      ? createPhotoLink(dose.attachmentId, { ...dose, deleted: false })
      : [],
  );
  const nextLinks = deduplicateLinks([...links, ...referenceLinks]).flatMap((link) => {
    const dose = dosesById.get(link.dose.id);
    const isNewlyDeleted = !link.dose.deleted && (dose === undefined || dose.deleted);
    const survivor = isNewlyDeleted ? findSurvivor(dose ?? link.dose) : undefined;
    return [dose, survivor].flatMap((target) =>
      target ? createPhotoLink(link.attachmentId, target) : [],
    );
  });
  return deduplicateLinks(nextLinks);
}
