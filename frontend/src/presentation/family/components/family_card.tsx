import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilySummary } from '@/store/replica/replica_schemas';

import { Card } from '../../components/card';
import { IconCircle } from '../../components/icon';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { useCountryName } from '../../hooks/use_country_name';

/** A longer name is set smaller, so that it takes fewer lines. */
const MAX_TITLE_LENGTH = 30;

export function FamilyCard({ family }: { family: FamilySummary }): ReactElement {
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  return (
    <Card>
      <Row gap="md">
        <IconCircle name="home-heart" size={52} />
        <Column isFlexible>
          <Text
            variant={family.name.length > MAX_TITLE_LENGTH ? 'section' : 'title'}
            weight="semibold"
          >
            {family.name}
          </Text>
          <Text variant="secondary">{getCountryName(family.country)}</Text>
        </Column>
      </Row>
      <Text variant="secondary">{t(`family.roleDescriptions.${family.role}`)}</Text>
    </Card>
  );
}
