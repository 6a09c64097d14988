import { createFakeServiceAdapters } from '@test/fakes/adapters/fake_service_adapters';
import { InMemoryServer } from '@test/fakes/server/in_memory_server';
import { getStatus, getView, listNoticeCodes } from '@test/support/device_state';
import { createDevice } from '@test/support/test_device';

import fixture from './fixtures/device_store_v1.json';

// Installed apps hold this format. If these tests fail, migrate it; do not regenerate the fixture.
describe('a device store of format version 1', () => {
  async function openFixture() {
    const adapters = createFakeServiceAdapters();
    Object.entries(fixture.storage).forEach(([key, value]) =>
      adapters.storage.values.set(key, value),
    );
    Object.entries(fixture.secureStore).forEach(([key, value]) =>
      adapters.secureStore.values.set(key, value),
    );
    const server = new InMemoryServer();
    server.isReachable = false;
    return createDevice({ adapters, server });
  }

  it('opens signed in, with every value readable', async () => {
    const device = await openFixture();

    expect(getStatus(device)).toBe('ready');
    expect(listNoticeCodes(device)).toEqual(['change_rejected']);
  });

  it('holds every record type', async () => {
    const records = (await openFixture()).services.records.listAll();

    expect(records).toMatchObject({
      family: [{ name: 'Sharma family' }],
      profile: [{ name: 'Asha' }, { name: 'Bruno', deleted: true }],
      skip: [{ reason: 'declined' }],
      reaction: [{ severity: 'mild' }],
      countryChange: [{ toCountry: 'DE' }],
      pregnancy: [{ dueDate: '2027-06-01' }],
      appointment: [{ time: '10:30' }],
      travelPlan: [{ countries: ['KE'] }],
    });
    expect(records.dose.map(({ lot }) => lot).sort()).toEqual(['pending', 'rejected', 'synced']);
  });

  it('gives its doses the default `mergedIntoId`', async () => {
    const { dose } = (await openFixture()).services.records.listAll();

    expect(dose.map(({ mergedIntoId }) => mergedIntoId)).toEqual([null, null, null]);
  });

  it('holds the sync queue', async () => {
    expect(getView(await openFixture())).toMatchObject({
      pendingCount: 1,
      rejectedChanges: [{ record: { lot: 'rejected' } }],
    });
  });

  it('holds the preferences and the attachment index', async () => {
    const { preferences, attachments } = (await openFixture()).services;

    expect(preferences.store.getState()).toMatchObject({ language: 'hi', reminderLeadDays: 3 });
    expect(attachments.list()).toHaveLength(1);
  });
});
