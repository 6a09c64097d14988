import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '../theme/metrics';
import type { LabelledAction } from './banner';
import { Button } from './button';
import type { IconName } from './icon';
import { IconIllustration } from './illustrations/icon_illustration';
import { Text } from './text';

interface EmptyStateProps {
  /** An icon name or a drawing. */
  illustration: IconName | ReactElement;
  title: string;
  message?: string;
  action?: LabelledAction & { icon?: IconName };
  children?: ReactNode;
}

/** Fills a screen or list that has nothing to show, and says what to do next. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { illustration, title, message, action, children } = props;
  return (
    <View style={styles.container}>
      {typeof illustration === 'string' ? <IconIllustration icon={illustration} /> : illustration}
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" accessibilityLabel={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl, maxWidth: '100%' },
});
