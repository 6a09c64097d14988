import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';

interface OverlayProps {
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the app behind `children`. A tap outside them or Android's back button calls `onClose`. */
export function Overlay({ position, onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { justifyContent: position, paddingTop: top + SPACING.lg }]}
        >
          {children}
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { marginTop: 0, marginBottom: 0 },
  container: { flex: 1, pointerEvents: 'box-none', shadowOpacity: 0 },
});
