import type { ReactElement } from 'react';

import { useProfiles } from '@/store/hooks/record_hooks';

import { ProfileSelector } from '../../components/profile_selector';
import { toggleEntry, type TripForm } from '../use_trip_form';

interface TravellerSelectorProps {
  form: TripForm;
  onAdd?: () => void;
}

export function TravellerSelector({ form, onAdd }: TravellerSelectorProps): ReactElement {
  const { profileIds } = form.values;
  const profiles = useProfiles()
    .map(({ profile }) => profile)
    .filter(({ diedOn }) => diedOn === null);
  return (
    <ProfileSelector
      profiles={profiles}
      selectedIds={profileIds}
      onToggle={(id) => void form.setFieldValue('profileIds', toggleEntry(profileIds, id))}
      onAdd={onAdd}
    />
  );
}
