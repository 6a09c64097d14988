import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../components/card';
import { IconCircle, type IconName } from '../../components/icon';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { useIsLargeText } from '../../hooks/use_large_text';

interface BackupCardProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

export function BackupCard({ icon, title, message, children }: BackupCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          {!isLargeText && <IconCircle name={icon} size={44} />}
          <Column isFlexible>
            <Text variant="section" role="heading">
              {title}
            </Text>
          </Column>
        </Row>
        <Text color="secondary">{message}</Text>
        {children}
      </Column>
    </Card>
  );
}
