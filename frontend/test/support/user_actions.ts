import { screen } from '@testing-library/react-native';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Opens the date field whose label matches `fieldName` and picks `date`, as `YYYY-MM-DD`. */
export async function pickDate(user, fieldName, date) {
  await pressButton(user, fieldName);
  const input = screen.getByLabelText('Date picker');
  await user.clear(input);
  await user.type(input, date, { submitEditing: true });
}

export async function pressChoice(user, role, name) {
  await user.press(await screen.findByRole(role, { name }));
}

export async function pickCountry(user, fieldName, countryName) {
  await pressButton(user, fieldName);
  await user.paste(screen.getByLabelText('Search countries'), countryName);
  await pressButton(user, countryName);
}
