import { act, screen } from '@testing-library/react-native';

import {
  buildDose,
  buildId,
  buildPetProfile,
  buildProfile,
  buildReaction,
} from '@test/builders/record_builders';
import exportFixture from '@test/fixtures/export_version_1.json';
import { getFirstProfile } from '@test/support/device_state';
import { openPage, renderMemberApp, renderSignedInApp } from '@test/support/render_app';
import { pressButton, pressChoice } from '@test/support/user_actions';

const fixtureText = JSON.stringify(exportFixture);
const dose = buildDose({ lot: '007' });
const RECORDS = {
  profile: [buildProfile()],
  dose: [dose],
  reaction: [buildReaction({ doseId: dose.id })],
};

async function openExportPage(records = undefined) {
  const app = await renderSignedInApp({ records });
  await openPage('ExportRestore');
  return app;
}

async function exportFile({ user, adapters }) {
  await pressButton(user, 'Export to a file');
  return adapters.sharing.sharedFiles.at(-1).text;
}

async function chooseExport({ user, adapters }, text: string) {
  adapters.documentPicker.queueDocument('export.json', text);
  await pressButton(user, 'Choose an export');
}

async function restoreFile(app, text: string) {
  await chooseExport(app, text);
  await pressButton(app.user, 'Restore');
  await screen.findByText('Records restored');
}

/** The content of an export's records, without the ids and stamps that a restore assigns. */
function listContent(exportText: string) {
  const assignedFields = /^(id|profileIds?|doseId|mergedIntoId|attachmentId|createdBy|updatedAt)$/;
  const { records, photos } = JSON.parse(exportText, (key, value) =>
    assignedFields.test(key) ? undefined : value,
  );
  return [...Object.values(records).flat(), ...photos].map((item) => JSON.stringify(item)).sort();
}

describe('Export and restore', () => {
  it('round-trips every record type and the photos through another family', async () => {
    const app = await openExportPage();
    await restoreFile(app, fixtureText);

    await pressChoice(app.user, 'switch', /^Include photos/);

    expect(listContent(await exportFile(app))).toEqual(listContent(fixtureText));
  });

  it('restores records that the server accepts', async () => {
    const app = await openExportPage();
    await restoreFile(app, fixtureText);

    await act(() => app.services.sync.syncNow());

    expect(app.services.replicas.getActiveView()).toMatchObject({
      pendingCount: 0,
      rejectedChanges: [],
    });
  });

  it('leaves photos out unless they are asked for', async () => {
    const app = await openExportPage();
    await restoreFile(app, fixtureText);

    expect(JSON.parse(await exportFile(app)).photos).toEqual([]);
  });

  it('brings back a deleted profile', async () => {
    const app = await openExportPage(RECORDS);
    const text = await exportFile(app);
    await act(() => app.services.records.delete('profile', dose.profileId));

    await restoreFile(app, text);

    expect(app.services.replicas.getActiveView().profiles).toMatchObject([
      { doses: [{ id: dose.id }] },
    ]);
  });

  it('does not undo an edit made after the export', async () => {
    const app = await openExportPage(RECORDS);
    const text = await exportFile(app);
    await act(() => app.services.records.save({ dose: [{ ...dose, lot: 'edited' }] }));

    await chooseExport(app, text);

    expect(await screen.findByText('Everything in this file is already here.')).toBeOnTheScreen();
  });

  it("does not undo a deleted profile's edit made after the export", async () => {
    const app = await openExportPage(RECORDS);
    const { records } = app.services;
    const text = await exportFile(app);
    await act(() => records.save({ profile: [buildProfile({ hasWeakenedImmunity: true })] }));
    await act(() => records.delete('profile', dose.profileId));

    await restoreFile(app, text);

    expect(getFirstProfile(app).profile.hasWeakenedImmunity).toBe(true);
  });

  it('round-trips both photos of a merged dose through another family', async () => {
    const app = await openExportPage({ profile: [buildProfile()] });
    const { attachments, families, records } = app.services;
    await act(async () => {
      const photos = [{ id: buildId() }, { id: buildId() }];
      for (const { id } of photos) {
        await attachments.addFromBase64({ id, profileId: dose.profileId, base64: 'AAAA' });
      }
      const duplicates = photos.map(({ id }) => buildDose({ attachmentId: id }));
      await records.save({ dose: duplicates });
      await records.mergeDoses(duplicates.map(({ id }) => id));
    });
    await pressChoice(app.user, 'switch', /^Include photos/);
    const text = await exportFile(app);
    await act(() => families.create({ id: buildId(), name: 'Rao family', country: 'IN' }));

    await restoreFile(app, text);

    const [{ id: doseId, profileId }] = getFirstProfile(app).doses;
    await openPage('DoseDetail', { profileId, doseId });
    expect(await screen.findAllByRole('button', { name: /^Open the photo/ })).toHaveLength(2);
  });

  it("names a dose after a pet's death and still restores it", async () => {
    const lateDose = buildDose({ dateGiven: '2026-12-02' });
    const app = await openExportPage({ profile: [buildPetProfile()], dose: [lateDose] });
    const { records } = app.services;
    const text = await exportFile(app);
    await act(() => records.delete('dose', lateDose.id));
    await act(() => records.save({ profile: [buildPetProfile({ diedOn: '2026-12-01' })] }));

    await chooseExport(app, text);

    expect(await screen.findByText(/2 Dec 2026 is after the date of death/)).toBeOnTheScreen();
    await pressButton(app.user, 'Restore');
    expect(getFirstProfile(app).doses).toMatchObject([{ id: lateDose.id }]);
  });

  it('names the cause for a truncated file and restores nothing', async () => {
    const app = await openExportPage();

    await chooseExport(app, fixtureText.slice(0, -40));

    expect(await screen.findByText(/cut short or damaged/)).toBeOnTheScreen();
    expect(app.services.records.listAll().profile).toEqual([]);
  });

  it('tells a member of two families that the file holds one', async () => {
    const { services } = await openExportPage(RECORDS);

    await act(() => services.families.create({ id: buildId(), name: 'Rao family', country: 'IN' }));

    expect(await screen.findByText(/other families aren't in this file/)).toBeOnTheScreen();
  });

  it('lets a viewer export but not restore', async () => {
    await renderMemberApp('viewer', RECORDS);

    await openPage('ExportRestore');

    expect(await screen.findByRole('button', { name: 'Export to a file' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose an export' })).toBeNull();
  });
});
