import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanEdit } from '@/store/hooks/family_hooks';
import { useFamilySchedules } from '@/store/hooks/schedule_hooks';

import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import { ProfileCard } from './profile_card';

export function ProfilesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const schedules = useFamilySchedules();
  const addAction = {
    label: t('common.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ProfileForm'),
  } as const;
  return (
    <Column gap="sm">
      <SectionHeader title={t('home.profiles')} action={canEdit ? addAction : undefined} />
      {schedules.map(({ records: { profile }, schedule }) => (
        <ProfileCard key={profile.id} profile={profile} schedule={schedule} />
      ))}
    </Column>
  );
}
