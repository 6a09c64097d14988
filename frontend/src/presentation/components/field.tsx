import type { ReactElement, ReactNode } from 'react';

import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Column } from './stack';
import { Text } from './text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A label above a control, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, error, hint, children } = props;
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="secondary" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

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
