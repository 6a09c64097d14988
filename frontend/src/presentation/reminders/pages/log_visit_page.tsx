import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';
import { useUserId } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { FormScreen } from '../../components/form_screen';
import { NotFoundScreen } from '../../components/not_found_screen';
import { ProfileHeading } from '../../components/profile_heading';
import { trimToNull } from '../../forms/text_rules';
import { usePageForm } from '../../forms/use_page_form';
import type { PageProps } from '../../navigation/route_types';
import { VisitFields } from '../components/visit_fields';
import { useVisit, type Visit } from '../hooks/use_visit';
import { useVisitDoses } from '../hooks/use_visit_doses';
import { createVisitSchema, getVisitValues, type VisitFormValues } from '../visit_form_values';

function VisitForm({ visit }: { visit: Visit }): ReactElement {
  const { records, rows, appointment } = visit;
  const formatter = useFormatter();
  const { t } = formatter;
  const { haptics } = useAdapters();
  const services = useServices();
  const createdBy = useUserId();
  const today = useToday();
  const form = usePageForm({
    initialValues: getVisitValues(visit, today),
    validationSchema: createVisitSchema(formatter, records.profile, today),
    onSave: saveVisit,
  });
  const findDose = useVisitDoses(visit, form.values);

  /** A past appointment is removed, so that the doses left out get their reminders back. */
  async function saveVisit({ clinic, lots }: VisitFormValues): Promise<void> {
    const doses = rows.flatMap((row, index) => {
      const dose = findDose(row)?.dose;
      const details = { clinic: trimToNull(clinic), lot: trimToNull(lots[index] ?? ''), createdBy };
      return dose ? { ...dose, ...details } : [];
    });
    const tombstones =
      appointment && appointment.date <= today ? [{ ...appointment, deleted: true }] : [];
    await services.records.save({ dose: doses, appointment: tombstones });
    haptics.play('success');
    form.closePage(t('reminders.visit.saved', { count: doses.length }));
  }

  return (
    <FormScreen
      title={t('reminders.visit.title')}
      form={form}
      saveLabel={t('reminders.visit.save')}
    >
      <ProfileHeading profile={records.profile} />
      <VisitFields form={form} visit={visit} findDose={findDose} />
    </FormScreen>
  );
}

/** A vaccine outside the catalogue needs its name, which only Log dose asks for. */
function omitCustomVaccines(visit: Visit): Visit {
  const rows = visit.rows.filter(({ vaccineId }) => vaccineId !== null);
  return { ...visit, rows, suggestedRows: visit.suggestedRows.filter((row) => rows.includes(row)) };
}

export function LogVisitPage({ route }: PageProps<'LogVisit'>): ReactElement {
  const { t } = useTranslation();
  const visit = useVisit(route.params.profileId, route.params.rowKey);
  if (!visit) return <NotFoundScreen title={t('reminders.visit.title')} />;
  return <VisitForm visit={omitCustomVaccines(visit)} />;
}
