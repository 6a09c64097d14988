import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InviteRole } from '@/store/members';
import type { Member } from '@/store/replica/replica_schemas';
import { useServices } from '@/store/services_context';

import { ActionDialog } from '../../components/action_dialog';
import { ActionSheet, type SheetAction } from '../../components/action_sheet';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';

interface MemberMenuProps {
  member: Member;
  isOpen: boolean;
  onClose: () => void;
}

function useRoleAction({ userId, role }: Member): SheetAction {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const { runAction } = useActionRunner();
  const newRole: InviteRole = role === 'viewer' ? 'editor' : 'viewer';
  const textKey = newRole === 'editor' ? 'makeEditor' : 'makeViewer';
  return {
    icon: newRole === 'editor' ? 'pencil-outline' : 'eye-outline',
    label: t(`family.members.${textKey}`),
    description: t(`family.members.${textKey}Hint`),
    onPress: () =>
      runAction(async () => {
        await services.members.changeRole(userId, newRole);
        showToast(t('family.members.roleChanged'));
      }),
  };
}

/** What the owner can do to another member. It stays mounted, since its dialogs outlive the menu. */
export function MemberMenu({ member, isOpen, onClose }: MemberMenuProps): ReactElement {
  const { userId, displayName: name } = member;
  const { t } = useTranslation();
  const services = useServices();
  const [openDialog, setOpenDialog] = useState<'handOver' | 'remove' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const actions: SheetAction[] = [
    useRoleAction(member),
    {
      icon: 'crown-outline',
      label: t('family.members.handOver'),
      onPress: () => setOpenDialog('handOver'),
    },
    {
      icon: 'account-remove-outline',
      label: t('family.members.remove'),
      isDestructive: true,
      onPress: () => setOpenDialog('remove'),
    },
  ];
  return (
    <>
      {isOpen && <ActionSheet title={name} actions={actions} onClose={onClose} />}
      {openDialog === 'handOver' && (
        <ActionDialog
          icon="crown-outline"
          title={t('family.members.handOverTitle', { name })}
          message={t('family.members.handOverMessage')}
          confirmLabel={t('family.members.handOver')}
          successMessage={t('family.members.handedOver', { name })}
          action={() => services.members.transferOwnership(userId)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'remove' && (
        <ActionDialog
          isDestructive
          icon="account-remove-outline"
          title={t('family.members.removeTitle', { name })}
          message={t('family.members.removeMessage')}
          confirmLabel={t('common.remove')}
          successMessage={t('family.members.removed', { name })}
          action={() => services.members.remove(userId)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
