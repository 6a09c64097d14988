import type { ComponentProps, ReactElement } from 'react';

import { useActionRunner } from '../hooks/use_action_runner';
import { ConfirmDialog } from './confirm_dialog';
import { useToast } from './toast';

interface ActionDialogProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'isLoading' | 'onConfirm' | 'onCancel'
> {
  action: () => Promise<void>;
  successMessage?: string;
  onClose: () => void;
}

/** Runs `action` once it is confirmed. After a failure the dialog stays open for another try. */
export function ActionDialog(props: ActionDialogProps): ReactElement {
  const { action, successMessage, onClose, ...dialogProps } = props;
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();

  async function confirmAction(): Promise<void> {
    await action();
    onClose();
    if (successMessage) showToast(successMessage);
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isRunning}
      onConfirm={() => void runAction(confirmAction)}
      onCancel={onClose}
    />
  );
}
