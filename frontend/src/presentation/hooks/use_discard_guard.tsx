import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';

import { DiscardDialog } from '../components/discard_dialog';

interface DiscardGuard {
  /** Render it anywhere in the page. */
  discardDialog: ReactElement | null;
  /** Call it after a save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the back button, a swipe or the close button drops unsaved edits. */
export function useDiscardGuard(hasUnsavedEdits: boolean): DiscardGuard {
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
