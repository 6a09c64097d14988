import { createDevice } from '@test/support/test_device';

it('keeps the preferences across a restart without a sign-in', async () => {
  const device = await createDevice();
  await device.services.preferences.update({ language: 'ar' });

  await device.restart();

  expect(device.services.preferences.store.getState().language).toBe('ar');
});
