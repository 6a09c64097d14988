import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';

import { Button } from '../../components/button';
import { DeleteProfileDialog } from './delete_profile_dialog';

interface DeleteProfileButtonProps {
  profile: Profile;
  /** Called before the deletion leaves the profile's pages. */
  onLeave: () => void;
}

export function DeleteProfileButton(props: DeleteProfileButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="dangerLink"
        icon="trash-can-outline"
        label={t('profile.delete.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteProfileDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
