import type { FamilyRow, SessionRow, UserRow } from './database';
import { HttpError, type RequestContext } from './routing';

export function getSession({ database, token }: RequestContext): SessionRow {
  const session = database.sessions.get(token ?? '');
  if (session === undefined) {
    throw new HttpError(401, 'session_expired');
  }
  if (session.isRevoked) {
    throw new HttpError(401, 'session_revoked');
  }
  return session;
}

export function authenticate(context: RequestContext): UserRow {
  return context.database.users.get(getSession(context).userId)!;
}

export function requireMember(context: RequestContext, familyId: string | undefined): FamilyRow {
  const user = authenticate(context);
  const family = context.database.families.get(familyId ?? '');
  if (family?.members.has(user.id)) {
    return family;
  }
  const code = family?.formerMembers.get(user.id) ?? 'family_not_found';
  const statuses = { membership_revoked: 403, family_deleted: 410, family_not_found: 404 };
  throw new HttpError(statuses[code], code);
}

export function requireOwner(context: RequestContext, familyId: string | undefined): FamilyRow {
  const family = requireMember(context, familyId);
  if (family.members.get(authenticate(context).id)?.role !== 'owner') {
    throw new HttpError(403, 'role_forbidden');
  }
  return family;
}
