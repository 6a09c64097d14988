import * as v from 'valibot';

import { revokeSessions } from './auth_routes';
import { authenticate } from './authorization';
import { markMembersChanged, reviseRow, type FamilyRow } from './database';
import { describeMembership, removeMember } from './memberships';
import { nameSchema } from './record_validation';
import { HttpError, NO_CONTENT, parseBody, type RequestContext, type Routes } from './routing';

function listFamilies({ database }: RequestContext, userId: string): FamilyRow[] {
  return [...database.families.values()].filter((family) => family.members.has(userId));
}

function deleteAccount(context: RequestContext) {
  const user = authenticate(context);
  const families = listFamilies(context, user.id);
  if (families.some((family) => family.members.get(user.id)?.role === 'owner')) {
    throw new HttpError(409, 'owner_must_hand_over');
  }
  families.forEach((family) => removeMember(family, user.id));
  for (const family of context.database.families.values()) {
    const authoredRows = [...family.rows.values()].filter(
      (row) => row.record.createdBy === user.id,
    );
    authoredRows.forEach((row) => reviseRow(family, row, { createdBy: null }));
  }
  revokeSessions(context, user.id);
  context.database.users.delete(user.id);
  return NO_CONTENT;
}

export const accountRoutes: Routes = {
  'GET /me': (context) => {
    const user = authenticate(context);
    const families = listFamilies(context, user.id);
    const memberships = families.map((family) => describeMembership(family, user.id));
    return { status: 200, body: { user, memberships } };
  },

  'PATCH /me': (context) => {
    const user = authenticate(context);
    const bodySchema = v.partial(v.object({ displayName: nameSchema, language: v.string() }));
    Object.assign(user, parseBody(context, bodySchema));
    listFamilies(context, user.id).forEach(markMembersChanged);
    return { status: 200, body: user };
  },

  'DELETE /me': deleteAccount,
};
