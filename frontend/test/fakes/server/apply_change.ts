import * as v from 'valibot';

import { LIMITS } from '@/domain/records/limits';
import type { RecordType } from '@/domain/records/record_types';
import { RECORD_TYPES, type RejectionCode } from '@/store/replica/replica_schemas';

import { getRowKey, type FamilyRow, type RecordRow, type WireRecord } from './database';
import { validateRecord } from './record_validation';
import { uuidSchema } from './routing';

export const changeSchema = v.object({
  changeId: uuidSchema,
  type: v.string(),
  record: v.record(v.string(), v.unknown()),
  restore: v.optional(v.boolean(), false),
});

export type Change = v.InferOutput<typeof changeSchema>;

export interface Outcome {
  status: 'applied' | 'superseded' | 'rejected' | 'erased';
  code: RejectionCode | null;
  field: string | null;
}

interface PushContext {
  family: FamilyRow;
  userId: string;
  now: number;
}

const typedChangeSchema = v.object({
  ...changeSchema.entries,
  type: v.picklist(RECORD_TYPES),
  record: v.looseObject({ id: uuidSchema, updatedAt: v.pipe(v.string(), v.isoTimestamp()) }),
});

type TypedChange = v.InferOutput<typeof typedChangeSchema>;

const IMMUTABLE_FIELDS = ['createdAt', 'createdBy', 'ownerId'];

const createOutcome = (status: Outcome['status']): Outcome => ({ status, code: null, field: null });

function createRejection(code: RejectionCode, field: string | null = null): Outcome {
  return { status: 'rejected', code, field };
}

function findRow(family: FamilyRow, type: RecordType, id: unknown): RecordRow | undefined {
  return family.rows.get(getRowKey(type, String(id)));
}

function mergeFields({ type, record }: TypedChange, stored: WireRecord | null, userId: string) {
  if (stored === null) {
    return { createdBy: userId, ...record };
  }
  const keptNames = type === 'family' ? [...IMMUTABLE_FIELDS, 'deleted'] : IMMUTABLE_FIELDS;
  const keptFields = Object.fromEntries(keptNames.map((name) => [name, stored[name]]));
  return { ...stored, ...record, ...keptFields };
}

function clampTimestamp(updatedAt: string, row: RecordRow | undefined, now: number): string {
  const latestTime = row ? Math.max(now, Date.parse(row.record.updatedAt) + 1) : now;
  return new Date(Math.min(Date.parse(updatedAt), latestTime)).toISOString();
}

function findMissingParent(family: FamilyRow, record: WireRecord): string | null {
  if ('profileId' in record && !findRow(family, 'profile', record.profileId)) {
    return 'profileId';
  }
  if (
    'doseId' in record &&
    findRow(family, 'dose', record.doseId)?.record.profileId !== record.profileId
  ) {
    return 'doseId';
  }
  const profileIds = (record.profileIds ?? []) as string[];
  return profileIds.some((id) => !findRow(family, 'profile', id)) ? 'profileIds' : null;
}

function findExceededLimit(
  family: FamilyRow,
  type: RecordType,
  record: WireRecord,
): RejectionCode | null {
  if (family.rows.size < LIMITS.profilesPerFamily) {
    return null;
  }
  const countLiveRows = (isCounted: (row: RecordRow) => boolean): number =>
    [...family.rows.values()].filter((row) => row.record.deleted === false && isCounted(row))
      .length;
  if (type === 'profile') {
    const isFull = countLiveRows((row) => row.type === 'profile') >= LIMITS.profilesPerFamily;
    return isFull ? 'profile_limit_reached' : null;
  }
  const isFull =
    'profileId' in record &&
    countLiveRows((row) => row.record.profileId === record.profileId) >= LIMITS.recordsPerProfile;
  return isFull ? 'record_limit_reached' : null;
}

/** Applies last-write-wins, the restore rule, the parent checks and the limits to a valid record. */
function writeRecord(
  { family, now }: PushContext,
  change: TypedChange,
  record: WireRecord,
): Outcome {
  const { type, changeId } = change;
  const row = findRow(family, type, record.id);
  if (row && record.updatedAt + changeId <= row.record.updatedAt + row.changeId) {
    return createOutcome(row.isErased ? 'erased' : 'superseded');
  }
  const becomesLive = !record.deleted && row?.record.deleted !== false;
  if (type === 'profile' && row && becomesLive && !change.restore) {
    return createOutcome('superseded');
  }
  const missingParent = findMissingParent(family, record);
  if (missingParent) {
    return createRejection('parent_missing', missingParent);
  }
  const exceededLimit = becomesLive && findExceededLimit(family, type, record);
  if (exceededLimit) {
    return createRejection(exceededLimit);
  }
  const deletedAt = record.deleted ? (row?.deletedAt ?? now) : null;
  const revision = ++family.revision;
  const newRow = { type, record, changeId, revision, deletedAt, isErased: false };
  family.rows.set(getRowKey(type, record.id), newRow);
  if (Date.parse(change.record.updatedAt) > now) {
    family.clampedChangeIds.add(changeId);
  }
  return createOutcome('applied');
}

function applyTypedChange(context: PushContext, change: TypedChange): Outcome {
  const { family, userId, now } = context;
  const { type, record } = change;
  const row = findRow(family, type, record.id);
  const isStoredVersion = row?.changeId === change.changeId && !row.isErased;
  if (isStoredVersion || family.clampedChangeIds.has(change.changeId)) {
    return createOutcome('applied');
  }
  if (findRow(family, 'profile', type === 'profile' ? record.id : record.profileId)?.isErased) {
    return createOutcome('erased');
  }
  const stored = row && !row.isErased ? row.record : null;
  const validation = validateRecord(type, mergeFields(change, stored, userId));
  if ('invalidField' in validation) {
    return createRejection('invalid_record', validation.invalidField);
  }
  if (stored && stored.profileId !== validation.record.profileId) {
    return createRejection('invalid_record', 'profileId');
  }
  const updatedAt = clampTimestamp(record.updatedAt, row, now);
  return writeRecord(context, change, { ...validation.record, updatedAt });
}

export function applyChange(context: PushContext, change: Change): Outcome {
  const result = v.safeParse(typedChangeSchema, change);
  if (!result.success) {
    return createRejection('invalid_record', String(result.issues[0].path?.at(-1)?.key));
  }
  if (change.type === 'family' && result.output.record.id !== context.family.id) {
    return createRejection('invalid_record', 'id');
  }
  return applyTypedChange(context, result.output);
}
