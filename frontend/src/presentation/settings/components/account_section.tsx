import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/store/services_context';

import { ActionDialog } from '../../components/action_dialog';
import { CardList } from '../../components/card';
import { ListRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { DataLossWarning } from './data_loss_warning';
import { DeleteAccountDialog } from './delete_account_dialog';

const ACTIONS = [
  { name: 'signOut', icon: 'logout' },
  { name: 'signOutOthers', icon: 'devices' },
  { name: 'deleteAccount', icon: 'account-remove-outline' },
] as const;

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [openDialog, setOpenDialog] = useState<(typeof ACTIONS)[number]['name'] | null>(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <>
      <SectionHeader title={t('settings.sections.account')} />
      <CardList>
        {ACTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.${name}.action`)}
            isDestructive={name === 'deleteAccount'}
            trailing={null}
            onPress={() => setOpenDialog(name)}
          />
        ))}
      </CardList>
      {openDialog === 'signOut' && (
        <ActionDialog
          isDestructive
          icon="logout"
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmLabel={t('settings.signOut.action')}
          action={() => services.auth.signOut()}
          onClose={closeDialog}
        >
          <DataLossWarning onLeave={closeDialog} />
        </ActionDialog>
      )}
      {openDialog === 'signOutOthers' && (
        <ActionDialog
          icon="devices"
          title={t('settings.signOutOthers.action')}
          message={t('settings.signOutOthers.message')}
          confirmLabel={t('settings.signOut.action')}
          successMessage={t('settings.signOutOthers.done')}
          action={() => services.auth.signOutOtherDevices()}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
}
