import { createSignedInDevice } from '@test/support/test_device';

it('lists a repeated event once', async () => {
  const { notices } = (await createSignedInDevice()).services;
  await notices.add('change_discarded');

  await notices.add('change_discarded');

  expect(notices.list()).toHaveLength(1);
});

it('removes a dismissed notice', async () => {
  const { notices } = (await createSignedInDevice()).services;
  await notices.add('change_discarded');

  await notices.dismiss(notices.list()[0]!.id);

  expect(notices.list()).toEqual([]);
});
