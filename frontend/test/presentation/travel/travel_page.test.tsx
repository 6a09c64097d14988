import { act, screen } from '@testing-library/react-native';

import type { TravelPlan } from '@/domain/records/record_types';
import {
  buildId,
  buildPetProfile,
  buildProfile,
  buildTravelPlan,
} from '@test/builders/record_builders';
import { openPage, renderMemberApp, renderSignedInApp } from '@test/support/render_app';
import { addMemberDevice } from '@test/support/test_device';
import { pickCountry, pickDate, pressButton, pressChoice } from '@test/support/user_actions';

const ADA = buildProfile({ name: 'Ada', country: 'DE', birthDate: '1990-05-20' });
const DOG = buildPetProfile({ id: buildId(), country: 'DE', birthDate: '2022-01-01' });

function buildRecords(planOverrides: Partial<TravelPlan> = {}) {
  const plan = buildTravelPlan({
    countries: ['KE'],
    departure: '2027-01-27',
    createdAt: '2027-01-11T12:00:00.000Z',
    ...planOverrides,
  });
  return { profile: [ADA, DOG], travelPlan: [plan] };
}

async function openSavedTrip(planOverrides: Partial<TravelPlan> = {}) {
  const records = buildRecords(planOverrides);
  const app = await renderSignedInApp({ records });
  await openPage('Travel', { planId: records.travelPlan[0]!.id });
  return app;
}

async function openNewTrip() {
  const app = await renderSignedInApp({ records: { profile: [ADA, DOG] } });
  await openPage('Travel', { profileId: ADA.id });
  return app;
}

async function saveTripToUganda({ user }: Awaited<ReturnType<typeof openNewTrip>>) {
  await pickCountry(user, 'Add country', 'Uganda');
  await pickDate(user, /^Departure date/, '2027-01-27');
  await pressButton(user, 'Save trip and remind me');
  await screen.findByText('Trip saved');
}

function listScheduledDiseaseIds({ services }: Awaited<ReturnType<typeof openNewTrip>>) {
  const [{ schedule }] = services.schedules.getFamilySchedules(services.replicas.getActiveView());
  return schedule.items.filter((item) => item.category === 'travel').map((item) => item.diseaseId);
}

async function moveDeparture(services, departure: string) {
  const [plan] = services.replicas.getActiveView().travelPlans;
  await act(() => services.records.save({ travelPlan: [{ ...plan, departure }] }));
}

