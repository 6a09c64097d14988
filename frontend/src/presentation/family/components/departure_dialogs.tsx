import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceError } from '@/api/service_error';
import type { FamilySummary } from '@/store/replica/replica_schemas';
import { useServices } from '@/store/services_context';

import { ActionDialog } from '../../components/action_dialog';
import { ConfirmDialog } from '../../components/confirm_dialog';

interface DepartureDialogProps {
  family: FamilySummary;
  onClose: () => void;
}

export function LeaveFamilyDialog({ family, onClose }: DepartureDialogProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();

  // Pending edits go to the other members first. The sync may find the family already gone.
  async function leaveFamily(): Promise<void> {
    await services.sync.syncNow();
    const view = services.replicas.getActiveView();
    if (view?.summary.id !== family.id) return;
    if (view.pendingCount > 0) {
      throw new ServiceError('unreachable', { message: `pendingCount is ${view.pendingCount}` });
    }
    await services.families.leave();
  }

  if (family.role === 'owner') {
    return (
      <ConfirmDialog
        icon="crown-outline"
        title={t('family.manage.ownerCannotLeaveTitle')}
        message={t('family.manage.ownerCannotLeave')}
        confirmLabel={t('common.ok')}
        cancelLabel={null}
        onConfirm={onClose}
        onCancel={onClose}
      />
    );
  }
  return (
    <ActionDialog
      isDestructive
      icon="logout"
      title={t('family.manage.leaveTitle', { family: family.name })}
      message={t('family.manage.leaveMessage')}
      confirmLabel={t('family.manage.leaveConfirm')}
      successMessage={t('family.manage.left', { family: family.name })}
      action={leaveFamily}
      onClose={onClose}
    />
  );
}

export function DeleteFamilyDialog({ family, onClose }: DepartureDialogProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <ActionDialog
      isDestructive
      icon="trash-can-outline"
      title={t('family.manage.deleteTitle', { family: family.name })}
      message={t('family.manage.deleteMessage')}
      confirmationText={family.name}
      confirmLabel={t('common.delete')}
      successMessage={t('errors.family_deleted')}
      action={() => services.families.delete()}
      onClose={onClose}
    />
  );
}
