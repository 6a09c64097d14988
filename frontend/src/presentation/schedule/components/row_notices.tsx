import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduleRow } from '@/domain/schedule/schedule_types';

import { Banner } from '../../components/banner';
import { dependsOnMaternalVaccine } from '../row_description';
import { describeDoseProblem, describeDoseWarning } from '../row_explanation';

interface RowNoticesProps {
  row: ScheduleRow;
  onOpenDose: (doseId: string) => void;
}

export function RowNotices({ row, onOpenDose }: RowNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { severeReactionDoseId, askDoctorReason, repeatReason, warning } = row;
  return (
    <>
      {severeReactionDoseId && (
        <Banner
          variant="error"
          message={t('schedule.detail.severeReaction')}
          actions={[
            {
              label: t('schedule.detail.viewDose'),
              onPress: () => onOpenDose(severeReactionDoseId),
            },
          ]}
        />
      )}
      {askDoctorReason && (
        <Banner
          variant="warning"
          icon="doctor"
          message={t(`schedule.askDoctor.${askDoctorReason}`)}
        />
      )}
      {repeatReason && (
        <Banner
          variant="warning"
          icon="repeat"
          title={t('schedule.detail.repeat')}
          message={describeDoseProblem(t, repeatReason)}
        />
      )}
      {warning && <Banner variant="warning" message={describeDoseWarning(t, warning)} />}
      {dependsOnMaternalVaccine(row) && <Banner message={t('schedule.detail.maternalVaccine')} />}
      {row.isNoRecord && !askDoctorReason && <Banner message={t('schedule.detail.noRecord')} />}
      {row.isReported && <Banner message={t('schedule.detail.reported')} />}
      {row.isProjected && <Banner message={t('schedule.detail.projected')} />}
    </>
  );
}
