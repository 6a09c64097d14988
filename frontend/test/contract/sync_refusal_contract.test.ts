import { LIMITS } from '@/domain/records/limits';
import { createId } from '@/domain/records/record_ids';
import { buildDose, buildId, buildProfile } from '@test/builders/record_builders';

import {
  buildChange,
  buildDoseChanges,
  buildErrorResponse,
  createFamily,
  createFamilyWithProfile,
} from './contract_client';

const LATER = '2026-02-01T00:00:00.000Z';
const profile = buildProfile();

describe('refusals', () => {
  it('rejects an invalid change alone', async () => {
    const family = await createFamilyWithProfile();
    const invalidDose = buildDose({ notes: 'x'.repeat(LIMITS.noteLength + 1) });

    const { body } = await family.sync([
      buildChange('dose', invalidDose),
      buildChange('dose', buildDose()),
    ]);

    expect(body.results).toMatchObject([
      { status: 'rejected', code: 'invalid_record', field: 'notes', current: null },
      { status: 'applied' },
    ]);
  });

  it('rejects a `mergedIntoId` that is not a UUID', async () => {
    const family = await createFamilyWithProfile();

    const result = await family.push('dose', buildDose({ deleted: true, mergedIntoId: 'first' }));

    expect(result).toMatchObject({ status: 'rejected', field: 'mergedIntoId' });
  });

  it('rejects an unknown type', async () => {
    const family = await createFamily();

    const result = await family.push('allergy', { id: createId(), updatedAt: LATER });

    expect(result).toMatchObject({ status: 'rejected', code: 'invalid_record' });
  });

  it("rejects a dose of another family's profile", async () => {
    await createFamilyWithProfile();

    const result = await (await createFamily()).push('dose', buildDose());

    expect(result).toMatchObject({
      status: 'rejected',
      code: 'parent_missing',
      field: 'profileId',
    });
  });

  it('rejects the profile after the last allowed one', async () => {
    const family = await createFamily();
    const profiles = Array.from({ length: LIMITS.profilesPerFamily + 1 }, () =>
      buildProfile({ id: buildId() }),
    );

    const { body } = await family.sync(profiles.map((record) => buildChange('profile', record)));

    expect(body.results.slice(-2)).toMatchObject([
      { status: 'applied' },
      { code: 'profile_limit_reached' },
    ]);
  });

  it("answers a viewer's push with 403 and the server's record", async () => {
    const family = await createFamilyWithProfile();
    const change = buildChange('profile', { ...profile, name: 'New', updatedAt: LATER });

    const response = await family.sync([change], null, await family.addMember('viewer'));

    expect(response).toMatchObject({
      status: 403,
      body: {
        code: 'role_forbidden',
        results: [{ status: 'rejected', current: { record: profile } }],
      },
    });
  });

  it('refuses a request with too many changes', async () => {
    const family = await createFamily();

    const response = await family.sync(buildDoseChanges(LIMITS.changesPerSyncRequest + 1));

    expect(response).toMatchObject(buildErrorResponse(413, 'too_many_changes'));
  });

  it('refuses a malformed cursor', async () => {
    const response = await (await createFamily()).sync([], 'malformed');

    expect(response).toMatchObject(buildErrorResponse(422, 'invalid_request'));
  });
});
