import * as v from 'valibot';

import type { Role } from '@/domain/records/record_types';
import type { Member } from '@/store/replica/replica_schemas';

import { getFamilyRecord, markMembersChanged, type Database, type FamilyRow } from './database';

export const assignableRoleSchema = v.picklist(['editor', 'viewer']);

export function describeMembership(family: FamilyRow, userId: string) {
  return { family: getFamilyRecord(family), ...family.members.get(userId) };
}

export function listMembers(database: Database, family: FamilyRow): Member[] {
  return [...family.members].map(([userId, membership]) => {
    const { displayName, email } = database.users.get(userId)!;
    return { userId, displayName, email, ...membership };
  });
}

export function addMember(family: FamilyRow, userId: string, role: Role, now: number): void {
  family.members.set(userId, { role, joinedAt: new Date(now).toISOString() });
  family.formerMembers.delete(userId);
  markMembersChanged(family);
}

export function removeMember(family: FamilyRow, userId: string): void {
  family.members.delete(userId);
  family.formerMembers.set(userId, 'membership_revoked');
  markMembersChanged(family);
}
