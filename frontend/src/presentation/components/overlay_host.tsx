import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** The ids of the open overlays, the topmost one last. */
type OverlayStackState = [string[], Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStackState | null>(null);

/**
 * Renders overlays above `children`, and hides `children` from screen readers while one is open.
 * `accessibilityViewIsModal` on the overlay does not suffice, because Android ignores it.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const stackState = useState<string[]>([]);
  const [overlayIds] = stackState;
  return (
    <OverlayStackContext value={stackState}>
      <Portal.Host>
        {/* Without `collapsable`, each change of `aria-hidden` would reparent the native views. */}
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** Registers an overlay with its host while it is mounted. `isCovered` if a later one is open. */
export function useOverlayRegistration(): { isCovered: boolean } {
  const stackState = useContext(OverlayStackContext);
  if (!stackState) throw new Error('useOverlayRegistration requires an OverlayHost');
  const [overlayIds, setOverlayIds] = stackState;
  const overlayId = useId();
  useLayoutEffect(() => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);
  return { isCovered: overlayIds.slice(0, -1).includes(overlayId) };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
