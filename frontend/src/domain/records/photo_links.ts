import * as v from 'valibot';

import { createSurvivorLookup } from './duplicate_doses';
import type { Dose } from './record_types';

export const photoLinkSchema = v.object({ attachmentId: v.string(), doseId: v.string() });

/** Associates a photo with a dose on one device. A synced dose holds only one `attachmentId`. */
export type PhotoLink = v.InferOutput<typeof photoLinkSchema>;

/**
 * Returns the photo ids of each live dose by dose id, including those of the doses that were merged
 * into it. `doses` are one profile's, tombstones included.
 */
export function groupPhotoIds(
  doses: readonly Dose[],
  links: readonly PhotoLink[],
): Map<string, Set<string>> {
  const findSurvivor = createSurvivorLookup(doses);
  const references = doses.map(({ id, attachmentId }) => ({ doseId: id, attachmentId }));
  const photoIdsByDose = new Map<string, Set<string>>();
  for (const { doseId, attachmentId } of [...references, ...links]) {
    const survivor = findSurvivor(doseId);
    if (survivor && attachmentId !== null) {
      const photoIds = photoIdsByDose.get(survivor.id) ?? new Set();
      photoIdsByDose.set(survivor.id, photoIds.add(attachmentId));
    }
  }
  return photoIdsByDose;
}
