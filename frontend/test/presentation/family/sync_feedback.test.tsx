import { act, screen } from '@testing-library/react-native';

import { createId } from '@/domain/records/record_ids';
import { buildId, buildReaction } from '@test/builders/record_builders';
import { BABY } from '@test/builders/sample_profiles';
import { buildVaccineDose } from '@test/builders/schedule_builders';
import { getFirstProfile, getUserId, getView, listDoses } from '@test/support/device_state';
import { openPage, renderApp } from '@test/support/render_app';
import { pressButton } from '@test/support/user_actions';

import { createOwnerDevice, createRenderableFamily, syncRenderedDevices } from './family_actions';

function buildBcgDose(overrides = {}) {
  return buildVaccineDose('generic_bcg', '2026-10-26', overrides);
}

describe('sync status', () => {
  it('says when the family was last synced', async () => {
    await renderApp(await createOwnerDevice());

    expect(screen.getByText('Synced just now')).toBeOnTheScreen();
  });

  it('counts the changes that wait while offline', async () => {
    const owner = await createOwnerDevice();
    owner.setOnline(false);
    await owner.services.records.save({ dose: [buildBcgDose()] });

    await renderApp(owner);

    expect(screen.getByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();
  });
});

describe('losing access', () => {
  it('tells a removed member on Family setup, until they dismiss it', async () => {
    const { owner, member } = await createRenderableFamily();
    const user = await renderApp(member);

    await act(() => owner.services.members.remove(getUserId(member)));
    await syncRenderedDevices(member);

    expect(
      await screen.findByText(/^You're no longer a member of Sharma family/),
    ).toBeOnTheScreen();
    await pressButton(user, 'Dismiss');
    expect(screen.queryByText(/^You're no longer a member/)).toBeNull();
  });

  it("closes a deleted family's open form, so that it cannot save into another family", async () => {
    const { owner, member } = await createRenderableFamily();
    await member.services.families.create({ id: createId(), name: 'Raos', country: 'IN' });
    await member.services.families.setActive(getView(owner).summary.id);
    const user = await renderApp(member);
    await pressButton(user, 'Add');
    await user.paste(screen.getByLabelText('Name'), 'Kiran');

    await act(() => owner.services.families.delete());
    await syncRenderedDevices(member);

    expect(await screen.findByText(/^Sharma family was deleted/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  async function demoteEditorInForm() {
    const { owner, member } = await createRenderableFamily();
    const user = await renderApp(member);
    await openPage('LogDose', { profileId: BABY.id, vaccineId: 'generic_bcg' });
    await act(() => owner.services.members.changeRole(getUserId(member), 'viewer'));
    await syncRenderedDevices(member);
    return user;
  }

  it('tells an editor over the open form that they are now a viewer', async () => {
    await demoteEditorInForm();

    expect(screen.getByText('You can now only view Sharma family')).toBeOnTheScreen();
  });

  it('refuses to save the open form of a new viewer', async () => {
    const user = await demoteEditorInForm();

    await pressButton(user, 'OK');
    await pressButton(user, 'Save dose');

    expect(
      await screen.findByText(/^You can view this family's records but not change/),
    ).toBeOnTheScreen();
  });

  it('tells a viewer that an edit from before the role change was undone', async () => {
    const { owner, member } = await createRenderableFamily();
    member.setOnline(false);
    await member.services.records.save({ dose: [buildBcgDose()] });
    await owner.services.members.changeRole(getUserId(member), 'viewer');
    member.setOnline(true);
    await syncRenderedDevices(member);

    await renderApp(member);

    expect(screen.getByText(/your latest changes to it were undone/)).toBeOnTheScreen();
  });
});

describe('rejected changes', () => {
  async function reviewRejectedDose() {
    const owner = await createOwnerDevice({ dose: [buildBcgDose({ lot: 'x'.repeat(121) })] });
    const user = await renderApp(owner);
    await pressButton(user, 'Review');
    return { owner, user };
  }

  it('announces a rejection on another page', async () => {
    const owner = await createOwnerDevice();
    await pressButton(await renderApp(owner), /^Asha, /);

    await act(() =>
      owner.services.records.save({ dose: [buildBcgDose({ lot: 'x'.repeat(121) })] }),
    );

    expect(
      await screen.findByText(/^A change to Sharma family couldn't be synced/),
    ).toBeOnTheScreen();
  });

  it('shows the record and the reason', async () => {
    await reviewRejectedDose();

    expect(screen.getByText('Asha · BCG · 26 Oct 2026')).toBeOnTheScreen();
    expect(screen.getByText(/^Something in this record can't be saved/)).toBeOnTheScreen();
  });

  it('syncs the record once it is corrected', async () => {
    const { owner, user } = await reviewRejectedDose();

    await pressButton(user, 'Edit');
    await user.paste(screen.getByLabelText('Lot number (optional)'), 'A21');
    await pressButton(user, 'Save dose');
    await syncRenderedDevices(owner);

    expect(getView(owner)).toMatchObject({ rejectedChanges: [], pendingCount: 0 });
    expect(listDoses(owner)).toMatchObject([{ lot: 'A21' }]);
  });

  it('queues the record again on "Try again"', async () => {
    const { owner, user } = await reviewRejectedDose();
    owner.server.isReachable = false;

    await pressButton(user, 'Try again');

    expect(getView(owner)).toMatchObject({ rejectedChanges: [], pendingCount: 1 });
  });

  it('discards the record after a confirmation', async () => {
    const { owner, user } = await reviewRejectedDose();

    await pressButton(user, 'Discard');
    await pressButton(user, 'Discard');

    expect(await screen.findByText('No changes need your attention')).toBeOnTheScreen();
    expect(listDoses(owner)).toEqual([]);
  });
});

describe('duplicate doses', () => {
  const doses = [buildBcgDose({ id: buildId(901) }), buildBcgDose({ id: buildId(902) })];
  const OFFER_TITLE = 'Is this the same dose?';

  it('merges into the lowest id on every device, with both sets of reactions', async () => {
    const reaction = doses.map(({ id }) => buildReaction({ doseId: id }));
    const { owner, member } = await createRenderableFamily({ records: { dose: doses, reaction } });

    await pressButton(await renderApp(member), 'Merge');
    await syncRenderedDevices(member, owner);

    const survivorId = buildId(901);
    expect(getFirstProfile(owner)).toMatchObject({
      doses: [{ id: survivorId }],
      reactions: [{ doseId: survivorId }, { doseId: survivorId }],
    });
  });

  it('labels a conflicting detail in the notes', async () => {
    const dose = doses.map((duplicate, index) => ({ ...duplicate, lot: `A${index + 1}` }));
    const { owner } = await createRenderableFamily({ records: { dose } });

    await pressButton(await renderApp(owner), 'Merge');

    await screen.findByText('Doses merged');
    expect(listDoses(owner)).toMatchObject([{ lot: 'A1', notes: 'Lot number: A2' }]);
  });

  it("merges all of a profile's duplicates at once", async () => {
    const laterDoses = [1, 2].map(() => buildBcgDose({ dateGiven: '2026-12-01' }));
    const owner = await createOwnerDevice({ dose: [...doses, ...laterDoses] });

    await pressButton(await renderApp(owner), 'Merge all 2 duplicates');

    await screen.findByText('Doses merged');
    expect(listDoses(owner)).toHaveLength(2);
  });

  it('remembers "Keep both" after a restart', async () => {
    const owner = await createOwnerDevice({ dose: doses });
    await pressButton(await renderApp(owner), 'Keep both');
    screen.unmount();

    await owner.restart();
    await renderApp(owner);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    expect(listDoses(owner)).toHaveLength(2);
  });

  it('offers the merge on the profile too', async () => {
    const user = await renderApp(await createOwnerDevice({ dose: doses }));

    await pressButton(user, /^Asha, /);

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('offers a viewer no merge', async () => {
    const { member } = await createRenderableFamily({ role: 'viewer', records: { dose: doses } });

    await renderApp(member);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
