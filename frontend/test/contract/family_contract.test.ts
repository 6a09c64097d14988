import { createId } from '@/domain/records/record_ids';

import { buildErrorResponse, createFamily, signIn } from './contract_client';

describe('creating a family', () => {
  it('makes the caller its owner', async () => {
    const { id, owner } = await createFamily();

    const { memberships } = (await owner.call('GET /me')).body;

    const family = { id, name: 'Sharma family', country: 'IN', ownerId: owner.id, deleted: false };
    expect(memberships).toMatchObject([{ family, role: 'owner' }]);
  });

  it('returns the stored family to a repeat', async () => {
    const { id, owner } = await createFamily();

    const { body } = await owner.call('POST /families', { id, name: 'Other', country: 'DE' });

    expect(body.family.name).toBe('Sharma family');
  });

  it("refuses another family's id", async () => {
    const { id } = await createFamily();
    const otherUser = await signIn();

    const response = await otherUser.call('POST /families', { id, name: 'Other', country: 'DE' });

    expect(response).toMatchObject(buildErrorResponse(409, 'family_id_conflict'));
  });
});

describe('invites', () => {
  it('has 8 characters without look-alikes', async () => {
    const invite = await (await createFamily()).createInvite();

    expect(invite.code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);
  });

  it("joins with the invite's role, from a code in any case and spacing", async () => {
    const family = await createFamily();
    const { code } = await family.createInvite('viewer');
    const typedCode = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();

    const { body } = await (await signIn()).call('POST /invites/join', { code: typedCode });

    expect(body).toMatchObject({ family: { id: family.id }, role: 'viewer' });
  });

  it('accepts a retry by the user who joined', async () => {
    const { code } = await (await createFamily()).createInvite();
    const member = await signIn();
    await member.call('POST /invites/join', { code });

    expect((await member.call('POST /invites/join', { code })).status).toBe(200);
  });

  it('refuses a second user', async () => {
    const { code } = await (await createFamily()).createInvite();
    await (await signIn()).call('POST /invites/join', { code });

    const response = await (await signIn()).call('POST /invites/join', { code });

    expect(response).toMatchObject(buildErrorResponse(410, 'invite_used'));
  });

  it('is not consumed by someone who is already a member', async () => {
    const family = await createFamily();
    const invite = await family.createInvite();

    const response = await family.owner.call('POST /invites/join', { code: invite.code });

    expect(response).toMatchObject(buildErrorResponse(409, 'already_member'));
    expect((await family.owner.call(`GET /invites?familyId=${family.id}`)).body).toEqual([invite]);
  });

  it('is unknown once it is cancelled', async () => {
    const family = await createFamily();
    const { id, code } = await family.createInvite();
    await family.owner.call(`DELETE /invites/${id}`);

    const response = await (await signIn()).call('POST /invites/join', { code });

    expect(response).toMatchObject(buildErrorResponse(404, 'invite_not_found'));
  });
});

describe('members', () => {
  it('lists them in the order of joining', async () => {
    const family = await createFamily();
    const member = await family.addMember('viewer');

    const { body } = await member.call(`GET /families/${family.id}/members`);

    expect(body).toMatchObject([
      { userId: family.owner.id, email: family.owner.email, role: 'owner' },
      { userId: member.id, email: member.email, role: 'viewer' },
    ]);
  });

  it('changes a role', async () => {
    const family = await createFamily();
    const member = await family.addMember();

    await family.owner.call(`PATCH /families/${family.id}/members/${member.id}`, {
      role: 'viewer',
    });

    expect((await family.sync([], null, member)).body.role).toBe('viewer');
  });

  it('hands over ownership', async () => {
    const family = await createFamily();
    const member = await family.addMember();

    const { body } = await family.owner.call(`PUT /families/${family.id}/owner`, {
      userId: member.id,
    });

    expect(body).toMatchObject([{ role: 'editor' }, { role: 'owner' }]);
  });

  it('does not let the owner leave', async () => {
    const { id, owner } = await createFamily();

    const response = await owner.call(`POST /families/${id}/leave`);

    expect(response).toMatchObject(buildErrorResponse(409, 'owner_must_hand_over'));
  });

  it('reports an unknown member', async () => {
    const { id, owner } = await createFamily();

    const response = await owner.call(`DELETE /families/${id}/members/${createId()}`);

    expect(response).toMatchObject(buildErrorResponse(404, 'member_not_found'));
  });

  it("refuses the owner's actions to an editor", async () => {
    const family = await createFamily();
    const editor = await family.addMember();
    const familyPath = `/families/${family.id}`;

    const responses = [
      await editor.call('POST /invites', { familyId: family.id, role: 'editor' }),
      await editor.call(`GET /invites?familyId=${family.id}`),
      await editor.call(`PATCH ${familyPath}/members/${editor.id}`, { role: 'viewer' }),
      await editor.call(`DELETE ${familyPath}/members/${family.owner.id}`),
      await editor.call(`PUT ${familyPath}/owner`, { userId: editor.id }),
      await editor.call(`DELETE ${familyPath}`),
    ];

    expect(responses).toMatchObject(responses.map(() => buildErrorResponse(403, 'role_forbidden')));
  });
});

describe('a sync by a non-member', () => {
  it('answers family_not_found to a user who never joined', async () => {
    const response = await (await createFamily()).sync([], null, await signIn());

    expect(response).toMatchObject(buildErrorResponse(404, 'family_not_found'));
  });

  it('answers membership_revoked to a removed member', async () => {
    const family = await createFamily();
    const member = await family.addMember();

    await family.owner.call(`DELETE /families/${family.id}/members/${member.id}`);

    expect(await family.sync([], null, member)).toMatchObject(
      buildErrorResponse(403, 'membership_revoked'),
    );
  });

  it('answers membership_revoked to a member who left', async () => {
    const family = await createFamily();
    const member = await family.addMember();

    await member.call(`POST /families/${family.id}/leave`);

    expect(await family.sync([], null, member)).toMatchObject(
      buildErrorResponse(403, 'membership_revoked'),
    );
  });

  it('answers family_deleted to a member of a deleted family', async () => {
    const family = await createFamily();
    const member = await family.addMember();

    await family.owner.call(`DELETE /families/${family.id}`);

    expect(await family.sync([], null, member)).toMatchObject(
      buildErrorResponse(410, 'family_deleted'),
    );
  });
});
