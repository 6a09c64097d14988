import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Button } from './button';
import { FormScrollView } from './form_scroll_view';
import { IconCircle, type IconName } from './icon';
import { Overlay } from './overlay';
import { Text } from './text';
import { TextField } from './text_field';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  /** Null for a notice with one button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Text that the user must type before confirming. */
  confirmationText?: string;
  /** Shown below `message`. */
  children?: ReactNode;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Mounted while it is open. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  return (
    <Overlay position="center" onClose={props.onCancel}>
      <DialogContent {...props} />
    </Overlay>
  );
}

/** Phone keyboards change case, spacing and apostrophes on their own. */
function normalizeConfirmation(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'‘’]/g, '');
}

function DialogContent(props: ConfirmDialogProps): ReactElement {
  const { confirmationText = '', isDestructive } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = normalizeConfirmation(typedText) === normalizeConfirmation(confirmationText);
  return (
    <Animated.View
      role="alertdialog"
      aria-label={props.title}
      entering={FadeIn.duration(150)}
      style={styles.dialog}
    >
      <FormScrollView contentStyle={styles.content}>
        <View style={styles.icon}>
          <IconCircle name={props.icon} size={60} tone={isDestructive ? 'overdue' : 'upcoming'} />
        </View>
        <Text variant="section" weight="semibold" align="center" role="heading">
          {props.title}
        </Text>
        <Text color="secondary" align="center" selectable>
          {props.message}
        </Text>
        {props.children}
        {confirmationText !== '' && (
          <TextField
            label={t('common.typeToConfirm', { text: confirmationText })}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <View style={styles.buttons}>
          {props.cancelLabel !== null && (
            <Button
              variant="secondary"
              label={props.cancelLabel ?? t('common.cancel')}
              onPress={props.onCancel}
              style={styles.button}
            />
          )}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={props.confirmLabel}
            isDisabled={!isConfirmed}
            isLoading={props.isLoading}
            onPress={props.onConfirm}
            style={styles.button}
          />
        </View>
      </FormScrollView>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    margin: SPACING.xl,
    backgroundColor: colors.card,
    borderRadius: RADIUS.dialog,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
  icon: { alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
