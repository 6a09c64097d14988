import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { type CalendarEvent, listUpcomingEvents } from '@/domain/calendar/calendar_events';
import { type IcsEvent, writeIcsCalendar } from '@/domain/calendar/ics_writer';
import { useToday } from '@/store/hooks/schedule_hooks';
import type { ProfileSchedule } from '@/store/schedules';

import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { describeDoseWithCautions, formatDoseNames } from '../dose_names';

type ExportCalendar = (name: string, schedules: readonly ProfileSchedule[]) => Promise<void>;

/** Returns the function that shares upcoming doses and appointments as the file `<name>.ics`. */
export function useCalendarExport(): ExportCalendar {
  const { t } = useTranslation();
  const { clock, exportCache, sharing } = useAdapters();
  const names = useCatalogueNames();
  const today = useToday();
  const showToast = useToast();
  const { runAction } = useActionRunner();

  function describeEvent({ key, date, profile, appointment, rows }: CalendarEvent): IcsEvent {
    const doseLines = rows.map(
      (row) => `${formatDoseNames(t, names, [row])} · ${describeDoseWithCautions(t, row)}`,
    );
    const vaccines = formatDoseNames(t, names, rows);
    return {
      uid: key,
      date,
      time: appointment?.time ?? null,
      summary: t('reminders.calendar.eventTitle', { name: profile.name, vaccines }),
      description: [...doseLines, t('reminders.calendar.eventNote')].join('\n'),
      location: appointment?.clinic ?? null,
    };
  }

  return (name, schedules) =>
    runAction(async () => {
      const events = schedules.flatMap(({ records, schedule }) =>
        listUpcomingEvents(records, schedule.rows, today),
      );
      if (events.length === 0) return showToast(t('reminders.calendar.nothingToExport'), 'info');
      const text = writeIcsCalendar(events.map(describeEvent), clock.now());
      const uri = await exportCache.writeText(`${t('common.appName')} - ${name}.ics`, text);
      const title = t('reminders.calendar.export');
      await sharing.shareFile({ uri, mimeType: 'text/calendar', title });
    });
}
