import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails } from '@/i18n/text_lists';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Avatar } from '../../components/avatar';
import { Badge, type BadgeProps } from '../../components/badge';
import { useCardStyles } from '../../components/card';
import { Icon } from '../../components/icon';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { joinLabelParts, Touchable } from '../../components/touchable';
import { getScheduleProgress } from '../../schedule/schedule_progress';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { listStatusBadges } from '../status_badges';

interface ProfileCardProps {
  profile: Profile;
  schedule: Schedule;
}

export const ProfileCard = memo(function ProfileCard({
  profile,
  schedule,
}: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { surface } = useCardStyles();
  const age = useFormatter().formatAge(profile.birthDate, useToday());
  const details = joinDetails([
    profile.species && t(`common.species.${profile.species}`),
    !profile.diedOn && age,
  ]);
  const badges: BadgeProps[] = profile.diedOn
    ? [{ label: t('home.inMemory'), tone: 'neutral', icon: 'heart-outline' }]
    : listStatusBadges(t, schedule);
  return (
    <Touchable
      label={joinLabelParts(profile.name, details, ...badges.map((badge) => badge.label))}
      onPress={() => navigation.navigate('Profile', { profileId: profile.id })}
      style={[surface, styles.card]}
    >
      <Avatar profile={profile} size={54} progress={getScheduleProgress(schedule).ratio} />
      <Column isFlexible gap="xs">
        <Row isWrapping style={styles.heading}>
          <Text variant="section" numberOfLines={2} style={styles.name}>
            {profile.name}
          </Text>
          <Text variant="caption">{details}</Text>
        </Row>
        <Row isWrapping gap="xs">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      </Column>
      <Icon name="chevron-right" size={20} color={colors.control} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    paddingEnd: SPACING.sm,
  },
  heading: { alignItems: 'baseline', rowGap: 0 },
  name: { flexShrink: 1 },
});
