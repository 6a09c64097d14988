import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../components/confirm_dialog';

interface DiscardGuard {
  /** Render it anywhere in the page. */
  discardDialog: ReactElement | null;
  /** Call it after a save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the back button, a swipe or the close button drops unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedEdits, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardDialog: blockedAction && (
      <ConfirmDialog
        isDestructive
        icon="pencil-off-outline"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
