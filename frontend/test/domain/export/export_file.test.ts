import { strToU8 } from 'fflate';

import {
  EXPORT_FILE_BYTE_LIMIT,
  readExportFile,
  writeExportFile,
} from '@/domain/export/export_file';
import { collectExportedRecords } from '@/domain/export/exported_records';
import { countRecords } from '@/domain/export/restore_plan';
import { getRefusalCode } from '@test/builders/import_builders';
import {
  buildId,
  buildProfileRecords,
  buildTravelPlan,
  DEFAULT_PROFILE_ID,
} from '@test/builders/record_builders';
import exportFixture from '@test/fixtures/export_version_1.json';

const fixtureText = JSON.stringify(exportFixture);

function replaceRecords(records: object) {
  return JSON.stringify({ ...exportFixture, records: { ...exportFixture.records, ...records } });
}

function replaceField(type: keyof typeof exportFixture.records, field: object) {
  return replaceRecords({
    [type]: exportFixture.records[type].map((record) => ({ ...record, ...field })),
  });
}

describe('readExportFile', () => {
  it('opens a file of version 1', () => {
    const { records, photos } = readExportFile(strToU8(fixtureText));

    expect([countRecords(records), photos.length]).toEqual([10, 1]);
  });

  it('reads what writeExportFile wrote', () => {
    const file = readExportFile(strToU8(fixtureText));

    expect(readExportFile(strToU8(writeExportFile(file)))).toEqual(file);
  });

  it.each([
    ['a truncated file', fixtureText.slice(0, 500), 'damaged_file'],
    ['a CSV file', 'Vaccine,Date', 'not_an_export'],
    ['other JSON', '{"resourceType":"Bundle"}', 'not_an_export'],
    ['a later version', JSON.stringify({ ...exportFixture, version: 2 }), 'newer_export'],
    ['a malformed record', replaceRecords({ dose: [{}] }), 'invalid_export'],
    ['doses without their profile', replaceRecords({ profile: [] }), 'invalid_export'],
    ['a reaction without its dose', replaceRecords({ dose: [] }), 'invalid_export'],
    ['an onset that is no instant', replaceField('reaction', { onset: 'noon' }), 'invalid_export'],
  ])('names the cause for %s', (_, text, expectedCode) => {
    expect(getRefusalCode(() => readExportFile(strToU8(text)))).toBe(expectedCode);
  });

  it.each([
    ['dose', 'dateGiven'],
    ['profile', 'diedOn'],
    ['pregnancy', 'dueDate'],
    ['countryChange', 'changedOn'],
    ['travelPlan', 'departure'],
  ] as const)('refuses 30 February in %s.%s', (type, fieldName) => {
    const text = replaceField(type, { [fieldName]: '2026-02-30' });

    expect(getRefusalCode(() => readExportFile(strToU8(text)))).toBe('invalid_export');
  });

  it('refuses an oversized file', () => {
    const bytes = new Uint8Array(EXPORT_FILE_BYTE_LIMIT + 1);

    expect(getRefusalCode(() => readExportFile(bytes))).toBe('file_too_large');
  });
});

describe('collectExportedRecords', () => {
  it('removes a deleted traveller from a trip', () => {
    const plan = buildTravelPlan({ profileIds: [DEFAULT_PROFILE_ID, buildId()] });

    const { travelPlan } = collectExportedRecords([buildProfileRecords()], [plan]);

    expect(travelPlan[0]?.profileIds).toEqual([DEFAULT_PROFILE_ID]);
  });
});
