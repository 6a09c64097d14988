import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { CalendarEvent } from '@/domain/calendar/calendar_events';
import type { Appointment } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';
import { useActiveFamily, useCanEdit } from '@/store/hooks/family_hooks';
import { useFamilySchedules } from '@/store/hooks/schedule_hooks';

import { Avatar } from '../../components/avatar';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import { StatusRow } from '../../components/status_row';
import { Text } from '../../components/text';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { formatDoseNames } from '../../reminders/dose_names';
import { useCalendarExport } from '../../reminders/hooks/use_calendar_export';
import { FamilyDoseRow } from '../components/family_dose_row';
import type { HomeCalendar } from './use_home_calendar';

interface AppointmentRowProps {
  event: CalendarEvent;
  appointment: Appointment;
}

function AppointmentRow({ event, appointment }: AppointmentRowProps): ReactElement {
  const { profile, rows } = event;
  const formatter = useFormatter();
  const navigation = useNavigation();
  const names = useCatalogueNames();
  const pageName = useCanEdit() ? 'BookAppointment' : 'Profile';
  return (
    <StatusRow
      tone="completed"
      title={formatDoseNames(formatter.t, names, rows)}
      profileName={profile.name}
      subtitle={appointment.clinic ?? undefined}
      status={formatter.formatTime(appointment.time)}
      statusDetail={formatter.t('reminders.appointment.title')}
      leading={<Avatar profile={profile} size={30} />}
      onPress={() => navigation.navigate(pageName, { profileId: profile.id, rowKey: rows[0].key })}
    />
  );
}

function EventRows({ event }: { event: CalendarEvent }): ReactElement {
  const { appointment, profile, rows } = event;
  if (appointment) return <AppointmentRow event={event} appointment={appointment} />;
  return (
    <>
      {rows.map((row) => (
        <FamilyDoseRow key={row.key} profile={profile} row={row} />
      ))}
    </>
  );
}

function FamilyExportButton(): ReactElement {
  const { t } = useFormatter();
  const familyName = useActiveFamily()?.name ?? '';
  const schedules = useFamilySchedules();
  const exportCalendar = useCalendarExport();
  return (
    <Button
      variant="link"
      icon="calendar-export"
      label={t('reminders.calendar.export')}
      onPress={() => exportCalendar(familyName, schedules)}
    />
  );
}

/** The selected day's doses and appointments and, under the month, the family's export. */
export function DaySection({ calendar }: { calendar: HomeCalendar }): ReactElement | null {
  const { eventsByDate, isExpanded, selectedDate, selectDate } = calendar;
  const formatter = useFormatter();
  const { t } = formatter;
  if (selectedDate === null) return isExpanded ? <FamilyExportButton /> : null;

  const events = eventsByDate.get(selectedDate) ?? [];
  return (
    <Column gap="sm">
      <SectionHeader
        title={formatter.formatDate(selectedDate, 'full')}
        action={{ label: t('common.close'), onPress: () => selectDate(null) }}
      />
      {events.map((event) => (
        <EventRows key={event.key} event={event} />
      ))}
      {events.length === 0 && (
        <Card>
          <Text variant="secondary">{t('reminders.calendar.emptyDay')}</Text>
        </Card>
      )}
      {isExpanded && <FamilyExportButton />}
    </Column>
  );
}
