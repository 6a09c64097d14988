import { act, fireEvent, screen } from '@testing-library/react-native';

import { definePaperDraft } from '@/store/paper_draft';
import {
  buildDose,
  buildId,
  buildProfile,
  DEFAULT_PROFILE_ID,
} from '@test/builders/record_builders';
import { openPage, renderApp, renderSignedInApp } from '@test/support/render_app';
import { pickDate, pressButton } from '@test/support/user_actions';

const PHOTO_LABEL = 'Photo of the vaccination card';

async function openPaperImport(profileOverrides = {}) {
  const profile = buildProfile({ birthDate: '2025-03-14', ...profileOverrides });
  const app = await renderSignedInApp({ records: { profile: [profile] } });
  await openPage('ImportPaper', { profileId: DEFAULT_PROFILE_ID });
  return app;
}

async function typeInto(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function typeRow(vaccine: string, date: string) {
  await typeInto('Vaccine', vaccine);
  await typeInto('Date', date);
}

async function takePhoto(user) {
  await pressButton(user, 'Take a photo');
  await pressButton(user, 'Done');
}

async function startWithoutPhoto(profileOverrides = {}) {
  const app = await openPaperImport(profileOverrides);
  await pressButton(app.user, 'Type without a photo');
  return app;
}

async function enterRowWithPhoto() {
  const app = await openPaperImport();
  await takePhoto(app.user);
  await pressButton(app.user, 'Add row');
  await typeRow('BCG', '16.03.25');
  return app;
}

async function saveDoses({ user, services }, buttonName: string) {
  await pressButton(user, buttonName);
  await screen.findByText(/doses? saved/);
  return services.records.listAll().dose;
}

describe('Import paper record', () => {
  it('saves a row as a dose with the photo of its page', async () => {
    const app = await enterRowWithPhoto();

    const doses = await saveDoses(app, 'Save 1 dose');

    const [{ id: attachmentId }] = app.services.attachments.list();
    expect(doses).toMatchObject([
      { vaccineId: 'generic_bcg', dateGiven: '2025-03-16', source: 'paper_import', attachmentId },
    ]);
  });

  it('takes a 22-row infant card from the schedule with one date per visit', async () => {
    const app = await startWithoutPhoto();
    await pressButton(app.user, 'Fill from schedule');

    for (const visitDate of ['14.3.25', '28.4.25', '27.5.25', '25.6.25', '18.12.25']) {
      await typeInto('Date', visitDate);
      await pressButton(app.user, 'Next row');
    }
    await typeInto('Date', '20.7.26');

    expect(await saveDoses(app, 'Save 22 doses')).toHaveLength(22);
  });

  it('names the other shots that a typed date fills', async () => {
    const { user } = await startWithoutPhoto();
    await pressButton(user, 'Fill from schedule');

    await typeInto('Date', '14.3.25');

    expect(screen.getByText(/^Same date for: .*BCG/)).toBeOnTheScreen();
  });

  it('offers the date of an earlier row for a shot of the same visit', async () => {
    const { user } = await startWithoutPhoto();
    await typeRow('BCG', '16.03.25');
    await pressButton(user, 'Next row');
    await typeInto('Vaccine', 'Hep B');

    await pressButton(user, 'Same visit: 16 Mar 2025');

    expect(screen.getByRole('button', { name: 'Save 2 doses' })).toBeEnabled();
  });

  it('numbers the doses of one vaccine by date', async () => {
    const app = await startWithoutPhoto();
    await typeRow('Rotavirus', '25 May 2025');
    await pressButton(app.user, 'Next row');
    await typeRow('Rotavirus', '25 Apr 2025');

    const doses = await saveDoses(app, 'Save 2 doses');

    expect(Object.fromEntries(doses.map((dose) => [dose.dateGiven, dose.doseNumber]))).toEqual({
      '2025-04-25': 1,
      '2025-05-25': 2,
    });
  });

  it.each([
    ['IN', /4 May 2025 · 7 weeks old/],
    ['US', /5 April 2025 · 3 weeks old/],
  ])('echoes 4/5/25 as %s reads it, with the age', async (country, expectedEcho) => {
    await startWithoutPhoto({ country });

    await typeInto('Date', '4/5/25');

    expect(screen.getByText(expectedEcho)).toBeOnTheScreen();
  });

  it('takes a date from the picker', async () => {
    const { user } = await startWithoutPhoto();

    await pickDate(user, 'Choose a date', '2025-05-04');

    expect(screen.getByText(/4 May 2025 · 7 weeks old/)).toBeOnTheScreen();
  });

  it('saves a typed dose number instead of the computed one', async () => {
    const app = await startWithoutPhoto();
    await typeRow('Rotavirus', '25 May 2025');

    await typeInto('Dose', '2');

    expect(await saveDoses(app, 'Save 1 dose')).toMatchObject([{ doseNumber: 2 }]);
  });

  it('leads to the import of a file', async () => {
    const { user } = await openPaperImport();

    await pressButton(user, /^Import a file or QR code/);

    expect(await screen.findByRole('button', { name: /^Choose a file/ })).toBeOnTheScreen();
  });

  it('names both dates when a row is dated before birth', async () => {
    await startWithoutPhoto();

    await typeRow('BCG', '16.03.24');

    expect(screen.getByText('16 Mar 2024 is before the birth date, 14 Mar 2025')).toBeOnTheScreen();
  });

  it('counts a misspelt name only after its suggestion is chosen', async () => {
    const { user } = await startWithoutPhoto();
    await typeRow('priorx', '20.03.26');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await pressButton(user, 'Priorix · MMR');

    expect(screen.getByRole('button', { name: 'Save 1 dose' })).toBeEnabled();
  });

  it('asks before it leaves out an unfinished row', async () => {
    const { user } = await startWithoutPhoto();
    await typeRow('BCG', '16.03.25');
    await pressButton(user, 'Next row');
    await typeInto('Vaccine', 'MMR');

    await pressButton(user, 'Save 1 dose');

    expect(await screen.findByText("1 row isn't finished")).toBeOnTheScreen();
  });

  it('keeps the rows and the photo when the app restarts', async () => {
    const { device } = await enterRowWithPhoto();
    screen.unmount();

    await device.restart();
    await renderApp(device);
    await openPage('ImportPaper', { profileId: DEFAULT_PROFILE_ID });

    expect(await screen.findByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^BCG, Dose 1, 16 Mar 2025/ })).toBeOnTheScreen();
  });

  it('keeps the rows when the save fails', async () => {
    const { user, adapters } = await startWithoutPhoto();
    await typeRow('BCG', '16.03.25');
    adapters.storage.writeFaults.failNext();

    await pressButton(user, 'Save 1 dose');

    expect(await screen.findByText(/storage didn't respond/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Date')).toHaveDisplayValue('16.03.25');
  });

  it("deletes a discarded draft's photo", async () => {
    const { user, services } = await openPaperImport();
    await takePhoto(user);

    await pressButton(user, 'Discard draft');
    await pressButton(user, 'Discard');

    await screen.findByRole('button', { name: 'Take a photo' });
    expect(services.attachments.list()).toEqual([]);
  });

  it('crops the rotated photo to the moved corner', async () => {
    const { user, adapters } = await openPaperImport();
    const crop = jest.spyOn(adapters.imageEditor, 'crop');
    await pressButton(user, 'Take a photo');
    await screen.findByRole('slider', { name: 'Top left corner' });
    await pressButton(user, 'Rotate');

    fireEvent(screen.getByRole('slider', { name: 'Top left corner' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressButton(user, 'Done');

    expect(crop).toHaveBeenCalledWith(expect.any(String), {
      originX: 80,
      originY: 60,
      width: 1520,
      height: 1140,
    });
  });

  it("shows a saved dose's photo", async () => {
    const app = await enterRowWithPhoto();
    const [{ id: doseId }] = await saveDoses(app, 'Save 1 dose');

    await openPage('DoseDetail', { profileId: DEFAULT_PROFILE_ID, doseId });
    await pressButton(app.user, 'Open the photo');

    expect(await screen.findByRole('button', { name: 'Pinch to zoom' })).toBeOnTheScreen();
  });

  it('shows a page that was in view for no row', async () => {
    const app = await enterRowWithPhoto();
    await pressButton(app.user, 'Add a page');
    await takePhoto(app.user);
    const [{ id: doseId }] = await saveDoses(app, 'Save 1 dose');

    await openPage('DoseDetail', { profileId: DEFAULT_PROFILE_ID, doseId });

    expect(await screen.findAllByRole('button', { name: /^Open the photo/ })).toHaveLength(2);
  });

  it('shows the photo with a dose that was already recorded', async () => {
    const { user, services } = await enterRowWithPhoto();
    const bcg = { vaccineId: 'generic_bcg', diseaseIds: ['tuberculosis'] };
    const dose = buildDose({ ...bcg, dateGiven: '2025-03-16' });
    await act(() => services.records.save({ dose: [dose] }));
    await user.press(screen.getAllByRole('button', { name: 'Done' }).at(-1));

    await openPage('DoseDetail', { profileId: DEFAULT_PROFILE_ID, doseId: dose.id });

    expect(await screen.findByRole('button', { name: 'Open the photo' })).toBeOnTheScreen();
  });

  it("keeps the stored draft's photo when the draft with its edited copy cannot be written", async () => {
    const { user, services } = await openPaperImport();
    await pressButton(user, 'Take a photo');
    await screen.findByRole('slider', { name: 'Top left corner' });
    await pressButton(user, 'Rotate');
    const { deviceValues, attachments } = services;
    const update = deviceValues.update.bind(deviceValues);
    const draftValue = definePaperDraft(DEFAULT_PROFILE_ID);
    jest
      .spyOn(deviceValues, 'update')
      .mockImplementation((definition, getNextValue) =>
        definition.name === draftValue.name
          ? Promise.reject(new Error('The storage is full'))
          : update(definition, getNextValue),
      );

    await pressButton(user, 'Done');

    const [{ attachmentId }] = deviceValues.get(draftValue).pages;
    expect(attachments.list().map(({ id }) => id)).toContain(attachmentId);
  });

  it('says so when the photo is on another device', async () => {
    const dose = buildDose({ source: 'paper_import', attachmentId: buildId() });
    await renderSignedInApp({ records: { profile: [buildProfile()], dose: [dose] } });

    await openPage('DoseDetail', { profileId: DEFAULT_PROFILE_ID, doseId: dose.id });

    expect(await screen.findByText(/is on the device that took it/)).toBeOnTheScreen();
  });

  it('explains a denied camera and still takes rows', async () => {
    const { user, adapters } = await openPaperImport();
    adapters.cameraPermission.status = 'denied';

    await pressButton(user, 'Take a photo');
    await pressButton(user, 'Type without a photo');
    await typeRow('BCG', '16.03.25');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save 1 dose' })).toBeEnabled();
  });
});
