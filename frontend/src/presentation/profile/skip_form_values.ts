import type { TFunction } from 'i18next';
import * as yup from 'yup';

import { LIMITS } from '@/domain/records/limits';
import type { SkipReason } from '@/domain/records/record_types';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { createSkipFields, type SkipFields } from '@/domain/schedule/skips';

import { createTextSchema, trimToNull } from '../forms/text_rules';

export interface SkipFormValues {
  reason: SkipReason | null;
  /** The diseases that the reason `had_disease` refers to. */
  diseaseIds: string[];
  notes: string;
}

export function createSkipSchema(t: TFunction): yup.AnyObjectSchema {
  return yup.object({
    reason: yup.string().required(t('schedule.skip.reasonRequired')),
    diseaseIds: yup.array().when('reason', {
      is: 'had_disease',
      then: (schema) => schema.min(1, t('schedule.skip.diseaseRequired')),
    }),
    notes: createTextSchema(t, LIMITS.noteLength),
  });
}

export function createSkips(
  profileId: string,
  row: ScheduleRow,
  values: SkipFormValues,
): SkipFields[] {
  const { reason, diseaseIds, notes } = values;
  if (reason === null) return [];
  return row.items
    .filter(({ diseaseId }) => reason !== 'had_disease' || diseaseIds.includes(diseaseId))
    .map(({ skipTarget }) => createSkipFields(profileId, skipTarget, reason, trimToNull(notes)));
}
