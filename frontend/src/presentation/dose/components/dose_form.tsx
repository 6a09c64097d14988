import { type ReactElement, useState } from 'react';

import { useAdapters } from '@/adapters/adapters_context';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { createId } from '@/domain/records/record_ids';
import type { Dose, ProfileRecords } from '@/domain/records/record_types';
import {
  type DateError,
  validateDoseDateChange,
  validateEventDate,
} from '@/domain/schedule/date_validation';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';
import { useUserId } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { VaccineField } from '../../catalogue/components/vaccine_field';
import { FormScreen } from '../../components/form_screen';
import { ProfileHeading } from '../../components/profile_heading';
import { getFieldError } from '../../forms/form_fields';
import { usePageForm } from '../../forms/use_page_form';
import { convertDoseDetails, createDoseSchema, type DoseFormValues } from '../dose_form_values';
import { useDoseAssessment } from '../hooks/use_dose_assessment';
import { CertificateField, DoseTextFields } from './dose_detail_fields';
import { DoseTimingFields } from './dose_timing_fields';

interface DoseFormProps {
  title: string;
  records: ProfileRecords;
  initialValues: DoseFormValues;
  storedDose?: Dose;
}

export function DoseForm(props: DoseFormProps): ReactElement {
  const { title, records, initialValues, storedDose } = props;
  const { profile } = records;
  const formatter = useFormatter();
  const { clock, haptics } = useAdapters();
  const services = useServices();
  const userId = useUserId();
  const today = useToday();
  const [doseId] = useState(() => storedDose?.id ?? createId());
  const form = usePageForm({
    initialValues,
    storedValues: storedDose && initialValues,
    validationSchema: createDoseSchema(formatter, validateDateGiven),
    onSave: saveDose,
  });
  const assessment = useDoseAssessment(records, form.values, doseId);

  function validateDateGiven(dateGiven: CalendarDate): DateError | null {
    const error = validateEventDate(dateGiven, profile, today);
    if (error || !storedDose) return error;
    return validateDoseDateChange(dateGiven, storedDose, records.reactions, clock.getTimeZone());
  }

  async function saveDose(values: DoseFormValues): Promise<void> {
    if (!values.vaccine) return;
    const origin = storedDose ?? {
      source: 'manual' as const,
      attachmentId: null,
      createdBy: userId,
      mergedIntoId: null,
    };
    const dose = {
      ...origin,
      ...values.vaccine,
      ...convertDoseDetails(values),
      id: doseId,
      profileId: profile.id,
      doseNumber: values.doseNumber ?? assessment.doseNumber,
      intervalWarning: assessment.warning !== null,
    };
    await services.records.save({ dose: [dose], skip: assessment.earlierDoseSkips });
    haptics.play('success');
    form.closePage(formatter.t('dose.form.saved'));
  }

  return (
    <FormScreen title={title} form={form} saveLabel={formatter.t('dose.form.save')}>
      <ProfileHeading profile={profile} />
      <VaccineField
        profile={profile}
        value={form.values.vaccine}
        error={getFieldError(form, 'vaccine')}
        onChange={(vaccine) => void form.setFieldValue('vaccine', vaccine)}
      />
      <DoseTimingFields form={form} profile={profile} assessment={assessment} />
      {profile.kind === 'pet' && <CertificateField form={form} />}
      <DoseTextFields form={form} />
    </FormScreen>
  );
}
