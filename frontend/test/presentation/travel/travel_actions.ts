import { screen, type userEvent } from '@testing-library/react-native';

import { pressButton } from '@test/support/render_app';

export async function addCountry(user: ReturnType<typeof userEvent.setup>, name: string) {
  await pressButton(user, 'Add country');
  await user.paste(screen.getByLabelText('Search countries'), name);
  await pressButton(user, name);
}
