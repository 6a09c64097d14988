import type { ReactElement, ReactNode } from 'react';

import { Column } from '../../components/stack';
import { Text } from '../../components/text';

interface IntroductionProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

export function Introduction({ illustration, title, message }: IntroductionProps): ReactElement {
  return (
    <Column gap="xl" style={{ alignItems: 'center' }}>
      {illustration}
      <Column gap="md" style={{ alignSelf: 'stretch' }}>
        <Text variant="display" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
