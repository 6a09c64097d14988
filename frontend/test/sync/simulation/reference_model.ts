import type { RecordType } from '@/domain/records/record_types';
import type { SyncedRecord } from '@/store/replica/replica_schemas';

interface Write {
  deviceIndex: number;
  /** `updatedAt` is the true time of the save, whatever the device's clock showed. */
  record: SyncedRecord;
  isProfileEdit: boolean;
  /** `refused` writes met a viewer's 403 while pending, so they may be lost. */
  state: 'pending' | 'confirmed' | 'refused';
}

/** The log of the saves that devices acknowledged, and the outcomes that the log allows. */
export class ReferenceModel {
  private readonly writesById = new Map<string, Write[]>();

  addWrite(deviceIndex: number, record: SyncedRecord, isProfileEdit: boolean): void {
    const write: Write = { deviceIndex, record, isProfileEdit, state: 'pending' };
    this.writesById.set(record.id, [...(this.writesById.get(record.id) ?? []), write]);
  }

  confirmWrites(deviceIndex: number): void {
    this.settleWrites([...this.writesById.values()].flat(), deviceIndex, 'confirmed');
  }

  refuseWrites(deviceIndex: number, recordId: string): void {
    this.settleWrites(this.writesById.get(recordId) ?? [], deviceIndex, 'refused');
  }

  /** Describes each record of `finalRecords` that is lost, outdated or was never saved. */
  listViolations(finalRecords: Partial<Record<RecordType, SyncedRecord[]>>): string[] {
    const finalById = new Map(
      Object.values(finalRecords)
        .flat()
        .map((record) => [record.id, record]),
    );
    const ids = new Set([...this.writesById.keys(), ...finalById.keys()]);
    return [...ids].flatMap((id) => {
      const violation = findViolation(this.writesById.get(id) ?? [], finalById.get(id), finalById);
      return violation ? [`${id}: ${violation}`] : [];
    });
  }

  private settleWrites(writes: Write[], deviceIndex: number, state: Write['state']): void {
    writes
      .filter((write) => write.deviceIndex === deviceIndex && write.state === 'pending')
      .forEach((write) => (write.state = state));
  }
}

function serializeRecord(record: SyncedRecord): string {
  return JSON.stringify(record, Object.keys(record).sort());
}

/** An edit of a profile may lose to a delete that it did not know of; nothing else may lose. */
function findLastBindingWrite(writes: Write[]): Write | undefined {
  const wasDeleted = writes.some(({ record }) => record.deleted);
  return writes.findLast(
    ({ state, isProfileEdit }) => state !== 'refused' && !(isProfileEdit && wasDeleted),
  );
}

function listParentIds(record: SyncedRecord): string[] {
  if ('doseId' in record) {
    return [record.profileId, record.doseId];
  }
  return 'profileId' in record ? [record.profileId] : [];
}

function findViolation(
  writes: Write[],
  finalRecord: SyncedRecord | undefined,
  finalById: Map<string, SyncedRecord>,
): string | null {
  const bindingRecord = findLastBindingWrite(writes)?.record;
  if (finalRecord === undefined) {
    const isParentRefused =
      bindingRecord && listParentIds(bindingRecord).some((id) => !finalById.has(id));
    return bindingRecord && !isParentRefused ? 'lost' : null;
  }
  if (!writes.some(({ record }) => serializeRecord(record) === serializeRecord(finalRecord))) {
    return `never saved as ${serializeRecord(finalRecord)}`;
  }
  return bindingRecord && finalRecord.updatedAt < bindingRecord.updatedAt
    ? `is from ${finalRecord.updatedAt}, but was saved at ${bindingRecord.updatedAt}`
    : null;
}
