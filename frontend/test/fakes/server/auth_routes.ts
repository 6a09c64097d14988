import { randomInt } from 'node:crypto';

import { v5 as deriveUuid } from 'uuid';
import * as v from 'valibot';

import { DAY_MS, MINUTE_MS } from '@/domain/dates/time_units';
import { createId } from '@/domain/records/record_ids';

import { getSession } from './authorization';
import type { SessionRow, UserRow } from './database';
import { HttpError, NO_CONTENT, parseBody, type RequestContext, type Routes } from './routing';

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

function issueToken(context: RequestContext, session: SessionRow) {
  const token = createId();
  context.database.sessions.set(token, session);
  return { token, expiresAt: new Date(context.now + TOKEN_LIFETIME_MS).toISOString() };
}

export function revokeSessions(
  { database }: RequestContext,
  userId: string,
  keptSession?: SessionRow,
): void {
  for (const session of database.sessions.values()) {
    session.isRevoked ||= session.userId === userId && session !== keptSession;
  }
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
};
