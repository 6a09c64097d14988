import { buildDose } from '@test/builders/record_builders';

import {
  buildChange,
  buildErrorResponse,
  createFamily,
  createFamilyWithProfile,
  signIn,
} from './contract_client';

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
