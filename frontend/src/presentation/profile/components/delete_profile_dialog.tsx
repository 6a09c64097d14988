import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/records/limits';
import type { Profile } from '@/domain/records/record_types';
import { useServices } from '@/store/services_context';

import { ConfirmDialog } from '../../components/confirm_dialog';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';

interface DeleteProfileDialogProps {
  profile: Profile;
  /** Called before the dialog leaves the profile's pages. */
  onLeave?: () => void;
  onClose: () => void;
}

export function DeleteProfileDialog(props: DeleteProfileDialogProps): ReactElement {
  const { profile, onLeave, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const { runAction } = useActionRunner();

  // Leaving first keeps the open pages from showing their "not found" state.
  async function deleteProfile(): Promise<void> {
    onClose();
    onLeave?.();
    navigation.dispatch(StackActions.popToTop());
    await services.records.delete('profile', profile.id);
    showToast(t('profile.delete.done'));
  }

  return (
    <ConfirmDialog
      isDestructive
      icon="trash-can-outline"
      title={t('profile.delete.title', { name: profile.name })}
      message={t('profile.delete.message', { count: LIMITS.deletedProfileRetentionDays })}
      confirmationText={profile.name}
      confirmLabel={t('common.delete')}
      onConfirm={() => void runAction(deleteProfile)}
      onCancel={onClose}
    />
  );
}
