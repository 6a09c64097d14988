import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastEmail } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { ActionDialog } from '../../components/action_dialog';
import { Button } from '../../components/button';

/** Erases the hidden data that a revoked session leaves on the device. */
export function EraseDeviceButton({ onErased }: { onErased: () => void }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const email = useLastEmail();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('settings.eraseDevice.action');
  return (
    <>
      <Button variant="dangerLink" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionDialog
          isDestructive
          icon="cellphone-remove"
          title={label}
          message={t('settings.eraseDevice.message', { email })}
          confirmLabel={t('settings.eraseDevice.confirm')}
          successMessage={t('settings.eraseDevice.done')}
          action={() => services.auth.signOut().then(onErased)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
