import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/presentation/components/empty_state';
import { PlainScreen } from '@/presentation/components/plain_screen';

interface FailurePageProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailurePage({ title, message, onRetry }: FailurePageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PlainScreen>
      <EmptyState
        illustration="bandage"
        title={title}
        message={message}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </PlainScreen>
  );
}
