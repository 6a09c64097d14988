import { act, screen } from '@testing-library/react-native';

import { getI18n } from '@/i18n/i18n';
import { listImportedDoses } from '@test/builders/import_builders';
import { buildPetProfile, buildProfile, DEFAULT_PROFILE_ID } from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';
import { openPage, renderSignedInApp } from '@test/support/render_app';
import { pressButton, pressChoice } from '@test/support/user_actions';

const BCG_DOSE = buildVaccineDose('generic_bcg', '2026-01-02');

async function openProfileByDisease(profile = buildProfile()) {
  const app = await renderSignedInApp({ records: { profile: [profile], dose: [BCG_DOSE] } });
  await openPage('Profile', { profileId: DEFAULT_PROFILE_ID });
  await pressChoice(app.user, 'tab', 'By disease');
  return app;
}

async function openShareSheet(profile = buildProfile()) {
  const app = await openProfileByDisease(profile);
  await pressButton(app.user, 'Share vaccination card');
  return app;
}

describe('Share vaccination card', () => {
  it('shares a PDF that is named after the profile', async () => {
    const { user, adapters } = await openShareSheet();

    await pressButton(user, 'Share as PDF');

    expect(adapters.sharing.sharedFiles).toMatchObject([
      {
        fileName: 'Vaccination card - Asha.pdf',
        mimeType: 'application/pdf',
        text: expect.stringContaining('2 Jan 2026'),
      },
    ]);
  });

  it('prints in English while the app is in another language', async () => {
    const { user, adapters, services } = await openProfileByDisease();
    await act(() => services.preferences.update({ language: 'de' }));
    const { t } = getI18n('de');
    await pressButton(user, t('export.share.title'));

    await pressChoice(user, 'radio', 'English');
    await pressButton(user, t('export.share.pdf'));

    expect(adapters.sharing.sharedFiles[0]?.text).toContain('<html lang="en"');
  });

  it('shares a FHIR file that imports again', async () => {
    const { user, adapters } = await openShareSheet();

    await pressButton(user, 'Share as a FHIR file');

    expect(listImportedDoses(adapters.sharing.sharedFiles[0]!.text)).toEqual([
      ['generic_bcg', '2026-01-02'],
    ]);
  });

  it('offers no FHIR file for a pet', async () => {
    await openShareSheet(buildPetProfile());

    expect(screen.queryByRole('button', { name: 'Share as a FHIR file' })).toBeNull();
  });

  it('stays open and says so when the PDF cannot be written', async () => {
    const { user, adapters } = await openShareSheet();
    adapters.exportCache.writeFaults.failNext();

    await pressButton(user, 'Share as PDF');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share as PDF' })).toBeEnabled();
  });
});
