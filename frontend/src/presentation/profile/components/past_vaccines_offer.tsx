import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { IconCircle } from '../../components/icon';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { SPACING } from '../../theme/metrics';
import { useProfileUpdate } from '../hooks/use_profile_update';

export function PastVaccinesOffer({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateProfile } = useProfileUpdate(profile);
  return (
    <Card style={{ gap: SPACING.md, paddingBottom: SPACING.xs }}>
      <Row gap="md">
        <IconCircle name="playlist-check" tone="completed" size={44} />
        <Column isFlexible>
          <Text variant="row" color="heading">
            {t('profile.pastVaccines.offerTitle', { name: profile.name })}
          </Text>
          <Text variant="secondary">{t('profile.pastVaccines.offerMessage')}</Text>
        </Column>
      </Row>
      <Column>
        <Button
          label={t('profile.pastVaccines.title')}
          onPress={() => navigation.navigate('PastVaccines', { profileId: profile.id })}
        />
        <Button
          variant="link"
          label={t('profile.pastVaccines.dismiss')}
          onPress={() => updateProfile({ isHistoryReviewed: true })}
        />
      </Column>
    </Card>
  );
}
