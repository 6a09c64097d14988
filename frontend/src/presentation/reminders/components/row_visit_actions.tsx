import type { ReactElement } from 'react';

import type { ProfileRecords } from '@/domain/records/record_types';
import { isBookable } from '@/domain/reminders/appointments';
import { findVisitRows, isDueSoon } from '@/domain/reminders/visits';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useFormatter } from '@/i18n/formatter_context';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useProfileSchedule, useToday } from '@/store/hooks/schedule_hooks';

import { CardList } from '../../components/card';
import { ListRow } from '../../components/list_row';
import { describeBooking } from '../booking_description';

interface RowVisitActionsProps {
  records: ProfileRecords;
  row: ScheduleRow;
  onOpenPage: (pageName: 'BookAppointment' | 'LogVisit') => void;
}

/** A dose's appointment, and the way to log it with the doses that are due together. */
export function RowVisitActions(props: RowVisitActionsProps): ReactElement | null {
  const { records, row, onOpenPage } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const canEdit = useCanEdit();
  const schedule = useProfileSchedule(records.profile.id);
  if (!schedule || !isBookable(row)) return null;

  const { rows, appointment } = findVisitRows(records, schedule.rows, row, today);
  if (!canEdit && !appointment) return null;

  const doseCount = rows.filter(({ vaccineId }) => vaccineId !== null).length;
  const bookingTexts = appointment
    ? { title: describeBooking(formatter, appointment, today), subtitle: appointment.clinic ?? '' }
    : { title: t('reminders.appointment.book'), subtitle: t('reminders.appointment.bookHint') };
  return (
    <CardList>
      <ListRow
        {...bookingTexts}
        icon={appointment ? 'calendar-check' : 'calendar-plus'}
        onPress={canEdit ? () => onOpenPage('BookAppointment') : undefined}
      />
      {canEdit && doseCount > 1 && isDueSoon(row, today) && (
        <ListRow
          icon="checkbox-multiple-marked-outline"
          title={t('reminders.visit.title')}
          subtitle={t('reminders.visit.hint')}
          onPress={() => onOpenPage('LogVisit')}
        />
      )}
    </CardList>
  );
}
