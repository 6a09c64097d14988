import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanEdit, useMembers } from '@/store/hooks/family_hooks';
import type { FamilySummary } from '@/store/replica/replica_schemas';

import { CardList } from '../../components/card';
import { ListRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { DeleteFamilyDialog, LeaveFamilyDialog } from './departure_dialogs';
import { RecentlyDeletedRow } from './recently_deleted_row';
import { RenameSheet } from './rename_sheet';

export function ManageSection({ family }: { family: FamilySummary }): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const isOwner = family.role === 'owner';
  const hasOtherMembers = useMembers().length > 1;
  const [openOverlay, setOpenOverlay] = useState<'rename' | 'leave' | 'delete' | null>(null);
  const overlayProps = { family, onClose: () => setOpenOverlay(null) };
  return (
    <>
      <SectionHeader title={t('family.manage.title')} />
      <CardList>
        {canEdit && (
          <ListRow
            icon="pencil-outline"
            title={t('family.manage.rename')}
            onPress={() => setOpenOverlay('rename')}
          />
        )}
        <RecentlyDeletedRow />
        {(!isOwner || hasOtherMembers) && (
          <ListRow
            isDestructive
            icon="logout"
            title={t('family.manage.leave')}
            trailing={null}
            onPress={() => setOpenOverlay('leave')}
          />
        )}
        {isOwner && (
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t('family.manage.delete')}
            trailing={null}
            onPress={() => setOpenOverlay('delete')}
          />
        )}
      </CardList>
      {openOverlay === 'rename' && <RenameSheet {...overlayProps} />}
      {openOverlay === 'leave' && <LeaveFamilyDialog {...overlayProps} />}
      {openOverlay === 'delete' && <DeleteFamilyDialog {...overlayProps} />}
    </>
  );
}
