import { randomInt } from 'node:crypto';

import { v5 as deriveUuid } from 'uuid';
import * as v from 'valibot';

import { DAY_MS, MINUTE_MS } from '@/domain/dates/time_units';
import { createId } from '@/domain/records/record_ids';

import { markMembersChanged, reviseRow, type FamilyRow, type UserRow } from './database';
import { describeMembership, removeMember } from './family_routes';
import { nameSchema } from './record_validation';
import {
  authenticate,
  HttpError,
  NO_CONTENT,
  parseBody,
  type RequestContext,
  type Routes,
} from './routing';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const TOKEN_LIFETIME_MS = 730 * DAY_MS;

const emailSchema = v.pipe(v.string(), v.trim(), v.toLowerCase(), v.email());

function consumeCode({ database, now }: RequestContext, email: string, code: string): void {
  const stored = database.signInCodes.get(email);
  if (stored === undefined || stored.expiresAt <= now) {
    throw new HttpError(401, 'code_expired');
  }
  if (++stored.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new HttpError(401, 'code_attempts_exceeded');
  }
  if (stored.code !== code) {
    throw new HttpError(401, 'code_invalid');
  }
  database.signInCodes.delete(email);
}

function findOrCreateUser({ database, now }: RequestContext, email: string): UserRow {
  const id = deriveUuid(`mailto:${email}`, deriveUuid.URL);
  const createdAt = new Date(now).toISOString();
  const displayName = email.slice(0, email.indexOf('@'));
  const user = database.users.get(id) ?? { id, email, displayName, language: 'en', createdAt };
  database.users.set(id, user);
  return user;
}

function issueToken(context: RequestContext, session: { userId: string; isRevoked: boolean }) {
  const token = createId();
  context.database.sessions.set(token, session);
  return { token, expiresAt: new Date(context.now + TOKEN_LIFETIME_MS).toISOString() };
}

function getSession(context: RequestContext) {
  authenticate(context);
  return context.database.sessions.get(context.token!)!;
}

function revokeSessions({ database }: RequestContext, userId: string, keptSession?: object): void {
  for (const session of database.sessions.values()) {
    session.isRevoked ||= session.userId === userId && session !== keptSession;
  }
}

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

export const authRoutes: Routes = {
  'POST /auth/code': (context) => {
    const { email } = parseBody(context, v.object({ email: emailSchema }));
    const code = String(randomInt(1e8)).padStart(8, '0');
    const expiresAt = context.now + CODE_LIFETIME_MS;
    context.database.signInCodes.set(email, { code, expiresAt, attemptCount: 0 });
    context.sendCode(email, code);
    return NO_CONTENT;
  },

  'POST /auth/verify': (context) => {
    const { email, code } = parseBody(context, v.object({ email: emailSchema, code: v.string() }));
    consumeCode(context, email, code);
    const user = findOrCreateUser(context, email);
    const token = issueToken(context, { userId: user.id, isRevoked: false });
    return { status: 200, body: { ...token, user } };
  },

  'POST /auth/renew': (context) => ({
    status: 200,
    body: issueToken(context, getSession(context)),
  }),

  'POST /auth/sign-out': (context) => {
    getSession(context).isRevoked = true;
    return NO_CONTENT;
  },

  'POST /auth/sign-out-others': (context) => {
    const session = getSession(context);
    revokeSessions(context, session.userId, session);
    return NO_CONTENT;
  },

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
