import { useRef, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

import type { DatePickerProps } from '@/adapters/date_picker';
import { PickerSheet } from '@/adapters/expo/picker_sheet';

/** The browser's own date or time input, in the sheet that iOS uses. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { colors, fonts } = useTheme();
  const input = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    if (input.current?.reportValidity()) {
      props.onConfirm(input.current.value);
    }
  }

  return (
    <PickerSheet {...props} onConfirm={confirmValue}>
      <input
        ref={input}
        type={props.mode}
        aria-label={props.title}
        data-testid="date-picker-input"
        defaultValue={props.value}
        min={props.minimum}
        max={props.maximum}
        required
        autoFocus
        onKeyUp={(event) => event.key === 'Enter' && confirmValue()}
        style={{
          padding: 16,
          border: `1px solid ${colors.outline}`,
          borderRadius: 8,
          outlineColor: colors.primary,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: props.isDark ? 'dark' : 'light',
          fontFamily: fonts.bodyLarge.fontFamily,
          fontSize: 20,
        }}
      />
    </PickerSheet>
  );
}
