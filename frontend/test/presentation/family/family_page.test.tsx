import { act, screen, waitFor } from '@testing-library/react-native';

import { buildDose } from '@test/builders/record_builders';
import { BABY } from '@test/builders/sample_profiles';
import {
  getStatus,
  getUserId,
  getView,
  listDoses,
  listProfileNames,
} from '@test/support/device_state';
import { createSignedInDevice, MEMBER_EMAIL } from '@test/support/test_device';
import { pressButton, pressChoice } from '@test/support/user_actions';

import {
  createOwnerDevice,
  createRenderableFamily,
  renderFamilyTab,
  syncRenderedDevices,
} from './family_actions';

describe('invites', () => {
  async function openInvite() {
    const owner = await createOwnerDevice();
    const user = await renderFamilyTab(owner);
    await pressButton(user, 'Invite someone');
    await screen.findByText('Invite to Sharma family');
    const [invite] = await owner.services.members.listInvites();
    return { owner, user, invite };
  }

  it('names the profiles that an invite reveals', async () => {
    await openInvite();

    expect(screen.getByText(/^They'll see all records of: Asha\./)).toBeOnTheScreen();
  });

  it('shares a message that ends with the code', async () => {
    const { owner, user, invite } = await openInvite();

    await pressButton(user, 'Share code');

    expect(owner.adapters.sharing.sharedTexts).toEqual([
      expect.stringMatching(`\n${invite.code}$`),
    ]);
  });

  it('copies the code', async () => {
    const { owner, user, invite } = await openInvite();

    await pressButton(user, 'Copy code');

    expect(await owner.adapters.clipboard.readText()).toBe(invite.code);
  });

  it('replaces an editor invite when "View only" is chosen', async () => {
    const { owner, user } = await openInvite();

    await pressChoice(user, 'radio', 'View only');

    expect(await owner.services.members.listInvites()).toMatchObject([{ role: 'viewer' }]);
  });

  it('offers no role change once the code is shared', async () => {
    const { user } = await openInvite();

    await pressButton(user, 'Share code');

    expect(screen.queryByRole('radio', { name: 'View only' })).toBeNull();
  });

  it('cancels an invite from the pending list', async () => {
    const { owner, user } = await openInvite();
    await pressButton(user, 'Close');

    await pressButton(user, /48 hours left, Can edit$/);
    await pressButton(user, 'Cancel invite');

    expect(await owner.services.members.listInvites()).toEqual([]);
    expect(screen.queryByText('Pending invites')).toBeNull();
  });

  it('replaces the invite with the member who used it', async () => {
    const { owner, invite } = await openInvite();

    await act(async () => {
      const member = await createSignedInDevice({
        server: owner.server,
        email: MEMBER_EMAIL,
        family: null,
      });
      await member.services.families.join(invite.code);
    });
    await syncRenderedDevices(owner);

    expect(await screen.findByRole('button', { name: /^arjun, / })).toBeOnTheScreen();
    expect(screen.queryByText('Invite to Sharma family')).toBeNull();
  });

  it('says that an invite needs a connection', async () => {
    const owner = await createOwnerDevice();
    owner.setOnline(false);

    await pressButton(await renderFamilyTab(owner), 'Invite someone');

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  });
});

describe('members', () => {
  async function chooseMemberAction(actionName) {
    const { owner, member } = await createRenderableFamily();
    const user = await renderFamilyTab(owner);
    await pressButton(user, /^arjun, /);
    await pressButton(user, actionName);
    return { owner, member, user };
  }

  it('changes a role', async () => {
    await chooseMemberAction(/^Change to view only/);

    expect(await screen.findByRole('button', { name: /^arjun, .*View only$/ })).toBeOnTheScreen();
  });

  it('removes a member after a confirmation', async () => {
    const { owner, member, user } = await chooseMemberAction('Remove from family');

    await pressButton(user, 'Remove');
    await syncRenderedDevices(member, owner);

    expect(screen.queryByText('arjun')).toBeNull();
    expect(getStatus(member)).toBe('needs_family');
  });

  it("takes the owner's controls away after a hand-over", async () => {
    const { user } = await chooseMemberAction('Make owner');

    await pressButton(user, 'Make owner');

    expect(await screen.findByText('arjun is now the owner')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Invite someone|Delete family|^arjun/ }),
    ).toBeNull();
  });

  it('shows a viewer the members and no control that changes the family', async () => {
    const { member } = await createRenderableFamily({ role: 'viewer' });

    await renderFamilyTab(member);

    expect(screen.getByText('priya')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Invite someone|Rename|Delete family|^priya/ }),
    ).toBeNull();
  });
});

describe('managing the family', () => {
  it('renames the family', async () => {
    const owner = await createOwnerDevice();
    const user = await renderFamilyTab(owner);
    await pressButton(user, 'Rename family');

    await user.paste(screen.getByLabelText('Family name'), ' The Sharmas ');
    await pressButton(user, 'Save');

    await waitFor(() => expect(getView(owner).summary.name).toBe('The Sharmas'));
  });

  it("sends a member's pending edits before they leave", async () => {
    const { owner, member } = await createRenderableFamily();
    owner.server.isReachable = false;
    await member.services.records.save({ dose: [buildDose({ createdBy: getUserId(member) })] });
    const user = await renderFamilyTab(member);
    owner.server.isReachable = true;

    await pressButton(user, 'Leave family');
    await pressButton(user, 'Leave');

    expect(await screen.findByText('Set up your family')).toBeOnTheScreen();
    await syncRenderedDevices(owner);
    expect(listDoses(owner)).toHaveLength(1);
  });

  it('asks an owner to hand over before leaving', async () => {
    const { owner } = await createRenderableFamily();

    await pressButton(await renderFamilyTab(owner), 'Leave family');

    expect(screen.getByText('A family needs an owner')).toBeOnTheScreen();
  });

  it('deletes the family only after its name is typed', async () => {
    const user = await renderFamilyTab(await createOwnerDevice());
    await pressButton(user, 'Delete family');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();

    await user.paste(screen.getByLabelText(/to confirm$/), 'Sharma family');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('Set up your family')).toBeOnTheScreen();
  });
});

describe('recently deleted', () => {
  async function openRecentlyDeleted(role) {
    const { owner, member } = await createRenderableFamily({ role });
    await owner.services.records.delete('profile', BABY.id);
    await syncRenderedDevices(owner, member);
    const user = await renderFamilyTab(member);
    await pressButton(user, /^Recently deleted/);
    return { member, user };
  }

  it('restores a profile', async () => {
    const { member, user } = await openRecentlyDeleted('editor');

    await pressButton(user, 'Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
    expect(listProfileNames(member)).toEqual(['Asha']);
  });

  it('shows a viewer the days left and no Restore button', async () => {
    await openRecentlyDeleted('viewer');

    expect(screen.getByText('30 days left')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });
});
