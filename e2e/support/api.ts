import { randomUUID } from 'node:crypto';

import { API_URL, MAILBOX_URL } from './addresses';

export async function callApi(method, path, body, token = undefined) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}

export function createEmail(name = 'ada') {
  return `${name}@${randomUUID().slice(0, 6)}.example.org`;
}

export async function readMailedCode(email) {
  const response = await fetch(`${MAILBOX_URL}/codes/${encodeURIComponent(email)}`);
  return (await response.json()).code;
}

export async function createAccount(displayName = 'Ada') {
  const email = createEmail(displayName.split(' ')[0].toLowerCase());
  await callApi('POST', '/auth/code', { email });
  const code = await readMailedCode(email);
  const { token, user } = await callApi('POST', '/auth/verify', { email, code });
  await callApi('PATCH', '/me', { displayName }, token);
  return { email, displayName, token, userId: user.id };
}

/** Creates an owner and a family that holds `records`, which are keyed by record type. */
export async function createFamily(records = {}, options = {}) {
  const { name = 'The Okafors', country = 'GB', ownerName } = options;
  const owner = await createAccount(ownerName);
  const familyId = randomUUID();
  await callApi('POST', '/families', { id: familyId, name, country }, owner.token);
  const changes = Object.entries(records).flatMap(([type, recordsOfType]) =>
    recordsOfType.map((record) => ({
      changeId: randomUUID(),
      type,
      record: type === 'dose' ? { ...record, createdBy: record.createdBy ?? owner.userId } : record,
    })),
  );
  await callApi('POST', '/sync', { familyId, cursor: null, changes }, owner.token);
  return { ...owner, familyId };
}

export async function addMember({ familyId, token }, role, displayName = 'Sam') {
  const member = await createAccount(displayName);
  const { code } = await callApi('POST', '/invites', { familyId, role }, token);
  await callApi('POST', '/invites/join', { code }, member.token);
  return member;
}
