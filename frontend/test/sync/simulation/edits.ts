import type { RecordsByType } from '@/store/records';
import {
  buildDose,
  buildId,
  buildProfile,
  buildReaction,
  buildSkip,
} from '@test/builders/record_builders';
import { getView } from '@test/support/device_state';
import type { TestDevice } from '@test/support/test_device';

export const EDITS = [
  'addProfile',
  'editProfile',
  'deleteProfile',
  'restoreProfile',
  'addDose',
  'editDose',
  'deleteDose',
  'toggleSkip',
  'addReaction',
  'editReaction',
] as const;

export type Edit = (typeof EDITS)[number];

function selectItem<Item>(items: readonly Item[], choice: number): Item[] {
  return items.slice(choice % items.length).slice(0, 1);
}

/** Returns the records that `edit` saves on `device`. `choice` selects the edited record. */
export function createDrafts(
  device: TestDevice,
  edit: Edit,
  choice: number,
): Partial<RecordsByType> {
  const { profiles, deletedProfiles } = getView(device);
  const liveProfiles = profiles.map(({ profile }) => profile);
  const profile = selectItem(liveProfiles, choice);
  const dose = selectItem(
    profiles.flatMap(({ doses }) => doses),
    choice,
  );
  const reaction = selectItem(
    profiles.flatMap(({ reactions }) => reactions),
    choice,
  );
  const deleted = selectItem(deletedProfiles, choice);
  const draftsByEdit: Record<Edit, () => Partial<RecordsByType>> = {
    addProfile: () => ({ profile: [buildProfile({ id: buildId() })] }),
    editProfile: () => ({ profile: profile.map((item) => ({ ...item, name: `Name ${choice}` })) }),
    deleteProfile: () => ({ profile: profile.map((item) => ({ ...item, deleted: true })) }),
    restoreProfile: () => ({
      profile: deleted.map((item) => ({ ...item.profile, deleted: false })),
    }),
    addDose: () => ({
      dose: liveProfiles.slice(0, 2).map(({ id }) => buildDose({ profileId: id })),
    }),
    editDose: () => ({ dose: dose.map((item) => ({ ...item, lot: `Lot ${choice}` })) }),
    deleteDose: () => ({ dose: dose.map((item) => ({ ...item, deleted: true })) }),
    // Every device derives the same id for a profile's skip, so they also create it concurrently.
    toggleSkip: () => ({
      skip: selectItem(profiles, choice).map(({ profile: { id }, skips }) =>
        buildSkip({ id: id.replace(/^0/, '1'), profileId: id, deleted: skips.length > 0 }),
      ),
    }),
    addReaction: () => ({
      reaction: dose.map(({ id, profileId }) => buildReaction({ doseId: id, profileId })),
    }),
    editReaction: () => ({
      reaction: reaction.map((item) => ({ ...item, notes: `Note ${choice}` })),
    }),
  };
  return draftsByEdit[edit]();
}
