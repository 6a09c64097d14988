import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Profile } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails } from '@/i18n/text_lists';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Avatar } from '../../components/avatar';
import { Card, Divider } from '../../components/card';
import { Icon } from '../../components/icon';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { joinLabelParts, Touchable } from '../../components/touchable';
import { useCountryName } from '../../hooks/use_country_name';
import { getScheduleProgress, type ScheduleProgress } from '../../schedule/schedule_progress';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ProfileActions } from './profile_actions';

interface SummaryCardProps {
  profile: Profile;
  schedule: Schedule;
}

function describeProgress(t: TFunction, progress: ScheduleProgress): string {
  const { completedCount, expectedCount } = progress;
  return expectedCount === 0
    ? t('profile.card.nothingDue')
    : t('profile.card.progress', { completedCount, count: expectedCount });
}

/** "Dog · 3 years · born around Nov 2023" */
function describeAgeAndBirth(formatter: Formatter, profile: Profile, today: CalendarDate): string {
  const { t } = formatter;
  const { species, birthDate, diedOn } = profile;
  const birth = profile.isBirthDateEstimated
    ? t('profile.card.bornAround', { date: formatter.formatDate(birthDate, 'month') })
    : t('profile.card.born', { date: formatter.formatDate(birthDate) });
  const age = formatter.formatAge(birthDate, diedOn ?? today);
  return joinDetails([species && t(`common.species.${species}`), age, birth]);
}

function CountryLink({ profile, schedule }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isEditable = useCanEdit() && !profile.diedOn;
  const country = useCountryName()(profile.country);
  const label = schedule.isFallback
    ? t('profile.card.internationalSchedule')
    : t('profile.card.countrySchedule', { country });
  const content = (
    <Row gap="xs">
      <Icon name="earth" size={15} color={colors.link} />
      <Text variant="label" color="link" style={styles.countryLabel}>
        {label}
      </Text>
      {isEditable && <Icon name="chevron-right" size={16} color={colors.link} />}
    </Row>
  );
  if (!isEditable) return content;
  return (
    <Touchable
      label={joinLabelParts(label, t('profile.changeCountry.title'))}
      onPress={() => navigation.navigate('ChangeCountry', { profileId: profile.id })}
      style={styles.countryLink}
    >
      {content}
    </Touchable>
  );
}

export function SummaryCard({ profile, schedule }: SummaryCardProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const progress = getScheduleProgress(schedule);
  const antibodyCount = schedule.counts.completedAntibodies;
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar profile={profile} size={68} progress={progress.ratio} />
        <Column isFlexible>
          <Text variant="section" weight="semibold">
            {profile.diedOn ? t('home.inMemory') : describeProgress(t, progress)}
          </Text>
          {antibodyCount > 0 && (
            <Text variant="caption">{t('profile.card.antibodies', { count: antibodyCount })}</Text>
          )}
          <Text variant="caption">{describeAgeAndBirth(formatter, profile, today)}</Text>
          <CountryLink profile={profile} schedule={schedule} />
        </Column>
      </Row>
      <Divider />
      <ProfileActions profile={profile} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.md },
  // The touch target extends over the text above and the padding below.
  countryLink: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
  countryLabel: { flexShrink: 1 },
});
