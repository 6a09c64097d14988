import type { ReactElement } from 'react';

import type { ProfileRecords } from '@/domain/records/record_types';

import { DeathSheet } from './death_sheet';
import { DeleteProfileDialog } from './delete_profile_dialog';
import { LifestyleSheet } from './lifestyle_sheet';
import { PregnancySheet } from './pregnancy_sheet';
import { ProfileMenu, type ProfileOverlayName } from './profile_menu';

interface ProfileOverlayProps {
  records: ProfileRecords;
  name: ProfileOverlayName;
  onChange: (name: ProfileOverlayName | null) => void;
}

/** The profile's menu, or the sheet or dialog that one of its entries opens. */
export function ProfileOverlay({ records, name, onChange }: ProfileOverlayProps): ReactElement {
  const close = (): void => onChange(null);
  switch (name) {
    case 'menu':
      return <ProfileMenu records={records} onOpenOverlay={onChange} onClose={close} />;
    case 'pregnancy':
      return <PregnancySheet records={records} onClose={close} />;
    case 'lifestyle':
      return <LifestyleSheet profile={records.profile} onClose={close} />;
    case 'death':
      return <DeathSheet records={records} onClose={close} />;
    case 'delete':
      return <DeleteProfileDialog profile={records.profile} onClose={close} />;
  }
}
