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

export function ProfileMenu({ records, onOpenOverlay, onClose }: ProfileMenuProps): ReactElement {
  const { profile } = records;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const dataset = useDataset();
  const { updateProfile } = useProfileUpdate(profile);
  const canEdit = useCanEdit();
  const reminderActions = useReminderActions(records);
  const params = { profileId: profile.id };
  const isAlive = profile.diedOn === null;
  const isPregnant = findCurrentPregnancy(records.pregnancies, today) !== undefined;

  const actions: (SheetAction | false)[] = [
    {
      icon: 'pencil-outline',
      label: t('profile.form.editTitle'),
      onPress: () => navigation.navigate('ProfileForm', params),
    },
    isAlive && {
      icon: 'playlist-check',
      label: t('profile.pastVaccines.title'),
      onPress: () => navigation.navigate('PastVaccines', params),
    },
    (isPregnant || canBePregnant(profile, today)) && {
      icon: 'human-pregnant',
      label: t(isPregnant ? 'profile.pregnancy.title' : 'profile.pregnancy.add'),
      onPress: () => onOpenOverlay('pregnancy'),
    },
    isAlive &&
      listOptIns(dataset, profile).length > 0 && {
        icon: 'pine-tree',
        label: t('profile.lifestyle.title'),
        onPress: () => onOpenOverlay('lifestyle'),
      },
    isAlive && {
      icon: 'earth',
      label: t('profile.changeCountry.title'),
      onPress: () => navigation.navigate('ChangeCountry', params),
    },
    isAlive &&
      profile.kind === 'pet' && {
        icon: 'heart-outline',
        label: t('profile.died.action'),
        onPress: () => onOpenOverlay('death'),
      },
    !isAlive && {
      icon: 'undo',
      label: t('profile.died.undo'),
      onPress: () => updateProfile({ diedOn: null }),
    },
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
      actions={canEdit ? actions.filter((action) => action !== false) : reminderActions}
      onClose={onClose}
    />
  );
}