describe('a new trip', () => {
  it('appears on Home after saving', async () => {
    await saveTripToUganda(await openNewTrip());

    expect(
      screen.getByRole('button', { name: 'Uganda, Ada, In 16 days, 27 Jan' }),
    ).toBeOnTheScreen();
  });

  it('adds its doses to the schedule', async () => {
    const app = await openNewTrip();

    await saveTripToUganda(app);

    expect(listScheduledDiseaseIds(app)).toContain('yellow_fever');
  });

  it("reaches another member's device", async () => {
    const app = await openNewTrip();
    await saveTripToUganda(app);
    await act(() => app.services.sync.syncNow());

    const member = await act(() => addMemberDevice(app.device, { role: 'editor' }));

    expect(member.services.replicas.getActiveView().travelPlans).toMatchObject([
      { countries: ['UG'], departure: '2027-01-27', profileIds: [ADA.id] },
    ]);
  });

  it('is not saved without a country', async () => {
    const { user } = await openNewTrip();

    await pressButton(user, 'Save trip and remind me');

    expect(await screen.findByText('Add at least one country')).toBeOnTheScreen();
  });

  it('asks before discarding what was entered', async () => {
    const { user } = await openNewTrip();
    await pickCountry(user, 'Add country', 'Uganda');

    await pressButton(user, 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a saved trip', () => {
  it('requires the certificate when Kenya is moved before Thailand', async () => {
    const { user } = await openSavedTrip({ countries: ['TH', 'KE'] });

    await user.press(screen.getByLabelText('Kenya'));
    await pressButton(user, 'Visit earlier');

    expect(
      screen.getByRole('button', { name: /^Yellow fever, Required for entry, By 17 Jan/ }),
    ).toBeOnTheScreen();
  });

  it('requires the meningococcal vaccine once a pilgrimage is confirmed', async () => {
    const { user } = await openSavedTrip({ countries: ['SA'] });

    await pressChoice(user, 'switch', 'Going on Hajj or Umrah');

    expect(screen.getByRole('button', { name: /^MenACWY, Required for entry/ })).toBeOnTheScreen();
  });

  it('schedules a vaccine that depends on the trip after an opt-in', async () => {
    const app = await openSavedTrip();

    await pressButton(app.user, /^Rabies/);
    await pressChoice(app.user, 'switch', /^This applies to the trip/);
    await pressButton(app.user, 'Close');
    await pressButton(app.user, 'Save changes');
    await screen.findByText('Trip saved');

    expect(listScheduledDiseaseIds(app)).toContain('rabies');
  });

  it('shows a vaccine as covered after logging it from its row', async () => {
    const { user } = await openSavedTrip();

    await pressButton(user, 'Log Yellow fever');
    await pressButton(user, 'Save dose');

    expect(
      await screen.findByRole('button', { name: 'Yellow fever, 1 dose, Covered, for life' }),
    ).toBeOnTheScreen();
  });

  it('opens the official page from its source and date', async () => {
    const { user, adapters } = await openSavedTrip();

    await pressButton(user, 'Kenya, CDC · Dec 2026');

    expect(adapters.links.openedUrls).toEqual([
      'https://wwwnc.cdc.gov/travel/destinations/traveler/none/kenya',
    ]);
  });

  it('says that malaria tablets are not covered', async () => {
    await openSavedTrip();

    expect(screen.getByText(/^Malaria tablets and other precautions are not/)).toBeOnTheScreen();
  });

  it("says that a pet's entry rules are not known", async () => {
    const { user } = await openSavedTrip({ profileIds: [ADA.id, DOG.id] });

    await pressChoice(user, 'radio', DOG.name);

    expect(screen.getByText('Entry rules not known')).toBeOnTheScreen();
  });

  it('takes its doses out of the schedule when deleted', async () => {
    const app = await openSavedTrip();

    await pressButton(app.user, 'Delete trip');
    await pressButton(app.user, 'Delete');
    await screen.findByText('Trip deleted');

    expect(listScheduledDiseaseIds(app)).toEqual([]);
  });

  it('follows a change that arrives while it is open', async () => {
    const { services } = await openSavedTrip();

    await moveDeparture(services, '2027-01-20');

    expect(screen.getByText('Leaving in 9 days')).toBeOnTheScreen();
  });

  it('keeps unsaved edits when a change arrives', async () => {
    const { user, services } = await openSavedTrip();
    await pickDate(user, /^Departure date/, '2027-01-31');

    await moveDeparture(services, '2027-01-20');

    expect(screen.getByText('Leaving in 20 days')).toBeOnTheScreen();
  });

  it('keeps a field that a sync changed while the trip was being edited', async () => {
    const { user, services } = await openSavedTrip({ countries: ['KE'] });
    await pickCountry(user, 'Add country', 'Uganda');
    await moveDeparture(services, '2027-01-20');

    await pressButton(user, /^Save/);

    expect(services.replicas.getActiveView().travelPlans).toMatchObject([
      { countries: ['KE', 'UG'], departure: '2027-01-20' },
    ]);
  });

  it('has no edit controls for a viewer', async () => {
    const records = buildRecords();
    await renderMemberApp('viewer', records);

    await openPage('Travel', { planId: records.travelPlan[0]!.id });

    expect(screen.getByText('Leaving in 16 days')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^(Add country|Departure date|Delete|Save|Log )/ }),
    ).toBeNull();
  });
});
