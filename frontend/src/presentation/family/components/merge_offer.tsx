import { memo, type ReactElement } from 'react';
import * as v from 'valibot';

import type { MergeOptions } from '@/domain/records/duplicate_doses';
import type { Dose, Profile } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';
import { joinList } from '@/i18n/text_lists';
import type { DeviceValue } from '@/store/device_values';
import { useDeviceValue } from '@/store/hooks/device_hooks';
import { useCanEdit, useMembers } from '@/store/hooks/family_hooks';
import { useDuplicateDoses, useProfiles } from '@/store/hooks/record_hooks';
import { useServices } from '@/store/services_context';

import { Banner, type LabelledAction } from '../../components/banner';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';

/** The doses that the user chose not to merge. A further duplicate of them is offered again. */
const KEPT_DOSE_IDS: DeviceValue<string[]> = {
  name: 'keptDuplicateDoseIds',
  schema: v.array(v.string()),
  defaultValue: [],
};

function listIds(doses: readonly Dose[]): string[] {
  return doses.map(({ id }) => id);
}

export function FamilyMergeOffers(): ReactElement[] {
  return useProfiles().map(({ profile }) => <MergeOffer key={profile.id} profile={profile} />);
}

/** Offers to merge the first of a profile's groups of duplicate doses, or all of them. */
export const MergeOffer = memo(function MergeOffer({
  profile,
}: {
  profile: Profile;
}): ReactElement | null {
  const formatter = useFormatter();
  const { t } = formatter;
  const services = useServices();
  const showToast = useToast();
  const canEdit = useCanEdit();
  const { runAction } = useActionRunner();
  const keptValue = { ...KEPT_DOSE_IDS, profileId: profile.id };
  const keptIds = useDeviceValue(keptValue);
  const groups = useDuplicateDoses(profile.id).filter((doses) =>
    doses.some(({ id }) => !keptIds.includes(id)),
  );
  const [firstGroup] = groups;
  if (!canEdit || !firstGroup) return null;

  const describeValue: MergeOptions['describeValue'] = (field, value) =>
    t('family.duplicates.otherValue', {
      label: t(`dose.fields.${field}`),
      value: field === 'validUntil' ? formatter.formatDate(value) : value,
    });

  async function mergeGroups(mergedGroups: readonly Dose[][]): Promise<void> {
    for (const doses of mergedGroups) {
      await services.records.mergeDoses(listIds(doses), describeValue);
    }
    showToast(t('family.duplicates.merged'));
  }

  const keepGroup = (): Promise<void> =>
    services.deviceValues.update(keptValue, (ids) => [...ids, ...listIds(firstGroup)]);

  const actions: LabelledAction[] = [
    {
      label: t('family.duplicates.merge'),
      onPress: () => runAction(() => mergeGroups([firstGroup])),
    },
    { label: t('family.duplicates.keep'), onPress: () => runAction(keepGroup) },
  ];
  if (groups.length > 1) {
    actions.push({
      label: t('family.duplicates.mergeAll', { number: groups.length }),
      onPress: () => runAction(() => mergeGroups(groups)),
    });
  }
  return <DuplicateBanner name={profile.name} doses={firstGroup} actions={actions} />;
});

interface DuplicateBannerProps {
  name: string;
  doses: readonly Dose[];
  actions: readonly LabelledAction[];
}

function DuplicateBanner({ name, doses, actions }: DuplicateBannerProps): ReactElement | null {
  const formatter = useFormatter();
  const { t } = formatter;
  const { getDoseName } = useCatalogueNames();
  const authorNames = useMembers()
    .filter(({ userId }) => doses.some(({ createdBy }) => createdBy === userId))
    .map(({ displayName }) => displayName);
  const names = joinList(t, authorNames);
  const [dose] = doses;
  if (!dose) return null;
  const date = formatter.formatDate(dose.dateGiven);
  const sentences = [
    t('family.duplicates.message', { name, vaccine: getDoseName(dose), date }),
    names && t('family.duplicates.loggedBy', { names }),
  ];
  return (
    <Banner
      icon="call-merge"
      title={t('family.duplicates.title')}
      message={sentences.join(' ').trim()}
      actions={actions}
    />
  );
}
