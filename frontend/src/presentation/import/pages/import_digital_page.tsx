import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PatientImport } from '@/domain/import/patient_import';
import type { ProfileRecords } from '@/domain/records/record_types';

import type { PageProps } from '../../navigation/route_types';
import { DigitalReview } from '../components/digital_review';
import { DigitalStart } from '../components/digital_start';
import { ImportGuard } from '../components/import_guard';
import { PatientChoice } from '../components/patient_choice';

export function ImportDigitalPage({ route }: PageProps<'ImportDigital'>): ReactElement {
  const { t } = useTranslation();
  const [patients, setPatients] = useState<readonly PatientImport[]>([]);

  function renderStep(records: ProfileRecords): ReactElement {
    const [patient] = patients;
    if (!patient) return <DigitalStart profile={records.profile} onRead={setPatients} />;
    if (patients.length === 1) return <DigitalReview records={records} patient={patient} />;
    return (
      <PatientChoice
        profile={records.profile}
        patients={patients}
        onChoose={(chosen) => setPatients([chosen])}
      />
    );
  }

  return (
    <ImportGuard title={t('import.digital.title')} profileId={route.params.profileId}>
      {renderStep}
    </ImportGuard>
  );
}
