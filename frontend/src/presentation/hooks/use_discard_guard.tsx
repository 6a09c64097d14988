import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';

import { DiscardDialog } from '../components/discard_dialog';
import { useToast } from '../components/toast';

export interface DiscardGuard {
  /** Render it anywhere in the page. */
  discardDialog: ReactElement | null;
  /** Goes back without the question, after a save or a deletion, and shows `message` in a toast. */
  closePage: (message?: string) => void;
  /** Call it after a save, before navigating to another page. */
  allowLeaving: () => void;
}

/** Asks before the back button, a swipe or the close button drops unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
  const navigation = useNavigation();
  const showToast = useToast();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedEdits, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function allowLeaving(): void {
    isLeavingAllowed.current = true;
  }

  function closePage(message?: string): void {
    if (message) showToast(message);
    allowLeaving();
    navigation.goBack();
  }

  return {
    allowLeaving,
    closePage,
    discardDialog: blockedAction && (
      <DiscardDialog
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
