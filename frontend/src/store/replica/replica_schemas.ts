import * as v from 'valibot';

import { RECORD_SCHEMAS, ROLES } from '@/domain/records/record_schemas';
import type { RecordOfType, RecordType } from '@/domain/records/record_types';

/** In push order: a record's parents have earlier types. */
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export const REJECTION_CODES = [
  'invalid_record',
  'parent_missing',
  'profile_limit_reached',
  'record_limit_reached',
] as const;

export type RejectionCode = (typeof REJECTION_CODES)[number];
export type SyncedRecord = RecordOfType<RecordType>;

export interface TypedRecord {
  type: RecordType;
  record: SyncedRecord;
}

function createEntrySchema(type: RecordType) {
  const recordSchema: v.GenericSchema<unknown, SyncedRecord> = RECORD_SCHEMAS[type];
  return v.object({
    type: v.literal(type),
    id: v.string(),
    /** The last version that the server confirmed. */
    serverRecord: v.nullable(recordSchema),
    /** True if the server lost `serverRecord` in a database restore. */
    needsUpload: v.boolean(),
    /** An edit that the server has not accepted. It is pending unless it has a `rejectionCode`. */
    change: v.nullable(
      v.object({
        id: v.string(),
        record: recordSchema,
        isRestore: v.boolean(),
        rejectionCode: v.nullable(v.picklist(REJECTION_CODES)),
      }),
    ),
  });
}

type EntrySchema = ReturnType<typeof createEntrySchema>;

const ENTRY_SCHEMAS = new Map<unknown, EntrySchema>(
  RECORD_TYPES.map((type) => [type, createEntrySchema(type)]),
);

/** Selects the schema by `type`. `v.variant` would try each type in turn, for every stored record. */
export const recordEntrySchema = v.lazy(
  (input) => ENTRY_SCHEMAS.get((input as { type?: unknown } | null)?.type) ?? v.never(),
);

const familySummarySchema = v.object({
  id: v.string(),
  name: v.string(),
  country: v.string(),
  role: v.picklist(ROLES),
});

const memberSchema = v.object({
  userId: v.string(),
  displayName: v.string(),
  email: v.string(),
  role: v.picklist(ROLES),
  joinedAt: v.string(),
});

export const replicaMetadataSchema = v.object({
  /** The family record, once pulled, overrides `name` and `country`. */
  summary: familySummarySchema,
  members: v.array(memberSchema),
  cursor: v.nullable(v.string()),
  epoch: v.nullable(v.string()),
  /** True between the pages of a pull. */
  hasMorePages: v.boolean(),
  /** Device time of the last complete pull, in epoch milliseconds. */
  lastSyncedAt: v.nullable(v.number()),
  erasedProfileIds: v.array(v.string()),
});

/** A record with its sync state. At least one of `serverRecord` and `change` is set. */
export type RecordEntry = v.InferOutput<typeof recordEntrySchema>;
export type FamilySummary = v.InferOutput<typeof familySummarySchema>;
export type Member = v.InferOutput<typeof memberSchema>;
export type ReplicaMetadata = v.InferOutput<typeof replicaMetadataSchema>;
