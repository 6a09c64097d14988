import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm_dialog';
import { useActionRunner } from '../../hooks/use_action_runner';

interface DeleteRecordButtonProps {
  label: string;
  dialogTitle: string;
  dialogMessage: string;
  onDelete: () => Promise<void>;
}

/** Deletes after a confirmation, and shows a failure. */
export function DeleteRecordButton(props: DeleteRecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const { runAction, isRunning } = useActionRunner();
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
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title={props.dialogTitle}
          message={props.dialogMessage}
          confirmLabel={t('common.delete')}
          isLoading={isRunning}
          onConfirm={() => void runAction(props.onDelete)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
