import type { ReactElement } from 'react';

import { toggleValue } from '@/domain/utils/toggle_value';
import { useProfiles } from '@/store/hooks/record_hooks';

import { ProfileSelector } from '../../components/profile_selector';
import type { TripForm } from '../hooks/use_trip_form';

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
      onToggle={(id) => void form.setFieldValue('profileIds', toggleValue(profileIds, id))}
      onAdd={onAdd}
    />
  );
}
