import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './confirm_dialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks before unsaved edits are dropped. A page gets it from `useDiscardGuard`. */
export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      icon="pencil-off-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
