import type { components } from '@/api/schema';
import { createId } from '@/domain/records/record_ids';
import type { Family, RecordType, Role } from '@/domain/records/record_types';

export type VoiceEntry = components['schemas']['VoiceEntry'];

export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  language: string;
  createdAt: string;
}

export interface SessionRow {
  userId: string;
  isRevoked: boolean;
}

export type WireRecord = Record<string, unknown> & { id: string; updatedAt: string };

export interface RecordRow {
  type: RecordType;
  /** Only `id` and `updatedAt` remain once the row is erased. */
  record: WireRecord;
  changeId: string;
  revision: number;
  /** Server time at which the delete arrived. */
  deletedAt: number | null;
  isErased: boolean;
}

export interface FamilyRow {
  id: string;
  epoch: string;
  revision: number;
  membersRevision: number;
  isDeleted: boolean;
  members: Map<string, { role: Role; joinedAt: string }>;
  /** The error that a former member receives, by user id. */
  formerMembers: Map<string, 'membership_revoked' | 'family_deleted'>;
  rows: Map<string, RecordRow>;
  /** Applied changes with a future timestamp, whose retry would otherwise win again. */
  clampedChangeIds: Set<string>;
}

export interface InviteRow {
  id: string;
  code: string;
  familyId: string;
  role: 'editor' | 'viewer';
  expiresAt: string;
  usedBy: string | null;
}

export interface Database {
  users: Map<string, UserRow>;
  signInCodes: Map<string, { code: string; expiresAt: number; attemptCount: number }>;
  /** By token. A renewed token shares the row of the token that it replaces. */
  sessions: Map<string, SessionRow>;
  families: Map<string, FamilyRow>;
  invites: Map<string, InviteRow>;
}

export function createDatabase(): Database {
  return {
    users: new Map(),
    signInCodes: new Map(),
    sessions: new Map(),
    families: new Map(),
    invites: new Map(),
  };
}

export function getRowKey(type: RecordType, id: string): string {
  return `${type}/${id}`;
}

export function getCursor(family: FamilyRow, revision = family.revision): string {
  return `${family.epoch}:${revision}`;
}

export function getFamilyRow(family: FamilyRow): RecordRow {
  return family.rows.get(getRowKey('family', family.id))!;
}

export function getFamilyRecord(family: FamilyRow): Family {
  return getFamilyRow(family).record as Family;
}

/** Changes fields on the server's own authority: a new revision with the same `updatedAt`. */
export function reviseRow(family: FamilyRow, row: RecordRow, fields: object): void {
  row.record = { ...row.record, ...fields };
  row.revision = ++family.revision;
}

export function markMembersChanged(family: FamilyRow): void {
  family.membersRevision = ++family.revision;
}

/** Returns a copy of `backup` as the documented restore procedure leaves it. */
export function prepareRestoredDatabase(backup: Database): Database {
  const database = structuredClone(backup);
  database.invites.clear();
  for (const family of database.families.values()) {
    family.epoch = createId();
    if (!family.isDeleted) {
      family.formerMembers.clear();
    }
  }
  return database;
}
