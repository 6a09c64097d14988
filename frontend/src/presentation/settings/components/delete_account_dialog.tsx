import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFamilies } from '@/store/hooks/family_hooks';
import { useUser } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { ActionDialog } from '../../components/action_dialog';
import { DataLossWarning } from './data_loss_warning';

/** Sends the owner of a family to that family first: the server refuses to delete an owner. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const user = useUser();
  const ownedFamily = useFamilies().find(({ role }) => role === 'owner');

  async function openFamily(familyId: string): Promise<void> {
    await services.families.setActive(familyId);
    navigation.navigate('Tabs', { screen: 'Family' });
  }

  async function deleteAccount(): Promise<void> {
    // Pending edits go to the other members first.
    await services.sync.syncNow();
    await services.auth.deleteAccount();
  }

  if (ownedFamily) {
    return (
      <ActionDialog
        icon="crown-outline"
        title={t('settings.deleteAccount.ownerTitle', { family: ownedFamily.name })}
        message={t('settings.deleteAccount.ownerMessage')}
        confirmLabel={t('settings.deleteAccount.openFamily')}
        action={() => openFamily(ownedFamily.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <ActionDialog
      isDestructive
      icon="account-remove-outline"
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      confirmationText={user?.email}
      confirmLabel={t('common.delete')}
      successMessage={t('settings.deleteAccount.done')}
      action={deleteAccount}
      onClose={onClose}
    >
      <DataLossWarning onLeave={onClose} />
    </ActionDialog>
  );
}
