import { buildErrorResponse, callApi, createEmail, requestCode, signIn } from './contract_client';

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
