import { act, screen } from '@testing-library/react-native';

import {
  buildBundle,
  buildCredential,
  buildHealthCardFile,
  buildQrTexts,
} from '@test/builders/import_builders';
import { buildProfile, DEFAULT_PROFILE_ID } from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';
import { openPage, renderSignedInApp } from '@test/support/render_app';
import { pressButton } from '@test/support/user_actions';

const MIA = buildProfile({ name: 'Mia', birthDate: '2019-03-14', country: 'GB' });

async function openDigitalImport(records = {}) {
  const app = await renderSignedInApp({ records: { profile: [MIA], ...records } });
  await openPage('ImportDigital', { profileId: DEFAULT_PROFILE_ID });
  return app;
}

async function chooseFile(content: string | Uint8Array, records = {}) {
  const app = await openDigitalImport(records);
  app.adapters.documentPicker.queueDocument('records', content);
  await pressButton(app.user, /^Choose a file/);
  return app;
}

async function openScanner() {
  const app = await openDigitalImport();
  await pressButton(app.user, /^Scan a QR code/);
  await screen.findByLabelText('Camera view');
  return app;
}

describe('Import file or QR code', () => {
  it("saves a health card's doses", async () => {
    const { user, services } = await chooseFile(buildHealthCardFile());

    await pressButton(user, 'Save 1 dose');

    await screen.findByText('1 dose saved');
    expect(services.records.listAll().dose).toMatchObject([
      { vaccineId: 'generic_mmr', dateGiven: '2020-03-20', source: 'digital_import' },
    ]);
  });

  it('asks what "DTP" means for a profile in France', async () => {
    const profile = [{ ...MIA, country: 'FR' }];
    const { user, services } = await chooseFile('Vaccin;Date\nDTP;2020-03-20', { profile });
    await pressButton(user, /^DTP, Which vaccine/);

    await pressButton(user, 'DT-IPV');
    await pressButton(user, 'Save 1 dose');

    await screen.findByText('1 dose saved');
    expect(services.records.listAll().dose).toMatchObject([{ vaccineId: 'generic_dt_ipv' }]);
  });

  it('applies the answer about an unknown status to every row with that status', async () => {
    const { user } = await chooseFile(
      'Vaccine,Date,Status\nBCG,2019-03-16,Eseguita\nMMR,2020-03-20,Eseguita',
    );
    await pressButton(user, /^BCG, Was it given/);

    await pressButton(user, 'It was given');

    expect(await screen.findByRole('button', { name: 'Save 2 doses' })).toBeOnTheScreen();
  });

  it('says that the signature is not verified', async () => {
    await chooseFile(buildHealthCardFile());

    expect(
      await screen.findByText(/doesn't check who issued a record or verify its signature/),
    ).toBeOnTheScreen();
  });

  it('has nothing to add from a file that was imported before', async () => {
    const dose = buildVaccineDose('generic_mmr', '2020-03-20');

    await chooseFile(buildHealthCardFile(), { dose: [dose] });

    expect(
      await screen.findByText(/already recorded, so there is nothing to add/),
    ).toBeOnTheScreen();
  });

  it('adds the lot of an already recorded row to its dose', async () => {
    const dose = buildVaccineDose('generic_mmr', '2020-03-20');
    const { user, services } = await chooseFile('Vaccine,Date,Lot\nMMR,2020-03-20,A69CE', {
      dose: [dose],
    });
    await screen.findByText(/^Saving adds missing lot numbers/);

    await pressButton(user, 'Save');

    await screen.findByText('1 dose saved');
    expect(services.records.listAll().dose).toMatchObject([{ id: dose.id, lot: 'A69CE' }]);
  });

  it('points out another birth date', async () => {
    await chooseFile(buildHealthCardFile(), { profile: [{ ...MIA, birthDate: '2018-01-02' }] });

    expect(
      await screen.findByText('Its birth date is 14 Mar 2019, but Mia was born on 2 Jan 2018.'),
    ).toBeOnTheScreen();
  });

  it('applies one answer to every ambiguous date', async () => {
    const { user } = await chooseFile('Vaccine,Date\nBCG,04/05/2019\nMMR,06/04/2020');

    await pressButton(user, '4 May 2019');

    expect(screen.getByRole('button', { name: /^MMR, .*6 Apr 2020/ })).toBeOnTheScreen();
  });

  it('applies one answer to every row with the same unknown vaccine', async () => {
    const { user } = await chooseFile('Vaccine,Date\nPriorx,2020-03-20\nPriorx,2022-08-01');

    await pressButton(user, 'Show me');
    await pressButton(user, 'Priorix · MMR');

    expect(screen.getByRole('button', { name: 'Save 2 doses' })).toBeEnabled();
  });

  it("reviews only the chosen person's rows", async () => {
    const { user } = await chooseFile(
      'Name,Vaccine,Date\nMia,BCG,2019-03-16\nSam,BCG,2022-01-20\nSam,MMR,2023-01-20',
    );

    await pressButton(user, 'Mia, 1 row');

    expect(screen.getByRole('button', { name: 'Save 1 dose' })).toBeEnabled();
  });

  it.each([
    ['a truncated file', JSON.stringify(buildBundle()).slice(0, 150), /cut short or damaged/],
    ['a foreign file', '%PDF-1.7', /This is a PDF/],
    ['an oversized file', new Uint8Array(11 * 1024 * 1024), /larger than the limit of 10 MB/],
  ])('names the cause for %s and saves nothing', async (_, content, expectedMessage) => {
    const { services } = await chooseFile(content);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(services.records.listAll().dose).toEqual([]);
  });

  it('reads a card from two QR codes', async () => {
    const { adapters } = await openScanner();

    for (const qrText of buildQrTexts(buildCredential(), 2)) {
      act(() => adapters.qrScanner.scan(qrText));
    }

    expect(await screen.findByRole('button', { name: 'Save 1 dose' })).toBeEnabled();
  });

  it('says that another QR code is no health card', async () => {
    const { adapters } = await openScanner();

    act(() => adapters.qrScanner.scan('https://example.org'));

    expect(screen.getByText("This QR code isn't a SMART Health Card.")).toBeOnTheScreen();
  });

  it('leads to the system settings when the camera is denied', async () => {
    const { user, adapters } = await openDigitalImport();
    adapters.cameraPermission.status = 'denied';

    await pressButton(user, /^Scan a QR code/);
    await pressButton(user, 'Open settings');

    expect(adapters.links.systemSettingsOpenCount).toBe(1);
  });
});
