import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { IconButton } from './button';
import { Field, type FieldProps, useFieldStyles } from './field';
import { Icon } from './icon';

interface OutlinedInputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  onFocusChange?: (isFocused: boolean) => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function OutlinedInput(props: OutlinedInputProps): ReactElement {
  const {
    label,
    isInvalid,
    leading,
    trailing,
    style,
    onFocus,
    onBlur,
    onFocusChange,
    ...inputProps
  } = props;
  const { colors, isDark } = useTheme();
  const field = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[field.outline, isFocused && field.focused, isInvalid && field.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        cursorColor={colors.link}
        {...inputProps}
        style={[field.input, inputProps.multiline && field.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocusChange?.(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onFocusChange?.(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

type TextFieldProps = FieldProps & Omit<OutlinedInputProps, 'isInvalid' | 'onFocusChange'>;

export function TextField({ error, hint, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={inputProps.label} error={error} hint={hint} isFocused={isFocused}>
      <OutlinedInput {...inputProps} isInvalid={Boolean(error)} onFocusChange={setIsFocused} />
    </Field>
  );
}

interface SearchFieldProps extends TextInputProps {
  /** Shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <OutlinedInput
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.searchIcon}>
          <Icon name="magnify" color={colors.secondary} />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            label={t('common.clear')}
            icon="close"
            color="secondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  searchIcon: { paddingStart: SPACING.md, marginEnd: -SPACING.xs },
});
