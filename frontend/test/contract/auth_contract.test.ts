import { buildDose } from '@test/builders/record_builders';

import {
  buildChange,
  buildErrorResponse,
  callApi,
  createEmail,
  createFamily,
  createFamilyWithProfile,
  requestCode,
  signIn,
} from './contract_client';

function alterCode(code: string): string {
  return code === '00000000' ? '11111111' : '00000000';
}

describe('sign-in codes', () => {
  it('mails 8 digits', async () => {
    expect(await requestCode(createEmail())).toMatch(/^\d{8}$/);
  });

  it('refuses a malformed address', async () => {
    const response = await callApi('POST /auth/code', { email: 'not an address' });

    expect(response).toMatchObject(buildErrorResponse(422, 'invalid_request'));
  });

  it('finds one account for an address in any letter case and padding', async () => {
    const user = await signIn();

    expect((await signIn(` ${user.email.toUpperCase()} `)).id).toBe(user.id);
  });

  it('refuses a wrong code', async () => {
    const email = createEmail();
    const code = alterCode(await requestCode(email));

    const response = await callApi('POST /auth/verify', { email, code });

    expect(response).toMatchObject(buildErrorResponse(401, 'code_invalid'));
  });

  it('refuses the right code after five wrong ones', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    for (let attempt = 0; attempt < 5; attempt++) {
      await callApi('POST /auth/verify', { email, code: alterCode(code) });
    }

    const response = await callApi('POST /auth/verify', { email, code });

    expect(response).toMatchObject(buildErrorResponse(401, 'code_attempts_exceeded'));
  });

  it('accepts a code once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await callApi('POST /auth/verify', { email, code });

    const response = await callApi('POST /auth/verify', { email, code });

    expect(response).toMatchObject(buildErrorResponse(401, 'code_expired'));
  });
});

describe('sessions', () => {
  it.each([undefined, 'unknown'])('answers session_expired to the token %s', async (token) => {
    const response = await callApi('GET /me', undefined, token);

    expect(response).toMatchObject(buildErrorResponse(401, 'session_expired'));
  });

  it('accepts a renewed token', async () => {
    const { body } = await (await signIn()).call('POST /auth/renew');

    expect((await callApi('GET /me', undefined, body.token)).status).toBe(200);
  });

  it('answers session_revoked after a sign-out', async () => {
    const user = await signIn();

    await user.call('POST /auth/sign-out');

    expect(await user.call('GET /me')).toMatchObject(buildErrorResponse(401, 'session_revoked'));
  });

  it("signs out the other devices and keeps the caller's session", async () => {
    const caller = await signIn();
    const otherDevice = await signIn(caller.email);

    await caller.call('POST /auth/sign-out-others');

    expect((await caller.call('GET /me')).status).toBe(200);
    expect(await otherDevice.call('GET /me')).toMatchObject(
      buildErrorResponse(401, 'session_revoked'),
    );
  });
});

describe('the account', () => {
  it("starts with the address's local part as its name, and no family", async () => {
    const { id, email, call } = await signIn();

    expect((await call('GET /me')).body).toEqual({
      user: {
        id,
        email,
        displayName: email.split('@')[0],
        language: 'en',
        createdAt: expect.any(String),
      },
      memberships: [],
    });
  });

  it('changes its display name', async () => {
    const { body } = await (await signIn()).call('PATCH /me', { displayName: ' Priya ' });

    expect(body.displayName).toBe('Priya');
  });

  it('cannot be deleted by an owner', async () => {
    const { owner } = await createFamily();

    expect(await owner.call('DELETE /me')).toMatchObject(
      buildErrorResponse(409, 'owner_must_hand_over'),
    );
  });

  it('loses its sessions when it is deleted', async () => {
    const user = await signIn();

    await user.call('DELETE /me');

    expect(await user.call('GET /me')).toMatchObject(buildErrorResponse(401, 'session_revoked'));
  });

  it('leaves its doses without an author when it is deleted', async () => {
    const family = await createFamilyWithProfile();
    const member = await family.addMember();
    const change = buildChange('dose', buildDose({ createdBy: member.id }));
    const { cursor } = (await family.sync([change], null, member)).body;

    await member.call('DELETE /me');

    expect((await family.sync([], cursor)).body.records).toMatchObject([
      { record: { createdBy: null } },
    ]);
  });
});

describe('published content', () => {
  it('answers 204 when no dataset is newer', async () => {
    expect((await callApi('GET /rules?since=9999.1.1.1')).status).toBe(204);
  });

  it('lists the Voices without a token', async () => {
    expect(await callApi('GET /voices')).toEqual({ status: 200, body: expect.any(Array) });
  });
});
