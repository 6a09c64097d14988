import * as v from 'valibot';

import type { components } from '@/api/schema';
import { RECORD_SCHEMAS } from '@/domain/records/record_schemas';
import type { RecordType } from '@/domain/records/record_types';
import {
  RECORD_TYPES,
  type ReplicaMetadata,
  type TypedRecord,
} from '@/store/replica/replica_schemas';

type SyncResponse = components['schemas']['SyncResponse'];

export interface ChangeResult extends Omit<SyncResponse['results'][number], 'current'> {
  /** The server's version of the record after the change. */
  current: TypedRecord | null;
}

/** A response of `POST /sync`, with only the records and fields that this app knows. */
export interface SyncPage extends Omit<SyncResponse, 'records' | 'results'> {
  records: TypedRecord[];
  results: ChangeResult[];
}

/** Returns null for a type or a value that only a newer app knows. */
function parseRecord({ type, record }: { type: RecordType; record: unknown }): TypedRecord | null {
  if (!RECORD_TYPES.includes(type)) {
    return null;
  }
  const result = v.safeParse(RECORD_SCHEMAS[type], record);
  return result.success ? { type, record: result.output } : null;
}

export function parseSyncPage(response: SyncResponse): SyncPage {
  return {
    ...response,
    records: response.records.map(parseRecord).filter((record) => record !== null),
    results: response.results.map((result) => ({
      ...result,
      current: result.current ? parseRecord(result.current) : null,
    })),
  };
}

export function listErasedProfileIds(pages: readonly SyncPage[]): string[] {
  return pages.flatMap(({ erased }) =>
    erased.filter(({ type }) => type === 'profile').map(({ id }) => id),
  );
}

/** True if the server's database was restored from a backup since the sync that left `metadata`. */
export function isDatabaseRestored({ epoch }: ReplicaMetadata, page: SyncPage): boolean {
  return page.isReset || (epoch !== null && epoch !== page.epoch);
}
