import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAge } from '@/domain/dates/age';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Profile, ProfileRecords } from '@/domain/records/record_types';
import { listOptIns } from '@/domain/schedule/opt_ins';
import { findCurrentPregnancy } from '@/domain/schedule/pregnancy';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';

import { ActionSheet, type SheetAction } from '../../components/action_sheet';
import { useReminderActions } from '../../reminders/hooks/use_reminder_actions';
import { useProfileUpdate } from '../hooks/use_profile_update';

export type ProfileOverlayName = 'menu' | 'pregnancy' | 'lifestyle' | 'death' | 'delete';

const PREGNANCY_AGE_YEARS = { minimum: 12, maximum: 60 };

function canBePregnant({ kind, sex, birthDate }: Profile, today: CalendarDate): boolean {
  const { years } = getAge(birthDate, today);
  const isInAgeRange = years >= PREGNANCY_AGE_YEARS.minimum && years <= PREGNANCY_AGE_YEARS.maximum;
  return kind === 'human' && sex !== 'm' && isInAgeRange;
}

interface ProfileMenuProps {
  records: ProfileRecords;
  onOpenOverlay: (overlayName: ProfileOverlayName) => void;
  onClose: () => void;
}

/** The entries that change the profile's schedule, as far as they apply to it. */
function useScheduleActions({ records, onOpenOverlay }: ProfileMenuProps): SheetAction[] {
  const { profile } = records;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const dataset = useDataset();
  const { updateProfile } = useProfileUpdate(profile);
  if (profile.diedOn !== null) {
    const undoDeath = (): void => updateProfile({ diedOn: null });
    return [{ icon: 'undo', label: t('profile.died.undo'), onPress: undoDeath }];
  }

  const isPregnant = findCurrentPregnancy(records.pregnancies, today) !== undefined;
  const actions: (SheetAction | false)[] = [
    {
      icon: 'playlist-check',
      label: t('profile.pastVaccines.title'),
      onPress: () => navigation.navigate('PastVaccines', { profileId: profile.id }),
    },
    (isPregnant || canBePregnant(profile, today)) && {
      icon: 'human-pregnant',
      label: t(isPregnant ? 'profile.pregnancy.title' : 'profile.pregnancy.add'),
      onPress: () => onOpenOverlay('pregnancy'),
    },
    listOptIns(dataset, profile).length > 0 && {
      icon: 'pine-tree',
      label: t('profile.lifestyle.title'),
      onPress: () => onOpenOverlay('lifestyle'),
    },
    {
      icon: 'earth',
      label: t('profile.changeCountry.title'),
      onPress: () => navigation.navigate('ChangeCountry', { profileId: profile.id }),
    },
    profile.kind === 'pet' && {
      icon: 'heart-outline',
      label: t('profile.died.action'),
      onPress: () => onOpenOverlay('death'),
    },
  ];
  return actions.filter((action) => action !== false);
}

export function ProfileMenu(props: ProfileMenuProps): ReactElement {
  const { records, onOpenOverlay, onClose } = props;
  const { profile } = records;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const scheduleActions = useScheduleActions(props);
  const reminderActions = useReminderActions(records);
  const editorActions: SheetAction[] = [
    {
      icon: 'pencil-outline',
      label: t('profile.form.editTitle'),
      onPress: () => navigation.navigate('ProfileForm', { profileId: profile.id }),
    },
    ...scheduleActions,
    ...reminderActions,
    {
      icon: 'trash-can-outline',
      label: t('profile.delete.action'),
      isDestructive: true,
      onPress: () => onOpenOverlay('delete'),
    },
  ];
  return (
    <ActionSheet
      title={profile.name}
      actions={canEdit ? editorActions : reminderActions}
      onClose={onClose}
    />
  );
}
