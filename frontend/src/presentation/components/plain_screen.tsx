import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { FormScrollView } from './form_scroll_view';
import { Column } from './stack';

interface PlainScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  /** False while another page covers this one, whose status bar style then applies. */
  isFocused?: boolean;
}

/** A page without the blue header, for the steps before Home. */
export function PlainScreen({
  children,
  footer,
  isFocused = true,
}: PlainScreenProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <SafeAreaView style={styles.page}>
        <FormScrollView contentStyle={styles.content} hasFooter={Boolean(footer)}>
          {children}
        </FormScrollView>
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
}));
