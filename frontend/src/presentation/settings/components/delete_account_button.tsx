import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { DeleteAccountDialog } from './delete_account_dialog';

/** For a user without a family, who cannot reach Settings. */
export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="quietLink"
        label={t('settings.deleteAccount.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAccountDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
