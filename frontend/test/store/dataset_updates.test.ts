import packedCatalogue from '@/dataset/bundled/catalogue.json';
import { bundledDataset } from '@/dataset/bundled_dataset';
import type { Column } from '@/domain/catalogue/packed_catalogue';
import { DAY_MS } from '@/domain/dates/time_units';
import { storeDataset } from '@/store/dataset/dataset_files';
import { compareRulesVersions } from '@/store/dataset/rules_document';
import { buildProfile } from '@test/builders/record_builders';
import { buildRulesDocument } from '@test/builders/rules_document_builder';
import { getView } from '@test/support/device_state';
import { createDevice, createSignedInDevice, type TestDevice } from '@test/support/test_device';

const NEWER_VERSION = '2999.1';

function getRulesVersion({ services }: TestDevice): string {
  return services.dataset.store.getState().dataset.rulesVersion;
}

async function publishAndUpdate(device: TestDevice, document = buildRulesDocument(NEWER_VERSION)) {
  device.server.rules = document;
  await device.services.dataset.update();
}

it('orders versions by their numbers', () => {
  const versions = ['2027.01.10.10', '2027.01.10.9', '2027.01.10', '2026.12.31.1'];

  expect([...versions].sort(compareRulesVersions)).toEqual([...versions].reverse());
});

it('keeps a download across a restart', async () => {
  const device = await createDevice();
  await publishAndUpdate(device);

  await device.restart();

  expect(getRulesVersion(device)).toBe(NEWER_VERSION);
});

it.each(['getCatalogue', 'getCountryList'] as const)(
  'returns the published content, in every script, from %s of a download',
  async (method) => {
    const device = await createDevice();

    await publishAndUpdate(device);

    const { dataset } = device.services.dataset.store.getState();
    expect(dataset).not.toBe(bundledDataset);
    expect(dataset[method]()).toEqual(bundledDataset[method]());
  },
);

it('recomputes the schedules with a download', async () => {
  const device = await createSignedInDevice({ records: { profile: [buildProfile()] } });
  const getSchedule = () =>
    device.services.schedules.getFamilySchedules(getView(device))[0]!.schedule;
  expect(getSchedule().isFallback).toBe(false);

  await publishAndUpdate(device);

  expect(getSchedule().isFallback).toBe(true);
});

it('checks once a day, after a sync', async () => {
  const { services, server, adapters } = await createSignedInDevice();
  await services.sync.syncNow();
  adapters.clock.advanceBy(DAY_MS);

  await services.sync.syncNow();
  await services.sync.syncNow();

  expect(server.requests.filter(({ target }) => target === 'GET /rules')).toHaveLength(2);
});

function buildDocumentWithNames(name: Column<string>) {
  const vaccines = { ...packedCatalogue.vaccines, name };
  return buildRulesDocument(NEWER_VERSION, { catalogue: { ...packedCatalogue, vaccines } });
}

it.each([
  ['an invalid part', buildRulesDocument(NEWER_VERSION, { 'schedules/DE': { series: 'invalid' } })],
  [
    'an index without a value',
    buildDocumentWithNames({ ...packedCatalogue.vaccines.name, values: [] }),
  ],
  ['a column that is too short', buildDocumentWithNames({ values: ['Name'], indexes: [0] })],
  ['a missing part', buildRulesDocument(NEWER_VERSION, { catalogue: undefined })],
  ['a newer format', { ...buildRulesDocument(NEWER_VERSION), formatVersion: 2 as 1 }],
])('keeps the current version for %s', async (_description, document) => {
  const device = await createDevice();

  await publishAndUpdate(device, document);

  expect(getRulesVersion(device)).toBe(bundledDataset.rulesVersion);
});

it('keeps the previous download when the next cannot be stored', async () => {
  const device = await createDevice();
  await publishAndUpdate(device);
  device.adapters.files.writeFaults.failNext();

  await publishAndUpdate(device, buildRulesDocument('2999.2'));

  expect(getRulesVersion(device)).toBe(NEWER_VERSION);
});

it.each<[string, (text: string) => number]>([
  ['in its header', () => 20],
  ['after its header', (text) => text.indexOf('\n') + 1],
  ['in its last part', (text) => text.length - 2],
])('keeps the previous download when the next was cut off %s', async (_description, getLength) => {
  const device = await createDevice();
  await publishAndUpdate(device);
  const text = (await device.adapters.files.readText(`datasets/${NEWER_VERSION}`))!;
  await device.adapters.files.writeText('datasets/2999.2', text.slice(0, getLength(text)));

  await device.restart();

  expect(getRulesVersion(device)).toBe(NEWER_VERSION);
});

it('prefers a newer bundled version, and deletes the older download', async () => {
  const device = await createDevice();
  await storeDataset(device.adapters, buildRulesDocument('2020.1'));

  await device.restart();

  expect(getRulesVersion(device)).toBe(bundledDataset.rulesVersion);
  expect(device.adapters.files.contents.size).toBe(0);
});

it('does not trust a download that another app version validated', async () => {
  const device = await createDevice();
  await publishAndUpdate(device);
  device.adapters.buildConfig.version = '2.0.0';

  await device.restart();

  expect(getRulesVersion(device)).toBe(bundledDataset.rulesVersion);
});
