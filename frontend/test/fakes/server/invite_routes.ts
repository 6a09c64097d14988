import { randomInt } from 'node:crypto';

import * as v from 'valibot';

import { HOUR_MS } from '@/domain/dates/time_units';
import { LIMITS } from '@/domain/records/limits';
import { createId } from '@/domain/records/record_ids';

import { authenticate, requireOwner } from './authorization';
import type { FamilyRow, InviteRow } from './database';
import { addMember, assignableRoleSchema, describeMembership } from './memberships';
import {
  HttpError,
  NO_CONTENT,
  parseBody,
  uuidSchema,
  type RequestContext,
  type Routes,
} from './routing';

const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 8;
const INVITE_LIFETIME_MS = 48 * HOUR_MS;
const MAX_PENDING_INVITE_COUNT = 50;

function createCode(): string {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

function describeInvite({ id, code, familyId, role, expiresAt }: InviteRow) {
  return { id, code, familyId, role, expiresAt };
}

function listPendingInvites({ database, now }: RequestContext, familyId: string): InviteRow[] {
  return [...database.invites.values()].filter(
    (invite) =>
      invite.familyId === familyId && invite.usedBy === null && Date.parse(invite.expiresAt) > now,
  );
}

function requireMemberCapacity(family: FamilyRow): void {
  if (family.members.size >= LIMITS.membersPerFamily) {
    throw new HttpError(409, 'member_limit_reached');
  }
}

function joinFamily(context: RequestContext) {
  const { database, now } = context;
  const user = authenticate(context);
  const typedCode = parseBody(context, v.object({ code: v.string() })).code;
  const code = typedCode.toUpperCase().replace(/[\s-]/g, '');
  const invite = [...database.invites.values()].find((candidate) => candidate.code === code);
  const family = invite && database.families.get(invite.familyId);
  if (!invite || !family || family.isDeleted) {
    throw new HttpError(404, 'invite_not_found');
  }
  const isRetry = invite.usedBy === user.id && family.members.has(user.id);
  if (!isRetry) {
    if (invite.usedBy !== null) {
      throw new HttpError(410, 'invite_used');
    }
    if (Date.parse(invite.expiresAt) <= now) {
      throw new HttpError(410, 'invite_expired');
    }
    if (family.members.has(user.id)) {
      throw new HttpError(409, 'already_member');
    }
    requireMemberCapacity(family);
    invite.usedBy = user.id;
    addMember(family, user.id, invite.role, now);
  }
  return { status: 200, body: describeMembership(family, user.id) };
}

export const inviteRoutes: Routes = {
  'POST /invites': (context) => {
    const fields = parseBody(
      context,
      v.object({ familyId: uuidSchema, role: assignableRoleSchema }),
    );
    requireMemberCapacity(requireOwner(context, fields.familyId));
    if (listPendingInvites(context, fields.familyId).length >= MAX_PENDING_INVITE_COUNT) {
      throw new HttpError(409, 'invite_limit_reached');
    }
    const expiresAt = new Date(context.now + INVITE_LIFETIME_MS).toISOString();
    const invite = { ...fields, id: createId(), code: createCode(), expiresAt, usedBy: null };
    context.database.invites.set(invite.id, invite);
    return { status: 201, body: describeInvite(invite) };
  },

  'GET /invites': (context) => {
    const family = requireOwner(context, context.params.familyId);
    return { status: 200, body: listPendingInvites(context, family.id).map(describeInvite) };
  },

  'DELETE /invites/:inviteId': (context) => {
    const { invites, families } = context.database;
    const user = authenticate(context);
    const invite = invites.get(context.params.inviteId!);
    if (!invite || invite.usedBy !== null || !families.get(invite.familyId)?.members.has(user.id)) {
      throw new HttpError(404, 'invite_not_found');
    }
    requireOwner(context, invite.familyId);
    invites.delete(invite.id);
    return NO_CONTENT;
  },

  'POST /invites/join': joinFamily,
};
