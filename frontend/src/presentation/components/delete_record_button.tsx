import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionDialog } from './action_dialog';
import { Button } from './button';

interface DeleteRecordButtonProps {
  label: string;
  dialogTitle: string;
  dialogMessage: string;
  onDelete: () => Promise<void>;
}

/** Deletes after a confirmation, and shows a failure. */
export function DeleteRecordButton(props: DeleteRecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerLink"
        icon="trash-can-outline"
        label={props.label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ActionDialog
          isDestructive
          icon="trash-can-outline"
          title={props.dialogTitle}
          message={props.dialogMessage}
          confirmLabel={t('common.delete')}
          action={props.onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
