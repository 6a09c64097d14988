import { addDays } from '@/domain/dates/calendar_date';
import { buildTravelPlan } from '@test/builders/record_builders';

import { addMember, createFamily } from '../support/api';
import { test } from '../support/fixtures';
import {
  ADULT,
  BABY,
  buildNamedDose,
  buildSampleRecords,
  DOG,
  TODAY,
} from '../support/sample_family';

/** Each language has its own list separator. */
const TRAVELLER_NAMES = new RegExp(`${BABY.name}\\W+${ADULT.name}`);

function buildRecordsWithTrip(countries) {
  const records = buildSampleRecords();
  const plan = buildTravelPlan({
    profileIds: [BABY.id, ADULT.id, DOG.id],
    countries,
    departure: addDays(TODAY, 16),
    createdAt: new Date().toISOString(),
  });
  const doses = [-900, -700].map((dayCount, index) =>
    buildNamedDose(ADULT, 'Hepatitis A', addDays(TODAY, dayCount), { doseNumber: index + 1 }),
  );
  return { ...records, dose: [...records.dose, ...doses], travelPlan: [plan] };
}

async function openItem(app, diseaseId) {
  await app.press(new RegExp(`^${app.t(`diseases.${diseaseId}.name`)}(,| ·)`));
}

test('a new trip', async ({ app, captureScreen }) => {
  await app.openFamily(buildSampleRecords());
  await app.press(app.t('travel.list.plan'));
  await captureScreen('travel_empty');

  await app.press(app.t('travel.trip.save'));
  await captureScreen('travel_invalid');

  await app.press(BABY.name, 'checkbox');
  await app.pickCountry(app.t('travel.trip.addCountry'), 'Saudi Arabia');
  await app.pickDate(app.t('travel.trip.departure'), addDays(TODAY, 45));
  await app.press(app.t('travel.tripCondition.hajj_umrah'), 'switch');
  await captureScreen('travel_pilgrimage');

  await app.press(app.t('travel.trip.travellers'));
  await captureScreen('travel_travellers');
});

test('a saved trip', async ({ app, captureScreen }) => {
  await app.openFamily(buildRecordsWithTrip(['KE', 'UG']));
  await app.getControl(TRAVELLER_NAMES).scrollIntoViewIfNeeded();
  await captureScreen('travel_home');

  await app.press(TRAVELLER_NAMES);
  await captureScreen('travel_baby');

  await app.press(ADULT.name, 'radio');
  await captureScreen('travel');

  await openItem(app, 'yellow_fever');
  await captureScreen('travel_item');
  await app.press(app.t('common.close'));

  await openItem(app, 'rabies');
  await captureScreen('travel_item_optional');
  await app.press(app.t('common.close'));
  await captureScreen('travel_optional');

  await app.page.getByText(app.t('travel.sources.attribution')).scrollIntoViewIfNeeded();
  await captureScreen('travel_sources');

  await app.press(app.t('travel.trip.delete'));
  await captureScreen('travel_delete');
});

test('a baby whose primary series is unfinished', async ({ app, captureScreen }) => {
  const baby = { ...BABY, birthDate: addDays(TODAY, -57) };
  const plan = buildTravelPlan({
    profileIds: [baby.id, ADULT.id],
    countries: ['FR'],
    departure: addDays(TODAY, 10),
  });
  const dose = buildNamedDose(baby, 'Infanrix hexa', addDays(TODAY, -1));
  await app.openFamily({ profile: [baby, ADULT], dose: [dose], travelPlan: [plan] });
  await app.press(TRAVELLER_NAMES);
  await captureScreen('travel_in_progress');

  await openItem(app, 'polio');
  await captureScreen('travel_item_in_progress');
});

test("a pet's trip, seen by a viewer", async ({ app, captureScreen }) => {
  const family = await createFamily(buildRecordsWithTrip(['FR', 'TH', 'JP']));
  await app.openAs(await addMember(family, 'viewer'));
  await app.press(TRAVELLER_NAMES);
  await app.press(DOG.name, 'radio');
  await captureScreen('travel_pet_viewer');

  await app.press(app.t('travel.group.too_late'));
  await captureScreen('travel_pet_item');
});
