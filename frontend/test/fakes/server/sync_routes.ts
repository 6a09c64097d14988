import * as v from 'valibot';

import { LIMITS } from '@/domain/records/limits';
import type { RecordType } from '@/domain/records/record_types';

import { applyChange, changeSchema, type Change } from './apply_change';
import { authenticate, requireMember } from './authorization';
import { getCursor, getRowKey, type FamilyRow } from './database';
import { listMembers } from './memberships';
import { HttpError, parseBody, uuidSchema, type RequestContext, type Routes } from './routing';

const PARENT_TYPES = ['family', 'profile', 'dose'];

const requestSchema = v.object({
  familyId: uuidSchema,
  cursor: v.nullable(v.pipe(v.string(), v.regex(/^[^:]+:\d+$/))),
  changes: v.array(changeSchema),
});

function getApplyOrder({ type }: Change): number {
  return PARENT_TYPES.includes(type) ? PARENT_TYPES.indexOf(type) : PARENT_TYPES.length;
}

function findCurrent(family: FamilyRow, { type, record }: Change) {
  const row = family.rows.get(getRowKey(type as RecordType, String(record.id)));
  return row && !row.isErased ? { type, record: row.record } : null;
}

function pushChanges(context: RequestContext, family: FamilyRow, changes: Change[]) {
  const userId = authenticate(context).id;
  const isForbidden = changes.length > 0 && family.members.get(userId)?.role === 'viewer';
  const orderedChanges = isForbidden
    ? []
    : [...changes].sort((first, second) => getApplyOrder(first) - getApplyOrder(second));
  const pushContext = { family, userId, now: context.now };
  const outcomes = new Map(
    orderedChanges.map((change) => [change, applyChange(pushContext, change)]),
  );
  const results = changes.map((change) => ({
    changeId: change.changeId,
    ...(outcomes.get(change) ?? { status: 'rejected', code: null, field: null }),
    current: findCurrent(family, change),
  }));
  if (isForbidden) {
    throw new HttpError(403, 'role_forbidden', { results });
  }
  return results;
}

function readCursor(family: FamilyRow, cursor: string | null) {
  const [epoch, revision] = cursor?.split(':') ?? [family.epoch, 0];
  const isReset = epoch !== family.epoch || Number(revision) > family.revision;
  return { isReset, sinceRevision: isReset ? 0 : Number(revision) };
}

function pullPage(family: FamilyRow, sinceRevision: number, pageSize: number) {
  const changedRows = [...family.rows.values()]
    .filter((row) => row.revision > sinceRevision)
    .sort((first, second) => first.revision - second.revision);
  const rows = changedRows.slice(0, pageSize);
  const hasMore = changedRows.length > pageSize;
  return {
    records: rows.filter((row) => !row.isErased).map(({ type, record }) => ({ type, record })),
    erased: rows.filter((row) => row.isErased).map(({ type, record }) => ({ type, id: record.id })),
    cursor: getCursor(family, hasMore ? rows.at(-1)?.revision : family.revision),
    hasMore,
  };
}

export function createSyncRoutes(pageSize: number): Routes {
  return {
    'POST /sync': (context) => {
      const user = authenticate(context);
      const { familyId, cursor, changes } = parseBody(context, requestSchema);
      if (changes.length > LIMITS.changesPerSyncRequest) {
        throw new HttpError(413, 'too_many_changes');
      }
      const family = requireMember(context, familyId);
      const { isReset, sinceRevision } = readCursor(family, cursor);
      const body = {
        results: pushChanges(context, family, changes),
        ...pullPage(family, sinceRevision, pageSize),
        epoch: family.epoch,
        isReset,
        serverTime: new Date(context.now).toISOString(),
        role: family.members.get(user.id)?.role,
        members:
          family.membersRevision > sinceRevision ? listMembers(context.database, family) : null,
      };
      return { status: 200, body };
    },
  };
}
