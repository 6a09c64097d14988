import { strToU8 } from 'fflate';

import { readExportFile } from '@/domain/export/export_file';
import {
  countRecords,
  planRestore,
  type RestorePlan,
  type RestoreTarget,
} from '@/domain/export/restore_plan';
import { getSkipId } from '@/domain/schedule/skips';
import { buildId } from '@test/builders/record_builders';
import exportFixture from '@test/fixtures/export_version_1.json';

const file = readExportFile(strToU8(JSON.stringify(exportFixture)));
const OTHER_FAMILY_ID = buildId(900);

function planFixtureRestore(overrides: Partial<RestoreTarget> = {}) {
  const target = { familyId: file.family.id, userId: buildId(901), presentIds: new Set<string>() };
  return planRestore(file, { ...target, isErased: () => false, ...overrides });
}

function listIds({ records, photos }: Pick<RestorePlan, 'records' | 'photos'>) {
  return [...Object.values(records).flat(), ...photos].map(({ id }) => id);
}

describe('planRestore', () => {
  it('gives the same family its records unchanged', () => {
    expect(planFixtureRestore()).toMatchObject({ records: file.records, photos: file.photos });
  });

  it('gives the same family only what it lacks', () => {
    const missingId = file.records.dose[0]!.id;
    const presentIds = new Set(listIds(file).filter((id) => id !== missingId));

    expect(listIds(planFixtureRestore({ presentIds }))).toEqual([missingId]);
  });

  it('gives another family none of the exported ids', () => {
    const planText = JSON.stringify(planFixtureRestore({ familyId: OTHER_FAMILY_ID }));

    expect(listIds(file).filter((id) => planText.includes(id))).toEqual([]);
  });

  it('keeps a dose linked to its profile, reaction and photo in another family', () => {
    const { records, photos } = planFixtureRestore({ familyId: OTHER_FAMILY_ID });

    expect(records.dose[0]).toMatchObject({
      id: records.reaction[0]?.doseId,
      profileId: records.profile[0]?.id,
      attachmentId: photos[0]?.id,
    });
  });

  it("derives a skip's id from its new profile", () => {
    const skip = planFixtureRestore({ familyId: OTHER_FAMILY_ID }).records.skip[0]!;

    expect(skip.id).toBe(getSkipId(skip.profileId, skip));
  });

  it('adds nothing when another family restores the file again', () => {
    const presentIds = new Set(listIds(planFixtureRestore({ familyId: OTHER_FAMILY_ID })));

    expect(
      countRecords(planFixtureRestore({ familyId: OTHER_FAMILY_ID, presentIds }).records),
    ).toBe(0);
  });

  it('does not reuse the id of an erased profile', () => {
    const erasedId = file.records.profile[0]!.id;

    expect(JSON.stringify(planFixtureRestore({ isErased: (id) => id === erasedId }))).not.toContain(
      erasedId,
    );
  });
});
