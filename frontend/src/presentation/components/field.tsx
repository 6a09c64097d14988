import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { useRevealedField } from './form_scroll_view';
import { Text } from './text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A label above a control, and its error or hint below. */
export function Field(
  props: FieldProps & { isFocused?: boolean; children: ReactNode },
): ReactElement {
  const { label, error, hint, isFocused = false, children } = props;
  const fieldRef = useRevealedField({ hasError: Boolean(error), isFocused });
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="secondary" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });

export const useFieldStyles = createStylesHook(({ colors, tones, fonts, isRtl }) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
  padded: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  warning: { borderColor: tones.due.stripe },
  invalid: { borderColor: colors.danger, boxShadow: 'none' },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.text,
    fontSize: 16,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: isRtl ? 'right' : 'left',
  },
  multiline: { minHeight: 84, paddingTop: SPACING.md, textAlignVertical: 'top' },
}));
