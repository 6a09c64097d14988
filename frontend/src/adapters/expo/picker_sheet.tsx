import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DatePickerProps } from '../date_picker';

interface PickerSheetProps extends Pick<
  DatePickerProps,
  'title' | 'confirmLabel' | 'cancelLabel' | 'onCancel'
> {
  onConfirm: () => void;
  children: ReactNode;
}

/** A bottom sheet around a picker that has no dialog of its own. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onCancel}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={props.onCancel}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      />
      <View
        onAccessibilityEscape={props.onCancel}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom + 16 },
        ]}
      >
        <Text role="heading" variant="titleMedium" style={styles.title}>
          {props.title}
        </Text>
        {props.children}
        <View style={styles.actions}>
          <Button
            mode="outlined"
            onPress={props.onCancel}
            style={styles.action}
            contentStyle={styles.actionContent}
          >
            {props.cancelLabel}
          </Button>
          <Button
            mode="contained"
            onPress={props.onConfirm}
            style={styles.action}
            contentStyle={styles.actionContent}
          >
            {props.confirmLabel}
          </Button>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: 16,
    padding: 16,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  title: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  action: { flexGrow: 1, minWidth: '40%', borderRadius: 24 },
  actionContent: { minHeight: 48 },
});
