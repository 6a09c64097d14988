import { createId } from '@/domain/records/record_ids';
import {
  buildAppointment,
  buildCountryChange,
  buildDose,
  buildId,
  buildPetProfile,
  buildPregnancy,
  buildProfile,
  buildReaction,
  buildSkip,
  buildTravelPlan,
} from '@test/builders/record_builders';

import {
  buildChange,
  buildDoseChanges,
  createFamily,
  createFamilyWithProfile,
} from './contract_client';

const EARLIER = '2025-01-01T00:00:00.000Z';
const LATER = '2026-02-01T00:00:00.000Z';
const LATEST = '2026-03-01T00:00:00.000Z';
const FUTURE = '2099-01-01T00:00:00.000Z';
const profile = buildProfile();

describe('pulling', () => {
  it('returns every record type as it was pushed, children before parents too', async () => {
    const family = await createFamily();
    const dose = buildDose({ notes: '<b>ज्वर</b> 🙂', createdBy: family.owner.id });
    const changes = [
      buildChange('reaction', buildReaction({ doseId: dose.id })),
      buildChange('dose', dose),
      buildChange('skip', buildSkip()),
      buildChange('countryChange', buildCountryChange()),
      buildChange('pregnancy', buildPregnancy()),
      buildChange('appointment', buildAppointment()),
      buildChange('travelPlan', buildTravelPlan()),
      buildChange('profile', profile),
      buildChange('profile', buildPetProfile({ id: buildId() })),
    ];

    const { records } = (await family.sync(changes)).body;

    expect(records).toEqual(
      expect.arrayContaining(changes.map(({ type, record }) => ({ type, record }))),
    );
  });

  it('returns nothing at the latest cursor', async () => {
    const family = await createFamilyWithProfile();
    const { cursor, epoch } = (await family.sync()).body;

    expect((await family.sync([], cursor)).body).toEqual({
      results: [],
      records: [],
      erased: [],
      cursor,
      epoch,
      hasMore: false,
      isReset: false,
      serverTime: expect.any(String),
      role: 'owner',
      members: null,
    });
  });

  it("returns the caller's own writes to a push at the latest cursor", async () => {
    const family = await createFamily();
    const { cursor } = (await family.sync()).body;

    const { body } = await family.sync([buildChange('profile', profile)], cursor);

    expect(body.records).toEqual([{ type: 'profile', record: profile }]);
  });

  it('returns the members after one joined', async () => {
    const family = await createFamily();
    const { cursor } = (await family.sync()).body;

    await family.addMember();

    expect((await family.sync([], cursor)).body.members).toHaveLength(2);
  });

  it('returns pages of 1,000 records', async () => {
    const family = await createFamilyWithProfile();
    await family.sync(buildDoseChanges(500));
    await family.sync(buildDoseChanges(500));

    const firstPage = (await family.sync()).body;
    const secondPage = (await family.sync([], firstPage.cursor)).body;

    const pages = [firstPage, secondPage].map(({ records, hasMore }) => [records.length, hasMore]);
    expect(pages).toEqual([
      [1000, true],
      [2, false],
    ]);
  });

  it('starts over for a cursor of another epoch', async () => {
    const { cursor } = (await (await createFamilyWithProfile()).sync()).body;

    const { body } = await (await createFamilyWithProfile()).sync([], cursor);

    expect(body).toMatchObject({
      isReset: true,
      records: [{ type: 'family' }, { type: 'profile' }],
    });
  });
});

describe('last write wins', () => {
  it("answers an earlier change with the server's record", async () => {
    const family = await createFamilyWithProfile();

    const result = await family.push('profile', { ...profile, name: 'Old', updatedAt: EARLIER });

    expect(result).toMatchObject({ status: 'superseded', current: { record: profile } });
  });

  it('breaks a tie by the greater changeId', async () => {
    const family = await createFamily();
    await family.push('profile', { ...profile, name: 'Two' }, { changeId: buildId(2) });

    const lower = await family.push(
      'profile',
      { ...profile, name: 'One' },
      { changeId: buildId(1) },
    );
    const higher = await family.push(
      'profile',
      { ...profile, name: 'Three' },
      { changeId: buildId(3) },
    );

    expect([lower.status, higher.status]).toEqual(['superseded', 'applied']);
  });

  it('clamps a future timestamp to the server time', async () => {
    const change = buildChange('profile', { ...profile, updatedAt: FUTURE });

    const { results, serverTime } = (await (await createFamily()).sync([change])).body;

    expect(results[0].current.record.updatedAt <= serverTime).toBe(true);
  });

  it('writes nothing for a retried changeId', async () => {
    const family = await createFamily();
    const change = buildChange('profile', { ...profile, updatedAt: FUTURE });
    const { cursor } = (await family.sync([change])).body;

    expect((await family.sync([change], cursor)).body).toMatchObject({
      results: [{ status: 'applied' }],
      cursor,
    });
  });

  it('answers a retry as superseded after a later edit', async () => {
    const family = await createFamily();
    const change = buildChange('profile', profile);
    await family.sync([change]);
    await family.push('profile', { ...profile, updatedAt: LATER });

    expect((await family.sync([change])).body.results).toMatchObject([{ status: 'superseded' }]);
  });

  it('keeps a later edit when a clamped change is retried', async () => {
    const family = await createFamily();
    const change = buildChange('profile', { ...profile, updatedAt: FUTURE });
    await family.sync([change]);
    await family.push('profile', { ...profile, name: 'Later', updatedAt: FUTURE });

    const { results } = (await family.sync([change])).body;

    expect(results[0].current.record.name).toBe('Later');
  });

  it("stores a merged-away dose's `mergedIntoId` before the survivor exists", async () => {
    const family = await createFamilyWithProfile();
    const mergedIntoId = buildId();

    const result = await family.push('dose', buildDose({ deleted: true, mergedIntoId }));

    expect(result).toMatchObject({ status: 'applied', current: { record: { mergedIntoId } } });
  });

  it('keeps the stored value of an omitted field', async () => {
    const family = await createFamilyWithProfile();

    const { current } = await family.push('profile', {
      id: profile.id,
      updatedAt: LATER,
      name: 'New',
    });

    expect(current.record).toEqual({ ...profile, updatedAt: LATER, name: 'New' });
  });

  it.each([
    [false, 'superseded'],
    [true, 'applied'],
  ])(
    'answers a live version of a deleted profile with restore=%s as %s',
    async (restore, status) => {
      const family = await createFamily();
      await family.push('profile', { ...profile, deleted: true, updatedAt: LATER });

      expect(
        await family.push('profile', { ...profile, updatedAt: LATEST }, { restore }),
      ).toMatchObject({ status });
    },
  );

  it('does not let a restore undo a later delete', async () => {
    const family = await createFamily();
    await family.push('profile', { ...profile, deleted: true, updatedAt: LATER });

    expect((await family.push('profile', profile, { restore: true })).status).toBe('superseded');
  });

  it("never changes the family's owner", async () => {
    const family = await createFamily();
    const fields = {
      id: family.id,
      updatedAt: FUTURE,
      name: 'New',
      ownerId: createId(),
    };

    const { current } = await family.push('family', fields);

    expect(current.record).toMatchObject({ name: 'New', ownerId: family.owner.id });
  });
});
