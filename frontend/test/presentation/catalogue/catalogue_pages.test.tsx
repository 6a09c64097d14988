import { screen } from '@testing-library/react-native';

import { openPage, renderSignedInApp } from '@test/support/render_app';
import { pickCountry, pressButton, pressChoice } from '@test/support/user_actions';

async function openCatalogue() {
  const { user } = await renderSignedInApp({ family: { name: 'Weber', country: 'DE' } });
  await pressChoice(user, 'tab', 'Catalogue');
  return user;
}

async function typeQuery(user, query) {
  await user.paste(screen.getByLabelText('Search vaccines and diseases'), query);
}

describe('the Catalogue tab', () => {
  it('finds a brand despite a typo', async () => {
    const user = await openCatalogue();

    await typeQuery(user, 'infanrx hexa');

    expect(
      screen.getByRole('button', { name: /^Infanrix hexa, Diphtheria, tetanus/ }),
    ).toBeVisible();
  });

  it('shows only veterinary vaccines under the Animals filter', async () => {
    const user = await openCatalogue();
    await typeQuery(user, 'rabi');

    await pressChoice(user, 'radio', 'Animals');

    expect(screen.getByText('Rabisin')).toBeVisible();
    expect(screen.queryByText('Rabipur')).toBeNull();
  });

  it('tells the rabies vaccine for animals from the one for people', async () => {
    const user = await openCatalogue();

    await typeQuery(user, 'rabies');

    expect(screen.getByRole('button', { name: 'Rabies, Any brand' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Rabies, Any brand · Animals' })).toBeVisible();
  });

  it('offers to drop the filter when it hides every match', async () => {
    const user = await openCatalogue();
    await pressChoice(user, 'radio', 'People');
    await typeQuery(user, 'nobivac dhp');

    await pressButton(user, 'Search people and animals');

    expect(screen.getByText('Nobivac DHP')).toBeVisible();
  });

  it('opens a disease and describes it', async () => {
    const user = await openCatalogue();
    await pressChoice(user, 'tab', 'Diseases');
    await typeQuery(user, 'pertussis');

    await pressButton(user, /^Whooping cough/);

    expect(screen.getByText(/^Whooping cough causes long fits of coughing/)).toBeVisible();
  });
});

describe('the page of a vaccine', () => {
  async function openVaccine(vaccineId) {
    const user = await openCatalogue();
    await openPage('VaccineDetail', { vaccineId });
    return user;
  }

  it('leads to the diseases that it covers', async () => {
    const user = await openVaccine('generic_mmrv');

    await pressButton(user, 'Chickenpox');

    expect(screen.getByText(/^Chickenpox causes an itchy/)).toBeVisible();
  });

  it("shows the dose count and intervals of the family's country", async () => {
    await openVaccine('generic_mmr');

    expect(screen.getByText('2 doses')).toBeVisible();
    expect(screen.getByText('At 11 months')).toBeVisible();
    expect(screen.getByText('At least 4 weeks after the previous dose')).toBeVisible();
  });

  it('shows the schedule of another country on request', async () => {
    const user = await openVaccine('generic_measles');

    await pickCountry(user, 'Germany', 'India');

    expect(screen.getByText('At 9 months')).toBeVisible();
  });

  it('still gives the doses of a vaccine outside the national schedule', async () => {
    await openVaccine('generic_yellow_fever');

    expect(screen.getByText(/^Not in the routine schedule here/)).toBeVisible();
    expect(screen.getByText('1 dose')).toBeVisible();
  });

  it("shows a pet's late-start series on request", async () => {
    const user = await openVaccine('generic_dog_dhp');

    await pressButton(user, 'If started late');

    expect(screen.getByText('From 16 weeks')).toBeVisible();
  });

  it('lists the brands of a generic entry', async () => {
    await openVaccine('generic_menb');

    expect(screen.getByRole('button', { name: /^Bexsero/ })).toBeVisible();
  });

  it('says so when the dataset no longer has it', async () => {
    await openVaccine('nuva_missing');

    expect(screen.getByText('This is no longer here')).toBeVisible();
  });
});
