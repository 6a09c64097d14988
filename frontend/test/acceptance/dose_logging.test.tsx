import { screen } from '@testing-library/react-native';

import { BABY } from '@test/builders/sample_profiles';
import { buildRotavirusDose, renderPage } from '@test/presentation/dose/dose_actions';
import { getFirstProfile } from '@test/support/device_state';
import { renderSignedInApp } from '@test/support/render_app';
import { pickDate, pressButton, pressChoice } from '@test/support/user_actions';

function readOverdueCount() {
  return parseInt(screen.getByText(/^\d+ overdue$/).props.children, 10);
}

it('acceptance 3: logging an overdue dose completes it and lowers the overdue count by one', async () => {
  const { user } = await renderSignedInApp({ records: { profile: [BABY] } });
  const initialCount = readOverdueCount();
  await pressButton(user, /^Asha, /);

  await pressButton(user, 'Log BCG');
  await pressButton(user, 'Save dose');

  expect(await screen.findByRole('button', { name: /^BCG, .*Given/ })).toBeOnTheScreen();
  await pressButton(user, 'Back');
  expect(readOverdueCount()).toBe(initialCount - 1);
});

it('acceptance 4: a second dose 5 days after the first is saved with a warning badge', async () => {
  const records = { dose: [buildRotavirusDose({ dateGiven: '2027-01-06' })] };
  const { user, services } = await renderPage('Profile', { records });

  await pressButton(user, 'Log Rotavirus');
  await pressButton(user, 'Save dose');

  expect(
    await screen.findByRole('button', { name: /^Rotavirus, .*Given early/ }),
  ).toBeOnTheScreen();
  expect(getFirstProfile({ services }).doses).toContainEqual(
    expect.objectContaining({ dateGiven: '2027-01-11', doseNumber: 2, intervalWarning: true }),
  );
});

it('acceptance 5: a dose dated before birth shows an error and is not saved', async () => {
  const { user, services } = await renderPage('Profile');
  await pressButton(user, 'Log BCG');

  await pickDate(user, /^Date given/, '2026-10-01');
  await pressButton(user, 'Save dose');

  expect(screen.getByText('1 Oct 2026 is before the birth date, 25 Oct 2026')).toBeOnTheScreen();
  expect(getFirstProfile({ services }).doses).toEqual([]);
});

it('acceptance 8: a moderate reaction shows on Dose detail and in History', async () => {
  const { user } = await renderPage('History', { records: { dose: [buildRotavirusDose()] } });
  await pressButton(user, /^Rotavirus, Dose 1/);

  await pressButton(user, 'Add reaction');
  await pressChoice(user, 'radio', 'Moderate');
  await pressChoice(user, 'checkbox', 'Fever');
  await pressButton(user, 'Save reaction');

  expect(
    await screen.findByRole('button', { name: /^Moderate reaction, Fever/ }),
  ).toBeOnTheScreen();
  await pressButton(user, 'Back');
  expect(
    screen.getByRole('button', { name: /^Moderate reaction, After Rotavirus/ }),
  ).toBeOnTheScreen();
});
