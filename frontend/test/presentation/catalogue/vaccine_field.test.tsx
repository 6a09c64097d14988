import { NavigationContainer } from '@react-navigation/native';
import { OverlayHost } from '@/presentation/components/overlay_host';
import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersProvider } from '@/adapters/adapters_context';
import { AppearanceProvider } from '@/app/appearance_provider';
import { VaccineField } from '@/presentation/catalogue/components/vaccine_field';
import { ServicesProvider } from '@/store/services_context';
import { buildPetProfile, buildProfile } from '@test/builders/record_builders';
import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';
import { createSignedInDevice } from '@test/support/test_device';
import { pressButton, pressChoice } from '@test/support/user_actions';

async function openPicker(buildRecipient = buildProfile) {
  const adapters = createFakeAdapters();
  const { services } = await createSignedInDevice({ adapters });
  const profile = buildRecipient({
    birthDate: services.today.store.getState().today,
    country: 'IN',
  });
  await services.records.save({ profile: [profile] });
  const onChange = jest.fn();
  render(
    <SafeAreaProvider>
      <AdaptersProvider adapters={adapters}>
        <ServicesProvider services={services}>
          <AppearanceProvider>
            <NavigationContainer>
              <OverlayHost>
                <VaccineField profile={profile} value={null} onChange={onChange} />
              </OverlayHost>
            </NavigationContainer>
          </AppearanceProvider>
        </ServicesProvider>
      </AdaptersProvider>
    </SafeAreaProvider>,
  );
  const user = userEvent.setup();
  await pressButton(user, /Choose a vaccine/);
  return { user, onChange };
}

async function typeQuery(user, query) {
  await user.paste(screen.getByLabelText('Brand, vaccine or disease'), query);
}

describe('the vaccine picker', () => {
  it('starts with what a newborn in India is due', async () => {
    await openPicker();

    const rows = screen.getAllByRole('button', { name: /Any brand/ }).slice(0, 3);

    ['BCG', 'Hepatitis B', 'Polio drops'].forEach((name, index) => {
      expect(rows[index]).toHaveTextContent(name, { exact: false });
    });
  });

  it('tells a screen reader which vaccine is due', async () => {
    await openPicker();

    expect(screen.getByRole('button', { name: /^BCG, .*, Due$/ })).toBeOnTheScreen();
  });

  it('returns the chosen vaccine with its diseases', async () => {
    const { user, onChange } = await openPicker();
    await typeQuery(user, 'priorix');

    await pressButton(user, /^Priorix,/);

    expect(onChange).toHaveBeenCalledWith({
      vaccineId: 'nuva_0053',
      customVaccineName: null,
      diseaseIds: ['measles', 'mumps', 'rubella'],
    });
  });

  it('offers a dog no vaccine for cats', async () => {
    const { user } = await openPicker(buildPetProfile);

    await typeQuery(user, 'purevax');

    expect(screen.getByText('No vaccine found')).toBeVisible();
  });

  it('takes a missing vaccine by the typed name and its diseases', async () => {
    const { user, onChange } = await openPicker();
    await typeQuery(user, ' Sovigripp ');
    await pressButton(user, 'Not listed? Enter it by name');
    await user.paste(screen.getByLabelText('Search diseases'), 'influenza');
    await pressChoice(user, 'checkbox', 'Flu');

    await pressButton(user, 'Use this vaccine');

    expect(onChange).toHaveBeenCalledWith({
      vaccineId: null,
      customVaccineName: 'Sovigripp',
      diseaseIds: ['influenza'],
    });
  });

  it('asks for the name and a disease of a missing vaccine', async () => {
    const { user, onChange } = await openPicker();
    await pressButton(user, 'Not listed? Enter it by name');

    await pressButton(user, 'Use this vaccine');

    expect(await screen.findByText('Enter the name as it is written on the card')).toBeVisible();
    expect(screen.getByText('Tick at least one disease')).toBeVisible();
    expect(onChange).not.toHaveBeenCalled();
  });

  it("keeps a missing vaccine's typed name until its discarding is confirmed", async () => {
    const { user } = await openPicker();
    await pressButton(user, 'Not listed? Enter it by name');
    await user.paste(screen.getByLabelText('Vaccine name'), 'Sovigripp');

    await pressButton(user, 'Close');
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Vaccine name')).toHaveDisplayValue('Sovigripp');
  });

  it('returns from an unedited missing vaccine to the same search', async () => {
    const { user } = await openPicker();
    await typeQuery(user, 'Sovigripp');
    await pressButton(user, 'Not listed? Enter it by name');

    await pressButton(user, 'Close');

    expect(screen.getByLabelText('Brand, vaccine or disease')).toHaveDisplayValue('Sovigripp');
  });
});
