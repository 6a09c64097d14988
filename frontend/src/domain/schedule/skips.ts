import { v5 as createNameBasedUuid } from 'uuid';

import { findDisease } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { SKIP_REASONS } from '@/domain/records/record_schemas';
import type { Skip, SkipReason } from '@/domain/records/record_types';

import type { SkipTarget } from './schedule_types';

/** Stored skip ids derive from this value, so it must never change. */
const SKIP_ID_NAMESPACE = '7d0c5b1e-3f0a-4c7e-9a54-2b8f6e1d9c30';

export type SkipFields = Omit<Skip, 'updatedAt' | 'deleted'>;

/** The same on every device, in every country and with every dataset version. */
export function getSkipId(profileId: string, target: SkipTarget): string {
  const name = [profileId, target.diseaseId, target.doseNumber, target.occurrence ?? ''].join('/');
  return createNameBasedUuid(name, SKIP_ID_NAMESPACE);
}

export function createSkipFields(
  profileId: string,
  target: SkipTarget,
  reason: SkipReason,
  notes: string | null = null,
): SkipFields {
  const { diseaseId, doseNumber, occurrence } = target;
  const id = getSkipId(profileId, target);
  return { id, profileId, diseaseId, doseNumber, occurrence, reason, notes };
}

export function hasHadDisease(skips: readonly Skip[], diseaseId: string): boolean {
  return skips.some((skip) => skip.diseaseId === diseaseId && skip.reason === 'had_disease');
}

export function listLastingImmunityDiseaseIds(
  catalogue: Catalogue,
  diseaseIds: readonly string[],
): string[] {
  return diseaseIds.filter((diseaseId) => findDisease(catalogue, diseaseId)?.hasLastingImmunity);
}

/** `had_disease` is offered only if one of `diseaseIds` gives lasting immunity. */
export function listSkipReasons(catalogue: Catalogue, diseaseIds: readonly string[]): SkipReason[] {
  const hasLastingImmunity = listLastingImmunityDiseaseIds(catalogue, diseaseIds).length > 0;
  return SKIP_REASONS.filter((reason) => reason !== 'had_disease' || hasLastingImmunity);
}
