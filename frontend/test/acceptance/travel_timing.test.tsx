import { screen } from '@testing-library/react-native';

import { buildProfile } from '@test/builders/record_builders';
import { renderSignedInApp } from '@test/support/render_app';
import { pickCountry, pickDate, pressButton } from '@test/support/user_actions';

it('acceptance 11: with departure in 3 days, vaccines that need longer are marked too late', async () => {
  const profile = buildProfile({ country: 'DE', birthDate: '1990-05-20' });
  const { user } = await renderSignedInApp({ records: { profile: [profile] } });

  await pressButton(user, 'Plan a trip');
  await pickCountry(user, 'Add country', 'Uganda');
  await pickDate(user, /^Departure date/, '2027-01-14');

  expect(screen.getByText('Leaving in 3 days')).toBeOnTheScreen();
  for (const name of [
    'Yellow fever, Required for entry, Too late, needs 10 days',
    'Typhoid, Most travellers, Too late, needs 14 days',
    'Hepatitis A, Most travellers, By 14 Jan, departure day',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});
