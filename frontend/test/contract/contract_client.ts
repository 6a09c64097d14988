import { createId } from '@/domain/records/record_ids';
import { buildDose, buildProfile } from '@test/builders/record_builders';

import { apiUrl, server } from './server_under_test';

/** `target` is a method and a path, such as `GET /me`. */
export async function callApi(target: string, body?: unknown, token?: string) {
  const [method, path] = target.split(' ');
  const headers = {
    'Content-Type': 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const request = new Request(apiUrl + path, { method, headers, body: JSON.stringify(body) });
  const response = await server.fetch(request);
  const text = await response.text();
  return { status: response.status, body: text === '' ? undefined : JSON.parse(text) };
}

export function createEmail(): string {
  return `${createId()}@example.com`;
}

export async function requestCode(email: string): Promise<string> {
  await callApi('POST /auth/code', { email });
  return server.getLastCode(email.trim().toLowerCase());
}

export async function signIn(email = createEmail()) {
  const { body } = await callApi('POST /auth/verify', { email, code: await requestCode(email) });
  const { token, user } = body;
  const call = (target: string, requestBody?: unknown) => callApi(target, requestBody, token);
  return { id: user.id as string, email, token: token as string, call };
}

export function buildChange(type: string, record: object, fields: object = {}) {
  return { changeId: createId(), type, record, ...fields };
}

export async function createFamily() {
  const owner = await signIn();
  const id = createId();
  await owner.call('POST /families', { id, name: 'Sharma family', country: 'IN' });

  const sync = (changes: object[] = [], cursor: string | null = null, user = owner) =>
    user.call('POST /sync', { familyId: id, cursor, changes });
  const createInvite = async (role = 'editor') =>
    (await owner.call('POST /invites', { familyId: id, role })).body;

  return {
    id,
    owner,
    sync,
    createInvite,
    /** Resolves to the result of the one change. */
    push: async (type: string, record: object, fields?: object) =>
      (await sync([buildChange(type, record, fields)])).body.results[0],
    async addMember(role = 'editor') {
      const member = await signIn();
      await member.call('POST /invites/join', { code: (await createInvite(role)).code });
      return member;
    },
  };
}

export async function createFamilyWithProfile() {
  const family = await createFamily();
  await family.push('profile', buildProfile());
  return family;
}

export function buildErrorResponse(status: number, code: string) {
  return { status, body: { code } };
}

export function buildDoseChanges(length: number) {
  return Array.from({ length }, () => buildChange('dose', buildDose()));
}
