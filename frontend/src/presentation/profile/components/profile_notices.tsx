import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAge } from '@/domain/dates/age';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Profile, ProfileRecords } from '@/domain/records/record_types';
import { shouldOfferPastVaccines } from '@/domain/schedule/past_vaccines';
import { findCurrentPregnancy, getPregnancyWeek } from '@/domain/schedule/pregnancy';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { useFormatter } from '@/i18n/formatter_context';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Banner } from '../../components/banner';
import { FallbackNotice } from '../../components/fallback_notice';
import { MergeOffer } from '../../family/components/merge_offer';
import { ProfileReminderNotices } from '../../reminders/components/reminder_notices';
import { BirthCountryQuestion } from './birth_country_question';
import { PastVaccinesOffer } from './past_vaccines_offer';

/** The date of an infant's first dose, if it is still ahead. A seasonal dose is no fixed visit. */
function findFirstVisitDate(
  { birthDate }: Profile,
  { rows }: Schedule,
  today: CalendarDate,
): CalendarDate | undefined {
  const firstRow = rows.find(({ isSeasonal }) => !isSeasonal);
  const isInfant = getAge(birthDate, today).years === 0;
  return isInfant && firstRow?.status === 'upcoming' ? firstRow.dueDate : undefined;
}

interface ProfileNoticesProps {
  records: ProfileRecords;
  schedule: Schedule;
  onEditPregnancy: () => void;
}

export function ProfileNotices(props: ProfileNoticesProps): ReactElement {
  const { records, schedule, onEditPregnancy } = props;
  const { profile } = records;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const canEdit = useCanEdit();
  const [question] = schedule.questions;
  const pregnancy = findCurrentPregnancy(records.pregnancies, today);
  const firstVisitDate = findFirstVisitDate(profile, schedule, today);
  const hasPastVaccinesOffer = canEdit && shouldOfferPastVaccines(records, schedule, today);
  return (
    <>
      <MergeOffer profile={profile} />
      {hasPastVaccinesOffer && <PastVaccinesOffer profile={profile} />}
      {canEdit && question && <BirthCountryQuestion profile={profile} question={question} />}
      {schedule.isFallback && <FallbackNotice countryCode={profile.country} />}
      {profile.diedOn && (
        <Banner
          icon="heart-outline"
          message={t('profile.died.notice', { date: formatter.formatDate(profile.diedOn) })}
        />
      )}
      {pregnancy && (
        <Banner
          icon="human-pregnant"
          title={t('profile.pregnancy.status', { count: getPregnancyWeek(pregnancy, today) })}
          message={t('profile.pregnancy.due', { date: formatter.formatDate(pregnancy.dueDate) })}
          actions={canEdit ? [{ label: t('common.edit'), onPress: onEditPregnancy }] : []}
        />
      )}
      {firstVisitDate && (
        <Banner
          icon="calendar-heart"
          title={t('profile.firstVisit')}
          message={formatter.formatDate(firstVisitDate, 'full')}
        />
      )}
      <ProfileReminderNotices
        records={records}
        schedule={schedule}
        hasOtherQuestion={hasPastVaccinesOffer}
      />
    </>
  );
}
