import { act, screen } from '@testing-library/react-native';

import { buildDose } from '@test/builders/record_builders';
import { BABY } from '@test/builders/sample_profiles';
import { pressButton, pressChoice } from '@test/support/user_actions';

import { buildRotavirusDose, renderPage } from '../dose/dose_actions';

const ROTAVIRUS_DOSE = buildRotavirusDose();
const HEPATITIS_B_DOSE = buildDose({ vaccineId: 'generic_hepb', dateGiven: BABY.birthDate });
const HEPATITIS_B_ROW = { name: /^Hepatitis B, / };

function renderHistory() {
  return renderPage('History', { records: { dose: [ROTAVIRUS_DOSE, HEPATITIS_B_DOSE] } });
}

it('lists only the doses of the selected disease', async () => {
  const { user } = await renderHistory();

  await pressChoice(user, 'radio', 'Rotavirus');

  expect(screen.getByRole('button', { name: /^Rotavirus, / })).toBeOnTheScreen();
  expect(screen.queryByRole('button', HEPATITIS_B_ROW)).toBeNull();
});

it('lists all doses again when the last dose of the selected disease is deleted', async () => {
  const { user, services } = await renderHistory();
  await pressChoice(user, 'radio', 'Rotavirus');

  await act(() => services.records.delete('dose', ROTAVIRUS_DOSE.id));

  expect(screen.getByRole('button', HEPATITIS_B_ROW)).toBeOnTheScreen();
});

it('offers to log a dose while it is empty', async () => {
  const { user } = await renderPage('History');

  await pressButton(user, 'Log dose');

  expect(screen.getByRole('button', { name: 'Save dose' })).toBeOnTheScreen();
});
