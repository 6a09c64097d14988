import * as v from 'valibot';

import { createId } from '@/domain/records/record_ids';
import type { Family } from '@/domain/records/record_types';

import { authenticate, requireMember, requireOwner } from './authorization';
import {
  getFamilyRow,
  getRowKey,
  markMembersChanged,
  reviseRow,
  type Database,
  type FamilyRow,
  type RecordRow,
} from './database';
import {
  addMember,
  assignableRoleSchema,
  describeMembership,
  listMembers,
  removeMember,
} from './memberships';
import { countrySchema, nameSchema } from './record_validation';
import {
  HttpError,
  NO_CONTENT,
  parseBody,
  uuidSchema,
  type RequestContext,
  type Routes,
} from './routing';

function getMembership(family: FamilyRow, userId: string | undefined) {
  const membership = family.members.get(userId ?? '');
  if (membership === undefined) {
    throw new HttpError(404, 'member_not_found');
  }
  return membership;
}

function getNonOwnerMembership(family: FamilyRow, userId: string | undefined) {
  const membership = getMembership(family, userId);
  if (membership.role === 'owner') {
    throw new HttpError(409, 'owner_must_hand_over');
  }
  return membership;
}

function deleteUnusedInvites({ invites }: Database, familyId: string): void {
  [...invites.values()]
    .filter((invite) => invite.familyId === familyId && invite.usedBy === null)
    .forEach((invite) => invites.delete(invite.id));
}

function buildFamilyRow(record: Family): FamilyRow {
  const row: RecordRow = {
    type: 'family',
    record,
    changeId: '',
    revision: 1,
    deletedAt: null,
    isErased: false,
  };
  return {
    id: record.id,
    epoch: createId(),
    revision: 1,
    membersRevision: 1,
    isDeleted: false,
    members: new Map(),
    formerMembers: new Map(),
    rows: new Map([[getRowKey('family', record.id), row]]),
    clampedChangeIds: new Set(),
  };
}

function createFamily(context: RequestContext) {
  const { database, now } = context;
  const user = authenticate(context);
  const bodySchema = v.object({ id: uuidSchema, name: nameSchema, country: countrySchema });
  const fields = parseBody(context, bodySchema);
  const existingFamily = database.families.get(fields.id);
  if (existingFamily === undefined) {
    const createdAt = new Date(now).toISOString();
    const record = { ...fields, ownerId: user.id, createdAt, updatedAt: createdAt, deleted: false };
    const family = buildFamilyRow(record);
    addMember(family, user.id, 'owner', now);
    database.families.set(family.id, family);
  } else if (!existingFamily.members.has(user.id) && !existingFamily.formerMembers.has(user.id)) {
    throw new HttpError(409, 'family_id_conflict');
  }
  return { status: 200, body: describeMembership(requireMember(context, fields.id), user.id) };
}

export const familyRoutes: Routes = {
  'POST /families': createFamily,

  'DELETE /families/:familyId': (context) => {
    const family = requireOwner(context, context.params.familyId);
    family.members.forEach((_, userId) => family.formerMembers.set(userId, 'family_deleted'));
    family.members.clear();
    family.rows.clear();
    family.isDeleted = true;
    markMembersChanged(family);
    deleteUnusedInvites(context.database, family.id);
    return NO_CONTENT;
  },

  'GET /families/:familyId/members': (context) => {
    const family = requireMember(context, context.params.familyId);
    return { status: 200, body: listMembers(context.database, family) };
  },

  'PATCH /families/:familyId/members/:userId': (context) => {
    const family = requireOwner(context, context.params.familyId);
    const { role } = parseBody(context, v.object({ role: assignableRoleSchema }));
    getNonOwnerMembership(family, context.params.userId).role = role;
    markMembersChanged(family);
    return { status: 200, body: listMembers(context.database, family) };
  },

  'DELETE /families/:familyId/members/:userId': (context) => {
    const family = requireOwner(context, context.params.familyId);
    getNonOwnerMembership(family, context.params.userId);
    removeMember(family, context.params.userId!);
    return NO_CONTENT;
  },

  'POST /families/:familyId/leave': (context) => {
    const family = requireMember(context, context.params.familyId);
    const user = authenticate(context);
    getNonOwnerMembership(family, user.id);
    removeMember(family, user.id);
    return NO_CONTENT;
  },

  'PUT /families/:familyId/owner': (context) => {
    const family = requireOwner(context, context.params.familyId);
    const { userId } = parseBody(context, v.object({ userId: uuidSchema }));
    const newOwner = getMembership(family, userId);
    getMembership(family, authenticate(context).id).role = 'editor';
    newOwner.role = 'owner';
    reviseRow(family, getFamilyRow(family), { ownerId: userId });
    markMembersChanged(family);
    deleteUnusedInvites(context.database, family.id);
    return { status: 200, body: listMembers(context.database, family) };
  },
};
